import { MAX_MEGABYTES } from '@watchround/core/routes/media';
import { getDocumentAsync } from 'expo-document-picker';
import { translate } from '@/lib/utils/text';
import { keepFile } from './files';
import type { LocalFile } from './outbox/item';

const mimeTypes = { pdf: 'application/pdf', document: '*/*' };
export type DocumentKind = keyof typeof mimeTypes;
export type PickedDocument = LocalFile & { name: string };

/** Opens the system's file picker and stores the chosen file. Returns null on cancel. */
export async function pickDocument(kind: DocumentKind): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes[kind], base64: false })).assets?.[0];
  if (!asset) return null;
  const limit = MAX_MEGABYTES[kind];
  if ((asset.size ?? 0) > limit * 2 ** 20) throw new Error(translate('media.tooLarge', { limit }));
  return { id: await keepFile(asset.uri), kind, name: asset.name };
}
