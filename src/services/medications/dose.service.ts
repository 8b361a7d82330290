import {
  compareDoses,
  getUnloggedStatus,
  listScheduledDoses,
  MISSED_AFTER_MS,
  parseDoseId,
  toLoggedDose,
  type Dose,
} from '../../domain/medications/dose';
import { INTERVAL_WEEKS_BOUNDS, type Medication } from '../../domain/medications/medication';
import {
  addCalendarDays,
  listDates,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
  type Instant,
} from '../../lib/dates';
import { listLapsedPeriods } from '../billing/lapsedPeriods.service';
import { getNow } from '../clock.service';
import { getRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { listActiveMedications, listMedications } from './medication.service';

/** Covers the longest interval between two doses. */
const NEXT_DOSE_SEARCH_DAYS = 7 * INTERVAL_WEEKS_BOUNDS.max + 2;

function listDosesOf(runtime: Runtime, medications: readonly Medication[], range: DateRange): Dose[] {
  const now = getNow(runtime);
  const lapsedPeriods = listLapsedPeriods(runtime);
  const dates = listDates(range);
  const query = { from: range.start, to: addCalendarDays(range.end, 1) };

  return medications
    .flatMap((medication) => {
      const events = runtime.records.list('doseEvent', { ...query, group: medication.id });
      const loggedIds = new Set(events.map(({ id }) => id));
      const unlogged = dates
        .flatMap((date) => listScheduledDoses(medication, date))
        .filter(({ id }) => !loggedIds.has(id))
        .map((dose) => ({ ...dose, status: getUnloggedStatus(dose.scheduledAt, now, lapsedPeriods) }));
      return [...events.map((event) => toLoggedDose(medication, event)), ...unlogged];
    })
    .sort(compareDoses);
}

/** Returns every dose in `range` with its status, oldest first. */
export function listDoses(runtime: Runtime, range: DateRange): Dose[] {
  return listDosesOf(runtime, listMedications(runtime), range);
}

export function listMedicationDoses(runtime: Runtime, medId: string, range: DateRange): Dose[] {
  const medication = getRecord(runtime, 'medication', medId);
  return medication ? listDosesOf(runtime, [medication], range) : [];
}

/** Returns `undefined` when the medication was deleted or its schedule no longer has the dose. */
export function findDose(runtime: Runtime, doseId: string): Dose | undefined {
  const key = getRecord(runtime, 'doseEvent', doseId) ?? parseDoseId(doseId);
  if (!key) return undefined;
  const range = { start: key.date, end: key.date };
  return listMedicationDoses(runtime, key.medId, range).find(({ id }) => id === doseId);
}

export function hasDoseEvent(runtime: Runtime, doseId: string): boolean {
  return getRecord(runtime, 'doseEvent', doseId) !== undefined;
}

export function listDosesScheduledOn(medications: readonly Medication[], date: CalendarDate): Dose[] {
  return medications.flatMap((medication) => listScheduledDoses(medication, date)).sort(compareDoses);
}

/** Returns the earliest pending dose, which can be up to two hours overdue. */
export function getNextDose(runtime: Runtime): Dose | undefined {
  const medications = listActiveMedications(runtime);
  if (medications.length === 0) return undefined;

  const missedUntil = new Date(getNow(runtime).getTime() - MISSED_AFTER_MS).toISOString();
  for (let dayOffset = 0; dayOffset < NEXT_DOSE_SEARCH_DAYS; dayOffset++) {
    const date = addCalendarDays(toCalendarDate(missedUntil), dayOffset);
    const dose = listDosesScheduledOn(medications, date).find(
      ({ id, scheduledAt }) => scheduledAt > missedUntil && !hasDoseEvent(runtime, id),
    );
    if (dose) return dose;
  }
  return undefined;
}

export function isDoseDue(runtime: Runtime, scheduledAt: Instant | undefined): boolean {
  return scheduledAt !== undefined && scheduledAt <= getNow(runtime).toISOString();
}
