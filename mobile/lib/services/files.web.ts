import type { AxiosRequestConfig } from 'axios';
import { createStore, del, get, set } from 'idb-keyval';
import { newId } from '@/lib/utils/ids';

const store = createStore('watchround', 'media');
const addresses = new Map<string, string>();

export async function keepFile(uri: string): Promise<string> {
  const id = newId();
  await set(id, await (await fetch(uri)).blob(), store);
  // Asks the browser not to clear unsent files when the disk runs low.
  void navigator.storage.persist();
  return id;
}

export async function fileUri(id: string): Promise<string | undefined> {
  const blob = await get<Blob>(id, store);
  if (blob && !addresses.has(id)) addresses.set(id, URL.createObjectURL(blob));
  return addresses.get(id);
}

export async function discardFile(id: string): Promise<void> {
  URL.revokeObjectURL(addresses.get(id) ?? '');
  addresses.delete(id);
  await del(id, store);
}

export async function uploadBody(id: string): Promise<AxiosRequestConfig | undefined> {
  const blob = await get<Blob>(id, store);
  if (!blob) return undefined;
  const data = new FormData();
  data.append('file', blob);
  return { data };
}

export async function offerFile(name: string, bytes: ArrayBuffer, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
