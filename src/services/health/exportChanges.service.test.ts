import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { HEALTH_TYPES, type HealthType } from '../../domain/health/sample';
import type { ReadingDraft } from '../../domain/vitals/reading';
import { addFluidEntry } from '../fluid.service';
import { getReconcileFailure } from '../reconcile/runReconciler';
import { deleteRecord, saveRecord, undeleteRecord } from '../records.service';
import { reconcileHealth } from './healthReconciler';
import {
  disableAccess,
  disableHealthSync,
  enableAccess,
  isHealthSyncEnabled,
} from './healthSettings.service';
import { requestHealthPermission } from './healthStatus.service';
import { listSkippedSamples } from './skippedSamples.service';

const at = '2027-01-12T12:10:00.000Z';

async function enableWriting(runtime: TestRuntime, types: readonly HealthType[]) {
  for (const type of types) {
    await requestHealthPermission(runtime, { direction: 'write', type });
    enableAccess(runtime, { direction: 'write', type });
  }
}

async function createWritingRuntime(types: readonly HealthType[] = HEALTH_TYPES) {
  const runtime = createTestRuntime();
  await enableWriting(runtime, types);
  return runtime;
}

async function saveReading(runtime: TestRuntime, values: Partial<ReadingDraft>) {
  saveRecord(runtime, 'vitalReading', { id: 'reading', takenAt: at, symptoms: [], ...values });
  await reconcileHealth(runtime);
}

function listWritten(runtime: TestRuntime) {
  return runtime.ports.healthPlatform.writtenSamples;
}

describe('writing to the health platform', () => {
  it('queues nothing by default', () => {
    const runtime = createTestRuntime();
    addFluidEntry(runtime, 250);
    expect(runtime.changeQueues.get('health').getLength()).toBe(0);
  });

  it('writes one sample for each value of a reading', async () => {
    const runtime = await createWritingRuntime();
    await saveReading(runtime, { systolic: 132, diastolic: 84, pulse: 71, weightKg: 72.4, tempC: 36.8 });
    expect(listWritten(runtime)).toEqual([
      { type: 'bloodPressure', at, systolic: 132, diastolic: 84 },
      { type: 'pulse', at, value: 71 },
      { type: 'weight', at, value: 72.4 },
      { type: 'temperature', at, value: 36.8 },
    ]);
  });

  it('writes a drink as water', async () => {
    const runtime = await createWritingRuntime();
    const entry = addFluidEntry(runtime, 250);
    await reconcileHealth(runtime);
    expect(listWritten(runtime)).toEqual([{ type: 'water', at: entry.at, value: 250 }]);
  });

  it('writes only the enabled types', async () => {
    const runtime = await createWritingRuntime(['pulse', 'weight']);
    disableAccess(runtime, { direction: 'write', type: 'pulse' });
    await saveReading(runtime, { pulse: 71, weightKg: 72.4, tempC: 36.8 });
    expect(listWritten(runtime)).toMatchObject([{ type: 'weight' }]);
  });

  it('writes the allowed types when another type is denied', async () => {
    const runtime = await createWritingRuntime(['weight']);
    runtime.ports.healthPlatform.promptAnswer = 'denied';
    await enableWriting(runtime, ['pulse']);
    await saveReading(runtime, { pulse: 71, weightKg: 72.4 });
    expect(listWritten(runtime)).toMatchObject([{ type: 'weight' }]);
  });

  it('replaces the sample of an edited value', async () => {
    const runtime = await createWritingRuntime();
    await saveReading(runtime, { weightKg: 72.4 });
    await saveReading(runtime, { weightKg: 71.9 });
    expect(listWritten(runtime)).toMatchObject([{ value: 71.9 }]);
  });

  it('deletes the sample of a value that an edit removed', async () => {
    const runtime = await createWritingRuntime();
    await saveReading(runtime, { pulse: 71, weightKg: 72.4 });
    await saveReading(runtime, { weightKg: 72.4 });
    expect(listWritten(runtime)).toMatchObject([{ type: 'weight' }]);
  });

  it('deletes the sample of a deleted record', async () => {
    const runtime = await createWritingRuntime();
    await saveReading(runtime, { weightKg: 72.4 });
    deleteRecord(runtime, 'vitalReading', 'reading');
    await reconcileHealth(runtime);
    expect(listWritten(runtime)).toEqual([]);
  });

  it('writes the sample again after Undo', async () => {
    const runtime = await createWritingRuntime();
    await saveReading(runtime, { weightKg: 72.4 });
    deleteRecord(runtime, 'vitalReading', 'reading');
    await reconcileHealth(runtime);
    undeleteRecord(runtime, 'vitalReading', 'reading');
    await reconcileHealth(runtime);
    expect(listWritten(runtime)).toMatchObject([{ value: 72.4 }]);
  });

  it('writes one sample when two synced devices share the platform', async () => {
    const phone = await createWritingRuntime();
    const tablet = await createWritingRuntime();
    tablet.ports.healthPlatform = phone.ports.healthPlatform;
    tablet.records.merge('fluidEntry', addFluidEntry(phone, 250), 'sync');
    await Promise.all([reconcileHealth(phone), reconcileHealth(tablet)]);
    expect(listWritten(phone)).toHaveLength(1);
  });
});

describe('a value that the platform rejects', () => {
  const REJECTED = { systolic: 220, diastolic: 110 };

  it('is reported unchanged', async () => {
    const runtime = await createWritingRuntime();
    await saveReading(runtime, REJECTED);
    expect(listSkippedSamples(runtime)).toMatchObject([{ direction: 'write', sample: REJECTED }]);
  });

  it('blocks neither the other values nor later records', async () => {
    const runtime = await createWritingRuntime();
    saveRecord(runtime, 'vitalReading', { takenAt: at, symptoms: [], ...REJECTED, pulse: 90 });
    await saveReading(runtime, { weightKg: 72.4 });
    expect(listWritten(runtime)).toMatchObject([{ type: 'pulse' }, { type: 'weight' }]);
  });

  it('deletes the sample from before the edit', async () => {
    const runtime = await createWritingRuntime();
    await saveReading(runtime, { systolic: 120, diastolic: 80 });
    await saveReading(runtime, REJECTED);
    expect(listWritten(runtime)).toEqual([]);
  });

  it('is no longer reported after a correction', async () => {
    const runtime = await createWritingRuntime();
    await saveReading(runtime, REJECTED);
    await saveReading(runtime, { systolic: 120, diastolic: 80 });
    expect(listSkippedSamples(runtime)).toEqual([]);
  });
});

describe('an interrupted export', () => {
  it('reports a platform failure', async () => {
    const runtime = await createWritingRuntime();
    runtime.ports.healthPlatform.isFailing = true;
    await saveReading(runtime, { weightKg: 72.4 });
    expect(getReconcileFailure(runtime, 'health')).toBeDefined();
  });

  it.each([{ isFailing: true }, { availability: 'needsInstall' }])(
    'resumes after %j and a restart',
    async (outage) => {
      const runtime = await createWritingRuntime();
      Object.assign(runtime.ports.healthPlatform, outage);
      await saveReading(runtime, { weightKg: 72.4 });
      Object.assign(runtime.ports.healthPlatform, { isFailing: false, availability: 'available' });
      await reconcileHealth(restartRuntime(runtime));
      expect(listWritten(runtime)).toHaveLength(1);
    },
  );

  it.each([0, 1])('writes each sample once when storage fails after %i writes', async (writeCount) => {
    const runtime = await createWritingRuntime();
    addFluidEntry(runtime, 100);
    addFluidEntry(runtime, 250);
    runtime.ports.keyValueStore.remainingWriteCount = writeCount;
    await reconcileHealth(runtime);
    runtime.ports.keyValueStore.remainingWriteCount = Infinity;
    await reconcileHealth(restartRuntime(runtime));
    expect(listWritten(runtime)).toMatchObject([{ value: 100 }, { value: 250 }]);
  });
});

describe('enableAccess', () => {
  it.each([0, 1])('leaves the switch off when storage fails after %i writes', (writeCount) => {
    const runtime = createTestRuntime();
    runtime.ports.keyValueStore.remainingWriteCount = writeCount;
    expect(() => enableAccess(runtime, { direction: 'write', type: 'water' })).toThrow();
    expect(isHealthSyncEnabled(restartRuntime(runtime))).toBe(false);
  });
});

describe('disableHealthSync', () => {
  it('leaves the platform data as it is, also with a deletion queued', async () => {
    const runtime = await createWritingRuntime();
    await saveReading(runtime, { weightKg: 72.4 });
    deleteRecord(runtime, 'vitalReading', 'reading');
    disableHealthSync(runtime);
    await reconcileHealth(runtime);
    expect(listWritten(runtime)).toHaveLength(1);
  });
});
