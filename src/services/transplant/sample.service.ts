import { isDue } from '../../domain/transplant/dueDate';
import {
  calculateDueDate,
  getScheduleStart,
  SAMPLE_SCHEDULE_ID,
  type AntibodySample,
  type SampleInterval,
} from '../../domain/transplant/sample';
import type { CalendarDate } from '../../lib/dates';
import { getToday } from '../clock.service';
import { saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { areRemindersStopped } from './listing.service';

/** The rows that fit on a phone below the reminder card. */
export const SAMPLES_PER_PAGE = 9;

export interface NextSample {
  intervalMonths: SampleInterval;
  dueOn: CalendarDate;
}

export interface SampleStatus {
  lastSentOn: CalendarDate | undefined;
  /** `undefined` when no reminder is set. */
  next: NextSample | undefined;
  /** The patient stopped the reminders after a transplant or a removal, so `next` is not due. */
  isStopped: boolean;
  /** The next sample is due soon or overdue. */
  needsAttention: boolean;
}

/** Newest first. */
export function listSamples(runtime: Runtime, limit: number): AntibodySample[] {
  return runtime.records.list('antibodySample', { order: 'newestFirst', limit });
}

export function getLastSentDate(runtime: Runtime): CalendarDate | undefined {
  return runtime.records.getNewest('antibodySample')?.sentOn;
}

export function getSampleStatus(runtime: Runtime): SampleStatus {
  const lastSentOn = getLastSentDate(runtime);
  const schedule = runtime.records.get('sampleSchedule', SAMPLE_SCHEDULE_ID);
  const next = schedule && {
    intervalMonths: schedule.intervalMonths,
    dueOn: calculateDueDate(schedule, lastSentOn),
  };
  const isStopped = areRemindersStopped(runtime);
  const needsAttention = !isStopped && next !== undefined && isDue(next.dueOn, getToday(runtime));
  return { lastSentOn, next, isStopped, needsAttention };
}

/** Records a sample sent today. A repeat on the same day returns the existing record. */
export function markSampleSent(runtime: Runtime): AntibodySample {
  const today = getToday(runtime);
  const newest = runtime.records.getNewest('antibodySample');
  return newest?.sentOn === today ? newest : saveRecord(runtime, 'antibodySample', { sentOn: today });
}

export function saveSampleSchedule(runtime: Runtime, { intervalMonths, dueOn }: NextSample): void {
  saveRecord(runtime, 'sampleSchedule', {
    id: SAMPLE_SCHEDULE_ID,
    intervalMonths,
    firstDueOn: dueOn,
    startsOn: getScheduleStart(getToday(runtime), getLastSentDate(runtime)),
  });
}
