import type { PDFFont } from '@cantoo/pdf-lib';

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

export type TextWrapper = (text: string, fontSize: number, maxWidth: number) => string[];

/** A character that `font` lacks would print as nothing, so it is written as its code point. */
export function createTextWrapper(font: PDFFont): TextWrapper {
  const codePoints = new Set(font.getCharacterSet());

  function toPrintable(character: string): string {
    const codePoint = character.codePointAt(0)!;
    return codePoints.has(codePoint)
      ? character
      : `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
  }

  return (text, fontSize, maxWidth) => {
    const fitsLine = (line: string) => font.widthOfTextAtSize(line, fontSize) <= maxWidth;
    const printableText = Array.from(text.normalize('NFC').replace(/\s+/g, ' '), toPrintable).join(
      '',
    );
    const segments = [...wordSegmenter.segment(printableText)].flatMap(({ segment }) =>
      fitsLine(segment) ? [segment] : [...segment],
    );
    const lines = [''];
    for (const segment of segments) {
      if (fitsLine(lines.at(-1) + segment)) lines[lines.length - 1] += segment;
      else lines.push(segment.trimStart());
    }
    return lines;
  };
}
