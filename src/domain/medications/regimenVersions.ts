import { toCalendarDate } from '../../lib/dates';
import {
  joinDateAndTime,
  regimenSchema,
  regimenVersionSchema,
  toLocalDateTime,
  type Medication,
  type Regimen,
  type RegimenVersion,
} from './medication';

type VersionedRegimen = RegimenVersion & Pick<Medication, 'earlierVersions'>;

/** Oldest first. */
export function listVersions(medication: VersionedRegimen): RegimenVersion[] {
  return [...medication.earlierVersions, medication];
}

export function getOldestVersion(medication: VersionedRegimen): RegimenVersion {
  return medication.earlierVersions[0] ?? medication;
}

/** Returns the version that governs the doses right after `now`. */
function getCurrentVersion(medication: VersionedRegimen, now: Date): RegimenVersion {
  const minute = toLocalDateTime(now);
  return listVersions(medication).findLast(({ appliesAfter }) => appliesAfter <= minute) ?? medication;
}

/** A time that the current version lacks could repeat a dose that was already due or taken today. */
export function hasNewTimes(medication: VersionedRegimen, times: readonly string[], now: Date): boolean {
  const currentTimes = getCurrentVersion(medication, now).times;
  return times.some((time) => !currentTimes.includes(time));
}

function isSameRegimen(left: Regimen, right: Regimen): boolean {
  return JSON.stringify(regimenSchema.parse(left)) === JSON.stringify(regimenSchema.parse(right));
}

interface RegimenChange {
  regimen: Regimen;
  now: Date;
  /** Keeps today's schedule. The amount and `active` still change at `now`. */
  startsTomorrow: boolean;
}

/** Returns the versions after a change. Those that govern doses up to `now` are kept as they are. */
export function applyRegimenChange(
  medication: VersionedRegimen,
  { regimen, now, startsTomorrow }: RegimenChange,
): VersionedRegimen {
  if (isSameRegimen(medication, regimen)) return medication;

  const minute = toLocalDateTime(now);
  const earlierVersions = listVersions(medication)
    .filter(({ appliesAfter }) => appliesAfter < minute)
    .map((version) => regimenVersionSchema.parse(version));
  const latest = regimenSchema.parse(regimen);
  if (!startsTomorrow) return { ...latest, appliesAfter: minute, earlierVersions };

  const { times, days, interval } = getCurrentVersion(medication, now);
  return {
    ...latest,
    appliesAfter: joinDateAndTime(toCalendarDate(now), '23:59'),
    earlierVersions: [...earlierVersions, { ...latest, times, days, interval, appliesAfter: minute }],
  };
}
