import { expect } from '@playwright/test';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { runRoutes } from '@watchround/core/routes/runs';
import { moved } from '@watchround/core/rules/geo';
import { listPrintedCodes } from '../../dev/actions/patrol';
import { test, toGeolocation } from '../support/browser/browserTest';
import { setCameraCode } from '../support/browser/camera';
import {
  clickButton,
  downloadFile,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';

async function createRoute({ supervisor, post }) {
  const checkpoints = ['Door', 'Yard', 'Roof'].map((name, index) => ({
    name,
    ...moved(post, 80 * index),
  }));
  const { id } = await supervisor.call(patrolRouteRoutes.create, {
    name: 'Perimeter',
    postId: post.id,
    checkpoints,
  });
  return listPrintedCodes(supervisor.server, id);
}

async function scanAtCheckpoint(page, checkpoint) {
  await page.context().setGeolocation(toGeolocation(checkpoint));
  await setCameraCode(page, checkpoint.code);
  await clickButton(page, 'Scan checkpoint');
  await expect(getText(page, `${checkpoint.name} confirmed`)).toBeVisible();
}

test('4: skipping point 2 marks it missed and costs one credit point @acceptance', async ({
  company,
  openApp,
}) => {
  const checkpoints = await createRoute(company);
  const page = await openApp({ member: company.guard, path: '/patrol' });
  await clickButton(page, 'Start patrol');
  await scanAtCheckpoint(page, checkpoints[0]);
  await scanAtCheckpoint(page, checkpoints[2]);
  await clickButton(page, 'End patrol');
  await clickButton(page.getByRole('dialog'), 'End patrol');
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

test('a whole run works offline, with a restart in the middle', async ({ company, openApp }) => {
  const checkpoints = await createRoute(company);
  const page = await openApp({ member: company.guard, path: '/patrol' });
  await expect(getButton(page, 'Start patrol')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  await clickButton(page, 'Start patrol');
  await scanAtCheckpoint(page, checkpoints[0]);
  await page.reload();
  await scanAtCheckpoint(page, checkpoints[1]);
  await scanAtCheckpoint(page, checkpoints[2]);
  await expect(getText(page, 'Every checkpoint was visited')).toBeVisible();
  await clickButton(page, /Pending sync/);

  await page.context().setOffline(false);
  await expect(getText(page, 'Everything is sent')).toBeVisible();
  expect((await company.supervisor.call(runRoutes.list, {})).items).toMatchObject([
    { state: 'done', hitCount: 3 },
  ]);
});

test('a supervisor creates a route and downloads its code sheet', async ({ company, openApp }) => {
  const page = await openApp({ member: company.supervisor, device: 'desktop', path: '/routes' });
  await clickButton(page, 'New route');
  await fillField(page, 'What is the route called?', 'Night round');
  await page.getByLabel('Which post?').selectOption('North Gate');
  await clickButton(page, 'Add checkpoint');
  await fillField(page, 'What is the checkpoint called?', 'Door');
  await page.getByRole('dialog').getByRole('img', { name: 'Map' }).click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Add checkpoint');
  await fillField(page, 'What is the checkpoint called?', 'Yard');
  await clickButton(page, 'Use my position');
  await expect(getText(page, '60.17120, 24.94400')).toBeVisible();
  await clickButton(page, 'Done');
  await clickButton(page, 'Move Yard up');
  await clickButton(page, 'Save');

  await clickButton(page, /^Night round/);
  await expect(page.getByRole('listitem')).toHaveText([/1\. Yard/, /2\. Door/]);
  expect(String(await downloadFile(page, 'Print QR codes'))).toMatch(/^%PDF/);
});
