import { MAX_MEGABYTES } from '@watchround/core/routes/media';
import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { assertFileSize, launchCamera } from './pickers';

const MAX_RECORDING_SECONDS = 60;

/** Returns undefined on cancel. */
function getVideoUri({ assets }: ImagePickerResult): string | undefined {
  const asset = assets?.[0];
  assertFileSize(asset?.fileSize, MAX_MEGABYTES.video);
  return asset?.uri;
}

export const chooseVideo = async (): Promise<string | undefined> =>
  getVideoUri(
    // By default, iOS fails on a video whose original is only in iCloud.
    await launchImageLibraryAsync({ mediaTypes: ['videos'], shouldDownloadFromNetwork: true }),
  );

export const recordVideo = async (): Promise<string | undefined> =>
  getVideoUri(
    await launchCamera({ mediaTypes: ['videos'], videoMaxDuration: MAX_RECORDING_SECONDS }),
  );
