import { Platform } from 'react-native';

import { respondWithJson } from '../fake-api';
import { CELLULAR, createWifi, OFFLINE } from '../fake-services';
import { HANDSHAKE_MS } from '../fake-vpn-service';
import { FRANKFURT, TOKYO } from '../locations';
import {
  advanceClock,
  applyChange,
  chooseLocation,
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

// Rekeying, path MTU and IPv6 leaks need real packets; test/integration covers them.

const platform = Platform.OS;

it('reconnects after 60 s offline, with Disconnect enabled throughout', async () => {
  const device = await createConnectedDevice({ platform });
  await renderApp(device);

  await applyChange(() => device.setNetwork(OFFLINE));
  for (let step = 0; step < 6; step++) {
    await advanceClock(10_000);
    expect(getConnectButton()).toHaveAccessibleName('Reconnecting. Disconnect');
    expect(getConnectButton()).toBeEnabled();
  }
  await applyChange(() => device.setNetwork(createWifi('Home')));
  await advanceClock(HANDSHAKE_MS);

  expectStatus('Connected');
});

describe('ten quick changes', () => {
  it('of location end on the last one, with one credential refresh', async () => {
    const device = await createConnectedDevice({ platform, preferences: { killSwitch: false } });
    await renderApp(device);
    device.api.expiryByUsername.clear();
    device.api.requests.length = 0;

    for (let step = 0; step < 10; step++) {
      await chooseLocation(step % 2 === 0 ? 'Frankfurt' : 'Tokyo');
      await advanceClock(step * 100);
    }
    await advanceClock(5_000);

    expectStatus('Connected');
    expect(device.vpn.getRoute()).toEqual({ via: 'tunnel', hostname: TOKYO.hostname });
    expect(device.api.countRequests('POST /credential')).toBe(1);
  });

  it('of a setting end on the last value, with one new tunnel', async () => {
    const device = await createConnectedDevice({ platform, preferences: { blockTrackers: true } });
    await renderApp(device, '/settings');

    for (let step = 0; step < 10; step++) await pressControl(/^Block ads and trackers/, 'switch');
    await advanceClock(HANDSHAKE_MS);

    expect(device.vpn.dialledEndpoints.at(-1).username).toBe('user1+filter');
    expect(device.statusHistory.slice(2)).toEqual(['connected', 'connecting', 'connected']);
  });
});

it('reconnects when the tunnel drops on mobile data', async () => {
  const device = await createConnectedDevice({ platform, network: CELLULAR });
  await renderApp(device);

  await applyChange(() => device.vpn.dropTunnel());
  expectText('Attempt 1 of 3');
  await advanceClock(2_000 + HANDSHAKE_MS);

  expectStatus('Connected');
});

describe('after a relaunch with the tunnel up', () => {
  it('shows Connected with the original timer', async () => {
    const device = await createConnectedDevice({ platform });
    await advanceClock(125_000);

    await relaunchApp(device);

    expectStatus('Connected');
    expectText('00:02:05');
  });

  it('has one event per transition over five reconnections', async () => {
    const device = await createConnectedDevice({ platform });
    await relaunchApp(device);

    for (let cycle = 0; cycle < 5; cycle++) {
      await pressConnectButton();
      await pressConnectButton();
      await advanceClock(HANDSHAKE_MS);
    }

    const expectedCycle = ['disconnecting', 'disconnected', 'connecting', 'connected'];
    expect(device.statusHistory).toEqual(['connected', ...Array(5).fill(expectedCycle).flat()]);
  });
});

describe.each([
  ['Wi-Fi', createWifi('Cafe')],
  ['mobile data', CELLULAR],
])('when the gateway drops every packet on %s', (_, network) => {
  async function startConnecting() {
    const device = await createOnboardedDevice({ platform, network });
    device.vpn.getGatewayResponse = () => 'drop';
    await renderApp(device);
    await pressConnectButton();
  }

  it('cancels', async () => {
    await startConnecting();
    await advanceClock(5_000);

    await pressConnectButton();

    expectStatus('Disconnected');
  });

  it('says at 20 s that the network may block VPNs, and offers another location', async () => {
    await startConnecting();

    await advanceClock(20_000);
    expectText(/network may block VPNs/);
    await pressControl('Other location');

    expectText('Locations');
  });
});

it('explains a captive portal, offers a pause, and then reconnects', async () => {
  const device = await createConnectedDevice({ platform });
  await renderApp(device);
  device.vpn.getGatewayResponse = () => 'drop';
  await applyChange(() => device.setNetwork(createWifi('Hotel')));
  await advanceClock(40_000);
  expectText('This Wi-Fi may need a sign-in');

  await pressControl('Pause');
  await pressControl('5 minutes');
  device.vpn.getGatewayResponse = () => 'accept';
  await advanceClock(5 * 60_000 + HANDSHAKE_MS);

  expectStatus('Connected');
});

describe('with "Home" trusted', () => {
  const preferences = { autoConnectUntrusted: true, trustedSsids: ['Home'] };

  it.each([
    ['Cafe', 'Connected'],
    ['Home', 'Disconnected'],
  ])('joining %s leads to %s', async (ssid, expectedStatus) => {
    const device = await createOnboardedDevice({ platform, preferences, network: CELLULAR });
    await renderApp(device);

    await applyChange(() => device.setNetwork(createWifi(ssid)));
    await advanceClock(HANDSHAKE_MS);

    expectStatus(expectedStatus);
  });

  it('treats an unreadable SSID as untrusted', async () => {
    const device = await createOnboardedDevice({ platform, preferences });
    await renderApp(device);
    await applyChange(() => device.setNetwork({ type: 'wifi', ssid: null }));
    await advanceClock(HANDSHAKE_MS);

    await pressConnectButton();

    expectText('Auto-connect is on');
  });
});

it('keeps the countdown of a pause across a relaunch, and reconnects at its end', async () => {
  const device = await createConnectedDevice({ platform });
  await renderApp(device);
  await pressControl('Pause');
  await pressControl('5 minutes');
  await advanceClock(59_500);

  await relaunchApp(device);
  expectText(/^Resumes in \W?04:0[01]/);
  expectText('Your traffic is unprotected');
  await advanceClock(241_000 + HANDSHAKE_MS);

  expectStatus('Connected');
});

it('discards the late lookup of the previous location', async () => {
  const device = await createConnectedDevice({ platform });
  await renderApp(device);
  device.api.handlers['GET /geoip'] = () => {
    const result = device.api.lookUpAddress();
    const delayMs = result.serverId === FRANKFURT.id ? 0 : 8_000;
    return new Promise((resolve) => setTimeout(() => resolve(respondWithJson(result)), delayMs));
  };
  await advanceClock(3_000);

  await chooseLocation('Frankfurt');
  await advanceClock(10_000);
  await pressControl(/^Geo IP/);

  expectText('Germany');
  expectNoText('Canada');
});
