import type { Download } from '@watchround/core/route';
import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';
import type { Content } from 'pdfmake/interfaces';

const font = (weight: string) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans-sc/${weight}/NotoSansSC_${weight}.ttf`,
  );

// One face for both languages: users' text may hold Chinese whatever the document's language is.
const [normal, bold] = [font('400Regular'), font('700Bold')];
pdfmake.setFonts({ Noto: { normal, bold, italics: normal, bolditalics: bold } });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((file) => file === normal || file === bold);

/** An A4 document under the company's name, with numbered pages. */
export async function pdfDocument(
  companyName: string,
  title: string,
  content: Content,
): Promise<Download> {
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
  return { name: `${title}.pdf`, contentType: 'application/pdf', body: await document.getBuffer() };
}
