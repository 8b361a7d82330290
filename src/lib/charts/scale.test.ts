import { toLocalDate } from '../dates';
import { createLinearScale, findNearestIndex, getBounds } from './scale';

describe('createLinearScale', () => {
  it('positions January 1, 2 and 31 at 0, 1/30 and 1 of the span', () => {
    const times = ['2027-01-01', '2027-01-02', '2027-01-31'].map((date) => toLocalDate(date).getTime());
    expect(times.map(createLinearScale(getBounds(times), 0, 1))).toEqual([0, 1 / 30, 1]);
  });

  it('returns the midpoint when min equals max', () => {
    expect(createLinearScale({ min: 5, max: 5 }, 0, 100)(5)).toBe(50);
  });

  it('maps max to end when end is less than start', () => {
    expect(createLinearScale({ min: 0, max: 10 }, 100, 8)(10)).toBe(8);
  });
});

describe('findNearestIndex', () => {
  it('returns the index of the closest value', () => {
    expect(findNearestIndex([0, 10, 100], 54)).toBe(1);
  });
});
