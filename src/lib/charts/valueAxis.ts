import { formatNumber, roundToDecimals } from '../formatNumbers';
import type { Bounds } from '../measures';
import { getBounds } from './scale';

const STEP_MULTIPLIERS = [1, 2, 5];
const EQUAL_VALUES_PADDING_RATIO = 0.02;
/** Absorbs floating-point error, so that 0.3 / 0.1 counts as 3 steps. */
const QUOTIENT_DECIMALS = 9;

export interface ValueAxis extends Bounds {
  /** Lowest first. The first is `min` and the last is `max`. */
  ticks: { value: number; label: string }[];
}

function padEqualBounds({ min, max }: Bounds): Bounds {
  if (roundToDecimals(max - min, QUOTIENT_DECIMALS) > 0) return { min, max };
  const padding = Math.abs(min) * EQUAL_VALUES_PADDING_RATIO;
  return { min: min - padding, max: max + padding };
}

function createAxisWithStep({ min, max }: Bounds, step: number, decimalCount: number): ValueAxis {
  const firstIndex = Math.floor(roundToDecimals(min / step, QUOTIENT_DECIMALS));
  const lastIndex = Math.ceil(roundToDecimals(max / step, QUOTIENT_DECIMALS));
  const values = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    roundToDecimals((firstIndex + index) * step, decimalCount),
  );
  return {
    ...getBounds(values),
    ticks: values.map((value) => ({ value, label: formatNumber(value, decimalCount, decimalCount) })),
  };
}

/**
 * Returns the axis that covers `values` with the smallest step of 1, 2 or 5 times a power of ten.
 * `values` must be finite and not empty, and `maxIntervalCount` must be at least 2.
 */
export function createValueAxis(values: readonly number[], maxIntervalCount = 4): ValueAxis {
  const bounds = padEqualBounds(getBounds(values));
  if (bounds.min === bounds.max) return createAxisWithStep({ min: 0, max: 1 }, 1, 0);

  const firstExponent = Math.floor(Math.log10((bounds.max - bounds.min) / maxIntervalCount));
  const candidates = [firstExponent, firstExponent + 1].flatMap((exponent) =>
    STEP_MULTIPLIERS.map((multiplier) =>
      createAxisWithStep(bounds, multiplier * 10 ** exponent, Math.max(0, -exponent)),
    ),
  );
  const axis = candidates.find(({ ticks }) => ticks.length - 1 <= maxIntervalCount);
  if (!axis)
    throw new RangeError(`No axis covers ${bounds.min} to ${bounds.max} in ${maxIntervalCount} intervals`);
  return axis;
}
