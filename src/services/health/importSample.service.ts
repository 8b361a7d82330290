import { z } from 'zod';

import {
  createImportedReading,
  getImportedReadingId,
  hasSameMeasurement,
  isImportedReadingId,
  isUneditedImport,
} from '../../domain/health/importedReading';
import type { VitalReading } from '../../domain/vitals/reading';
import type { PlatformSample } from '../../ports/HealthPlatform';
import { defineDeviceValue, type DeviceValue } from '../../storage/DeviceState';
import type { Runtime } from '../runtime';
import { removeSkippedSample, reportSkippedSample } from './skippedSamples.service';

const optionalIdSchema = z.string().optional();

/** The reading that a platform sample became. A deletion carries only the platform's id. */
function getReadingIdValue(platformId: string): DeviceValue<string | undefined> {
  return defineDeviceValue(`healthReadingId/${platformId}`, optionalIdSchema, undefined);
}

/** The last platform sample that supplied a reading. Apple Health edits by adding one sample and deleting another. */
function getPlatformIdValue(readingId: string): DeviceValue<string | undefined> {
  return defineDeviceValue(`healthPlatformId/${readingId}`, optionalIdSchema, undefined);
}

function findUneditedImport(runtime: Runtime, readingId: string): VitalReading | undefined {
  const reading = runtime.records.get('vitalReading', readingId);
  return reading && isUneditedImport(reading) ? reading : undefined;
}

/** True when another app has copied a reading that the patient logged in Renday back into the platform. */
function isCopyOfLoggedReading(runtime: Runtime, imported: VitalReading): boolean {
  const secondStartMs = Math.floor(Date.parse(imported.takenAt) / 1000) * 1000;
  const range = {
    from: new Date(secondStartMs).toISOString(),
    to: new Date(secondStartMs + 1000).toISOString(),
  };
  const field = imported.weightKg === undefined ? 'systolic' : 'weightKg';
  return runtime.records
    .list('vitalReading', range)
    .some((reading) => !isImportedReadingId(reading.id) && reading[field] !== undefined);
}

/** Creates or corrects the reading of a sample, unless the patient has edited or deleted that reading. */
export function importSample(runtime: Runtime, { platformId, sample }: PlatformSample): void {
  const { records, deviceState } = runtime;
  const readingId = getImportedReadingId(sample);
  const existing = records.getVersion('vitalReading', readingId);
  if (existing && !isUneditedImport(existing)) return;
  // This also holds after the tombstone is purged, and when the sample's time has changed.
  const previousId = deviceState.get(getReadingIdValue(platformId));
  if (previousId !== undefined && !findUneditedImport(runtime, previousId)) return;

  const reading = createImportedReading(sample, existing);
  if (!reading) return reportSkippedSample(runtime, { key: platformId, direction: 'read', sample });
  if (isCopyOfLoggedReading(runtime, reading)) return;

  removeSkippedSample(runtime, platformId);
  if (!existing || !hasSameMeasurement(existing, reading)) records.merge('vitalReading', reading, 'health');
  if (previousId !== undefined && previousId !== readingId) records.delete('vitalReading', previousId);
  deviceState.set(getPlatformIdValue(readingId), platformId);
  deviceState.set(getReadingIdValue(platformId), readingId);
}

/** Deletes the reading of a sample that the platform deleted, unless the patient has edited that reading. */
export function importDeletion(runtime: Runtime, platformId: string): void {
  const { records, deviceState } = runtime;
  removeSkippedSample(runtime, platformId);
  const readingId = deviceState.get(getReadingIdValue(platformId));
  if (readingId === undefined || deviceState.get(getPlatformIdValue(readingId)) !== platformId) return;
  if (findUneditedImport(runtime, readingId)) records.delete('vitalReading', readingId);
}
