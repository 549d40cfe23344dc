import { expect } from '@playwright/test';
import { test } from '../support/browser/browserTest';
import { getButton } from '../support/browser/controls';

const faults = {
  'a proxy answers 502': (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
  'the network never answers': () => {},
};

for (const [description, handleRoute] of Object.entries(faults)) {
  test(`the web app reloads when ${description}`, async ({ openApp }) => {
    const page = await openApp({ hasServiceWorker: true, path: '/sign-in' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.context().route('**/app/sign-in', handleRoute);
    await page.reload();
    await expect(getButton(page, 'Send code')).toBeVisible();
  });
}
