import type { PushPayload } from '@watchround/core/routes/push';
import logoDataUrl from '../assets/images/logo.png';

declare const self: ServiceWorkerGlobalScope;

const listWindows = () => self.clients.matchAll({ type: 'window' });

async function showPush({ id, title, body, url, type }: PushPayload): Promise<void> {
  // `renotify` makes a repeated alarm sound again. TypeScript's DOM types lack it.
  const options = {
    body,
    tag: String(id),
    data: url,
    renotify: true,
    requireInteraction: type === 'alarm',
    // The browser holds a notification until its icon loads, so the icon must not need the server.
    icon: logoDataUrl,
  };
  await self.registration.showNotification(title, options);
  for (const client of await listWindows()) client.postMessage({});
}

async function openRecord(url: string): Promise<unknown> {
  const [client] = await listWindows();
  if (!client) return self.clients.openWindow(url);
  client.postMessage({ openedLink: url.replace(/^\/app/, '') });
  return client.focus();
}

self.addEventListener(
  'push',
  (event) => event.data && event.waitUntil(showPush(event.data.json())),
);

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openRecord(event.notification.data));
});
