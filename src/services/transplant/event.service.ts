import type { Reminder } from '../../domain/reminders/reminder';
import {
  getSampleDueDate,
  isSamplePending,
  TRANSFUSION_SAMPLE_DELAY_DAYS,
  type TransplantEvent,
} from '../../domain/transplant/event';
import { t } from '../../i18n';
import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from '../../lib/dates';
import { getToday } from '../clock.service';
import { saveRecord } from '../records.service';
import type { ReminderSource } from '../reminders/reminderSource';
import type { Runtime } from '../runtime';
import { areRemindersStopped } from './listing.service';
import { listSampleDates } from './sample.service';

const RECENT_DAY_COUNT = 90;
const SAMPLE_REMINDER_TIME = '09:00';

/** Newest first. */
export function listUnreportedEvents(runtime: Runtime): TransplantEvent[] {
  return runtime.records.list('transplantEvent', { group: 'unreported', order: 'newestFirst' });
}

/** Newest first. */
export function listReportedEvents(runtime: Runtime, limit: number): TransplantEvent[] {
  return runtime.records.list('transplantEvent', { group: 'reported', order: 'newestFirst', limit });
}

/** Returns the events of the last 90 days, reported or not, newest first. It excludes planned events. */
export function listRecentEvents(runtime: Runtime): TransplantEvent[] {
  const today = getToday(runtime);
  return runtime.records.list('transplantEvent', {
    from: addCalendarDays(today, -RECENT_DAY_COUNT),
    to: addCalendarDays(today, 1),
    order: 'newestFirst',
  });
}

export function markEventReported(runtime: Runtime, event: TransplantEvent): void {
  saveRecord(runtime, 'transplantEvent', { ...event, reportedOn: getToday(runtime) });
}

/** Returns the transfusions dated `from` or later whose sample has not been sent, oldest first. */
function listPendingTransfusionsFrom(runtime: Runtime, from: CalendarDate): TransplantEvent[] {
  const sampleDates = listSampleDates(runtime, from);
  return runtime.records
    .list('transplantEvent', { from })
    .filter((event) => isSamplePending(event, sampleDates));
}

/** Returns the transfusions of the last 90 days whose sample has not been sent, oldest first. */
export function listPendingTransfusions(runtime: Runtime): TransplantEvent[] {
  if (areRemindersStopped(runtime)) return [];
  return listPendingTransfusionsFrom(runtime, addCalendarDays(getToday(runtime), -RECENT_DAY_COUNT));
}

function createSampleReminder(transfusion: TransplantEvent): Reminder {
  const dueDate = getSampleDueDate(transfusion.date);
  return {
    id: `transfusion-sample:${transfusion.id}:${dueDate}`,
    kind: 'transplant',
    at: toLocalDate(dueDate, SAMPLE_REMINDER_TIME).toISOString(),
    link: '/transplant/events',
    detailedText: {
      title: t('careTeam.events.sample.reminderTitle'),
      body: t('careTeam.events.sample.reminderBody', { days: TRANSFUSION_SAMPLE_DELAY_DAYS }),
    },
    privateText: {
      title: t('pra.sample.reminder.privateTitle'),
      body: t('pra.sample.reminder.privateBody'),
    },
  };
}

export const eventReminderSource: ReminderSource = {
  topics: ['transplantEvent', 'antibodySample'],
  listReminders(runtime, { from, to }) {
    const firstDate = addCalendarDays(toCalendarDate(from), -TRANSFUSION_SAMPLE_DELAY_DAYS);
    return listPendingTransfusionsFrom(runtime, firstDate)
      .map(createSampleReminder)
      .filter(({ at }) => at >= from.toISOString() && at < to.toISOString());
  },
};
