import { useStore } from 'zustand';

import { useGeoIp } from '../geoip/use-geoip';
import { useLocations } from '../locations/use-locations';
import { useNetwork } from '../network/use-network';
import { useRuntime } from '../runtime-context';
import type { ConnectionActions } from './connection-actions';
import { hasSession, type ConnectionState } from './connection-state';
import { RETRY_DELAYS_MS } from './connection-transitions';
import { getHomeNotice, type HomeNotice } from './home-notice';

/** Null disables the button. Offline, that happens only when there is nothing to turn off. */
function getButtonAction(state: ConnectionState, isOnline: boolean) {
  if (state.status === 'error' && isOnline) return 'connect';
  if (hasSession(state)) return 'disconnect';
  const canConnect =
    state.status === 'disconnected' && isOnline && state.system.profile !== 'unsupported';
  return canConnect ? 'connect' : null;
}

export function useConnection() {
  const state = useStore(useRuntime().connection.store);
  const { isOnline } = useNetwork();
  const { selected, isSuggestedSelected } = useLocations();
  const { status, system } = state;
  const location = hasSession(state) ? state.location : selected;
  return {
    status,
    /** The session's location, else the selected one. Null until a list has loaded. */
    location,
    isSuggested: isSuggestedSelected,
    /** Epoch milliseconds; null unless connected. */
    connectedAt: status === 'connected' ? system.connectedAt : null,
    pausedUntil: state.pausedUntil,
    /** Null unless reconnecting with a network; without one, the app waits for it. */
    attempt:
      status === 'reconnecting' && isOnline
        ? { number: Math.max(state.attemptCount, 1), total: RETRY_DELAYS_MS.length }
        : null,
    buttonAction: getButtonAction(state, isOnline),
    canPause: hasSession(state),
  } as const;
}

export function useConnectionActions(): ConnectionActions {
  return useRuntime().connectionActions;
}

export function useHomeNotice(): HomeNotice | null {
  const { services, connection } = useRuntime();
  const locations = useLocations();
  return getHomeNotice({
    connection: useStore(connection.store),
    network: useNetwork(),
    needsSystemLockdown: services.vpn.needsSystemLockdown,
    hasExitMismatch: useGeoIp().hasExitMismatch,
    areLocationsUnavailable: locations.status !== 'loading' && locations.selected === null,
    isSelectionRemoved: locations.isSelectionRemoved,
  });
}

/** On Android only the user can turn blocking on, in the system settings. */
export function useSystemLockdown() {
  const { services, connection } = useRuntime();
  return {
    isRequired: services.vpn.needsSystemLockdown,
    isEnabled: useStore(connection.store, ({ system }) => system.isBlockingEnforced),
    openSystemSettings: () => services.vpn.openSystemSettings(),
  };
}
