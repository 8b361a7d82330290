import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { FILL_CLASSES, type Tone } from '../theme';
import type { LineSeries } from './chart';

export type LegendItem = Pick<LineSeries, 'label' | 'tone' | 'style'>;

function Swatch({ tone, style }: { tone: Tone; style: LegendItem['style'] }): ReactElement {
  const fill = FILL_CLASSES[tone];
  if (style !== 'reference') {
    return <View className={cn('rounded-full', style === 'dots' ? 'size-2' : 'h-1 w-4', fill)} />;
  }
  return (
    <View className="flex-row gap-0.5">
      <View className={cn('h-0.5 w-1', fill)} />
      <View className={cn('h-0.5 w-1', fill)} />
      <View className={cn('h-0.5 w-1', fill)} />
    </View>
  );
}

export function ChartLegend({ items, note }: { items: readonly LegendItem[]; note?: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({ label, tone, style }) => (
        <View key={label} className="max-w-full flex-row items-center gap-1.5">
          <Swatch tone={tone} style={style} />
          <Text variant="secondary" className="shrink">
            {label}
          </Text>
        </View>
      ))}
      {note ? <Text variant="secondary">{note}</Text> : null}
    </View>
  );
}
