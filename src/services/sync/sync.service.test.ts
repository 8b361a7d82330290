import { setEntitlement } from '../../../dev/scenarios/entitlement';
import { restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import {
  connectDevice,
  createDevice,
  createSyncedPair,
  getSyncedState,
  joinDevice,
  listDrinkIds,
  saveDrink,
  syncInOrder,
} from '../../../test/support/syncDevices';
import { DAY_MS, MINUTE_MS } from '../../lib/dates';
import { getFluidToday } from '../fluid.service';
import { listAvailableLabTests, listStoredLabTests, prepareLabTest } from '../labs/labTests.service';
import { purgeDeletedHistory } from '../medications/deletedHistory.service';
import { completeSetup, findProfile, updateProfile } from '../profile.service';
import { listAllReminders } from '../reminders/reminderPlan.service';
import { purgeTombstones } from '../storage.service';
import { addStandardChecklist } from '../transplant/checklist.service';
import { getTransplant, updateTransplant } from '../transplant/listing.service';
import { getSyncStatus, syncNow, syncWhenDue } from './sync.service';
import { syncReconciler } from './syncReconciler';

function advanceClock({ ports: { clock } }: TestRuntime, durationMs: number) {
  clock.setNow(new Date(clock.getNow().getTime() + durationMs));
}

function saveWeight(device: TestRuntime, weightKg: number) {
  device.records.save('vitalReading', {
    id: 'weight',
    takenAt: '2027-01-12T12:00:00Z',
    weightKg,
    symptoms: [],
  });
}

describe('two devices', () => {
  it('copies every record of a patient to a new phone', async () => {
    const files = new Map();
    const phone = await joinDevice(files, { scenario: 'pd-manual' });
    const newPhone = await joinDevice(files, { scenario: 'fresh-install' });
    expect(getSyncedState(newPhone)).toEqual(getSyncedState(phone));
  });

  it('uploads nothing that it has just pulled', async () => {
    const { files, phone, tablet } = await createSyncedPair();
    saveDrink(phone, 'drink');
    await syncNow(phone);
    const fileCount = files.size;
    await syncNow(tablet);
    expect(files.size).toBe(fileCount);
  });

  it('picks the same version when two edits have the same time', async () => {
    const { phone, tablet } = await createSyncedPair();
    saveDrink(phone, 'drink', 100);
    saveDrink(tablet, 'drink', 200);
    await syncInOrder(phone, tablet, phone);
    expect(getSyncedState(phone)).toEqual(getSyncedState(tablet));
  });

  it('carries Undo of a deletion that the other device has only as an id', async () => {
    const { phone, tablet } = await createSyncedPair();
    saveDrink(phone, 'drink');
    phone.records.delete('fluidEntry', 'drink');
    await syncInOrder(phone, tablet);
    phone.records.undelete('fluidEntry', 'drink');
    await syncInOrder(phone, tablet);
    expect(listDrinkIds(tablet)).toEqual(['drink']);
  });

  it('keeps an edit that is made during its own upload', async () => {
    const { phone, tablet } = await createSyncedPair();
    saveDrink(phone, 'drink', 100);
    phone.ports.remoteStorage.onRequest = async (operation) => {
      if (operation !== 'createFile') return;
      phone.ports.remoteStorage.onRequest = undefined;
      saveDrink(phone, 'drink', 250);
    };
    await syncInOrder(phone, tablet);
    expect(tablet.records.get('fluidEntry', 'drink')?.ml).toBe(250);
  });

  it('pushes and pulls while lapsed', async () => {
    const { phone, tablet } = await createSyncedPair();
    saveDrink(phone, 'drink');
    [phone, tablet].forEach(({ ports }) => setEntitlement(ports, 'lapsed'));
    await syncInOrder(phone, tablet);
    expect(listDrinkIds(tablet)).toEqual(['drink']);
  });

  it('lets a correction win over a version from a clock that is a day ahead', async () => {
    const { phone, tablet } = await createSyncedPair();
    advanceClock(phone, DAY_MS);
    saveWeight(phone, 71);
    await syncInOrder(phone, tablet);
    saveWeight(tablet, 70);
    await syncInOrder(tablet, phone, tablet, phone, tablet);
    for (const device of [phone, tablet]) {
      expect(device.records.list('vitalReading')).toMatchObject([{ weightKg: 70 }]);
      expect(getSyncStatus(device)?.waitingChangeCount).toBe(0);
    }
  });

  it('pulls an upload that arrives late with an earlier time', async () => {
    const { phone, tablet } = await createSyncedPair();
    saveDrink(phone, 'early', 200);
    advanceClock(tablet, 60 * MINUTE_MS);
    saveDrink(tablet, 'late', 100);
    await syncInOrder(tablet, phone, tablet);
    expect([phone, tablet].map((device) => getFluidToday(device).totalMl)).toEqual([300, 300]);
  });
});

describe.each([29, 31])('a tablet that reconnects on day %i after a medication was deleted', (dayCount) => {
  const files = new Map();
  let phone: TestRuntime, tablet: TestRuntime;

  beforeAll(async () => {
    phone = await joinDevice(files, { scenario: 'pd-manual' });
    tablet = await joinDevice(files, { scenario: 'fresh-install' });
    phone.records.list('medication').forEach(({ id }) => phone.records.delete('medication', id));
    await syncNow(phone);
    [phone, tablet].forEach((device) => advanceClock(device, dayCount * DAY_MS));
    purgeTombstones(phone);
    saveWeight(tablet, 70);
    await syncInOrder(tablet, phone);
  });

  it('has the medication on neither device', () => {
    expect([phone, tablet].map(({ records }) => records.list('medication'))).toEqual([[], []]);
  });

  it('plans no dose reminder', () => {
    const from = tablet.ports.clock.getNow();
    const reminders = listAllReminders(tablet, { from, to: new Date(from.getTime() + DAY_MS) });
    expect(reminders.filter(({ kind }) => kind === 'dose')).toEqual([]);
  });

  it('delivers the new vital', () => {
    expect(phone.records.get('vitalReading', 'weight')).toBeDefined();
  });
});

it('keeps the doses of a medication whose Undo reaches the tablet after 30 days', async () => {
  const files = new Map();
  const phone = await joinDevice(files, { scenario: 'pd-manual' });
  const tablet = await joinDevice(files, { scenario: 'fresh-install' });
  const { medId } = phone.records.list('doseEvent')[0]!;
  const expectedCount = phone.records.list('doseEvent', { group: medId }).length;
  phone.records.delete('medication', medId);
  await syncInOrder(phone, tablet);
  phone.records.undelete('medication', medId);
  await syncNow(phone);

  advanceClock(tablet, 31 * DAY_MS);
  await purgeDeletedHistory(tablet);
  await syncInOrder(tablet, phone);
  expect(phone.records.list('doseEvent', { group: medId })).toHaveLength(expectedCount);
});

describe('joining', () => {
  it.each([
    ['later', '2027-01-13T12:00:00Z'],
    ['earlier', '2026-01-13T12:00:00Z'],
  ])('keeps the synced profile when the second setup is dated %s', async (_order, now) => {
    const { files, phone } = await createSyncedPair();
    const expectedProfile = findProfile(phone);
    const newPhone = createDevice(files, { scenario: 'fresh-install', now });
    completeSetup(newPhone, { displayName: 'Fresh', modality: 'none', units: 'imperial' });
    await connectDevice(newPhone);
    await syncInOrder(newPhone, phone);
    expect([findProfile(phone), findProfile(newPhone)]).toEqual([expectedProfile, expectedProfile]);
  });

  it('keeps the allergies of a phone that joins a fresh setup', async () => {
    const files = new Map();
    const tablet = createDevice(files, { scenario: 'fresh-install' });
    completeSetup(tablet, { displayName: 'Fresh', modality: 'none', units: 'metric' });
    await connectDevice(tablet);
    const phone = createDevice(files, { now: '2026-01-13T12:00:00Z' });
    updateProfile(phone, { allergies: 'Penicillin' });
    await connectDevice(phone);
    await syncInOrder(tablet, phone, tablet);
    expect([phone, tablet].map((device) => findProfile(device)?.allergies)).toEqual([
      'Penicillin',
      'Penicillin',
    ]);
  });

  it('carries a later edit of the profile', async () => {
    const { phone, tablet } = await createSyncedPair();
    updateProfile(tablet, { displayName: 'Samantha' });
    await syncInOrder(tablet, phone);
    expect(findProfile(phone)?.displayName).toBe('Samantha');
  });

  it('keeps one copy of each standard checklist item, with the edit', async () => {
    const { phone, tablet } = await createSyncedPair();
    const ids = addStandardChecklist(phone);
    phone.records.save('checklistItem', { ...phone.records.get('checklistItem', ids[0]!)!, title: 'Edited' });
    advanceClock(tablet, DAY_MS);
    addStandardChecklist(tablet);
    await syncInOrder(phone, tablet);
    expect(tablet.records.list('checklistItem')).toHaveLength(ids.length);
    expect(tablet.records.get('checklistItem', ids[0]!)?.title).toBe('Edited');
  });

  it('keeps one copy of a catalog test, with the edit', async () => {
    const { phone, tablet } = await createSyncedPair();
    const labTest = listAvailableLabTests(phone)[0]!;
    phone.records.save('labTest', { ...labTest, name: 'Edited' });
    advanceClock(tablet, DAY_MS);
    prepareLabTest(tablet, labTest, labTest.unit);
    await syncInOrder(tablet, phone, tablet);
    expect(listStoredLabTests(tablet)).toMatchObject([{ id: labTest.id, name: 'Edited' }]);
  });

  it('keeps one listing', async () => {
    const { phone, tablet } = await createSyncedPair();
    [phone, tablet].forEach((device) => updateTransplant(device, getTransplant(device)));
    await syncInOrder(phone, tablet, phone);
    expect(phone.records.list('transplant')).toHaveLength(1);
  });
});

it('makes one run for all the changes that are reported before it starts', async () => {
  const phone = await joinDevice(new Map());
  phone.ports.remoteStorage.requestCount = 0;
  await Promise.all([syncWhenDue(phone), syncWhenDue(phone), syncWhenDue(phone)]);
  expect(phone.ports.remoteStorage.requestCount).toBe(1);
});

describe('failures', () => {
  it.each(['wrongPassword', 'storageFull', 'badAddress'] as const)(
    'reports %s and keeps the change',
    async (reason) => {
      const phone = await joinDevice(new Map());
      phone.ports.remoteStorage.connection.mode = 'refused';
      phone.ports.remoteStorage.refusalReason = reason;
      saveDrink(phone, 'drink');
      await syncNow(phone);
      expect(getSyncStatus(phone)).toMatchObject({ failureReason: reason, waitingChangeCount: 1 });
    },
  );

  it('doubles the wait between retries', async () => {
    const phone = await joinDevice(new Map());
    const { remoteStorage } = phone.ports;
    remoteStorage.connection.mode = 'unreachable';
    const attemptMinutes: number[] = [];
    for (let minute = 0; minute <= 16; minute += 1) {
      remoteStorage.onRequest = async () => void attemptMinutes.push(minute);
      await syncWhenDue(phone);
      advanceClock(phone, MINUTE_MS);
    }
    expect(attemptMinutes).toEqual([0, 1, 2, 4, 8, 16]);
  });

  it('finishes the reconciler while the server does not answer', async () => {
    const phone = await joinDevice(new Map());
    phone.ports.remoteStorage.onRequest = () => new Promise(() => {});
    await expect(syncReconciler.reconcile(phone)).resolves.toBeUndefined();
  });

  it('loses and doubles nothing, whichever local write of a first sync fails', async () => {
    for (let writeCount = 0, hasFailed = true; hasFailed; writeCount += 1) {
      const { files, phone } = await createSyncedPair();
      ['kept', 'deleted'].forEach((id) => saveDrink(phone, id));
      phone.records.delete('fluidEntry', 'deleted');
      await syncNow(phone);
      const device = createDevice(files, { now: '2027-01-12T12:00:00Z' });
      ['own', 'deleted'].forEach((id) => saveDrink(device, id));

      device.ports.keyValueStore.remainingWriteCount = writeCount;
      await connectDevice(device).catch(() => {});
      await syncNow(device);
      const status = getSyncStatus(device);
      hasFailed = !status || status.failureReason !== undefined;
      device.ports.keyValueStore.remainingWriteCount = Infinity;

      const restarted = restartRuntime(device);
      if (!status) await connectDevice(restarted);
      await syncInOrder(restarted, phone);
      expect(listDrinkIds(restarted)).toEqual(['kept', 'own']);
      expect(getSyncedState(restarted)).toEqual(getSyncedState(phone));
    }
  });
});
