import { Platform } from 'react-native';
import { publicFile } from '@/lib/utils/publicFile';

/** Lets the web app load offline. Browsers offer service workers only on HTTPS and localhost. */
export function registerServiceWorker(): void {
  if (Platform.OS === 'web') void navigator.serviceWorker?.register(publicFile('serviceWorker.js'));
}
