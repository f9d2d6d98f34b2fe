import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores a secret so that no backup moves it to another phone', async () => {
  await secureStorage.setItem('credential', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('credential', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
