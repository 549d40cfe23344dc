import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import {
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { translate } from '@/lib/utils/text';

export function assertFileSize(byteCount: number | undefined, maxMegabytes: number): void {
  if ((byteCount ?? 0) > maxMegabytes * 2 ** 20)
    throw new Error(translate('media.tooLarge', { limit: maxMegabytes }));
}

/** Opens the system's file picker. Returns null on cancel. */
export async function pickFile(
  mimeType: string,
  maxMegabytes: number,
): Promise<Pick<DocumentPickerAsset, 'name' | 'uri'> | null> {
  const asset = (await getDocumentAsync({ type: mimeType, base64: false })).assets?.[0];
  if (!asset) return null;
  assertFileSize(asset.size, maxMegabytes);
  return { name: asset.name, uri: asset.uri };
}

/** Opens the system's camera app. Rejects if the camera permission is denied. */
export async function launchCamera(options?: ImagePickerOptions): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new Error(translate('device.blocked.camera'));
  return launchCameraAsync(options);
}
