// Caches the app's own files, so that it opens offline. API requests never pass through here.
import './pushHandlers';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the web build. */
declare const BUILD: { version: string; files: string[] };

const NAVIGATION_TIMEOUT_MS = 4000;

const cachedUrls = BUILD.files.map((file) => new URL(file, self.registration.scope).href);

async function installBuild(): Promise<void> {
  const cache = await caches.open(BUILD.version);
  await cache.addAll(cachedUrls);
  await self.skipWaiting();
}

async function activateBuild(): Promise<void> {
  for (const name of await caches.keys()) if (name !== BUILD.version) await caches.delete(name);
  await self.clients.claim();
}

const fetchCacheFirst = async (url: string): Promise<Response> =>
  (await caches.match(url, { ignoreVary: true })) ?? fetch(url);

/** Falls back to the cached page on a network error, a timeout, or a proxy's 5xx response. */
async function fetchPage(request: Request): Promise<Response> {
  const signal = AbortSignal.timeout(NAVIGATION_TIMEOUT_MS);
  const response = await fetch(request, { signal }).catch(() => null);
  return response && response.status < 500 ? response : fetchCacheFirst('index.html');
}

self.addEventListener('install', (event) => event.waitUntil(installBuild()));
self.addEventListener('activate', (event) => event.waitUntil(activateBuild()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(fetchPage(request));
  else if (cachedUrls.includes(request.url)) event.respondWith(fetchCacheFirst(request.url));
});
