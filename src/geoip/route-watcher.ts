import { hasNetworkChanged } from '../network/network-state';
import type { AppStores } from '../stores';
import type { ConnectionController } from '../vpn/connection-controller';
import { getGeoIpQuery } from './geoip-query';
import { isRouteSettled } from './protection';

const LOOKUP_DELAY_MS = 3_000;

/** Looks the address up if the route is settled and the last result is stale. */
export function refreshGeoIp({ api, queryClient }: AppStores, { store }: ConnectionController) {
  if (isRouteSettled(store.getState())) void queryClient.prefetchQuery(getGeoIpQuery(api));
}

/**
 * Discards the result, and a lookup in progress, when the tunnel or the network changes, and looks
 * up again shortly after. Returns the functions that unsubscribe.
 */
export function watchRoute(stores: AppStores, connection: ConnectionController): (() => void)[] {
  const { api, queryClient, network } = stores;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleRouteChange(): void {
    const { queryKey } = getGeoIpQuery(api);
    void queryClient.resetQueries({ queryKey });
    clearTimeout(timer);
    timer = setTimeout(() => {
      // A refresh during the delay may have left before the system changed its routes.
      void queryClient.invalidateQueries({ queryKey });
      refreshGeoIp(stores, connection);
    }, LOOKUP_DELAY_MS);
  }

  return [
    () => clearTimeout(timer),
    connection.store.subscribe((state, previous) => {
      const hasChanged =
        state.status !== previous.status ||
        state.system.connectedAt !== previous.system.connectedAt ||
        isRouteSettled(state) !== isRouteSettled(previous);
      if (hasChanged) handleRouteChange();
    }),
    network.subscribe((state, previous) => {
      if (hasNetworkChanged(state, previous)) handleRouteChange();
    }),
  ];
}
