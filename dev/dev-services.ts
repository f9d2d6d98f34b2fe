import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { askConfirmation } from '../src/native/confirmation';
import type { Services } from '../src/services';
import { FakeNetworkService, FakeNotificationService } from '../test/fake-services';
import { FakeVpnService } from '../test/fake-vpn-service';
import { createDevFetch } from './dev-fetch';
import { FakeBilling } from './fake-billing';
import { askConfirmationInBrowser } from './preview/confirmation-dialog';

const VPN_SNAPSHOT_KEY = 'dev:vpn';
const STORE_ACCOUNT_KEY = 'dev:store-account';

const IS_BROWSER = Platform.OS === 'web';

export type DevControls = {
  vpn: FakeVpnService;
  network: FakeNetworkService;
  billing: FakeBilling;
};

declare global {
  /** The stand-ins, for the debugger's console and the browser tests. */
  var duskway: DevControls;
  /** A browser test sets these before the page loads. */
  var duskwayOptions: { apiUrl?: string; platform?: 'ios' | 'android' } | undefined;
}

/** The dev server runs on the machine that served the bundle. */
function getDevApiUrl(): string {
  const bundlerUrl = IS_BROWSER ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundlerUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

/** A phone's VPN profile and tunnel outlive the app, so the fake's survive a reload. */
async function loadFakeVpn(network: FakeNetworkService): Promise<FakeVpnService> {
  const snapshot = await AsyncStorage.getItem(VPN_SNAPSHOT_KEY);
  const vpn = new FakeVpnService({
    network,
    platform: globalThis.duskwayOptions?.platform ?? Platform.OS,
    saved: snapshot ? JSON.parse(snapshot) : undefined,
  });
  vpn.onStatus((status) =>
    AsyncStorage.setItem(VPN_SNAPSHOT_KEY, JSON.stringify({ profile: vpn.profile, status })),
  );
  return vpn;
}

/** A store account outlives the app too. */
async function loadFakeBilling(): Promise<FakeBilling> {
  const storedAccount = await AsyncStorage.getItem(STORE_ACCOUNT_KEY);
  const billing = new FakeBilling((account) =>
    AsyncStorage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(account)),
  );
  if (storedAccount) billing.account = JSON.parse(storedAccount);
  return billing;
}

export async function createDevServices(): Promise<Services> {
  const network = new FakeNetworkService();
  const vpn = await loadFakeVpn(network);
  const billing = await loadFakeBilling();
  const devFetch = createDevFetch(vpn);
  globalThis.duskway = { vpn, network, billing };

  return {
    apiUrl: globalThis.duskwayOptions?.apiUrl ?? getDevApiUrl(),
    fetch: devFetch,
    fetchOnNewConnection: (url, signal) => devFetch(url, { signal }),
    openWebSocket: (url) => new WebSocket(url),
    vpn,
    billing,
    network,
    secureStorage: AsyncStorage,
    notifications: new FakeNotificationService(),
    askConfirmation: IS_BROWSER ? askConfirmationInBrowser : askConfirmation,
    // PreviewFrame mirrors the browser's layout without a reload.
    reloadApp: IS_BROWSER ? async () => {} : () => reloadAppAsync(),
  };
}
