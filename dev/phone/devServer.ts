import Constants from 'expo-constants';

/** The API runs on the same host as Metro. */
export function getDevServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
