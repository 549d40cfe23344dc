import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { translate } from '@/lib/utils/text';
import { keepFile } from './files';

const LONGEST_SIDE = 1600;

async function shrink(uri: string, longestSide: number): Promise<string> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = longestSide / Math.max(image.width, image.height);
  if (scale < 1) {
    image = await ImageManipulator.manipulate(uri)
      .resize({ width: Math.round(image.width * scale) })
      .renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 })).uri;
}

/** Keeps a photo as a JPEG small enough for a weak signal, and gives its media id. */
export async function keepPhoto(uri: string, longestSide = LONGEST_SIDE): Promise<string> {
  const small = await shrink(uri, longestSide).catch((cause) => {
    throw new Error(translate('media.not.photo'), { cause });
  });
  return keepFile(small);
}

export async function takePhoto(): Promise<string[]> {
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new Error(translate('device.blocked.camera'));
  return (await launchCameraAsync()).assets?.map(({ uri }) => uri) ?? [];
}

export async function choosePhotos(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}
