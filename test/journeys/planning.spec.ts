import { expect } from '@playwright/test';
import { postRoutes } from '@watchround/core/routes/posts';
import { test } from '../support/browser/browserTest';
import { clickButton, fillField, getButton, getText } from '../support/browser/controls';

test('a post is placed by pasted GCJ-02 coordinates', async ({ company, openApp }) => {
  const page = await openApp({ member: company.supervisor, path: '/posts' });
  await clickButton(page, 'New post');
  await fillField(page, 'What is the post called?', 'East Square');
  await clickButton(page, 'Paste coordinates');
  await fillField(page, 'Coordinates', '116.39747,39.90872');
  await page.getByRole('radio', { name: /GCJ-02/ }).click();
  await clickButton(page, 'Set place');
  await clickButton(page, 'Save');

  await expect(getButton(page, /^East Square/)).toBeVisible();
  const [post] = await company.supervisor.call(postRoutes.list, {});
  expect(post.lng).toBeCloseTo(116.3912, 3);
});

test('a night shift is planned across midnight', async ({ company, openApp }) => {
  const page = await openApp({ member: company.supervisor, device: 'desktop', path: '/shifts' });
  await clickButton(page, 'Plan a shift');
  await page.getByLabel('Which post?').selectOption('North Gate');
  await clickButton(page, /^Who works it/);
  await clickButton(page, /^Gia Guard/);
  await fillField(page, 'Starts', '22:00');
  await fillField(page, 'Ends', '06:00');
  await clickButton(page, 'Save');
  await expect(getText(page, /22:00 – 06:00/)).toBeVisible();
});

test('leaving a form with typed text asks first', async ({ company, openApp }) => {
  const page = await openApp({ member: company.supervisor, path: '/posts/new' });
  await fillField(page, 'What is the post called?', 'Depot');
  await clickButton(page, 'Back');
  await clickButton(page, 'Cancel');
  await expect(page.getByLabel('What is the post called?')).toHaveValue('Depot');
});

test('dragging pans the map', async ({ company, openApp }) => {
  const page = await openApp({ member: company.supervisor, device: 'desktop', path: '/dispatch' });
  const label = getText(page, 'North Gate');
  const { x } = await label.boundingBox();
  await page.mouse.move(500, 500);
  await page.mouse.down();
  await page.mouse.move(600, 500, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => (await label.boundingBox()).x).toBeCloseTo(x + 100, 0);
});

test('the wheel zooms the map, and fit restores the scale', async ({ company, openApp }) => {
  const page = await openApp({ member: company.supervisor, device: 'desktop', path: '/dispatch' });
  await expect(getText(page, /^50 m$/)).toBeVisible();
  await page.mouse.move(500, 500);
  await page.mouse.wheel(0, 600);
  await expect(getText(page, /^200 m$/)).toBeVisible();
  await clickButton(page, 'Show everything');
  await expect(getText(page, /^50 m$/)).toBeVisible();
});
