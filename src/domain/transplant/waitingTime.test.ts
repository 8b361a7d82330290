import fc from 'fast-check';

import { addCalendarDays, addCalendarMonths } from '../../lib/dates';
import { calculateElapsedTime } from './waitingTime';

describe('calculateElapsedTime', () => {
  it.each([
    ['2024-06-03', '2027-01-12', { years: 2, months: 7, days: 9 }],
    ['2026-01-12', '2027-01-11', { years: 0, months: 11, days: 30 }],
    ['2026-01-12', '2027-01-12', { years: 1, months: 0, days: 0 }],
    ['2027-01-31', '2027-02-28', { years: 0, months: 1, days: 0 }],
    ['2028-01-31', '2028-02-28', { years: 0, months: 0, days: 28 }],
    ['2024-02-29', '2025-02-28', { years: 1, months: 0, days: 0 }],
  ])('counts from %s to %s as %j', (start, end, expected) => {
    expect(calculateElapsedTime(start, end)).toEqual(expected);
  });

  it('returns zero when end precedes start', () => {
    expect(calculateElapsedTime('2027-01-12', '2026-12-01')).toEqual({ years: 0, months: 0, days: 0 });
  });

  it('returns non-negative parts that lead from start to end', () => {
    fc.assert(
      fc.property(fc.nat(4000), fc.nat(8000), (startOffset, dayCount) => {
        const start = addCalendarDays('2015-01-01', startOffset);
        const end = addCalendarDays(start, dayCount);
        const { years, months, days } = calculateElapsedTime(start, end);
        expect(Math.min(years, months, days)).toBeGreaterThanOrEqual(0);
        expect(addCalendarDays(addCalendarMonths(start, years * 12 + months), days)).toBe(end);
      }),
      { seed: 1 },
    );
  });
});
