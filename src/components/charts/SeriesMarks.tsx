import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { downsamplePoints } from '../../lib/charts/downsample';
import type { Scale } from '../../lib/charts/scale';
import { useColor } from '../theme';
import type { LineSeries } from './chart';
import { LineMarks } from './LineMarks';
import type { Plot } from './plot';

const MAX_DRAWN_POINT_COUNT = 200;
/** A line with more points marks only its latest and its flagged ones. */
const MAX_MARKED_POINT_COUNT = 12;

/** One series as a line and its dots. */
export function SeriesMarks({
  series,
  plot,
  toX,
}: {
  series: LineSeries;
  plot: Plot;
  toX: Scale;
}): ReactElement {
  const color = useColor(series.tone);
  const flagColor = useColor('warning-fill');
  const outlineColor = useColor('surface');
  const { width, height, toY } = plot;

  const coordinates = downsamplePoints(series.points, MAX_DRAWN_POINT_COUNT).map(
    ({ time, value, isFlagged }) => ({ x: toX(time), y: toY(value), isFlagged }),
  );
  const hasLine = series.style !== 'dots' && coordinates.length > 1;
  const isSparse = coordinates.length <= MAX_MARKED_POINT_COUNT;

  function renderDot({ x, y, isFlagged }: (typeof coordinates)[number], index: number): ReactElement | null {
    const isLarge = isSparse || index === coordinates.length - 1;
    if (hasLine && !isLarge && !isFlagged) return null;
    return (
      <Circle
        key={index}
        cx={x}
        cy={y}
        r={isLarge ? 5 : 3}
        fill={isFlagged ? flagColor : color}
        stroke={outlineColor}
        strokeWidth={isLarge ? 2 : 0.5}
      />
    );
  }

  return (
    <>
      {hasLine && <LineMarks coordinates={coordinates} tone={series.tone} width={width} height={height} />}
      <View className="absolute top-0 left-0">
        <Svg width={width} height={height}>
          {coordinates.map(renderDot)}
        </Svg>
      </View>
    </>
  );
}
