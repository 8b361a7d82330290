import { listScheduledDoses, type Dose } from '../../domain/medications/dose';
import type { Medication, RegimenVersion } from '../../domain/medications/medication';
import { getOldestVersion, listVersions } from '../../domain/medications/regimenVersions';
import { addCalendarDays, type CalendarDate } from '../../lib/dates';
import { getToday } from '../clock.service';
import { saveRecord } from '../records.service';
import type { Runtime } from '../runtime';

/** Travel can set the local clock back by up to 26 hours, which makes an ended version current again. */
const ARCHIVE_DELAY_DAYS = 2;

/**
 * Copies the versions that have ended to `archivedRegimen`, and returns the remaining `earlierVersions`.
 * Every launch reads the medication record, so it must not grow with each edit.
 */
export function archiveEndedVersions(runtime: Runtime, medication: Medication): RegimenVersion[] {
  const cutoff = addCalendarDays(getToday(runtime), -ARCHIVE_DELAY_DAYS);
  const successors = listVersions(medication).slice(1);
  const endedCount = successors.filter(({ appliesAfter }) => appliesAfter < cutoff).length;
  for (const version of medication.earlierVersions.slice(0, endedCount)) {
    const id = `${version.appliesAfter}@${medication.id}`;
    saveRecord(runtime, 'archivedRegimen', { ...version, id, medId: medication.id });
  }
  return medication.earlierVersions.slice(endedCount);
}

/** Returns the versions that govern `start` and later dates, oldest first. */
function listVersionsSince(runtime: Runtime, medication: Medication, start: CalendarDate): RegimenVersion[] {
  const versions = listVersions(medication);
  // After an Undo or an interrupted edit, a version can be in both places. The record's copy is used.
  const to = getOldestVersion(medication).appliesAfter;
  if (to < start) return versions;

  const query = { group: medication.id, to, order: 'newestFirst' } as const;
  for (const version of runtime.records.iterate('archivedRegimen', query)) {
    versions.unshift(version);
    if (version.appliesAfter < start) break;
  }
  return versions;
}

/** Returns the doses that the schedules put on `dates`, all as pending. `dates` are in ascending order. */
export function listDosesScheduledOn(
  runtime: Runtime,
  medications: readonly Medication[],
  dates: readonly CalendarDate[],
): Dose[] {
  const [start] = dates;
  if (start === undefined) return [];
  return medications.flatMap((medication) => {
    const versions = listVersionsSince(runtime, medication, start);
    return dates.flatMap((date) => listScheduledDoses(medication, date, versions));
  });
}

/** Returns the first date on which `medication` can have a dose. */
export function getStartDate(runtime: Runtime, medication: Medication): CalendarDate {
  const [archived] = runtime.records.list('archivedRegimen', { group: medication.id, limit: 1 });
  return (archived ?? getOldestVersion(medication)).appliesAfter.slice(0, 'YYYY-MM-DD'.length);
}
