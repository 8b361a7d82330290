import { createLinearScale, type Scale } from '../../lib/charts/scale';
import type { ValueAxis } from '../../lib/charts/valueAxis';
import { useMeasuredWidth } from './useMeasuredWidth';

/** The space inside the plot's edges, in which a dot or an axis label on the edge is drawn whole. */
export const PLOT_INSET = 8;

const ESTIMATED_CHART_WIDTH = 326;
const AXIS_CHARACTER_WIDTH = 7.5;
const AXIS_LABEL_GAP = 10;
const MIN_AXIS_CHARACTER_COUNT = 3;

/** The area in which data is drawn, in pixels from its top left corner. */
export interface Plot {
  width: number;
  height: number;
  axis: ValueAxis;
  toY: Scale;
  /** Measures the whole chart, which is the plot and the value axis on its right. */
  onLayout: ReturnType<typeof useMeasuredWidth>[1];
}

export function usePlot(axis: ValueAxis, height: number): Plot {
  const [chartWidth, onLayout] = useMeasuredWidth(ESTIMATED_CHART_WIDTH);
  const characterCount = Math.max(MIN_AXIS_CHARACTER_COUNT, ...axis.ticks.map(({ label }) => label.length));
  return {
    width: Math.floor(chartWidth - characterCount * AXIS_CHARACTER_WIDTH - AXIS_LABEL_GAP),
    height,
    axis,
    toY: createLinearScale(axis, height - PLOT_INSET, PLOT_INSET),
    onLayout,
  };
}

/** Reduces a gifted-charts chart to its marks. `ChartFrame` draws the axes, whose labels the library would clip. */
export const MARKS_ONLY_PROPS = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  initialSpacing: 0,
  endSpacing: 0,
  noOfSections: 1,
};
