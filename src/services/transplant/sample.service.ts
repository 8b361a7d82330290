import type { Reminder } from '../../domain/reminders/reminder';
import {
  calculateDueDate,
  getScheduleStart,
  listReminderDates,
  SAMPLE_DUE_SOON_DAYS,
  SAMPLE_SCHEDULE_ID,
  type AntibodySample,
  type SampleInterval,
} from '../../domain/transplant/sample';
import { t } from '../../i18n';
import {
  countDaysBetween,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
  type ClockTime,
} from '../../lib/dates';
import { getToday } from '../clock.service';
import { saveRecord } from '../records.service';
import type { ReminderSource } from '../reminders/reminderSource';
import type { Runtime } from '../runtime';
import { areRemindersStopped } from './listing.service';

const REMINDER_TIME: ClockTime = '09:00';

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

/** Returns the dates sent, newest first. `from` limits the read to that date and later. */
export function listSampleDates(runtime: Runtime, from?: CalendarDate): CalendarDate[] {
  return runtime.records.list('antibodySample', { from, order: 'newestFirst' }).map(({ sentOn }) => sentOn);
}

function getLastSentDate(runtime: Runtime): CalendarDate | undefined {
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
  const isDueSoon =
    next !== undefined && countDaysBetween(getToday(runtime), next.dueOn) <= SAMPLE_DUE_SOON_DAYS;
  return { lastSentOn, next, isStopped, needsAttention: isDueSoon && !isStopped };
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

function createReminder(date: CalendarDate): Reminder {
  return {
    id: `antibody-sample:${date}`,
    kind: 'transplant',
    at: toLocalDate(date, REMINDER_TIME).toISOString(),
    link: '/transplant/samples',
    detailedText: { title: t('pra.sample.reminder.title'), body: t('pra.sample.reminder.body') },
    privateText: { title: t('pra.sample.reminder.privateTitle'), body: t('pra.sample.reminder.privateBody') },
  };
}

/** `transplantReminderSource` omits this source while the reminders are stopped. */
export const sampleReminderSource: ReminderSource = {
  topics: ['antibodySample', 'sampleSchedule'],
  listReminders(runtime, { from, to }) {
    const { next } = getSampleStatus(runtime);
    if (!next) return [];
    return listReminderDates(next.dueOn, next.intervalMonths, toCalendarDate(to))
      .map(createReminder)
      .filter(({ at }) => at >= from.toISOString() && at < to.toISOString());
  },
};
