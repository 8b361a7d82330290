import { addCalendarMonths, countDaysBetween, type CalendarDate } from '../../lib/dates';
import { hasListingEnded, isListed, type ListingChange, type WaitingTimeStart } from './listing';

export interface ElapsedTime {
  years: number;
  months: number;
  days: number;
}

/** The time on the list from a listing to the next transplant or removal. */
export interface ListingPeriod {
  /** The change that holds `start`, or the first listing of the period while there is no `start`. */
  anchorChange: ListingChange;
  listedOn: CalendarDate;
  endedOn?: CalendarDate;
  start?: WaitingTimeStart;
}

export interface WaitingTime extends WaitingTimeStart {
  elapsed: ElapsedTime;
  endedOn?: CalendarDate;
}

function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** Counts whole calendar months, then days. An `end` before `start` gives zero. */
export function calculateElapsedTime(start: CalendarDate, end: CalendarDate): ElapsedTime {
  if (end <= start) return { years: 0, months: 0, days: 0 };
  const monthSpan = getMonthIndex(end) - getMonthIndex(start);
  const monthCount = addCalendarMonths(start, monthSpan) > end ? monthSpan - 1 : monthSpan;
  return {
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
    days: countDaysBetween(addCalendarMonths(start, monthCount), end),
  };
}

/** Returns the period of the current status, if it has one. `changes` is ordered newest first. */
export function findListingPeriod(changes: readonly ListingChange[]): ListingPeriod | undefined {
  let period: ListingPeriod | undefined;
  for (const change of [...changes].reverse()) {
    const { status, statusChangedAt, waitingTimeStart } = change;
    if (hasListingEnded(status)) {
      if (period) period.endedOn ??= statusChangedAt;
      continue;
    }
    if (period?.endedOn !== undefined || status === 'notStarted') period = undefined;
    if (isListed(status)) period ??= { anchorChange: change, listedOn: statusChangedAt };
    if (period && waitingTimeStart) period = { ...period, anchorChange: change, start: waitingTimeStart };
  }
  return period;
}

/** Keeps counting during a hold. Returns `undefined` until the patient picks a start date. */
export function calculateWaitingTime(
  period: ListingPeriod | undefined,
  today: CalendarDate,
): WaitingTime | undefined {
  if (!period?.start) return undefined;
  const { start, endedOn } = period;
  return { ...start, endedOn, elapsed: calculateElapsedTime(start.date, endedOn ?? today) };
}
