import { CELLULAR, createWifi } from '../../test/fake-services';
import { createOnboardedDevice } from '../../test/test-device';
import { trustCurrentNetwork } from './trusted-networks';

async function createDeviceWithUnreadableSsid() {
  const device = await createOnboardedDevice();
  device.network.isSsidReadable = false;
  await device.setNetwork(createWifi('Cafe'));
  return device;
}

it('lists a network once when it is trusted twice', async () => {
  const { runtime } = await createOnboardedDevice();

  await trustCurrentNetwork(runtime);
  await trustCurrentNetwork(runtime);

  expect(runtime.preferences.getState().trustedSsids).toEqual(['Home']);
});

it('asks for the permission when the SSID is withheld', async () => {
  const { runtime } = await createDeviceWithUnreadableSsid();

  await trustCurrentNetwork(runtime);

  expect(runtime.preferences.getState().trustedSsids).toEqual(['Cafe']);
});

it('reports an unreadable SSID when the permission is denied', async () => {
  const device = await createDeviceWithUnreadableSsid();
  device.network.grantsSsidPermission = false;

  expect(await trustCurrentNetwork(device.runtime)).toBe('ssidUnreadable');
});

it('refuses to trust mobile data', async () => {
  const { runtime } = await createOnboardedDevice({ network: CELLULAR });

  expect(await trustCurrentNetwork(runtime)).toBe('notOnWifi');
});
