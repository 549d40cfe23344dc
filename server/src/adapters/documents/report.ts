import pdfmake from 'pdfmake';
import type { Content } from 'pdfmake/interfaces';
import type { PdfReport } from '../../ports/documentEngine';
import { canPrint, DEFAULT_FONT, fontPaths, splitIntoFontRuns } from './fonts';

/** The properties of a pdfmake node that hold text or child nodes. */
const CONTENT_PROPERTIES = ['text', 'stack', 'columns', 'table', 'body', 'ul', 'ol'];
const fontFiles = Object.values(fontPaths).flatMap(({ normal, bold }) => [normal, bold]);

pdfmake.setFonts(fontPaths);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((file) => fontFiles.includes(file));

const cutLine = { width: 0.5, colour: '#999999', style: { dash: { length: 4 } } };
pdfmake.setTableLayouts({
  cutLines: {
    hLineWidth: () => cutLine.width,
    vLineWidth: () => cutLine.width,
    hLineColor: () => cutLine.colour,
    vLineColor: () => cutLine.colour,
    hLineStyle: () => cutLine.style,
    vLineStyle: () => cutLine.style,
  },
});

/** Returns a copy of `node` in which text that the default font cannot print is split into font runs. */
function applyFallbackFonts(node: unknown): unknown {
  if (typeof node === 'string')
    return canPrint(DEFAULT_FONT, node) ? node : { text: splitIntoFontRuns(node) };
  if (Array.isArray(node)) return node.map(applyFallbackFonts);
  if (typeof node !== 'object' || node === null) return node;
  return Object.fromEntries(
    Object.entries(node).map(([name, value]) => [
      name,
      CONTENT_PROPERTIES.includes(name) ? applyFallbackFonts(value) : value,
    ]),
  );
}

export function renderReport({ companyName, title, content }: PdfReport): Promise<Uint8Array> {
  const document = pdfmake.createPdf({
    info: { title, author: companyName, creator: 'Watchround' },
    pageSize: 'A4',
    pageMargins: [40, 40, 40, 50],
    defaultStyle: { font: DEFAULT_FONT, fontSize: 10, color: '#111111' },
    styles: { muted: { color: '#666666', fontSize: 9 } },
    footer: (pageNumber, pageCount) => ({
      text: `${pageNumber} / ${pageCount}`,
      style: 'muted',
      alignment: 'center',
      marginTop: 16,
    }),
    content: applyFallbackFonts([
      { text: companyName, style: 'muted' },
      { text: title, fontSize: 18, bold: true, marginBottom: 10 },
      content,
    ]) as Content,
  });
  return document.getBuffer();
}
