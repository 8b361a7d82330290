import {
  compareDoses,
  getUnloggedStatus,
  MISSED_AFTER_MS,
  parseDoseId,
  toLoggedDose,
  type Dose,
} from '../../domain/medications/dose';
import { INTERVAL_WEEKS_BOUNDS, isAsNeeded, type Medication } from '../../domain/medications/medication';
import { addCalendarDays, listDates, toCalendarDate, type DateRange, type Instant } from '../../lib/dates';
import { listLapsedPeriods } from '../billing/lapsedPeriods.service';
import { getNow } from '../clock.service';
import { getRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { listActiveMedications, listMedications } from './medication.service';
import { listDosesScheduledOn } from './schedule.service';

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
      const unlogged = listDosesScheduledOn(runtime, [medication], dates)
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

/** Returns the earliest pending dose of `medId`, or of any medication. It can be up to two hours overdue. */
export function getNextDose(runtime: Runtime, medId?: string): Dose | undefined {
  const medications = listActiveMedications(runtime).filter(
    (medication) => (medId === undefined || medication.id === medId) && !isAsNeeded(medication),
  );
  if (medications.length === 0) return undefined;

  const missedUntil = new Date(getNow(runtime).getTime() - MISSED_AFTER_MS).toISOString();
  const firstDate = toCalendarDate(missedUntil);
  for (let dayOffset = 0; dayOffset < NEXT_DOSE_SEARCH_DAYS; dayOffset++) {
    const dose = listDosesScheduledOn(runtime, medications, [addCalendarDays(firstDate, dayOffset)])
      .filter(({ scheduledAt }) => scheduledAt > missedUntil)
      .sort(compareDoses)
      .find(({ id }) => !hasDoseEvent(runtime, id));
    if (dose) return dose;
  }
  return undefined;
}

export function isDoseDue(runtime: Runtime, scheduledAt: Instant | undefined): boolean {
  return scheduledAt !== undefined && scheduledAt <= getNow(runtime).toISOString();
}
