import { roundToDecimals } from '../lib/formatNumbers';

const MAX_WEIGHT_CHANGE_FRACTION = 0.1;

/** True when both weights are known and differ by more than 10%, which may be a typing mistake. */
export function isFarFromLastWeight(weightKg?: number, lastWeightKg?: number): boolean {
  if (weightKg === undefined || lastWeightKg === undefined) return false;
  return roundToDecimals(Math.abs(weightKg - lastWeightKg) / lastWeightKg, 6) > MAX_WEIGHT_CHANGE_FRACTION;
}
