import { expect } from '@playwright/test';
import { alarmRoutes } from '@watchround/core/routes/alarms';
import { MINUTE } from '@watchround/core/time';
import { inviteMember } from '../../dev/actions/accounts';
import { sendPosition, submitClocking } from '../../dev/actions/duty';
import { raiseSos, startEmergency } from '../../dev/actions/emergency';
import { renderReport } from '../../server/src/adapters/documents/report';
import { test } from '../support/browser/browserTest';
import {
  chooseFiles,
  clickButton,
  downloadFile,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';

const holdSosButton = (page) => getButton(page, 'Hold for SOS').click({ delay: 2000 });

async function createPlanOnScreen(page) {
  await clickButton(page, 'New plan');
  await fillField(page, 'What is the plan called?', 'Guard in danger');
  const pdf = await renderReport({
    companyName: 'Harbour Guard',
    title: 'Guard in danger',
    content: 'Never go alone',
  });
  await chooseFiles(page, 'Choose a file', [
    { name: 'plan.pdf', mimeType: 'application/pdf', buffer: pdf },
  ]);
  await page.getByRole('checkbox', { name: 'SOS' }).click();
  await clickButton(page, 'Add a step');
  await fillField(page, 'What needs doing?', 'Reach the guard');
  await clickButton(page, 'Save');
  await expect(getButton(page, /Guard in danger/)).toBeVisible();
}

test('a supervisor and two guards go from an SOS to the after-action report', async ({
  company,
  openApp,
}) => {
  const { supervisor, guard, secondGuard, post } = company;
  for (const member of [guard, secondGuard]) await submitClocking(member, 'in', post);
  await sendPosition(secondGuard, post);
  const command = await openApp({ member: supervisor, device: 'desktop', path: '/plans' });
  await createPlanOnScreen(command);
  const caller = await openApp({ member: guard });
  const responder = await openApp({ member: secondGuard });

  await holdSosButton(caller);
  await expect(getText(caller, 'Alarm delivered')).toBeVisible();
  await clickButton(command, 'Acknowledge alarm');
  await expect(getText(caller, 'Acknowledged by Sam Supervisor')).toBeVisible();

  await clickButton(command, 'Start emergency');
  await clickButton(command, 'Start now');
  await clickButton(command, 'Call out Otto Other');
  await clickButton(command, 'Assign: Reach the guard');
  await clickButton(command, /^Otto Other/);
  await clickButton(command, 'Send an order');
  await fillField(command, 'What should everyone do?', 'Use the north door');
  await clickButton(command, 'Send an order');
  await expect(getText(command, 'Not read by Otto Other')).toBeVisible();

  await clickButton(responder, /You are called/);
  await clickButton(responder, 'Accept');
  await clickButton(responder, 'Read the plan');
  await expect(responder.locator('canvas')).toContainText('Never go alone');
  await clickButton(responder, 'Close');
  await expect(getText(responder, 'Latest order')).toBeVisible();
  await responder.context().setOffline(true);
  for (const label of ['Understood', 'I am on my way', 'I am on scene'])
    await clickButton(responder, label);
  await responder.getByRole('checkbox', { name: 'Reach the guard' }).click();
  await responder.screenshot({ path: 'test-results/screens/phone-en/guard_emergencies_id.png' });
  await responder.context().setOffline(false);
  await expect(command.getByTestId('responder')).toContainText('On scene');
  await expect(getText(command, /^Read by Otto Other/)).toBeVisible();
  await expect(command.getByRole('checkbox', { name: 'Reach the guard' })).toBeChecked();

  await clickButton(command, 'Add a note');
  await fillField(command, 'Did you call an outside service?', 'Police');
  await clickButton(command, 'Save');
  await expect(getText(command, 'Call to Police')).toBeVisible();
  for (const name of ['Gia Guard', 'Otto Other'])
    await command.getByRole('checkbox', { name }).click();
  await expect(getText(command, '2 / 2')).toBeVisible();
  await clickButton(command, 'Resolve emergency');
  await fillField(command, 'How did it end?', 'Nobody was hurt');
  await clickButton(command, 'Resolve');
  await expect(getText(responder, 'You are not needed at an emergency')).toBeVisible();
  expect(String(await downloadFile(command, 'After-action report'))).toMatch(/^%PDF/);
});

test('an offline SOS shows as not delivered, offers the phone, and rings on reconnect', async ({
  company,
  openApp,
}) => {
  const supervisor = await inviteMember(company.admin, 'supervisor', 'Pia Phone', {
    contact: '+358401234567',
  });
  const page = await openApp({ member: company.guard, path: '/sos' });
  await expect(getButton(page, /^Phone Pia Phone/)).toBeVisible();
  await page.context().setOffline(true);
  await holdSosButton(page);
  await expect(
    getButton(
      page.getByRole('alert').filter({ hasText: 'SOS not delivered yet' }),
      /^Phone Pia Phone/,
    ),
  ).toBeVisible();

  await page.context().setOffline(false);
  await expect(getText(page, 'Alarm delivered')).toBeVisible();
  expect(await supervisor.call(alarmRoutes.listRinging, {})).toHaveLength(1);
  await clickButton(page, 'Withdraw false alarm');
  await clickButton(page.getByRole('dialog'), 'Withdraw false alarm');
  await expect(getText(page, 'No alarm is active')).toBeVisible();
});

test('an alarm sounds again after a reload', async ({ company, openApp }) => {
  const page = await openApp({ member: company.supervisor, path: '/settings' });
  await raiseSos(company.guard);
  await expect(getButton(page, 'Acknowledge alarm')).toBeVisible();
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (this.src.includes('alarm')) window.siren = this;
      return play.call(this);
    };
  });
  await page.reload();
  await page.waitForFunction(() => window.siren?.paused === false);
  await clickButton(page, 'Acknowledge alarm');
  await expect.poll(() => page.evaluate(() => window.siren.paused)).toBe(true);
});

test('a guard confirms a due check call', async ({ server, company, openApp }) => {
  const settings = await openApp({ member: company.supervisor, path: '/alarms/settings' });
  await clickButton(settings, 'Add a post');
  await settings.getByLabel('Which post?').selectOption('North Gate');
  await clickButton(settings, 'Save');
  await expect(getText(settings, 'Every 60 min')).toBeVisible();
  await submitClocking(company.guard, 'in', company.post);
  await server.advanceTime(60 * MINUTE);

  const page = await openApp({ member: company.guard });
  await Promise.all([page.waitForResponse('**/me/check-calls'), clickButton(page, 'I am OK')]);
  await server.advanceTime(3 * MINUTE);
  expect(await company.admin.call(alarmRoutes.listRinging, {})).toEqual([]);
});

test('an admin takes command and hands it back', async ({ company, openApp }) => {
  const path = `/emergencies/${await startEmergency(company.supervisor, await raiseSos(company.guard))}`;
  const page = await openApp({ member: company.admin, path });
  await clickButton(page, 'Take command');
  await fillField(page, 'Reason', 'No answer');
  await clickButton(page, 'Take command');
  await clickButton(page, 'Hand over command');
  await clickButton(page, /^Who takes over/);
  await clickButton(page, /^Sam Supervisor/);
  await clickButton(page, 'Offer');

  const successor = await openApp({ member: company.supervisor, path });
  await clickButton(successor, 'Accept command');
  await expect(getButton(successor, 'Resolve emergency')).toBeVisible();
});
