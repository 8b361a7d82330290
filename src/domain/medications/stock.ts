import type { Instant } from '../../lib/dates';
import { roundToDecimals } from '../../lib/formatNumbers';
import { isCorrection, type DoseEvent } from './dose';
import { isAsNeeded, type Regimen } from './medication';

export interface Stock {
  /** Never negative. */
  pillsLeft: number;
  /** Absent when the medication is inactive or taken as needed. */
  daysLeft?: number;
  /** At or below the refill threshold, or at zero. */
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

export function calculateDaysLeft(regimen: Regimen, pillsLeft: number): number | undefined {
  const { active, perDose, times, days, interval } = regimen;
  if (!active || isAsNeeded(regimen) || days.length === 0) return undefined;
  const cycleDayCount = 7 * (interval?.weeks ?? 1);
  return Math.floor((pillsLeft * cycleDayCount) / (perDose * times.length * days.length));
}
