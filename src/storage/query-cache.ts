import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import * as v from 'valibot';

import { STORAGE_VERSION } from './persisted-store';

export type PersistedQuery = { queryKey: QueryKey; schema: v.GenericSchema };

const StoredCacheSchema = v.object({
  buster: v.literal(String(STORAGE_VERSION)),
  clientState: v.object({
    queries: v.array(v.object({ queryHash: v.string(), state: v.object({ data: v.unknown() }) })),
  }),
});

/**
 * Restores the data of `queries` that passes its schema, and saves each later change. Other
 * queries stay in memory. Returns the function that stops saving.
 */
export async function persistQueries(
  queryClient: QueryClient,
  queries: PersistedQuery[],
): Promise<() => void> {
  const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries' });
  const storedCache = await Promise.resolve(persister.restoreClient()).catch(() => undefined);
  const storedQueries = v.is(StoredCacheSchema, storedCache) ? storedCache.clientState.queries : [];

  for (const { queryKey, schema } of queries) {
    const data = storedQueries.find((query) => query.queryHash === hashKey(queryKey))?.state.data;
    // `updatedAt: 0` marks the data stale, so each launch refreshes it.
    if (v.is(schema, data)) queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }

  const persistedHashes = queries.map(({ queryKey }) => hashKey(queryKey));
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: String(STORAGE_VERSION),
    dehydrateOptions: {
      // The default would drop the cached data of a query whose last refresh failed.
      shouldDehydrateQuery: ({ queryHash, state }) =>
        persistedHashes.includes(queryHash) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}
