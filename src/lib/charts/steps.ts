import { roundToDecimals } from '../formatNumbers';
import type { Bounds } from '../measures';
import type { Scale, TimePoint } from './scale';

/** A value that holds from `start` to `end` on the horizontal axis. */
export interface Step {
  start: number;
  end: number;
  value: number;
}

/** Holds each point's value until the next point, within `timeBounds`. `points` is ordered oldest first. */
export function listSteps(points: readonly TimePoint[], { min, max }: Bounds): Step[] {
  return points.flatMap(({ time, value }, index) => {
    const nextTime = points[index + 1]?.time ?? Infinity;
    if (time > max || nextTime <= min) return [];
    return [{ start: Math.max(time, min), end: Math.min(nextTime, max), value }];
  });
}

/** Returns SVG path data that joins adjacent steps and leaves a gap between the others. */
export function createStepPath(steps: readonly Step[], toX: Scale, toY: Scale): string {
  return steps
    .map(({ start, end, value }, index) => {
      const [startX, endX, y] = [toX(start), toX(end), toY(value)].map((pixel) => roundToDecimals(pixel, 2));
      return steps[index - 1]?.end === start ? `V${y}H${endX}` : `M${startX} ${y}H${endX}`;
    })
    .join('');
}
