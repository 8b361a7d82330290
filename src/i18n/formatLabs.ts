import { findCatalogUnit } from '../domain/labs/catalog';
import type { LabFlag } from '../domain/labs/flags';
import { MAX_LAB_DECIMALS, type LabRange, type LabResult, type LabValue } from '../domain/labs/lab';
import { formatNumber } from '../lib/formatNumbers';
import { t } from '.';

type TestValue = LabValue & Pick<LabResult, 'testId'>;

function appendUnit(text: string, unit: string): string {
  return unit === '%' ? text + unit : `${text} ${unit}`.trim();
}

/** "5.0" or "<5", with no unit. */
export function formatLabValue({ testId, value, unit, comparator }: TestValue): string {
  const hasDecimals = !comparator && Boolean(findCatalogUnit(testId, unit)?.decimals);
  return (comparator ?? '') + formatNumber(value, MAX_LAB_DECIMALS, hasDecimals ? 1 : 0);
}

/** "5.8 mEq/L" */
export function formatLabResult(result: TestValue): string {
  return appendUnit(formatLabValue(result), result.unit);
}

/** "3.5–5.0 mEq/L", "1.7 or more", or `undefined` for a range with no limits. */
export function formatLabRange(testId: string, range: LabRange, unit: string): string | undefined {
  const [low, high] = [range.low, range.high].map((value) =>
    value === undefined ? undefined : formatLabValue({ testId, value, unit }),
  );
  if (low && high) return appendUnit(t('labs.range.between', { low, high }), unit);
  if (low) return t('labs.range.atLeast', { limit: appendUnit(low, unit) });
  return high && t('labs.range.atMost', { limit: appendUnit(high, unit) });
}

export function formatLabFlag(flag: LabFlag): string {
  return t(`labs.flags.${flag}`);
}
