import { z } from 'zod';

import { isWinningVersion } from '../lastWriteWins';
import { recordSchema, type StoredRecord } from '../record';

/** Keeps unknown collections and fields, so that compaction drops nothing. */
export const syncRecordSchema = z.object({ collection: z.string(), record: recordSchema.loose() });

export interface SyncRecord {
  collection: string;
  record: StoredRecord;
}

/** A deletion leaves the phone as an id and a time, without the fields that its tombstone keeps for Undo. */
export function toSyncRecord(collection: string, record: StoredRecord): SyncRecord {
  const { id, updatedAt, deletedAt } = record;
  return { collection, record: deletedAt === null ? record : { id, updatedAt, deletedAt: updatedAt } };
}

/** Holds the winning version of each record that was added. */
export class WinningVersions {
  private readonly versions = new Map<string, SyncRecord>();

  add(syncRecord: SyncRecord): void {
    const { collection, record } = syncRecord;
    if (this.isWinner(syncRecord)) this.versions.set(`${collection}/${record.id}`, syncRecord);
  }

  addAll(syncRecords: readonly SyncRecord[]): void {
    syncRecords.forEach((syncRecord) => this.add(syncRecord));
  }

  isWinner({ collection, record }: SyncRecord): boolean {
    return isWinningVersion(collection, record, this.versions.get(`${collection}/${record.id}`)?.record);
  }

  list(): SyncRecord[] {
    return [...this.versions.values()];
  }
}
