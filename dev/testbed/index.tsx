import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import type { Services } from '../../src/services';
import { FakeNotificationService } from '../../test/fake-services';
import { FakeBilling } from '../fake-billing';
import { askConfirmationInBrowser } from '../preview/confirmation-dialog';
import { PreviewFrame } from '../preview/preview-frame';
import { createControlClient } from './control-client';
import { createTestbedVpnService } from './testbed-vpn-service';

/** Set by test/integration/testbed/app.py before the page loads. */
declare const testbedApiUrl: string;

const control = createControlClient();

const services: Services = {
  apiUrl: testbedApiUrl,
  // Chromium pools connections separately for requests with and without credentials.
  fetch: (input, init) => fetch(input, { ...init, credentials: 'include' }),
  fetchOnNewConnection: (url, signal) => fetch(url, { signal, credentials: 'omit' }),
  openWebSocket: (url) => new WebSocket(url),
  vpn: createTestbedVpnService(control),
  network: {
    getState: () => control.call('getNetwork'),
    onChange: (listener) => control.subscribe('network', listener),
    requestSsidPermission: async () => true,
  },
  billing: new FakeBilling(),
  secureStorage: AsyncStorage,
  notifications: new FakeNotificationService(),
  askConfirmation: askConfirmationInBrowser,
  reloadApp: async () => location.reload(),
};

registerRootComponent(() => (
  <PreviewFrame>
    <App services={services} />
  </PreviewFrame>
));
