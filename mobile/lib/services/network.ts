import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

/** Says when a network comes or goes. Whether it reaches our server is found out by trying. */
export function onNetworkChange(handler: (isConnected: boolean) => void): () => void {
  if (Platform.OS !== 'web')
    return NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false));
  // In Chromium, NetInfo misses these two events.
  const listening = new AbortController();
  for (const name of ['online', 'offline']) {
    window.addEventListener(name, () => handler(navigator.onLine), { signal: listening.signal });
  }
  return () => listening.abort();
}
