import { expect } from '@playwright/test';
import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { raiseSos, reportResponderState, startEmergency } from '../../dev/actions/emergency';
import { reportIncident } from '../../dev/actions/patrol';
import { test } from '../support/browser/browserTest';
import { clickButton, getButton, getText } from '../support/browser/controls';

test('an emergency leads to a commendation, an issue and a meeting with its responders', async ({
  company: { supervisor, guard, secondGuard },
  openApp,
}) => {
  const emergencyId = await startEmergency(supervisor, await raiseSos(guard));
  await supervisor.call(emergencyCommandRoutes.callResponder, {
    emergencyId,
    memberId: secondGuard.id,
  });
  await reportResponderState(secondGuard, emergencyId, 'on_scene');
  const page = await openApp({
    member: supervisor,
    device: 'desktop',
    path: `/emergencies/${emergencyId}`,
  });

  await clickButton(page, 'Commend the responders');
  await expect(getButton(page, 'Remove Otto Other')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Open an issue');
  await expect(page.getByLabel('What is the problem?')).toHaveValue('SOS');
  await clickButton(page, 'Back');
  await clickButton(page, /meeting/i);
  await expect(page).toHaveURL(/meetings/);
  expect((await secondGuard.call(inboxRoutes.list, {})).items[0].link).toMatch(/^\/meetings/);
});

test('an incident leads to an issue and a call to its reporter', async ({
  company: { supervisor, guard },
  openApp,
}) => {
  const page = await openApp({
    member: supervisor,
    path: `/incidents/${await reportIncident(guard)}`,
  });
  await clickButton(page, 'Open an issue');
  await expect(page.getByLabel('What is the problem?')).toHaveValue(/Other/);
  await clickButton(page, 'Back');
  await clickButton(page, /^Voice/);
  await expect(getText(page.getByRole('dialog'), 'Gia Guard')).toBeVisible();
});
