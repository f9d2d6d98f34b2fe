import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { requireIkev2VpnModule } from '../../modules/ikev2-vpn';
import {
  requireAppStoreBillingModule,
  requirePlayBillingModule,
} from '../../modules/store-billing';
import type { BillingService } from '../billing/billing-service';
import type { Services } from '../services';
import { createAppStoreBilling } from './app-store-billing';
import { askConfirmation } from './confirmation';
import { createNetworkService } from './network';
import { createNewConnectionFetch } from './new-connection-fetch';
import { notifications } from './notifications';
import { createPlayBilling } from './play-billing';
import { reloadApp } from './reload-app';
import { secureStorage } from './secure-storage';
import { createVpnService } from './vpn';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set when the app was built.`);
  return value;
}

function createBillingService(): BillingService {
  if (Platform.OS === 'ios') return createAppStoreBilling(requireAppStoreBillingModule());
  const packageName = requireSetting('android.package', Constants.expoConfig?.android?.package);
  return createPlayBilling(requirePlayBillingModule(), packageName);
}

export function createNativeServices(): Services {
  const vpnModule = requireIkev2VpnModule();
  const apiUrl = requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch,
    fetchOnNewConnection: createNewConnectionFetch(vpnModule),
    openWebSocket: (url) => new WebSocket(url),
    vpn: createVpnService(vpnModule),
    billing: createBillingService(),
    secureStorage,
    network: createNetworkService(vpnModule),
    notifications,
    askConfirmation,
    reloadApp,
  };
}
