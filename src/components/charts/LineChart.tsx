import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../contexts/useQuery';
import { formatDay, formatDayAndTime } from '../../i18n/format';
import { createLinearScale, getBounds } from '../../lib/charts/scale';
import { listSteps } from '../../lib/charts/steps';
import { createTimeLabels, filterByTime, toTimeBounds } from '../../lib/charts/timeAxis';
import { createValueAxis } from '../../lib/charts/valueAxis';
import { groupBy } from '../../lib/collections';
import { toCalendarDate } from '../../lib/dates';
import type { Bounds } from '../../lib/measures';
import { Text } from '../Text';
import type { LineChartProps, LineSeries } from './chart';
import type { CursorStop } from './ChartCursor';
import { ChartFrame } from './ChartFrame';
import { describeDates, describeValues, labelValue } from './describeChart';
import { PLOT_INSET, usePlot, type Plot } from './plot';
import { ReferenceLine } from './ReferenceLine';
import { SeriesMarks } from './SeriesMarks';

const DEFAULT_HEIGHT = 150;
/** Keeps the ticks of a small scale, such as 1 to 3, on whole numbers. */
const FIXED_AXIS_INTERVAL_COUNT = 3;

function Band({ plot, low, high }: { plot: Plot; low?: number; high?: number }): ReactElement {
  const top = plot.toY(Math.min(high ?? Infinity, plot.axis.max));
  const bottom = plot.toY(Math.max(low ?? -Infinity, plot.axis.min));
  return (
    <View
      className="absolute left-0 rounded bg-success/12"
      style={{ top, width: plot.width, height: bottom - top }}
    />
  );
}

interface LinePlotProps extends LineChartProps {
  /** The series that are not references, limited to `timeBounds`. None is empty. */
  dataSeries: readonly LineSeries[];
  timeBounds: Bounds;
}

function LinePlot({
  label,
  series,
  dataSeries,
  timeBounds,
  valueBounds,
  minimumValueBounds,
  band,
  hasTimeOfDay,
  formatValue,
  height = DEFAULT_HEIGHT,
}: LinePlotProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const getSeriesLabel = (item: LineSeries): string | undefined =>
    dataSeries.length > 1 ? item.label : undefined;

  const readings = dataSeries.flatMap((item) =>
    item.points.map(({ time, value }) => ({ time, value, seriesLabel: getSeriesLabel(item) })),
  );
  const references = series
    .filter(({ style }) => style === 'reference')
    .map((item) => ({ ...item, steps: listSteps(item.points, timeBounds) }))
    .filter(({ steps }) => steps.length > 0);

  const values = [...readings, ...references.flatMap(({ steps }) => steps)].map(({ value }) => value);
  const coveredValues = [band?.low, band?.high, minimumValueBounds?.min, minimumValueBounds?.max];
  const axis = valueBounds
    ? createValueAxis([valueBounds.min, valueBounds.max], FIXED_AXIS_INTERVAL_COUNT)
    : createValueAxis([...values, ...coveredValues].filter((value) => value !== undefined));
  const plot = usePlot(axis, height);
  const toX = createLinearScale(timeBounds, PLOT_INSET, plot.width - PLOT_INSET);

  function formatReadingTime(time: Date): string {
    return hasTimeOfDay
      ? formatDayAndTime(time.toISOString(), today)
      : formatDay(toCalendarDate(time), today);
  }

  const stops = [...groupBy(readings, ({ time }) => time)]
    .sort(([leftTime], [rightTime]) => leftTime - rightTime)
    .map(([time, group]): CursorStop => ({
      x: toX(time),
      getReadout: () => ({
        title: formatReadingTime(new Date(time)),
        lines: group.map(({ seriesLabel, value }) => labelValue(seriesLabel, formatValue(value))),
      }),
    }));

  const range = {
    start: toCalendarDate(new Date(timeBounds.min)),
    end: toCalendarDate(new Date(timeBounds.max)),
  };
  const summary = [
    t('charts.summary.title', { label, dates: describeDates(range, today) }),
    ...dataSeries.map((item) => labelValue(getSeriesLabel(item), describeValues(item.points, formatValue))),
  ].join(' ');

  return (
    <ChartFrame
      plot={plot}
      dateLabels={createTimeLabels(timeBounds)}
      summary={summary}
      stops={stops}
      legend={dataSeries.length > 1 ? [...dataSeries, ...references] : references}
    >
      {band && (band.low ?? band.high) !== undefined && <Band plot={plot} {...band} />}
      {references.map((item) => (
        <ReferenceLine key={item.label} plot={plot} steps={item.steps} tone={item.tone} toX={toX} />
      ))}
      {dataSeries.map((item) => (
        <SeriesMarks key={item.label} series={item} plot={plot} toX={toX} />
      ))}
    </ChartFrame>
  );
}

/** Readings on a true time axis. Until a series has two points in `range`, it is one line of text. */
export function LineChart(props: LineChartProps): ReactElement {
  const { t } = useTranslation();
  const allSeries = props.series.filter(({ style }) => style !== 'reference');
  const timeBounds = props.range
    ? toTimeBounds(props.range)
    : getBounds(allSeries.flatMap(({ points }) => points.map(({ time }) => time)));
  const dataSeries = allSeries
    .map((item) => ({ ...item, points: filterByTime(item.points, timeBounds) }))
    .filter(({ points }) => points.length > 0);

  if (dataSeries.every(({ points }) => points.length < 2)) {
    return (
      <Text variant="secondary">
        {t(dataSeries.length === 0 ? 'charts.needsTwoEntries' : 'charts.needsNextEntry')}
      </Text>
    );
  }
  return <LinePlot {...props} dataSeries={dataSeries} timeBounds={timeBounds} />;
}
