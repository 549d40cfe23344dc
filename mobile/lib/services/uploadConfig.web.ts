import type { AxiosRequestConfig } from 'axios';
import { readBlob } from './files.web';

export async function createUploadConfig(id: string): Promise<AxiosRequestConfig | undefined> {
  const blob = await readBlob(id);
  if (!blob) return undefined;
  const data = new FormData();
  data.append('file', blob);
  return { data };
}
