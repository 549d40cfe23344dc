import { expect } from '@playwright/test';
import { DAY, HOUR, plus } from '@watchround/core/time';
import { decideRequest, requestLeave, submitRequest } from '../../dev/actions/approvals';
import { submitClocking } from '../../dev/actions/duty';
import { drawScenePhoto } from '../../dev/actions/photos';
import { test } from '../support/browser/browserTest';
import {
  choosePhotos,
  clickButton,
  downloadFile,
  fillField,
  getText,
} from '../support/browser/controls';
import {
  chooseMember,
  chooseRadio,
  openTab,
  submitReason,
} from '../support/browser/officeControls';
import { createShift } from '../support/testServer';

const getFutureDay = (server, dayCount) => plus(server.getTime(), dayCount * DAY).slice(0, 10);

test('a supervisor approves leave and finds cover for its shift', async ({
  server,
  company,
  openApp,
}) => {
  await createShift(company, { startsAt: plus(server.getTime(), 4 * DAY) });
  const guardPage = await openApp({ member: company.guard, path: '/requests' });
  await clickButton(guardPage, 'New request');
  await fillField(guardPage, 'From', getFutureDay(server, 2));
  await fillField(guardPage, 'To', getFutureDay(server, 6));
  await clickButton(guardPage, 'Submit request');
  await expect(getText(guardPage, 'Waiting for Sam Supervisor')).toBeVisible();

  const page = await openApp({ member: company.supervisor, device: 'desktop', path: '/waiting' });
  await clickButton(page, /^Decide for Gia Guard: Leave/);
  await expect(getText(page, 'North Gate')).toBeVisible();
  await submitReason(page, 'Approve', 'Enjoy', 'Comment');
  await expect(getText(guardPage, 'Uncovered')).toBeVisible();
  await chooseMember(page, 'Assign cover', 'Otto Other');
  await expect(getText(page, 'No planned shift is affected.')).toBeVisible();
});

test('an admin adds a step for long leave and decides it', async ({ server, company, openApp }) => {
  const page = await openApp({ member: company.admin, device: 'desktop', path: '/requests' });
  await clickButton(page, 'Approval steps');
  await page.getByRole('button', { name: 'Add a step' }).first().click();
  await fillField(page, 'Only above this many days', '3');
  await clickButton(page, 'Save');
  await expect(getText(page, /^Saved$/)).toBeVisible();

  await decideRequest(
    company.supervisor,
    await requestLeave(company.guard, getFutureDay(server, 2), getFutureDay(server, 6)),
  );
  await clickButton(page, /^Annual leave/);
  await submitReason(page, 'Reject', 'Stocktaking week');
  await openTab(page, 'Decided');
  expect(String(await downloadFile(page, 'Export as CSV'))).toMatch(/Gia Guard,Leave,.*Rejected/);
});

test('a returned expense is corrected and keeps its receipt', async ({ company, openApp }) => {
  const page = await openApp({ member: company.guard, path: '/requests/new' });
  await chooseRadio(page, 'Expense');
  await fillField(page, 'Item 1', 'Taxi');
  await fillField(page, 'Amount 1 (EUR)', '34,80');
  await choosePhotos(page, [await drawScenePhoto()]);
  await expect(getText(page, '(1/9)')).toBeVisible();
  await clickButton(page, 'Submit request');
  await expect(getText(page, 'Waiting for Anna Admin')).toBeVisible();

  await decideRequest(company.admin, page.url().split('/').at(-1), 'returned', 'Add the tip');
  await clickButton(page, 'Edit and resubmit');
  await clickButton(page, 'Add a line');
  await fillField(page, 'Item 2', 'Tip');
  await fillField(page, 'Amount 2 (EUR)', '0.30');
  await clickButton(page, 'Submit request');
  await expect(getText(page, '€35.10')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open photo' })).toHaveCount(1);
});

test('a colleague agrees to a swap before the supervisor gets it', async ({
  server,
  company,
  openApp,
}) => {
  const colleagueShiftStart = plus(server.getTime(), 2 * DAY);
  await createShift(company, { startsAt: plus(server.getTime(), DAY) });
  await createShift(company, { member: company.secondGuard, startsAt: colleagueShiftStart });
  await createShift(company, { startsAt: plus(colleagueShiftStart, 8 * HOUR) });
  const page = await openApp({ member: company.guard, path: '/requests/new' });
  await chooseRadio(page, 'Shift swap');
  await page.getByLabel('Which of your shifts?').selectOption({ index: 1 });
  await chooseMember(page, /^With whom/, 'Otto Other');
  await page.getByLabel('For which of their shifts?').selectOption({ index: 1 });
  await clickButton(page, 'Submit request');

  const colleaguePage = await openApp({ member: company.secondGuard, path: '/waiting' });
  await clickButton(colleaguePage, /Shift swap Since/);
  await expect(getText(colleaguePage, 'Gia Guard would work 16 h without a break')).toBeVisible();
  await submitReason(colleaguePage, 'Agree to swap', 'Fine by me', 'Comment');
  await expect(getText(page, 'Waiting for Sam Supervisor')).toBeVisible();
});

test('an attendance record opens its correction', async ({ server, company, openApp }) => {
  const { guard, supervisor, post } = company;
  const startsAt = plus(server.getTime(), -HOUR);
  const shift = await createShift(company, { startsAt });
  const attendanceId = await submitClocking(guard, 'in', post);
  await decideRequest(
    supervisor,
    await submitRequest(
      guard,
      { kind: 'correction', shiftId: shift.id, type: 'in', at: startsAt },
      { reason: 'Flat battery' },
    ),
  );
  const page = await openApp({ member: guard, path: `/duty/${attendanceId}` });
  await expect(getText(page, 'Corrected to')).toBeVisible();
  await clickButton(page, 'Attendance correction');
  await expect(getText(page, 'Flat battery')).toBeVisible();
});
