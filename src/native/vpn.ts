import { Linking, Platform } from 'react-native';

import type { Ikev2VpnModule, NativeVpnStatus } from '../../modules/ikev2-vpn';
import iosProposals from '../../modules/ikev2-vpn/ios-proposals.json';
import type { VpnService, VpnStatus } from '../vpn/vpn-service';
import { throwVpnError } from './native-errors';

function normalizeStatus(status: NativeVpnStatus): VpnStatus {
  return { hostname: null, connectedAt: null, failure: null, ...status };
}

export function createVpnService(module: Ikev2VpnModule): VpnService {
  const isAndroid = Platform.OS === 'android';
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Expo starts asynchronous native functions concurrently and in no defined order.
  function enqueueOperation(operation: () => Promise<unknown>): Promise<void> {
    const result = lastOperation.then(async () => {
      await operation().catch(throwVpnError);
    });
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  return {
    needsSystemLockdown: isAndroid,
    resumesInBackground: isAndroid,
    install: (profile) =>
      enqueueOperation(() =>
        isAndroid ? module.install(profile) : module.install(profile, iosProposals),
      ),
    uninstall: () => enqueueOperation(() => module.uninstall()),
    connect: () => enqueueOperation(() => module.connect()),
    disconnect: () => enqueueOperation(() => module.disconnect()),
    getStatus: () => module.getStatus().then(normalizeStatus, throwVpnError),
    onStatus(listener) {
      const subscription = module.addListener('onStatusChange', (status) =>
        listener(normalizeStatus(status)),
      );
      return () => subscription.remove();
    },
    openSystemSettings() {
      // iOS has no public link to its VPN settings, only to the app's page.
      const opening = isAndroid
        ? Linking.sendIntent('android.settings.VPN_SETTINGS')
        : Linking.openSettings();
      return opening.catch(throwVpnError);
    },
  };
}
