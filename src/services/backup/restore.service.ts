import { instantSchema } from '../../domain/record';
import { processSlices, splitIntoSlices, type ProgressListener } from '../../lib/slices';
import { COLLECTION_NAMES, type CollectionName } from '../../storage/collections';
import { defineDeviceValue } from '../../storage/DeviceState';
import { isLapsed, persistTrialStart, WriteLockedError } from '../entitlement.service';
import { isSetupComplete } from '../profile.service';
import type { Runtime } from '../runtime';
import type { PlannedRecord, RestorePlan } from './restorePlan.service';

/** The `exportedAt` of a file whose restore began and did not finish. */
const unfinishedRestoreValue = defineDeviceValue('unfinishedRestore', instantSchema.optional(), undefined);

/** The collections that have records before the patient logs anything. */
const SETUP_COLLECTIONS: readonly CollectionName[] = ['profile', 'lapsedPeriod'];

export interface RestoreOptions {
  /** Also restores `plan.deletedRecords`. */
  shouldUndelete?: boolean;
  onProgress?: ProgressListener;
}

/** Seeded defaults do not count. Their `updatedAt` is the epoch, so they sort before every edited record. */
function isAppEmpty(runtime: Runtime): boolean {
  return COLLECTION_NAMES.filter((name) => !SETUP_COLLECTIONS.includes(name)).every((name) => {
    const newest = runtime.records.getNewest(name);
    return !newest || Date.parse(newest.updatedAt) === 0;
  });
}

function acceptsAnyFile(runtime: Runtime): boolean {
  return !isLapsed(runtime) || !isSetupComplete(runtime) || isAppEmpty(runtime);
}

/** While lapsed, Restore works only into an empty app, or to finish an interrupted restore. */
export function canRestore(runtime: Runtime): boolean {
  return acceptsAnyFile(runtime) || runtime.deviceState.get(unfinishedRestoreValue) !== undefined;
}

/** Compares with the store again, because sync can have changed the record since the plan was made. */
function restoreRecord({ records }: Runtime, { name, record }: PlannedRecord, shouldUndelete: boolean): void {
  if (records.merge(name, record)) return;
  // `save` assigns a new `updatedAt`, so the record also wins over its tombstone on synced devices.
  if (shouldUndelete && records.getVersionOrMarker(name, record.id)?.deletedAt) records.save(name, record);
}

/**
 * Merges the plan's records by last-write-wins. Each record is written whole, so after a failure the same plan,
 * or a new plan for the same file, completes the restore without duplicates.
 */
export async function applyRestore(
  runtime: Runtime,
  plan: RestorePlan,
  { shouldUndelete = false, onProgress }: RestoreOptions = {},
): Promise<void> {
  const { deviceState, changes } = runtime;
  const isResuming = deviceState.get(unfinishedRestoreValue) === plan.exportedAt;
  if (!isResuming && !acceptsAnyFile(runtime)) throw new WriteLockedError();

  const plannedRecords = [
    // A medication must exist again before its doses are stored, or `purgeDeletedHistory` could remove them.
    ...(shouldUndelete ? plan.deletedRecords : []),
    ...plan.newerRecords.filter(({ name }) => name !== 'profile'),
    // The profile ends setup, so a new phone stays on the welcome step until every other record is stored.
    ...plan.newerRecords.filter(({ name }) => name === 'profile'),
  ];

  deviceState.set(unfinishedRestoreValue, plan.exportedAt);
  await processSlices(
    splitIntoSlices(plannedRecords),
    (slice) =>
      changes.runBatch(() => slice.forEach((planned) => restoreRecord(runtime, planned, shouldUndelete))),
    { onProgress },
  );
  if (isSetupComplete(runtime)) persistTrialStart(runtime);
  deviceState.set(unfinishedRestoreValue, undefined);
}
