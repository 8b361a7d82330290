import { formatBloodType, formatElapsedTime } from './formatTransplant';

describe('formatElapsedTime', () => {
  it.each([
    [{ years: 2, months: 7, days: 9 }, 'short', '2 yr 7 mo'],
    [{ years: 1, months: 1, days: 0 }, 'long', '1 year 1 month'],
    [{ years: 3, months: 0, days: 20 }, 'long', '3 years'],
    [{ years: 0, months: 0, days: 1 }, 'short', '1 day'],
  ] as const)('formats %j in the %s style as "%s"', (elapsed, style, expected) => {
    expect(formatElapsedTime(elapsed, style)).toBe(expected);
  });
});

describe('formatBloodType', () => {
  it('spells out the Rh factor', () => {
    expect([formatBloodType('O+'), formatBloodType('AB-')]).toEqual(['O positive', 'AB negative']);
  });
});
