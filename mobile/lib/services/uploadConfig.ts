import {
  AxiosError,
  type AxiosAdapter,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
} from 'axios';
import {
  createUploadTask,
  FileSystemSessionType,
  FileSystemUploadType,
} from 'expo-file-system/legacy';
import { getFileUri } from './files';

const lowercaseNames = (headers: Record<string, string>) =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

/** Uploads `uri` natively. It is an axios adapter so that it shares the client's token handling. */
function createUploadAdapter(uri: string): AxiosAdapter {
  return async (config) => {
    const requestHeaders = config.headers.concat({ 'Content-Type': null }).toJSON(true);
    const task = createUploadTask(
      `${config.baseURL}${config.url}`,
      uri,
      {
        uploadType: FileSystemUploadType.MULTIPART,
        // A background session would wait for the network forever instead of failing.
        sessionType: FileSystemSessionType.FOREGROUND,
        fieldName: 'file',
        mimeType: 'application/octet-stream',
        headers: requestHeaders as Record<string, string>,
      },
      ({ totalBytesSent, totalBytesExpectedToSend }) =>
        config.onUploadProgress?.({
          progress: totalBytesSent / totalBytesExpectedToSend,
        } as AxiosProgressEvent),
    );
    config.signal?.addEventListener?.('abort', () => task.cancelAsync());
    const result = await task.uploadAsync();
    if (!result) throw new AxiosError('The upload was cancelled');
    const { status, headers, body } = result;
    const response = {
      config,
      status,
      statusText: '',
      headers: lowercaseNames(headers),
      data: body,
    };
    if (status >= 300)
      throw new AxiosError(
        `The upload failed with status ${status}`,
        undefined,
        config,
        undefined,
        response,
      );
    return response;
  };
}

/** The request options that send the stored file `id`, or undefined if that file is missing. */
export async function createUploadConfig(id: string): Promise<AxiosRequestConfig | undefined> {
  const uri = await getFileUri(id);
  return uri ? { adapter: createUploadAdapter(uri) } : undefined;
}
