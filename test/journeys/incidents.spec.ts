import { expect } from '@playwright/test';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import sharp from 'sharp';
import { drawScenePhoto } from '../../dev/actions/photos';
import { test } from '../support/browser/browserTest';
import {
  choosePhotos,
  clickButton,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';
import { createShift } from '../support/testServer';

async function readShownPhotos(page, expectedCount) {
  const images = page.getByRole('button', { name: 'Open photo' }).locator('img');
  await expect(images).toHaveCount(expectedCount);
  const byteLists = await images.evaluateAll((elements) =>
    Promise.all(elements.map(async ({ src }) => [...(await (await fetch(src)).bytes())])),
  );
  return byteLists.map((bytes) => Buffer.from(bytes));
}

test('5: an offline report with two photos reaches the dispatch map after a restart @acceptance', async ({
  company,
  openApp,
}) => {
  const dispatch = await openApp({
    member: company.supervisor,
    device: 'desktop',
    path: '/dispatch',
  });
  const page = await openApp({ member: company.guard });
  await clickButton(page, 'Report');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Intrusion' }).click();
  await fillField(page, 'What happened?', 'Side door forced');
  await choosePhotos(page, [await drawScenePhoto(1), await drawScenePhoto(2)]);
  const queuedPhotos = await readShownPhotos(page, 2);
  await clickButton(page, 'Submit report');
  await expect(getText(page, 'Pending sync: 3')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('reads'));
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await expect(getText(page, 'Pending sync: 3')).toBeVisible();
  await page.context().setOffline(false);

  // The map's surface handles the tap, not the marker's own element.
  await dispatch
    .getByTestId(/^marker-/)
    .filter({ hasText: 'Intrusion' })
    .locator('circle')
    .click({ force: true });
  await expect(getText(dispatch, 'Side door forced')).toBeVisible();
  expect(await readShownPhotos(dispatch, 2)).toEqual(queuedPhotos);
  expect((await company.supervisor.call(incidentRoutes.list, {})).items).toHaveLength(1);
});

test('a supervisor is notified of a report and plays its voice clip', async ({
  company,
  openApp,
}) => {
  const page = await openApp({ member: company.guard, path: '/report' });
  await page.getByRole('radio', { name: 'Fire' }).click();
  await clickButton(page, 'Record a voice clip');
  await clickButton(page, /^Stop recording \([3-9]/);
  await expect(getButton(page, 'Play voice clip')).toBeVisible();
  await clickButton(page, 'Submit report');

  const inbox = await openApp({ member: company.supervisor, path: '/inbox' });
  await clickButton(inbox, /^Gia Guard reported: Fire/);
  await clickButton(inbox, 'Play voice clip');
  await expect(getButton(inbox, 'Stop playing')).toBeVisible();
});

test('a large photo is downscaled on the device', async ({ company, openApp }) => {
  const page = await openApp({ member: company.guard, path: '/report' });
  await choosePhotos(page, [
    await sharp(await drawScenePhoto())
      .resize(4000)
      .toBuffer(),
  ]);
  const [photo] = await readShownPhotos(page, 1);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1600, format: 'jpeg' });
});

test('a denied microphone hides voice clips', async ({ company, openApp }) => {
  const page = await openApp({
    member: company.guard,
    path: '/report',
    permissions: ['geolocation'],
  });
  await expect(getText(page, 'Position found')).toBeVisible();
  await expect(getText(page, 'Voice clips')).toBeHidden();
});

test('a report without a position is shown at the post', async ({ company, openApp }) => {
  await createShift(company);
  const page = await openApp({
    member: company.guard,
    path: '/incidents',
    permissions: ['camera'],
  });
  await clickButton(page, 'Report incident');
  await page.getByRole('radio', { name: 'Theft' }).click();
  await clickButton(page, 'Submit report');
  await clickButton(page, /Theft/);
  await expect(getText(page, 'Unknown; shown at the post')).toBeVisible();
});
