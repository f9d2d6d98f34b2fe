import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useLocations } from '../locations/use-locations';
import { useRuntime } from '../runtime-context';
import { getGeoIpQuery } from './geoip-query';
import { getProtection } from './protection';

type LookupStatus = 'waiting' | 'loading' | 'failed' | 'ready';

export function useGeoIp() {
  const { api, connection } = useRuntime();
  const state = useStore(connection.store);
  const { data, dataUpdatedAt, isError, isFetching, refetch } = useQuery(getGeoIpQuery(api));
  const { locations } = useLocations();
  const protection = getProtection(state, data);
  const isConnected = state.status === 'connected';

  function getStatus(): LookupStatus {
    if (protection === 'waiting') return 'waiting';
    if (isError && !isFetching) return 'failed';
    return data ? 'ready' : 'loading';
  }

  return {
    protection,
    status: getStatus(),
    /** Never from before the last change of tunnel or network. */
    result: data ?? null,
    /** Epoch milliseconds on the device's clock. */
    checkedAt: data ? dataUpdatedAt : null,
    isRefreshing: isFetching,
    /** The location whose exit address the API saw through this tunnel. */
    verifiedExit: (isConnected && locations.find(({ id }) => id === data?.serverId)) || null,
    hasExitMismatch: isConnected && protection === 'exposed',
    refresh: () => void refetch(),
  };
}
