import type { DialysisSchedule } from '../../domain/reminders/dialysisSchedule';
import { t } from '../../i18n';
import { formatWeekdays } from '../../i18n/format';
import { formatClockTime } from '../../lib/formatDates';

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
