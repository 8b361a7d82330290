import type { DoseEvent } from '../../domain/medications/dose';
import type { Medication } from '../../domain/medications/medication';
import {
  calculateDaysLeft,
  calculatePillsLeft,
  getRefillThreshold,
  type Stock,
} from '../../domain/medications/stock';
import { addCalendarDays, toCalendarDate, type Instant } from '../../lib/dates';
import { listLapsedPeriods } from '../billing/lapsedPeriods.service';
import { getNow } from '../clock.service';
import type { Runtime } from '../runtime';
import { listMedications } from './medication.service';

export interface MedicationWithStock {
  medication: Medication;
  stock: Stock | undefined;
}

/** A dose dated before a count can be taken after it: past midnight, or in another time zone. */
const LOOKBACK_DAYS = 2;

function iterateEventsAround(runtime: Runtime, medId: string, time: Instant): Iterable<DoseEvent> {
  const from = addCalendarDays(toCalendarDate(time), -LOOKBACK_DAYS);
  return runtime.records.iterate('doseEvent', { group: medId, from });
}

/** Returns `undefined` when the medication's pills are not counted. */
export function getStock(runtime: Runtime, medication: Medication): Stock | undefined {
  const { id, onHand, countedAt } = medication;
  if (onHand === undefined || countedAt === undefined) return undefined;

  const pillsLeft = calculatePillsLeft(onHand, countedAt, iterateEventsAround(runtime, id, countedAt));
  const refillAt = getRefillThreshold(medication);
  return {
    pillsLeft,
    daysLeft: calculateDaysLeft(medication, pillsLeft),
    refillAt,
    isLow: pillsLeft <= refillAt,
    needsRecount: listLapsedPeriods(runtime).some(({ endedAt }) => endedAt && endedAt > countedAt),
  };
}

export function listMedicationsWithStock(runtime: Runtime): MedicationWithStock[] {
  return listMedications(runtime).map((medication) => ({ medication, stock: getStock(runtime, medication) }));
}

/** Never precedes a logged dose, even when the clock is behind it, so a count includes every logged dose. */
export function getCountTime(runtime: Runtime, medId: string): Instant {
  const now = getNow(runtime).toISOString();
  return [...iterateEventsAround(runtime, medId, now)].reduce(
    (latest, { actedAt }) => (actedAt > latest ? actedAt : latest),
    now,
  );
}
