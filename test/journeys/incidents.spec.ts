import { expect } from '@playwright/test';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { moved } from '@watchround/core/rules/geo';
import sharp from 'sharp';
import { sendPosition, submitClocking } from '../../dev/actions/duty';
import { drawScenePhoto } from '../../dev/actions/photos';
import { test } from '../support/browser/browserTest';
import {
  choosePhotos,
  clickButton,
  downloadFile,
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
  const page = await openApp({ hasServiceWorker: true, member: company.guard });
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

test('an incident with photos and voice goes from report to close', async ({
  company,
  openApp,
}) => {
  const { guard, secondGuard, supervisor, post } = company;
  await submitClocking(secondGuard, 'in', post);
  await sendPosition(secondGuard, moved(post, 40));
  const reporter = await openApp({ member: guard, path: '/report' });

  await test.step('the guard reports, with a restart during the draft', async () => {
    await reporter.getByRole('radio', { name: 'Fire' }).click();
    await reporter.getByRole('radio', { name: 'High' }).click();
    await fillField(reporter, 'Where on site?', 'Boiler room');
    await choosePhotos(reporter, [await drawScenePhoto(1), await drawScenePhoto(2)]);
    await clickButton(reporter, 'Record a voice clip');
    await clickButton(reporter, /^Stop recording \([3-9]/);
    await expect(getButton(reporter, 'Play voice clip')).toBeVisible();
    await reporter.reload();
    await clickButton(reporter, 'Submit report');
  });

  const handler = await openApp({ member: supervisor, path: '/inbox' });
  await test.step('the supervisor reviews it and assigns the nearest guard', async () => {
    await clickButton(handler, /^Gia Guard reported: Fire/);
    await expect(getText(handler, 'Boiler room')).toBeVisible();
    await readShownPhotos(handler, 2);
    await clickButton(handler, 'Play voice clip');
    await expect(getButton(handler, 'Stop playing')).toBeVisible();
    await clickButton(handler, 'Acknowledge');
    await clickButton(handler, 'Assign a task');
    await clickButton(handler, /^Otto Other.*40 m.*ago/);
    await fillField(handler, 'What needs doing?', 'Meet the fire brigade');
    await clickButton(handler, 'Assign');
  });

  await test.step('the assignee finishes the task and adds a note', async () => {
    const assignee = await openApp({ member: secondGuard, path: '/tasks' });
    await clickButton(assignee, /^Meet the fire brigade/);
    await clickButton(assignee, 'Start task');
    await clickButton(assignee, 'Mark as done');
    await clickButton(assignee, 'Open linked record');
    await clickButton(assignee, 'Add a note');
    await fillField(assignee, 'What is new?', 'The fire is out');
    await clickButton(assignee, 'Save');
    await expect(getText(handler, 'Otto Other finished')).toBeVisible();
    await expect(getText(handler, 'The fire is out')).toBeVisible();
  });

  await reporter.getByRole('tab', { name: /Inbox/ }).click();
  const reportNotices = reporter.getByRole('button', { name: /^Your report #1.* New / });
  await expect(reportNotices.first()).toBeVisible();
  await clickButton(handler, 'Close incident');
  await fillField(handler, 'What was the outcome?', 'No damage');
  await clickButton(handler, 'Close incident');
  // A notification that arrives in the open inbox is first in DOM order too.
  await expect(reportNotices.first()).toContainText('Closed');
  await reportNotices.first().click();
  await expect(getText(reporter, 'No damage')).toBeVisible();
  expect(String(await downloadFile(handler, 'PDF in Chinese'))).toMatch(/^%PDF/);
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
