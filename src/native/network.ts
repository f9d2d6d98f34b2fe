import NetInfo from '@react-native-community/netinfo';
import { PermissionsAndroid, Platform } from 'react-native';

import type { Ikev2VpnModule } from '../../modules/ikev2-vpn';
import type { NetworkService, NetworkState } from '../services';

async function readSsid(): Promise<string | null> {
  const { details } = await NetInfo.fetch('wifi');
  return details && 'ssid' in details && typeof details.ssid === 'string' ? details.ssid : null;
}

async function requestSsidPermission(): Promise<boolean> {
  // iOS gives the SSID to an app whose VPN profile is installed.
  if (Platform.OS !== 'android') return true;

  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const results = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  if (results[PERMISSIONS.ACCESS_FINE_LOCATION] !== RESULTS.GRANTED) return false;
  // Auto-connect reads the SSID while the app is closed. Android requires a separate request.
  const backgroundResult = await PermissionsAndroid.request(PERMISSIONS.ACCESS_BACKGROUND_LOCATION);
  return backgroundResult === RESULTS.GRANTED;
}

/**
 * NetInfo describes the default route, which is the tunnel while one is up and nothing while the
 * kill switch blocks. The link type therefore comes from `module`, and only the SSID from NetInfo.
 */
export function createNetworkService(module: Ikev2VpnModule): NetworkService {
  // By default NetInfo polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: true });

  async function getState(): Promise<NetworkState> {
    const type = await module.getLinkType();
    return { type, ssid: type === 'wifi' ? await readSsid() : null };
  }

  return {
    getState,
    onChange(listener) {
      let latestReadId = 0;
      const subscription = module.addListener('onLinkChange', async () => {
        const readId = ++latestReadId;
        const state = await getState();
        if (readId === latestReadId) listener(state);
      });
      return () => {
        latestReadId += 1;
        subscription.remove();
      };
    },
    requestSsidPermission,
  };
}
