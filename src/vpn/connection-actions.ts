import { millisecondsInMinute } from 'date-fns/constants';

import { isLocationLocked } from '../locations/location-selection';
import { getLocationsQuery } from '../locations/locations-query';
import { getLocationSelection, type AppStores } from '../stores';
import { getConnectionContext, type ConnectionController } from './connection-controller';
import { hasSession, isAutoConnectActive } from './connection-state';
import { CONSENT_PROFILE } from './vpn-profile';
import { VpnError, type VpnErrorCode } from './vpn-service';

export const PAUSE_MINUTES = [5, 15, 60] as const;

export type ActionResult =
  | { type: 'done' }
  /** After a purchase, call `connectTo(locationId)`. */
  | { type: 'openPaywall'; locationId: string }
  /** Auto-connect would reconnect at once. Offer to pause, trust the network, or turn it off. */
  | { type: 'askAutoConnectChoice' }
  | { type: 'failed'; reason: VpnErrorCode | 'noLocation' };

export type ConnectionActions = ReturnType<typeof createConnectionActions>;

const DONE: ActionResult = { type: 'done' };

/** What the user can do to the connection. No action rejects. */
export function createConnectionActions(stores: AppStores, connection: ConnectionController) {
  const { services, api, queryClient, preferences } = stores;
  const { store, dispatch, synchronize } = connection;

  /** Works offline: the endpoint is added once a location and a credential are known. */
  async function requestPermission(): Promise<ActionResult> {
    try {
      if (store.getState().system.profile === 'installed') return DONE;
      await services.vpn.install(CONSENT_PROFILE);
      dispatch({ type: 'settingsChanged', needsRestart: false });
      await synchronize();
      return DONE;
    } catch (error) {
      return { type: 'failed', reason: error instanceof VpnError ? error.code : 'failed' };
    }
  }

  /** Also retries after an error, and ends a pause. */
  async function connect(): Promise<ActionResult> {
    if (!getLocationSelection(stores).selected) {
      await queryClient.prefetchQuery({ ...getLocationsQuery(api), staleTime: 0 });
    }
    const { selected, isEntitled } = getLocationSelection(stores);
    if (!selected) return { type: 'failed', reason: 'noLocation' };
    if (isLocationLocked(selected, isEntitled)) {
      return { type: 'openPaywall', locationId: selected.id };
    }
    const permission = await requestPermission();
    if (permission.type === 'done') dispatch({ type: 'connectRequested', location: selected });
    return permission;
  }

  function disconnect(): ActionResult {
    if (isAutoConnectActive(getConnectionContext(stores))) return { type: 'askAutoConnectChoice' };
    dispatch({ type: 'disconnectRequested' });
    return DONE;
  }

  /** Null selects Suggested. A session moves to the new location. */
  function selectLocation(locationId: string | null): ActionResult {
    const { locations, suggested, isEntitled } = getLocationSelection(stores);
    const location = locations.find(({ id }) => id === locationId) ?? suggested;
    const state = store.getState();
    const sessionLocation = hasSession(state) ? location : null;
    if (sessionLocation && isLocationLocked(sessionLocation, isEntitled)) {
      return { type: 'openPaywall', locationId: sessionLocation.id };
    }
    preferences.setState({ selectedServerId: locationId });
    if (sessionLocation && (sessionLocation.id !== state.location?.id || state.error)) {
      dispatch({ type: 'connectRequested', location: sessionLocation });
    }
    return DONE;
  }

  return {
    requestPermission,
    connect,
    disconnect,
    selectLocation,

    /** Null connects to Suggested, which is a free location for a user without a subscription. */
    async connectTo(locationId: string | null): Promise<ActionResult> {
      const result = selectLocation(locationId);
      return hasSession(store.getState()) ? result : connect();
    },

    turnOffAutoConnectAndDisconnect(): ActionResult {
      preferences.setState({ autoConnectUntrusted: false });
      return disconnect();
    },

    pause(minutes: (typeof PAUSE_MINUTES)[number]): void {
      dispatch({ type: 'pauseRequested', until: Date.now() + minutes * millisecondsInMinute });
    },

    /** Exposes traffic until the credential is renewed. The screen asks for confirmation first. */
    renewWithoutKillSwitch: () => dispatch({ type: 'killSwitchLiftRequested' }),

    applySettings: () => dispatch({ type: 'settingsChanged', needsRestart: false }),

    /** Onboarding ends whatever the answer; Home offers the permission again. */
    async completeOnboarding(): Promise<ActionResult> {
      const permission = await requestPermission();
      preferences.setState({ onboardingDone: true });
      return permission;
    },
  };
}
