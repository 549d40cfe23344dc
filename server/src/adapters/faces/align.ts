export type Point = readonly [x: number, y: number];

export interface Picture {
  /** Three bytes a pixel. */
  rgb: Uint8Array;
  width: number;
  height: number;
}

export const FACE_SIZE = 112;

/** Where the model expects the eye centres, the nose and the mouth corners. */
const TEMPLATE: Point[] = [
  [38.29, 51.7],
  [73.53, 51.5],
  [56.03, 71.74],
  [41.55, 92.37],
  [70.73, 92.2],
];

export const centreOf = (points: Point[]): Point => [
  points.reduce((sum, [x]) => sum + x, 0) / points.length,
  points.reduce((sum, [, y]) => sum + y, 0) / points.length,
];

/** The least-squares rotation, scale and shift from the template to the photo. */
function templateToPhoto(landmarks: Point[]): (x: number, y: number) => Point {
  const [from, to] = [centreOf(TEMPLATE), centreOf(landmarks)];
  let [cos, sin, norm] = [0, 0, 0];
  TEMPLATE.forEach((point, index) => {
    const [x, y] = [point[0] - from[0], point[1] - from[1]];
    const [u, v] = [landmarks[index]![0] - to[0], landmarks[index]![1] - to[1]];
    cos += x * u + y * v;
    sin += x * v - y * u;
    norm += x * x + y * y;
  });
  return (x, y) => [
    to[0] + (cos * (x - from[0]) - sin * (y - from[1])) / norm,
    to[1] + (sin * (x - from[0]) + cos * (y - from[1])) / norm,
  ];
}

function sample({ rgb, width, height }: Picture, [x, y]: Point, channel: number): number {
  const [left, top] = [Math.floor(x), Math.floor(y)];
  if (left < 0 || top < 0 || left + 1 >= width || top + 1 >= height) return 0;
  const along = (row: number) => {
    const at = (row * width + left) * 3 + channel;
    return rgb[at]! * (left + 1 - x) + rgb[at + 3]! * (x - left);
  };
  return along(top) * (top + 1 - y) + along(top + 1) * (y - top);
}

/** The upright face as red, green and blue planes of values from 0 to 255. */
export function alignFace(picture: Picture, landmarks: Point[]): Float32Array {
  const toPhoto = templateToPhoto(landmarks);
  const area = FACE_SIZE * FACE_SIZE;
  const planes = new Float32Array(3 * area);
  for (let pixel = 0; pixel < area; pixel++) {
    const source = toPhoto(pixel % FACE_SIZE, Math.floor(pixel / FACE_SIZE));
    for (const channel of [0, 1, 2])
      planes[channel * area + pixel] = sample(picture, source, channel);
  }
  return planes;
}
