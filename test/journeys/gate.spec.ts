import { expect } from '@playwright/test';
import { visitorRoutes } from '@watchround/core/routes/visitors';
import { inviteMember } from '../../dev/actions/accounts';
import { checkInVisitor } from '../../dev/actions/gate';
import { readFacePhoto } from '../../dev/actions/photos';
import { test as browserTest } from '../support/browser/browserTest';
import { setCameraImage } from '../support/browser/camera';
import { clickButton, fillField, getButton, getText } from '../support/browser/controls';
import { expectDecodedMedia, recordPeerConnections } from '../support/browser/webrtc';

const test = browserTest.extend({
  operator: async ({ company }, provide) =>
    provide(await inviteMember(company.admin, 'gate', 'Greta Gate')),
});

test('9: check-out sets outAt and removes the visitor from the inside list @acceptance', async ({
  company,
  operator,
  openApp,
}) => {
  const page = await openApp({ member: operator, path: '/gate' });
  await fillField(page, 'Full name', 'Wei Chen');
  await fillField(page, 'Last 4 of ID', '402x');
  await fillField(page, 'Who are they visiting?', 'Reception');
  await fillField(page, 'What is the purpose?', 'Delivery');
  await clickButton(page, 'Check in');

  await page.getByRole('tab', { name: 'Inside (1)' }).click();
  await expect(getText(page, 'Wei Chen')).toBeVisible();
  const timer = page.getByRole('timer');
  await expect(timer).not.toHaveText(await timer.textContent());
  await clickButton(page, 'Check out');

  await expect(getText(page, 'No visitors inside')).toBeVisible();
  expect(
    (await operator.call(visitorRoutes.list, { postId: company.post.id })).items,
  ).toMatchObject([{ idLast4: '402X', outAt: expect.any(String) }]);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getButton(page, /Wei Chen.*Left/)).toBeVisible();
});

test("a returning visitor's photo fills in the form", async ({
  server,
  company,
  operator,
  openApp,
}) => {
  const photoId = await operator.uploadFile(await readFacePhoto());
  await checkInVisitor(operator, company.post.id, { photoId, hasFaceConsent: true });
  const page = await openApp({ member: operator, path: '/gate' });
  await expect
    .poll(() => server.querySql('select from visitors where embedding is not null'))
    .toHaveLength(1);

  await setCameraImage(page, await readFacePhoto());
  await page.getByRole('checkbox', { name: 'The visitor agrees to face matching' }).click();
  await clickButton(page, 'Face photo');
  // In browsers, expo-camera reports that it is ready before it has a frame to capture.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await clickButton(page, 'Take photo');
  await expect(getText(page, 'Looks like Wei Chen, an earlier visitor')).toBeVisible();
  await expect(page.getByLabel('Last 4 of ID')).toHaveValue('');
  await clickButton(page, 'Fill in');
  await expect(page.getByLabel('Last 4 of ID')).toHaveValue('402X');
});

test('a paired gate unit calls the operator until it is revoked', async ({
  company,
  operator,
  openApp,
}) => {
  const adminPage = await openApp({ member: company.admin, path: '/gate' });
  await clickButton(adminPage, 'Gate units');
  await clickButton(adminPage, 'Add a gate unit');
  await adminPage.getByRole('dialog').getByLabel('Post').selectOption('North Gate');
  await fillField(adminPage, 'Where is it mounted?', 'Front door');
  await clickButton(adminPage, 'Save');

  const unit = await recordPeerConnections(await openApp());
  await clickButton(unit, 'Use as a gate unit');
  await fillField(unit, 'Pairing code', await getText(adminPage, /^[A-Z2-9]{8}$/).innerText());
  await clickButton(unit, 'Pair');
  const operatorPage = await recordPeerConnections(await openApp({ member: operator }));
  await clickButton(unit, 'Call the gate');
  await expect(getText(operatorPage, 'Front door · North Gate')).toBeVisible();
  await clickButton(operatorPage, 'Answer');
  await expectDecodedMedia(unit, 1);
  await expectDecodedMedia(operatorPage, 1);
  await clickButton(operatorPage, 'Hang up');
  await expect(getText(unit, 'The call has ended')).toBeVisible();

  await clickButton(adminPage, 'Done');
  await clickButton(adminPage, 'Revoke');
  await clickButton(adminPage.getByRole('dialog'), 'Revoke');
  await expect(getText(adminPage, 'No gate units')).toBeVisible();
  await unit.goto('/app/');
  await clickButton(unit, 'Call the gate');
  await expect(getButton(unit, 'Pair')).toBeVisible();
});
