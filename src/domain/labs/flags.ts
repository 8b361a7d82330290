import type { Modality } from '../profile/profile';
import { findCatalogTest, findCatalogUnit } from './catalog';
import type { LabRange, LabResult, LabTest, LabValue } from './lab';
import { convertLabValue } from './units';

export type LabFlag = 'low' | 'inRange' | 'high';

export interface FlaggedLabResult extends LabResult {
  /** Absent when there is no range, or when a comparator leaves the flag uncertain. */
  flag?: LabFlag;
  /** The test's range in this result's unit. */
  range: LabRange;
}

function getDefaultRange(testId: string, unit: string, modality: Modality): LabRange {
  const test = findCatalogTest(testId);
  const isOnDialysis = modality !== 'none';
  if (isOnDialysis && test?.isUnflaggedOnDialysis) return {};
  if (modality !== 'clinicHd' && test?.assumesThreeSessionsPerWeek) return {};
  const { general, target = general } = findCatalogUnit(testId, unit) ?? {};
  const [low, high] = (isOnDialysis ? target : general) ?? [];
  return { low, high };
}

/** Returns the range of `test` in `unit`. It has no limits when the test has no range. */
export function getLabRange(test: LabTest, modality: Modality, unit = test.unit): LabRange {
  if (test.usesDefaultRange) return getDefaultRange(test.id, unit, modality);
  const [low, high] = [test.low, test.high].map((limit) =>
    limit === undefined ? undefined : convertLabValue(test.id, limit, test.rangeUnit ?? test.unit, unit),
  );
  return { low, high };
}

/** With a comparator, returns a flag only when every value that the result allows has that flag. */
export function getLabFlag(
  { value, comparator }: Omit<LabValue, 'unit'>,
  range: LabRange,
): LabFlag | undefined {
  if (range.low === undefined && range.high === undefined) return undefined;
  const { low = 0, high = Infinity } = range;
  switch (comparator) {
    case '<':
      if (low > 0) return value <= low ? 'low' : undefined;
      return value <= high ? 'inRange' : undefined;
    case '>':
      if (high < Infinity) return value >= high ? 'high' : undefined;
      return value >= low ? 'inRange' : undefined;
    case undefined:
      if (value < low) return 'low';
      return value > high ? 'high' : 'inRange';
  }
}

/** Compares in the unit of `result`, so the unit that `test` displays cannot change the flag. */
export function flagLabResult(result: LabResult, test: LabTest, modality: Modality): FlaggedLabResult {
  const range = getLabRange(test, modality, result.unit);
  return { ...result, range, flag: getLabFlag(result, range) };
}

export function isOutOfRange(flag: LabFlag | undefined): boolean {
  return flag === 'low' || flag === 'high';
}
