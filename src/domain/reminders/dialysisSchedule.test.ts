import { setTimeZone } from '../../../test/support/timeZone';
import { addCalendarDays, toLocalDate } from '../../lib/dates';
import { listUnloggedTimes } from './dialysisSchedule';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function listTimesOn(date: string, times: string[], { weekdays = EVERY_DAY, sessionTime = '' } = {}) {
  const window = { from: toLocalDate(date), to: toLocalDate(addCalendarDays(date, 1)) };
  const lastSessionEnd = sessionTime ? toLocalDate(date, sessionTime) : undefined;
  return listUnloggedTimes({ weekdays, times }, window, lastSessionEnd).map((time) =>
    time.toISOString().slice(11, 16),
  );
}

describe('listUnloggedTimes, as UTC times', () => {
  it('returns nothing on a weekday that is not selected', () => {
    expect(listTimesOn('2027-01-12', ['08:00'], { weekdays: [1, 3, 5] })).toEqual([]);
  });

  it('includes the start of the window and excludes its end', () => {
    expect(listTimesOn('2027-01-12', ['00:00'])).toEqual(['05:00']);
  });

  it.each([
    ['2027-03-13', ['06:30', '07:30', '13:00']],
    ['2027-03-14', ['06:30', '07:30', '12:00']],
    ['2027-11-07', ['05:30', '07:30', '13:00']],
  ])('returns 01:30, 02:30 and 08:00 once each on %s', (date, expected) => {
    expect(listTimesOn(date, ['01:30', '02:30', '08:00'])).toEqual(expected);
  });

  it('merges a skipped time with the time one hour later', () => {
    expect(listTimesOn('2027-03-14', ['02:30', '03:30'])).toEqual(['07:30']);
  });

  it('follows the local clock in another time zone', () => {
    setTimeZone('America/Los_Angeles');
    expect(listTimesOn('2027-01-12', ['08:00'])).toEqual(['16:00']);
  });

  it('omits a time 60 minutes after a session', () => {
    expect(listTimesOn('2027-01-12', ['08:00', '12:00'], { sessionTime: '07:00' })).toEqual(['17:00']);
  });

  it('keeps a time 61 minutes after a session', () => {
    expect(listTimesOn('2027-01-12', ['08:00'], { sessionTime: '06:59' })).toEqual(['13:00']);
  });

  it('keeps the second of two close times when a session answers the first', () => {
    expect(listTimesOn('2027-01-12', ['08:00', '09:00'], { sessionTime: '08:10' })).toEqual(['14:00']);
  });
});
