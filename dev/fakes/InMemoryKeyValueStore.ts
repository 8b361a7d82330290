import type { KeyValueStore } from '../../src/ports/KeyValueStore';

export class InMemoryKeyValueStore implements KeyValueStore {
  /** After this many more writes, `set` throws as it does on a full disk. */
  remainingWriteCount = Infinity;
  writtenByteCount = 0;

  constructor(readonly entries = new Map<string, string>()) {}

  get(key: string): string | undefined {
    return this.entries.get(key);
  }

  set(key: string, value: string): void {
    if (this.remainingWriteCount <= 0) throw new Error(`set(${key}) failed: no space left on device`);
    this.remainingWriteCount -= 1;
    this.writtenByteCount += key.length + value.length;
    this.entries.set(key, value);
  }

  remove(key: string): void {
    this.entries.delete(key);
  }

  clear(): void {
    this.listKeys().forEach((key) => this.remove(key));
  }

  listKeys(): string[] {
    return [...this.entries.keys()];
  }
}
