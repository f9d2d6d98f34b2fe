import { array, object, string, type DecoderType } from 'decoders';
import type { StoreApi } from 'zustand';

import type { SecureStorage } from '../services';
import { loadPersistedStore } from '../storage/persisted-store';
import { withFallback } from '../storage/with-fallback';

const aliasStateDecoder = object({
  lastDestination: withFallback(string, ''),
  /** Ids of creation requests whose outcome is unknown, and that are not yet deleted. */
  unconfirmedIds: withFallback(array(string), []),
});

export type AliasStore = StoreApi<DecoderType<typeof aliasStateDecoder>>;

/** `storage` must be encrypted, because the state holds the user's real address. */
export function loadAliasStore(storage: SecureStorage): Promise<AliasStore> {
  return loadPersistedStore({ storage, key: 'aliases', decoder: aliasStateDecoder });
}
