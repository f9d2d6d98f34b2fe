import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { ApiError } from '../api/api-error';
import { getEntitlementQuery } from '../billing/entitlement';
import { isOnline, isUntrustedWifi } from '../network/network-state';
import type { AppStores } from '../stores';
import { reduceConnection } from './connection-reducer';
import {
  createLaunchState,
  type ConnectionContext,
  type ConnectionEffect,
  type ConnectionEvent,
  type ConnectionState,
} from './connection-state';
import { isCredentialValid } from './credential';
import { createTunnelDriver } from './tunnel-driver';
import { buildProfile } from './vpn-profile';

export type ConnectionController = {
  store: Pick<StoreApi<ConnectionState>, 'getState' | 'getInitialState' | 'subscribe'>;
  dispatch(event: ConnectionEvent): void;
  /** Waits for the running tunnel operations, then reads the system's status. */
  synchronize(): Promise<void>;
  dispose(): void;
};

/** A gateway receives a new credential shortly after the API returns it. */
const CREDENTIAL_PROPAGATION_MS = 500;

export function getConnectionContext(stores: AppStores): ConnectionContext {
  const { killSwitch, autoConnectUntrusted, trustedSsids } = stores.preferences.getState();
  const network = stores.network.getState();
  const now = Date.now();
  return {
    now,
    isOnline: isOnline(network),
    hasValidCredential: isCredentialValid(stores.credentialStore.getState().credential, now),
    killSwitch,
    autoConnectUntrusted,
    isOnUntrustedWifi: isUntrustedWifi(network, trustedSsids),
  };
}

/** Feeds events to the reducer and runs its effects. */
export async function startConnectionController(
  stores: AppStores,
  renewCredential: () => Promise<void>,
): Promise<ConnectionController> {
  const { services, api, queryClient, preferences, credentialStore, savedConnection } = stores;
  const system = await services.vpn.getStatus();
  const store = createStore(() =>
    createLaunchState(savedConnection.getState(), system, getConnectionContext(stores)),
  );
  const eventQueue: ConnectionEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  const driver = createTunnelDriver({
    vpn: services.vpn,
    getProfile: () =>
      buildProfile(store.getState(), preferences.getState(), credentialStore.getState().credential),
    onOperationFinished: (hasFailed) => dispatch({ type: 'operationFinished', hasFailed }),
    onStatus: (status) => dispatch({ type: 'statusReported', system: status }),
  });

  /** An event that a subscriber dispatches waits until the current event's effects have started. */
  function dispatch(event: ConnectionEvent): void {
    if (isDisposed || eventQueue.push(event) > 1) return;
    try {
      for (const queuedEvent of eventQueue) handleEvent(queuedEvent);
    } finally {
      eventQueue.length = 0;
    }
  }

  function handleEvent(event: ConnectionEvent): void {
    const context = getConnectionContext(stores);
    const { state, effects } = reduceConnection(store.getState(), event, context);
    if (!shallow(state, store.getState())) store.setState(state);
    const saved = {
      intent: state.intent,
      pausedUntil: state.pausedUntil,
      location: state.location,
    };
    if (!shallow(saved, savedConnection.getState())) savedConnection.setState(saved);
    effects.forEach(runEffect);
  }

  function runEffect(effect: ConnectionEffect): void {
    switch (effect.type) {
      case 'setTimer':
        return setTimer(effect.delayMs);
      case 'clearTimer':
        return clearTimer();
      case 'renewCredential':
        return void runRenewal();
      case 'refreshEntitlement':
        return refreshEntitlement();
      default:
        return driver.run(effect.type);
    }
  }

  function clearTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function setTimer(delayMs: number): void {
    clearTimer();
    const ownTimer = setTimeout(async () => {
      // The tunnel may have come up without an event: after MOBIKE, or while the app was suspended.
      if (!driver.isBusy()) await driver.synchronize();
      if (timer === ownTimer) dispatch({ type: 'timerElapsed' });
    }, delayMs);
    timer = ownTimer;
  }

  function refreshEntitlement(): void {
    void queryClient.prefetchQuery({ ...getEntitlementQuery(api), staleTime: 0 });
  }

  async function runRenewal(): Promise<void> {
    // A lift of the kill switch must be in force before the request.
    await driver.synchronize();
    // A premium gateway also refuses a valid credential whose subscription has lapsed.
    refreshEntitlement();
    try {
      await renewCredential();
      await new Promise((resolve) => setTimeout(resolve, CREDENTIAL_PROPAGATION_MS));
      dispatch({ type: 'renewalFinished', outcome: 'renewed' });
    } catch (error) {
      const isRefused = error instanceof ApiError && error.kind === 'refused';
      dispatch({ type: 'renewalFinished', outcome: isRefused ? 'refused' : 'unreachable' });
    }
  }

  dispatch({ type: 'statusReported', system });

  return {
    store,
    dispatch,
    synchronize: driver.synchronize,
    dispose() {
      isDisposed = true;
      clearTimer();
      driver.dispose();
    },
  };
}
