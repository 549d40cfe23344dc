import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';

/** Returns the computer-drawn face that the detector's package ships for its warm-up. */
export async function readFacePhoto(): Promise<Buffer> {
  const entryFile = createRequire(import.meta.url).resolve('@vladmandic/human');
  const source = await readFile(path.join(entryFile, '../../src/sample.ts'), 'utf8');
  return Buffer.from(source.split('`')[1]!, 'base64');
}

/** Draws a doorway at night. Each `variant` gives different bytes. */
export function drawScenePhoto(variant = 0): Promise<Buffer> {
  const x = 200 + 40 * (variant % 6);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="hsl(${210 + variant * 7} 14% 38%)"/><rect y="470" width="800" height="130" fill="#2c3036"/>
    <path d="M${x + 100} 70 ${x - 110} 470h420z" fill="#ffe9b0" opacity=".25"/><rect x="${x + 70}" y="56" width="60" height="16" fill="#ffe9b0"/>
    <rect x="${x}" y="150" width="200" height="320" fill="#111"/><path d="M${x} 150l140 26v330l-140-36z" fill="#7d8791"/>
    <circle cx="${x + 120}" cy="340" r="8" fill="#ddd"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
