import type { Download } from '@watchround/core/route';
import type { TableCell } from 'pdfmake/interfaces';
import { pdfDocument } from '../../platform/pdf';

interface PrintedRoute {
  name: string;
  postName: string;
  checkpoints: { seq: number; name: string; code: string }[];
}

const cutLine = {
  width: () => 0.5,
  colour: () => '#999999',
  style: () => ({ dash: { length: 4 } }),
};

/** Labels to cut out and fix at the checkpoints, six to a page. */
export function codeSheet(companyName: string, route: PrintedRoute): Promise<Download> {
  const labels = route.checkpoints.map(({ seq, name, code }): TableCell => ({
    alignment: 'center',
    margin: [8, 22, 8, 10],
    stack: [
      { qr: code, fit: 140, eccLevel: 'Q', alignment: 'center' },
      { text: `${seq}. ${name}`, bold: true, fontSize: 12, marginTop: 14 },
      { text: `${route.postName} · ${route.name}`, style: 'muted' },
    ],
  }));
  const body = labels.flatMap((label, index) =>
    index % 2 ? [] : [[label, labels[index + 1] ?? '']],
  );
  return pdfDocument(companyName, route.name, {
    table: { widths: ['50%', '50%'], body, dontBreakRows: true },
    layout: {
      hLineWidth: cutLine.width,
      vLineWidth: cutLine.width,
      hLineColor: cutLine.colour,
      vLineColor: cutLine.colour,
      hLineStyle: cutLine.style,
      vLineStyle: cutLine.style,
    },
  });
}
