import { expect } from '@playwright/test';
import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { plusDays } from '@watchround/core/time';
import { submitClocking } from '../../dev/actions/duty';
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
import { chooseMember, openTab, submitReason } from '../support/browser/officeControls';
import { createShift } from '../support/testServer';

async function passAllItems(page, itemCount = 8) {
  for (let index = 0; index < itemCount; index++)
    await page.getByRole('radio', { name: 'Pass' }).nth(index).click();
}

test('a random draw leads through a failed item, its issue and the penalty to an upheld appeal', async ({
  company,
  openApp,
}) => {
  await createShift(company);
  await submitClocking(company.guard, 'in', company.post);
  const adminPage = await openApp({
    member: company.admin,
    device: 'desktop',
    path: '/inspections/draws',
  });
  await clickButton(adminPage, 'New draw');
  await clickButton(adminPage, 'Add a person');
  for (const name of ['Gia Guard', 'Sam Supervisor'])
    await adminPage.getByRole('checkbox', { name }).check();
  await clickButton(adminPage, 'Done');
  await clickButton(adminPage, 'Draw now');
  await clickButton(adminPage, 'Replay the draw');
  await expect(getText(adminPage, 'Sam Supervisor → North Gate')).toBeVisible();
  await expect(getText(adminPage, 'The seed gives the same result')).toBeVisible();

  const page = await openApp({ member: company.supervisor, path: '/waiting' });
  await clickButton(page, /^Inspect North Gate/);
  await clickButton(page, 'Start inspection');
  await passAllItems(page);
  await page.getByRole('radio', { name: 'Fail' }).nth(1).click();
  await fillField(page, 'Finding for item 2', 'Pallets block the exit');
  await page.getByLabel('Who is responsible?').selectOption('Gia Guard');
  await clickButton(page, 'Submit result');
  expect(String(await downloadFile(page, 'Inspection report'))).toMatch(/^%PDF/);

  const guardPage = await openApp({ member: company.guard, path: '/record' });
  await expect(guardPage.getByTestId('credit-score')).toHaveText('97');
  await clickButton(guardPage, /^North Gate failed its inspection/);
  await submitReason(guardPage, 'Appeal', 'I had reported them', 'Why is this wrong?');
  await clickButton(guardPage, 'Open the evidence');
  await clickButton(guardPage, 'Open its issue');
  await expect(getText(guardPage, 'Gia Guard is responsible')).toBeVisible();
  await expect(getText(guardPage, 'Recheck planned')).toBeVisible();

  await adminPage.goto('/app/waiting');
  await clickButton(adminPage, /^Hear the appeal of Gia Guard/);
  await submitReason(adminPage, 'Uphold appeal', 'The log confirms it');
  await guardPage.goto('/app/record');
  await expect(getText(guardPage, 'Points returned on appeal')).toBeVisible();
  await expect(guardPage.getByTestId('credit-score')).toHaveText('100');
});

test('an inspection done offline survives a restart and arrives with its photo and position', async ({
  server,
  company,
  openApp,
}) => {
  const { admin, guard, post } = company;
  const { id: inspectionId } = await admin.call(inspectionRoutes.create, {
    inspectorId: guard.id,
    postId: post.id,
    plannedOn: plusDays(server.getTime(), 1),
  });
  const page = await openApp({ member: guard, hasServiceWorker: true });
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      localStorage.getItem('reads')?.includes('Standard post inspection'),
  );
  await page.context().setOffline(true);
  await page.goto('/app/inspections');
  await clickButton(page, /^North Gate/);
  await clickButton(page, 'Start inspection');
  await passAllItems(page);
  await clickButton(page, 'Add a note or photo');
  await choosePhotos(page, [await drawScenePhoto()]);
  await expect(getButton(page, 'Open photo')).toBeVisible();
  await page.reload();
  await clickButton(page, 'Submit result');
  await expect(getText(page, 'Pending sync: 2')).toBeVisible();

  await page.context().setOffline(false);
  const getInspection = () => admin.call(inspectionRoutes.get, { inspectionId });
  await expect.poll(async () => (await getInspection()).items[7].media[0]?.url).toBeTruthy();
  expect(await getInspection()).toMatchObject({ state: 'passed', distanceM: 0 });
});

test('an admin plans an inspection with their own checklist, and cancels it', async ({
  company,
  openApp,
}) => {
  const page = await openApp({
    member: company.admin,
    device: 'desktop',
    path: '/inspections/checklists',
  });
  await clickButton(page, 'New checklist');
  await fillField(page, 'What is the checklist called?', 'Night check');
  await fillField(page, 'Item 1', 'Lights are on');
  await clickButton(page, 'Save');
  await expect(getText(page, 'Items: 8')).toBeVisible();

  await page.goto('/app/inspections');
  await clickButton(page, 'Plan an inspection');
  await page.getByLabel('Which post?').selectOption('North Gate');
  await chooseMember(page, /^Who inspects/, 'Sam Supervisor');
  await page.getByRole('combobox', { name: 'Checklist' }).selectOption('Night check');
  await clickButton(page, 'Save');
  await clickButton(page, /^North Gate/);
  await expect(getText(page, 'Lights are on')).toBeVisible();
  await submitReason(page, 'Cancel inspection', 'Site closed');
  await openTab(page, 'Finished');
  await expect(getButton(page, /Cancelled .* Site closed/)).toBeVisible();
});
