import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../ports/KeyValueStore';

/** Relies on the operating system's file encryption: MMKV opened with a lost key reads as empty. */
export class MmkvKeyValueStore implements KeyValueStore {
  // Without `recover-on-error`, MMKV discards the whole file after a checksum failure.
  private readonly mmkv = createMMKV({ id: 'renday', recoveryStrategy: 'recover-on-error' });

  get(key: string): string | undefined {
    return this.mmkv.getString(key);
  }

  set(key: string, value: string): void {
    this.mmkv.set(key, value);
  }

  remove(key: string): void {
    this.mmkv.remove(key);
  }

  clear(): void {
    this.mmkv.clearAll();
  }

  listKeys(): string[] {
    return this.mmkv.getAllKeys();
  }
}
