import { OFFLINE } from '../../test/fake-services';
import { HANDSHAKE_MS } from '../../test/fake-vpn-service';
import { advanceTime, createConnectedDevice } from '../../test/test-device';

const PAUSE_MS = 5 * 60_000;

async function createPausedDevice(options = {}) {
  const device = await createConnectedDevice(options);
  device.actions.pause(5);
  await advanceTime();
  return device;
}

it('lets traffic out on untrusted Wi-Fi until the deadline', async () => {
  const device = await createPausedDevice({ preferences: { autoConnectUntrusted: true } });

  await advanceTime(PAUSE_MS - 1);

  expect(device.vpn.getRoute()).toEqual({ via: 'direct' });
});

it.each(['ios', 'android'])('reconnects once at the deadline on %s', async (platform) => {
  const device = await createPausedDevice({ platform });

  await advanceTime(PAUSE_MS + HANDSHAKE_MS);

  expect(device.connection).toMatchObject({ status: 'connected', pausedUntil: null });
  expect(device.vpn.dialledEndpoints).toHaveLength(2);
});

it('restores the kill switch at the deadline while offline', async () => {
  const device = await createPausedDevice();
  await device.setNetwork(OFFLINE);

  await advanceTime(PAUSE_MS);

  expect(device.connection.status).toBe('reconnecting');
  expect(device.vpn.status.isBlockingEnforced).toBe(true);
});

it('reconnects at launch when the deadline passed while the app was closed', async () => {
  const device = await createPausedDevice();
  device.quit();
  await advanceTime(PAUSE_MS * 2);

  await device.launch();
  await advanceTime(HANDSHAKE_MS);

  expect(device.connection.status).toBe('connected');
});

it('reconnects in the foreground when the timer was suspended past the deadline', async () => {
  const device = await createPausedDevice();
  jest.setSystemTime(Date.now() + PAUSE_MS);

  await device.returnToForeground();

  expect(device.connection.status).toBe('connecting');
});

it('resumes on Android while the app is closed', async () => {
  const device = await createPausedDevice({ platform: 'android' });
  device.quit();

  await advanceTime(PAUSE_MS + HANDSHAKE_MS);

  expect(device.vpn.status.tunnel).toBe('connected');
});

it.each(['ios', 'android'])('does not resume after Disconnect on %s', async (platform) => {
  const device = await createPausedDevice({ platform });

  device.actions.disconnect();
  await advanceTime(PAUSE_MS * 2);

  expect(device.vpn.status.tunnel).toBe('disconnected');
});

describe('notification', () => {
  it('is scheduled for the deadline where the system cannot resume', async () => {
    const device = await createPausedDevice();

    expect(device.notifications.scheduled.get('pauseEnded').at).toBe(Date.now() + PAUSE_MS);
  });

  it('is not scheduled where the system resumes', async () => {
    const device = await createPausedDevice({ platform: 'android' });

    expect(device.notifications.scheduled.has('pauseEnded')).toBe(false);
  });

  it('is cancelled when the user resumes early', async () => {
    const device = await createPausedDevice();

    await device.connect();

    expect(device.notifications.scheduled.has('pauseEnded')).toBe(false);
  });
});
