import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { createApi, type Api } from './api/api-client';
import { loadIdentityStore, type IdentityStore } from './api/device-identity';
import { getEntitlementQuery, isQueryEntitled } from './billing/entitlement';
import {
  getDeviceCountryCode,
  resolveSelection,
  type LocationSelection,
} from './locations/location-selection';
import { getLocationsQuery } from './locations/locations-query';
import type { NetworkStore } from './network/network-state';
import { loadPreferences, type PreferencesStore } from './preferences/preferences';
import type { Services } from './services';
import { loadSavedConnection, type SavedConnectionStore } from './vpn/connection-state';
import { loadCredentialStore, type CredentialStore } from './vpn/credential';

/** The app's state and its access to the API. Nothing here starts work by itself. */
export type AppStores = {
  services: Services;
  api: Api;
  queryClient: QueryClient;
  preferences: PreferencesStore;
  network: NetworkStore;
  identityStore: IdentityStore;
  credentialStore: CredentialStore;
  savedConnection: SavedConnectionStore;
};

const STALE_TIME_MS = 60_000;

function createQueryClient(): QueryClient {
  // Offline, a request must fail so that the screen offers Retry; the default would suspend it.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode, retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode },
    },
  });
}

export async function loadStores(services: Services): Promise<AppStores> {
  const [preferences, identityStore, credentialStore, savedConnection, networkState] =
    await Promise.all([
      loadPreferences(),
      loadIdentityStore(services.secureStorage),
      loadCredentialStore(services.secureStorage),
      loadSavedConnection(),
      services.network.getState(),
    ]);
  const hasConsent = () => preferences.getState().onboardingDone;
  return {
    services,
    api: createApi({ services, identityStore, hasConsent }),
    queryClient: createQueryClient(),
    preferences,
    network: createStore(() => networkState),
    identityStore,
    credentialStore,
    savedConnection,
  };
}

export function getLocationSelection({
  api,
  queryClient,
  preferences,
}: AppStores): LocationSelection {
  return resolveSelection({
    locations: queryClient.getQueryData(getLocationsQuery(api).queryKey) ?? [],
    selectedServerId: preferences.getState().selectedServerId,
    isEntitled: isQueryEntitled(queryClient.getQueryState(getEntitlementQuery(api).queryKey)),
    deviceCountryCode: getDeviceCountryCode(),
  });
}
