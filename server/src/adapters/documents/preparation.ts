import { ParseSpeeds, PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import type { DocumentEngine } from '../../ports/documentEngine';

const TRAILER_BYTES = 2048;

export const loadOptions = { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false };

const isSigned = ({ context }: PDFDocument): boolean =>
  context
    .enumerateIndirectObjects()
    .some(([, object]) => object instanceof PDFDict && object.has(PDFName.of('ByteRange')));

/** A certification signature forbids adding pages. */
const isCertified = ({ catalog }: PDFDocument): boolean =>
  catalog.lookupMaybe(PDFName.of('Perms'), PDFDict)?.has(PDFName.of('DocMDP')) ?? false;

const normalizePdf: DocumentEngine['preparePdf'] = async (pdf) => {
  // The empty password opens a file that has only an owner password.
  const document = await PDFDocument.load(pdf, { ...loadOptions, password: '' });
  const pageCount = document.getPageCount();
  if (pageCount === 0) return { problem: 'damaged' };
  if (isCertified(document)) return { problem: 'certified' };
  // Rewriting or decrypting a signed file would invalidate its signatures.
  if (isSigned(document))
    return document.context.isDecrypted ? { problem: 'password' } : { file: pdf, pageCount };
  return {
    file: await document.save({ useObjectStreams: false, objectsPerTick: Infinity }),
    pageCount,
  };
};

export const preparePdf: DocumentEngine['preparePdf'] = async (pdf) => {
  // The parser accepts a truncated file and drops the missing content.
  if (!Buffer.from(pdf.subarray(-TRAILER_BYTES)).includes('%%EOF')) return { problem: 'damaged' };
  return normalizePdf(pdf).catch((error: Error) => ({
    problem: /password/i.test(error.message) ? 'password' : 'damaged',
  }));
};
