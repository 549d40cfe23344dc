import { fileTypeFromBuffer } from 'file-type';
import type { DocumentEngine, DocumentResult } from '../../ports/documentEngine';
import { findStream } from './compoundFile';
import { FIB } from './doc';

/** A compound file holds a .doc, another legacy Office format, or an encrypted .docx. */
function detectCompoundFormat(file: Buffer): DocumentResult<{ format: 'doc' }> {
  if (findStream(file, 'EncryptedPackage')) return { problem: 'password' };
  const wordStream = findStream(file, 'WordDocument');
  if (!wordStream) return { problem: 'wrong_type' };
  const flags = wordStream.content.readUInt16LE(FIB.flagsOffset);
  return flags & FIB.encryptedFlag ? { problem: 'password' } : { format: 'doc' };
}

export const detectFormat: DocumentEngine['detectFormat'] = async (file) => {
  const extension = (await fileTypeFromBuffer(file))?.ext;
  if (extension === 'pdf' || extension === 'docx') return { format: extension };
  if (extension !== 'cfb') return { problem: 'wrong_type' };
  try {
    return detectCompoundFormat(Buffer.from(file));
  } catch {
    return { problem: 'damaged' };
  }
};
