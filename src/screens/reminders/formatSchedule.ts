import type { DialysisSchedule } from '../../domain/reminders/dialysisSchedule';
import { t } from '../../i18n';
import { formatClockTime, formatWeekday } from '../../lib/formatDates';

const DAYS_PER_WEEK = 7;

/** "Every day" or "Mon, Wed, Fri" */
export function formatWeekdays(weekdays: readonly number[]): string {
  return weekdays.length === DAYS_PER_WEEK
    ? t('reminders.dialysis.everyDay')
    : weekdays.map((weekday) => formatWeekday(weekday, 'shortWeekday')).join(', ');
}

/** "Mon, Wed, Fri at 7:00 AM", "Every day, 4 times", "Off" or "Not set" */
export function formatScheduleSummary(schedule: DialysisSchedule | undefined): string {
  if (!schedule) return t('reminders.dialysis.notSet');
  if (!schedule.isEnabled) return t('reminders.dialysis.off');
  return t('reminders.dialysis.summary', {
    days: formatWeekdays(schedule.weekdays),
    time: schedule.times.map(formatClockTime).at(0),
    count: schedule.times.length,
  });
}
