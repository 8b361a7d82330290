import type { StoredRecord } from '../../domain/record';
import type { Instant } from '../../lib/dates';
import { yieldToEventLoop } from '../../lib/slices';
import type { RecordOf } from '../../storage/collections';
import type { Reconciler } from '../reconcile/reconciler';
import type { Runtime } from '../runtime';
import { getTombstoneCutoff } from '../storage.service';
import { getSyncLagMs } from '../sync/syncState';

/** Both are grouped by `medId`. */
const HISTORY_COLLECTIONS = ['doseEvent', 'archivedRegimen'] as const;
const PURGE_BATCH_SIZE = 100;

type HistoryCollection = (typeof HISTORY_COLLECTIONS)[number];

/** Returns `undefined` for a medication that exists, and for one that sync has not delivered yet. */
function getDeletionTime({ records }: Runtime, medId: string): Instant | undefined {
  if (records.get('medication', medId)) return undefined;
  return records.getVersionOrMarker('medication', medId)?.deletedAt ?? undefined;
}

export function belongsToDeletedMedication(runtime: Runtime, record: StoredRecord): boolean {
  return 'medId' in record && getDeletionTime(runtime, String(record.medId)) !== undefined;
}

/** Measured at the last sync, because another device can have undone the deletion since then. */
function hasDeletionExpired(runtime: Runtime, medId: string): boolean {
  const deletedAt = getDeletionTime(runtime, medId);
  if (deletedAt === undefined) return false;
  return Date.parse(deletedAt) <= Date.parse(getTombstoneCutoff(runtime)) - getSyncLagMs(runtime);
}

/**
 * With sync off, another device can have restored the medication unnoticed. A deletion marker would then erase
 * that device's history when sync is turned on, so none is written.
 */
function removeHistoryRecord(
  { records, changeQueues }: Runtime,
  name: HistoryCollection,
  record: RecordOf<HistoryCollection>,
): void {
  if (changeQueues.isEnabled('sync')) {
    records.delete(name, record.id);
    records.purge(name, record.id);
  } else {
    records.discard(name, record);
  }
}

/**
 * Deleting a medication writes only its tombstone, so that Undo or a later edit on another device restores the
 * whole history. This removes the history when that tombstone expires.
 */
export async function purgeDeletedHistory(runtime: Runtime): Promise<void> {
  const { records, changes } = runtime;
  for (const name of HISTORY_COLLECTIONS) {
    for (const medId of records.listGroups(name)) {
      while (hasDeletionExpired(runtime, medId)) {
        const batch = records.list(name, { group: medId, limit: PURGE_BATCH_SIZE });
        if (batch.length === 0) break;
        changes.runBatch(() => batch.forEach((record) => removeHistoryRecord(runtime, name, record)));
        await yieldToEventLoop();
      }
    }
  }
}

export const deletedHistoryReconciler: Reconciler = {
  name: 'deletedHistory',
  topics: [],
  reconcile: purgeDeletedHistory,
};
