import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SecureStorage } from '../services';

/** Increment it, and add a `migrate` step, when the meaning of a stored field changes. */
export const STORAGE_VERSION = 1;

type PersistedStoreOptions<State> = {
  /** AsyncStorage or the keychain. */
  storage: SecureStorage;
  key: string;
  /** An object schema with a fallback for each field, so that one corrupt field spares the rest. */
  schema: v.GenericSchema<unknown, State>;
};

/** Loads a store that saves each change. Unreadable data yields the schema's fallbacks. */
export async function loadPersistedStore<State>({
  storage,
  key,
  schema,
}: PersistedStoreOptions<State>): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => v.parse(schema, {}), {
      name: key,
      storage: createJSONStorage(() => storage),
      version: STORAGE_VERSION,
      migrate: (storedState) => v.parse(schema, storedState),
      merge: (storedState) => v.parse(schema, storedState ?? {}),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
