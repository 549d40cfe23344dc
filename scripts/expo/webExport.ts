import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const COMPRESSIBLE = /\.(m?js|css|html|wasm|ttf)$/;
// Subdirectories of `public/` hold optional libraries, which load on demand and are not precached.
const PRECACHED = /^(_expo\/|assets\/|[^/]+$)/;

async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

/** Adds the service worker and gzip variants to the web export in `outputDirectory`. */
export async function finalizeWebExport(outputDirectory: string): Promise<void> {
  const allFiles = await listFiles(outputDirectory);
  const files = allFiles.filter((file) => PRECACHED.test(file));
  // Bundle and asset names contain their content hashes.
  const version = createHash('sha256').update(files.join()).digest('hex').slice(0, 16);
  await build({
    entryPoints: ['mobile/web/serviceWorker.ts'],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    loader: { '.png': 'dataurl' },
    define: { BUILD: JSON.stringify({ version, files }) },
  });
  for (const file of allFiles.filter((name) => COMPRESSIBLE.test(name))) {
    const filePath = path.join(outputDirectory, file);
    await writeFile(`${filePath}.gz`, gzipSync(await readFile(filePath), { level: 9 }));
  }
}
