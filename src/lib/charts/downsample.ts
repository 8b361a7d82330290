import { groupBy } from '../collections';
import { createLinearScale, getBounds, type TimePoint } from './scale';

/**
 * Reduces `points`, ordered oldest first, to at most `maxPointCount` of them. It keeps the first, the last,
 * and the lowest and the highest of each equal time interval.
 */
export function downsamplePoints<Point extends TimePoint>(
  points: readonly Point[],
  maxPointCount: number,
): readonly Point[] {
  if (points.length <= maxPointCount) return points;

  const intervalCount = Math.floor((maxPointCount - 2) / 2);
  const toInterval = createLinearScale(getBounds(points.map(({ time }) => time)), 0, intervalCount);
  const intervals = groupBy(points, ({ time }) => Math.min(Math.floor(toInterval(time)), intervalCount - 1));

  const keptPoints = new Set([points[0], points.at(-1)]);
  for (const intervalPoints of intervals.values()) {
    const { min, max } = getBounds(intervalPoints.map(({ value }) => value));
    keptPoints.add(intervalPoints.find(({ value }) => value === min));
    keptPoints.add(intervalPoints.find(({ value }) => value === max));
  }
  return points.filter((point) => keptPoints.has(point));
}
