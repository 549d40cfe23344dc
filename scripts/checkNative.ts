// Exports the Android and iOS JavaScript bundles and generates both native projects. Needs no SDK.
import { readFile, rm, writeFile } from 'node:fs/promises';
import { runExpo } from './expo/runExpo';

const PACKAGE_FILE = 'mobile/package.json';
const GENERATED_DIRECTORIES = ['mobile/android', 'mobile/ios', 'mobile/.expo/native'];

// prebuild rewrites package.json.
const originalPackage = await readFile(PACKAGE_FILE);
try {
  await runExpo('mobile', [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--no-bytecode',
    '--output-dir',
    '.expo/native',
  ]);
  await runExpo('mobile', ['prebuild', '--no-install']);
  console.log('Native checks passed: 2 bundles exported, 2 projects generated');
} finally {
  await writeFile(PACKAGE_FILE, originalPackage);
  for (const directory of GENERATED_DIRECTORIES)
    await rm(directory, { recursive: true, force: true });
}
