import type { Download } from '@watchround/core/route';
import type { TableCell } from 'pdfmake/interfaces';
import { renderPdfReport, type ReportContext } from '../../platform/pdf';

interface PrintedRoute {
  name: string;
  postName: string;
  checkpoints: { seq: number; name: string; code: string }[];
}

/** Labels to cut out and fix at the checkpoints, six to a page. */
export function renderCodeSheet(ctx: ReportContext, route: PrintedRoute): Promise<Download> {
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
  return renderPdfReport(ctx, route.name, {
    table: { widths: ['50%', '50%'], body, dontBreakRows: true },
    layout: 'cutLines',
  });
}
