import { PDFDocument } from '@cantoo/pdf-lib';

/** Returns a one-page PDF that shows `title`, which must be Latin text. */
export async function createTitlePdf(title: string): Promise<Buffer> {
  const document = await PDFDocument.create();
  document.addPage().drawText(title, { x: 60, y: 760, size: 20 });
  return Buffer.from(await document.save());
}
