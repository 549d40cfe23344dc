import type { Content } from 'pdfmake/interfaces';

export interface PdfReport {
  companyName: string;
  title: string;
  /** It is copied to another thread, so it holds no functions: a table names its layout. */
  content: Content;
}

/** CPU-heavy work on documents, which must not run on the request thread. */
export interface DocumentEngine {
  renderReport(report: PdfReport): Promise<Uint8Array>;
}
