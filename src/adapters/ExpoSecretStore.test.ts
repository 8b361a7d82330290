import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { ExpoSecretStore } from './ExpoSecretStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const store = new ExpoSecretStore();

it('returns undefined for a missing secret', async () => {
  jest.mocked(getItemAsync).mockResolvedValue(null);
  expect(await store.get('key')).toBeUndefined();
});

it('does not report a keychain error as a missing secret', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));
  await expect(store.get('key')).rejects.toThrow();
});

it.each([
  [false, 'afterFirstUnlock'],
  [true, 'afterFirstUnlockThisDeviceOnly'],
])('writes a secret with isDeviceOnly %s as %s', async (isDeviceOnly, keychainAccessible) => {
  await store.set('key', 'value', { isDeviceOnly });
  expect(setItemAsync).toHaveBeenLastCalledWith('key', 'value', { keychainAccessible });
});
