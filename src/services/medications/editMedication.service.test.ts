import { setUpMedication, TEST_DATE } from '../../../test/support/medications';
import { EVERY_WEEKDAY } from '../../domain/medications/medication';
import { deleteRecord } from '../records.service';
import { listDoses } from './dose.service';
import { setMedicationState, updateMedication } from './editMedication.service';

const TOMORROW = '2027-01-13';

describe('updateMedication', () => {
  it('keeps the past week after a change of dose and days', () => {
    const { runtime, medId, setTime, logDose } = setUpMedication(
      { days: [1, 3, 5] },
      { now: '2027-01-04T07:00-05:00' },
    );
    for (const date of ['2027-01-04', '2027-01-06', '2027-01-08']) {
      setTime('08:00', date);
      logDose('08:00', date);
    }
    setTime('07:00', '2027-01-11');
    updateMedication(runtime, medId, { dose: 10, days: EVERY_WEEKDAY });
    expect(listDoses(runtime, { start: '2027-01-04', end: '2027-01-10' })).toMatchObject(
      Array(3).fill({ status: 'taken', dose: 5 }),
    );
  });

  it('moves today’s dose when none was due yet', () => {
    const { runtime, medId, setTime, listDay } = setUpMedication();
    setTime('07:30');
    updateMedication(runtime, medId, { times: ['20:00'] });
    expect(listDay()).toMatchObject([{ time: '20:00' }]);
  });

  it('starts new times tomorrow when a dose was already due', () => {
    const { runtime, medId, setTime, listDay } = setUpMedication();
    setTime('08:00');
    updateMedication(runtime, medId, { times: ['20:00'] });
    expect([...listDay(), ...listDay(TOMORROW)]).toMatchObject([{ time: '08:00' }, { time: '20:00' }]);
  });

  it('starts new times tomorrow when a dose was taken early', () => {
    const { runtime, medId, logDose, listDay } = setUpMedication();
    logDose();
    updateMedication(runtime, medId, { times: ['20:00'] });
    expect(listDay()).toMatchObject([{ time: '08:00', status: 'taken' }]);
  });

  it('applies a new strength today while the new times wait', () => {
    const { runtime, medId, setTime, listDay } = setUpMedication({ times: ['08:00', '20:00'] });
    setTime('09:00');
    updateMedication(runtime, medId, { dose: 10, times: ['09:30', '21:00'] });
    expect(listDay()).toMatchObject([
      { time: '08:00', dose: 5 },
      { time: '20:00', dose: 10 },
    ]);
  });

  it('removes a later time at once', () => {
    const { runtime, medId, setTime, listDay } = setUpMedication({ times: ['08:00', '20:00'] });
    setTime('09:00');
    updateMedication(runtime, medId, { times: ['08:00'] });
    expect(listDay()).toMatchObject([{ time: '08:00' }]);
  });

  it('restores a medication that was deleted while its form was open', () => {
    const { runtime, medId } = setUpMedication();
    deleteRecord(runtime, 'medication', medId);
    updateMedication(runtime, medId, { name: 'Norvasc' });
    expect(runtime.records.list('medication')).toMatchObject([{ name: 'Norvasc' }]);
  });

  it('adds no version for a new name', () => {
    const { runtime, medId, setTime } = setUpMedication();
    setTime('09:00');
    expect(updateMedication(runtime, medId, { name: 'Norvasc' }).earlierVersions).toEqual([]);
  });
});

describe('setMedicationState', () => {
  it.each(['paused', 'stopped'] as const)('lists no dose while %s and keeps the history', (state) => {
    const { runtime, medId, setTime } = setUpMedication();
    setTime('11:00');
    setMedicationState(runtime, medId, state);
    setTime('07:00', '2027-01-15');
    setMedicationState(runtime, medId, 'active');
    expect(listDoses(runtime, { start: TEST_DATE, end: '2027-01-15' })).toMatchObject([
      { date: TEST_DATE, status: 'missed' },
      { date: '2027-01-15', status: 'pending' },
    ]);
  });

  it('doubles no dose when the time changes during a pause', () => {
    const { runtime, medId, setTime, listDay } = setUpMedication();
    setTime('09:00');
    setMedicationState(runtime, medId, 'paused');
    updateMedication(runtime, medId, { times: ['20:00'] });
    setMedicationState(runtime, medId, 'active');
    expect(listDay()).toMatchObject([{ time: '08:00' }]);
  });
});
