import { isUnusualChange, isUrgentResult } from './safety';

const TODAY = '2027-01-12';
const POTASSIUM = { testId: 'potassium', unit: 'mEq/L', drawnAt: TODAY, value: 6.5 };

describe('isUrgentResult', () => {
  it.each([
    [{ value: 2.9 }, true],
    [{ value: 3 }, false],
    [{ value: 5.9 }, false],
    [{ value: 6 }, true],
    [{ value: 3, comparator: '<' }, true],
    [{ value: 7, comparator: '<' }, false],
    [{ value: 6, comparator: '>' }, true],
    [{ drawnAt: '2027-01-05' }, true],
    [{ drawnAt: '2027-01-04' }, false],
    [{ testId: 'phosphate' }, false],
  ] as const)('answers %j with %s', (fields, expected) => {
    expect(isUrgentResult({ ...POTASSIUM, ...fields }, TODAY)).toBe(expected);
  });
});

describe('isUnusualChange', () => {
  const POST_DIALYSIS_UREA = {
    id: 'result',
    updatedAt: '2027-01-12T12:00:00.000Z',
    deletedAt: null,
    testId: 'urea',
    drawnAt: TODAY,
    value: 15,
    unit: 'mg/dL',
    timing: 'post',
  } as const;

  it('returns true for four times the previous value with the same timing', () => {
    expect(isUnusualChange(POST_DIALYSIS_UREA, { value: 60, unit: 'mg/dL', timing: 'post' })).toBe(true);
  });

  it('returns false when only one sample was taken after dialysis', () => {
    expect(isUnusualChange(POST_DIALYSIS_UREA, { value: 60, unit: 'mg/dL' })).toBe(false);
  });
});
