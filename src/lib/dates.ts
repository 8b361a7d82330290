import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** An ISO 8601 UTC timestamp with milliseconds. String order equals time order. */
export type Instant = string;
/** A `YYYY-MM-DD` date with no time zone. String order equals date order. */
export type CalendarDate = string;
/** A local `HH:mm` time. */
export type ClockTime = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** Returns the local date of `time`. */
export function toCalendarDate(time: Date | Instant): CalendarDate {
  const date = new Date(time);
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Returns the local clock time of `time`. */
export function toClockTime(time: Date | Instant): ClockTime {
  const date = new Date(time);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/**
 * Returns `time` on `date` in the local time zone. A time that daylight saving skips resolves to one hour
 * later, and a repeated time resolves to its first occurrence.
 */
export function toLocalDate(date: CalendarDate, time: ClockTime = '00:00'): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    Number(time.slice(0, 2)),
    Number(time.slice(3, 5)),
  );
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Clamps to the last day of a shorter month: January 31 plus one month is February 28 or 29. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return toLocalDate(date).getDay();
}

export function listDates({ start, end }: DateRange): CalendarDate[] {
  const dayCount = Math.max(0, countDaysBetween(start, end) + 1);
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(start, index));
}

/** Returns the range of `dayCount` days whose last day is `end`. */
export function getRangeEndingOn(end: CalendarDate, dayCount: number): DateRange {
  return { start: addCalendarDays(end, 1 - dayCount), end };
}

/** Converts local dates to instants: `from` is inclusive and `to` is exclusive. */
export function toInstantRange({ start, end }: DateRange): { from: Instant; to: Instant } {
  return {
    from: toLocalDate(start).toISOString(),
    to: toLocalDate(end, '24:00').toISOString(),
  };
}
