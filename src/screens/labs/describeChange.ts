import { isPostDialysis, type LabResult } from '../../domain/labs/lab';
import { convertLabValue } from '../../domain/labs/units';
import { t } from '../../i18n';
import { formatLabValue } from '../../i18n/formatLabs';
import { addCalendarMonths, type CalendarDate } from '../../lib/dates';
import { formatDate, formatShortDate } from '../../lib/formatDates';

/** "Jan 5, up 0.9 since Dec 8", or only the date when no exact earlier result is comparable. */
export function describeChange(
  latest: LabResult,
  earlierResults: readonly LabResult[],
  today: CalendarDate,
): string {
  const date = formatShortDate(latest.drawnAt, today);
  const previous = earlierResults.find((result) => isPostDialysis(result) === isPostDialysis(latest));
  if (!previous || previous.comparator || latest.comparator) return date;
  const previousValue = convertLabValue(latest.testId, previous.value, previous.unit, latest.unit);
  if (previousValue === undefined) return date;

  const isWithinYear = previous.drawnAt > addCalendarMonths(today, -11);
  const previousDate = formatDate(previous.drawnAt, isWithinYear ? 'monthDay' : 'monthDayYear');
  const change = latest.value - previousValue;
  if (change === 0) return t('labs.detail.unchanged', { date, previousDate });
  const amount = formatLabValue({ ...latest, value: Math.abs(change) });
  return t(change > 0 ? 'labs.detail.up' : 'labs.detail.down', { date, amount, previousDate });
}
