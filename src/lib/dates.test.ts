import { setTimeZone } from '../../test/support/timeZone';
import { addCalendarMonths, listDates, toCalendarDate, toLocalDate } from './dates';
import { formatDate } from './formatDates';

describe('toLocalDate', () => {
  it('moves a time that daylight saving skips one hour later', () => {
    expect(toLocalDate('2027-03-14', '02:30').toISOString()).toBe('2027-03-14T07:30:00.000Z');
  });

  it('returns the first occurrence of a repeated time', () => {
    expect(toLocalDate('2027-11-07', '01:30').toISOString()).toBe('2027-11-07T05:30:00.000Z');
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
    'keeps the date in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      expect(toCalendarDate(toLocalDate('2027-09-05'))).toBe('2027-09-05');
      expect(formatDate('2027-09-05')).toBe('Sep 5, 2027');
    },
  );
});

describe('addCalendarMonths', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2028-02-29', 12, '2029-02-28'],
  ])('adds to %s %i months and clamps to %s', (date, monthCount, expected) => {
    expect(addCalendarMonths(date, monthCount)).toBe(expected);
  });
});

describe('listDates', () => {
  it('lists each date once across daylight saving', () => {
    expect(listDates({ start: '2027-11-06', end: '2027-11-08' })).toEqual([
      '2027-11-06',
      '2027-11-07',
      '2027-11-08',
    ]);
  });
});
