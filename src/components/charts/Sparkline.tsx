import type { ReactElement } from 'react';
import { View } from 'react-native';

import { downsamplePoints } from '../../lib/charts/downsample';
import { createLinearScale, getBounds } from '../../lib/charts/scale';
import type { Tone } from '../theme';
import type { LinePoint } from './chart';
import { LineMarks } from './LineMarks';
import { useMeasuredWidth } from './useMeasuredWidth';

const ESTIMATED_WIDTH = 140;
const MAX_DRAWN_POINT_COUNT = 40;
const STROKE_INSET = 3;

interface SparklineProps {
  /** Oldest first. */
  points: readonly LinePoint[];
  tone: Tone;
  height?: number;
}

/** A decorative trend with no axes. The text beside it carries the values. It needs two points. */
export function Sparkline({ points, tone, height = 24 }: SparklineProps): ReactElement | null {
  const [width, onLayout] = useMeasuredWidth(ESTIMATED_WIDTH);
  if (points.length < 2) return null;

  const toX = createLinearScale(
    getBounds(points.map(({ time }) => time)),
    STROKE_INSET,
    width - STROKE_INSET,
  );
  const toY = createLinearScale(
    getBounds(points.map(({ value }) => value)),
    height - STROKE_INSET,
    STROKE_INSET,
  );
  const coordinates = downsamplePoints(points, MAX_DRAWN_POINT_COUNT).map(({ time, value }) => ({
    x: toX(time),
    y: toY(value),
  }));
  return (
    <View
      aria-hidden
      className="pointer-events-none self-stretch overflow-hidden"
      style={{ height }}
      onLayout={onLayout}
    >
      <LineMarks coordinates={coordinates} tone={tone} width={width} height={height} />
    </View>
  );
}
