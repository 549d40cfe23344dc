/** Bugsnag's Expo library runs only on phones, and the web app may call no other host. */
export function startCrashReports(): void {}

export const reportError = (error: Error): void => window.reportError(error);
