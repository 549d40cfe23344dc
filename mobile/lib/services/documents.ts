import { MAX_MEGABYTES } from '@watchround/core/routes/media';
import { storeFile } from './files';
import type { LocalFile } from './outbox/item';
import { pickFile } from './pickers';

const mimeTypes = { pdf: 'application/pdf', document: '*/*' };
export type DocumentKind = keyof typeof mimeTypes;
export type PickedDocument = LocalFile & { name: string };

/** Opens the system's file picker and stores the chosen file. Returns null on cancel. */
export async function pickDocument(kind: DocumentKind): Promise<PickedDocument | null> {
  const file = await pickFile(mimeTypes[kind], MAX_MEGABYTES[kind]);
  return file && { id: await storeFile(file.uri), kind, name: file.name };
}
