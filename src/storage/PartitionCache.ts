import type { StoredRecord } from '../domain/record';
import type { CollectionName, RecordOf } from './collections';
import { sortRecords } from './partitions';

/** The live records of each partition that was read, oldest first. A write updates it, so no query rereads it. */
export class PartitionCache {
  private readonly recordsByPartition = new Map<string, readonly StoredRecord[]>();
  private readonly partitionsByRecordKey = new Map<string, string>();

  get<Name extends CollectionName>(
    name: Name,
    partition: string,
    readRecords: () => RecordOf<Name>[],
  ): readonly RecordOf<Name>[] {
    const cached = this.recordsByPartition.get(partition);
    if (cached) return cached as RecordOf<Name>[];
    const records = sortRecords(name, readRecords(), 'oldestFirst');
    records.forEach(({ id }) => this.partitionsByRecordKey.set(`${name}/${id}`, partition));
    this.recordsByPartition.set(partition, records);
    return records;
  }

  remove(name: CollectionName, recordId: string): void {
    const recordKey = `${name}/${recordId}`;
    const partition = this.partitionsByRecordKey.get(recordKey);
    if (partition === undefined) return;
    const others = this.recordsByPartition.get(partition)?.filter(({ id }) => id !== recordId);
    this.recordsByPartition.set(partition, others ?? []);
    this.partitionsByRecordKey.delete(recordKey);
  }

  /** Removes the previous version of `record` and, unless it is a tombstone, adds it to `partition`. */
  update<Name extends CollectionName>(name: Name, partition: string, record: RecordOf<Name>): void {
    this.remove(name, record.id);
    const cached = this.recordsByPartition.get(partition) as RecordOf<Name>[] | undefined;
    if (!cached || record.deletedAt !== null) return;
    this.recordsByPartition.set(partition, sortRecords(name, [...cached, record], 'oldestFirst'));
    this.partitionsByRecordKey.set(`${name}/${record.id}`, partition);
  }

  clear(): void {
    this.recordsByPartition.clear();
    this.partitionsByRecordKey.clear();
  }
}
