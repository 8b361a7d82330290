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

  /** Removes the previous version of `record` and, unless it is a tombstone, adds it to `partition`. */
  update<Name extends CollectionName>(name: Name, partition: string, record: RecordOf<Name>): void {
    const recordKey = `${name}/${record.id}`;
    const previousPartition = this.partitionsByRecordKey.get(recordKey);
    if (previousPartition !== undefined) {
      const others = this.recordsByPartition.get(previousPartition)?.filter(({ id }) => id !== record.id);
      this.recordsByPartition.set(previousPartition, others ?? []);
      this.partitionsByRecordKey.delete(recordKey);
    }

    const cached = this.recordsByPartition.get(partition) as RecordOf<Name>[] | undefined;
    if (!cached || record.deletedAt !== null) return;
    this.recordsByPartition.set(partition, sortRecords(name, [...cached, record], 'oldestFirst'));
    this.partitionsByRecordKey.set(recordKey, partition);
  }

  clear(): void {
    this.recordsByPartition.clear();
    this.partitionsByRecordKey.clear();
  }
}
