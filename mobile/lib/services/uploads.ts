import { uploadPath } from '@watchround/core/routes/media';
import { MINUTE } from '@watchround/core/time';
import { create } from 'zustand';
import { client } from '@/lib/api/client';
import { RequestFailure } from '@/lib/api/failure';
import { translate } from '@/lib/utils/text';
import type { LocalFile } from './outbox/item';
import { createUploadConfig } from './uploadConfig';

const IDLE_TIMEOUT_MS = MINUTE;

/** The progress of each running upload, from 0 to 1, by media id. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

/** Posts the stored file `fileId` to `url` as multipart form data, and returns the response body. */
export async function postFile<Body>(url: string, fileId: string): Promise<Body> {
  const uploadConfig = await createUploadConfig(fileId);
  if (!uploadConfig) throw new RequestFailure(translate('sync.fileGone'), 410);

  // A slow upload may take any time, but one without progress must not block the outbox.
  const controller = new AbortController();
  let idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  const onUploadProgress = ({ progress = 0 }) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    useUploadProgress.setState({ [fileId]: progress });
  };
  try {
    const { data } = await client.request<Body>({
      method: 'POST',
      url,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress,
      ...uploadConfig,
    });
    return data;
  } finally {
    clearTimeout(idleTimer);
    useUploadProgress.setState({ [fileId]: undefined });
  }
}

export async function uploadFile(file: LocalFile): Promise<void> {
  await postFile(uploadPath(file), file.id);
}
