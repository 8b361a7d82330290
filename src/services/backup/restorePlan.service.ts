import { isDerivedRecord, parseExportedRecord, toStoredStock } from '../../domain/backup/exportedRecord';
import {
  InvalidFileError,
  MAX_FILE_SIZE_BYTES,
  parseExportFile,
  type ExportFile,
} from '../../domain/backup/exportFile';
import { combineProfiles } from '../../domain/profile/combineProfiles';
import type { Profile } from '../../domain/profile/profile';
import type { Instant } from '../../lib/dates';
import { processSlices, splitIntoSlices, yieldToEventLoop, type ProgressListener } from '../../lib/slices';
import type { PickedFile } from '../../ports/FileSharing';
import {
  getCollection,
  isCollectionName,
  type CollectionName,
  type RecordOf,
} from '../../storage/collections';
import { migrateRecord, SCHEMA_VERSION } from '../../storage/migrations';
import { findProfile } from '../profile.service';
import type { Runtime } from '../runtime';
import { ENTITLEMENT_COLLECTION } from './derivedValues';

export interface PlannedRecord {
  name: CollectionName;
  record: RecordOf<CollectionName>;
}

/** A fully validated file, compared with the store. */
export interface RestorePlan {
  exportedAt: Instant;
  /** The name in the file's profile. */
  displayName?: string;
  /** The number of records in the file, by collection. */
  recordCounts: Map<CollectionName, number>;
  /** The records that the store lacks, or holds in a version that loses the merge. */
  newerRecords: PlannedRecord[];
  /** The records that were deleted on this device after the file's version was written. */
  deletedRecords: PlannedRecord[];
}

interface FileEntry {
  name: CollectionName;
  position: number;
  exported: unknown;
}

async function readExportFile(file: PickedFile): Promise<ExportFile> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) throw new InvalidFileError({ cause: 'tooLarge' });
  const text = await file.readText().catch(() => {
    throw new InvalidFileError({ cause: 'unreadable' });
  });
  await yieldToEventLoop();
  return parseExportFile(text, SCHEMA_VERSION);
}

/** Refuses an unknown collection that has records, because skipping them would lose data unnoticed. */
function listFileEntries(exportFile: ExportFile): FileEntry[] {
  return [...exportFile.records].flatMap(([name, records]) => {
    if (isCollectionName(name))
      return records.map((exported, index) => ({ name, position: index + 1, exported }));
    if (name === ENTITLEMENT_COLLECTION || records.length === 0) return [];
    throw new InvalidFileError({ cause: 'unknownCollection', collection: name });
  });
}

function parseFileEntry({ name, position, exported }: FileEntry, schemaVersion: number): PlannedRecord {
  const stored = name === 'medication' ? toStoredStock(exported) : exported;
  const migrated = migrateRecord(name, stored, schemaVersion);
  return {
    name,
    record: parseExportedRecord(migrated, getCollection(name).schema, { collection: name, position }),
  };
}

/** Returns the profile that the device has after the restore. */
function resolveProfile(runtime: Runtime, fileProfile: Profile): Profile {
  const ownProfile = findProfile(runtime);
  return !ownProfile || runtime.records.canMerge('profile', fileProfile)
    ? combineProfiles(fileProfile, ownProfile)
    : combineProfiles(ownProfile, fileProfile);
}

function addToPlan(runtime: Runtime, plan: RestorePlan, planned: PlannedRecord): void {
  const { records } = runtime;
  const { name } = planned;
  let { record } = planned;
  // Restore never deletes, so a tombstone in a file has no effect.
  if (record.deletedAt !== null) return;
  plan.recordCounts.set(name, (plan.recordCounts.get(name) ?? 0) + 1);
  if (name === 'profile' && 'displayName' in record) {
    plan.displayName = record.displayName;
    record = resolveProfile(runtime, record);
  }

  if (records.canMerge(name, record)) plan.newerRecords.push({ name, record });
  else if (records.getVersionOrMarker(name, record.id)?.deletedAt) plan.deletedRecords.push(planned);
}

/** Validates every record of `file` and writes nothing. Rejects with `InvalidFileError`. */
export async function planRestore(
  runtime: Runtime,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<RestorePlan> {
  const exportFile = await readExportFile(file);
  const { exportedAt, schemaVersion } = exportFile;
  const entries = listFileEntries(exportFile).filter(({ exported }) => !isDerivedRecord(exported));
  const plan: RestorePlan = { exportedAt, recordCounts: new Map(), newerRecords: [], deletedRecords: [] };
  await processSlices(
    splitIntoSlices(entries),
    (slice) => slice.forEach((entry) => addToPlan(runtime, plan, parseFileEntry(entry, schemaVersion))),
    { onProgress },
  );
  return plan;
}
