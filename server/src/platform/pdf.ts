import type { Download } from '@watchround/core/route';
import type { Content } from 'pdfmake/interfaces';
import type { Context } from './context';

export type ReportContext = Pick<Context, 'runtime' | 'company'>;

/** Renders an A4 document under the company's name, with numbered pages, on the document worker. */
export async function renderPdfReport(
  { runtime, company }: ReportContext,
  title: string,
  content: Content,
): Promise<Download> {
  const body = await runtime.documentEngine.renderReport({
    companyName: company.name,
    title,
    content,
  });
  return { name: `${title}.pdf`, contentType: 'application/pdf', body };
}
