import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { saveReading } from '../../../test/support/saveReading';
import { saveSession } from '../dialysis.service';
import { saveRecord } from '../records.service';
import { getTargetWeightOn, getVitalsTrends, listTargetWeightsIn } from './trends.service';

const RANGE = { start: '2027-01-01', end: '2027-01-10' };

let runtime: TestRuntime;

beforeEach(() => {
  runtime = createTestRuntime();
});

describe('getVitalsTrends', () => {
  it('includes the first and the last minute of range and nothing after', () => {
    saveReading(runtime, '2027-01-01T00:00', { pulse: 61 });
    saveReading(runtime, '2027-01-10T23:59', { pulse: 62 });
    saveReading(runtime, '2027-01-11T00:00', { pulse: 63 });
    expect(getVitalsTrends(runtime, RANGE).pulse?.points).toMatchObject([{ value: 61 }, { value: 62 }]);
  });

  it('leaves a blank value out of the figures', () => {
    saveReading(runtime, '2027-01-02T07:00', { pulse: 80 });
    saveReading(runtime, '2027-01-03T07:00', { pulse: 60 });
    saveReading(runtime, '2027-01-04T07:00', { pulse: 64 });
    saveReading(runtime, '2027-01-05T07:00', { weightKg: 70 });
    expect(getVitalsTrends(runtime, RANGE).pulse).toMatchObject({
      latest: 64,
      average: 68,
      lowest: 60,
      highest: 80,
    });
  });

  it('returns undefined for a measure with no values', () => {
    saveReading(runtime, '2027-01-02T07:00', { pulse: 80 });
    expect(getVitalsTrends(runtime, RANGE).temperature).toBeUndefined();
  });

  it('returns whole readings as the lowest and the highest blood pressure', () => {
    saveReading(runtime, '2027-01-02T07:00', { systolic: 150, diastolic: 70 });
    saveReading(runtime, '2027-01-03T07:00', { systolic: 120, diastolic: 90 });
    expect(getVitalsTrends(runtime, RANGE).bloodPressure).toMatchObject({
      lowest: { systolic: 120, diastolic: 90 },
      highest: { systolic: 150, diastolic: 70 },
    });
  });

  it('separates hemodialysis weights from readings', () => {
    saveReading(runtime, '2027-01-02T07:00', { weightKg: 72 });
    const startAt = '2027-01-04T13:00:00.000Z';
    saveSession(runtime, { kind: 'homeHd', startAt, preWeightKg: 73, postWeightKg: 71 });
    expect(getVitalsTrends(runtime, RANGE).weight).toMatchObject({
      readingPoints: [{ value: 72 }],
      preDialysisPoints: [{ value: 73 }],
      postDialysisPoints: [{ value: 71 }],
    });
  });

  it('includes only the post-weight of an overnight session that starts before range', () => {
    const startAt = new Date('2026-12-31T22:00').toISOString();
    saveSession(runtime, { kind: 'homeHd', startAt, durationMin: 480, preWeightKg: 73, postWeightKg: 71 });
    expect(getVitalsTrends(runtime, RANGE).weight?.points).toMatchObject([{ value: 71 }]);
  });

  it('orders symptoms by frequency', () => {
    saveReading(runtime, '2027-01-02T07:00', { symptoms: [{ name: 'itching', severity: 3 }] });
    saveReading(runtime, '2027-01-03T07:00', { symptoms: [{ name: 'cramps', severity: 1 }] });
    saveReading(runtime, '2027-01-04T07:00', { symptoms: [{ name: 'cramps', severity: 2 }] });
    expect(getVitalsTrends(runtime, RANGE).symptoms).toMatchObject([{ name: 'cramps' }, { name: 'itching' }]);
  });
});

describe('target weights', () => {
  beforeEach(() => {
    saveRecord(runtime, 'targetWeight', { startsOn: '2026-06-01', weightKg: 73 });
    saveRecord(runtime, 'targetWeight', { startsOn: '2026-12-01', weightKg: 72 });
    saveRecord(runtime, 'targetWeight', { startsOn: '2027-01-10', weightKg: 71 });
    saveRecord(runtime, 'targetWeight', { startsOn: '2027-01-11', weightKg: 70 });
  });

  it.each([
    ['2026-05-31', undefined],
    ['2027-01-09', 72],
    ['2027-01-10', 71],
  ])('returns the target in force on %s', (date, expectedKg) => {
    expect(getTargetWeightOn(runtime, date)?.weightKg).toBe(expectedKg);
  });

  it('lists the targets in force during range', () => {
    expect(listTargetWeightsIn(runtime, RANGE)).toMatchObject([{ weightKg: 72 }, { weightKg: 71 }]);
  });
});
