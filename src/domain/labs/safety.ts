import { countDaysBetween, type CalendarDate } from '../../lib/dates';
import type { CatalogTestId } from './catalog';
import { isPostDialysis, type LabResult, type LabValue } from './lab';
import { convertLabValue } from './units';

export const POTASSIUM_TEST_ID: CatalogTestId = 'potassium';
export const URGENT_RESULT_MAX_AGE_DAYS = 7;

/** In mEq/L, which equals mmol/L. */
const URGENT_POTASSIUM = { below: 3, atLeast: 6 };
const UNUSUAL_CHANGE_RATIO = 3;

/** Does not depend on the test's range, which the patient can edit. */
export function isUrgentResult(
  { testId, drawnAt, value, comparator }: LabValue & Pick<LabResult, 'testId' | 'drawnAt'>,
  today: CalendarDate,
): boolean {
  if (testId !== POTASSIUM_TEST_ID || countDaysBetween(drawnAt, today) > URGENT_RESULT_MAX_AGE_DAYS)
    return false;
  if (comparator === '<') return value <= URGENT_POTASSIUM.below;
  if (comparator === '>') return value >= URGENT_POTASSIUM.atLeast;
  return value < URGENT_POTASSIUM.below || value >= URGENT_POTASSIUM.atLeast;
}

/** Detects a likely wrong unit or misplaced decimal mark that the entry bounds accept. */
export function isUnusualChange(previous: LabResult, entry: LabValue & Pick<LabResult, 'timing'>): boolean {
  if (isPostDialysis(previous) !== isPostDialysis(entry)) return false;
  const { value, unit } = entry;
  const previousValue = convertLabValue(previous.testId, previous.value, previous.unit, unit);
  if (!previousValue) return false;
  return value > previousValue * UNUSUAL_CHANGE_RATIO || value < previousValue / UNUSUAL_CHANGE_RATIO;
}
