import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createWifi, OFFLINE } from '../fake-services';
import { HANDSHAKE_MS } from '../fake-vpn-service';
import {
  advanceClock,
  applyChange,
  chooseLocation,
  expectStatus,
  expectText,
  pressConnectButton,
  pressControl,
  renderApp,
} from '../render-app';
import { createConnectedDevice, createOnboardedDevice, TestDevice } from '../test-device';

const platform = Platform.OS;

async function completeOnboarding(device: TestDevice): Promise<void> {
  await device.launch();
  await renderApp(device);
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Allow VPN configuration');
}

async function openGeoIpAfterLookup(): Promise<void> {
  await advanceClock(3_000);
  await pressControl(/^Geo IP/);
}

it('check 1: First-launch permission', async () => {
  const device = new TestDevice({ platform });

  await completeOnboarding(device);

  expectStatus('Disconnected');
  expectText('Canada · Suggested');
  expect(device.vpn.status.profile).toBe('installed');
});

it('check 1: First-launch permission, denied and then retried', async () => {
  const device = new TestDevice({ platform });
  device.vpn.grantsConsent = false;
  await completeOnboarding(device);
  expectText('VPN permission needed');

  device.vpn.grantsConsent = true;
  await pressControl('Retry');

  expect(screen.queryByText('VPN permission needed')).not.toBeOnTheScreen();
  expect(device.vpn.profile.endpoint).not.toBeNull();
});

it('check 2: Connect on free location', async () => {
  await renderApp(await createOnboardedDevice({ platform }));

  await pressConnectButton();
  expectStatus('Connecting');
  await advanceClock(HANDSHAKE_MS);
  expectStatus('Connected');
  await openGeoIpAfterLookup();

  expectText('Canada');
  expectText('Protected');
});

it('check 5: Kill switch reconnect', async () => {
  const device = await createConnectedDevice({ platform });
  device.vpn.setLockdown(true);
  await renderApp(device);
  const routes = new Set();
  device.vpn.onStatus(() => routes.add(device.vpn.getRoute().via));

  await applyChange(() => device.setNetwork(OFFLINE));
  expectStatus('Reconnecting');
  await applyChange(() => device.setNetwork(createWifi('Home')));
  expectText('Kill switch is blocking traffic');
  await advanceClock(HANDSHAKE_MS);

  expectStatus('Connected');
  expect(routes).toEqual(new Set(['none', 'tunnel']));
});

it('check 6: Switch location while connected', async () => {
  await renderApp(await createConnectedDevice({ platform }));

  await chooseLocation('Frankfurt');
  expectStatus('Connecting');
  await advanceClock(HANDSHAKE_MS);
  await openGeoIpAfterLookup();

  expectText('Germany');
  expectText('Your traffic leaves through our Frankfurt server');
});

it('check 7: Offline start', async () => {
  await renderApp(await createOnboardedDevice({ platform, network: OFFLINE }));

  await pressControl(/^Change location/);

  expectText("Can't load locations");
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});
