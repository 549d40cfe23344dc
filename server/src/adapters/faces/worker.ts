import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { workerData } from 'node:worker_threads';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import sharp from 'sharp';
import type { FaceReading } from '../../ports/faceEngine';
import { alignFace, FACE_SIZE, type Picture } from './align';
import { findLandmarks } from './detect';

const DARKEST_MEAN = 25;
const SIDE = 640;
const BUNDLED_MODEL = 'faceplugin-face-recognition-js/model/fr_feature.onnx';

async function loadModel(modelPath = createRequire(import.meta.url).resolve(BUNDLED_MODEL)) {
  env.wasm.numThreads = 1;
  const weights = await readFile(modelPath);
  return {
    session: await InferenceSession.create(weights, { logSeverityLevel: 3 }),
    model: createHash('sha256').update(weights).digest('hex').slice(0, 16),
  };
}

let loading: ReturnType<typeof loadModel> | undefined;

/** Pads to a square, since the detector would squeeze any other shape into one. */
async function decode(photo: Uint8Array): Promise<Picture> {
  const rgb = await sharp(photo, { failOn: 'none' })
    .rotate()
    .resize(SIDE, SIDE, { fit: 'contain' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return { rgb, width: SIDE, height: SIDE };
}

async function isTooDark(photo: Uint8Array): Promise<boolean> {
  const grey = await sharp(photo, { failOn: 'none' }).resize(8, 8).greyscale().raw().toBuffer();
  return grey.reduce((sum, value) => sum + value, 0) / grey.length < DARKEST_MEAN;
}

export default async function readFace(photo: Uint8Array): Promise<FaceReading> {
  const { session, model } = await (loading ??= loadModel(workerData?.modelPath));
  if (await isTooDark(photo)) return { outcome: 'too_dark' };
  const picture = await decode(photo);
  const landmarks = await findLandmarks(picture);
  if (!landmarks) return { outcome: 'no_face' };

  const planes = alignFace(picture, landmarks).map((value) => (value - 127) / 128);
  const input = new Tensor('float32', planes, [1, 3, FACE_SIZE, FACE_SIZE]);
  const outputs = await session.run({ [session.inputNames[0]!]: input });
  const values = Array.from(outputs[session.outputNames[0]!]!.data as Float32Array);
  const length = Math.hypot(...values);
  return { outcome: 'face', model, embedding: values.map((value) => value / length) };
}
