import type { Draft, StoredRecord } from '../domain/record';
import { compareStrings } from '../lib/collections';
import type { Clock } from '../ports/Clock';
import type { KeyValueStore } from '../ports/KeyValueStore';
import type { ChangeTracker } from './ChangeTracker';
import { getCollection, type CollectionName, type RecordOf } from './collections';
import { parseJson } from './parseJson';
import { RecordIndex } from './RecordIndex';

const DEFAULT_UPDATED_AT = new Date(0).toISOString();
const SINGLE_PARTITION = 'all';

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

export type IdentifiedDraft<Name extends CollectionName> = Draft<RecordOf<Name>> & { id: string };

function getRecordKey(name: CollectionName, id: string): string {
  return `record/${name}/${id}`;
}

function getPartition<Name extends CollectionName>(name: Name, record: RecordOf<Name>): string {
  const { getGroup, getTime } = getCollection(name);
  const groupPath = getGroup ? `${name}/${getGroup(record)}` : name;
  if (getTime) return `${groupPath}/${getTime(record).slice(0, 10).replaceAll('-', '/')}`;
  return getGroup ? groupPath : `${name}/${SINGLE_PARTITION}`;
}

/** Orders by `getTime`, then by `updatedAt`, then by id. */
function sortRecords<Name extends CollectionName>(
  name: Name,
  records: RecordOf<Name>[],
  order: RecordQuery['order'],
): RecordOf<Name>[] {
  const { getTime } = getCollection(name);
  records.sort(
    (left, right) =>
      (getTime ? compareStrings(getTime(left), getTime(right)) : 0) ||
      compareStrings(left.updatedAt, right.updatedAt) ||
      compareStrings(left.id, right.id),
  );
  return order === 'newestFirst' ? records.reverse() : records;
}

/** Stores one key per record. A record is parsed and validated on its first read, then cached. */
export class RecordStore {
  private readonly index: RecordIndex;
  private readonly cache = new Map<string, StoredRecord>();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly clock: Clock,
    private readonly changes: ChangeTracker,
  ) {
    this.index = new RecordIndex(keyValueStore);
  }

  /** Returns `undefined` for a missing, deleted or unreadable record. */
  get<Name extends CollectionName>(name: Name, id: string): RecordOf<Name> | undefined {
    const record = this.getVersion(name, id);
    return record?.deletedAt === null ? record : undefined;
  }

  /** Like `get`, but also returns a tombstone. */
  getVersion<Name extends CollectionName>(name: Name, id: string): RecordOf<Name> | undefined {
    this.changes.markRead(name);
    const key = getRecordKey(name, id);
    const cached = this.cache.get(key);
    if (cached) return cached as RecordOf<Name>;

    const json = this.keyValueStore.get(key);
    const record = json === undefined ? undefined : parseJson(json, getCollection(name).schema);
    if (record) this.cache.set(key, record);
    return record;
  }

  list<Name extends CollectionName>(name: Name, query: RecordQuery = {}): RecordOf<Name>[] {
    const { limit = Infinity } = query;
    const spansGroups = getCollection(name).getGroup !== undefined && query.group === undefined;
    if (spansGroups) {
      this.changes.markRead(name);
      const records = this.index.listEntries(name).flatMap((group) => this.list(name, { ...query, group }));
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
      yield* sortRecords(
        name,
        this.readPartition(name, getGroup ? path : `${path}/${SINGLE_PARTITION}`),
        order,
      );
      return;
    }

    const dates = { firstDate: from, lastDate: to, isDescending: order === 'newestFirst' };
    for (const partition of this.index.iterateDatePartitions(path, dates)) {
      for (const record of sortRecords(name, this.readPartition(name, partition), order)) {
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
   * Seeds a record that has a fixed id, unless a version of it exists. Its `updatedAt` is the epoch, so an
   * untouched default loses to any edited copy in a merge.
   */
  saveDefault<Name extends CollectionName>(name: Name, draft: IdentifiedDraft<Name>): void {
    if (this.getVersion(name, draft.id)) return;
    this.write(name, { ...draft, updatedAt: DEFAULT_UPDATED_AT, deletedAt: null });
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

  /** Skips an id whose record is missing or has moved to another partition. */
  private readPartition<Name extends CollectionName>(name: Name, partition: string): RecordOf<Name>[] {
    const records: RecordOf<Name>[] = [];
    for (const id of this.index.listEntries(partition)) {
      const record = this.get(name, id);
      if (record && getPartition(name, record) === partition) records.push(record);
    }
    return records;
  }

  /** Exceeds the `updatedAt` of the stored version even when the clock is behind it. */
  private getNextUpdatedAt(name: CollectionName, id: string): string {
    const previous = this.getVersion(name, id);
    const minimumMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    return new Date(Math.max(this.clock.getNow().getTime(), minimumMs)).toISOString();
  }

  /** Writes the index first and the record last, so an interruption neither loses nor doubles a record. */
  private write<Name extends CollectionName>(name: Name, fields: unknown): RecordOf<Name> {
    const record = getCollection(name).schema.parse(fields);
    const key = getRecordKey(name, record.id);
    this.index.addId(getPartition(name, record), record.id);
    this.keyValueStore.set(key, JSON.stringify(record));
    this.cache.set(key, record);
    this.changes.markChanged(name);
    return record;
  }
}
