import pdfmake from 'pdfmake';
import type { PdfReport } from '../../ports/documentEngine';
import { fontPaths } from './fonts';

const { normal, bold } = fontPaths;
pdfmake.setFonts({ Noto: { normal, bold, italics: normal, bolditalics: bold } });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((file) => file === normal || file === bold);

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

export function renderReport({ companyName, title, content }: PdfReport): Promise<Uint8Array> {
  const document = pdfmake.createPdf({
    info: { title, author: companyName, creator: 'Watchround' },
    pageSize: 'A4',
    pageMargins: [40, 40, 40, 50],
    defaultStyle: { font: 'Noto', fontSize: 10, color: '#111111' },
    styles: { muted: { color: '#666666', fontSize: 9 } },
    footer: (pageNumber, pageCount) => ({
      text: `${pageNumber} / ${pageCount}`,
      style: 'muted',
      alignment: 'center',
      marginTop: 16,
    }),
    content: [
      { text: companyName, style: 'muted' },
      { text: title, fontSize: 18, bold: true, marginBottom: 10 },
      content,
    ],
  });
  return document.getBuffer();
}
