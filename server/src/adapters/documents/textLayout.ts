import fontkit from '@cantoo/fontkit';
import {
  beginText,
  endText,
  moveText,
  setFillingColor,
  setFontAndSize,
  showText,
  type Color,
  type PDFDocument,
  type PDFFont,
  type PDFOperator,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { readFile } from 'node:fs/promises';
import { DEFAULT_FONT, fontPaths, splitIntoFontRuns, type FontName } from './fonts';

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

export interface TextLayout {
  /** The font resources that a page or form needs for the operators of `drawLine`. */
  fontRefs: Record<string, PDFRef>;
  measureLine(line: string, fontSize: number): number;
  wrapText(text: string, fontSize: number, maxWidth: number): string[];
  drawLine(
    line: string,
    style: { x: number; y: number; size: number; color: Color },
  ): PDFOperator[];
}

async function embedFonts(document: PDFDocument, text: string): Promise<Map<FontName, PDFFont>> {
  document.registerFontkit(fontkit);
  const fonts = new Map<FontName, PDFFont>();
  for (const name of new Set([DEFAULT_FONT, ...splitIntoFontRuns(text).map(({ font }) => font)])) {
    // Substituted glyphs would be extracted as other characters.
    const options = { subset: true, features: { liga: false, locl: false } };
    fonts.set(name, await document.embedFont(await readFile(fontPaths[name].normal), options));
  }
  return fonts;
}

/** Embeds only the fonts that `allText` needs. */
export async function createTextLayout(
  document: PDFDocument,
  allText: string,
): Promise<TextLayout> {
  const fonts = await embedFonts(document, allText);
  const listRuns = (line: string) => splitIntoFontRuns(line, [...fonts.keys()]);
  const measureLine = (line: string, fontSize: number) =>
    listRuns(line).reduce(
      (width, { text, font }) => width + fonts.get(font)!.widthOfTextAtSize(text, fontSize),
      0,
    );

  return {
    fontRefs: Object.fromEntries([...fonts].map(([name, font]) => [name, font.ref])),
    measureLine,

    wrapText(text, fontSize, maxWidth) {
      const fitsLine = (line: string) => measureLine(line, fontSize) <= maxWidth;
      const words = wordSegmenter.segment(text.normalize('NFC').replace(/\s+/g, ' '));
      const segments = [...words].flatMap(({ segment }) =>
        fitsLine(segment) ? [segment] : [...segment],
      );
      const lines = [''];
      for (const segment of segments) {
        if (fitsLine(lines.at(-1) + segment)) lines[lines.length - 1] += segment;
        else lines.push(segment.trimStart());
      }
      return lines;
    },

    drawLine: (line, { x, y, size, color }) => [
      beginText(),
      setFillingColor(color),
      moveText(x, y),
      ...listRuns(line).flatMap(({ text, font }) => [
        setFontAndSize(font, size),
        showText(fonts.get(font)!.encodeText(text)),
      ]),
      endText(),
    ],
  };
}
