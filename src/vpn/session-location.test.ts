import { millisecondsInDay } from 'date-fns/constants';

import { respondWithError } from '../../test/fake-api';
import { createWifi, OFFLINE } from '../../test/fake-services';
import { HANDSHAKE_MS } from '../../test/fake-vpn-service';
import { FRANKFURT, LOCATIONS, NEW_YORK, PARIS, TORONTO } from '../../test/locations';
import { advanceTime, createConnectedDevice, createOnboardedDevice } from '../../test/test-device';

async function refreshServerData(device) {
  await advanceTime(61_000);
  await device.returnToForeground();
  await advanceTime(HANDSHAKE_MS);
}

describe('switching', () => {
  it('keeps blocking between the two tunnels', async () => {
    const device = await createConnectedDevice();
    const routes = [];
    device.vpn.onStatus(() => routes.push(device.vpn.getRoute().via));

    device.actions.selectLocation(FRANKFURT.id);
    await advanceTime(HANDSHAKE_MS);

    expect(new Set(routes)).toEqual(new Set(['none', 'tunnel']));
  });

  it('exposes traffic between the two tunnels without the kill switch', async () => {
    const device = await createConnectedDevice({ preferences: { killSwitch: false } });

    device.actions.selectLocation(FRANKFURT.id);
    await advanceTime();

    expect(device.vpn.getRoute().via).toBe('direct');
  });

  it('keeps the tunnel when its own location is selected', async () => {
    const device = await createConnectedDevice();

    device.actions.selectLocation(TORONTO.id);
    await advanceTime(HANDSHAKE_MS);

    expect(device.vpn.dialledEndpoints).toHaveLength(1);
  });

  it('dials a location chosen offline when the network returns', async () => {
    const device = await createConnectedDevice();
    await device.setNetwork(OFFLINE);
    device.actions.selectLocation(FRANKFURT.id);
    await advanceTime(60_000);

    await device.setNetwork(createWifi('Home'));
    await advanceTime(HANDSHAKE_MS);

    expect(device.vpn.getRoute()).toEqual({ via: 'tunnel', hostname: FRANKFURT.hostname });
  });

  it('keeps the tunnel when a change of load moves the suggestion', async () => {
    const device = await createConnectedDevice({ isSubscribed: true });
    device.api.locations = [{ ...NEW_YORK, load: 99 }, TORONTO];

    await refreshServerData(device);

    expect(device.vpn.dialledEndpoints).toMatchObject([{ hostname: NEW_YORK.hostname }]);
  });

  it('moves to the suggested location when its own leaves the list', async () => {
    const device = await createConnectedDevice({ preferences: { selectedServerId: FRANKFURT.id } });
    device.api.locations = LOCATIONS.filter((location) => location !== FRANKFURT);

    await refreshServerData(device);

    expect(device.vpn.getRoute()).toEqual({ via: 'tunnel', hostname: TORONTO.hostname });
  });
});

describe('premium lock', () => {
  it('asks for the Paywall on Connect and starts no tunnel', async () => {
    const device = await createOnboardedDevice({ preferences: { selectedServerId: PARIS.id } });

    const result = await device.actions.connect();
    await advanceTime(HANDSHAKE_MS);

    expect(result).toEqual({ type: 'openPaywall', locationId: PARIS.id });
    expect(device.vpn.dialledEndpoints).toEqual([]);
  });

  it('asks for the Paywall on a switch and keeps the tunnel', async () => {
    const device = await createConnectedDevice();

    const result = device.actions.selectLocation(PARIS.id);

    expect(result).toEqual({ type: 'openPaywall', locationId: PARIS.id });
    expect(device.connection).toMatchObject({ status: 'connected', location: TORONTO });
  });

  it('connects to the location after a purchase', async () => {
    const device = await createOnboardedDevice();
    device.api.isSubscribed = true;
    device.runtime.queryClient.setQueryData(['entitlement'], device.api.getEntitlement());

    await device.actions.connectTo(PARIS.id);
    await advanceTime(HANDSHAKE_MS);

    expect(device.vpn.getRoute()).toEqual({ via: 'tunnel', hostname: PARIS.hostname });
  });
});

describe('lapse', () => {
  const ON_PREMIUM = { isSubscribed: true, preferences: { selectedServerId: PARIS.id } };

  async function createLapsedDevice(options = ON_PREMIUM) {
    const device = await createConnectedDevice(options);
    device.api.isSubscribed = false;
    await refreshServerData(device);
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

  it('is assumed when the API has not answered for more than 7 days', async () => {
    const device = await createConnectedDevice(ON_PREMIUM);
    jest.setSystemTime(Date.now() + 8 * millisecondsInDay);
    device.api.interceptor = () => respondWithError(503, 'service_unavailable');

    await device.launch();

    expect(device.connection.isLocationLocked).toBe(true);
  });
});
