import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secureTokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

it('returns the token that was set', async () => {
  await secureTokenStore.setToken('token-1');

  expect(await secureTokenStore.getToken()).toBe('token-1');
});

it('returns null after the token is deleted', async () => {
  await secureTokenStore.setToken('token-1');
  await secureTokenStore.deleteToken();

  expect(await secureTokenStore.getToken()).toBeNull();
});

it('restricts the keychain item to this device', async () => {
  await secureTokenStore.setToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
