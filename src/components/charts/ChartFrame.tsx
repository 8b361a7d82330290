import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { DateLabels } from '../../lib/charts/timeAxis';
import { Text } from '../Text';
import { ChartCursor, type CursorStop } from './ChartCursor';
import { ChartLegend, type LegendItem } from './ChartLegend';
import { PLOT_INSET, type Plot } from './plot';

interface ChartFrameProps {
  plot: Plot;
  dateLabels: DateLabels;
  /** Spoken in place of the drawing. */
  summary: string;
  stops: readonly CursorStop[];
  legend: readonly LegendItem[];
  note?: string;
  /** The marks, each positioned absolutely in the plot. */
  children: ReactNode;
}

/** The rules, the two axes, the cursor and the legend around a chart's marks. */
export function ChartFrame({
  plot,
  dateLabels,
  summary,
  stops,
  legend,
  note,
  children,
}: ChartFrameProps): ReactElement {
  const { width, height, axis, toY, onLayout } = plot;
  return (
    <View className="gap-2" onLayout={onLayout}>
      <View>
        <View aria-hidden className="pointer-events-none overflow-hidden" style={{ height }}>
          {axis.ticks.map(({ value, label }) => (
            <View
              key={value}
              className="absolute inset-x-0 flex-row items-center justify-between"
              style={{ top: toY(value) - PLOT_INSET, height: 2 * PLOT_INSET }}
            >
              <View className="h-px bg-separator" style={{ width }} />
              <Text variant="axis" className="tabular-nums">
                {label}
              </Text>
            </View>
          ))}
          {children}
        </View>
        <ChartCursor summary={summary} stops={stops} plotWidth={width} />
      </View>
      <View aria-hidden className="-mt-2 max-w-full flex-row justify-between" style={{ width }}>
        {dateLabels.labels.map((label, index) => (
          <Text
            key={index}
            variant="axis"
            className={cn(dateLabels.layout === 'columns' && 'flex-1 text-center')}
          >
            {label}
          </Text>
        ))}
      </View>
      {(legend.length > 0 || note !== undefined) && <ChartLegend items={legend} note={note} />}
    </View>
  );
}
