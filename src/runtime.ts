import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { startAliasService, type AliasService } from './aliases/alias-service';
import { startAnalytics, type Analytics } from './analytics/analytics';
import { startBackgroundRefresh } from './background-refresh';
import { entitlementDecoder, getEntitlementQuery } from './billing/entitlement';
import { watchRoute } from './geoip/route-watcher';
import { getLocationsQuery, locationListDecoder } from './locations/locations-query';
import { DEFAULT_PREFERENCES } from './preferences/preferences';
import type { Services } from './services';
import { persistQueries } from './storage/query-cache';
import { loadStores, type AppStores } from './stores';
import { createConnectionActions, type ConnectionActions } from './vpn/connection-actions';
import { startConnectionController, type ConnectionController } from './vpn/connection-controller';
import { watchConnectionInputs } from './vpn/connection-inputs';
import { createCredentialRenewer } from './vpn/credential';
import { watchReminders } from './vpn/reminders';

export type Runtime = AppStores & {
  connection: ConnectionController;
  connectionActions: ConnectionActions;
  aliases: AliasService;
  analytics: Analytics;
  /**
   * Removes the tunnel and its profile, calls `deleteServerData`, then erases what the device
   * stores, except the language. If a step rejects, the identity is kept, so a retry is possible.
   */
  resetDevice(deleteServerData: () => Promise<unknown>): Promise<void>;
  /** Stops timers and subscriptions. The tunnel is not affected. */
  dispose(): void;
};

async function resetDevice(
  stores: AppStores,
  connection: ConnectionController,
  deleteServerData: () => Promise<unknown>,
): Promise<void> {
  const { services, queryClient, preferences } = stores;
  await services.vpn.uninstall();
  await connection.synchronize();
  await deleteServerData();
  // First, because it withdraws consent: no refresh can register a device from here on.
  preferences.setState({ ...DEFAULT_PREFERENCES, language: preferences.getState().language });
  stores.identityStore.setState({ identity: null });
  stores.credentialStore.setState({ credential: null });
  queryClient.getMutationCache().clear();
  queryClient
    .getQueryCache()
    .findAll()
    .forEach((query) => query.reset());
}

/** Resolves once the stored state is loaded. It never waits for the network. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const stores = await loadStores(services);
  const { api, queryClient, network } = stores;
  const stopPersisting = await persistQueries(queryClient, [
    { queryKey: getLocationsQuery(api).queryKey, decoder: locationListDecoder },
    { queryKey: getEntitlementQuery(api).queryKey, decoder: entitlementDecoder },
  ]);
  const renewCredential = createCredentialRenewer(stores);
  const connection = await startConnectionController(stores, renewCredential);
  const aliases = await startAliasService(stores);
  const analytics = await startAnalytics(stores, connection, aliases);
  // `inactive` is an iOS system dialog or panel over the app, which keeps running.
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState !== 'background'),
  );

  const cleanups = [
    stopPersisting,
    connection.dispose,
    aliases.dispose,
    analytics.dispose,
    () => appStateSubscription.remove(),
    services.network.onChange((state) => network.setState(state)),
    ...watchConnectionInputs(stores, connection),
    ...watchRoute(stores, connection),
    ...watchReminders(stores, connection),
    ...startBackgroundRefresh(stores, connection, renewCredential),
    () => queryClient.clear(),
  ];

  return {
    ...stores,
    connection,
    connectionActions: createConnectionActions(stores, connection),
    aliases,
    analytics,
    resetDevice: (deleteServerData) => resetDevice(stores, connection, deleteServerData),
    dispose: () => cleanups.forEach((cleanup) => cleanup()),
  };
}
