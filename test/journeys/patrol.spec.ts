import { expect } from '@playwright/test';
import { faceRoutes } from '@watchround/core/routes/faces';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { runRoutes } from '@watchround/core/routes/runs';
import { dayOf, MINUTE, plus, timeOf } from '@watchround/core/time';
import { getScore } from '../../dev/actions/credit';
import { submitClocking } from '../../dev/actions/duty';
import { listPrintedCodes } from '../../dev/actions/patrol';
import { drawScenePhoto, readFacePhoto } from '../../dev/actions/photos';
import { test, toGeolocation } from '../support/browser/browserTest';
import { setCameraCode, setCameraImage } from '../support/browser/camera';
import {
  choosePhotos,
  clickButton,
  downloadFile,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';
import { createPatrolRoute } from '../support/patrolFixtures';
import { extractPdfText, isProgramMissing } from '../support/programs';
import { createShift } from '../support/testServer';

const HAVE_ENOUGH_DATA = 4;

/** The day and time of a round that can be started now. */
function getUpcomingRound(server) {
  const dueAt = plus(server.getTime(), 5 * MINUTE);
  return { day: dayOf(dueAt, 'Europe/Helsinki'), time: timeOf(dueAt, 'Europe/Helsinki') };
}

async function presentCode(page, checkpoint) {
  await page.context().setGeolocation(toGeolocation(checkpoint));
  await setCameraCode(page, checkpoint.code);
  await clickButton(page, 'Scan checkpoint');
}

async function scanAtCheckpoint(page, checkpoint) {
  await presentCode(page, checkpoint);
  await expect(getText(page, `${checkpoint.name} confirmed`)).toBeVisible();
}

/** On the web, the camera reports that it is ready before its first frame. */
async function takeSelfie(page) {
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await clickButton(page, 'Take photo');
}

async function endEarly(page, reason) {
  await clickButton(page, 'End patrol');
  await fillField(page, 'Why are you ending early?', reason);
  await clickButton(page.getByRole('dialog'), 'End patrol');
}

test('4: skipping point 2 marks it missed and costs one credit point @acceptance', async ({
  company,
  openApp,
}) => {
  const { codes: checkpoints } = await createPatrolRoute(company, [{}, {}, {}]);
  const page = await openApp({ member: company.guard, path: '/patrol' });
  await clickButton(page, 'Start patrol');
  await scanAtCheckpoint(page, checkpoints[0]);
  await scanAtCheckpoint(page, checkpoints[2]);
  await endEarly(page, 'The yard is locked');
  await expect(page.getByRole('listitem').filter({ hasText: 'Missed' })).toHaveText(/2\. Yard/);

  await page.getByRole('tab', { name: 'Home' }).click();
  await clickButton(page, /^My record/);
  await expect(getText(page, /^99$/)).toBeVisible();
  expect((await company.guard.call(runRoutes.list, {})).items).toMatchObject([
    { state: 'done', hitCount: 2 },
  ]);
});

test('11: denied location blocks Patrol and links to settings @acceptance', async ({
  company,
  openApp,
}) => {
  const page = await openApp({ member: company.guard, permissions: ['camera'] });
  await clickButton(page, 'Patrol');
  await expect(getText(page, 'Location access is blocked')).toBeVisible();
  await clickButton(page, 'Open settings');
  await expect(getText(page, 'Site settings')).toBeVisible();
});

test('a whole round works offline, with a restart in the middle', async ({
  server,
  company,
  openApp,
}) => {
  const { admin, guard, supervisor } = company;
  const { routeId, codes } = await createPatrolRoute(company, [
    {},
    { requiresPhoto: true },
    { method: 'face' },
  ]);
  const facePhoto = await readFacePhoto();
  await admin.call(faceRoutes.add, {
    memberId: guard.id,
    photoId: await admin.uploadFile(facePhoto),
  });
  await createShift(company);
  await supervisor.call(patrolRouteRoutes.setSchedules, {
    routeId,
    schedules: [
      {
        mode: 'times',
        times: [getUpcomingRound(server).time],
        weekdays: [0, 1, 2, 3, 4, 5, 6],
        graceMinutes: 15,
      },
    ],
  });
  const page = await openApp({ hasServiceWorker: true, member: guard, path: '/patrol' });
  await expect(getButton(page, 'Start round')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await clickButton(page, 'Start round');
  await scanAtCheckpoint(page, codes[0]);

  await page.reload();
  await presentCode(page, codes[1]);
  await choosePhotos(page, [await drawScenePhoto()]);
  await expect(getButton(page, 'Open photo')).toBeVisible();
  await clickButton(page, 'Done');
  await page.context().setGeolocation(toGeolocation(codes[2]));
  await setCameraImage(page, facePhoto);
  await clickButton(page, 'Face check');
  await clickButton(page, /^Roof/);
  await takeSelfie(page);
  await expect(getText(page, /^Awaiting face check/)).toBeVisible();
  await clickButton(page, 'End patrol');
  await expect(getText(page, 'They cost nothing while they wait')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getText(page, 'Every checkpoint was visited')).toBeVisible();
  expect((await supervisor.call(runRoutes.list, {})).items).toMatchObject([
    { state: 'done', hitCount: 3, isOnTime: true },
  ]);
  expect(await getScore(guard)).toBe(100);
});

async function createRouteInEditor(page) {
  await clickButton(page, 'New route');
  await fillField(page, 'What is the route called?', 'Night round');
  await page.getByLabel('Which post?').selectOption('North Gate');
  await page.getByRole('img', { name: 'Map' }).click({ position: { x: 300, y: 60 } });
  await fillField(page, 'What is the checkpoint called?', 'Yard');
  await clickButton(page, 'Done');
  await clickButton(page, 'Add where I stand');
  await fillField(page, 'What is the checkpoint called?', 'Door');
  await clickButton(page, 'Add a yes/no question');
  await fillField(page, 'Question 1', 'Is it locked?');
  await clickButton(page, 'Done');
  await clickButton(page, 'Move Door up');
  await clickButton(page, 'Save');
  await expect(page.getByRole('listitem')).toHaveText([/1\. Door/, /2\. Yard/]);
}

test('a planned round goes from the editor to the client report', async ({
  server,
  company,
  openApp,
}) => {
  test.skip(isProgramMissing('pdftotext'), 'pdftotext is not on PATH');
  const round = getUpcomingRound(server);
  await createShift(company);
  const desktop = await openApp({ member: company.supervisor, device: 'desktop', path: '/routes' });

  await test.step('the supervisor plans the round', async () => {
    await createRouteInEditor(desktop);
    await clickButton(desktop, 'Add a schedule');
    await desktop.getByRole('radio', { name: 'At set times' }).click();
    await fillField(desktop, 'Time 1', round.time);
    await clickButton(desktop, 'Save');
    await expect(getText(desktop, 'Every day · 15 min grace')).toBeVisible();
    expect(extractPdfText(await downloadFile(desktop, 'Print QR codes'))).toContain('1. Door');
  });

  await test.step('the guard fails a check and ends early', async () => {
    const phone = await openApp({ member: company.guard, path: '/patrol' });
    await clickButton(phone, 'Start round');
    await presentCode(phone, (await listPrintedCodes(server))[0]);
    await phone.getByRole('radio', { name: 'No' }).click();
    await fillField(phone, 'What happened?', 'Latch broken');
    await clickButton(phone, 'Done');
    await endEarly(phone, 'Yard flooded');
  });

  await test.step('the supervisor finds the run from a chart and excuses the point', async () => {
    await expect.poll(() => getScore(company.guard)).toBe(99);
    await desktop.goto('/app/patrol-analysis');
    await fillField(desktop, 'To', round.day);
    await clickButton(desktop, /^Yard · Night round/);
    await clickButton(desktop, /^Night round.*Gia Guard/);
    await expect(getText(desktop, 'Is it locked? No')).toBeVisible();
    await clickButton(desktop, 'Excuse');
    await fillField(desktop, 'Reason', 'Burst pipe');
    await clickButton(desktop, 'Excuse');
    await expect(getText(desktop, 'Excused by Sam Supervisor')).toBeVisible();
  });

  await desktop.goto(`/app/posts/${company.post.id}`);
  await fillField(desktop, 'Day', round.day);
  const report = extractPdfText(await downloadFile(desktop, 'PDF in English'));
  for (const expectedText of [
    '50% (1 / 2)',
    'On time',
    'Ended early: Yard flooded',
    'Yard not visited, excused: Burst pipe',
  ])
    expect(report).toContain(expectedText);
});

test('the next guard reads the handover note at clock-in', async ({ company, openApp }) => {
  const { guard, secondGuard, post } = company;
  await createShift(company, { member: secondGuard });
  await submitClocking(guard, 'in', post);
  const outgoing = await openApp({ member: guard, path: '/duty' });
  await clickButton(outgoing, 'Clock out');
  await fillField(outgoing, 'What should the next guard know?', 'Lift is out of order');
  await clickButton(outgoing, 'Clock out');
  await takeSelfie(outgoing);
  const incoming = await openApp({ member: secondGuard, path: '/duty' });
  await clickButton(incoming, 'Clock in');
  await takeSelfie(incoming);
  await expect(getText(incoming.getByRole('dialog'), 'Lift is out of order')).toBeVisible();
  await clickButton(incoming, 'I have read this');
  await expect(incoming.getByRole('dialog')).toBeHidden();
});
