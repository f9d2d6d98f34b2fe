import { millisecondsInDay } from 'date-fns/constants';
import { nullable, object, string, type Decoder } from 'decoders';
import type { StoreApi } from 'zustand';

import type { components } from '../api/schema.generated';
import { getData } from '../api/send-request';
import type { SecureStorage } from '../services';
import { loadPersistedStore } from '../storage/persisted-store';
import { withFallback } from '../storage/with-fallback';
import type { AppStores } from '../stores';

export type VpnCredential = components['schemas']['VpnCredential'];
export type CredentialStore = StoreApi<{ credential: VpnCredential | null }>;

const credentialDecoder: Decoder<VpnCredential> = object({
  deviceId: string,
  username: string,
  password: string,
  issuedAt: string,
  expiresAt: string,
});
const storedCredentialDecoder = object({
  credential: withFallback(nullable(credentialDecoder), null),
});

const RENEWAL_AGE_MS = 30 * millisecondsInDay;

export function loadCredentialStore(storage: SecureStorage): Promise<CredentialStore> {
  return loadPersistedStore({ storage, key: 'vpn-credential', decoder: storedCredentialDecoder });
}

export function isCredentialValid(credential: VpnCredential | null, now: number): boolean {
  return credential !== null && now < Date.parse(credential.expiresAt);
}

export function isRenewalDue(
  credential: VpnCredential | null,
  facts: { deviceId: string | undefined; connectedAt: number | null; now: number },
): boolean {
  if (!credential || credential.deviceId !== facts.deviceId) return true;
  if (!isCredentialValid(credential, facts.now)) return true;
  const issuedAt = Date.parse(credential.issuedAt);
  // The server keeps two credentials, so a third would revoke the one that this tunnel presented.
  if (facts.connectedAt !== null && facts.connectedAt < issuedAt) return false;
  return facts.now - issuedAt >= RENEWAL_AGE_MS;
}

/** The dates are compared with the device's clock, which may be weeks off the server's. */
function convertToDeviceClock(credential: VpnCredential, now: number): VpnCredential {
  const lifetimeMs = Date.parse(credential.expiresAt) - Date.parse(credential.issuedAt);
  return {
    ...credential,
    issuedAt: new Date(now).toISOString(),
    expiresAt: new Date(now + lifetimeMs).toISOString(),
  };
}

/** Returns a function that stores a new credential. Concurrent calls share one request. */
export function createCredentialRenewer({ api, credentialStore }: AppStores): () => Promise<void> {
  let renewal: Promise<void> | null = null;

  async function requestCredential(): Promise<void> {
    const currentUsername = credentialStore.getState().credential?.username;
    const credential = await api.callAsDevice((client, deviceId) =>
      getData(
        client.POST('/credential', { body: { deviceId, currentUsername } }),
        credentialDecoder,
      ),
    );
    credentialStore.setState({ credential: convertToDeviceClock(credential, Date.now()) });
  }

  return () => (renewal ??= requestCredential().finally(() => (renewal = null)));
}
