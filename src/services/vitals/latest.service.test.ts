import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { saveReading } from '../../../test/support/saveReading';
import type { SessionDraft } from '../../domain/dialysis/session';
import { getRangeEndingOn, listDates } from '../../lib/dates';
import { saveSession } from '../dialysis.service';
import { deleteRecord, saveRecord, undeleteRecord } from '../records.service';
import { getLatestBloodPressure, getLatestWeight } from './latest.service';

let runtime: TestRuntime;

beforeEach(() => {
  runtime = createTestRuntime();
});

function saveHemodialysis(localTime: string, values: Partial<SessionDraft>) {
  saveSession(runtime, { kind: 'clinicHd', startAt: new Date(localTime).toISOString(), ...values });
}

describe('getLatestWeight', () => {
  it('returns undefined when no reading has a weight', () => {
    saveReading(runtime, '2027-01-11T07:00', { pulse: 70 });
    expect(getLatestWeight(runtime)).toBeUndefined();
  });

  it('returns the post-weight of a session that ended after the last reading', () => {
    saveReading(runtime, '2027-01-11T09:00', { weightKg: 73 });
    saveHemodialysis('2027-01-11T08:00', { durationMin: 240, preWeightKg: 73.5, postWeightKg: 71.2 });
    expect(getLatestWeight(runtime)).toMatchObject({ weightKg: 71.2, source: 'postDialysis' });
  });

  it('returns the pre-weight of an unfinished session', () => {
    saveHemodialysis('2027-01-12T15:00', { preWeightKg: 73.5, isUnfinished: true });
    expect(getLatestWeight(runtime)?.weightKg).toBe(73.5);
  });

  it('skips a session with no weights', () => {
    saveHemodialysis('2027-01-08T08:00', { postWeightKg: 71.2 });
    saveHemodialysis('2027-01-11T08:00', { ufMl: 2000 });
    expect(getLatestWeight(runtime)?.weightKg).toBe(71.2);
  });

  it('returns a reading taken after a session was logged, although its duration runs later', () => {
    saveHemodialysis('2027-01-12T17:20', { durationMin: 240, postWeightKg: 71.2 });
    saveReading(runtime, '2027-01-12T18:00', { weightKg: 71.6 });
    expect(getLatestWeight(runtime)?.weightKg).toBe(71.6);
  });

  it('returns the earlier weight after an edit clears the latest one', () => {
    saveReading(runtime, '2027-01-10T07:00', { weightKg: 70 });
    const reading = saveReading(runtime, '2027-01-11T07:00', { weightKg: 71, pulse: 70 });
    saveRecord(runtime, 'vitalReading', { ...reading, weightKg: undefined });
    expect(getLatestWeight(restartRuntime(runtime))?.weightKg).toBe(70);
  });

  it('returns a newer weight that is merged in', () => {
    const reading = saveReading(runtime, '2027-01-10T07:00', { weightKg: 70 });
    const takenAt = '2027-01-11T12:00:00.000Z';
    runtime.records.merge('vitalReading', { ...reading, id: 'remote', takenAt, weightKg: 72 });
    expect(getLatestWeight(runtime)?.weightKg).toBe(72);
  });

  it('reads as many keys after 1,000 readings with no weight as after 10', () => {
    function countKeyReads(readingCount: number) {
      const filledRuntime = createTestRuntime();
      saveReading(filledRuntime, '2020-01-01T07:00', { weightKg: 70 });
      for (const date of listDates(getRangeEndingOn('2027-01-12', readingCount))) {
        saveReading(filledRuntime, `${date}T07:00`, { systolic: 128, diastolic: 78 });
      }
      const restarted = restartRuntime(filledRuntime);
      const getSpy = jest.spyOn(restarted.ports.keyValueStore, 'get');
      getLatestWeight(restarted);
      return getSpy.mock.calls.length;
    }
    expect(countKeyReads(1000)).toBe(countKeyReads(10));
  });
});

describe('getLatestBloodPressure', () => {
  function saveTwoPressures() {
    saveReading(runtime, '2027-01-10T07:00', { systolic: 140, diastolic: 85, weightKg: 70 });
    return saveReading(runtime, '2027-01-11T07:00', { systolic: 128, diastolic: 78 });
  }

  it('skips a later reading with no blood pressure', () => {
    saveTwoPressures();
    saveReading(runtime, '2027-01-12T07:00', { weightKg: 71 });
    expect(getLatestBloodPressure(runtime)).toMatchObject({ systolic: 128, diastolic: 78 });
  });

  it('returns the earlier value after the latest is deleted', () => {
    deleteRecord(runtime, 'vitalReading', saveTwoPressures().id);
    expect(getLatestBloodPressure(runtime)?.systolic).toBe(140);
  });

  it('returns the latest value after its deletion is undone', () => {
    const { id } = saveTwoPressures();
    deleteRecord(runtime, 'vitalReading', id);
    undeleteRecord(runtime, 'vitalReading', id);
    expect(getLatestBloodPressure(runtime)?.systolic).toBe(128);
  });
});
