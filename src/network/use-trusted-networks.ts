import { usePreferences } from '../preferences/use-preferences';
import { useRuntime } from '../runtime-context';
import { isUntrustedWifi } from './network-state';
import { removeTrustedNetwork, trustCurrentNetwork } from './trusted-networks';
import { useNetwork } from './use-network';

export function useTrustedNetworks() {
  const runtime = useRuntime();
  const network = useNetwork();
  const trustedSsids = usePreferences((preferences) => preferences.trustedSsids);
  return {
    trustedSsids,
    /** Null off Wi-Fi, and until the user permits reading the name. */
    currentSsid: network.ssid,
    isOnWifi: network.type === 'wifi',
    canTrustCurrentNetwork: isUntrustedWifi(network, trustedSsids),
    trustCurrentNetwork: () => trustCurrentNetwork(runtime),
    removeTrustedNetwork: (ssid: string) => removeTrustedNetwork(runtime.preferences, ssid),
  };
}
