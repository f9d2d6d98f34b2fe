import { focusManager } from '@tanstack/react-query';

import { getEntitlementQuery } from './billing/entitlement';
import { refreshGeoIp } from './geoip/route-watcher';
import { getLocationsQuery } from './locations/locations-query';
import { hasNetworkChanged, isOnline } from './network/network-state';
import type { AppStores } from './stores';
import type { ConnectionController } from './vpn/connection-controller';
import { isRenewalDue } from './vpn/credential';

/**
 * Refreshes stale server data whenever the API may have become reachable, so that Connect needs no
 * request. Returns the functions that unsubscribe.
 */
export function startBackgroundRefresh(
  stores: AppStores,
  connection: ConnectionController,
  renewCredential: () => Promise<void>,
): (() => void)[] {
  const { services, api, queryClient, preferences, network, identityStore } = stores;

  function refreshServerData(): void {
    if (!preferences.getState().onboardingDone) return;
    void queryClient.prefetchQuery(getEntitlementQuery(api));
    void queryClient.prefetchQuery(getLocationsQuery(api));
    const isDue = isRenewalDue(stores.credentialStore.getState().credential, {
      deviceId: identityStore.getState().identity?.deviceId,
      connectedAt: connection.store.getState().system.connectedAt,
      now: Date.now(),
    });
    // A failure is retried at the next refresh, and reported if a connect needs the credential.
    if (isDue) renewCredential().catch(() => undefined);
  }

  function refreshAll(): void {
    refreshServerData();
    if (preferences.getState().onboardingDone) refreshGeoIp(stores, connection);
  }

  /** Events are lost while the app is suspended. */
  async function handleForeground(): Promise<void> {
    network.setState(await services.network.getState());
    await connection.synchronize();
    refreshAll();
  }

  refreshAll();

  return [
    focusManager.subscribe((isFocused) => {
      if (isFocused) void handleForeground();
    }),
    preferences.subscribe(({ onboardingDone }, previous) => {
      if (onboardingDone && !previous.onboardingDone) refreshAll();
    }),
    network.subscribe((state, previous) => {
      if (isOnline(state) && hasNetworkChanged(state, previous)) refreshServerData();
    }),
    // The API refused the identity, so the credential that was issued to it is void.
    identityStore.subscribe(({ identity }) => {
      if (identity) refreshServerData();
    }),
    // The kill switch, or a network that blocks the API, may have failed the earlier requests.
    connection.store.subscribe(({ status, system }, previous) => {
      const hasSettled = status === 'connected' || status === 'disconnected';
      // Not after an uninstall: a request that races the device's deletion would register a new one.
      if (hasSettled && status !== previous.status && system.profile === 'installed') {
        refreshServerData();
      }
    }),
  ];
}
