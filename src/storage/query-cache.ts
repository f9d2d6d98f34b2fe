import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { array, constant, object, string, unknown, type Decoder } from 'decoders';

import { STORAGE_VERSION } from './persisted-store';

export type PersistedQuery = { queryKey: QueryKey; decoder: Decoder<unknown> };

const storedCacheDecoder = object({
  buster: constant(String(STORAGE_VERSION)),
  clientState: object({
    queries: array(object({ queryHash: string, state: object({ data: unknown }) })),
  }),
});

/**
 * Restores the data of `queries` that passes its decoder, and saves each later change. Other
 * queries stay in memory. Returns the function that stops saving.
 */
export async function persistQueries(
  queryClient: QueryClient,
  queries: PersistedQuery[],
): Promise<() => void> {
  const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries' });
  const storedCache = await Promise.resolve(persister.restoreClient()).catch(() => undefined);
  const storedQueries = storedCacheDecoder.value(storedCache)?.clientState.queries ?? [];

  for (const { queryKey, decoder } of queries) {
    const data = storedQueries.find((query) => query.queryHash === hashKey(queryKey))?.state.data;
    // `updatedAt: 0` marks the data stale, so each launch refreshes it.
    if (decoder.decode(data).ok) queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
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
