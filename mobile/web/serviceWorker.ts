import './pushHandlers';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the web build. */
declare const BUILD: { version: string; files: string[] };

// Keeps the app's own files, so that it opens with no signal. Records never pass through here.
const addresses = BUILD.files.map((file) => new URL(file, self.registration.scope).href);

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(BUILD.version)
      .then((cache) => cache.addAll(addresses))
      .then(() => self.skipWaiting()),
  );
});

async function takeOver(): Promise<void> {
  for (const name of await caches.keys()) if (name !== BUILD.version) await caches.delete(name);
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

const kept = async (address: string) =>
  (await caches.match(address, { ignoreVary: true })) ?? fetch(address);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate')
    event.respondWith(fetch(request).catch(() => kept('index.html')));
  else if (addresses.includes(request.url)) event.respondWith(kept(request.url));
});
