import { build } from 'esbuild';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

const SOURCE_DIRECTORY = 'server/src';
const OUTPUT_DIRECTORY = 'server/dist';

const { dependencies } = JSON.parse(await readFile('server/package.json', 'utf8'));
const sourceFiles = await readdir(SOURCE_DIRECTORY, { recursive: true });

/** `<name>/worker.ts` becomes `<name>Worker.js`, and `commands/<name>.ts` becomes `<name>.js`. */
function getOutputName(file: string): string | undefined {
  const { dir, name } = path.parse(file);
  if (name === 'worker') return `${path.basename(dir)}Worker`;
  if (file === 'main.ts' || (dir === 'commands' && !name.endsWith('.test'))) return name;
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: sourceFiles.flatMap((file) => {
    const out = getOutputName(file);
    return out ? [{ in: path.join(SOURCE_DIRECTORY, file), out }] : [];
  }),
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // core is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(dependencies).filter((name) => name !== '@watchround/core'),
});
