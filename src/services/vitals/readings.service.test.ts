import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { saveReading } from '../../../test/support/saveReading';
import { saveRecord } from '../records.service';
import { getUrgentReading, listOwnSymptoms, listReadings } from './readings.service';

describe('listReadings', () => {
  it('orders readings of different contents newest first', () => {
    const runtime = createTestRuntime();
    const oldest = saveReading(runtime, '2027-01-09T07:00', { weightKg: 70 });
    const newest = saveReading(runtime, '2027-01-11T07:00', { weightKg: 71 });
    const middle = saveReading(runtime, '2027-01-10T07:00', { pulse: 70 });
    expect(listReadings(runtime, 10)).toEqual([newest, middle, oldest]);
  });

  it('lists a reading once after an edit that changes its group fails at any write', () => {
    for (let writeCount = 0, isSaved = false; !isSaved; writeCount++) {
      const runtime = createTestRuntime();
      const reading = saveReading(runtime, '2027-01-11T07:00', { pulse: 70 });
      runtime.ports.keyValueStore.remainingWriteCount = writeCount;
      try {
        saveRecord(runtime, 'vitalReading', { ...reading, weightKg: 71 });
        isSaved = true;
      } catch {
        isSaved = false;
      }
      runtime.ports.keyValueStore.remainingWriteCount = Infinity;
      expect(listReadings(restartRuntime(runtime), 10)).toMatchObject([{ id: reading.id, pulse: 70 }]);
    }
  });
});

describe('listOwnSymptoms', () => {
  it('returns each name that is not a standard symptom once', () => {
    const runtime = createTestRuntime();
    saveReading(runtime, '2027-01-09T07:00', { symptoms: [{ name: 'Hiccups', severity: 1 }] });
    saveReading(runtime, '2027-01-10T07:00', { symptoms: [{ name: 'cramps', severity: 1 }] });
    saveReading(runtime, '2027-01-11T07:00', { weightKg: 70, symptoms: [{ name: 'Hiccups', severity: 2 }] });
    expect(listOwnSymptoms(runtime)).toEqual(['Hiccups']);
  });
});

describe('getUrgentReading', () => {
  it('returns a fever that a later weight follows', () => {
    const runtime = createTestRuntime();
    const fever = saveReading(runtime, '2027-01-12T07:00', { tempC: 38.2 });
    saveReading(runtime, '2027-01-12T07:05', { weightKg: 71 });
    expect(getUrgentReading(runtime)).toEqual(fever);
  });

  it('prefers an emergency to a later fever', () => {
    const runtime = createTestRuntime();
    const emergency = saveReading(runtime, '2027-01-12T07:00', {
      symptoms: [{ name: 'chestPain', severity: 1 }],
    });
    saveReading(runtime, '2027-01-12T07:05', { tempC: 38.2 });
    expect(getUrgentReading(runtime)).toEqual(emergency);
  });

  it.each([
    ['2027-01-11T17:21', true],
    ['2027-01-11T17:20', false],
  ])('applies the 24-hour limit to a fever at %s', (localTime, isExpected) => {
    const runtime = createTestRuntime();
    saveReading(runtime, localTime, { tempC: 38.2 });
    expect(getUrgentReading(runtime) !== undefined).toBe(isExpected);
  });
});
