import { roundToDecimals } from '../../lib/formatNumbers';
import type { Bounds } from '../../lib/measures';
import { findCatalogTest, findCatalogUnit } from './catalog';
import { LAB_VALUE_BOUNDS, MAX_LAB_DECIMALS, type LabTest } from './lab';

export function listLabUnits(test: LabTest): string[] {
  return findCatalogTest(test.id)?.units.map(({ unit }) => unit) ?? [test.unit];
}

export function getEntryBounds(testId: string, unit: string): Bounds {
  const bounds = findCatalogUnit(testId, unit)?.bounds;
  return bounds ? { min: bounds[0], max: bounds[1] } : LAB_VALUE_BOUNDS;
}

/**
 * Rounds to the precision that laboratories report in `toUnit`, unless the units are equivalent.
 * Returns `undefined` when the catalog has no conversion between them.
 */
export function convertLabValue(
  testId: string,
  value: number,
  fromUnit: string,
  toUnit: string,
): number | undefined {
  if (fromUnit === toUnit) return value;
  const from = findCatalogUnit(testId, fromUnit);
  const to = findCatalogUnit(testId, toUnit);
  if (!from || !to) return undefined;
  const conventionalValue = (value - (from.offset ?? 0)) / (from.factor ?? 1);
  const converted = conventionalValue * (to.factor ?? 1) + (to.offset ?? 0);
  return roundToDecimals(converted, from.factor === to.factor ? MAX_LAB_DECIMALS : to.decimals);
}
