import sharp from 'sharp';
import type { FaceEngine } from '../../server/src/ports/faceEngine';

// A stub photo is identified by its width. Any other photo is read as the `own` face.
const stubFaces = {
  own: { width: 11, embedding: [1, 0] },
  doubtful: { width: 12, embedding: [0.35, Math.sqrt(1 - 0.35 ** 2)] },
  other: { width: 13, embedding: [0, 1] },
  none: { width: 14, embedding: null },
};

export const createStubPhoto = (face: keyof typeof stubFaces) =>
  sharp({ create: { width: stubFaces[face].width, height: 10, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();

export const createStubFaceEngine = (): FaceEngine => ({
  async read(photo) {
    const { width } = await sharp(photo).metadata();
    const { embedding } =
      Object.values(stubFaces).find((face) => face.width === width) ?? stubFaces.own;
    return embedding ? { outcome: 'face', embedding, model: 'stub' } : { outcome: 'no_face' };
  },
});
