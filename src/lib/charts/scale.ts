import type { Bounds } from '../measures';

export interface TimePoint {
  /** Milliseconds since the epoch. */
  time: number;
  value: number;
}

export interface Coordinate {
  x: number;
  y: number;
}

export type Scale = (value: number) => number;

/** `values` must not be empty. */
export function getBounds(values: readonly number[]): Bounds {
  return values.reduce(({ min, max }, value) => ({ min: Math.min(min, value), max: Math.max(max, value) }), {
    min: Infinity,
    max: -Infinity,
  });
}

/** Maps `min` to `start` and `max` to `end`. When `min` equals `max`, every value maps to the midpoint. */
export function createLinearScale({ min, max }: Bounds, start: number, end: number): Scale {
  return (value) => start + (end - start) * (min === max ? 0.5 : (value - min) / (max - min));
}

/** Returns the index of the value closest to `target`, or -1 when `values` is empty. */
export function findNearestIndex(values: readonly number[], target: number): number {
  const distances = values.map((value) => Math.abs(value - target));
  return distances.indexOf(getBounds(distances).min);
}
