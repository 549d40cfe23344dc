import Constants from 'expo-constants';

/** The address of a file that `scripts/expo.ts` puts beside the web app. */
export const publicFile = (name: string): string =>
  `${Constants.expoConfig?.experiments?.baseUrl ?? ''}/${name}`;
