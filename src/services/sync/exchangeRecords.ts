import { combineProfiles } from '../../domain/profile/combineProfiles';
import { profileSchema } from '../../domain/profile/profile';
import { MAX_RECORDS_PER_FILE } from '../../domain/sync/syncFile';
import { toSyncRecord, WinningVersions, type SyncRecord } from '../../domain/sync/syncRecord';
import { assertNotAborted } from '../../lib/abort';
import { processSlices, splitIntoSlices } from '../../lib/slices';
import type { PullResult, SyncTarget } from '../../ports/SyncTarget';
import type { RecordReference } from '../../storage/ChangeQueue';
import { getCollection, isCollectionName } from '../../storage/collections';
import { getNow } from '../clock.service';
import { persistTrialStart } from '../entitlement.service';
import { findProfile } from '../profile.service';
import type { Runtime } from '../runtime';
import { hasJoinedValue, lastSyncValue, skippedByVersionValue, syncCursorValue } from './syncState';

interface SyncRun {
  runtime: Runtime;
  target: SyncTarget;
  /** Checked after each wait and before the next write, so that an aborted run leaves the store alone. */
  signal: AbortSignal;
}

function readSyncRecord({ records }: Runtime, { name, id }: RecordReference): SyncRecord | undefined {
  const version = records.getVersionOrMarker(name, id);
  return version && toSyncRecord(name, version);
}

/** Returns false when this app version cannot read the record. */
function mergeRecord({ records }: Runtime, { collection, record }: SyncRecord): boolean {
  if (!isCollectionName(collection)) return false;
  if (record.deletedAt !== null) {
    records.mergeDeletion(collection, record, 'sync');
    return true;
  }
  const { data } = getCollection(collection).schema.safeParse(record);
  if (data) records.merge(collection, data, 'sync');
  return data !== undefined;
}

/** A device that joins takes the synced profile, even if its own setup was earlier or its clock was wrong. */
function adoptProfile(runtime: Runtime, { record }: SyncRecord): void {
  const { data: syncedProfile } = profileSchema.safeParse(record);
  const ownProfile = findProfile(runtime);
  if (!syncedProfile || syncedProfile.createdAt === ownProfile?.createdAt) return;
  persistTrialStart(runtime);
  // If this differs from `syncedProfile`, `queueMissingRecords` queues it.
  runtime.records.replace('profile', combineProfiles(syncedProfile, ownProfile), 'sync');
}

/** Calls `processItem` for each item, with one change notification per slice. */
function processItems<Item>(
  { runtime, signal }: SyncRun,
  items: readonly Item[],
  processItem: (item: Item) => void,
): Promise<void> {
  return processSlices(
    splitIntoSlices(items),
    (slice) => runtime.changes.runBatch(() => slice.forEach(processItem)),
    { signal },
  );
}

/** Stores the profile last, because it ends setup and opens Home. */
async function mergeRecords(run: SyncRun, pulled: readonly SyncRecord[]): Promise<void> {
  const { runtime } = run;
  const { deviceState, ports } = runtime;
  const profiles = pulled.filter(({ collection }) => collection === 'profile');
  const others = pulled.filter(({ collection }) => collection !== 'profile');
  await processItems(run, [...others, ...profiles], (syncRecord) => {
    if (profiles.includes(syncRecord) && !deviceState.get(hasJoinedValue)) adoptProfile(runtime, syncRecord);
    const isReadable = mergeRecord(runtime, syncRecord);
    if (!isReadable) deviceState.set(skippedByVersionValue, ports.device.getAppVersion());
  });
}

/** Queues each local record and deletion that the target lacks or holds in an older version. */
async function queueMissingRecords(run: SyncRun, pulled: readonly SyncRecord[]): Promise<void> {
  const { records, changeQueues } = run.runtime;
  const remoteVersions = new WinningVersions();
  await processItems(run, pulled, (syncRecord) => remoteVersions.add(syncRecord));
  await processItems(run, [...records.listReferences(), ...records.listMarkerReferences()], (reference) => {
    const local = readSyncRecord(run.runtime, reference);
    if (local && remoteVersions.isWinner(local)) changeQueues.get('sync').append(reference);
  });
}

function saveCursor({ runtime, target, signal }: SyncRun): void {
  assertNotAborted(signal);
  runtime.deviceState.set(syncCursorValue, target.getCursor());
}

/** Compares every record with the target. A record that the target lacks is uploaded, never deleted. */
async function pullEverything(run: SyncRun): Promise<PullResult> {
  const { deviceState, changeQueues } = run.runtime;
  assertNotAborted(run.signal);
  deviceState.set(syncCursorValue, undefined);
  deviceState.set(skippedByVersionValue, undefined);
  changeQueues.enable('sync');

  const pulled = await run.target.pull([]);
  await mergeRecords(run, pulled.records);
  assertNotAborted(run.signal);
  deviceState.set(hasJoinedValue, true);
  await queueMissingRecords(run, pulled.records);
  return pulled;
}

async function pullChanges(run: SyncRun): Promise<PullResult> {
  const { deviceState, ports } = run.runtime;
  const cursor = deviceState.get(syncCursorValue);
  const skippedByVersion = deviceState.get(skippedByVersionValue);
  const canReadSkipped = skippedByVersion !== undefined && skippedByVersion !== ports.device.getAppVersion();
  if (!cursor || canReadSkipped) return pullEverything(run);

  const pulled = await run.target.pull(cursor);
  if (pulled.hasLostRecords) return pullEverything(run);
  await mergeRecords(run, pulled.records);
  return pulled;
}

/** Removes a change from the queue only after the target has accepted it and the cursor covers it. */
async function pushChanges(run: SyncRun): Promise<void> {
  const queue = run.runtime.changeQueues.get('sync');
  for (;;) {
    const entries = queue.peek(MAX_RECORDS_PER_FILE);
    const lastEntry = entries.at(-1);
    if (!lastEntry) return;

    const versions = new WinningVersions();
    await processItems(run, entries, (entry) => {
      const syncRecord = readSyncRecord(run.runtime, entry);
      if (syncRecord) versions.add(syncRecord);
    });
    await run.target.push(versions.list());
    saveCursor(run);
    queue.acknowledge(lastEntry.sequence);
  }
}

/** Pulls, pushes and compacts. It can be interrupted at any point and repeated. */
export async function exchangeRecords(run: SyncRun): Promise<void> {
  const { damagedFileCount } = await pullChanges(run);
  saveCursor(run);
  await pushChanges(run);
  run.runtime.deviceState.set(lastSyncValue, { at: getNow(run.runtime).toISOString(), damagedFileCount });
  try {
    await run.target.compact();
  } finally {
    saveCursor(run);
  }
}
