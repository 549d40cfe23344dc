import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { memberStore } from '@/lib/stores/memberStore';
import { translate } from '@/lib/utils/text';
import { storeFile } from './files';
import { launchCamera } from './pickers';

const MAX_SIDE_PIXELS = 1600;

/** The key of the field that opened the camera app last. */
const cameraFieldKey = memberStore<string | null>('cameraFieldKey', null);

async function saveAsJpeg(uri: string, maxSidePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const scale = maxSidePixels / Math.max(image.width, image.height);
  if (scale < 1) {
    context.resize({ width: Math.round(image.width * scale) });
    // A decoded photo holds 50 MB or more of native memory until it is released.
    image.release();
    image = await context.renderAsync();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 });
  image.release();
  context.release();
  return jpeg.uri;
}

/** Stores a photo as a JPEG that is small enough for a weak signal, and returns its media id. */
export async function storePhoto(uri: string, maxSidePixels = MAX_SIDE_PIXELS): Promise<string> {
  const jpegUri = await saveAsJpeg(uri, maxSidePixels).catch((cause) => {
    throw new Error(translate('media.not.photo'), { cause });
  });
  return storeFile(jpegUri);
}

const listUris = ({ assets }: ImagePickerResult): string[] => assets?.map(({ uri }) => uri) ?? [];

export async function takePhoto(fieldKey: string): Promise<string[]> {
  await cameraFieldKey.set(fieldKey);
  return listUris(await launchCamera());
}

/** Android can kill the app while the camera app is open. Returns the photo that `fieldKey` missed. */
export async function recoverPhotos(fieldKey: string): Promise<string[]> {
  if (cameraFieldKey.get() !== fieldKey) return [];
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? listUris(result) : [];
}

export const choosePhotos = async (maxCount: number): Promise<string[]> =>
  listUris(
    await launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    }),
  );
