import { calculateDailyAverage } from '../../domain/dailyAverage';
import { t } from '../../i18n';
import { getDaysPerPeriod, type DayValue } from '../../lib/charts/periods';
import type { CalendarDate, DateRange } from '../../lib/dates';

/** Returns the daily average of the screens, or today's total when no full day is logged. */
export function getDailyHeadline(
  days: readonly DayValue[],
  today: CalendarDate,
): { value: number; caption: string } | undefined {
  const average = calculateDailyAverage(days, today);
  if (average)
    return { value: average.value, caption: t('reports.pdf.average', { count: average.dayCount }) };
  return days[0] && { value: days[0].value, caption: t('reports.pdf.partialDay') };
}

/** Says what one bar stands for. */
export function formatBarLabel(range: DateRange): string {
  const dayCount = getDaysPerPeriod(range);
  return dayCount === 1 ? t('reports.pdf.dailyTotal') : t('reports.pdf.periodAverage', { dayCount });
}
