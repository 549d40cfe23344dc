import { expect } from '@playwright/test';
import { moved } from '@watchround/core/rules/geo';
import { inviteMember } from '../../dev/actions/accounts';
import { readFacePhoto } from '../../dev/actions/photos';
import { test } from '../support/browser/browserTest';
import { setCameraImage } from '../support/browser/camera';
import { clickButton, getButton, getText } from '../support/browser/controls';
import { createShift } from '../support/testServer';

async function clockInAtDistance(company, openApp, distanceM) {
  await createShift(company);
  const page = await openApp({ member: company.guard, location: moved(company.post, distanceM) });
  await setCameraImage(page, await readFacePhoto());
  await clickButton(page, /^On duty/);
  await clickButton(page, 'Clock in');
  await clickButton(page, 'Take photo');
  await expect(getButton(page, 'Clock out')).toBeVisible();
}

test('2: a clock-in 40 m away with a face is valid on the dashboard @acceptance', async ({
  company,
  openApp,
}) => {
  const dashboard = await openApp({
    member: company.supervisor,
    device: 'desktop',
    path: '/dashboard',
  });
  await clockInAtDistance(company, openApp, 40);
  await expect(getButton(dashboard, /^Gia Guard.*Valid.*Clock-in/)).toBeVisible();
  await expect(getButton(dashboard, 'Flagged records: 0')).toBeVisible();
});

test('3: a clock-in 500 m away is saved as not valid and flagged @acceptance', async ({
  company,
  openApp,
}) => {
  const dashboard = await openApp({
    member: company.supervisor,
    device: 'desktop',
    path: '/dashboard',
  });
  await clockInAtDistance(company, openApp, 500);
  await clickButton(dashboard, 'Flagged records: 1');
  await expect(getButton(dashboard, /^Gia Guard.*Not valid.*Outside the geofence/)).toBeVisible();
});

test('a guard appears on the open dispatch map at clock-in', async ({ company, openApp }) => {
  const dispatch = await openApp({
    member: company.supervisor,
    device: 'desktop',
    path: '/dispatch',
  });
  await expect(getText(dispatch, 'Nobody is on duty')).toBeVisible();
  await clockInAtDistance(company, openApp, 40);
  await expect(dispatch.getByTestId(`marker-${company.guard.id}`)).toBeVisible();
});

test('a guard who declines consent can clock in, flagged', async ({ company, openApp }) => {
  const member = await inviteMember(company.admin, 'guard', 'Dee Decliner', { consent: null });
  const page = await openApp({ member, path: '/duty' });
  await clickButton(page, 'Save my answers');
  await clickButton(page, 'Clock in');
  await expect(getText(page, 'No consent')).toBeVisible();
  await expect(getText(page, 'Your track is not being recorded')).toBeVisible();
});

test('a denied camera blocks the face check', async ({ company, openApp }) => {
  const page = await openApp({
    member: company.guard,
    path: '/duty',
    permissions: ['geolocation'],
  });
  await clickButton(page, 'Clock in');
  await expect(getText(page, 'Camera access is blocked')).toBeVisible();
});
