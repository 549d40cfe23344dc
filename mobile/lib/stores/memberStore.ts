import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

interface MemberStorage {
  memberId: string | null;
  values: Record<string, unknown>;
}

export const useMemberStorage = create<MemberStorage>(() => ({ memberId: null, values: {} }));

const getKeyPrefix = (memberId: string | null) => `member/v1/${memberId}/`;

/** Replaces the previous member's values with those stored for `memberId`. */
export async function loadMemberStorage(memberId: string | null): Promise<void> {
  const prefix = getKeyPrefix(memberId);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const pairs = await AsyncStorage.multiGet(keys);
  const values = pairs.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json ?? 'null')]);
  useMemberStorage.setState({ memberId, values: Object.fromEntries(values) });
}

/** A value that survives restarts and belongs to the signed-in member alone. */
export function memberStore<Value>(name: string, initial: Value) {
  const selectValue = (storage: MemberStorage) => (storage.values[name] ?? initial) as Value;
  return {
    useValue: (): Value => useMemberStorage(selectValue),
    get: (): Value => selectValue(useMemberStorage.getState()),
    async set(value: Value): Promise<void> {
      const { memberId, values } = useMemberStorage.getState();
      if (!memberId) return;
      useMemberStorage.setState({ values: { ...values, [name]: value } });
      await AsyncStorage.setItem(getKeyPrefix(memberId) + name, JSON.stringify(value));
    },
  };
}
