import {
  addCalendarDays,
  countDaysBetween,
  listDates,
  toCalendarDate,
  toLocalDate,
  type DateRange,
} from '../dates';
import { formatDate } from '../formatDates';
import type { Bounds } from '../measures';
import type { TimePoint } from './scale';

const MAX_WEEKDAY_LABEL_COUNT = 7;
const MAX_MONTH_DAY_SPAN_DAYS = 270;

export interface DateLabels {
  labels: string[];
  /** `columns` centers each label in an equal column. `spread` puts them at the start, middle and end. */
  layout: 'columns' | 'spread';
}

/** Returns the first and the last millisecond of `range` in the local time zone. */
export function toTimeBounds({ start, end }: DateRange): Bounds {
  return { min: toLocalDate(start).getTime(), max: toLocalDate(addCalendarDays(end, 1)).getTime() - 1 };
}

export function filterByTime<Point extends TimePoint>(
  points: readonly Point[],
  { min, max }: Bounds,
): Point[] {
  return points.filter(({ time }) => time >= min && time <= max);
}

/** Labels the start, the middle and the end of a time axis, and repeats no label. */
export function createTimeLabels({ min, max }: Bounds): DateLabels {
  const start = toCalendarDate(new Date(min));
  const middle = toCalendarDate(new Date((min + max) / 2));
  const end = toCalendarDate(new Date(max));
  const style = countDaysBetween(start, end) > MAX_MONTH_DAY_SPAN_DAYS ? 'monthYear' : 'monthDay';
  const labels = [...new Set([start, middle, end])].map((date) => formatDate(date, style));
  return { labels, layout: labels.length === 1 ? 'columns' : 'spread' };
}

/** Labels each day of a week or less with its weekday, and a longer range like a time axis. */
export function createDayLabels(range: DateRange): DateLabels {
  if (countDaysBetween(range.start, range.end) >= MAX_WEEKDAY_LABEL_COUNT) {
    return createTimeLabels(toTimeBounds(range));
  }
  return { labels: listDates(range).map((date) => formatDate(date, 'narrowWeekday')), layout: 'columns' };
}
