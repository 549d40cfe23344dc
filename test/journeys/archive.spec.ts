import { expect } from '@playwright/test';
import iconv from 'iconv-lite';
import { createTitlePdf } from '../../dev/actions/documents';
import { test } from '../support/browser/browserTest';
import {
  chooseFiles,
  clickButton,
  downloadFile,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';

test('an admin adds a person and finds them from the licence counts', async ({
  company,
  openApp,
}) => {
  const page = await openApp({ member: company.admin, path: '/people' });
  await clickButton(page, 'Add a record');
  await fillField(page, 'Full name', 'Nia New');
  await fillField(page, 'Licence number', 'VK-1');
  await fillField(page, 'Licence expiry', '2020-01-31');
  await fillField(page, 'ID number', '11010519491231002x');
  await clickButton(page, 'Save');
  await expect(getText(page, '002X')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Statistics');
  await clickButton(page, /^Licence expired/);
  await expect(getText(page, 'Nia New')).toBeVisible();
  await expect(getText(page, 'Gia Guard')).toBeHidden();
});

test("an admin accepts a guard's own details", async ({ company, openApp }) => {
  const guardPage = await openApp({ member: company.guard, path: '/my-details' });
  await clickButton(guardPage, 'Update my details');
  await fillField(guardPage, 'Licence number', 'VK-77');
  await clickButton(guardPage, 'Send for review');
  await expect(getText(guardPage, 'Waiting for an admin')).toBeVisible();

  const adminPage = await openApp({ member: company.admin, device: 'desktop', path: '/people' });
  await adminPage.getByRole('tab', { name: 'To review' }).click();
  await expect(getText(adminPage, 'Otto Other')).toBeHidden();
  await clickButton(adminPage, /Gia Guard/);
  await clickButton(adminPage, 'Accept');
  await expect(getText(guardPage, 'Licence valid')).toBeVisible();
});

test('an admin previews, imports and exports a GBK staff list', async ({ company, openApp }) => {
  const page = await openApp({ member: company.admin, path: '/people' });
  const buffer = iconv.encode(
    '员工花名册\r\n姓名;性别;手机号;入职日期\r\n王小明;男;13800138000;03/04/2021\r\n李雷;男;123;\r\n',
    'gbk',
  );
  await clickButton(page, 'Import staff');
  await chooseFiles(page, 'Choose a file', [{ name: '花名册.csv', mimeType: 'text/csv', buffer }]);
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(getButton(page, 'Import (1)')).toBeVisible();
  await expect(getText(page, /^Phone: Enter a full phone number/)).toBeVisible();
  await clickButton(page, 'Import (1)');
  await expect(getButton(page, /王小明/)).toBeVisible();
  expect(String(await downloadFile(page, 'Export as CSV'))).toMatch(/王小明,Guard,.*2021-04-03/);
});

test('an admin stores a company document and downloads it', async ({ company, openApp }) => {
  const page = await openApp({ member: company.admin, path: '/documents' });
  const buffer = await createTitlePdf('Insurance');
  await clickButton(page, 'Add a document');
  await chooseFiles(page, 'Choose a file', [
    { name: 'Insurance.pdf', mimeType: 'application/pdf', buffer },
  ]);
  await expect(getText(page, 'Insurance.pdf')).toBeVisible();
  await clickButton(page, 'Save');
  await clickButton(page, /Insurance/);
  expect(await downloadFile(page, 'Download')).toEqual(buffer);
});

test('an admin adds, edits and removes a transient entry', async ({ company, openApp }) => {
  const page = await openApp({ member: company.admin, device: 'desktop', path: '/transients' });
  await expect(page.getByRole('link', { name: 'Temporary residents' })).toBeInViewport();
  await clickButton(page, 'Add an entry');
  await fillField(page, 'Full name', '刘洋');
  await fillField(page, 'Last 4 of ID', '203x');
  await clickButton(page, 'Save');
  await clickButton(page, /刘洋.*203X/);
  await clickButton(page, 'Edit');
  await fillField(page, 'Staying at', 'Cabin 2');
  await clickButton(page, 'Save');
  await expect(getButton(page, /刘洋.*Cabin 2/)).toBeVisible();
  await clickButton(page, 'Remove');
  await expect(getText(page, 'deleted for good')).toBeVisible();
  await clickButton(page, 'Remove');
  await expect(getText(page, 'No entries')).toBeVisible();
});
