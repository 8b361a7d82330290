import type { Bounds } from '../../lib/measures';
import { isFarFromLastWeight } from '../weightChange';
import type { VitalName } from './reading';

type UnusualVitalReason = 'low' | 'high' | 'farFromLastWeight';

const USUAL_BOUNDS: Partial<Record<VitalName, Bounds>> = {
  systolic: { min: 90, max: 179 },
  pulse: { min: 45, max: 130 },
};

/** Returns why a valid `value` may be a typing mistake, if it may. */
export function findUnusualReason(
  name: VitalName,
  value: number | undefined,
  lastWeightKg?: number,
): UnusualVitalReason | undefined {
  if (name === 'weightKg') return isFarFromLastWeight(value, lastWeightKg) ? 'farFromLastWeight' : undefined;
  const bounds = USUAL_BOUNDS[name];
  if (!bounds || value === undefined) return undefined;
  if (value < bounds.min) return 'low';
  return value > bounds.max ? 'high' : undefined;
}
