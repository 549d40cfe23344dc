import type { DocumentResult } from './documentEngine';

export interface WordConverter {
  convert(
    file: Uint8Array,
    inputFormat: 'doc' | 'docx',
    outputFormat: 'docx' | 'pdf',
  ): Promise<DocumentResult<{ file: Uint8Array }>>;
}
