import type { KeyValueStore } from '../ports/KeyValueStore';

const SCHEMA_VERSION_KEY = 'meta/schemaVersion';

/** Converts one record's JSON to the next schema version. It must be idempotent: a crash repeats the step. */
export type RecordMigration = (collectionName: string, record: unknown) => unknown;

/** The entry at index `n` converts schema version `n + 1` to `n + 2`. */
const RECORD_MIGRATIONS: readonly RecordMigration[] = [];

export const SCHEMA_VERSION = RECORD_MIGRATIONS.length + 1;

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`schemaVersion must be at most ${SCHEMA_VERSION}, received ${storedVersion}`);
  }
}

/** Converts a record that a file holds at schema version `fromVersion` to the current version. */
export function migrateRecord(collectionName: string, record: unknown, fromVersion: number): unknown {
  return RECORD_MIGRATIONS.slice(fromVersion - 1).reduce(
    (migrated, migrate) => migrate(collectionName, migrated),
    record,
  );
}

function migrateRecords(keyValueStore: KeyValueStore, migrate: RecordMigration): void {
  for (const key of keyValueStore.listKeys()) {
    const [prefix, collectionName = ''] = key.split('/');
    if (prefix !== 'record') continue;
    let migratedJson: string;
    try {
      migratedJson = JSON.stringify(migrate(collectionName, JSON.parse(keyValueStore.get(key) ?? '')));
    } catch {
      continue; // An unreadable record is left untouched.
    }
    keyValueStore.set(key, migratedJson);
  }
}

/** Brings the store to the current schema version. Throws `NewerSchemaError` before any write. */
export function migrateStore(keyValueStore: KeyValueStore, migrations = RECORD_MIGRATIONS): void {
  const currentVersion = migrations.length + 1;
  const storedText = keyValueStore.get(SCHEMA_VERSION_KEY);
  if (storedText === undefined) {
    keyValueStore.set(SCHEMA_VERSION_KEY, String(currentVersion));
    return;
  }

  const storedVersion = Number(storedText);
  if (storedVersion > currentVersion) throw new NewerSchemaError(storedVersion);
  migrations.slice(storedVersion - 1).forEach((migrate, index) => {
    migrateRecords(keyValueStore, migrate);
    keyValueStore.set(SCHEMA_VERSION_KEY, String(storedVersion + index + 1));
  });
}
