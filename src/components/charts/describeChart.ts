import { t } from '../../i18n';
import { formatDateRange } from '../../i18n/format';
import { getBounds } from '../../lib/charts/scale';
import type { CalendarDate, DateRange } from '../../lib/dates';
import { formatShortDate } from '../../lib/formatDates';

export function describeDates(range: DateRange, today: CalendarDate): string {
  return range.start === range.end ? formatShortDate(range.start, today) : formatDateRange(range, today);
}

/** Prefixes `value` with `label`, when there is one. */
export function labelValue(label: string | undefined, value: string): string {
  return label === undefined ? value : t('charts.labeledValue', { label, value });
}

/** `points` is ordered oldest first and must not be empty. */
export function describeValues(
  points: readonly { value: number }[],
  formatValue: (value: number) => string,
): string {
  const values = points.map(({ value }) => value);
  const { min, max } = getBounds(values);
  return t('charts.summary.values', {
    count: values.length,
    latest: formatValue(values.at(-1) ?? min),
    lowest: formatValue(min),
    highest: formatValue(max),
  });
}
