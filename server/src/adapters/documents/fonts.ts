import { createRequire } from 'node:module';

const resolveFont = (weight: string): string =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans-sc/${weight}/NotoSansSC_${weight}.ttf`,
  );

// One face for both languages: users' text may hold Chinese whatever the document's language is.
export const fontPaths = { normal: resolveFont('400Regular'), bold: resolveFont('700Bold') };
