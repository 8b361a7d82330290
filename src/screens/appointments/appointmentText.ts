import type { Appointment } from '../../domain/appointments/appointment';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/format';
import { DAY_MS, MINUTE_MS, type CalendarDate } from '../../lib/dates';
import { formatShortDate, formatTime, formatWeekday } from '../../lib/formatDates';

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
const DAYS_PER_WEEK = 7;

/** "9:30 AM to 10:15 AM" */
export function formatTimeRange({ startAt, endAt }: Appointment): string {
  return t('appointments.timeRange', { start: formatTime(startAt), end: formatTime(endAt) });
}

/** "None", "At the start", "2 h" or "1 day" */
export function formatReminderOffset(remindMin: number | undefined): string {
  if (remindMin === undefined) return t('appointments.reminder.none');
  if (remindMin === 0) return t('appointments.reminder.atStart');
  return remindMin % MINUTES_PER_DAY === 0
    ? t('appointments.reminder.days', { count: remindMin / MINUTES_PER_DAY })
    : formatDuration(remindMin);
}

/** "None", "At the start" or "1 day before" */
export function describeReminder(remindMin: number | undefined): string {
  const offset = formatReminderOffset(remindMin);
  return remindMin ? t('appointments.reminder.before', { offset }) : offset;
}

/** "Mon, Wed, Fri until Mar 31" */
export function describeRepeat(
  weekdays: readonly number[],
  until: CalendarDate | undefined,
  today: CalendarDate,
): string {
  const days =
    weekdays.length === DAYS_PER_WEEK
      ? t('appointments.detail.everyDay')
      : weekdays.map((weekday) => formatWeekday(weekday, 'shortWeekday')).join(', ');
  return until ? t('appointments.detail.repeatsUntil', { days, date: formatShortDate(until, today) }) : days;
}
