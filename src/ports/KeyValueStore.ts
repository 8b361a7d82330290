/** Synchronous string storage with no transactions. `set` throws when the disk is full. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  clear(): void;
  /** Copies every key, so its cost grows with the history. */
  listKeys(): string[];
}
