import NetInfo from '@react-native-community/netinfo';
import { EventEmitter } from 'expo';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { createNetworkService } from './network';

// NetInfo's JavaScript runs unchanged, so that its reachability probe is under test too.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const { ACCESS_BACKGROUND_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

function createService(linkType, details = { ssid: 'Cafe' }) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
    details,
  });
  const module = Object.assign(new EventEmitter(), { getLinkType: jest.fn(async () => linkType) });
  return { module, network: createNetworkService(module) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('reports the SSID on Wi-Fi', async () => {
  const { network } = createService('wifi');

  expect(await network.getState()).toEqual({ type: 'wifi', ssid: 'Cafe' });
});

it('reports a withheld SSID as null', async () => {
  const { network } = createService('wifi', {});

  expect(await network.getState()).toEqual({ type: 'wifi', ssid: null });
});

it.each(['cellular', 'none'])(
  'reports the physical link %s whatever NetInfo says',
  async (type) => {
    const { network } = createService(type);

    expect(await network.getState()).toEqual({ type, ssid: null });
  },
);

it('sends no reachability probe, unlike NetInfo with its defaults', async () => {
  const { network } = createService('wifi');

  await network.getState();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetch).not.toHaveBeenCalled();

  NetInfo.configure({});
  await network.getState();
  expect(fetch).toHaveBeenCalled();
});

it('discards a slow read that a newer link change superseded', async () => {
  const { module, network } = createService('cellular');
  const slowRead = Promise.withResolvers();
  module.getLinkType.mockReturnValueOnce(slowRead.promise);
  const listener = jest.fn();
  network.onChange(listener);

  module.emit('onLinkChange');
  module.emit('onLinkChange');
  slowRead.resolve('wifi');
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[{ type: 'cellular', ssid: null }]]);
});

it.each([
  { fine: 'granted', background: 'granted', expected: true },
  { fine: 'granted', background: 'denied', expected: false },
  { fine: 'denied', background: 'granted', expected: false },
])(
  'resolves to $expected on Android with fine location $fine and background location $background',
  async ({ fine, background, expected }) => {
    const { network } = createService('wifi');
    jest.replaceProperty(Platform, 'OS', 'android');
    const results = { [ACCESS_FINE_LOCATION]: fine, [ACCESS_BACKGROUND_LOCATION]: background };
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(results);
    jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async (name) => results[name]);

    expect(await network.requestSsidPermission()).toBe(expected);
  },
);
