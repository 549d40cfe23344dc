import { prepareZXingModule } from 'barcode-detector';
import { publicFile } from '@/lib/utils/publicFile';

/** expo-camera's decoder would fetch its WASM from a CDN. We serve it ourselves. */
export function prepareQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: publicFile } });
}
