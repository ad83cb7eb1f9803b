import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/query-persist-client-core';
import type { Query, QueryClient } from '@tanstack/react-query';

import type { KeyValueStore } from '../services/app-services';

/** Increase it when a cached response changes shape: the cache is then refetched, not migrated. */
const CACHE_FORMAT_VERSION = '1';
const MAX_CACHE_AGE_MS = 90 * 24 * 60 * 60 * 1000;
const WRITE_INTERVAL_MS = 250;

export function getQueryCacheKey(userId: string): string {
  return `query-cache.${userId}`;
}

/** Includes a query whose last refetch failed: its data is what the offline screen shows. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.isPersistent === true &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS
  );
}

/** Restores the user's cache, then saves each change. Returns the function that stops saving. */
export async function persistQueryCache(
  queryClient: QueryClient,
  localStore: KeyValueStore,
  userId: string,
): Promise<() => void> {
  let isStopped = false;
  const storage: KeyValueStore = {
    getItem: (key) => localStore.getItem(key),
    removeItem: (key) => localStore.removeItem(key),
    // A throttled write can fire after sign-out has deleted the cache.
    setItem: async (key, value) => (isStopped ? undefined : localStore.setItem(key, value)),
  };
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: getQueryCacheKey(userId),
      throttleTime: WRITE_INTERVAL_MS,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  await restoration;
  await queryClient.invalidateQueries({ refetchType: 'none' });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
