import { expect } from '@playwright/test';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { moved } from '@watchround/core/rules/geo';
import { HOUR, MINUTE, plus } from '@watchround/core/time';
import { inviteMember } from '../../dev/actions/accounts';
import { decideRequest, requestLeave } from '../../dev/actions/approvals';
import { sendPosition, submitClocking } from '../../dev/actions/duty';
import { reportIncident } from '../../dev/actions/patrol';
import { test } from '../support/browser/browserTest';
import {
  clickButton,
  downloadFile,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';
import { chooseMember, openTab, submitReason } from '../support/browser/officeControls';
import { createStubFaceEngine } from '../support/faceStub';
import { setLicenceExpiry } from '../support/licences';
import { createShift } from '../support/testServer';

// Monday, 14:00 in Helsinki.
const NOW = '2027-02-01T12:00:00.000Z';

test.use({ serverOptions: { startTime: NOW, overrides: { faceEngine: createStubFaceEngine() } } });

test('a supervisor plans a week, covers leave and copies the week', async ({
  company,
  openApp,
}) => {
  const { supervisor, guard } = company;
  await setLicenceExpiry(guard, '2027-02-04');
  const page = await openApp({
    member: supervisor,
    device: 'desktop',
    path: '/shifts?day=2027-02-01',
  });
  await clickButton(page, 'Plan a shift');
  await chooseMember(page, /^Who works it/, 'Gia Guard');
  await page.getByRole('checkbox', { name: 'Repeat every week' }).click();
  await fillField(page, 'Until which day?', '2027-02-07');
  await clickButton(page, 'Save');
  await expect(page.getByText('08:00 – 20:00')).toHaveCount(5);
  await expect(page.getByText('Licence expired')).toHaveCount(1);

  await decideRequest(supervisor, await requestLeave(guard, '2027-02-03'));
  await expect(getText(page, 'Gia Guard is on leave')).toBeVisible();
  await chooseMember(page, 'Assign cover', 'Otto Other');
  await expect(getButton(page, 'Assign cover')).toHaveCount(0);

  await clickButton(page, 'Next week');
  await clickButton(page, 'Copy last week');
  await clickButton(page, 'Copy');
  await expect(getText(page, 'Shifts copied: 5')).toBeVisible();
});

test('vouching for a guard turns their time into hours worked', async ({
  server,
  company,
  openApp,
}) => {
  const member = await inviteMember(company.admin, 'guard', 'Dee Decliner', {
    consent: false,
    contact: 'dee@example.test',
  });
  server.setTime(plus(NOW, -6 * HOUR));
  await submitClocking(member, 'in', company.post);
  server.setTime(NOW);
  await submitClocking(member, 'out', company.post);
  const page = await openApp({ member: company.supervisor, path: '/attendance?day=2027-02-01' });
  await openTab(page, 'Flagged');
  for (const type of ['Clock-in', 'Clock-out']) {
    await clickButton(page, new RegExp(`^Dee Decliner.*${type}`));
    await submitReason(page, 'Vouch', 'Met her at the gate');
    await expect(getText(page, 'Vouched for')).toBeVisible();
    await page.goBack();
  }
  await page.goto('/app/shifts');
  await clickButton(page, 'Export hours');
  await fillField(page, 'From', '2027-02-01');
  await fillField(page, 'To', '2027-02-01');
  expect(String(await downloadFile(page, 'Download'))).toContain(
    'Dee Decliner,,dee@example.test,0,6,0,',
  );
});

test('a guard tapped on the map shows their fix and track, and is given a task', async ({
  server,
  company: { supervisor, guard, post },
  openApp,
}) => {
  server.setTime(plus(NOW, -HOUR));
  await submitClocking(guard, 'in', post);
  for (const minutesAgo of [22, 21, 20]) {
    server.setTime(plus(NOW, -(minutesAgo + 0.5) * MINUTE));
    await sendPosition(guard, moved(post, 40 * (minutesAgo - 21)));
  }
  server.setTime(NOW);
  const page = await openApp({ member: supervisor, path: '/dispatch' });
  await page.getByTestId(`marker-${guard.id}`).locator('circle').last().click({ force: true });
  await expect(getButton(page, /^Video/)).toBeVisible();
  await expect(getButton(page, /^Gia Guard.*No signal.*20 min ago/)).toBeVisible();

  await clickButton(page, 'Track');
  await clickButton(page, 'Previous position');
  await expect(getText(page, '13:38:30')).toBeVisible();
  await clickButton(page, 'Previous day');
  await expect(getText(page, 'No track on this day')).toBeVisible();
  await clickButton(page, 'Close');

  await clickButton(page, 'Assign a task');
  await fillField(page, 'What needs doing?', 'Check the loading bay');
  await clickButton(page.getByRole('dialog'), /^Assign/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await guard.call(taskRoutes.list, {})).items).toMatchObject([
    { title: 'Check the loading bay' },
  ]);
});

test('each dashboard count opens its list', async ({ company, openApp }) => {
  const { supervisor, guard, secondGuard, post } = company;
  for (const member of [guard, secondGuard])
    await createShift(company, { member, startsAt: plus(NOW, -HOUR) });
  await submitClocking(guard, 'in', post);
  await reportIncident(guard, { note: 'Broken window' });
  await supervisor.call(taskRoutes.create, {
    title: 'Count the keys',
    assigneeId: guard.id,
    dueAt: NOW,
  });
  const page = await openApp({ member: supervisor, path: '/dashboard' });
  for (const [count, expectedText] of [
    ['Clocked in / shifts: 1 / 2', /^Clock-in/],
    ['Late or absent: 2', '1 h late'],
    [/^Patrol completion/, '1 Feb – 1 Feb'],
    ['Open incidents: 1', 'Broken window'],
    ['Open tasks: 1', 'Count the keys'],
  ]) {
    await clickButton(page, count);
    await expect(page).not.toHaveURL(/dashboard/);
    await expect(getText(page, expectedText)).toBeVisible();
    await page.goBack();
  }
});
