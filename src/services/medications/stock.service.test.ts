import { setEntitlement } from '../../../dev/scenarios/entitlement';
import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { setUpMedication, TEST_DATE } from '../../../test/support/medications';
import { createDoseId } from '../../domain/medications/dose';
import { WriteLockedError } from '../entitlement.service';
import { updateMedication } from './editMedication.service';
import { logDoses, logUnscheduledDose, undoDoseChanges } from './logDose.service';
import { getStock } from './stock.service';

const THREE_TIMES = ['08:00', '13:00', '20:00'];

describe('pills left', () => {
  it('deducts half tablets', () => {
    const { logDose, readStock } = setUpMedication({
      onHand: 10,
      perDose: 0.5,
      refillAt: 5,
      times: THREE_TIMES,
    });
    const stocks = THREE_TIMES.map((time) => {
      logDose(time);
      return readStock();
    });
    expect(stocks).toMatchObject([9.5, 9, 8.5].map((pillsLeft) => ({ pillsLeft, isLow: false })));
  });

  it('follows Taken, Undo, Taken and a change to Skipped', () => {
    const { runtime, logDose, readStock } = setUpMedication({ onHand: 20, perDose: 2 });
    const changes = logDose();
    expect(readStock()?.pillsLeft).toBe(18);
    undoDoseChanges(runtime, changes);
    expect(readStock()?.pillsLeft).toBe(20);
    logDose();
    expect(readStock()?.pillsLeft).toBe(18);
    logDose('08:00', TEST_DATE, 'skipped');
    expect(readStock()?.pillsLeft).toBe(20);
  });

  it('returns the deducted amount when perDose changed before Undo', () => {
    const { runtime, medId, logDose, readStock } = setUpMedication({ onHand: 20, perDose: 2 });
    const changes = logDose();
    updateMedication(runtime, medId, { perDose: 3 });
    expect(readStock()?.pillsLeft).toBe(18);
    undoDoseChanges(runtime, changes);
    expect(readStock()?.pillsLeft).toBe(20);
  });

  it('deducts both of two doses that are confirmed together', () => {
    const { runtime, medId, readStock } = setUpMedication({ onHand: 30, perDose: 2, times: THREE_TIMES });
    logDoses(
      runtime,
      ['08:00', '13:00'].map((time) => createDoseId(medId, TEST_DATE, time)),
      'taken',
    );
    expect([readStock()?.pillsLeft, runtime.records.list('doseEvent').length]).toEqual([26, 2]);
  });

  it('stops at 0, and Undo restores the last pill', () => {
    const { runtime, logDose, readStock } = setUpMedication({ onHand: 1, perDose: 2 });
    const changes = logDose();
    expect(readStock()).toMatchObject({ pillsLeft: 0, isLow: true });
    undoDoseChanges(runtime, changes);
    expect(readStock()?.pillsLeft).toBe(1);
  });

  it('deducts each as-needed dose', () => {
    const { runtime, medId, readStock } = setUpMedication({ onHand: 10, times: [] });
    const medication = runtime.records.get('medication', medId)!;
    logUnscheduledDose(runtime, medication);
    logUnscheduledDose(runtime, medication);
    expect(readStock()?.pillsLeft).toBe(8);
  });

  it('deducts a dose that another device also marked only once', () => {
    const { runtime, medId, logDose, readStock } = setUpMedication({ onHand: 10 });
    const otherDevice = createTestRuntime({ now: '2027-01-12T08:05:00-05:00' });
    otherDevice.records.merge('medication', runtime.records.get('medication', medId)!);
    logDose();
    logDoses(otherDevice, [createDoseId(medId, TEST_DATE, '08:00')], 'taken');
    runtime.records.merge('doseEvent', otherDevice.records.list('doseEvent')[0]!);
    expect([readStock()?.pillsLeft, runtime.records.list('doseEvent').length]).toEqual([9, 1]);
  });

  it('is undefined with no count', () => {
    expect(setUpMedication().readStock()).toBeUndefined();
  });
});

describe('after a recount to 30', () => {
  it.each([
    ['deducts a due dose that is taken afterwards', '08:30', 29],
    ['does not deduct an earlier missed dose that is corrected afterwards', '11:00', 30],
  ])('%s', (_title, time, pillsLeft) => {
    const { runtime, medId, setTime, logDose, readStock } = setUpMedication({ onHand: 10 });
    setTime(time);
    updateMedication(runtime, medId, { onHand: 30 });
    logDose();
    expect(readStock()?.pillsLeft).toBe(pillsLeft);
  });

  it('does not deduct a later dose that was already taken', () => {
    const { runtime, medId, logDose, readStock } = setUpMedication({ onHand: 10 });
    logDose();
    updateMedication(runtime, medId, { onHand: 30 });
    expect(readStock()?.pillsLeft).toBe(30);
  });
});

describe('days left', () => {
  it.each([
    [{ times: THREE_TIMES, perDose: 2 }, 2],
    [{ days: [1, 3, 5] }, 28],
    [{ days: [2], interval: { weeks: 2, firstDate: TEST_DATE } }, 168],
    [{ times: [] }, undefined],
  ])('of 12 pills with %j is %s', (fields, daysLeft) => {
    expect(setUpMedication({ onHand: 12, ...fields }).readStock()?.daysLeft).toBe(daysLeft);
  });
});

describe('a lapse', () => {
  it('refuses to log a dose', () => {
    const { runtime, logDose } = setUpMedication();
    setEntitlement(runtime.ports, 'lapsed');
    expect(() => logDose()).toThrow(WriteLockedError);
  });

  it('asks for a recount until one is saved', () => {
    const { runtime, medId, setTime, readStock } = setUpMedication({ onHand: 10 });
    const startedAt = '2027-01-13T00:00:00.000Z';
    runtime.records.save('lapsedPeriod', { id: startedAt, startedAt, endedAt: '2027-01-15T00:00:00.000Z' });
    setTime('12:00', '2027-01-15');
    expect(readStock()?.needsRecount).toBe(true);
    updateMedication(runtime, medId, { onHand: 7 });
    expect(readStock()?.needsRecount).toBe(false);
  });
});

it('loses and doubles nothing when any write of logDoses fails and the call is repeated', () => {
  for (let writeCount = 0, hasFailed = true; hasFailed; writeCount++) {
    const { runtime, medId } = setUpMedication({ onHand: 10, times: THREE_TIMES });
    const doseIds = THREE_TIMES.map((time) => createDoseId(medId, TEST_DATE, time));
    runtime.ports.keyValueStore.remainingWriteCount = writeCount;
    try {
      logDoses(runtime, doseIds, 'taken');
      hasFailed = false;
    } catch {
      // The repeat below completes the interrupted call.
    }
    runtime.ports.keyValueStore.remainingWriteCount = Infinity;
    const restarted = restartRuntime(runtime);
    logDoses(restarted, doseIds, 'taken');
    expect(getStock(restarted, restarted.records.get('medication', medId)!)?.pillsLeft).toBe(7);
  }
});

describe('the refill threshold', () => {
  it.each([
    [{ perDose: 2, times: THREE_TIMES }, 42],
    [{ perDose: 0.5 }, 4],
    [{ times: [] }, 0],
    [{ refillAt: 0 }, 0],
  ])('for %j is %d', (fields, expected) => {
    expect(setUpMedication({ onHand: 100, ...fields }).readStock()?.refillAt).toBe(expected);
  });

  it('marks the stock as low with one week left when it is blank', () => {
    const { logDose, readStock } = setUpMedication({ onHand: 8 });
    expect(readStock()?.isLow).toBe(false);
    logDose();
    expect(readStock()?.isLow).toBe(true);
  });
});
