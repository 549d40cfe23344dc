import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';

export function startCrashReports(): void {
  const { version, extra } = Constants.expoConfig ?? {};
  if (!extra?.bugsnag?.apiKey) return;
  // No breadcrumbs of requests or logs: they would carry search words and media addresses.
  Bugsnag.start({
    apiKey: extra.bugsnag.apiKey,
    appVersion: version,
    enabledBreadcrumbTypes: ['error', 'state'],
  });
}

export function reportError(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
