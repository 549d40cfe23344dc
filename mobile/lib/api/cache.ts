import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { DAY, SECOND } from '@watchround/core/time';
import type { Topic } from '@watchround/core/topics';
import { RequestFailure } from './failure';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { reads?: readonly Topic[] };
  }
}

const MAX_AGE_MS = 14 * DAY;
// Android reads no value over 2 MB, and the queue needs the rest of its 6 MB.
const MAX_STORED_CHARACTERS = 700_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The device's own idea of being offline is often wrong, so a read is always tried.
    queries: { networkMode: 'always', retry: false, staleTime: 5 * SECOND, gcTime: MAX_AGE_MS },
  },
});

/** Keeps what fits: first the reads under `/me`, which a guard needs offline, then the newest. */
function serializeCache(cache: PersistedClient): string {
  const getPriority = ({ queryKey }: { queryKey: readonly unknown[] }) =>
    Number(/^\/me\b/.test(String(queryKey[0])));
  let remainingLength = MAX_STORED_CHARACTERS;
  const queries = [...cache.clientState.queries]
    .sort(
      (a, b) => getPriority(b) - getPriority(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, isInvalidated: true },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'reads',
  serialize: serializeCache,
});

/** Restores a member's cached reads and keeps storing them. The returned function clears them. */
export async function openCache(owner: string): Promise<() => Promise<void>> {
  const [stopStoring, restored] = persistQueryClient({
    queryClient,
    persister,
    buster: owner,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  // A cache that cannot be read has been thrown away, and is filled again by use.
  await restored.catch(() => {});
  return async () => {
    // Clearing first, so that a write that is still waiting stores the emptied cache.
    queryClient.clear();
    stopStoring();
    await persister.removeClient();
  };
}

/** Reads again whatever shows one of the topics, or everything. */
export async function refreshReads(topics?: readonly Topic[]): Promise<void> {
  const predicate = (query: Query) =>
    !topics || !!query.meta?.reads?.some((topic) => topics.includes(topic));
  const refetch = () => queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
  // A read under way may have begun before the change. Cancelling it would starve a slow network.
  if (queryClient.isFetching({ predicate }) > 0) await refetch();
  await refetch();
}

/** Refetches the mounted reads that had a transient failure. */
export function retryFailedReads(): Promise<void> {
  const predicate = ({ state: { error } }: Query) =>
    error instanceof RequestFailure && !error.isRefusal;
  return queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
}

/**
 * Refetches the stale reads of screens that are not mounted. A screen that cannot render a response
 * stored by an earlier app version never mounts, so it would never replace that response.
 */
export function refetchUnmountedReads(): Promise<void> {
  // A restored read has no `queryFn` until a screen asks for it.
  const predicate = ({ options }: Query) => options.queryFn !== undefined;
  return queryClient.refetchQueries({ type: 'inactive', stale: true, predicate });
}
