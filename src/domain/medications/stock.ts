import type { Instant } from '../../lib/dates';
import { roundToDecimals } from '../../lib/formatNumbers';
import { isCorrection, type DoseEvent } from './dose';
import { isAsNeeded, type Medication, type Regimen } from './medication';

export interface Stock {
  /** Never negative. */
  pillsLeft: number;
  /** Absent when the medication is inactive or taken as needed. */
  daysLeft?: number;
  /** The medication's refill threshold, or its default. */
  refillAt: number;
  /** At or below `refillAt`. */
  isLow: boolean;
  /** A lapsed period, in which doses could not be logged, ended after the last count. */
  needsRecount: boolean;
}

/** The time at which a dose left the bottle. A corrected dose counts at its scheduled time. */
function getDeductionTime(event: DoseEvent): Instant {
  return isCorrection(event) ? event.scheduledAt : event.actedAt;
}

/** Stops reading `events` at zero, so an old count does not make the read grow with the history. */
export function calculatePillsLeft(onHand: number, countedAt: Instant, events: Iterable<DoseEvent>): number {
  let pillsLeft = onHand;
  for (const event of events) {
    if (event.status === 'taken' && getDeductionTime(event) > countedAt) pillsLeft -= event.quantity;
    if (pillsLeft <= 0) return 0;
  }
  return roundToDecimals(pillsLeft, 2);
}

/** Returns `undefined` for a regimen with no scheduled doses. */
function calculateWeeklyQuantity(regimen: Regimen): number | undefined {
  const { active, perDose, times, days, interval } = regimen;
  if (!active || isAsNeeded(regimen) || days.length === 0) return undefined;
  return (perDose * times.length * days.length) / (interval?.weeks ?? 1);
}

export function calculateDaysLeft(regimen: Regimen, pillsLeft: number): number | undefined {
  const weeklyQuantity = calculateWeeklyQuantity(regimen);
  return weeklyQuantity === undefined
    ? undefined
    : Math.floor(roundToDecimals((pillsLeft * 7) / weeklyQuantity, 6));
}

/** The default is one week of scheduled doses, so that a blank field still warns before the pills run out. */
export function getRefillThreshold(medication: Medication): number {
  return medication.refillAt ?? Math.ceil(calculateWeeklyQuantity(medication) ?? 0);
}
