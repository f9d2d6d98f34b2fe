import { millisecondsInDay } from 'date-fns/constants';

import { neverRespond, respondWithError } from '../../test/fake-api';
import { advanceTime, createConnectedDevice, createOnboardedDevice } from '../../test/test-device';

const WITHOUT_KILL_SWITCH = { preferences: { killSwitch: false } };

function skipDays(dayCount: number): void {
  jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
}

describe('renewal during a connect', () => {
  it('fetches one new credential after a refusal, and connects with it', async () => {
    const device = await createOnboardedDevice(WITHOUT_KILL_SWITCH);
    device.api.expiryByUsername.clear();

    await device.connect();
    await advanceTime(5_000);

    expect(device.statusHistory.slice(1)).toEqual(['connecting', 'connected']);
    expect(device.vpn.dialledEndpoints).toMatchObject([
      { username: 'user1' },
      { username: 'user2' },
    ]);
  });

  it('reports an authentication error after the second refusal', async () => {
    const device = await createOnboardedDevice(WITHOUT_KILL_SWITCH);
    device.vpn.getGatewayResponse = () => 'refuse';
    device.api.requests.length = 0;

    await device.connect();
    await advanceTime(60_000);

    expect(device.connection.error).toBe('authentication');
    expect(device.api.countRequests('POST /credential')).toBe(1);
  });

  it('replaces an expired credential before the kill switch blocks the API', async () => {
    const device = await createOnboardedDevice();
    skipDays(181);

    await device.connect();
    await advanceTime(5_000);

    expect(device.connection.status).toBe('connected');
    expect(device.vpn.dialledEndpoints).toMatchObject([{ username: 'user2' }]);
  });

  it('names the API as the cause when it refuses the renewal', async () => {
    const device = await createOnboardedDevice();
    skipDays(181);
    device.api.interceptor = () => respondWithError(503, 'service_unavailable');

    await device.connect();

    expect(device.connection.error).toBe('credentialUnavailable');
  });

  it('cancels at once while the request is pending', async () => {
    const device = await createOnboardedDevice();
    skipDays(181);
    device.api.interceptor = neverRespond;
    await device.connect();

    device.actions.disconnect();
    await advanceTime();
    expect(device.connection.status).toBe('disconnected');
    await advanceTime(60_000);

    expect(device.statusHistory.slice(1)).toEqual(['connecting', 'disconnecting', 'disconnected']);
  });
});

describe('renewal blocked by the kill switch', () => {
  async function createBlockedDevice() {
    const device = await createConnectedDevice();
    device.api.expiryByUsername.clear();
    device.vpn.dropTunnel();
    await advanceTime(60_000);
    return device;
  }

  it('keeps the kill switch and reports the cause', async () => {
    const device = await createBlockedDevice();

    expect(device.connection.error).toBe('renewalBlocked');
    expect(device.vpn.status.isBlockingEnforced).toBe(true);
  });

  it('renews and reconnects under the kill switch once the user agrees to lift it', async () => {
    const device = await createBlockedDevice();

    device.actions.renewWithoutKillSwitch();
    await advanceTime(5_000);

    expect(device.vpn.status).toMatchObject({ tunnel: 'connected', isBlockingEnforced: true });
  });

  it('restores the kill switch when the renewal still fails', async () => {
    const device = await createBlockedDevice();
    device.api.interceptor = neverRespond;

    device.actions.renewWithoutKillSwitch();
    await advanceTime(10_000);

    expect(device.connection.error).toBe('credentialUnavailable');
    expect(device.vpn.status.isBlockingEnforced).toBe(true);
  });

  it('restores the kill switch at launch when the app was closed during the renewal', async () => {
    const device = await createBlockedDevice();
    device.api.interceptor = neverRespond;
    device.actions.renewWithoutKillSwitch();
    await advanceTime();

    await device.launch();

    expect(device.vpn.status.isBlockingEnforced).toBe(true);
  });
});

describe('renewal in the background', () => {
  it('keeps a credential that is younger than 30 days', async () => {
    const device = await createOnboardedDevice();
    skipDays(29);

    await device.returnToForeground();

    expect(device.api.countRequests('POST /credential')).toBe(1);
  });

  it('saves the new credential in the profile without restarting the tunnel', async () => {
    const device = await createConnectedDevice();
    skipDays(31);

    await device.returnToForeground();

    expect(device.vpn.profile.endpoint.username).toBe('user2');
    expect(device.vpn.dialledEndpoints).toHaveLength(1);
  });

  it('names the credential in use, so that the server keeps it', async () => {
    const device = await createConnectedDevice();
    const bodies = [];
    device.api.handlers['POST /credential'] = async (request) => {
      bodies.push(await request.json());
      return respondWithError(503, 'service_unavailable');
    };
    skipDays(31);

    await device.returnToForeground();

    expect(bodies).toMatchObject([{ currentUsername: 'user1' }]);
  });

  it('postpones a renewal that would revoke the credential of the running tunnel', async () => {
    const device = await createConnectedDevice();
    skipDays(31);
    await device.returnToForeground();
    skipDays(31);

    await device.returnToForeground();

    expect(device.vpn.profile.endpoint.username).toBe('user2');
  });

  it('keeps a new credential when the device clock is 40 days ahead', async () => {
    const device = await createOnboardedDevice();
    device.api.clockOffsetMs = -40 * millisecondsInDay;
    skipDays(40);
    await device.returnToForeground();

    await device.returnToForeground();

    expect(device.vpn.profile.endpoint.username).toBe('user2');
  });

  it('replaces the credential of a device that the server deleted', async () => {
    const device = await createOnboardedDevice();
    device.api.tokensByDeviceId.clear();

    await device.launch();

    expect(device.vpn.profile.endpoint.username).toBe('user2');
  });
});
