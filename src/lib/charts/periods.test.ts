import { getRangeEndingOn, listDates } from '../dates';
import { listPeriods } from './periods';

const TODAY = '2027-01-12';

describe('listPeriods', () => {
  it('distinguishes a gap from a logged zero', () => {
    const days = [
      { date: '2027-01-10', value: 0 },
      { date: TODAY, value: -150 },
    ];
    expect(listPeriods(days, getRangeEndingOn(TODAY, 3)).map(({ value }) => value)).toEqual([
      0,
      undefined,
      -150,
    ]);
  });

  it('returns one period for each of 90 days across a daylight saving change', () => {
    const range = getRangeEndingOn(TODAY, 90);
    expect(listPeriods([], range).map(({ start }) => start)).toEqual(listDates(range));
  });

  it('covers each day of five years exactly once', () => {
    const range = getRangeEndingOn(TODAY, 1826);
    expect(listPeriods([], range).flatMap(listDates)).toEqual(listDates(range));
  });

  it('splits five years into 87 periods of three weeks', () => {
    expect(listPeriods([], getRangeEndingOn(TODAY, 1826))).toHaveLength(87);
  });

  it('averages only the logged days of a period', () => {
    const days = [
      { date: '2027-01-07', value: 1000 },
      { date: TODAY, value: 2000 },
    ];
    expect(listPeriods(days, getRangeEndingOn(TODAY, 365)).at(-1)?.value).toBe(1500);
  });

  it('ignores days outside the range', () => {
    const days = [
      { date: '2027-01-11', value: 1 },
      { date: '2027-01-13', value: 1 },
    ];
    expect(listPeriods(days, getRangeEndingOn(TODAY, 1))).toMatchObject([{ days: [] }]);
  });
});
