import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Claims, Tokens } from '@watchround/core/routes/auth';
import type { Profile } from '@watchround/core/routes/members';
import type { Language } from '@watchround/core/translate';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

const PREFIX = 'session/v1/';

interface Session {
  /** Null until someone types an address other than the built-in one. */
  serverUrl: string | null;
  /** Null follows the device. */
  language: Language | null;
  tokens: Tokens | null;
  profile: Profile | null;
  /** What to add to this device's clock to get the server's. */
  clockOffsetMs: number;
}

export const useSession = create<Session>(() => ({
  serverUrl: null,
  language: null,
  tokens: null,
  profile: null,
  clockOffsetMs: 0,
}));

export const claimsOf = (tokens: Tokens | null | undefined): Claims | null =>
  tokens ? jwtDecode<Claims>(tokens.accessToken) : null;

export async function storedSession(): Promise<Partial<Session>> {
  const names = Object.keys(useSession.getInitialState());
  const pairs = await AsyncStorage.multiGet(names.map((name) => PREFIX + name));
  return Object.fromEntries(
    pairs.flatMap(([key, json]) => (json ? [[key.slice(PREFIX.length), JSON.parse(json)]] : [])),
  );
}

/** A key for each field, so that one browser tab never writes back another's outdated tokens. */
export async function saveSession(changes: Partial<Session>): Promise<void> {
  useSession.setState(changes);
  await AsyncStorage.multiSet(
    Object.entries(changes).map(([name, value]) => [PREFIX + name, JSON.stringify(value)]),
  );
}
