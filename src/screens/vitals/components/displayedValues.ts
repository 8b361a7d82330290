import { formatMeasure } from '../../../i18n/format';
import type { TimePoint } from '../../../lib/charts/scale';
import type { Measure } from '../../../lib/measures';

/** Converts stored points to the patient's unit, so that the value axis has round numbers in that unit. */
export function toDisplayedPoints(points: readonly TimePoint[] | undefined, measure: Measure): TimePoint[] {
  return (points ?? []).map(({ time, value }) => ({ time, value: measure.toDisplay(value) }));
}

/** Formats a value of `toDisplayedPoints` with its unit. */
export function formatDisplayedValue(value: number, measure: Measure): string {
  return formatMeasure(measure.toStored(value), measure);
}
