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
  /** An object decoder with a fallback for each field, so that a corrupt field resets no other. */
  decoder: Decoder<State>;
};

/**
 * Loads a store that saves each change. Missing or corrupt data yields the decoder's fallbacks.
 * Rejects when `storage` cannot be read, as when the keychain is locked.
 */
export async function loadPersistedStore<State>({
  storage,
  key,
  decoder,
}: PersistedStoreOptions<State>): Promise<StoreApi<State>> {
  // Read here because `persist` ignores a failed read, and would then overwrite intact data.
  const storedText = await storage.getItem(key);
  return createStore<State>()(
    persist(() => decoder.verify({}), {
      name: key,
      storage: createJSONStorage(() => ({
        getItem: () => storedText,
        setItem: (name, text) => storage.setItem(name, text),
        removeItem: (name) => storage.removeItem(name),
      })),
      version: STORAGE_VERSION,
      migrate: (storedState) => decoder.verify(storedState),
      merge: (storedState) => decoder.verify(storedState ?? {}),
    }),
  );
}
