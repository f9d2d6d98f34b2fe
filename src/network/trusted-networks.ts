import type { PreferencesStore } from '../preferences/preferences';
import type { AppStores } from '../stores';

export type TrustResult = 'trusted' | 'notOnWifi' | 'ssidUnreadable';

/** Asks for the SSID permission only when the system withholds the name. */
export async function trustCurrentNetwork({
  services,
  network,
  preferences,
}: AppStores): Promise<TrustResult> {
  if (network.getState().type !== 'wifi') return 'notOnWifi';
  if (network.getState().ssid === null && (await services.network.requestSsidPermission())) {
    network.setState(await services.network.getState());
  }
  const { ssid } = network.getState();
  if (ssid === null) return 'ssidUnreadable';
  preferences.setState(({ trustedSsids }) => ({
    trustedSsids: [...new Set([...trustedSsids, ssid])],
  }));
  return 'trusted';
}

export function removeTrustedNetwork(preferences: PreferencesStore, ssid: string): void {
  preferences.setState(({ trustedSsids }) => ({
    trustedSsids: trustedSsids.filter((trustedSsid) => trustedSsid !== ssid),
  }));
}
