import { nonEmptyString, nullable, object, uuid, type DecoderType } from 'decoders';
import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import type { SecureStorage } from '../services';
import { loadPersistedStore } from '../storage/persisted-store';
import { withFallback } from '../storage/with-fallback';
import { hasStatus } from './api-error';

const deviceIdentityDecoder = object({
  deviceId: uuid,
  token: nonEmptyString,
});
const storedIdentityDecoder = object({
  identity: withFallback(nullable(deviceIdentityDecoder), null),
});

export type DeviceIdentity = DecoderType<typeof deviceIdentityDecoder>;
export type IdentityStore = StoreApi<{ identity: DeviceIdentity | null }>;

export function loadIdentityStore(storage: SecureStorage): Promise<IdentityStore> {
  return loadPersistedStore({ storage, key: 'device-identity', decoder: storedIdentityDecoder });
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
