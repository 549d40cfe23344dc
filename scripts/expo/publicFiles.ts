import { cp, mkdir } from 'node:fs/promises';
import path from 'node:path';

/** Files that the web app loads by URL, by their name under `public/`. */
const PUBLIC_FILES: Record<string, string> = {
  'zxing_reader.wasm': 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
};

export async function copyPublicFiles(projectDirectory: string): Promise<void> {
  const publicDirectory = path.join(projectDirectory, 'public');
  await mkdir(publicDirectory, { recursive: true });
  for (const [name, source] of Object.entries(PUBLIC_FILES)) {
    await cp(source, path.join(publicDirectory, name), { recursive: true });
  }
}
