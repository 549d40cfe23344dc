import { expect, type Page } from '@playwright/test';
import { test } from '../support/browser/browserTest';

const alarmPush = {
  id: 1,
  title: 'Harbour Guard',
  body: 'ALARM: SOS',
  url: '/app/alarms',
  type: 'alarm',
};
const appOptions = { hasServiceWorker: true, permissions: ['notifications'] };

/**
 * Runs in the service worker. Polling `getNotifications` is no alternative: Chromium deletes a
 * notification that is stored but not yet displayed when that method is called.
 */
function observeShowNotification() {
  const showNotification = self.registration.showNotification.bind(self.registration);
  self.notificationShown = new Promise((resolve) => {
    self.registration.showNotification = (title, options) => {
      const result = showNotification(title, options);
      resolve(result);
      return result;
    };
  });
}

async function listNotificationsAfterShow() {
  await self.notificationShown;
  const notifications = await self.registration.getNotifications();
  return notifications.map(({ body, data: url }) => ({ body, url }));
}

/** Closes `page`, delivers `payload` to its service worker, and returns the notifications on display. */
async function deliverPushToClosedPage(page: Page, payload) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  const { origin } = new URL(page.url());
  const context = page.context();
  const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
  await worker.evaluate(observeShowNotification);

  const session = await context.newCDPSession(await context.newPage());
  const registrationUpdate = new Promise((resolve) =>
    session.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations }) => registrations[0] && resolve(registrations[0]),
    ),
  );
  await session.send('ServiceWorker.enable');
  const { registrationId } = await registrationUpdate;
  await page.close();

  const data = JSON.stringify(payload);
  await session.send('ServiceWorker.deliverPushMessage', { origin, registrationId, data });
  return worker.evaluate(listNotificationsAfterShow);
}

test('the service worker shows a push while the page is closed', async ({ openApp }) => {
  const page = await openApp(appOptions);

  const notifications = await deliverPushToClosedPage(page, alarmPush);

  expect(notifications).toEqual([{ body: 'ALARM: SOS', url: '/app/alarms' }]);
});

test('showing a push sends no request, so an unreachable server cannot delay it', async ({
  openApp,
}) => {
  const page = await openApp(appOptions);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const requestedUrls = [];
  await page.context().route(/^http/, (route) => {
    if (route.request().serviceWorker()) requestedUrls.push(route.request().url());
    return route.continue();
  });

  await deliverPushToClosedPage(page, alarmPush);

  expect(requestedUrls).toEqual([]);
});
