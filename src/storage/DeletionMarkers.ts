import type { StoredRecord } from '../domain/record';
import type { KeyValueStore } from '../ports/KeyValueStore';
import type { RecordReference } from './ChangeQueue';
import type { CollectionName } from './collections';
import { listKeyReferences } from './RecordTable';

const KEY_PREFIX = 'deleted';

/**
 * The id and time of each deletion that has no tombstone. A marker holds none of the record's fields and never
 * expires, so an older copy from another device cannot bring the record back.
 */
export class DeletionMarkers {
  constructor(private readonly keyValueStore: KeyValueStore) {}

  read(name: CollectionName, id: string): StoredRecord | undefined {
    const updatedAt = this.keyValueStore.get(`${KEY_PREFIX}/${name}/${id}`);
    return updatedAt === undefined ? undefined : { id, updatedAt, deletedAt: updatedAt };
  }

  write(name: CollectionName, { id, updatedAt }: StoredRecord): void {
    this.keyValueStore.set(`${KEY_PREFIX}/${name}/${id}`, updatedAt);
  }

  listReferences(): RecordReference[] {
    return listKeyReferences(this.keyValueStore, KEY_PREFIX);
  }
}
