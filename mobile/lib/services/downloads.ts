import { toRequest, type Input, type Route } from '@watchround/core/route';
import type { Attachment } from '@watchround/core/routes/media';
import { client, serverUrl } from '@/lib/api/client';
import { offerFile } from './files';

export const mediaUri = ({ url }: Attachment): string | undefined =>
  url ? serverUrl() + url : undefined;

/** Saves or shares the answer of a route whose path ends in a file extension. */
export async function saveDownload<R extends Route>(
  route: R,
  input: Input<R>,
  title: string,
): Promise<void> {
  const { data, headers } = await client.get<ArrayBuffer>(toRequest(route, input).url, {
    responseType: 'arraybuffer',
    timeout: 0,
    // A refusal is JSON, and its message is still wanted.
    transformResponse: (bytes, replyHeaders) =>
      String(replyHeaders['content-type']).includes('json')
        ? JSON.parse(new TextDecoder().decode(bytes))
        : bytes,
  });
  const name = `${title.replace(/[\\/:*?"<>|%#]/g, ' ')}.${route.path.split('.').at(-1)}`;
  await offerFile(name, data, String(headers['content-type']));
}
