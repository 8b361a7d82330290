import type { TestRuntime } from './createTestRuntime';

/** Returns the stored JSON of every record and tombstone by key, for a comparison before and after an action. */
export function readStoredRecords({ ports }: TestRuntime) {
  return Object.fromEntries([...ports.keyValueStore.entries].filter(([key]) => key.startsWith('record/')));
}
