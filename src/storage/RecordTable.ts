import type { StoredRecord } from '../domain/record';
import type { KeyValueStore } from '../ports/KeyValueStore';
import type { RecordReference } from './ChangeQueue';
import { getCollection, isCollectionName, type CollectionName, type RecordOf } from './collections';
import { parseJson } from './parseJson';

function getRecordKey(name: CollectionName, id: string): string {
  return `record/${name}/${id}`;
}

/** Lists the keys of the form `<keyPrefix>/<collection>/<id>`. */
export function listKeyReferences(keyValueStore: KeyValueStore, keyPrefix: string): RecordReference[] {
  const references: RecordReference[] = [];
  for (const key of keyValueStore.listKeys()) {
    const [prefix, name = '', id = ''] = key.split('/');
    if (prefix === keyPrefix && isCollectionName(name)) references.push({ name, id });
  }
  return references;
}

/** One key per record. A record is parsed and validated on its first read, then cached. */
export class RecordTable {
  private readonly cache = new Map<string, StoredRecord>();
  private readonly unreadableKeys = new Set<string>();

  constructor(private readonly keyValueStore: KeyValueStore) {}

  read<Name extends CollectionName>(name: Name, id: string): RecordOf<Name> | undefined {
    const key = getRecordKey(name, id);
    const cached = this.cache.get(key);
    if (cached) return cached as RecordOf<Name>;
    const record = this.readUncached(name, id);
    if (record) this.cache.set(key, record);
    return record;
  }

  readUncached<Name extends CollectionName>(name: Name, id: string): RecordOf<Name> | undefined {
    const key = getRecordKey(name, id);
    const json = this.keyValueStore.get(key);
    if (json === undefined) return undefined;
    const record = parseJson(json, getCollection(name).schema);
    if (!record) this.unreadableKeys.add(key);
    return record;
  }

  /** Copies an unreadable record to another key before it replaces it. */
  write(name: CollectionName, record: StoredRecord): void {
    const key = getRecordKey(name, record.id);
    if (this.unreadableKeys.has(key)) {
      this.keyValueStore.set(`unreadable/${key}`, this.keyValueStore.get(key) ?? '');
      this.unreadableKeys.delete(key);
    }
    this.keyValueStore.set(key, JSON.stringify(record));
    this.cache.delete(key);
  }

  remove(name: CollectionName, id: string): void {
    const key = getRecordKey(name, id);
    this.keyValueStore.remove(key);
    this.cache.delete(key);
  }

  listReferences(): RecordReference[] {
    return listKeyReferences(this.keyValueStore, 'record');
  }

  countUnreadable(): number {
    return this.unreadableKeys.size;
  }

  clearCache(): void {
    this.cache.clear();
    this.unreadableKeys.clear();
  }
}
