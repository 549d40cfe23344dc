import { MINUTE } from '@watchround/core/time';

/** Saves `bytes` as a browser download. */
export function exportFile(fileName: string, bytes: ArrayBuffer, mimeType: string): void {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
