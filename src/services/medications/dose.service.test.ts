import { loadScenario } from '../../../dev/scenarios';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { setUpMedication, TEST_DATE } from '../../../test/support/medications';
import { setTimeZone } from '../../../test/support/timeZone';
import { deleteRecord, undeleteRecord } from '../records.service';
import { getNextDose, listDoses } from './dose.service';
import { getDoseDay } from './doseDay.service';
import { getDoseHistory } from './history.service';

describe('dose status', () => {
  it.each([
    ['09:59', 'pending'],
    ['10:00', 'missed'],
  ])('at %s, an untouched 08:00 dose is %s', (time, status) => {
    const { setTime, listDay } = setUpMedication();
    setTime(time);
    expect(listDay()).toMatchObject([{ status }]);
  });

  it('lists no dose from before the medication was added', () => {
    const { runtime } = setUpMedication({ times: ['06:00', '20:00'] });
    expect(listDoses(runtime, { start: '2027-01-01', end: TEST_DATE })).toMatchObject([{ time: '20:00' }]);
  });

  it('is not missed in a lapsed period', () => {
    const { runtime, setTime } = setUpMedication();
    const [startedAt, endedAt] = ['2027-01-13T14:00:00.000Z', '2027-01-15T05:00:00.000Z'];
    runtime.records.save('lapsedPeriod', { id: startedAt, startedAt, endedAt });
    setTime('12:00', '2027-01-15');
    const statuses = listDoses(runtime, { start: TEST_DATE, end: '2027-01-15' }).map(({ status }) => status);
    expect(statuses).toEqual(['missed', 'notLogged', 'notLogged', 'missed']);
  });

  it('survives deleting and restoring the medication', () => {
    const { runtime, medId, logDose, listDay } = setUpMedication();
    logDose();
    deleteRecord(runtime, 'medication', medId);
    expect(listDay()).toEqual([]);
    undeleteRecord(runtime, 'medication', medId);
    expect(listDay()).toMatchObject([{ status: 'taken' }]);
  });
});

describe('schedules', () => {
  it('repeats every 2 weeks from the first date', () => {
    const { runtime } = setUpMedication({ days: [4], interval: { weeks: 2, firstDate: '2027-01-21' } });
    const dates = listDoses(runtime, { start: TEST_DATE, end: '2027-02-20' }).map(({ date }) => date);
    expect(dates).toEqual(['2027-01-21', '2027-02-04', '2027-02-18']);
  });

  it.each([
    ['2027-03-13', ['06:30', '07:30', '13:00']],
    ['2027-03-14', ['06:30', '07:30', '12:00']],
    ['2027-11-07', ['05:30', '07:30', '13:00']],
  ])('has exactly three doses on %s, around daylight saving', (date, utcTimes) => {
    const { listDay } = setUpMedication({ times: ['01:30', '02:30', '08:00'] });
    expect(listDay(date).map(({ scheduledAt }) => scheduledAt.slice(11, 16))).toEqual(utcTimes);
  });
});

describe('after travel from New York to Los Angeles', () => {
  function takeDoseAndTravel() {
    const context = setUpMedication({ onHand: 10 });
    context.setTime('08:00');
    context.logDose();
    setTimeZone('America/Los_Angeles');
    context.runtime.ports.clock.setNow('2027-01-12T15:00:00Z');
    return context;
  }

  it('keeps one taken dose on that date', () => {
    expect(takeDoseAndTravel().listDay()).toMatchObject([{ status: 'taken' }]);
  });

  it('deducts the dose once', () => {
    const { logDose, readStock } = takeDoseAndTravel();
    logDose();
    expect(readStock()?.pillsLeft).toBe(9);
  });

  it('schedules the next dose at local 08:00', () => {
    expect(getNextDose(takeDoseAndTravel().runtime)?.scheduledAt).toBe('2027-01-13T16:00:00.000Z');
  });
});

describe('getNextDose', () => {
  it.each([
    ['09:59', '08:00'],
    ['10:00', '20:00'],
  ])('at %s returns the %s dose', (now, time) => {
    const { runtime, setTime } = setUpMedication({ times: ['08:00', '20:00'] });
    setTime(now);
    expect(getNextDose(runtime)).toMatchObject({ date: TEST_DATE, time });
  });

  it('reaches a dose 26 weeks ahead', () => {
    const { runtime, logDose } = setUpMedication({
      days: [2],
      interval: { weeks: 26, firstDate: TEST_DATE },
    });
    logDose();
    expect(getNextDose(runtime)?.date).toBe('2027-07-13');
  });

  it('returns undefined for an as-needed medication', () => {
    expect(getNextDose(setUpMedication({ times: [] }).runtime)).toBeUndefined();
  });
});

describe('getDoseDay', () => {
  it('puts the due group first', () => {
    const { runtime, setTime } = setUpMedication({ times: ['08:00', '12:30', '18:30'] });
    setTime('12:35');
    expect(getDoseDay(runtime, TEST_DATE).groups).toMatchObject([
      { time: '12:30', phase: 'due' },
      { time: '08:00', phase: 'earlier' },
      { time: '18:30', phase: 'later' },
    ]);
  });

  it('includes a dose from yesterday that is still due', () => {
    const { runtime, setTime } = setUpMedication({ times: ['23:55'] });
    setTime('00:05', '2027-01-13');
    expect(getDoseDay(runtime, '2027-01-13').groups).toMatchObject([
      { date: TEST_DATE },
      { date: '2027-01-13' },
    ]);
  });

  it('has 20 doses in the heavy-use scenario', () => {
    const runtime = createTestRuntime({ scenario: 'fresh-install' });
    loadScenario(runtime.ports, { modality: 'pdManual', dayCount: 2, isHeavyUse: true });
    expect(getDoseDay(runtime, TEST_DATE).scheduledCount).toBe(20);
  });
});

describe('getDoseHistory', () => {
  it('counts taken, skipped and missed doses, and leaves out pending ones', () => {
    const { runtime, setTime, logDose } = setUpMedication({ times: ['08:00', '09:00', '10:00', '20:00'] });
    logDose('08:00');
    logDose('09:00', TEST_DATE, 'skipped');
    setTime('13:00');
    const counts = { taken: 1, skipped: 1, missed: 1 };
    expect(getDoseHistory(runtime, { start: '2027-01-01', end: TEST_DATE })).toMatchObject({
      totals: counts,
      medications: [{ counts }],
      days: [{ date: TEST_DATE, counts }],
    });
  });
});
