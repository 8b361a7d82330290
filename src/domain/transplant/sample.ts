import { z } from 'zod';

import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../../lib/dates';
import { calendarDateSchema, recordSchema } from '../record';

export const SAMPLE_SCHEDULE_ID = 'sampleSchedule';
export const SAMPLE_INTERVALS_MONTHS = [1, 3] as const;

/** A blood sample that was sent to the transplant center. */
export const antibodySampleSchema = recordSchema.extend({ sentOn: calendarDateSchema });

export const sampleScheduleSchema = recordSchema.extend({
  intervalMonths: z.literal(SAMPLE_INTERVALS_MONTHS),
  /** The due date that the patient chose. It holds until a sample is sent on or after it or `startsOn`. */
  firstDueOn: calendarDateSchema,
  startsOn: calendarDateSchema,
});

export type AntibodySample = z.infer<typeof antibodySampleSchema>;
export type SampleSchedule = z.infer<typeof sampleScheduleSchema>;
export type SampleInterval = SampleSchedule['intervalMonths'];

/** Excludes a sample that is already recorded today, so that it does not replace the due date just chosen. */
export function getScheduleStart(today: CalendarDate, lastSentOn: CalendarDate | undefined): CalendarDate {
  return lastSentOn !== undefined && lastSentOn >= today ? addCalendarDays(lastSentOn, 1) : today;
}

/** Counts from the last sample, so that the center's newest sample is never older than the interval. */
export function calculateDueDate(
  {
    intervalMonths,
    firstDueOn,
    startsOn,
  }: Pick<SampleSchedule, 'intervalMonths' | 'firstDueOn' | 'startsOn'>,
  lastSentOn: CalendarDate | undefined,
): CalendarDate {
  const isFirstSampleSent = lastSentOn !== undefined && (lastSentOn >= startsOn || lastSentOn >= firstDueOn);
  return isFirstSampleSent ? addCalendarMonths(lastSentOn, intervalMonths) : firstDueOn;
}

/** Returns `dueOn` and its repeats up to `lastDate`, so that reminders continue when no sample is marked sent. */
export function listReminderDates(
  dueOn: CalendarDate,
  intervalMonths: SampleInterval,
  lastDate: CalendarDate,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  // Each repeat counts from dueOn, so that the 31st returns after a shorter month.
  for (let date = dueOn; date <= lastDate; date = addCalendarMonths(dueOn, dates.length * intervalMonths)) {
    dates.push(date);
  }
  return dates;
}
