import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The web app talks to the server that it came from; a phone can be pointed at any. */
export const isServerUrlEditable = Platform.OS !== 'web';

export const builtInServerUrl = (): string =>
  isServerUrlEditable ? (Constants.expoConfig?.extra?.serverUrl ?? '') : window.location.origin;
