import fontkit, { type Font } from '@cantoo/fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

function resolveFontPaths(packageName: string, filePrefix: string) {
  const resolveWeight = (weight: string) =>
    createRequire(import.meta.url).resolve(
      `@expo-google-fonts/${packageName}/${weight}/${filePrefix}_${weight}.ttf`,
    );
  return { normal: resolveWeight('400Regular'), bold: resolveWeight('700Bold') };
}

/** In order of preference. Users' text may hold any of these scripts, whatever the document's language is. */
export const fontPaths = {
  // Chinese, Japanese and Western European.
  NotoSansSC: resolveFontPaths('noto-sans-sc', 'NotoSansSC'),
  // Extended Latin, Greek and Cyrillic.
  NotoSans: resolveFontPaths('noto-sans', 'NotoSans'),
  NotoSansKR: resolveFontPaths('noto-sans-kr', 'NotoSansKR'),
};
export type FontName = keyof typeof fontPaths;
export const DEFAULT_FONT: FontName = 'NotoSansSC';
const allFonts = Object.keys(fontPaths) as FontName[];

export interface FontRun {
  text: string;
  font: FontName;
}

// A word of an alphabetic script, or any single character.
const SEGMENT_PATTERN = /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Mark}]+|./gsu;
const charactersByFont = new Map<FontName, Set<string>>();

function getCharacters(font: FontName): Set<string> {
  if (!charactersByFont.has(font)) {
    const { characterSet } = fontkit.create(readFileSync(fontPaths[font].normal)) as Font;
    const characters = characterSet.map((codePoint) => String.fromCodePoint(codePoint));
    // The layout consumes line breaks and tabs, so they need no glyph.
    charactersByFont.set(font, new Set([...characters, ...'\r\n\t']));
  }
  return charactersByFont.get(font)!;
}

export const canPrint = (font: FontName, text: string): boolean =>
  [...text].every((character) => getCharacters(font).has(character));

function assignFonts(segment: string, fonts: FontName[]): FontRun[] {
  const font = fonts.find((candidate) => canPrint(candidate, segment));
  if (font) return [{ text: segment, font }];
  const characters = [...segment];
  if (characters.length > 1)
    return characters.flatMap((character) => assignFonts(character, fonts));
  const hexCodePoint = segment.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0');
  return [{ text: `[U+${hexCodePoint}]`, font: DEFAULT_FONT }];
}

/**
 * Gives each word the first of `fonts` that has all its glyphs, since neither PDF library has font
 * fallback. A character that no font has would be lost, so it is written as its code point.
 */
export function splitIntoFontRuns(text: string, fonts = allFonts): FontRun[] {
  const segments = text.normalize('NFC').match(SEGMENT_PATTERN) ?? [];
  const runs: FontRun[] = [];
  for (const run of segments.flatMap((segment) => assignFonts(segment, fonts))) {
    const lastRun = runs.at(-1);
    if (lastRun?.font === run.font) lastRun.text += run.text;
    else runs.push(run);
  }
  return runs;
}
