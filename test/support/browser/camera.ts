import type { Page } from '@playwright/test';
import QRCode from 'qrcode';

/** Runs in the page. The real getUserMedia is still called, so that a denied permission throws. */
export function installCanvasCamera() {
  const { mediaDevices } = navigator;
  if (!mediaDevices) return;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    if (!constraints.video || !window.cameraImage) return stream;
    stream.getVideoTracks().forEach((track) => track.stop());
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 640 });
    const context = canvas.getContext('2d');
    setInterval(() => {
      context.fillStyle = 'white';
      context.fillRect(0, 0, 640, 640);
      context.drawImage(window.cameraImage, 120, 120, 400, 400);
    }, 100);
    return new MediaStream([...canvas.captureStream().getTracks(), ...stream.getAudioTracks()]);
  };
}

/** Call before the camera opens. Until then, the page gets Chromium's test pattern. */
export async function setCameraImage(page: Page, image: Buffer) {
  await page.evaluate(async (base64) => {
    window.cameraImage = await createImageBitmap(
      new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]),
    );
  }, image.toString('base64'));
}

export const setCameraCode = async (page: Page, code: string) =>
  setCameraImage(page, await QRCode.toBuffer(code, { width: 400 }));
