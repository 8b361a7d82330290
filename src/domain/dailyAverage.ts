import { calculateAverage } from '../lib/collections';
import type { CalendarDate } from '../lib/dates';

/** Averages the days before `today`, which is incomplete. Returns `undefined` when there is none. */
export function calculateDailyAverage(
  days: readonly { date: CalendarDate; value: number }[],
  today: CalendarDate,
): { value: number; dayCount: number } | undefined {
  const fullDays = days.filter(({ date }) => date < today);
  const value = calculateAverage(fullDays.map((day) => day.value));
  return value === undefined ? undefined : { value, dayCount: fullDays.length };
}
