import type { DateRange, CalendarDate } from '../../lib/dates';
import type { Tone } from '../theme';

interface ChartProps {
  /** Names the chart in its spoken summary, such as "Daily fluid". */
  label: string;
  /** Formats a value with its unit, for the summary and the value under a finger. */
  formatValue(value: number): string;
  height?: number;
}

export interface LinePoint {
  /** Milliseconds since the epoch. */
  time: number;
  /** In the displayed unit. */
  value: number;
  /** Drawn in the warning color, such as a result outside its range. */
  isFlagged?: boolean;
}

export interface LineSeries {
  label: string;
  tone: Tone;
  /** Oldest first. */
  points: readonly LinePoint[];
  /** `reference` is a dashed step line that is left out of the summary, such as a target weight. */
  style?: 'line' | 'dots' | 'reference';
}

export interface LineChartProps extends ChartProps {
  series: readonly LineSeries[];
  /** The time axis. It defaults to the span of the points. */
  range?: DateRange;
  /** A fixed value axis, such as 0 to 100. It defaults to round values around the points. */
  valueBounds?: { min: number; max: number };
  /** The default value axis covers at least these bounds, so that a small change does not fill the chart. */
  minimumValueBounds?: { min: number; max: number };
  /** A shaded reference range. A missing end extends to the edge of the chart. */
  band?: { low?: number; high?: number };
  /** Shows the time of day with the value under a finger. */
  hasTimeOfDay?: boolean;
}

export interface DayBar {
  date: CalendarDate;
  /** In the displayed unit. It can be negative. */
  value: number;
  isFlagged?: boolean;
}

export interface DailyBarChartProps extends ChartProps {
  tone: Tone;
  range: DateRange;
  /** Oldest first. A date with no bar is a gap. */
  bars: readonly DayBar[];
  /** A dashed line that follows the limit in force on each date. */
  limit?: { label: string; getValue(date: CalendarDate): number | undefined };
}
