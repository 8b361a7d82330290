import { downsamplePoints } from '../../lib/charts/downsample';
import { listPeriods, type DayValue } from '../../lib/charts/periods';
import { createLinearScale, type Scale, type TimePoint } from '../../lib/charts/scale';
import { createStepPath, type Step } from '../../lib/charts/steps';
import { toTimeBounds } from '../../lib/charts/timeAxis';
import { createValueAxis } from '../../lib/charts/valueAxis';
import { addCalendarDays, countDaysBetween, type DateRange } from '../../lib/dates';
import { formatDate } from '../../lib/formatDates';
import { roundToDecimals } from '../../lib/formatNumbers';
import { html, type Html } from './html';
import type { Figure } from './section';

/** In the units of the `viewBox`, which are about one CSS pixel. */
const WIDTH = 720;
const HEIGHT = 162;
const PLOT = { left: 44, right: WIDTH - 22, top: 30, bottom: HEIGHT - 22 };
const LEGEND_ITEM_WIDTH = 150;
const MAX_POINT_COUNT = 200;
const MAX_DATE_LABEL_COUNT = 7;
const MAX_MONTH_DAY_RANGE_DAYS = 366;
const MAX_BAR_WIDTH = 26;
const BAR_WIDTH_RATIO = 0.7;

const SERIES_MARKS = ['solid', 'hollow', 'ring'] as const;

/** Each mark differs in shape or lightness, not only in color. */
type Mark = (typeof SERIES_MARKS)[number] | 'bar' | 'marked-bar' | 'reference';

export interface Chart {
  /** The accessible name. */
  label: string;
  range: DateRange;
  /** A dashed line, such as a limit or a target. */
  reference?: { label: string; steps: readonly Step[] };
}

export interface Series {
  label: string;
  /** Oldest first. */
  points: readonly TimePoint[];
}

interface Plot {
  /** The values that the vertical axis must cover. */
  values: readonly number[];
  legend: { mark: Mark; label: string }[];
  renderMarks(toX: Scale, toY: Scale): Html[];
}

const roundPixel = (pixel: number): number => roundToDecimals(pixel, 2);

function renderMarker(mark: Mark, x: number, y: number): Html {
  if (mark === 'reference') return html`<path class="reference" d="M${x - 8} ${y}h14" />`;
  if (mark === 'solid' || mark === 'ring')
    return html`<circle class="${mark}" cx="${x}" cy="${y}" r="2.3" />`;
  const radius = mark === 'hollow' ? 2 : 4;
  return html`<path
    class="${mark}"
    d="M${x} ${y}m-${radius} -${radius}h${2 * radius}v${2 * radius}h-${2 * radius}z"
  />`;
}

function renderDateLabels(range: DateRange, toX: Scale): Html[] {
  const dayCount = countDaysBetween(range.start, range.end) + 1;
  const interval = Math.ceil(dayCount / MAX_DATE_LABEL_COUNT);
  const style = dayCount <= MAX_MONTH_DAY_RANGE_DAYS ? 'monthDay' : 'monthYear';
  return Array.from({ length: Math.ceil(dayCount / interval) }, (_, index) => {
    const date = addCalendarDays(range.end, -index * interval);
    const { min, max } = toTimeBounds({ start: date, end: date });
    const x = toX((min + max) / 2);
    return html`<path class="grid" d="M${x} ${PLOT.bottom}v5" /><text
        x="${x}"
        y="${HEIGHT - 5}"
        text-anchor="middle"
        >${formatDate(date, style)}</text
      >`;
  });
}

function createFigure({ label, range, reference }: Chart, plot: Plot): Figure {
  const steps = reference?.steps ?? [];
  const axis = createValueAxis([...plot.values, ...steps.map(({ value }) => value)], 5);
  const scaleTime = createLinearScale(toTimeBounds(range), PLOT.left, PLOT.right);
  const scaleValue = createLinearScale(axis, PLOT.bottom, PLOT.top);
  const toX: Scale = (time) => roundPixel(scaleTime(time));
  const toY: Scale = (value) => roundPixel(scaleValue(value));

  const legend = [...plot.legend];
  if (reference && steps.length > 0) legend.push({ mark: 'reference', label: reference.label });
  const legendItems = legend.map((item, index) => {
    const x = PLOT.left + 8 + index * LEGEND_ITEM_WIDTH;
    return html`${renderMarker(item.mark, x, 14)}<text x="${x + 11}" y="17.5">${item.label}</text>`;
  });
  const gridLines = axis.ticks.map(
    (tick) =>
      html`<path class="grid" d="M${PLOT.left} ${toY(tick.value)}H${PLOT.right}" /><text
          x="${PLOT.left - 6}"
          y="${toY(tick.value) + 3.5}"
          text-anchor="end"
          >${tick.label}</text
        >`,
  );
  return {
    height: HEIGHT,
    content: html`<svg
      class="chart"
      role="img"
      aria-label="${label}"
      height="${HEIGHT}"
      viewBox="0 0 ${WIDTH} ${HEIGHT}"
    >
      ${legendItems}${gridLines}${renderDateLabels(range, toX)}${plot.renderMarks(toX, toY)}
      <path class="reference" d="${createStepPath(steps, toX, toY)}" />
    </svg>`,
  };
}

/** Plots up to three series against time. Each must have at least one point. */
export function createLineChart(chart: Chart, series: readonly Series[]): Figure {
  const markedSeries = series.map(({ label, points }, index) => ({
    label,
    points: downsamplePoints(points, MAX_POINT_COUNT),
    mark: SERIES_MARKS[index] ?? 'ring',
  }));
  return createFigure(chart, {
    values: markedSeries.flatMap(({ points }) => points.map(({ value }) => value)),
    legend: markedSeries,
    renderMarks: (toX, toY) =>
      markedSeries.map(({ points, mark }) => {
        const coordinates = points.map(({ time, value }) => `${toX(time)},${toY(value)}`).join(' ');
        const markers = points.map(({ time, value }) => renderMarker(mark, toX(time), toY(value)));
        return html`<polyline class="line" points="${coordinates}" />${markers}`;
      }),
  });
}

interface Bars {
  label: string;
  /** A day that is missing is a gap. */
  days: readonly (DayValue & { isMarked?: boolean })[];
  /** The legend text of the dark bars. */
  markedLabel?: string;
}

/** Draws one bar a day, or the daily average of each period in a long range. */
export function createBarChart(chart: Chart, { label, days, markedLabel }: Bars): Figure {
  const bars = listPeriods(days, chart.range).flatMap(({ value, days: periodDays, ...dates }) =>
    value === undefined
      ? []
      : [{ value, isMarked: periodDays.every((day) => day.isMarked), ...toTimeBounds(dates) }],
  );
  const legend: Plot['legend'] = [{ mark: 'bar', label }];
  if (markedLabel && bars.some((bar) => bar.isMarked))
    legend.push({ mark: 'marked-bar', label: markedLabel });

  return createFigure(chart, {
    values: [0, ...bars.map(({ value }) => value)],
    legend,
    renderMarks: (toX, toY) =>
      bars.map(({ value, isMarked, min, max }) => {
        const width = roundPixel(Math.min(MAX_BAR_WIDTH, (toX(max) - toX(min)) * BAR_WIDTH_RATIO));
        const x = roundPixel(toX((min + max) / 2) - width / 2);
        // A logged zero keeps a sliver, which tells it from a gap.
        const height = roundPixel(Math.max(1, Math.abs(toY(value) - toY(0))));
        return html`<rect
          class="${isMarked ? 'marked-bar' : 'bar'}"
          x="${x}"
          y="${toY(Math.max(0, value))}"
          width="${width}"
          height="${height}"
        />`;
      }),
  });
}
