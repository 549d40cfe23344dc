// Exports the Android and iOS JavaScript bundles and generates both native projects. Needs no SDK.
import assert from 'node:assert/strict';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { runExpo } from './expo/runExpo';

const PACKAGE_FILE = 'mobile/package.json';
const GENERATED_DIRECTORIES = ['mobile/android', 'mobile/ios', 'mobile/.expo/native'];
const EXPECTED_FONTS = [
  'MaterialIcons',
  'Poppins_400Regular',
  'Poppins_600SemiBold',
  'Poppins_700Bold',
];
/** By generated file, the entries whose absence shows only on a device. */
const EXPECTED_ENTRIES = {
  'mobile/android/app/src/main/AndroidManifest.xml': [
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
    'android:scheme="watchround"',
  ],
  'mobile/ios/Watchround/Info.plist': ['<string>audio</string>', '<string>location</string>'],
  'mobile/ios/Watchround/Supporting/zh-Hans.lproj/InfoPlist.strings': ['NSCameraUsageDescription'],
};

async function checkBundledFonts(): Promise<void> {
  const assets: Record<string, { name: string; type: string }> = JSON.parse(
    await readFile('mobile/.expo/native/assetmap.json', 'utf8'),
  );
  const fonts = Object.values(assets).filter(({ type }) => /^(ttf|otf|woff2?)$/.test(type));
  assert.deepEqual(new Set(fonts.map(({ name }) => name)), new Set(EXPECTED_FONTS));
}

async function checkGeneratedProjects(): Promise<void> {
  for (const [file, entries] of Object.entries(EXPECTED_ENTRIES)) {
    const content = await readFile(file, 'utf8');
    for (const entry of entries) assert(content.includes(entry), `${file} lacks ${entry}`);
  }
}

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
    '--dump-assetmap',
    '--output-dir',
    '.expo/native',
  ]);
  await checkBundledFonts();
  await runExpo('mobile', ['prebuild', '--no-install']);
  await checkGeneratedProjects();
  console.log('Native checks passed: 2 bundles exported, 2 projects generated');
} finally {
  await writeFile(PACKAGE_FILE, originalPackage);
  for (const directory of GENERATED_DIRECTORIES)
    await rm(directory, { recursive: true, force: true });
}
