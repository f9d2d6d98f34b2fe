import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import type { StoreApi } from 'zustand';

import type { SecureStorage } from '../services';
import { loadPersistedStore } from '../storage/persisted-store';
import { hasStatus } from './api-error';

const DeviceIdentitySchema = v.object({
  deviceId: v.pipe(v.string(), v.uuid()),
  token: v.pipe(v.string(), v.nonEmpty()),
});
const StoredIdentitySchema = v.object({
  identity: v.fallback(v.nullable(DeviceIdentitySchema), null),
});

export type DeviceIdentity = v.InferOutput<typeof DeviceIdentitySchema>;
export type IdentityStore = StoreApi<{ identity: DeviceIdentity | null }>;

export function loadIdentityStore(storage: SecureStorage): Promise<IdentityStore> {
  return loadPersistedStore({ storage, key: 'device-identity', schema: StoredIdentitySchema });
}

/** Returns a function that yields the identity. Concurrent calls share one registration. */
export function createIdentityProvider(
  store: IdentityStore,
  requestToken: (deviceId: string) => Promise<string>,
): () => Promise<DeviceIdentity> {
  let registration: Promise<DeviceIdentity> | null = null;

  async function registerNewId(): Promise<DeviceIdentity> {
    const deviceId = randomUUID();
    const identity = { deviceId, token: await requestToken(deviceId) };
    store.setState({ identity });
    return identity;
  }

  return async function getIdentity() {
    const { identity } = store.getState();
    if (identity) return identity;
    registration ??= registerNewId()
      .catch((error: unknown) => (hasStatus(error, 409) ? registerNewId() : Promise.reject(error)))
      .finally(() => (registration = null));
    return registration;
  };
}
