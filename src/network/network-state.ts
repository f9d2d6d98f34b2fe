import type { StoreApi } from 'zustand';

import type { NetworkState } from '../services';

export type NetworkStore = StoreApi<NetworkState>;

export function isOnline(network: NetworkState): boolean {
  return network.type !== 'none';
}

/** An SSID that merely becomes readable or unreadable is the same network. */
export function hasNetworkChanged(network: NetworkState, previous: NetworkState): boolean {
  if (network.type !== previous.type) return true;
  return network.ssid !== null && previous.ssid !== null && network.ssid !== previous.ssid;
}

/** Wi-Fi with an unreadable SSID is untrusted. */
export function isUntrustedWifi({ type, ssid }: NetworkState, trustedSsids: string[]): boolean {
  return type === 'wifi' && (ssid === null || !trustedSsids.includes(ssid));
}
