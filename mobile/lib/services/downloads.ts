import { toRequest, type Input, type Route } from '@watchround/core/route';
import type { Attachment } from '@watchround/core/routes/media';
import { client, serverUrl } from '@/lib/api/client';
import { sanitizeFileName } from '@/lib/utils/fileName';
import { translate } from '@/lib/utils/text';
import { exportFile } from './exportFile';

export const mediaUri = ({ url }: Attachment): string | undefined =>
  url ? serverUrl() + url : undefined;

async function saveResponse(url: string, fileName: string): Promise<void> {
  const { data, headers } = await client.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
    timeout: 0,
    // An error response is JSON, and its message is shown to the user.
    transformResponse: (bytes, responseHeaders) =>
      String(responseHeaders['content-type']).includes('json')
        ? JSON.parse(new TextDecoder().decode(bytes))
        : bytes,
  });
  exportFile(sanitizeFileName(fileName), data, String(headers['content-type']));
}

/** Saves or shares the response of a route whose path ends in a file extension. */
export const saveDownload = <R extends Route>(
  route: R,
  input: Input<R>,
  title: string,
): Promise<void> =>
  saveResponse(toRequest(route, input).url, `${title}.${route.path.split('.').at(-1)}`);

export async function saveAttachment({ url }: Attachment, fileName: string): Promise<void> {
  if (!url) throw new Error(translate('media.onItsWay'));
  await saveResponse(url, fileName);
}
