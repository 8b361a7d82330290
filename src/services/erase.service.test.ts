import { DRINK } from '../../test/support/backup';
import { createTestRuntime, restartRuntime, type TestRuntime } from '../../test/support/createTestRuntime';
import { reconcileCalendar } from './appointments/calendarReconciler';
import { prepareExport } from './backup/export.service';
import { getEntitlement } from './entitlement.service';
import { eraseAllData } from './erase.service';
import { addFluidEntry } from './fluid.service';
import { runAllReconcilers } from './reconcile';
import { connectSync, createRecoveryCode } from './sync/connection.service';
import { syncNow } from './sync/sync.service';

const ACCOUNT = { address: 'https://cloud.example/dav/', username: 'sam', password: 'app-password' };

async function connectToServer(runtime: TestRuntime) {
  await connectSync(runtime, { account: ACCOUNT, recoveryCode: createRecoveryCode(runtime) });
}

async function createRuntimeWithCalendarEvent() {
  const runtime = createTestRuntime();
  runtime.ports.calendar.access = 'granted';
  runtime.records.save('appointment', {
    id: 'visit',
    type: 'doctor',
    title: 'Nephrology',
    startAt: '2027-02-01T15:00:00.000Z',
    endAt: '2027-02-01T16:00:00.000Z',
    mirror: true,
  });
  await reconcileCalendar(runtime);
  expect(runtime.ports.calendar.events.size).toBe(1);
  return runtime;
}

describe('eraseAllData', () => {
  it('leaves no record, tombstone or index key', async () => {
    const runtime = createTestRuntime({ scenario: 'pd-manual' });
    await eraseAllData(runtime);
    await runAllReconcilers(runtime);
    expect(runtime.ports.keyValueStore.listKeys().filter((key) => !/^(device|meta)\//.test(key))).toEqual([]);
  });

  it.each(['trial', 'active', 'lapsed'] as const)('keeps the %s entitlement', async (entitlement) => {
    const runtime = createTestRuntime({ entitlement });
    const expected = getEntitlement(runtime);
    runtime.ports.clock.setNow('2027-01-13T17:20:00-05:00');
    await eraseAllData(runtime);
    expect(getEntitlement(restartRuntime(runtime))).toEqual(expected);
  });

  it('leaves all records or none when any one write fails', async () => {
    for (let writeCount = 0, hasFailed = true; hasFailed; writeCount += 1) {
      const runtime = createTestRuntime();
      addFluidEntry(runtime, 250);
      runtime.ports.keyValueStore.remainingWriteCount = writeCount;
      hasFailed = await eraseAllData(runtime).then(
        () => false,
        () => true,
      );
      runtime.ports.keyValueStore.remainingWriteCount = Infinity;
      expect([0, 2]).toContain(restartRuntime(runtime).records.listReferences().length);
    }
  });

  it('removes a temporary export that was just written', async () => {
    const runtime = createTestRuntime();
    await prepareExport(runtime);
    await eraseAllData(runtime);
    expect(runtime.ports.fileSharing.temporaryFiles.size).toBe(0);
  });

  it('cancels the pending reminders', async () => {
    const runtime = createTestRuntime({ scenario: 'pd-manual' });
    await runAllReconcilers(runtime);
    expect(runtime.ports.notifications.pending).not.toEqual([]);
    await eraseAllData(runtime);
    expect(runtime.ports.notifications.pending).toEqual([]);
  });

  it('removes a shown refill alert', async () => {
    const runtime = createTestRuntime({ scenario: 'pd-manual' });
    await runAllReconcilers(runtime);
    expect(runtime.ports.notifications.shown).not.toEqual([]);
    await eraseAllData(runtime);
    expect(runtime.ports.notifications.shown).toEqual([]);
  });

  it('gives the widgets the timeline of a fresh install', async () => {
    const freshInstall = createTestRuntime({ scenario: 'fresh-install' });
    await runAllReconcilers(freshInstall);
    const runtime = createTestRuntime({ scenario: 'pd-manual' });
    await eraseAllData(runtime);
    expect(runtime.ports.widgetHost.timeline).toEqual(freshInstall.ports.widgetHost.timeline);
  });

  it('clears the total on the watch', async () => {
    const runtime = createTestRuntime();
    addFluidEntry(runtime, 250);
    await eraseAllData(runtime);
    expect(runtime.ports.watchConnection.context).toMatchObject({ totalMl: 0, limitMl: 0, isPaused: true });
  });

  it('discards the watch drinks that were held while lapsed', async () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    runtime.ports.watchConnection.inbox.set(
      'message',
      JSON.stringify({ entryId: 'drink', at: DRINK.at, ml: 100 }),
    );
    await eraseAllData(runtime);
    expect(runtime.ports.watchConnection.inbox.size).toBe(0);
  });

  it('deletes the mirrored calendar events', async () => {
    const runtime = await createRuntimeWithCalendarEvent();
    await eraseAllData(runtime);
    expect(runtime.ports.calendar.events.size).toBe(0);
  });

  it('erases the records and reports the events when the calendar fails', async () => {
    const runtime = await createRuntimeWithCalendarEvent();
    jest.spyOn(runtime.ports.calendar, 'deleteEvent').mockRejectedValue(new Error('calendar failed'));
    expect(await eraseAllData(runtime)).toEqual({ areCalendarEventsLeft: true });
    expect(runtime.records.listReferences()).toEqual([]);
  });
});

describe('with sync on', () => {
  it('removes the password from the secret store', async () => {
    const runtime = createTestRuntime();
    await connectToServer(runtime);
    await eraseAllData(runtime);
    expect([...runtime.ports.secretStore.secrets.values()].join()).not.toContain(ACCOUNT.password);
  });

  it('keeps the records when the secrets cannot be removed', async () => {
    const runtime = createTestRuntime();
    await connectToServer(runtime);
    jest.spyOn(runtime.ports.secretStore, 'remove').mockRejectedValue(new Error('keychain locked'));
    await expect(eraseAllData(runtime)).rejects.toThrow('keychain locked');
    expect(runtime.records.list('profile')).toHaveLength(1);
  });

  it('lets no pull in flight write records back', async () => {
    const source = createTestRuntime();
    const secrets = { account: ACCOUNT, recoveryCode: createRecoveryCode(source) };
    addFluidEntry(source, 250);
    await connectSync(source, secrets);
    await syncNow(source);

    const runtime = createTestRuntime();
    runtime.ports.remoteStorage.files = source.ports.remoteStorage.files;
    await connectSync(runtime, secrets);
    const erasures: unknown[] = [];
    runtime.ports.remoteStorage.onRequest = async (operation) => {
      if (operation === 'readFile') erasures.push(await eraseAllData(runtime));
    };
    await syncNow(runtime);
    expect(erasures).toHaveLength(1);
    expect(runtime.records.listReferences()).toEqual([]);
  });

  it('leaves the files on the server', async () => {
    const runtime = createTestRuntime();
    await connectToServer(runtime);
    await syncNow(runtime);
    const expectedFiles = new Map(runtime.ports.remoteStorage.files);
    await eraseAllData(runtime);
    await syncNow(runtime);
    expect(runtime.ports.remoteStorage.files).toEqual(expectedFiles);
  });
});
