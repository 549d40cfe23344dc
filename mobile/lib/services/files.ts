import {
  AxiosError,
  type AxiosAdapter,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
} from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import {
  createUploadTask,
  FileSystemSessionType,
  FileSystemUploadType,
} from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { newId } from '@/lib/utils/ids';

// Under documents, since the system may empty the cache at any time. A folder for each id lets
// the file keep its extension, which iOS needs in order to play it.
const folderOf = (id: string) => new Directory(Paths.document, 'media', id);

/** Copies a picked or recorded file to durable storage, and gives it its media id. */
export async function keepFile(uri: string): Promise<string> {
  const id = newId();
  const folder = folderOf(id);
  folder.create({ intermediates: true });
  new File(uri).copy(folder);
  return id;
}

export async function fileUri(id: string): Promise<string | undefined> {
  const folder = folderOf(id);
  return folder.exists ? folder.list()[0]?.uri : undefined;
}

export async function discardFile(id: string): Promise<void> {
  const folder = folderOf(id);
  if (folder.exists) folder.delete();
}

const lowerCased = (headers: Record<string, string>) =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

/** Streams from disk natively, as an axios adapter so that it shares the client's token handling. */
const uploadFrom =
  (uri: string): AxiosAdapter =>
  async (config) => {
    const task = createUploadTask(
      `${config.baseURL}${config.url}`,
      uri,
      {
        uploadType: FileSystemUploadType.MULTIPART,
        // A background session would wait for the network forever instead of failing.
        sessionType: FileSystemSessionType.FOREGROUND,
        fieldName: 'file',
        mimeType: 'application/octet-stream',
        headers: config.headers.concat({ 'Content-Type': null }).toJSON(true) as Record<
          string,
          string
        >,
      },
      (sent) =>
        config.onUploadProgress?.({
          progress: sent.totalBytesSent / sent.totalBytesExpectedToSend,
        } as AxiosProgressEvent),
    );
    config.signal?.addEventListener?.('abort', () => task.cancelAsync());
    const result = await task.uploadAsync();
    if (!result) throw new AxiosError('The upload was cancelled');
    const { status, headers, body } = result;
    const response = { config, status, statusText: '', headers: lowerCased(headers), data: body };
    if (status >= 300)
      throw new AxiosError('The upload was refused', undefined, config, undefined, response);
    return response;
  };

/** The part of a request that carries a kept file. */
export async function uploadBody(id: string): Promise<AxiosRequestConfig | undefined> {
  const uri = await fileUri(id);
  return uri ? { adapter: uploadFrom(uri) } : undefined;
}

/** Hands a file to the person, to print, send or keep. */
export async function offerFile(name: string, bytes: ArrayBuffer, mimeType: string): Promise<void> {
  // expo-file-system does not encode these characters, and Android's URI parser rejects them.
  const file = new File(Paths.cache, name.replace(/[[\]^|]/g, ' '));
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
