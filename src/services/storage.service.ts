import { DAY_MS, type Instant } from '../lib/dates';
import { COLLECTION_NAMES } from '../storage/collections';
import type { DeviceValue } from '../storage/DeviceState';
import { migrateStore } from '../storage/migrations';
import { getNow } from './clock.service';
import type { Reconciler } from './reconcile/reconciler';
import type { Runtime } from './runtime';

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

/** Counts the records that failed validation when they were read in this session. */
export function countUnreadableRecords(runtime: Runtime): number {
  COLLECTION_NAMES.forEach((name) => runtime.changes.markRead(name));
  return runtime.records.countUnreadable();
}

/** A record deleted at or before this instant can no longer be restored. */
export function getTombstoneCutoff(runtime: Runtime): Instant {
  return new Date(getNow(runtime).getTime() - TOMBSTONE_RETENTION_MS).toISOString();
}

/** Removes tombstones older than 30 days. It waits while sync has changes to push, which may include them. */
export function purgeTombstones(runtime: Runtime): void {
  const { records, changeQueues } = runtime;
  if (changeQueues.get('sync').getLength() > 0) return;

  const cutoff = getTombstoneCutoff(runtime);
  const queue = changeQueues.get('tombstones');
  for (const { name, id, sequence } of queue.peek()) {
    const deletedAt = records.getVersion(name, id)?.deletedAt;
    if (deletedAt && deletedAt > cutoff) return;
    if (deletedAt) records.purge(name, id);
    queue.acknowledge(sequence);
  }
}

export const tombstoneReconciler: Reconciler = {
  name: 'tombstones',
  topics: [],
  reconcile: async (runtime) => purgeTombstones(runtime),
};

/** Removes every record and device value except `keptValues`, and writes no tombstones. */
export function eraseStorage(runtime: Runtime, keptValues: readonly DeviceValue<unknown>[]): void {
  const { ports, records, deviceState, changes } = runtime;
  const kept = keptValues.map((definition) => ({ definition, value: deviceState.get(definition) }));
  changes.runBatch(() => {
    ports.keyValueStore.clear();
    records.clearCache();
    deviceState.clearCache();
    changes.markAllChanged();
    migrateStore(ports.keyValueStore);
    kept.forEach(({ definition, value }) => deviceState.set(definition, value));
  });
}
