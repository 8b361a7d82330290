import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import type { Coordinate } from '../../lib/charts/scale';
import { useColor, type Tone } from '../theme';
import { MARKS_ONLY_PROPS } from './plot';

/** With more points, the segments of a thick line merge. */
const MAX_THICK_LINE_POINT_COUNT = 60;

interface LineMarksProps {
  coordinates: readonly Coordinate[];
  tone: Tone;
  width: number;
  height: number;
}

/** Joins `coordinates` with straight segments. One unit of the library's scales is one pixel. */
export function LineMarks({ coordinates, tone, width, height }: LineMarksProps): ReactElement {
  const color = useColor(tone);
  return (
    <View className="absolute top-0 left-0" style={{ width }}>
      <GiftedLineChart
        {...MARKS_ONLY_PROPS}
        data={coordinates.map(({ x, y }) => ({ x, value: height - y }))}
        width={width}
        height={height}
        maxValue={height}
        xOffset={0}
        xScale={1}
        // The library draws a line one pixel above its value.
        yAxisExtraHeight={1}
        interpolateMissingValues={false}
        extrapolateMissingValues={false}
        hideDataPoints
        color={color}
        thickness={coordinates.length > MAX_THICK_LINE_POINT_COUNT ? 1.5 : 2.5}
        strokeLinecap="round"
      />
    </View>
  );
}
