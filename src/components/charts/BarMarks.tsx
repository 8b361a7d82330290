import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart as GiftedBarChart, type barDataItem } from 'react-native-gifted-charts';

import { useColor, type Tone } from '../theme';
import { MARKS_ONLY_PROPS, type Plot } from './plot';

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_RADIUS = 7;
/** Keeps a logged zero visible, unlike a gap. */
const MIN_BAR_HEIGHT = 2;
const PAST_BAR_OPACITY = 0.6;

interface Bar {
  /** `undefined` leaves the column empty. */
  value: number | undefined;
  isFlagged: boolean;
  isToday: boolean;
}

/** One bar in each equal column. One unit of the library's scales is one pixel. */
export function BarMarks({
  bars,
  plot,
  tone,
}: {
  bars: readonly Bar[];
  plot: Plot;
  tone: Tone;
}): ReactElement {
  const color = useColor(tone);
  const flagColor = useColor('warning-fill');
  const columnWidth = plot.width / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const heightAboveZero = plot.toY(0);
  const heightBelowZero = plot.height - heightAboveZero;

  function toBarItem({ value, isFlagged, isToday }: Bar): barDataItem {
    if (value === undefined) return { value: 0, frontColor: 'transparent' };
    const barHeight = Math.max(Math.abs(plot.toY(value) - heightAboveZero), MIN_BAR_HEIGHT);
    return {
      value: value < 0 ? -barHeight : barHeight,
      frontColor: isFlagged ? flagColor : color,
      barStyle: { opacity: isToday || isFlagged ? 1 : PAST_BAR_OPACITY },
    };
  }

  return (
    <View className="absolute top-0" style={{ left: (columnWidth - barWidth) / 2, width: plot.width }}>
      <GiftedBarChart
        {...MARKS_ONLY_PROPS}
        data={bars.map(toBarItem)}
        width={plot.width}
        height={heightAboveZero}
        maxValue={heightAboveZero}
        noOfSectionsBelowXAxis={1}
        negativeStepValue={heightBelowZero}
        negativeStepHeight={heightBelowZero}
        yAxisExtraHeight={0}
        barWidth={barWidth}
        spacing={columnWidth - barWidth}
        barBorderRadius={Math.min(barWidth / 3, MAX_BAR_RADIUS)}
        // With no pointerConfig, the library wraps the bars in a Pressable that takes keyboard focus.
        pointerConfig={{ showPointerStrip: false }}
        disablePress
      />
    </View>
  );
}
