import { focusManager, type FetchQueryOptions, type QueryClient } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import { getEntitlementQuery } from '../billing/entitlement';
import { getLocationsQuery } from '../locations/locations-query';
import { isOnline } from '../network/network-state';
import type { Runtime } from '../runtime';
import { openEventSocket, type ServerEventType } from './event-socket';

async function refetchQuery<Data>(
  queryClient: QueryClient,
  query: FetchQueryOptions<Data, Error, Data, string[]>,
): Promise<void> {
  const staleQuery = { ...query, staleTime: 0 };
  // A request in progress may predate the change, and prefetchQuery would only wait for it.
  if (queryClient.isFetching({ queryKey: query.queryKey })) {
    await queryClient.prefetchQuery(staleQuery);
  }
  await queryClient.prefetchQuery(staleQuery);
}

function handleEvent({ api, queryClient }: Runtime, type: ServerEventType): void {
  if (type === 'entitlementChanged') void refetchQuery(queryClient, getEntitlementQuery(api));
  else void refetchQuery(queryClient, getLocationsQuery(api));
}

/** What an open socket depends on, or null while none should be open. */
function getSocketInputs({ identityStore, connection, network, preferences }: Runtime) {
  const { identity } = identityStore.getState();
  const { profile, connectedAt } = connection.store.getState().system;
  // The iOS keychain outlives a reinstall, so an identity does not imply consent.
  const hasConsent = preferences.getState().onboardingDone;
  // Deleting the user's data removes the profile first. A refetch that raced the deletion would
  // register a new device.
  const isAllowed =
    hasConsent && focusManager.isFocused() && isOnline(network.getState()) && profile !== 'missing';
  return identity && isAllowed ? { identity, connectedAt, ...network.getState() } : null;
}

/**
 * Refetches what the server reports as changed, in the foreground only. A change of tunnel or
 * network breaks a socket without a close event, so it is replaced then. Returns the functions that
 * unsubscribe.
 */
export function watchServerEvents(runtime: Runtime): (() => void)[] {
  let inputs: ReturnType<typeof getSocketInputs> = null;
  let closeSocket: (() => void) | null = null;

  function updateSocket(): void {
    const nextInputs = getSocketInputs(runtime);
    if (shallow(nextInputs, inputs)) return;
    inputs = nextInputs;
    closeSocket?.();
    closeSocket =
      inputs &&
      openEventSocket(runtime.services, inputs.identity, (type) => handleEvent(runtime, type));
  }

  updateSocket();

  return [
    focusManager.subscribe(updateSocket),
    runtime.identityStore.subscribe(updateSocket),
    runtime.preferences.subscribe(updateSocket),
    runtime.network.subscribe(updateSocket),
    runtime.connection.store.subscribe(updateSocket),
    () => closeSocket?.(),
  ];
}
