import { READABLE_TYPES, type ReadableType } from '../../domain/health/sample';
import { getRangeEndingOn, toInstantRange } from '../../lib/dates';
import type { HealthChanges, HealthCursor } from '../../ports/HealthPlatform';
import { getToday } from '../clock.service';
import { isLapsed } from '../entitlement.service';
import type { Runtime } from '../runtime';
import { getCursorValue } from './healthSettings.service';
import { isAccessActive } from './healthStatus.service';
import { importDeletion, importSample } from './importSample.service';

/** No longer than a tombstone is kept, so a first read cannot reach a reading whose deletion was purged. */
const IMPORT_WINDOW_DAYS = 30;

function canImport(runtime: Runtime, type: ReadableType): boolean {
  return (
    isAccessActive(runtime, { direction: 'read', type }) &&
    !isLapsed(runtime) &&
    runtime.ports.healthPlatform.canRead()
  );
}

/** Reads every page first, because the two halves of an Apple Health edit may be on different pages. */
async function readAllChanges(
  runtime: Runtime,
  type: ReadableType,
  cursor: HealthCursor,
): Promise<HealthChanges> {
  const page = await runtime.ports.healthPlatform.readChanges(type, cursor);
  if (!page.hasMore) return page;
  const rest = await readAllChanges(runtime, type, { ...cursor, anchor: page.anchor });
  return {
    ...rest,
    samples: [...page.samples, ...rest.samples],
    deletedPlatformIds: [...page.deletedPlatformIds, ...rest.deletedPlatformIds],
  };
}

/** Stores the cursor after the records, so an interruption repeats the read and loses nothing. */
async function importType(runtime: Runtime, type: ReadableType): Promise<void> {
  if (!canImport(runtime, type)) return;
  const cursorValue = getCursorValue(type);
  const windowStart = toInstantRange(getRangeEndingOn(getToday(runtime), IMPORT_WINDOW_DAYS)).from;
  // The stored `since` dates from the last read, so the first read after a lapse covers the whole lapse.
  const cursor = runtime.deviceState.get(cursorValue) ?? { since: windowStart };
  const { samples, deletedPlatformIds, anchor } = await readAllChanges(runtime, type, cursor);
  // The switch may have been turned off during the read.
  if (!canImport(runtime, type)) return;

  runtime.changes.runBatch(() => {
    samples.forEach((sample) => importSample(runtime, sample));
    deletedPlatformIds.forEach((platformId) => importDeletion(runtime, platformId));
    runtime.deviceState.set(cursorValue, { anchor, since: windowStart });
  });
}

export async function importChanges(runtime: Runtime): Promise<void> {
  for (const type of READABLE_TYPES) await importType(runtime, type);
}
