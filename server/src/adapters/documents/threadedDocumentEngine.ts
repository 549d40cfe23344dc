import { Piscina } from 'piscina';
import type { DocumentEngine } from '../../ports/documentEngine';

/** Runs the exports of `worker.ts` on up to two threads, each started at first use. */
export function createThreadedDocumentEngine(worker: URL): DocumentEngine {
  const pool = new Piscina({
    filename: worker.href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: Infinity,
  });
  const bindTask = (name: keyof DocumentEngine) => (input: unknown) => pool.run(input, { name });
  return {
    renderReport: bindTask('renderReport'),
    detectFormat: bindTask('detectFormat'),
    freezeDoc: bindTask('freezeDoc'),
    freezeDocx: bindTask('freezeDocx'),
    preparePdf: bindTask('preparePdf'),
    issueCertificate: bindTask('issueCertificate'),
    sealPdf: bindTask('sealPdf'),
    readWorkbook: bindTask('readWorkbook'),
  };
}
