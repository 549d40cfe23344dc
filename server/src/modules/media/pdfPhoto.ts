import type { Content } from 'pdfmake/interfaces';
import sharp from 'sharp';
import type { StoredFile } from '../../platform/files';
import { bytesOf } from './attachments';

const MAX_SIDE_PIXELS = 900;

/** Re-encodes a photo as JPEG, since a PDF cannot hold WebP. */
export async function createPdfPhoto(file: StoredFile): Promise<Content> {
  const image = sharp(await bytesOf(file), { failOn: 'none', autoOrient: true });
  const jpeg = await image
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside' })
    .jpeg()
    .toBuffer();
  return {
    image: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
    fit: [250, 200],
    marginTop: 6,
  };
}
