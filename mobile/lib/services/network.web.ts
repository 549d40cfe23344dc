/** In Chromium, NetInfo misses the `online` and `offline` events. */
export function onNetworkChange(handler: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  for (const name of ['online', 'offline'])
    window.addEventListener(name, () => handler(navigator.onLine), { signal: controller.signal });
  return () => controller.abort();
}
