import { calculateDailyAverage } from './dailyAverage';

const TODAY = '2027-01-12';

describe('calculateDailyAverage', () => {
  it('leaves out today and the days with no value', () => {
    const days = [
      { date: '2027-01-08', value: 900 },
      { date: '2027-01-11', value: -100 },
      { date: TODAY, value: 50 },
    ];
    expect(calculateDailyAverage(days, TODAY)).toEqual({ value: 400, dayCount: 2 });
  });

  it('returns undefined when only today has a value', () => {
    expect(calculateDailyAverage([{ date: TODAY, value: 50 }], TODAY)).toBeUndefined();
  });
});
