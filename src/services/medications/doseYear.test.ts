import fc from 'fast-check';

import { setUpMedication } from '../../../test/support/medications';
import { setTimeZone } from '../../../test/support/timeZone';
import { EVERY_WEEKDAY, type Schedule } from '../../domain/medications/medication';
import { DAY_MS, toLocalDate } from '../../lib/dates';
import { listDoses } from './dose.service';
import { DOSE_ID_SEPARATOR, listDoseReminders } from './doseReminders';
import { updateMedication } from './editMedication.service';

const NOW = '2026-12-30T00:00:00Z';
const YEAR = { start: '2027-01-01', end: '2027-12-31' };
/** Built in UTC, so that the expected values do not depend on the code under test. */
const DAYS = Array.from({ length: 365 }, (_, index) => new Date(Date.parse(YEAR.start) + index * DAY_MS));

/** Santiago skips midnight, and Lord Howe shifts by 30 minutes. */
const timeZones = fc.constantFrom(
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
);

const schedules = fc.record({
  times: fc.subarray(['00:00', '01:30', '02:00', '02:30', '03:30', '08:00', '23:55'], {
    minLength: 1,
    maxLength: 3,
  }),
  days: fc.subarray(EVERY_WEEKDAY, { minLength: 1 }),
  interval: fc.option(
    fc.record({ weeks: fc.integer({ min: 2, max: 6 }), firstDate: fc.constant(YEAR.start) }),
    {
      nil: undefined,
      freq: 2,
    },
  ),
});

function listExpectedDoses({ times, days, interval }: Schedule) {
  return DAYS.filter(
    (day, index) => days.includes(day.getUTCDay()) && Math.floor(index / 7) % (interval?.weeks ?? 1) === 0,
  ).flatMap((day) => times.map((time) => ({ date: day.toISOString().slice(0, 10), time })));
}

it('lists and announces each dose of a year exactly once', () => {
  const property = fc.property(timeZones, schedules, (timeZone, schedule) => {
    setTimeZone(timeZone);
    const { runtime } = setUpMedication(schedule, { now: NOW });
    const doses = listDoses(runtime, YEAR);
    const window = { from: toLocalDate(YEAR.start), to: toLocalDate('2028-01-01') };
    const announcedIds = listDoseReminders(runtime, window).flatMap(({ data }) =>
      data!.doseIds!.split(DOSE_ID_SEPARATOR),
    );

    expect(doses.map(({ date, time }) => ({ date, time }))).toEqual(listExpectedDoses(schedule));
    expect(announcedIds.sort()).toEqual(doses.map(({ id }) => id).sort());
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

it('keeps pills left at the last count minus the doses taken since, through a year with travel', () => {
  const steps = fc.infiniteStream(
    fc.record({
      action: fc.constantFrom('take', 'take', 'takeTwice', 'skip', 'miss'),
      recount: fc.integer({ min: 0, max: 40 }),
      isRecounted: fc.integer({ min: 0, max: 14 }).map((roll) => roll === 7),
    }),
  );
  const amounts = fc.constantFrom(0.25, 0.5, 1, 2);
  const property = fc.property(
    timeZones,
    timeZones,
    schedules,
    amounts,
    steps,
    (home, destination, schedule, perDose, stream) => {
      setTimeZone(home);
      const { runtime, medId, setTime, logDose, readStock } = setUpMedication(
        { ...schedule, perDose, onHand: 30 },
        { now: NOW },
      );
      let balance = 30;
      for (const { date, time } of listExpectedDoses(schedule)) {
        const { action, recount, isRecounted } = stream.next().value;
        if (date >= '2027-07-01') setTimeZone(destination);
        // The clock never runs backward, even when travel puts the dose in the past.
        if (toLocalDate(date, time) > runtime.ports.clock.getNow()) setTime(time, date);
        if (action !== 'miss') logDose(time, date, action === 'skip' ? 'skipped' : 'taken');
        if (action === 'takeTwice') logDose(time, date);
        if (action.startsWith('take')) balance -= perDose;
        expect(readStock()?.pillsLeft).toBe(Math.max(0, balance));
        if (isRecounted) {
          updateMedication(runtime, medId, { onHand: recount });
          balance = recount;
        }
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 12 });
});
