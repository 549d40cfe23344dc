import { PDFDocument, PDFHexString, PDFName, PDFNumber, PDFString } from '@cantoo/pdf-lib';
import type { SealingRequest } from '../../ports/documentEngine';
import { createCadesSignature, type SigningKey } from './cades';
import { decryptPrivateKey } from './certificates';
import { addEvidencePages, type SignatureWidget } from './evidencePages';
import { loadOptions } from './preparation';

const CONTENTS_PLACEHOLDER = '0'.repeat(2 * 8192);
const BYTE_RANGE_PLACEHOLDER = [0, 9_999_999_999, 9_999_999_999, 9_999_999_999];
const PRINT_AND_LOCKED_FLAGS = 132;
const SIGNED_AND_APPEND_ONLY_FLAGS = 3;

const formatArray = (numbers: number[]): string => `[ ${numbers.join(' ')} ]`;

const loadForAppending = (pdf: Uint8Array): Promise<PDFDocument> =>
  PDFDocument.load(pdf, { ...loadOptions, forIncrementalUpdate: true });

/** An update must use the same kind of cross-reference section as the file that it extends. */
async function saveRevision(document: PDFDocument): Promise<Buffer> {
  const { useObjectStreams } = document.context.pdfFileDetails;
  return Buffer.from(await document.save({ useObjectStreams, objectsPerTick: Infinity }));
}

function addSignatureField(
  document: PDFDocument,
  widget: SignatureWidget,
  name: string,
  signedAt: string,
): void {
  const { context, catalog } = document;
  const page = document.getPage(widget.pageIndex);
  const signature = context.register(
    context.obj({
      Type: 'Sig',
      Filter: 'Adobe.PPKLite',
      SubFilter: 'ETSI.CAdES.detached',
      ByteRange: BYTE_RANGE_PLACEHOLDER,
      Contents: PDFHexString.of(CONTENTS_PLACEHOLDER),
      Name: PDFHexString.fromText(name),
      M: PDFString.fromDate(new Date(signedAt)),
    }),
  );
  const field = context.register(
    context.obj({
      Type: 'Annot',
      Subtype: 'Widget',
      FT: 'Sig',
      T: PDFString.of(`Signature-${signature.objectNumber}`),
      V: signature,
      F: PRINT_AND_LOCKED_FLAGS,
      P: page.ref,
      Rect: widget.rectangle,
      AP: { N: widget.appearance },
    }),
  );
  // `addAnnot` also wraps the page's content streams, which readers report as a change after signing.
  page.node.set(
    PDFName.of('Annots'),
    context.obj([...(page.node.Annots()?.asArray() ?? []), field]),
  );
  const form = catalog.getOrCreateAcroForm();
  form.addField(field);
  form.dict.set(PDFName.of('SigFlags'), PDFNumber.of(SIGNED_AND_APPEND_ONLY_FLAGS));
}

/** Overwrites the two placeholders of the last revision of `pdf`, in place. */
async function fillSignature(pdf: Buffer, key: SigningKey): Promise<void> {
  const contentsStart = pdf.lastIndexOf(`<${CONTENTS_PLACEHOLDER}>`);
  const contentsEnd = contentsStart + CONTENTS_PLACEHOLDER.length + 2;
  const rangePlaceholder = formatArray(BYTE_RANGE_PLACEHOLDER);
  const byteRange = formatArray([0, contentsStart, contentsEnd, pdf.length - contentsEnd]);
  pdf.write(byteRange.padEnd(rangePlaceholder.length), pdf.lastIndexOf(rangePlaceholder));
  const signature = await createCadesSignature(
    [pdf.subarray(0, contentsStart), pdf.subarray(contentsEnd)],
    key,
  );
  if (2 * signature.length > CONTENTS_PLACEHOLDER.length)
    throw new Error(`Signature of ${signature.length} bytes exceeds its placeholder`);
  pdf.write(signature.toString('hex'), contentsStart + 1);
}

export async function sealPdf(request: SealingRequest): Promise<Uint8Array> {
  const { blocks, authorityCertificate, passphrase, sealedAt } = request;
  const document = await loadForAppending(request.pdf);
  const widgets = await addEvidencePages(document, request);
  let pdf = await saveRevision(document);
  for (const [index, { name, credential }] of blocks.entries()) {
    const revision = await loadForAppending(pdf);
    addSignatureField(revision, widgets[index]!, name, sealedAt);
    pdf = await saveRevision(revision);
    await fillSignature(pdf, {
      privateKey: await decryptPrivateKey(credential, passphrase),
      certificate: credential.certificate,
      authorityCertificate,
    });
  }
  return pdf;
}
