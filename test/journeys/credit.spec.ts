import { expect } from '@playwright/test';
import { getMonth } from '@watchround/core/calendar';
import { DAY, dayOf, plus } from '@watchround/core/time';
import { getScore } from '../../dev/actions/credit';
import { test } from '../support/browser/browserTest';
import { clickButton, fillField, getButton, getText } from '../support/browser/controls';
import {
  chooseMember,
  chooseRadio,
  openTab,
  submitReason,
} from '../support/browser/officeControls';
import { createShift } from '../support/testServer';

test('an admin adds a reward to the catalogue and gives it, and the guard acknowledges it', async ({
  company,
  openApp,
}) => {
  const page = await openApp({ member: company.admin, device: 'desktop', path: '/record/rules' });
  await clickButton(page, 'Edit');
  await clickButton(page, 'Add a reward or penalty');
  await fillField(page, 'Entry 8', 'First aid given');
  await fillField(page, 'Points for entry 8', '8');
  await clickButton(page, 'Save');
  await expect(getText(page, '+8')).toBeVisible();

  await page.goto(`/app/rewards/new?memberIds=${company.guard.id},${company.admin.id}&title=Lobby`);
  await page.getByLabel('Which reward or penalty?').selectOption('+8 First aid given');
  await clickButton(page, 'Record');

  const guardPage = await openApp({ member: company.guard, path: '/record' });
  await expect(guardPage.getByTestId('credit-score')).toHaveText('108');
  await clickButton(guardPage, /^First aid given/);
  await expect(getText(guardPage, 'Lobby')).toBeVisible();
  await clickButton(guardPage, 'Acknowledge');
  await expect(getText(guardPage, 'Acknowledged')).toBeVisible();
});

test('a complaint counts once a supervisor upholds it', async ({ company, openApp }) => {
  const authorPage = await openApp({ member: company.secondGuard, path: '/feedback' });
  await chooseMember(authorPage, 'Give feedback', 'Gia Guard');
  await chooseRadio(authorPage, 'Complaint');
  await fillField(authorPage, 'What happened?', 'She left the gate open');
  await clickButton(authorPage, 'Send');
  await expect(getText(authorPage, 'In review')).toBeVisible();
  expect(await getScore(company.guard)).toBe(100);

  const page = await openApp({ member: company.supervisor, path: '/waiting' });
  await clickButton(page, /^Review feedback about Gia Guard/);
  await submitReason(page, 'Uphold', 'Gate left open', 'Summary');
  await expect(getText(authorPage, 'Upheld')).toBeVisible();
  expect(await getScore(company.guard)).toBe(97);
});

test('an admin rates and publishes a month, and the guard comments', async ({
  server,
  company,
  openApp,
}) => {
  await createShift(company, {
    startsAt: plus(getMonth(dayOf(server.getTime(), 'Europe/Helsinki')), -5 * DAY),
  });
  const page = await openApp({ member: company.admin, device: 'desktop', path: '/waiting' });
  await clickButton(page, /^Publish the evaluations for/);
  await clickButton(page, 'Calculate from the records');
  await clickButton(page, /^Gia Guard/);
  await clickButton(page, 'Rate');
  await chooseRadio(page, '4');
  await clickButton(page, 'Save');
  await expect(getText(page, '35.6')).toBeVisible();
  await clickButton(page, 'Publish');
  await expect(getText(page, 'The results are frozen')).toBeVisible();
  await clickButton(page, 'Publish');
  await expect(getText(page, 'is published and cannot change')).toBeVisible();
  await expect(getButton(page, 'Rate')).toBeHidden();

  const guardPage = await openApp({ member: company.guard, path: '/record' });
  await openTab(guardPage, 'Evaluations');
  await clickButton(guardPage, /Rank 1/);
  await submitReason(guardPage, 'Add a comment', 'I was ill that day', 'Comment');
  await expect(getText(page, 'I was ill that day')).toBeVisible();
});
