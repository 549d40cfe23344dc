import type * as HumanModule from '@vladmandic/human';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { centreOf, type Picture, type Point } from './align';

// The package's default build needs native TensorFlow, and it does not export its WASM build.
const require = createRequire(import.meta.url);
const humanDist = path.dirname(require.resolve('@vladmandic/human'));
const { Human } = require(path.join(humanDist, 'human.node-wasm.js')) as typeof HumanModule;
const tf = require('@tensorflow/tfjs-core') as typeof import('@tensorflow/tfjs-core');

/** The mesh points of each eye, the nose and each mouth corner. */
const LANDMARKS = [[33, 133], [362, 263], [1], [61], [291]];

// Node's fetch does not read files.
const fetchFunc = async (url: unknown) => new Response(await readFile(new URL(String(url))));
tf.io.registerLoadRouter((url) => tf.io.http(String(url), { fetchFunc }));

const off = { enabled: false };
const human = new Human({
  backend: 'wasm',
  wasmPath: path.dirname(require.resolve('@tensorflow/tfjs-backend-wasm')) + path.sep,
  modelBasePath: pathToFileURL(path.join(humanDist, '../models/')).href,
  // Its cache is made for video, and would answer with the previous photo's face.
  cacheSensitivity: 0,
  face: {
    detector: { rotation: true, maxDetected: 3 },
    iris: off,
    description: off,
    emotion: off,
  },
  filter: off,
  body: off,
  hand: off,
  gesture: off,
});

await human.load();

/** The five landmarks of the largest face. */
export async function findLandmarks({ rgb, width, height }: Picture): Promise<Point[] | null> {
  const tensor = tf.tensor4d(rgb, [1, height, width, 3], 'float32');
  const result = await human.detect(tensor as never).finally(() => tensor.dispose());
  // Human only logs a model that failed to load, which would pass for "no face".
  if (result.error || human.models.loaded().length < 2) {
    throw new Error(result.error ?? 'The face detector did not load');
  }
  const [face] = result.face.filter((f) => f.mesh.length > 0).sort((a, b) => b.box[2] - a.box[2]);
  if (!face) return null;
  const at = (index: number): Point => [face.mesh[index]![0], face.mesh[index]![1]];
  return LANDMARKS.map((indices) => centreOf(indices.map(at)));
}
