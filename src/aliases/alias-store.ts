import * as v from 'valibot';
import type { StoreApi } from 'zustand';

import type { SecureStorage } from '../services';
import { loadPersistedStore } from '../storage/persisted-store';

const AliasStateSchema = v.object({
  lastDestination: v.fallback(v.string(), ''),
  /** Ids of creation requests whose outcome is unknown, and that are not yet deleted. */
  unconfirmedIds: v.fallback(v.array(v.string()), []),
});

export type AliasStore = StoreApi<v.InferOutput<typeof AliasStateSchema>>;

/** `storage` must be encrypted, because the state holds the user's real address. */
export function loadAliasStore(storage: SecureStorage): Promise<AliasStore> {
  return loadPersistedStore({ storage, key: 'aliases', schema: AliasStateSchema });
}
