import { expect, type Page } from '@playwright/test';
import { clickButton, fillField } from './controls';

/** Opens a `ReasonButton`'s dialog, fills its field and submits it. */
export async function submitReason(page: Page, buttonName: string, text: string, label = 'Reason') {
  await clickButton(page, buttonName);
  const dialog = page.getByRole('dialog');
  await fillField(dialog, label, text);
  await clickButton(dialog, buttonName);
  await expect(dialog).toHaveCount(0);
}

/** Opens a member picker with the button `buttonName`, and chooses `memberName`. */
export async function chooseMember(page: Page, buttonName: string | RegExp, memberName: string) {
  await clickButton(page, buttonName);
  await clickButton(page.getByRole('dialog'), new RegExp(`^${memberName}`));
}

export const chooseRadio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();
