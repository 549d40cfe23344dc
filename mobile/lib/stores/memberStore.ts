import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

interface Shelf {
  memberId: string | null;
  values: Record<string, unknown>;
}

export const useShelf = create<Shelf>(() => ({ memberId: null, values: {} }));

const prefixOf = (memberId: string | null) => `member/v1/${memberId}/`;

/** Puts away the last member's drafts and duty, and takes out this one's. */
export async function openShelf(memberId: string | null): Promise<void> {
  const prefix = prefixOf(memberId);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const pairs = await AsyncStorage.multiGet(keys);
  const values = pairs.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json ?? 'null')]);
  useShelf.setState({ memberId, values: Object.fromEntries(values) });
}

/** A value that survives restarts and belongs to the signed-in member alone. */
export function memberStore<Value>(name: string, initial: Value) {
  const select = (shelf: Shelf) => (shelf.values[name] ?? initial) as Value;
  return {
    useValue: (): Value => useShelf(select),
    get: (): Value => select(useShelf.getState()),
    async set(value: Value): Promise<void> {
      const { memberId, values } = useShelf.getState();
      if (!memberId) return;
      useShelf.setState({ values: { ...values, [name]: value } });
      await AsyncStorage.setItem(prefixOf(memberId) + name, JSON.stringify(value));
    },
  };
}
