import { MAX_CLIP_SECONDS, type MediaKind } from '@watchround/core/routes/media';
import { fileTypeFromFile } from 'file-type';
import { ALL_FORMATS, FilePathSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { invalid, Refusal } from '../../platform/refusal';

const MAX_MEGAPIXELS = 60;
// A recorder that is stopped at the limit runs on for a moment.
const CLIP_GRACE_SECONDS = 2;

const extensions: Record<MediaKind, string[]> = {
  photo: ['jpg', 'png', 'webp'],
  voice: ['m4a', 'mp4', 'webm', 'ogg', 'opus', 'mp3', 'wav'],
  video: ['mp4', 'm4v', 'mov', 'webm'],
  pdf: ['pdf'],
  document: ['pdf', 'docx', 'xlsx', 'pptx', 'cfb', 'odt', 'ods', 'jpg', 'png'],
};

async function checkPhoto(path: string): Promise<void> {
  const { width, height } = await sharp(path, { limitInputPixels: false }).metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw invalid('file', 'media.tooManyPixels', { limit: MAX_MEGAPIXELS });
  await sharp(path, { failOn: 'truncated' }).resize(8, 8).raw().toBuffer();
}

async function secondsOf(path: string, kind: 'voice' | 'video'): Promise<number> {
  const input = new Input({ source: new FilePathSource(path), formats: ALL_FORMATS });
  const seconds = await input.computeDuration().finally(() => input.dispose());
  if (kind === 'voice' && seconds > MAX_CLIP_SECONDS + CLIP_GRACE_SECONDS) {
    throw invalid('file', 'media.clipTooLong', { limit: MAX_CLIP_SECONDS });
  }
  return seconds;
}

/** Judges a file by its content, never by its name or declared type. */
export async function inspect(path: string, kind: MediaKind) {
  try {
    const type = await fileTypeFromFile(path);
    if (!type || !extensions[kind].includes(type.ext)) throw invalid('file', `media.not.${kind}`);
    if (kind === 'photo') await checkPhoto(path);
    return {
      // Browsers record sound into video containers.
      contentType: kind === 'voice' ? type.mime.replace('video/', 'audio/') : type.mime,
      seconds: kind === 'voice' || kind === 'video' ? await secondsOf(path, kind) : null,
    };
  } catch (error) {
    throw error instanceof Refusal ? error : invalid('file', 'media.damaged');
  }
}
