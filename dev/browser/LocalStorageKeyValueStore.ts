import { InMemoryKeyValueStore } from '../fakes/InMemoryKeyValueStore';

const KEY_PREFIX = 'renday/';

function readEntries(): Map<string, string> {
  const storedEntries = Object.entries<string>(localStorage).filter(([key]) => key.startsWith(KEY_PREFIX));
  return new Map(storedEntries.map(([key, value]) => [key.slice(KEY_PREFIX.length), value]));
}

/** Keeps the preview's data across a reload. */
export class LocalStorageKeyValueStore extends InMemoryKeyValueStore {
  constructor() {
    super(readEntries());
  }

  override set(key: string, value: string): void {
    super.set(key, value);
    localStorage.setItem(KEY_PREFIX + key, value);
  }

  override remove(key: string): void {
    super.remove(key);
    localStorage.removeItem(KEY_PREFIX + key);
  }
}
