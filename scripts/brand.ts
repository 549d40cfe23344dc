// Generates the app icons and the notification sounds.
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const SAMPLE_RATE = 16_000;

/** A ring with three checkpoints around a W. `scale` is the mark's share of the canvas. */
function renderMark(scale: number, background: string): Buffer {
  const checkpoints = [-90, 30, 150].map(
    (degrees) =>
      `<circle cx="400" r="74" fill="#fff" stroke="#000" stroke-width="30" transform="rotate(${degrees})"/>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${background}
    <g transform="scale(${scale})" fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
      <circle r="400" stroke-width="44"/>${checkpoints.join('')}
      <path d="M-205-125-110 165 0-60 110 165 205-125" stroke-width="76"/>
    </g></svg>`);
}

type Tone = [frequencyHz: number, seconds: number];

function synthesizeTone([frequencyHz, seconds]: Tone): number[] {
  const sampleCount = Math.round(seconds * SAMPLE_RATE);
  return Array.from({ length: sampleCount }, (_, index) => {
    const envelope = Math.min(1, index / 80, (sampleCount - index) / 320);
    return 20_000 * envelope * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE);
  });
}

/** Encodes 16-bit mono PCM. */
function encodeWav(tones: Tone[]): Buffer {
  const samples = Buffer.from(Int16Array.from(tones.flatMap(synthesizeTone)).buffer);
  const encodeUint32 = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const encodeUint16 = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
  return Buffer.concat([
    Buffer.from('RIFF'),
    encodeUint32(36 + samples.length),
    Buffer.from('WAVEfmt '),
    encodeUint32(16),
    encodeUint16(1, 1),
    encodeUint32(SAMPLE_RATE, 2 * SAMPLE_RATE),
    encodeUint16(2, 16),
    Buffer.from('data'),
    encodeUint32(samples.length),
    samples,
  ]);
}

const images: [name: string, size: number, svg: Buffer][] = [
  ['icon', 1024, renderMark(0.78, '<rect x="-512" y="-512" width="1024" height="1024"/>')],
  ['mark', 1024, renderMark(0.6, '')],
  ['logo', 256, renderMark(0.8, '<circle r="512"/>')],
];
const sounds: Record<string, Tone[]> = {
  success: [
    [880, 0.08],
    [1320, 0.14],
  ],
  ringtone: [
    [659, 0.25],
    [784, 0.25],
    [659, 0.25],
    [784, 0.25],
    [0, 1.2],
  ],
  alarm: [
    [988, 0.3],
    [740, 0.3],
    [988, 0.3],
    [740, 0.3],
  ],
  failure: [
    [311, 0.16],
    [0, 0.04],
    [233, 0.26],
  ],
};

for (const directory of ['images', 'sounds'])
  await mkdir(`mobile/assets/${directory}`, { recursive: true });
for (const [name, size, svg] of images)
  await sharp(svg).resize(size).png({ palette: true }).toFile(`mobile/assets/images/${name}.png`);
for (const [name, tones] of Object.entries(sounds))
  await writeFile(`mobile/assets/sounds/${name}.wav`, encodeWav(tones));
