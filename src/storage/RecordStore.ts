import { isWinningVersion } from '../domain/lastWriteWins';
import type { Draft, StoredRecord } from '../domain/record';
import type { Clock } from '../ports/Clock';
import type { KeyValueStore } from '../ports/KeyValueStore';
import type { RecordReference } from './ChangeQueue';
import type { ChangeQueues, ConsumerName } from './ChangeQueues';
import type { ChangeTracker } from './ChangeTracker';
import { getCollection, type CollectionName, type RecordOf } from './collections';
import { DeletionMarkers } from './DeletionMarkers';
import { PartitionCache } from './PartitionCache';
import { getPartition, SINGLE_PARTITION, sortRecords } from './partitions';
import { RecordIndex } from './RecordIndex';
import { RecordTable } from './RecordTable';

export interface RecordQuery {
  /** Selects one group of a collection that defines `getGroup`. */
  group?: string;
  /** Inclusive lower bound on `getTime`, in the same format. */
  from?: string;
  /** Exclusive upper bound on `getTime`, in the same format. */
  to?: string;
  order?: 'oldestFirst' | 'newestFirst';
  limit?: number;
}

type IdentifiedDraft<Name extends CollectionName> = Draft<RecordOf<Name>> & { id: string };

/** Reads and writes records. It keeps the index and the change queues consistent with them. */
export class RecordStore {
  private readonly table: RecordTable;
  private readonly index: RecordIndex;
  private readonly partitionCache = new PartitionCache();
  private readonly deletionMarkers: DeletionMarkers;

  constructor(
    keyValueStore: KeyValueStore,
    private readonly clock: Clock,
    private readonly changes: ChangeTracker,
    private readonly changeQueues: ChangeQueues,
  ) {
    this.table = new RecordTable(keyValueStore);
    this.deletionMarkers = new DeletionMarkers(keyValueStore);
    this.index = new RecordIndex(keyValueStore, () => this.listIndexPaths());
  }

  /** Returns `undefined` for a missing, deleted or unreadable record. */
  get<Name extends CollectionName>(name: Name, id: string): RecordOf<Name> | undefined {
    const record = this.getVersion(name, id);
    return record?.deletedAt === null ? record : undefined;
  }

  /** Like `get`, but also returns a tombstone. */
  getVersion<Name extends CollectionName>(name: Name, id: string): RecordOf<Name> | undefined {
    this.changes.markRead(name);
    return this.table.read(name, id);
  }

  /** Like `getVersion`, but leaves the cache as it is. Use it to visit the whole history. */
  getVersionUncached<Name extends CollectionName>(name: Name, id: string): RecordOf<Name> | undefined {
    return this.table.readUncached(name, id);
  }

  /** Lists every record and tombstone from the record keys, without the index. */
  listReferences(): RecordReference[] {
    return this.table.listReferences();
  }

  /** Like `getVersionUncached`, but also returns the marker of a deletion that has no tombstone. */
  getVersionOrMarker(name: CollectionName, id: string): StoredRecord | undefined {
    return this.table.readUncached(name, id) ?? this.deletionMarkers.read(name, id);
  }

  listMarkerReferences(): RecordReference[] {
    return this.deletionMarkers.listReferences();
  }

  countUnreadable(): number {
    return this.table.countUnreadable();
  }

  /** The values of `getGroup` that have a record or a tombstone. */
  listGroups(name: CollectionName): readonly string[] {
    this.changes.markRead(name);
    return this.index.listEntries(name);
  }

  list<Name extends CollectionName>(name: Name, query: RecordQuery = {}): RecordOf<Name>[] {
    const { limit = Infinity } = query;
    const spansGroups = getCollection(name).getGroup !== undefined && query.group === undefined;
    if (spansGroups) {
      const records = this.listGroups(name).flatMap((group) => this.list(name, { ...query, group }));
      return sortRecords(name, records, query.order).slice(0, limit);
    }

    const records: RecordOf<Name>[] = [];
    for (const record of this.iterate(name, query)) {
      if (records.push(record) >= limit) break;
    }
    return records;
  }

  /** Returns the record with the greatest `getTime` that matches `query`. */
  getNewest<Name extends CollectionName>(name: Name, query: RecordQuery = {}): RecordOf<Name> | undefined {
    return this.list(name, { ...query, order: 'newestFirst', limit: 1 })[0];
  }

  /** Reads one day at a time, so the caller can stop early. A grouped collection requires `query.group`. */
  *iterate<Name extends CollectionName>(
    name: Name,
    { group, from, to, order }: Omit<RecordQuery, 'limit'> = {},
  ): Generator<RecordOf<Name>> {
    this.changes.markRead(name);
    const { getGroup, getTime } = getCollection(name);
    if (getGroup && group === undefined) throw new Error(`iterate(${name}) requires query.group`);

    const path = getGroup ? `${name}/${group}` : name;
    if (!getTime) {
      yield* this.listPartition(name, getGroup ? path : `${path}/${SINGLE_PARTITION}`, order);
      return;
    }

    const dates = { firstDate: from, lastDate: to, isDescending: order === 'newestFirst' };
    for (const partition of this.index.iterateDatePartitions(path, dates)) {
      for (const record of this.listPartition(name, partition, order)) {
        const time = getTime(record);
        if ((from === undefined || time >= from) && (to === undefined || time < to)) yield record;
      }
    }
  }

  /** Creates or replaces a record. Throws, and changes no record, when `draft` is invalid or a write fails. */
  save<Name extends CollectionName>(name: Name, draft: IdentifiedDraft<Name>): RecordOf<Name> {
    return this.write(name, { ...draft, updatedAt: this.getNextUpdatedAt(name, draft.id), deletedAt: null });
  }

  /**
   * Seeds a record that has a fixed id, unless a version of it exists. Its `updatedAt` is the epoch, or just
   * after a purged deletion, so an untouched default loses to any edited copy in a merge.
   */
  saveDefault<Name extends CollectionName>(name: Name, draft: IdentifiedDraft<Name>): void {
    if (this.getVersion(name, draft.id)) return;
    const updatedAt = new Date(this.getMinimumUpdatedAtMs(name, draft.id)).toISOString();
    this.write(name, { ...draft, updatedAt, deletedAt: null });
  }

  /** Writes a tombstone that keeps the record's fields for `undelete`. */
  delete(name: CollectionName, id: string): void {
    const record = this.get(name, id);
    if (!record) return;
    const deletedAt = this.clock.getNow().toISOString();
    this.write(name, { ...record, updatedAt: this.getNextUpdatedAt(name, id), deletedAt });
  }

  undelete(name: CollectionName, id: string): void {
    const tombstone = this.getVersion(name, id);
    if (tombstone?.deletedAt) this.save(name, tombstone);
  }

  /** Returns whether `record` wins against the stored version by `isWinningVersion`. */
  canMerge(name: CollectionName, record: StoredRecord): boolean {
    return isWinningVersion(name, record, this.getVersionOrMarker(name, record.id));
  }

  /**
   * Stores `record` with its own timestamps if `canMerge` allows it, and returns whether it did.
   * `record` must be the output of its collection's schema. The queue of `source` is not told of the change.
   */
  merge<Name extends CollectionName>(name: Name, record: RecordOf<Name>, source?: ConsumerName): boolean {
    const isWinner = this.canMerge(name, record);
    if (isWinner) this.replace(name, record, source);
    return isWinner;
  }

  /** Like `merge`, for a deletion that carries only its id and time. */
  mergeDeletion(name: CollectionName, deletion: StoredRecord, source: ConsumerName): void {
    if (!this.canMerge(name, deletion)) return;
    const record = this.table.readUncached(name, deletion.id);
    const deletedAt = this.clock.getNow().toISOString();
    if (record) this.replace(name, { ...record, updatedAt: deletion.updatedAt, deletedAt }, source);
    else this.deletionMarkers.write(name, deletion);
  }

  /**
   * Like `merge`, but stores `record` whichever version wins. It writes the record last, so an interruption
   * neither loses nor doubles it.
   */
  replace<Name extends CollectionName>(name: Name, record: RecordOf<Name>, source?: ConsumerName): void {
    const reference = { name, id: record.id };
    const partition = getPartition(name, record);
    this.changes.runBatch(() => {
      this.index.addEntry(partition, record.id);
      this.changeQueues.publish(reference, source);
      if (record.deletedAt !== null) this.changeQueues.get('tombstones').append(reference);
      this.table.write(name, record);
      this.partitionCache.update(name, partition, record);
      this.changes.markChanged(name);
    });
  }

  /** Replaces a tombstone with a deletion marker, which removes the record's fields for good. */
  purge(name: CollectionName, id: string): void {
    const tombstone = this.getVersion(name, id);
    if (!tombstone?.deletedAt) return;
    this.deletionMarkers.write(name, tombstone);
    this.discard(name, tombstone);
  }

  /** Removes `record` from this device only. It writes no tombstone or marker, so a merge can store it again. */
  discard<Name extends CollectionName>(name: Name, record: RecordOf<Name>): void {
    this.table.remove(name, record.id);
    this.partitionCache.remove(name, record.id);
    this.index.removeEntry(getPartition(name, record), record.id);
    this.changes.markChanged(name);
  }

  clearCache(): void {
    this.table.clearCache();
    this.index.clearCache();
    this.partitionCache.clear();
  }

  private listIndexPaths(): string[] {
    return this.listReferences().flatMap(({ name, id }) => {
      const record = this.table.readUncached(name, id);
      return record ? [`${getPartition(name, record)}/${id}`] : [];
    });
  }

  private listPartition<Name extends CollectionName>(
    name: Name,
    partition: string,
    order: RecordQuery['order'],
  ): readonly RecordOf<Name>[] {
    const records = this.partitionCache.get(name, partition, () => this.readPartition(name, partition));
    return order === 'newestFirst' ? [...records].reverse() : records;
  }

  /** Skips an id whose record is missing or has moved to another partition. */
  private readPartition<Name extends CollectionName>(name: Name, partition: string): RecordOf<Name>[] {
    const records: RecordOf<Name>[] = [];
    for (const id of this.index.listEntries(partition)) {
      const record = this.get(name, id);
      if (record && getPartition(name, record) === partition) records.push(record);
    }
    return records;
  }

  private getMinimumUpdatedAtMs(name: CollectionName, id: string): number {
    const previous = this.getVersion(name, id) ?? this.deletionMarkers.read(name, id);
    return previous ? Date.parse(previous.updatedAt) + 1 : 0;
  }

  /** Exceeds the `updatedAt` of the stored version even when the clock is behind it. */
  private getNextUpdatedAt(name: CollectionName, id: string): string {
    const minimumMs = this.getMinimumUpdatedAtMs(name, id);
    return new Date(Math.max(this.clock.getNow().getTime(), minimumMs)).toISOString();
  }

  private write<Name extends CollectionName>(name: Name, fields: unknown): RecordOf<Name> {
    const record = getCollection(name).schema.parse(fields);
    this.replace(name, record);
    return record;
  }
}
