import { getVitalsAlert, type VitalsAlert } from '../../domain/vitals/alerts';
import type { ReadingDraft, VitalReading } from '../../domain/vitals/reading';
import { listGroupsWith, type IndexedContent } from '../../domain/vitals/readingGroups';
import { isStandardSymptom } from '../../domain/vitals/symptoms';
import { DAY_MS } from '../../lib/dates';
import { sortRecords } from '../../storage/partitions';
import { getNow } from '../clock.service';
import { findProfile } from '../profile.service';
import type { Runtime } from '../runtime';

/** The number of readings with symptoms that `listOwnSymptoms` searches. */
const OWN_SYMPTOM_SEARCH_LIMIT = 40;

export function getLastReading(runtime: Runtime): VitalReading | undefined {
  return runtime.records.getNewest('vitalReading');
}

/** A saved reading prompts a call only for its first 24 hours. */
function findActiveAlert(runtime: Runtime, reading: ReadingDraft): VitalsAlert | undefined {
  const isExpired = getNow(runtime).getTime() - Date.parse(reading.takenAt) >= DAY_MS;
  return isExpired ? undefined : getVitalsAlert(reading, findProfile(runtime)?.modality ?? 'none');
}

export function isCallNeeded(runtime: Runtime, reading: ReadingDraft): boolean {
  return findActiveAlert(runtime, reading) !== undefined;
}

/** Returns the newest reading that prompts a call, preferring an emergency. A later reading does not clear it. */
export function getUrgentReading(runtime: Runtime): VitalReading | undefined {
  const from = new Date(getNow(runtime).getTime() - DAY_MS).toISOString();
  const readings = runtime.records.list('vitalReading', { from, order: 'newestFirst' });
  return (
    readings.find((reading) => findActiveAlert(runtime, reading)?.level === 'emergency') ??
    readings.find((reading) => isCallNeeded(runtime, reading))
  );
}

/** Returns the latest `limit` readings, newest first. */
export function listReadings(runtime: Runtime, limit: number): VitalReading[] {
  return runtime.records.list('vitalReading', { order: 'newestFirst', limit });
}

/** Returns the latest `limit` readings that hold `content`, newest first. It reads no others. */
export function listReadingsWith(runtime: Runtime, content: IndexedContent, limit: number): VitalReading[] {
  let readings: VitalReading[] = [];
  for (const group of listGroupsWith(content)) {
    // Once `limit` readings are found, an older one cannot be in the result.
    const from = readings[limit - 1]?.takenAt;
    readings.push(...runtime.records.list('vitalReading', { group, from, order: 'newestFirst', limit }));
    readings = sortRecords('vitalReading', readings, 'newestFirst').slice(0, limit);
  }
  return readings;
}

/** Returns the symptoms that the patient has lately named in their own words, most recent first. */
export function listOwnSymptoms(runtime: Runtime): string[] {
  const names = listReadingsWith(runtime, 'symptoms', OWN_SYMPTOM_SEARCH_LIMIT).flatMap(({ symptoms }) =>
    symptoms.map(({ name }) => name),
  );
  return [...new Set(names)].filter((name) => !isStandardSymptom(name));
}
