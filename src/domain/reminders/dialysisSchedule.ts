import { z } from 'zod';

import {
  addCalendarDays,
  getWeekday,
  HOUR_MS,
  listDates,
  toCalendarDate,
  toLocalDate,
} from '../../lib/dates';
import type { Modality } from '../profile/profile';
import { clockTimeSchema, recordSchema, weekdaySchema } from '../record';
import type { ReminderWindow } from './reminder';

export const DIALYSIS_SCHEDULE_ID = 'dialysisReminderSchedule';

/** A session this long before a reminder, or less, cancels it. */
const MAX_LEAD_MS = HOUR_MS;

export const dialysisScheduleSchema = recordSchema.extend({
  isEnabled: z.boolean(),
  weekdays: z.array(weekdaySchema).min(1),
  times: z.array(clockTimeSchema).min(1),
});

export type DialysisSchedule = z.infer<typeof dialysisScheduleSchema>;
export type WeeklyTimes = Pick<DialysisSchedule, 'weekdays' | 'times'>;

/** The values that the form opens with when no schedule exists. */
export function getSuggestedSchedule(modality: Modality | undefined): WeeklyTimes {
  return {
    weekdays: modality === 'clinicHd' || modality === 'homeHd' ? [1, 3, 5] : [0, 1, 2, 3, 4, 5, 6],
    times: [modality === 'pdCycler' ? '21:00' : '08:00'],
  };
}

/** Returns distinct epoch milliseconds in order. On a daylight saving date, 02:30 and 03:30 can coincide. */
function listOccurrenceTimes({ weekdays, times }: WeeklyTimes, { from, to }: ReminderWindow): number[] {
  // The previous date supplies the gap before the first occurrence in the window.
  const occurrences = listDates({ start: addCalendarDays(toCalendarDate(from), -1), end: toCalendarDate(to) })
    .filter((date) => weekdays.includes(getWeekday(date)))
    .flatMap((date) => times.map((time) => toLocalDate(date, time).getTime()));
  return [...new Set(occurrences)].sort((left, right) => left - right);
}

/**
 * Returns the times in `window` that still need a reminder. The lead is at most half the gap to the previous
 * time, so a session logged for one time does not also cancel the next.
 */
export function listUnloggedTimes(
  schedule: WeeklyTimes,
  window: ReminderWindow,
  lastSessionEnd: Date | undefined,
): Date[] {
  const lastSessionEndMs = lastSessionEnd?.getTime() ?? -Infinity;
  return listOccurrenceTimes(schedule, window)
    .filter((timeMs, index, timesMs) => {
      const leadMs = Math.min(MAX_LEAD_MS, (timeMs - (timesMs[index - 1] ?? -Infinity)) / 2);
      return lastSessionEndMs < timeMs - leadMs;
    })
    .map((timeMs) => new Date(timeMs))
    .filter((time) => time >= window.from && time < window.to);
}
