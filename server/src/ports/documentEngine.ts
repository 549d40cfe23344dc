import type { DocumentProblem, Stroke } from '@watchround/core/rules/contract';
import type { Content } from 'pdfmake/interfaces';

export interface PdfReport {
  companyName: string;
  title: string;
  /** It is copied to another thread, so it holds no functions: a table names its layout. */
  content: Content;
}

export type DocumentResult<Value> = Value | { problem: DocumentProblem };

/** Both values are PEM. */
export interface Credential {
  certificate: string;
  encryptedKey: string;
}

export interface CertificateRequest {
  name: string;
  companyName: string;
  /** Distinguishes subjects of the same name. */
  holder: string;
  issuedAt: string;
  /** Null for a self-signed certificate authority. */
  authority: Credential | null;
  /** Encrypts the new key and decrypts the authority's. */
  passphrase: string;
}

export interface SignatureBlock {
  name: string;
  evidenceLines: string[];
  /** Null for the company's seal. */
  strokes: Stroke[] | null;
  credential: Credential;
}

export interface SealingRequest {
  pdf: Uint8Array;
  heading: string;
  summaryLines: string[];
  blocks: SignatureBlock[];
  authorityCertificate: string;
  passphrase: string;
  sealedAt: string;
}

/** CPU-heavy work on documents, which must not run on the request thread. */
export interface DocumentEngine {
  renderReport(report: PdfReport): Promise<Uint8Array>;
  /** Returns the cell texts of an XLSX file by sheet and row, with dates as ISO days. */
  readWorkbook(bytes: Uint8Array): Promise<string[][][]>;
  detectFormat(file: Uint8Array): Promise<DocumentResult<{ format: 'pdf' | 'docx' | 'doc' }>>;
  /** Returns a copy of a .doc whose fields keep their saved values in a conversion. */
  freezeDoc(doc: Uint8Array): Promise<DocumentResult<{ file: Uint8Array }>>;
  /** Replaces fields with their saved values, and rejects content that a conversion would alter. */
  freezeDocx(input: {
    docx: Uint8Array;
    isFromDoc: boolean;
  }): Promise<DocumentResult<{ file: Uint8Array }>>;
  /** Returns a PDF to which signatures can be appended. */
  preparePdf(pdf: Uint8Array): Promise<DocumentResult<{ file: Uint8Array; pageCount: number }>>;
  issueCertificate(request: CertificateRequest): Promise<Credential>;
  /** Appends the evidence pages, and then one PAdES signature per block, in order. */
  sealPdf(request: SealingRequest): Promise<Uint8Array>;
}
