import { CELLULAR, createWifi, OFFLINE } from '../../test/fake-services';
import { HANDSHAKE_MS } from '../../test/fake-vpn-service';
import { TORONTO } from '../../test/locations';
import { advanceTime, createConnectedDevice, createOnboardedDevice } from '../../test/test-device';

const WITHOUT_KILL_SWITCH = { preferences: { killSwitch: false } };

describe('connecting', () => {
  it('goes through Connecting to Connected on the suggested location', async () => {
    const device = await createConnectedDevice();

    expect(device.statusHistory).toEqual(['disconnected', 'connecting', 'connected']);
    expect(device.vpn.dialledEndpoints).toMatchObject([{ hostname: TORONTO.hostname }]);
  });

  it('sends no HTTP request when a valid credential is stored', async () => {
    const device = await createOnboardedDevice();
    device.api.requests.length = 0;

    await device.connect();

    expect(device.api.requests).toEqual([]);
  });

  it('reports an unreachable gateway at 20 s', async () => {
    const device = await createOnboardedDevice();
    device.vpn.getGatewayResponse = () => 'drop';

    await device.actions.connect();
    await advanceTime(19_999);
    expect(device.connection.status).toBe('connecting');
    await advanceTime(1);

    expect(device.connection).toMatchObject({ status: 'error', error: 'unreachable' });
  });

  it('returns from Error to Connected when the system succeeds under the kill switch', async () => {
    const device = await createOnboardedDevice();
    device.vpn.getGatewayResponse = () => 'drop';
    await device.actions.connect();
    await advanceTime(20_000);

    device.vpn.getGatewayResponse = () => 'accept';
    await advanceTime(30_000);

    expect(device.statusHistory.slice(1)).toEqual(['connecting', 'error', 'connected']);
  });

  it('stops a timed-out attempt when the kill switch is off', async () => {
    const device = await createOnboardedDevice(WITHOUT_KILL_SWITCH);
    device.vpn.getGatewayResponse = () => 'drop';

    await device.actions.connect();
    await advanceTime(20_000);

    expect([device.connection.status, device.vpn.status.tunnel]).toEqual(['error', 'disconnected']);
  });

  it('reports a system error when the profile cannot be saved', async () => {
    const device = await createOnboardedDevice();
    device.vpn.failsOperations = true;

    await device.connect();

    expect(device.connection.error).toBe('system');
  });

  it('fails without a location when the list cannot be loaded', async () => {
    const device = await createOnboardedDevice({ network: OFFLINE });

    expect(await device.actions.connect()).toEqual({ type: 'failed', reason: 'noLocation' });
  });
});

describe('disconnecting', () => {
  it('goes through Disconnecting to Disconnected', async () => {
    const device = await createConnectedDevice();

    device.actions.disconnect();
    await advanceTime(60_000);

    expect(device.statusHistory.slice(-3)).toEqual(['connected', 'disconnecting', 'disconnected']);
  });

  it('turns the on-demand rules off before it stops the tunnel', async () => {
    const device = await createConnectedDevice();
    const rulesAtStop = [];
    device.vpn.onStatus(({ tunnel }) => {
      if (tunnel === 'disconnecting') rulesAtStop.push(device.vpn.profile.rules);
    });

    device.actions.disconnect();
    await advanceTime();

    expect(rulesAtStop).toMatchObject([{ connectOn: 'never', blockOutsideTunnel: false }]);
  });

  it('works offline', async () => {
    const device = await createConnectedDevice();
    await device.setNetwork(OFFLINE);

    device.actions.disconnect();
    await advanceTime();

    expect(device.connection.status).toBe('disconnected');
  });
});

describe('reconnecting', () => {
  it('makes three attempts, 2, 5 and 10 s apart, and then reports an error', async () => {
    const device = await createConnectedDevice(WITHOUT_KILL_SWITCH);
    const droppedAt = Date.now();
    const attemptTimes = [];
    jest.spyOn(device.vpn, 'connect').mockImplementation(async () => {
      attemptTimes.push(Date.now() - droppedAt);
    });

    device.vpn.dropTunnel();
    await advanceTime(60_000);

    expect(attemptTimes).toEqual([2_000, 7_000, 17_000]);
    expect(device.statusHistory.slice(-2)).toEqual(['reconnecting', 'error']);
  });

  it('restores a dropped tunnel when the kill switch is off', async () => {
    const device = await createConnectedDevice(WITHOUT_KILL_SWITCH);

    device.vpn.dropTunnel();
    await advanceTime(2_000 + HANDSHAKE_MS);

    expect(device.statusHistory.slice(-2)).toEqual(['reconnecting', 'connected']);
  });

  it('uses no attempts while offline', async () => {
    const device = await createConnectedDevice();

    await device.setNetwork(OFFLINE);
    await advanceTime(600_000);

    expect(device.connection).toMatchObject({ status: 'reconnecting', attemptCount: 0 });
  });

  it('shows Reconnecting when the network changes', async () => {
    const device = await createConnectedDevice();

    await device.setNetwork(CELLULAR);
    await advanceTime(HANDSHAKE_MS);

    expect(device.statusHistory.slice(-3)).toEqual(['connected', 'reconnecting', 'connected']);
  });

  it('returns to Connected when the tunnel survives a network change without an event', async () => {
    const device = await createConnectedDevice();

    device.runtime.network.setState(CELLULAR);
    await advanceTime(2_000);

    expect(device.statusHistory.slice(-2)).toEqual(['reconnecting', 'connected']);
    expect(device.vpn.dialledEndpoints).toHaveLength(1);
  });

  it('tries again after an error when another network is joined', async () => {
    const device = await createOnboardedDevice(WITHOUT_KILL_SWITCH);
    device.vpn.getGatewayResponse = () =>
      device.network.state.ssid === 'Home' ? 'drop' : 'accept';
    await device.actions.connect();
    await advanceTime(20_000);

    await device.setNetwork(createWifi('Cafe'));
    await advanceTime(2_000 + HANDSHAKE_MS);

    expect(device.statusHistory.slice(-3)).toEqual(['error', 'reconnecting', 'connected']);
  });
});
