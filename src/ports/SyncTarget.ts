import type { SyncRecord } from '../domain/sync/syncRecord';

/** Issued by the target, and opaque to its caller. It is not a time, so a late upload is never skipped. */
export type SyncCursor = readonly string[];

export interface PullResult {
  /** The winning version of each record that arrived after `since`. A version may arrive more than once. */
  records: SyncRecord[];
  /** True when the target no longer holds everything that `since` covered. */
  hasLostRecords: boolean;
  /** The files of other installations that could not be read. */
  damagedFileCount: number;
}

/** The shared copy of the records, for one sync run that starts with `pull`. It rejects with a `SyncError`. */
export interface SyncTarget {
  /** An empty cursor returns every record. */
  pull(since: SyncCursor): Promise<PullResult>;
  push(records: readonly SyncRecord[]): Promise<void>;
  /** Reduces the number of requests that a later `pull` needs. */
  compact(): Promise<void>;
  /** Covers the last `pull` and what was written after it. */
  getCursor(): SyncCursor;
}
