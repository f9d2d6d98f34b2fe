import { createWifi, OFFLINE } from '../../test/fake-services';
import { HANDSHAKE_MS } from '../../test/fake-vpn-service';
import { FRANKFURT, LOCATIONS, NEW_YORK, PARIS, TORONTO } from '../../test/locations';
import { advanceTime, createConnectedDevice, createOnboardedDevice } from '../../test/test-device';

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

    await device.refreshServerData();

    expect(device.vpn.dialledEndpoints).toMatchObject([{ hostname: NEW_YORK.hostname }]);
  });

  it('returns to the previous location when the new one leaves the list during the switch', async () => {
    const device = await createConnectedDevice();
    const disconnect = device.vpn.disconnect.bind(device.vpn);
    jest.spyOn(device.vpn, 'disconnect').mockImplementationOnce(() => {
      device.runtime.queryClient.setQueryData(['locations'], [TORONTO]);
      return disconnect();
    });

    device.actions.selectLocation(FRANKFURT.id);
    await advanceTime(HANDSHAKE_MS);

    expect(device.vpn.getRoute()).toEqual({ via: 'tunnel', hostname: TORONTO.hostname });
  });

  it('moves to the suggested location when its own leaves the list', async () => {
    const device = await createConnectedDevice({ preferences: { selectedServerId: FRANKFURT.id } });
    device.api.locations = LOCATIONS.filter((location) => location !== FRANKFURT);

    await device.refreshServerData();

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
