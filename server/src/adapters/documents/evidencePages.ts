import {
  degrees,
  drawSvgPath,
  grayscale,
  LineCapStyle,
  LineJoinStyle,
  PageSizes,
  PDFName,
  rgb,
  setLineJoin,
  type PDFDocument,
  type PDFOperator,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { SIGNATURE_SIZE, toSignaturePath, type Stroke } from '@watchround/core/rules/contract';
import type { SealingRequest } from '../../ports/documentEngine';
import { createTextLayout, type TextLayout } from './textLayout';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 48;
const GAP = 12;
const LINE_SPACING = 1.5;
const BOX = { width: 160, height: 80 };
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const EVIDENCE_WIDTH = CONTENT_WIDTH - BOX.width - GAP;
const SEAL_COLOUR = rgb(0.64, 0.18, 0.18);
const fontSizes = { heading: 18, name: 12, body: 8.5 };

/** The position and the drawing of one visible signature. */
export interface SignatureWidget {
  pageIndex: number;
  rectangle: [left: number, bottom: number, right: number, top: number];
  appearance: PDFRef;
}

const drawStrokes = (strokes: Stroke[]): PDFOperator[] => [
  setLineJoin(LineJoinStyle.Round),
  ...drawSvgPath(toSignaturePath(strokes), {
    x: 0,
    y: BOX.height,
    scale: BOX.width / SIGNATURE_SIZE.width,
    color: undefined,
    borderColor: grayscale(0),
    borderWidth: 4,
    borderLineCap: LineCapStyle.Round,
  }),
];

function drawSeal(name: string, layout: TextLayout): PDFOperator[] {
  const lines = layout.wrapText(name, fontSizes.name, BOX.width - 2 * GAP);
  const size = Math.min(fontSizes.name, (BOX.height - 2 * GAP) / lines.length / LINE_SPACING);
  const firstBaseline = BOX.height / 2 + ((lines.length - 1) * size * LINE_SPACING) / 2 - size / 3;
  const drawFrame = (inset: number, borderWidth: number) =>
    drawSvgPath(`M${inset},${inset}H${BOX.width - inset}V${BOX.height - inset}H${inset}Z`, {
      x: 0,
      y: BOX.height,
      scale: 1,
      color: undefined,
      borderColor: SEAL_COLOUR,
      borderWidth,
    });
  const drawCentredLine = (line: string, index: number) =>
    layout.drawLine(line, {
      size,
      color: SEAL_COLOUR,
      x: (BOX.width - layout.measureLine(line, size)) / 2,
      y: firstBaseline - index * size * LINE_SPACING,
    });
  return [...drawFrame(2, 2), ...drawFrame(6, 0.5), ...lines.flatMap(drawCentredLine)];
}

/** Sets the rotation and the crop box, which a new page would inherit from the page tree. */
function addPortraitPage(document: PDFDocument, { fontRefs }: TextLayout): PDFPage {
  const page = document.addPage(PageSizes.A4);
  page.setRotation(degrees(0));
  page.setCropBox(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  for (const [name, ref] of Object.entries(fontRefs))
    page.node.setFontDictionary(PDFName.of(name), ref);
  return page;
}

/** Writes from top to bottom on new pages of `document`. */
function createPageWriter(document: PDFDocument, layout: TextLayout) {
  let page = addPortraitPage(document, layout);
  let y = PAGE_HEIGHT - MARGIN;
  return {
    writeLines(lines: string[], size: number): void {
      for (const line of lines) {
        page.pushOperators(
          ...layout.drawLine(line, { x: MARGIN, y: y - size, size, color: grayscale(0) }),
        );
        y -= size * LINE_SPACING;
      }
    },
    /** Draws a divider, on a new page if `height` does not fit, and calls `writeContent` below it. */
    writeBlock(height: number, writeContent: () => void): { pageIndex: number; top: number } {
      if (y - 2 * GAP - height < MARGIN) {
        page = addPortraitPage(document, layout);
        y = PAGE_HEIGHT - MARGIN;
      }
      page.drawLine({
        start: { x: MARGIN, y: y - GAP },
        end: { x: PAGE_WIDTH - MARGIN, y: y - GAP },
        thickness: 0.5,
        color: grayscale(0.7),
      });
      const top = y - 2 * GAP;
      y = top;
      writeContent();
      y = top - height;
      return { pageIndex: document.getPageCount() - 1, top };
    },
  };
}

/** Appends the evidence to `document`, and returns one widget for each of `blocks`. */
export async function addEvidencePages(
  document: PDFDocument,
  { heading, summaryLines, blocks }: SealingRequest,
): Promise<SignatureWidget[]> {
  const blockTexts = blocks.flatMap(({ name, evidenceLines }) => [name, ...evidenceLines]);
  const layout = await createTextLayout(
    document,
    [heading, ...summaryLines, ...blockTexts].join(' '),
  );
  const { wrapText } = layout;
  const writer = createPageWriter(document, layout);
  writer.writeLines(wrapText(heading, fontSizes.heading, CONTENT_WIDTH), fontSizes.heading);
  writer.writeLines(
    summaryLines.flatMap((line) => wrapText(line, fontSizes.body, CONTENT_WIDTH)),
    fontSizes.body,
  );

  return blocks.map(({ name, evidenceLines, strokes }) => {
    const nameLines = wrapText(name, fontSizes.name, EVIDENCE_WIDTH);
    const bodyLines = evidenceLines.flatMap((line) =>
      wrapText(line, fontSizes.body, EVIDENCE_WIDTH),
    );
    const textHeight =
      (nameLines.length * fontSizes.name + bodyLines.length * fontSizes.body) * LINE_SPACING;
    const { pageIndex, top } = writer.writeBlock(Math.max(textHeight, BOX.height), () => {
      writer.writeLines(nameLines, fontSizes.name);
      writer.writeLines(bodyLines, fontSizes.body);
    });
    const drawing = document.context.formXObject(
      strokes ? drawStrokes(strokes) : drawSeal(name, layout),
      {
        BBox: [0, 0, BOX.width, BOX.height],
        Resources: { Font: layout.fontRefs },
      },
    );
    const right = PAGE_WIDTH - MARGIN;
    return {
      pageIndex,
      rectangle: [right - BOX.width, top - BOX.height, right, top],
      appearance: document.context.register(drawing),
    };
  });
}
