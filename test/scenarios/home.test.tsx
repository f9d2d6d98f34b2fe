import { millisecondsInDay } from 'date-fns/constants';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import { neverRespond, respondWithJson } from '../fake-api';
import { createWifi, OFFLINE } from '../fake-services';
import { HANDSHAKE_MS } from '../fake-vpn-service';
import { FRANKFURT, PARIS, TORONTO } from '../locations';
import {
  advanceClock,
  applyChange,
  expectNoText,
  expectStatus,
  expectText,
  getConnectButton,
  pressConnectButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../render-app';
import { createConnectedDevice, createOnboardedDevice } from '../test-device';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const platform = Platform.OS;

it('renders from the cache while no request is answered', async () => {
  const device = await createOnboardedDevice({ platform });
  device.api.interceptor = neverRespond;

  await relaunchApp(device);

  expectText('Canada · Suggested');
});

it('announces each status of a connect to the screen reader', async () => {
  await renderApp(await createOnboardedDevice({ platform }));
  const announce = jest.mocked(
    platform === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility,
  );
  announce.mockClear();

  await pressConnectButton();
  await advanceClock(HANDSHAKE_MS);

  expect(announce.mock.calls.map(([message]) => message)).toEqual(['Connecting', 'Connected']);
});

it.each([
  ['accept', 'success'],
  ['drop', 'error'],
] as const)(
  'follows the gateway response %s with one %s haptic',
  async (response, expectedType) => {
    const device = await createOnboardedDevice({ platform });
    device.vpn.getGatewayResponse = () => response;
    await renderApp(device);
    jest.mocked(notificationAsync).mockClear();

    await pressConnectButton();
    await advanceClock(20_000);

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([[expectedType]]);
  },
);

it.each([5, 15, 60])('resumes a pause of %i minutes at its end', async (minutes) => {
  await renderApp(await createConnectedDevice({ platform }));
  await pressControl('Pause');

  await pressControl(`${minutes} minutes`);

  await advanceClock(minutes * 60_000 - 1_000);
  expectStatus('Paused');
  await advanceClock(1_000 + HANDSHAKE_MS);
  expectStatus('Connected');
});

it('disables Connect without a network', async () => {
  const device = await createOnboardedDevice({ platform });
  await renderApp(device);

  await applyChange(() => device.setNetwork(OFFLINE));

  expectText('No network');
  expect(getConnectButton()).toBeDisabled();
});

it('falls back to Suggested with a notice when the selected location disappears', async () => {
  const preferences = { selectedServerId: FRANKFURT.id };
  const device = await createOnboardedDevice({ platform, preferences });
  device.api.locations = [TORONTO];

  await relaunchApp(device);

  expectText('Your location is no longer available');
  expectText('Canada · Suggested');
});

it('asks to try later after a second authentication failure', async () => {
  const device = await createOnboardedDevice({ platform, preferences: { killSwitch: false } });
  device.vpn.getGatewayResponse = () => 'refuse';
  await renderApp(device);

  await pressConnectButton();
  await advanceClock(5_000);

  expectText("Couldn't authenticate, try again later");
});

it('warns when the tunnel is up and the address is not ours', async () => {
  const device = await createConnectedDevice({ platform });
  device.api.handlers['GET /geoip'] = () =>
    respondWithJson({ ...device.api.lookUpAddress(), serverId: null });
  await renderApp(device);

  await advanceClock(3_000);

  expectText('Exposed');
  expectText('Your address may be exposed');
});

it('moves to a free location after a lapse, when the user chooses so', async () => {
  const preferences = { selectedServerId: PARIS.id };
  const device = await createConnectedDevice({ platform, preferences, isSubscribed: true });
  device.api.isSubscribed = false;
  await relaunchApp(device);
  expectText('Your Plus plan has ended');

  await pressControl('Use a free location');
  await advanceClock(HANDSHAKE_MS);

  expectStatus('Connected');
  expectText('Toronto');
});

it('does not show Connected after a refund, although the gateway still accepts', async () => {
  const preferences = { selectedServerId: PARIS.id };
  const device = await createConnectedDevice({ platform, preferences, isSubscribed: true });
  device.vpn.getGatewayResponse = () => 'accept';
  device.api.isSubscribed = false;

  await relaunchApp(device);
  await advanceClock(HANDSHAKE_MS);

  expect(device.vpn.status.tunnel).toBe('connected');
  expectStatus('Error');
  expectText('Your Plus plan has ended');
});

it('trusts the network and disconnects when auto-connect would reconnect', async () => {
  const preferences = { autoConnectUntrusted: true };
  await renderApp(
    await createOnboardedDevice({ platform, preferences, network: createWifi('Cafe') }),
  );
  await pressConnectButton();

  await pressControl('Trust this network');
  await advanceClock(10_000);

  expectStatus('Disconnected');
});

describe('when the iOS kill switch blocks a renewal', () => {
  async function renderBlockedDevice() {
    const device = await createConnectedDevice({ platform: 'ios' });
    jest.setSystemTime(Date.now() + 181 * millisecondsInDay);
    await renderApp(device);
    await applyChange(() => device.vpn.dropTunnel());
    await advanceClock(5_000);
    return device;
  }

  it('renews after the user confirms', async () => {
    await renderBlockedDevice();

    await pressControl('Renew now');
    await advanceClock(5_000);

    expectStatus('Connected');
  });

  it('keeps blocking when the user cancels', async () => {
    const device = await renderBlockedDevice();
    device.askConfirmation.mockResolvedValue(false);

    await pressControl('Renew now');

    expect(device.vpn.getRoute().via).toBe('none');
  });
});

describe('on Android', () => {
  it('claims no blocking while lockdown is off', async () => {
    const device = await createConnectedDevice({ platform: 'android' });
    await renderApp(device);

    await applyChange(() => device.vpn.dropTunnel());

    expectStatus('Reconnecting');
    expectNoText(/blocking traffic/);
  });

  it('explains after Disconnect why lockdown keeps other apps offline', async () => {
    const device = await createConnectedDevice({ platform: 'android' });
    device.vpn.setLockdown(true);
    await renderApp(device);

    await pressConnectButton();

    expectText('Other apps are offline');
  });

  it('explains a device without IPsec tunnel support', async () => {
    const device = await createOnboardedDevice({ platform: 'android' });
    device.vpn.setProfileState('unsupported');

    await renderApp(device);

    expectText("This device can't run the VPN");
    expect(getConnectButton()).toBeDisabled();
  });
});
