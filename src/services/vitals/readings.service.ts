import { getVitalsAlert, isReadingRecent } from '../../domain/vitals/alerts';
import type { ReadingDraft, VitalReading } from '../../domain/vitals/reading';
import { listGroupsWith, type IndexedContent } from '../../domain/vitals/readingGroups';
import { isStandardSymptom } from '../../domain/vitals/symptoms';
import { sortRecords } from '../../storage/partitions';
import { getNow } from '../clock.service';
import { findProfile } from '../profile.service';
import type { Runtime } from '../runtime';

/** The number of readings with symptoms that `listOwnSymptoms` searches. */
const OWN_SYMPTOM_SEARCH_LIMIT = 40;

export function getLastReading(runtime: Runtime): VitalReading | undefined {
  return runtime.records.getNewest('vitalReading');
}

/** True when `reading` holds a fever or a warning sign, and is recent. */
export function isCallNeeded(runtime: Runtime, reading: ReadingDraft): boolean {
  const alert = getVitalsAlert(reading, findProfile(runtime)?.modality ?? 'none');
  return alert !== undefined && isReadingRecent(reading, getNow(runtime));
}

/** Returns the last reading while it prompts a call. */
export function getUrgentReading(runtime: Runtime): VitalReading | undefined {
  const reading = getLastReading(runtime);
  return reading && isCallNeeded(runtime, reading) ? reading : undefined;
}

/** Returns the latest `limit` readings, newest first. */
export function listReadings(runtime: Runtime, limit: number): VitalReading[] {
  return runtime.records.list('vitalReading', { order: 'newestFirst', limit });
}

/** Returns the latest `limit` readings that hold `content`, newest first. It reads no others. */
export function listReadingsWith(runtime: Runtime, content: IndexedContent, limit: number): VitalReading[] {
  const readings = listGroupsWith(content).flatMap((group) =>
    runtime.records.list('vitalReading', { group, order: 'newestFirst', limit }),
  );
  return sortRecords('vitalReading', readings, 'newestFirst').slice(0, limit);
}

/** Returns the symptoms that the patient has lately named in their own words, most recent first. */
export function listOwnSymptoms(runtime: Runtime): string[] {
  const names = listReadingsWith(runtime, 'symptoms', OWN_SYMPTOM_SEARCH_LIMIT).flatMap(({ symptoms }) =>
    symptoms.map(({ name }) => name),
  );
  return [...new Set(names)].filter((name) => !isStandardSymptom(name));
}
