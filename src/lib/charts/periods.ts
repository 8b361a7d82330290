import { calculateAverage, groupBy } from '../collections';
import { addCalendarDays, countDaysBetween, type CalendarDate, type DateRange } from '../dates';

const MAX_PERIOD_COUNT = 92;
const DAYS_PER_WEEK = 7;

export interface DayValue {
  date: CalendarDate;
  value: number;
}

export interface Period<Day extends DayValue> extends DateRange {
  days: Day[];
  /** The average of `days`, or `undefined` for a gap. */
  value: number | undefined;
}

/** Returns 1 for a range of up to three months, and whole weeks for a longer one, so that its bars stay visible. */
export function getDaysPerPeriod({ start, end }: DateRange): number {
  const dayCount = countDaysBetween(start, end) + 1;
  if (dayCount <= MAX_PERIOD_COUNT) return 1;
  return DAYS_PER_WEEK * Math.ceil(dayCount / DAYS_PER_WEEK / MAX_PERIOD_COUNT);
}

/** Splits `range` into one period for each bar, oldest first. Only the first period can be shorter. */
export function listPeriods<Day extends DayValue>(days: readonly Day[], range: DateRange): Period<Day>[] {
  const daysPerPeriod = getDaysPerPeriod(range);
  const getIndexFromEnd = (date: CalendarDate): number =>
    Math.floor(countDaysBetween(date, range.end) / daysPerPeriod);
  const daysByIndex = groupBy(
    days.filter(({ date }) => date >= range.start),
    ({ date }) => getIndexFromEnd(date),
  );

  return Array.from({ length: getIndexFromEnd(range.start) + 1 }, (_, indexFromEnd) => {
    const end = addCalendarDays(range.end, -indexFromEnd * daysPerPeriod);
    const start = addCalendarDays(end, 1 - daysPerPeriod);
    const periodDays = daysByIndex.get(indexFromEnd) ?? [];
    return {
      start: start < range.start ? range.start : start,
      end,
      days: periodDays,
      value: calculateAverage(periodDays.map(({ value }) => value)),
    };
  }).reverse();
}
