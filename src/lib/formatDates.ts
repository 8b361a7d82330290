import { toLocalDate, type CalendarDate, type ClockTime, type Instant } from './dates';

const DATE_STYLES = {
  /** Jan 12 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Jan 12, 2027 */
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Jan 2027 */
  monthYear: { month: 'short', year: 'numeric' },
  /** Tue, Jan 12 */
  shortWeekdayDate: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Tuesday, January 12 */
  longWeekdayDate: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** Tue */
  shortWeekday: { weekday: 'short' },
  /** T */
  narrowWeekday: { weekday: 'narrow' },
  /** 5:20 PM */
  time: { hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatStyle = keyof typeof DATE_STYLES;
type DateStyle = Exclude<FormatStyle, 'time'>;

const formatters = new Map<FormatStyle, Intl.DateTimeFormat>();

/** Formats the local fields of `date` as UTC, so a cached formatter stays correct after a time zone change. */
function formatLocalFields(date: Date, style: FormatStyle): string {
  let formatter = formatters.get(style);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(undefined, { ...DATE_STYLES[style], timeZone: 'UTC' });
    formatters.set(style, formatter);
  }
  return formatter.format(
    Date.UTC(date.getFullYear(), date.getMonth(), date.getDate(), date.getHours(), date.getMinutes()),
  );
}

export function formatDate(date: CalendarDate, style: DateStyle = 'monthDayYear'): string {
  return formatLocalFields(toLocalDate(date), style);
}

/** Omits the year when `date` is in the same year as `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'monthDayYear');
}

export function formatTime(time: Date | Instant): string {
  return formatLocalFields(new Date(time), 'time');
}

/** A Sunday with no daylight saving transition in any time zone. */
const REFERENCE_SUNDAY = '2023-01-01';

export function formatClockTime(time: ClockTime): string {
  return formatTime(toLocalDate(REFERENCE_SUNDAY, time));
}

/** `weekday` is 0 for Sunday through 6 for Saturday. */
export function formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday' | 'narrowWeekday'): string {
  const date = toLocalDate(REFERENCE_SUNDAY);
  date.setDate(date.getDate() + weekday);
  return formatLocalFields(date, style);
}
