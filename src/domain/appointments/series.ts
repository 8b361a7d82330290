import {
  addCalendarDays,
  getWeekday,
  listDates,
  toCalendarDate,
  toClockTime,
  toLocalDate,
  type CalendarDate,
} from '../../lib/dates';
import {
  addMilliseconds,
  getDurationMs,
  type Appointment,
  type AppointmentChange,
  type AppointmentFields,
} from './appointment';

/** The longest span that one save creates occurrences for. */
export const MAX_SERIES_MONTHS = 12;

export interface RepeatRule {
  /** Sorted, 0 for Sunday through 6 for Saturday. */
  weekdays: number[];
  /** Inclusive. */
  until: CalendarDate;
}

export type SeriesScope = 'one' | 'following';

export function listRuleDates(start: CalendarDate, { weekdays, until }: RepeatRule): CalendarDate[] {
  return listDates({ start, end: until }).filter((date) => weekdays.includes(getWeekday(date)));
}

/** While the first date and the weekdays are unchanged, moved occurrences stay moved and deleted ones deleted. */
function selectDates(
  start: CalendarDate,
  rule: RepeatRule,
  replaced: readonly Appointment[],
): CalendarDate[] {
  const existingDates = [...new Set(replaced.map(({ startAt }) => toCalendarDate(startAt)))];
  const hasSamePattern =
    existingDates[0] === start && replaced[0]?.series?.weekdays.join() === rule.weekdays.join();
  if (!hasSamePattern) return listRuleDates(start, rule);

  const addedDates = listRuleDates(addCalendarDays(existingDates.at(-1) ?? start, 1), rule);
  return [...existingDates.filter((date) => date <= rule.until), ...addedDates];
}

interface SeriesRequest {
  seriesId: string;
  /** `startAt` gives the first date and the local clock time of every occurrence. */
  fields: AppointmentFields;
  rule: RepeatRule;
  /** The occurrences that the plan replaces, oldest first. Their ids are reused in order. */
  replaced: readonly Appointment[];
  createId(): string;
}

/** Every occurrence has the same local start time and the same duration, also across daylight saving. */
export function planSeries({ seriesId, fields, rule, replaced, createId }: SeriesRequest): AppointmentChange {
  const saved = selectDates(toCalendarDate(fields.startAt), rule, replaced).map((date, index) => {
    const startAt = toLocalDate(date, toClockTime(fields.startAt)).toISOString();
    return {
      ...fields,
      id: replaced[index]?.id ?? createId(),
      startAt,
      endAt: addMilliseconds(startAt, getDurationMs(fields)),
      series: { id: seriesId, weekdays: rule.weekdays },
    };
  });
  return { saved, deletedIds: replaced.slice(saved.length).map(({ id }) => id) };
}
