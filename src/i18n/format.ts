import {
  countDaysBetween,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
  type Instant,
} from '../lib/dates';
import { formatDate, formatShortDate, formatTime, formatWeekday } from '../lib/formatDates';
import { formatNumber } from '../lib/formatNumbers';
import type { Measure } from '../lib/measures';
import { t } from '.';

export function getUnitLabel(measure: Measure): string {
  return t(`common.units.${measure.unit}`);
}

/** Converts a stored metric value and formats it with no unit: "1,500". */
export function formatMeasureValue(stored: number, measure: Measure): string {
  const minDecimals = measure.unit === 'flOz' ? 0 : measure.displayDecimals;
  return formatNumber(measure.toDisplay(stored), measure.displayDecimals, minDecimals);
}

/** Converts a stored metric value and formats it with its unit: "1,500 mL". */
export function formatMeasure(stored: number, measure: Measure): string {
  return `${formatMeasureValue(stored, measure)} ${getUnitLabel(measure)}`;
}

/** "Today", "Yesterday", "Tomorrow", "Tue, Jan 12", or "Jan 12, 2026" in another year. */
export function formatDay(date: CalendarDate, today: CalendarDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === -1) return t('common.yesterday');
  if (dayOffset === 1) return t('common.tomorrow');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'shortWeekdayDate' : 'monthDayYear');
}

/** "Today, 7:10 AM" */
export function formatDayAndTime(time: Instant, today: CalendarDate): string {
  return t('common.dayAndTime', { day: formatDay(toCalendarDate(time), today), time: formatTime(time) });
}

/** "Jan 4 to Jan 10" */
export function formatDateRange({ start, end }: DateRange, today: CalendarDate): string {
  return t('common.dateRange', { start: formatShortDate(start, today), end: formatShortDate(end, today) });
}

/** "3 h 45 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.duration.minutes', { minutes });
  return minutes === 0
    ? t('common.duration.hours', { hours })
    : t('common.duration.hoursMinutes', { hours, minutes });
}

const DAYS_PER_WEEK = 7;

/** "Every day" or "Mon, Wed, Fri" */
export function formatWeekdays(weekdays: readonly number[]): string {
  return weekdays.length === DAYS_PER_WEEK
    ? t('common.everyDay')
    : weekdays.map((weekday) => formatWeekday(weekday, 'shortWeekday')).join(', ');
}
