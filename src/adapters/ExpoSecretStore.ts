import {
  AFTER_FIRST_UNLOCK,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecretStore } from '../ports/SecretStore';

export class ExpoSecretStore implements SecretStore {
  async get(key: string): Promise<string | undefined> {
    return (await getItemAsync(key)) ?? undefined;
  }

  /** The default accessibility would fail in a notification handler while the phone is locked. */
  set(key: string, value: string, options?: { isDeviceOnly: boolean }): Promise<void> {
    return setItemAsync(key, value, {
      keychainAccessible: options?.isDeviceOnly ? AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY : AFTER_FIRST_UNLOCK,
    });
  }

  remove(key: string): Promise<void> {
    return deleteItemAsync(key);
  }
}
