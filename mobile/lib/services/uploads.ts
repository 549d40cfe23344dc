import { uploadPath } from '@watchround/core/routes/media';
import { MINUTE } from '@watchround/core/time';
import { create } from 'zustand';
import { client } from '@/lib/api/client';
import { RequestFailure } from '@/lib/api/failure';
import { translate } from '@/lib/utils/text';
import { uploadBody } from './files';
import type { LocalFile } from './outbox/item';

const STALLED_MS = MINUTE;

/** The share sent so far of the file that is going up. */
export const useUploadProgress = create<Record<string, number>>(() => ({}));

/** Posts the stored file `fileId` to `url` as multipart form data, and returns the response body. */
export async function postFile<Body>(url: string, fileId: string): Promise<Body> {
  const body = await uploadBody(fileId);
  if (!body) throw new RequestFailure(translate('sync.fileGone'), 410);

  // A slow upload may take any time, but one that has stopped moving must free the queue.
  const stall = new AbortController();
  let timer = setTimeout(() => stall.abort(), STALLED_MS);
  const onUploadProgress = ({ progress = 0 }) => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), STALLED_MS);
    useUploadProgress.setState({ [fileId]: progress }, true);
  };
  try {
    const { data } = await client.request<Body>({
      method: 'POST',
      url,
      timeout: 0,
      signal: stall.signal,
      onUploadProgress,
      ...body,
    });
    return data;
  } finally {
    clearTimeout(timer);
    useUploadProgress.setState({}, true);
  }
}

export async function uploadFile(file: LocalFile): Promise<void> {
  await postFile(uploadPath(file), file.id);
}
