import { expect } from '@playwright/test';
import { takeOneTimeCode } from '../../dev/actions/accounts';
import { readFacePhoto } from '../../dev/actions/photos';
import { test } from '../support/browser/browserTest';
import {
  choosePhotos,
  clickButton,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';
import { createShift } from '../support/testServer';

async function submitSignIn(page, server, contact) {
  await fillField(page, 'Phone number or e-mail', contact);
  await clickButton(page, 'Send code');
  await expect(page.getByLabel('One-time code')).toBeVisible();
  await fillField(page, 'One-time code', takeOneTimeCode(server, contact));
  await clickButton(page, 'Sign in');
}

test('1: a new account creates a company and lands on Home as admin @acceptance', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await submitSignIn(page, server, 'founder@example.test');
  await clickButton(page, 'Set up a new company');
  await fillField(page, 'Your name', 'Fay Founder');
  await fillField(page, 'Company name', 'Night Owl Security');
  await fillField(page, 'Licence number', 'NO-1');
  await clickButton(page, 'Create company');

  await expect(getText(page, 'Fay Founder · Admin')).toBeVisible();
  await expect(getButton(page, 'Add your first post')).toBeVisible();
  await clickButton(page, 'Posts');
  await expect(getText(page, 'No posts yet')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Incidents');
  await expect(getText(page, 'No incidents')).toBeVisible();
});

test('an invited guard signs in by phone number and joins', async ({
  server,
  company,
  openApp,
}) => {
  const adminPage = await openApp({ member: company.admin, device: 'desktop', path: '/people' });
  await clickButton(adminPage, 'Invite a person');
  await fillField(adminPage, 'Full name', 'Nia Newcomer');
  await clickButton(adminPage, 'Create code');
  const inviteCode = await getText(adminPage, /^\w{5}-\w{5}$/).innerText();

  const page = await openApp();
  await submitSignIn(page, server, '+358401234567');
  await fillField(page, 'Invite code', inviteCode);
  await clickButton(page, 'Join');
  await expect(getText(page, 'Nia Newcomer · Guard')).toBeVisible();
  await expect(getText(adminPage, '+358401234567')).toBeVisible();
});

test('an admin adds a face photo', async ({ company, openApp }) => {
  const page = await openApp({ member: company.admin, path: `/people/${company.guard.id}` });
  await choosePhotos(page, [await readFacePhoto()]);
  await expect(getButton(page, 'Open photo')).toBeVisible();
});

test("a role change reaches the member's open app", async ({ company, openApp }) => {
  const guardPage = await openApp({ member: company.guard });
  const page = await openApp({ member: company.admin, path: `/people/${company.guard.id}` });
  await page.getByRole('radio', { name: 'Supervisor' }).click();
  await clickButton(page, 'Change role');
  await expect(getText(guardPage, 'Gia Guard · Supervisor')).toBeVisible();
});

test('an admin renames the company', async ({ company, openApp }) => {
  const page = await openApp({ member: company.admin, device: 'desktop' });
  await page.getByRole('link', { name: 'Company' }).click();
  await fillField(page, 'Company name', 'Harbour Watch');
  await clickButton(page, 'Save');
  await expect(getText(page, 'Saved')).toBeVisible();
  await page.getByRole('link', { name: 'Home' }).click();
  await expect(page.getByRole('heading', { name: 'Harbour Watch' })).toBeVisible();
});

test('a notification counts on its tile until its screen is opened', async ({
  company,
  openApp,
}) => {
  const page = await openApp({ member: company.guard });
  await createShift(company);
  await clickButton(page, 'On duty, 1 unread');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getButton(page, 'On duty')).toBeVisible();
});

test('the language setting survives a reload', async ({ company, openApp }) => {
  const page = await openApp({ member: company.guard, path: '/settings' });
  await page.getByRole('radio', { name: '简体中文' }).click();
  await expect(getButton(page, '退出登录')).toBeVisible();
  await page.reload();
  await expect(getButton(page, '退出登录')).toBeVisible();
});

test("signing out removes the member's data from the browser", async ({ company, openApp }) => {
  const page = await openApp({ member: company.guard, path: '/settings' });
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');
  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Gia Guard');
});
