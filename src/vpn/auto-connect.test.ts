import { CELLULAR, createWifi } from '../../test/fake-services';
import { HANDSHAKE_MS } from '../../test/fake-vpn-service';
import { PARIS, TORONTO } from '../../test/locations';
import { advanceTime, createOnboardedDevice } from '../../test/test-device';
import { removeTrustedNetwork, trustCurrentNetwork } from '../network/trusted-networks';

const AUTO_CONNECT = { autoConnectUntrusted: true, trustedSsids: ['Home'] };

async function createDeviceInCafe(preferences = {}) {
  const device = await createOnboardedDevice({ preferences: { ...AUTO_CONNECT, ...preferences } });
  await device.setNetwork(createWifi('Cafe'));
  await advanceTime(HANDSHAKE_MS);
  return device;
}

it('shows the tunnel that the system starts on untrusted Wi-Fi', async () => {
  const device = await createDeviceInCafe();

  expect(device.statusHistory).toEqual(['disconnected', 'connecting', 'connected']);
});

it('dials a free location while a locked one is selected', async () => {
  const device = await createDeviceInCafe({ selectedServerId: PARIS.id });

  expect(device.vpn.dialledEndpoints).toMatchObject([{ hostname: TORONTO.hostname }]);
});

it('does not restore the tunnel where the rule does not match', async () => {
  const device = await createDeviceInCafe();
  await device.setNetwork(CELLULAR);
  await advanceTime(HANDSHAKE_MS);

  device.vpn.dropTunnel();
  await advanceTime(60_000);

  expect(device.statusHistory.slice(-2)).toEqual(['connected', 'disconnected']);
});

it('connects when the current network is removed from the trusted list', async () => {
  const device = await createOnboardedDevice({ preferences: AUTO_CONNECT });

  removeTrustedNetwork(device.runtime.preferences, 'Home');
  await advanceTime(HANDSHAKE_MS);

  expect(device.connection.status).toBe('connected');
});

it('keeps the kill switch on the running tunnel when auto-connect is turned off', async () => {
  const device = await createDeviceInCafe();
  const reports = [];
  device.vpn.onStatus((status) => reports.push(status));

  await device.setPreferences({ autoConnectUntrusted: false });

  expect(device.vpn.profile.rules.connectOn).toBe('everyNetwork');
  expect(reports.filter(({ isBlockingEnforced }) => !isBlockingEnforced)).toEqual([]);
});

describe('Disconnect on untrusted Wi-Fi', () => {
  it('asks for a choice and keeps the tunnel', async () => {
    const device = await createDeviceInCafe();

    expect(device.actions.disconnect()).toEqual({ type: 'askAutoConnectChoice' });
    expect(device.connection.status).toBe('connected');
  });

  it('stays disconnected once the network is trusted', async () => {
    const device = await createDeviceInCafe();

    await trustCurrentNetwork(device.runtime);
    device.actions.disconnect();
    await advanceTime(60_000);

    expect(device.connection.status).toBe('disconnected');
  });

  it('stays disconnected once auto-connect is turned off', async () => {
    const device = await createDeviceInCafe();

    device.actions.turnOffAutoConnectAndDisconnect();
    await advanceTime(60_000);

    expect(device.connection.status).toBe('disconnected');
  });
});
