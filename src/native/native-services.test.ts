import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createNativeServices } from './native-services';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.example' } } }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => {
  requireNativeModule.mockClear();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example/';
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'AppStoreBilling'],
  ['android', 'PlayBilling'],
])('on %s loads only the VPN module and %s', (platform, billingModule) => {
  jest.replaceProperty(Platform, 'OS', platform);

  createNativeServices();

  expect(requireNativeModule.mock.calls).toEqual([['Ikev2Vpn'], [billingModule]]);
});

it('removes the trailing slash of the API URL', () => {
  expect(createNativeServices().apiUrl).toBe('https://api.example');
});

it('names EXPO_PUBLIC_API_URL when it is missing', () => {
  delete process.env.EXPO_PUBLIC_API_URL;

  expect(createNativeServices).toThrow('EXPO_PUBLIC_API_URL');
});
