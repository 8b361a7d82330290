import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../Card';
import { Quantity } from '../Quantity';
import { RangeSelector, type RangeSelection } from '../RangeSelector';
import { StatusPill, type StatusPillProps } from '../StatusPill';
import { Text } from '../Text';
import type { DailyBarChartProps } from './chart';
import { DailyBarChart } from './DailyBarChart';

export interface TrendHeadline {
  /** A formatted number, such as "+810". */
  value: string;
  unit: string;
  caption: string;
  status?: StatusPillProps;
}

interface DailyTrendCardProps {
  /** From `useRangeSelection`. */
  selection: RangeSelection;
  headline: TrendHeadline | undefined;
  /** Replaces the headline and the chart when `chart.bars` is empty. */
  emptyMessage: string;
  chart: Omit<DailyBarChartProps, 'range'>;
}

/** A range selector over a headline figure and one bar for each day. */
export function DailyTrendCard({
  selection,
  headline,
  emptyMessage,
  chart,
}: DailyTrendCardProps): ReactElement {
  return (
    <Card>
      <RangeSelector selection={selection} />
      {headline && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View accessible className="shrink">
            <Quantity variant="stat" value={headline.value} unit={headline.unit} />
            <Text variant="secondary">{headline.caption}</Text>
          </View>
          {headline.status && <StatusPill {...headline.status} />}
        </View>
      )}
      {chart.bars.length === 0 ? (
        <Text tone="muted" className="py-6 text-center">
          {emptyMessage}
        </Text>
      ) : (
        <DailyBarChart {...chart} range={selection.range} />
      )}
    </Card>
  );
}
