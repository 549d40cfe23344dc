import { fileTypeFromBuffer } from 'file-type';
import type { DocumentEngine } from '../../ports/documentEngine';
import { FIB } from './doc';

const SECTOR_BYTES = 512;

const hasStream = (container: Buffer, name: string): boolean =>
  container.includes(`${name}\0`, 0, 'utf16le');

function isEncryptedDoc(container: Buffer): boolean {
  for (
    let offset = SECTOR_BYTES;
    offset + SECTOR_BYTES <= container.length;
    offset += SECTOR_BYTES
  ) {
    if (container.readUInt16LE(offset) === FIB.magic)
      return (container.readUInt16LE(offset + FIB.flagsOffset) & FIB.encryptedFlag) !== 0;
  }
  return false;
}

export const detectFormat: DocumentEngine['detectFormat'] = async (file) => {
  const extension = (await fileTypeFromBuffer(file))?.ext;
  if (extension === 'pdf' || extension === 'docx') return { format: extension };
  if (extension !== 'cfb') return { problem: 'wrong_type' };

  // A compound file holds a .doc, another legacy Office format, or an encrypted .docx.
  const container = Buffer.from(file);
  if (hasStream(container, 'EncryptedPackage')) return { problem: 'password' };
  if (!hasStream(container, 'Root Entry')) return { problem: 'damaged' };
  if (!hasStream(container, 'WordDocument')) return { problem: 'wrong_type' };
  return isEncryptedDoc(container) ? { problem: 'password' } : { format: 'doc' };
};
