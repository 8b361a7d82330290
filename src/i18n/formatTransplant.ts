import type { Profile } from '../domain/profile/profile';
import { isDue } from '../domain/transplant/dueDate';
import type { ListingStatus, WaitingTimeStart } from '../domain/transplant/listing';
import type { ElapsedTime } from '../domain/transplant/waitingTime';
import { countDaysBetween, type CalendarDate } from '../lib/dates';
import { formatDate, formatShortDate } from '../lib/formatDates';
import { t } from '.';

export function formatListingStatus(status: ListingStatus): string {
  return t(`transplant.status.${status}.name`);
}

/** "2 yr 7 mo" or "2 years 7 months". Days appear only during the first month. */
export function formatElapsedTime({ years, months, days }: ElapsedTime, style: 'short' | 'long'): string {
  const parts: string[] = [];
  if (years > 0) parts.push(t(`transplant.elapsed.${style}.years`, { count: years }));
  if (months > 0) parts.push(t(`transplant.elapsed.${style}.months`, { count: months }));
  return parts.length > 0 ? parts.join(' ') : t('transplant.elapsed.days', { count: days });
}

/** "from dialysis start on Jun 3, 2024" */
export function formatWaitingTimeOrigin({ basis, date }: WaitingTimeStart): string {
  return t(`transplant.waitingTime.origin.${basis}`, { date: formatDate(date) });
}

/** "Was due Jan 5", "Due tomorrow", "Due in 3 days" or "Next due Feb 12". */
export function formatDueDate(dueOn: CalendarDate, today: CalendarDate): string {
  const date = formatShortDate(dueOn, today);
  const dayCount = countDaysBetween(today, dueOn);
  if (dayCount < 0) return t('transplant.due.overdue', { date });
  if (dayCount === 0) return t('transplant.due.today');
  if (dayCount === 1) return t('transplant.due.tomorrow');
  return isDue(dueOn, today)
    ? t('transplant.due.inDays', { dayCount })
    : t('transplant.due.onDate', { date });
}

/** "O positive" */
export function formatBloodType(bloodType: NonNullable<Profile['bloodType']>): string {
  const group = bloodType.slice(0, -1);
  return t(bloodType.endsWith('+') ? 'transplant.medical.positive' : 'transplant.medical.negative', {
    group,
  });
}
