// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_LENGTH = 60;
// Besides the reserved ones, those that expo-file-system leaves unencoded and Android's URI parser rejects.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#[\]^\s]/g;

/** Returns a name that is valid on every platform, with the same extension. */
export function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
  const characters = [...fileName.slice(0, fileName.length - extension.length)];
  return characters.slice(0, MAX_BASE_LENGTH).join('').replace(UNSAFE_CHARACTERS, ' ') + extension;
}
