import { MAX_MEGABYTES } from '@watchround/core/routes/media';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { translate } from '@/lib/utils/text';
import { keepFile } from './files';

const MAX_RECORDING_SECONDS = 60;

/** Stores the picked video and returns its media id, or null on cancel. */
async function storeVideo({ assets }: ImagePickerResult): Promise<string | null> {
  const asset = assets?.[0];
  if (!asset) return null;
  const limit = MAX_MEGABYTES.video;
  if ((asset.fileSize ?? 0) > limit * 2 ** 20)
    throw new Error(translate('media.tooLarge', { limit }));
  return keepFile(asset.uri);
}

export const chooseVideo = async (): Promise<string | null> =>
  storeVideo(await launchImageLibraryAsync({ mediaTypes: ['videos'] }));

export async function recordVideo(): Promise<string | null> {
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new Error(translate('device.blocked.camera'));
  return storeVideo(
    await launchCameraAsync({ mediaTypes: ['videos'], videoMaxDuration: MAX_RECORDING_SECONDS }),
  );
}
