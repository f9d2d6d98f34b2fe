import type { Decoder } from 'decoders';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SecureStorage } from '../services';

/** Increment it, and add a `migrate` step, when the meaning of a stored field changes. */
export const STORAGE_VERSION = 1;

type PersistedStoreOptions<State> = {
  /** AsyncStorage or the keychain. */
  storage: SecureStorage;
  key: string;
  /** An object decoder with a fallback for each field, so that one corrupt field spares the rest. */
  decoder: Decoder<State>;
};

/** Loads a store that saves each change. Unreadable data yields the decoder's fallbacks. */
export async function loadPersistedStore<State>({
  storage,
  key,
  decoder,
}: PersistedStoreOptions<State>): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => decoder.verify({}), {
      name: key,
      storage: createJSONStorage(() => storage),
      version: STORAGE_VERSION,
      migrate: (storedState) => decoder.verify(storedState),
      merge: (storedState) => decoder.verify(storedState ?? {}),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
