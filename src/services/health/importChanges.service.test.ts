import { setEntitlement } from '../../../dev/scenarios/entitlement';
import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { READABLE_TYPES } from '../../domain/health/sample';
import { deleteRecord, saveRecord } from '../records.service';
import { reconcileHealth } from './healthReconciler';
import { disableHealthSync, enableAccess, resetHealthAnchors } from './healthSettings.service';
import { requestHealthPermission } from './healthStatus.service';
import { listSkippedSamples } from './skippedSamples.service';

const at = '2027-01-12T12:10:00.000Z';
const WEIGHT = { type: 'weight', at, value: 72.4 } as const;

async function createReadingRuntime() {
  const runtime = createTestRuntime({ entitlement: 'active' });
  for (const type of READABLE_TYPES) {
    for (const direction of ['read', 'write'] as const) {
      await requestHealthPermission(runtime, { direction, type });
      enableAccess(runtime, { direction, type });
    }
  }
  return runtime;
}

function listReadings(runtime: TestRuntime) {
  return runtime.records.list('vitalReading');
}

async function importWeight(
  runtime: TestRuntime,
  changes: { at?: string; value?: number } = {},
  platformId = 'scale',
) {
  runtime.ports.healthPlatform.addExternalSample({ ...WEIGHT, ...changes }, platformId);
  await reconcileHealth(runtime);
}

/** Returns a runtime that has imported `WEIGHT`, and the resulting reading. */
async function createImportedState() {
  const runtime = await createReadingRuntime();
  await importWeight(runtime);
  return { runtime, reading: listReadings(runtime)[0]!, platform: runtime.ports.healthPlatform };
}

describe('reading from the health platform', () => {
  it('imports a weight', async () => {
    const { reading } = await createImportedState();
    expect(reading).toMatchObject({ takenAt: at, weightKg: 72.4, source: 'health' });
  });

  it('imports a blood pressure as whole numbers', async () => {
    const runtime = await createReadingRuntime();
    runtime.ports.healthPlatform.addExternalSample({
      type: 'bloodPressure',
      at,
      systolic: 133.6,
      diastolic: 82.2,
    });
    await reconcileHealth(runtime);
    expect(listReadings(runtime)).toMatchObject([{ systolic: 134, diastolic: 82 }]);
  });

  it('imports every page', async () => {
    const runtime = await createReadingRuntime();
    for (const day of [5, 6, 7, 8, 9]) {
      runtime.ports.healthPlatform.addExternalSample({ ...WEIGHT, at: `2027-01-0${day}T12:00:00.000Z` });
    }
    await reconcileHealth(runtime);
    expect(listReadings(runtime)).toHaveLength(5);
  });

  it('ignores a sample older than 30 days', async () => {
    const runtime = await createReadingRuntime();
    await importWeight(runtime, { at: '2026-12-13T12:00:00.000Z' });
    expect(listReadings(runtime)).toEqual([]);
  });

  it('reports a value outside the bounds and imports the next one', async () => {
    const runtime = await createReadingRuntime();
    runtime.ports.healthPlatform.addExternalSample({ ...WEIGHT, at: '2027-01-11T12:00:00.000Z', value: 4.2 });
    await importWeight(runtime);
    expect(listSkippedSamples(runtime)).toMatchObject([{ direction: 'read', sample: { value: 4.2 } }]);
    expect(listReadings(runtime)).toMatchObject([{ weightKg: 72.4 }]);
  });

  it('waits while the platform refuses reads', async () => {
    const runtime = await createReadingRuntime();
    runtime.ports.healthPlatform.isLocked = true;
    await importWeight(runtime);
    expect(listReadings(runtime)).toEqual([]);
  });

  it('imports nothing while lapsed', async () => {
    const runtime = await createReadingRuntime();
    setEntitlement(runtime.ports, 'lapsed');
    await importWeight(runtime);
    expect(listReadings(runtime)).toEqual([]);
  });

  it('imports the samples of a 90-day lapse when it ends', async () => {
    const runtime = await createReadingRuntime();
    await reconcileHealth(runtime);
    setEntitlement(runtime.ports, 'lapsed');
    await importWeight(runtime);
    runtime.ports.clock.setNow('2027-04-12T12:00:00Z');
    setEntitlement(runtime.ports, 'active');
    await reconcileHealth(runtime);
    expect(listReadings(runtime)).toHaveLength(1);
  });

  it('stores nothing from a read that finishes after disableHealthSync', async () => {
    const runtime = await createReadingRuntime();
    jest.spyOn(runtime.ports.healthPlatform, 'readChanges').mockImplementation(async () => {
      disableHealthSync(runtime);
      return { samples: [{ platformId: 'scale', sample: WEIGHT }], deletedPlatformIds: [], hasMore: false };
    });
    await reconcileHealth(runtime);
    expect(listReadings(runtime)).toEqual([]);
  });

  it('loses and doubles nothing when any storage write fails', async () => {
    for (let writeCount = 0; writeCount < 15; writeCount += 1) {
      const runtime = await createReadingRuntime();
      runtime.ports.keyValueStore.remainingWriteCount = writeCount;
      await importWeight(runtime);
      runtime.ports.keyValueStore.remainingWriteCount = Infinity;
      const restarted = restartRuntime(runtime);
      await reconcileHealth(restarted);
      expect(listReadings(restarted)).toHaveLength(1);
    }
  });
});

describe('deduplication', () => {
  it('keeps one reading after resetHealthAnchors', async () => {
    const { runtime, reading } = await createImportedState();
    resetHealthAnchors(runtime);
    await reconcileHealth(runtime);
    expect(listReadings(runtime)).toEqual([reading]);
  });

  it('does not write an imported reading back, even after an edit', async () => {
    const { runtime, reading, platform } = await createImportedState();
    saveRecord(runtime, 'vitalReading', { ...reading, weightKg: 71, source: undefined });
    await reconcileHealth(runtime);
    expect(platform.writtenSamples).toEqual([]);
  });

  it('does not import another app’s copy of a logged reading', async () => {
    const runtime = await createReadingRuntime();
    saveRecord(runtime, 'vitalReading', { takenAt: at, weightKg: 72.4, symptoms: [] });
    await importWeight(runtime);
    expect(listReadings(runtime)).toHaveLength(1);
  });

  it('keeps the patient’s edit when the sample is read again', async () => {
    const { runtime, reading } = await createImportedState();
    saveRecord(runtime, 'vitalReading', { ...reading, weightKg: 71 });
    await importWeight(runtime);
    expect(listReadings(runtime)).toMatchObject([{ weightKg: 71 }]);
  });

  it('does not import a deleted reading again', async () => {
    const { runtime, reading } = await createImportedState();
    deleteRecord(runtime, 'vitalReading', reading.id);
    await importWeight(runtime, {}, 'other-app');
    expect(listReadings(runtime)).toEqual([]);
  });

  it('does not import a deleted reading again after its tombstone is purged', async () => {
    const { runtime, reading } = await createImportedState();
    deleteRecord(runtime, 'vitalReading', reading.id);
    runtime.records.purge('vitalReading', reading.id);
    await importWeight(runtime);
    expect(listReadings(runtime)).toEqual([]);
  });

  it('creates the same record on two devices with different platform ids', async () => {
    const { reading } = await createImportedState();
    const tablet = await createReadingRuntime();
    await importWeight(tablet, {}, 'tablet-id');
    expect(listReadings(tablet)).toEqual([reading]);
  });

  it('keeps a deletion when another device imports the sample later and syncs', async () => {
    const { runtime: phone, reading } = await createImportedState();
    deleteRecord(phone, 'vitalReading', reading.id);
    const tablet = await createReadingRuntime();
    tablet.ports.clock.setNow('2027-01-14T12:00:00Z');
    await importWeight(tablet);
    phone.records.merge('vitalReading', listReadings(tablet)[0]!, 'sync');
    expect(listReadings(phone)).toEqual([]);
  });
});

describe('a change in the platform', () => {
  it('corrects the value of an unedited reading', async () => {
    const { runtime } = await createImportedState();
    await importWeight(runtime, { value: 70 });
    expect(listReadings(runtime)).toMatchObject([{ weightKg: 70 }]);
  });

  it('moves an unedited reading to the new time', async () => {
    const { runtime } = await createImportedState();
    await importWeight(runtime, { at: '2027-01-11T12:00:00.000Z' });
    expect(listReadings(runtime)).toMatchObject([{ takenAt: '2027-01-11T12:00:00.000Z' }]);
  });

  it('keeps the reading when its sample is replaced by another', async () => {
    const { runtime, platform } = await createImportedState();
    platform.deleteExternalSample('scale');
    await importWeight(runtime, { value: 70 }, 'replacement');
    expect(listReadings(runtime)).toMatchObject([{ weightKg: 70 }]);
  });

  it('deletes an unedited reading with its sample', async () => {
    const { runtime, platform } = await createImportedState();
    platform.deleteExternalSample('scale');
    await reconcileHealth(runtime);
    expect(listReadings(runtime)).toEqual([]);
  });

  it('keeps an edited reading when its sample is deleted', async () => {
    const { runtime, reading, platform } = await createImportedState();
    saveRecord(runtime, 'vitalReading', { ...reading, notes: 'After dialysis' });
    platform.deleteExternalSample('scale');
    await reconcileHealth(runtime);
    expect(listReadings(runtime)).toHaveLength(1);
  });
});
