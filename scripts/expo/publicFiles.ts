import { cp, mkdir } from 'node:fs/promises';
import path from 'node:path';

/** Files that the web app loads by URL, by their name under `public/`. */
const PUBLIC_FILES: Record<string, string> = {
  'hls.js': 'node_modules/hls.js/dist/hls.light.min.js',
  'pdfjs/pdf.mjs': 'node_modules/pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdfjs/pdf.worker.mjs': 'node_modules/pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs/cmaps': 'node_modules/pdfjs-dist/cmaps',
  'pdfjs/fonts': 'node_modules/pdfjs-dist/standard_fonts',
  'pdfjs/wasm': 'node_modules/pdfjs-dist/wasm',
  'zxing_reader.wasm': 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
};

export async function copyPublicFiles(projectDirectory: string): Promise<void> {
  const publicDirectory = path.join(projectDirectory, 'public');
  await mkdir(publicDirectory, { recursive: true });
  for (const [name, source] of Object.entries(PUBLIC_FILES)) {
    await cp(source, path.join(publicDirectory, name), { recursive: true });
  }
}
