import type { Runtime } from '../../platform/runtime';

type Converters = Pick<Runtime, 'documentEngine' | 'wordConverter'>;

async function convertDocx({ documentEngine, wordConverter }: Converters, docx: Uint8Array) {
  const frozen = await documentEngine.freezeDocx({ docx, isFromDoc: false });
  return 'problem' in frozen ? frozen : wordConverter.convert(frozen.file, 'docx', 'pdf');
}

/**
 * A .docx copy shows tracked changes, legal numbering and fields that could not be frozen. The PDF
 * comes from the .doc, since each conversion can alter the layout.
 */
async function convertDoc({ documentEngine, wordConverter }: Converters, doc: Uint8Array) {
  const frozen = await documentEngine.freezeDoc(doc);
  if ('problem' in frozen) return frozen;
  const copy = await wordConverter.convert(frozen.file, 'doc', 'docx');
  if ('problem' in copy) return copy;
  const inspection = await documentEngine.freezeDocx({ docx: copy.file, isFromDoc: true });
  return 'problem' in inspection ? inspection : wordConverter.convert(frozen.file, 'doc', 'pdf');
}

/** Returns `upload` as a PDF that can be signed, or its problem. */
export async function convertUpload(
  converters: Converters,
  upload: Uint8Array,
  onWordConversion?: () => Promise<void>,
) {
  const { documentEngine } = converters;
  const detection = await documentEngine.detectFormat(upload);
  if ('problem' in detection) return detection;
  if (detection.format === 'pdf') return documentEngine.preparePdf(upload);
  await onWordConversion?.();
  const convertWordFile = detection.format === 'doc' ? convertDoc : convertDocx;
  const conversion = await convertWordFile(converters, upload);
  return 'problem' in conversion ? conversion : documentEngine.preparePdf(conversion.file);
}
