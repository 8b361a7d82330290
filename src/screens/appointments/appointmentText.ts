import type { Appointment } from '../../domain/appointments/appointment';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/format';
import { DAY_MS, MINUTE_MS } from '../../lib/dates';
import { formatTime } from '../../lib/formatDates';

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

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
