import { useStore } from 'zustand';

import { useRuntime } from '../runtime-context';
import type { NetworkState } from '../services';
import { isOnline } from './network-state';

export function useNetwork(): NetworkState & { isOnline: boolean } {
  const network = useStore(useRuntime().network);
  return { ...network, isOnline: isOnline(network) };
}
