import { judgeFace } from '@watchround/core/rules/face';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawScenePhoto, readFacePhoto } from '../../../../dev/actions/photos';
import { realFaceEngine } from '../../../../dev/server/services';

const facePhoto = await readFacePhoto();

test('matches a face with its EXIF-rotated copy', async () => {
  const rotatedPhoto = await sharp(facePhoto)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const [original, rotated] = [
    await realFaceEngine.read(facePhoto),
    await realFaceEngine.read(rotatedPhoto),
  ];
  expect(judgeFace(rotated.embedding, [original.embedding])).toBe('match');
});

test('finds no face in a scene', async () => {
  expect(await realFaceEngine.read(await drawScenePhoto())).toEqual({ outcome: 'no_face' });
});

test('reports a photo that is too dark', async () => {
  expect(await realFaceEngine.read(await sharp(facePhoto).linear(0.1, 0).toBuffer())).toEqual({
    outcome: 'too_dark',
  });
});
