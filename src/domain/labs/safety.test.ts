import { isUrgentResult } from './safety';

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
