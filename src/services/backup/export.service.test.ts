import { DRINK, exportToText, restoreFromText } from '../../../test/support/backup';
import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { COLLECTION_NAMES } from '../../storage/collections';
import { listDoses } from '../medications/dose.service';
import { addMedication } from '../medications/editMedication.service';
import { getStock } from '../medications/stock.service';
import { connectSync, createRecoveryCode } from '../sync/connection.service';
import { prepareExport } from './export.service';
import { temporaryFilesReconciler } from './temporaryFilesReconciler';

async function exportRecords(runtime: TestRuntime) {
  return JSON.parse(await exportToText(runtime)).records;
}

/** A daily 08:00 medication with 30 pills: taken on January 13 and missed on the 14th and 15th. */
function createMedicationHistory() {
  const runtime = createTestRuntime();
  const days = [0, 1, 2, 3, 4, 5, 6];
  const { id: medId } = addMedication(
    runtime,
    { name: 'Sevelamer', form: 'tablet', perDose: 2, times: ['08:00'], days },
    30,
  );
  runtime.ports.clock.setNow('2027-01-15T12:00:00-05:00');
  const { id, date, time, scheduledAt } = listDoses(runtime, { start: '2027-01-13', end: '2027-01-13' })[0]!;
  runtime.records.save('doseEvent', {
    id,
    medId,
    date,
    time,
    scheduledAt,
    actedAt: scheduledAt,
    status: 'taken',
    quantity: 2,
  });
  return runtime;
}

async function createSyncedRuntime() {
  const runtime = createTestRuntime();
  const account = { address: 'https://cloud.example/dav/', username: 'sam', password: 'app-password' };
  const secrets = { account, recoveryCode: createRecoveryCode(runtime) };
  await connectSync(runtime, secrets);
  return { runtime, secrets };
}

describe('prepareExport', () => {
  it('writes schemaVersion, exportedAt and records', async () => {
    expect(JSON.parse(await exportToText(createTestRuntime()))).toEqual({
      schemaVersion: 1,
      exportedAt: '2027-01-12T22:20:00.000Z',
      records: expect.any(Object),
    });
  });

  it('lists every collection, including the empty ones', async () => {
    expect(Object.keys(await exportRecords(createTestRuntime()))).toEqual([
      ...COLLECTION_NAMES,
      'entitlement',
    ]);
  });

  it('names the file after the local date', async () => {
    const { file } = await prepareExport(createTestRuntime({ now: '2027-01-12T23:30:00-05:00' }));
    expect(file.name).toBe('renday-export-2027-01-12.json');
  });

  it('omits a deleted record', async () => {
    const runtime = createTestRuntime();
    runtime.records.save('fluidEntry', DRINK);
    runtime.records.delete('fluidEntry', DRINK.id);
    expect((await exportRecords(runtime)).fluidEntry).toEqual([]);
  });

  it('omits the doses of a deleted medication', async () => {
    const runtime = createMedicationHistory();
    runtime.records.delete('medication', runtime.records.list('medication')[0]!.id);
    expect((await exportRecords(runtime)).doseEvent).toEqual([]);
  });

  it('skips an unreadable record and keeps the others', async () => {
    const runtime = createTestRuntime();
    runtime.records.save('fluidEntry', DRINK);
    runtime.ports.keyValueStore.set('record/fluidEntry/damaged', '{"id":');
    expect((await exportRecords(restartRuntime(runtime))).fluidEntry).toMatchObject([{ id: DRINK.id }]);
  });

  it('includes no sync address, password or recovery code', async () => {
    const { runtime, secrets } = await createSyncedRuntime();
    const text = await exportToText(runtime);
    const { address, password } = secrets.account;
    expect([address, password, secrets.recoveryCode].filter((secret) => text.includes(secret))).toEqual([]);
  });

  it('rejects when the file write fails', async () => {
    const runtime = createTestRuntime();
    runtime.ports.fileSharing.behavior = 'fail';
    await expect(prepareExport(runtime)).rejects.toThrow('appendText failed');
  });

  it('reports increasing progress that ends at 1', async () => {
    const fractions: number[] = [];
    await prepareExport(createTestRuntime(), (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([...fractions.slice(0, -1).sort((left, right) => left - right), 1]);
  });
});

describe('derived values', () => {
  it('adds the missed doses to doseEvent', async () => {
    expect((await exportRecords(createMedicationHistory())).doseEvent).toMatchObject([
      { date: '2027-01-13', status: 'taken' },
      { date: '2027-01-14', status: 'missed', isDerived: true },
      { date: '2027-01-15', status: 'missed', isDerived: true },
    ]);
  });

  it('finds the same missed doses as listDoses', async () => {
    const runtime = createTestRuntime({ scenario: 'pd-manual' });
    const listMissedIds = (doses: { id: string; status: string }[]) =>
      doses.flatMap(({ id, status }) => (status === 'missed' ? [id] : [])).sort();
    expect(listMissedIds((await exportRecords(runtime)).doseEvent)).toEqual(
      listMissedIds(listDoses(runtime, { start: '2026-01-01', end: '2027-01-12' })),
    );
  });

  it('writes the pills left as onHand', async () => {
    expect((await exportRecords(createMedicationHistory())).medication).toMatchObject([
      { onHand: 28, lastCount: 30 },
    ]);
  });

  it('does not subtract a taken dose again after a restore', async () => {
    const target = createTestRuntime({ scenario: 'fresh-install' });
    await restoreFromText(target, await exportToText(createMedicationHistory()));
    expect(getStock(target, target.records.list('medication')[0]!)?.pillsLeft).toBe(28);
  });

  it('writes the listing status although no transplant record is stored', async () => {
    const runtime = createTestRuntime();
    runtime.records.save('listingChange', {
      id: 'change',
      status: 'active',
      statusChangedAt: '2026-05-01',
      sequence: 0,
    });
    expect((await exportRecords(runtime)).transplant).toMatchObject([
      { status: 'active', statusChangedAt: '2026-05-01' },
    ]);
  });

  it('writes the entitlement', async () => {
    expect((await exportRecords(createTestRuntime({ entitlement: 'lapsed' }))).entitlement).toMatchObject([
      { state: 'lapsed' },
    ]);
  });

  it('writes cloudSync on the profile', async () => {
    const { runtime } = await createSyncedRuntime();
    expect((await exportRecords(runtime)).profile).toMatchObject([{ cloudSync: true }]);
  });
});

describe('temporaryFilesReconciler', () => {
  it.each([
    ['keeps a file that a share target may still read', '2027-01-12T17:50:00-05:00', 1],
    ['removes a file after an hour', '2027-01-12T18:21:00-05:00', 0],
  ])('%s', async (_title, now, expectedCount) => {
    const runtime = createTestRuntime();
    await prepareExport(runtime);
    runtime.ports.clock.setNow(now);
    await temporaryFilesReconciler.reconcile(runtime);
    expect(runtime.ports.fileSharing.temporaryFiles.size).toBe(expectedCount);
  });
});
