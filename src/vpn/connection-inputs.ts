import { QueryObserver } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import { getEntitlementQuery, hasLapsed } from '../billing/entitlement';
import type { LocationSelection } from '../locations/location-selection';
import { getLocationsQuery, type ServerLocation } from '../locations/locations-query';
import { hasNetworkChanged } from '../network/network-state';
import { getLocationSelection, type AppStores } from '../stores';
import type { ConnectionController } from './connection-controller';
import { hasSession, type ConnectionState } from './connection-state';

/** A session keeps its location while that is listed. Otherwise the profile follows the selection. */
function getProfileLocation(
  state: ConnectionState,
  { locations, usable }: LocationSelection,
): ServerLocation | null {
  if (!hasSession(state)) return usable;
  const connectedHostname = state.status === 'connected' ? state.system.hostname : null;
  return (
    locations.find(({ hostname }) => hostname === connectedHostname) ??
    locations.find(({ id }) => id === state.location?.id) ??
    usable
  );
}

/** Turns changes of the stores into connection events. Returns the functions that unsubscribe. */
export function watchConnectionInputs(
  stores: AppStores,
  { store, dispatch }: ConnectionController,
): (() => void)[] {
  const { api, queryClient, preferences, network, credentialStore } = stores;
  const entitlement = new QueryObserver(queryClient, {
    ...getEntitlementQuery(api),
    enabled: false,
  });
  const locations = new QueryObserver(queryClient, { ...getLocationsQuery(api), enabled: false });

  function updateLocation(): void {
    const location = getProfileLocation(store.getState(), getLocationSelection(stores));
    if (location && !shallow(location, store.getState().location)) {
      dispatch({ type: 'locationChanged', location });
    }
  }

  function handleServerData(): void {
    updateLocation();
    // An entitlement that is unknown or merely unconfirmed must not end a session.
    const isPremium = store.getState().location?.premium ?? false;
    const isLocked = isPremium && hasLapsed(entitlement.getCurrentResult());
    dispatch({ type: 'accessChecked', isLocked });
  }

  handleServerData();
  // Repairs the profile if the app was closed during an operation.
  dispatch({ type: 'settingsChanged', needsRestart: false });

  return [
    entitlement.subscribe(handleServerData),
    locations.subscribe(handleServerData),
    store.subscribe((state, previous) => {
      if (state.status !== previous.status) updateLocation();
    }),
    preferences.subscribe(({ blockTrackers }, previous) => {
      updateLocation();
      dispatch({ type: 'settingsChanged', needsRestart: blockTrackers !== previous.blockTrackers });
    }),
    credentialStore.subscribe(() => dispatch({ type: 'settingsChanged', needsRestart: false })),
    network.subscribe((state, previous) => {
      if (hasNetworkChanged(state, previous)) dispatch({ type: 'networkChanged' });
    }),
  ];
}
