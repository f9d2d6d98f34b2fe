import { CLIENT_ADDRESS, respondWithJson } from '../../test/fake-api';
import { CELLULAR, OFFLINE } from '../../test/fake-services';
import { TORONTO } from '../../test/locations';
import { advanceTime, createConnectedDevice, createOnboardedDevice } from '../../test/test-device';
import { getGeoIpQuery } from './geoip-query';
import { getProtection } from './protection';

function getResult({ runtime }) {
  return runtime.queryClient.getQueryData(getGeoIpQuery(runtime.api).queryKey);
}

it('has no result from before the connect, and looks up 3 s after it', async () => {
  const device = await createConnectedDevice();

  await advanceTime(2_999);
  expect(getResult(device)).toBeUndefined();
  await advanceTime(1);

  expect(getResult(device).serverId).toBe(TORONTO.id);
});

it('looks up 3 s after a disconnect', async () => {
  const device = await createConnectedDevice();
  await advanceTime(3_000);

  device.actions.disconnect();
  await advanceTime(3_000);

  expect(getResult(device).ip).toBe(CLIENT_ADDRESS);
});

it('discards the result when the network changes', async () => {
  const device = await createOnboardedDevice();
  expect(getResult(device).ip).toBe(CLIENT_ADDRESS);

  await device.setNetwork(CELLULAR);

  expect(getResult(device)).toBeUndefined();
});

it('sends every lookup over a new connection', async () => {
  const device = await createConnectedDevice();
  await advanceTime(3_000);

  const lookups = device.api.requests.filter(({ route }) => route === 'GET /geoip');

  expect(lookups.map(({ isOnNewConnection }) => isOnNewConnection)).toEqual([true, true]);
});

it('keeps no result from JSON of another shape', async () => {
  const device = await createConnectedDevice();
  device.api.interceptor = () => respondWithJson({ loginRequired: true });

  await advanceTime(3_000);

  expect(getResult(device)).toBeUndefined();
});

describe('protection', () => {
  const getLabel = (device) => getProtection(device.connection, getResult(device));

  it('follows the tunnel until a lookup has answered', async () => {
    expect(getLabel(await createConnectedDevice())).toBe('protected');
  });

  it('is exposed without a tunnel', async () => {
    expect(getLabel(await createOnboardedDevice())).toBe('exposed');
  });

  it('is exposed when the tunnel is up and the address is not our exit', async () => {
    const device = await createConnectedDevice();
    device.api.interceptor = () =>
      respondWithJson({ ...device.api.lookUpAddress(), serverId: null });

    await advanceTime(3_000);

    expect(getLabel(device)).toBe('exposed');
  });

  it('is waiting while the kill switch blocks traffic', async () => {
    const device = await createConnectedDevice();

    await device.setNetwork(OFFLINE);

    expect(getLabel(device)).toBe('waiting');
  });
});
