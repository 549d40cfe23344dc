import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** The last match is in the topmost dialog. */
export const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true }).last();

export const clickButton = (scope: Page | Locator, name: string | RegExp) =>
  getButton(scope, name).click();

export const fillField = (scope: Page | Locator, label: string, value: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);

/** Screens lower in the stack stay mounted, so hidden matches are excluded. */
export const getText = (scope: Page | Locator, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true }).first();

export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

export const choosePhotos = (page: Page, photos: Buffer[]) =>
  chooseFiles(
    page,
    'Choose photos',
    photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );

export async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  return readFile(await download.path());
}
