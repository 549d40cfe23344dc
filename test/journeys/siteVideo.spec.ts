import { expect } from '@playwright/test';
import { cameraRoutes } from '@watchround/core/routes/cameras';
import { scheduleMeeting } from '../../dev/actions/meetings';
import { test as browserTest } from '../support/browser/browserTest';
import { clickButton, fillField, getText } from '../support/browser/controls';
import { expectPlayingTile } from '../support/browser/webrtc';
import { findFreePorts, startMediaMtx, startTestCamera } from '../support/mediaPrograms';
import { isProgramMissing } from '../support/programs';
import { createTestCompany } from '../support/testServer';

const test = browserTest.extend({
  async ports({}, provide) {
    const [apiPort, hlsPort, rtspPort] = await findFreePorts(3);
    await provide({ apiPort, hlsPort, rtspPort });
  },
  serverOptions: ({ ports }, provide) =>
    provide({
      environment: {
        MEDIAMTX_API_URL: `http://127.0.0.1:${ports.apiPort}`,
        MEDIAMTX_HLS_URL: `http://127.0.0.1:${ports.hlsPort}`,
        MEDIAMTX_PUBLISH_URL: `rtsp://127.0.0.1:${ports.rtspPort}`,
      },
    }),
  async publishCamera({ server, ports }, provide) {
    const mediaMtx = await startMediaMtx(server.origin, ports);
    const programs = [mediaMtx];
    await provide(async (publishUrl) => {
      await expect.poll(mediaMtx.getOutput).toContain('[API] listener opened');
      programs.push(await startTestCamera(publishUrl));
      return programs.at(-1);
    });
    await Promise.all(programs.map((program) => program.stop()));
  },
});

test.skip(
  isProgramMissing('mediamtx') || isProgramMissing('ffmpeg'),
  'MediaMTX or FFmpeg is not installed',
);

async function createLiveCamera({ admin, post }, publishCamera) {
  const { publishUrl } = await admin.call(cameraRoutes.create, { name: 'Yard', postId: post.id });
  await publishCamera(publishUrl);
  const listCameras = async () => (await admin.call(cameraRoutes.list, {})).items;
  await expect.poll(listCameras).toMatchObject([{ status: 'live' }]);
  return {
    publishUrl,
    path: new URL(publishUrl).pathname,
    streamUrl: (await listCameras())[0].streamUrl,
  };
}

test('a camera that the admin adds plays on the dashboard', async ({
  company,
  openApp,
  publishCamera,
}) => {
  const page = await openApp({ member: company.admin, device: 'desktop', path: '/cameras' });
  await clickButton(page, 'Add a camera');
  await page.getByLabel('At which post?').selectOption('North Gate');
  await fillField(page, 'What does it show?', 'Yard');
  await clickButton(page, 'Save');
  await expect(getText(page, 'The camera is not sending video')).toBeVisible();

  const camera = await publishCamera(await getText(page, /^rtsp:/).innerText());
  await expect.poll(camera.getOutput).toContain('frame=');
  await page.goto('/app/dashboard');
  await expectPlayingTile(page, 'Yard');
});

test('a supervisor shows a camera to a guard in a meeting', async ({
  company,
  openApp,
  publishCamera,
}) => {
  await createLiveCamera(company, publishCamera);
  const path = `/meetings/${await scheduleMeeting(company.supervisor, [company.guard])}/room`;
  const host = await openApp({ member: company.supervisor, path, permissions: [] });
  const guest = await openApp({ member: company.guard, path, permissions: [] });
  await clickButton(guest, 'Join now');
  await clickButton(host, 'Join now');
  await clickButton(host, 'Site camera');
  await clickButton(host, /Yard/);
  await expectPlayingTile(guest, 'Yard');
});

test('another company can neither watch nor publish', async ({
  server,
  company,
  publishCamera,
}) => {
  const ownCamera = await createLiveCamera(company, publishCamera);
  const otherCamera = await createLiveCamera(await createTestCompany(server), publishCamera);

  expect((await fetch(ownCamera.streamUrl)).status).toBe(200);
  expect(
    (await fetch(otherCamera.streamUrl.replace(otherCamera.path, ownCamera.path))).status,
  ).toBe(401);
  const publisher = await publishCamera(
    otherCamera.publishUrl.replace(otherCamera.path, ownCamera.path),
  );
  await expect.poll(publisher.getOutput).toContain('401 Unauthorized');
});
