import fc from 'fast-check';

import { createAppointmentFields } from '../../../test/support/appointments';
import { setTimeZone } from '../../../test/support/timeZone';
import { getWeekday, HOUR_MS, listDates, toCalendarDate, toClockTime } from '../../lib/dates';
import { getDurationMs } from './appointment';
import { planSeries, type RepeatRule } from './series';

const TIME_ZONES = [
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Asia/Kathmandu',
];

function planOccurrences(start: string, rule: RepeatRule) {
  const fields = createAppointmentFields(start);
  return planSeries({ seriesId: 'series', fields, rule, replaced: [], createId: () => 'id' }).saved;
}

describe('planSeries', () => {
  it('starts on the first selected weekday and includes until', () => {
    const occurrences = planOccurrences('2027-01-12T07:00', { weekdays: [1, 3], until: '2027-01-18' });
    expect(occurrences.map(({ startAt }) => toCalendarDate(startAt))).toEqual(['2027-01-13', '2027-01-18']);
  });

  it('starts an hour later only on the day that daylight saving skips the time', () => {
    const occurrences = planOccurrences('2027-03-07T02:30', { weekdays: [0], until: '2027-03-21' });
    expect(occurrences.map(({ startAt }) => toClockTime(startAt))).toEqual(['02:30', '03:30', '02:30']);
  });

  it('keeps the duration of an occurrence that spans a daylight saving change', () => {
    const occurrences = planOccurrences('2027-10-31T01:30', { weekdays: [0], until: '2027-11-07' });
    expect(occurrences.map(getDurationMs)).toEqual([HOUR_MS, HOUR_MS]);
  });

  it.each(TIME_ZONES)(
    'plans each selected date of a year once, at the same clock time, in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const year = listDates({ start: '2027-01-01', end: '2027-12-31' });
      fc.assert(
        fc.property(
          fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
          fc.constantFrom('04:00', '07:15', '22:45'),
          (weekdays, time) => {
            const occurrences = planOccurrences(`2027-01-01T${time}`, { weekdays, until: '2027-12-31' });
            expect(
              occurrences.map(({ startAt }) => `${toCalendarDate(startAt)} ${toClockTime(startAt)}`),
            ).toEqual(
              year.filter((date) => weekdays.includes(getWeekday(date))).map((date) => `${date} ${time}`),
            );
          },
        ),
        { seed: 20270112, numRuns: 15 },
      );
    },
  );
});
