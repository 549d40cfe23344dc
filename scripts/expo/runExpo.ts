import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { copyPublicFiles } from './publicFiles';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI in `projectDirectory` without network calls. Rejects on a non-zero exit code. */
export async function runExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await copyPublicFiles(projectDirectory);
  // Metro caches under TMPDIR, and its entries embed the project's config, so projects cannot share them.
  const cacheDirectory = path.resolve(projectDirectory, '.expo/cache');
  await mkdir(cacheDirectory, { recursive: true });
  const child = spawn(process.execPath, [expoCli, ...expoArguments], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      TMPDIR: cacheDirectory,
      ...environment,
    },
  });
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0)
    throw new Error(`expo ${expoArguments.join(' ')} exited with code ${exitCode}`);
}
