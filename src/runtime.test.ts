import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { neverRespond, respondWithJson, respondWithPortalPage } from '../test/fake-api';
import { OFFLINE } from '../test/fake-services';
import { FRANKFURT, LOCATIONS } from '../test/locations';
import {
  advanceTime,
  createConnectedDevice,
  createOnboardedDevice,
  TestDevice,
} from '../test/test-device';
import { DEFAULT_PREFERENCES } from './preferences/preferences';
import { STORAGE_VERSION } from './storage/persisted-store';
import { getLocationSelection } from './stores';

async function dumpStorage(device: TestDevice): Promise<string> {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([...items, ...device.secureStorage.items]);
}

describe('launch', () => {
  it('contacts no server before onboarding is done', async () => {
    const device = new TestDevice();
    await device.launch();
    await device.returnToForeground();
    await advanceTime(60_000);
    expect(device.api.requests).toEqual([]);

    await device.actions.completeOnboarding();
    await advanceTime();

    expect(device.api.countRequests('POST /devices')).toBe(1);
  });

  it('has the cached locations and entitlement while no request is answered', async () => {
    const device = await createOnboardedDevice({ isSubscribed: true });
    device.api.interceptor = neverRespond;

    await device.launch();

    expect(getLocationSelection(device.runtime)).toMatchObject({
      locations: LOCATIONS,
      isEntitled: true,
    });
  });

  it('refreshes the entitlement', async () => {
    const device = await createOnboardedDevice();
    device.api.isSubscribed = true;

    await device.launch();

    expect(getLocationSelection(device.runtime).isEntitled).toBe(true);
  });

  it.each([
    ['a captive portal page', respondWithPortalPage],
    ['JSON of another shape', () => respondWithJson({ loginRequired: true })],
  ])('keeps the cache for the next launch after %s', async (_, interceptor) => {
    const device = await createOnboardedDevice();
    device.api.interceptor = interceptor;
    await device.launch();
    await advanceTime(2_000);

    await device.launch();

    expect(getLocationSelection(device.runtime).locations).toEqual(LOCATIONS);
  });

  it('marks each stored value with the storage version', async () => {
    await createConnectedDevice();

    const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    // The query cache calls its version `buster`.
    const values = items.map(([, text]) => JSON.parse(text));
    const versions = values.map(({ version, buster }) => version ?? Number(buster));
    expect(new Set(versions)).toEqual(new Set([STORAGE_VERSION]));
  });

  it('keeps the VPN password out of AsyncStorage', async () => {
    const device = await createConnectedDevice();
    const { password } = device.vpn.profile.endpoint;
    expect(await dumpStorage(device)).toContain(password);

    device.secureStorage.items.clear();

    expect(await dumpStorage(device)).not.toContain(password);
  });
});

it.each([
  ['background', 1],
  ['inactive', 0],
])('returning from %s makes %i requests for a stale list', async (appState, expectedCount) => {
  const device = await createOnboardedDevice();
  const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  reportAppState('active');
  await advanceTime(61_000);
  device.api.requests.length = 0;

  reportAppState(appState);
  reportAppState('active');
  await advanceTime();

  expect(device.api.countRequests('GET /servers')).toBe(expectedCount);
});

describe.each([
  '',
  '{"state":',
  'null',
  '[]',
  '{"state":7,"version":1}',
  '{"state":{},"version":99}',
])('corrupt value %j', (corruptValue) => {
  it('in every key leaves the kill switch and the tunnel in place', async () => {
    const device = await createConnectedDevice();
    device.quit();
    for (const key of await AsyncStorage.getAllKeys())
      await AsyncStorage.setItem(key, corruptValue);
    for (const key of device.secureStorage.items.keys()) {
      device.secureStorage.items.set(key, corruptValue);
    }

    await device.launch();

    expect(device.connection.status).toBe('connected');
    expect(device.vpn.status.isBlockingEnforced).toBe(true);
  });
});

describe('damaged storage', () => {
  it('resets only the invalid preference', async () => {
    const state = { killSwitch: 'no', language: 'ja' };
    await AsyncStorage.setItem('preferences', JSON.stringify({ state, version: 1 }));
    const device = new TestDevice();

    await device.launch();

    expect(device.runtime.preferences.getState()).toEqual({
      ...DEFAULT_PREFERENCES,
      language: 'ja',
    });
  });

  it('discards a cached list with an invalid entry', async () => {
    const device = await createOnboardedDevice();
    await device.setNetwork(OFFLINE);
    const cache = await AsyncStorage.getItem('queries');
    await AsyncStorage.setItem('queries', cache.replace('"region":"EU"', '"region":null'));

    await device.launch();

    expect(getLocationSelection(device.runtime).locations).toEqual([]);
  });

  it('connects after the keychain lost its items', async () => {
    const device = await createOnboardedDevice();
    device.secureStorage.items.clear();
    await device.launch();

    await device.connect();

    expect(device.connection.status).toBe('connected');
  });

  it('keeps the identity through a launch with a locked keychain', async () => {
    const device = await createOnboardedDevice();
    const { identity } = device.runtime.identityStore.getState();
    const getItem = jest.spyOn(device.secureStorage, 'getItem');
    getItem.mockRejectedValue(new Error('The keychain is locked'));
    await expect(device.launch()).rejects.toThrow('The keychain is locked');
    getItem.mockRestore();

    await device.launch();

    expect(device.runtime.identityStore.getState().identity).toEqual(identity);
  });
});

describe('resetDevice', () => {
  it('removes the tunnel before it calls the server', async () => {
    const device = await createConnectedDevice();
    const routes = [];

    await device.runtime.resetDevice(async () => routes.push(device.vpn.getRoute().via));

    expect(routes).toEqual(['direct']);
    expect(device.vpn.profile).toBeNull();
  });

  it('erases the identity, the credential and the history from storage', async () => {
    const preferences = { selectedServerId: FRANKFURT.id, trustedSsids: ['Cafe'] };
    const device = await createConnectedDevice({ isSubscribed: true, preferences });
    const { deviceId, password } = device.runtime.credentialStore.getState().credential;
    const markers = [deviceId, password, FRANKFURT.id, 'Cafe', 'duskway.plus'];
    const findMarkers = (dump) => markers.filter((marker) => dump.includes(marker));
    expect(findMarkers(await dumpStorage(device))).toEqual(markers);

    await device.runtime.resetDevice(async () => {});
    await advanceTime(60_000);

    expect(findMarkers(await dumpStorage(device))).toEqual([]);
  });

  it('registers a new deviceId only after the next onboarding', async () => {
    const device = await createConnectedDevice();
    await device.runtime.resetDevice(async () => {});
    await advanceTime(60_000);
    expect(device.api.tokensByDeviceId.size).toBe(1);

    await device.actions.completeOnboarding();
    await advanceTime();

    expect(device.api.tokensByDeviceId.size).toBe(2);
  });

  it('keeps the identity when the server call fails', async () => {
    const device = await createConnectedDevice();
    const { identity } = device.runtime.identityStore.getState();

    const reset = device.runtime.resetDevice(() => Promise.reject(new Error('unreachable')));

    await expect(reset).rejects.toThrow('unreachable');
    expect(device.runtime.identityStore.getState().identity).toBe(identity);
  });
});
