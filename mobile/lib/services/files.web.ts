import { createStore, del, get, set } from 'idb-keyval';
import { newId } from '@/lib/utils/ids';

const store = createStore('watchround', 'media');
const objectUrls = new Map<string, string>();

export const readBlob = (id: string): Promise<Blob | undefined> => get<Blob>(id, store);

export async function storeFile(uri: string): Promise<string> {
  const id = newId();
  await set(id, await (await fetch(uri)).blob(), store);
  // Asks the browser not to evict unsent files when the disk runs low.
  void navigator.storage.persist();
  return id;
}

export async function getFileUri(id: string): Promise<string | undefined> {
  const blob = await readBlob(id);
  if (blob && !objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(blob));
  return objectUrls.get(id);
}

export async function discardFile(id: string): Promise<void> {
  URL.revokeObjectURL(objectUrls.get(id) ?? '');
  objectUrls.delete(id);
  await del(id, store);
}
