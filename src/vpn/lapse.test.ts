import { millisecondsInDay } from 'date-fns/constants';

import { respondWithError } from '../../test/fake-api';
import { HANDSHAKE_MS } from '../../test/fake-vpn-service';
import { FRANKFURT, PARIS, TORONTO } from '../../test/locations';
import { advanceTime, createConnectedDevice } from '../../test/test-device';

describe('a lapse', () => {
  const ON_PREMIUM = { isSubscribed: true, preferences: { selectedServerId: PARIS.id } };

  async function createLapsedDevice(options = ON_PREMIUM) {
    const device = await createConnectedDevice(options);
    device.api.isSubscribed = false;
    await device.refreshServerData();
    return device;
  }

  it('ends the premium tunnel and holds the kill switch', async () => {
    const device = await createLapsedDevice();

    await advanceTime(600_000);

    expect(device.connection.error).toBe('subscriptionLapsed');
    expect(device.vpn.getRoute()).toEqual({ via: 'none' });
  });

  it('is reported again after a relaunch', async () => {
    const device = await createLapsedDevice();
    await advanceTime(1_000);

    await device.launch();

    expect(device.connection.error).toBe('subscriptionLapsed');
  });

  it('is named as the cause when the gateway refuses first', async () => {
    const device = await createConnectedDevice(ON_PREMIUM);
    await device.setPreferences({ killSwitch: false });
    device.api.isSubscribed = false;

    device.vpn.dropTunnel();
    await advanceTime(60_000);

    expect(device.connection.error).toBe('subscriptionLapsed');
  });

  it('leaves a tunnel to a free location running', async () => {
    const device = await createLapsedDevice({
      isSubscribed: true,
      preferences: { selectedServerId: FRANKFURT.id },
    });

    expect(device.statusHistory).toEqual(['disconnected', 'connecting', 'connected']);
  });

  it('connects to a free location when the user chooses so', async () => {
    const device = await createLapsedDevice();

    await device.actions.connectTo(null);
    await advanceTime(HANDSHAKE_MS);

    expect(device.vpn.getRoute()).toEqual({ via: 'tunnel', hostname: TORONTO.hostname });
  });

  it('reconnects when the subscription is renewed', async () => {
    const device = await createLapsedDevice();
    device.api.isSubscribed = true;

    device.runtime.queryClient.setQueryData(['entitlement'], device.api.getEntitlement());
    await advanceTime(HANDSHAKE_MS);

    expect(device.connection).toMatchObject({ status: 'connected', isLocationLocked: false });
  });

  it('is not assumed from an old cache before its refresh has answered', async () => {
    const device = await createConnectedDevice(ON_PREMIUM);
    jest.setSystemTime(Date.now() + 8 * millisecondsInDay);

    await device.launch();

    expect(device.statusHistory).toEqual(['connected']);
  });

  it('is not assumed when the API has not answered for more than 7 days', async () => {
    const device = await createConnectedDevice(ON_PREMIUM);
    jest.setSystemTime(Date.now() + 8 * millisecondsInDay);
    device.api.interceptor = () => respondWithError(503, 'service_unavailable');

    await device.launch();

    expect(device.statusHistory).toEqual(['connected']);
  });

  it('is named as the cause after a known end date while the kill switch blocks the API', async () => {
    const device = await createConnectedDevice(ON_PREMIUM);
    const expiresAt = new Date(Date.now() + millisecondsInDay).toISOString();
    const cancelled = { ...device.api.getEntitlement(), expiresAt, willRenew: false };
    device.runtime.queryClient.setQueryData(['entitlement'], cancelled);
    await advanceTime(1_000);
    device.quit();
    jest.setSystemTime(Date.parse(expiresAt));
    device.api.isSubscribed = false;
    device.vpn.dropTunnel();

    await device.launch();
    await advanceTime(60_000);

    expect(device.connection.error).toBe('subscriptionLapsed');
  });

  it('reconnects when the gateway accepts a subscription renewed outside the app', async () => {
    const device = await createLapsedDevice();

    device.api.isSubscribed = true;
    await advanceTime(10_000);

    expect(device.connection).toMatchObject({ status: 'connected', isLocationLocked: false });
  });

  describe('with a gateway that still accepts', () => {
    async function createRefundedDevice() {
      const device = await createConnectedDevice(ON_PREMIUM);
      device.vpn.getGatewayResponse = () => 'accept';
      device.api.isSubscribed = false;
      await device.refreshServerData();
      return device;
    }

    it('never returns to Connected', async () => {
      const device = await createRefundedDevice();

      await advanceTime(60_000);

      expect(device.statusHistory).toEqual(['disconnected', 'connecting', 'connected', 'error']);
    });

    it('ends the tunnel that the on-demand rules restart', async () => {
      const device = await createRefundedDevice();
      await advanceTime(HANDSHAKE_MS);
      expect(device.vpn.getRoute().via).toBe('tunnel');
      device.vpn.getGatewayResponse = () => 'refuse';

      await advanceTime(5_000);

      expect(device.vpn.getRoute().via).toBe('none');
    });
  });
});
