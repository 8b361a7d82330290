import { setEntitlement } from '../../../dev/scenarios/entitlement';
import {
  createExportText,
  DRINK,
  EXPORTED_AT,
  exportToText,
  listAllRecords,
  planFromText,
  PROFILE,
  restoreFromText,
} from '../../../test/support/backup';
import { createSampleRuntime } from '../../../test/support/createSampleRuntime';
import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { getEntitlement, trialStartValue, WriteLockedError } from '../entitlement.service';
import { purgeDeletedHistory } from '../medications/deletedHistory.service';
import { findProfile, isSetupComplete, updateProfile } from '../profile.service';
import { setDetailsShown } from '../reminders/reminderDetails.service';
import { reconcileReminders } from '../reminders/reminderReconciler';
import { purgeTombstones } from '../storage.service';
import { isSyncEnabled } from '../sync/connection.service';
import { applyRestore, canRestore } from './restore.service';

const TEXT = createExportText({ profile: [PROFILE], fluidEntry: [DRINK, { ...DRINK, id: 'second' }] });

const createFreshInstall = () => createTestRuntime({ scenario: 'fresh-install' });

function createRuntimeWithDeletedDrink() {
  const runtime = createTestRuntime({ entitlement: 'active' });
  runtime.records.save('fluidEntry', DRINK);
  runtime.records.delete('fluidEntry', DRINK.id);
  return runtime;
}

describe('merging', () => {
  it('finds nothing to add in a second restore', async () => {
    const runtime = createFreshInstall();
    await restoreFromText(runtime, TEXT);
    expect((await planFromText(runtime, TEXT)).newerRecords).toEqual([]);
  });

  it.each([
    ['keeps a later local edit', EXPORTED_AT, 300],
    ['takes a later edit from the file', '2027-01-13T00:00:00.000Z', 150],
  ])('%s', async (_title, updatedAt, expectedMl) => {
    const runtime = createTestRuntime();
    runtime.records.save('fluidEntry', { ...DRINK, ml: 300 });
    await restoreFromText(runtime, createExportText({ fluidEntry: [{ ...DRINK, updatedAt }] }));
    expect(runtime.records.get('fluidEntry', DRINK.id)?.ml).toBe(expectedMl);
  });

  it('ignores a tombstone in the file', async () => {
    const runtime = createTestRuntime();
    runtime.records.save('fluidEntry', DRINK);
    const deletedAt = '2027-01-13T00:00:00.000Z';
    await restoreFromText(
      runtime,
      createExportText({ fluidEntry: [{ ...DRINK, updatedAt: deletedAt, deletedAt }] }),
    );
    expect(runtime.records.get('fluidEntry', DRINK.id)).toBeDefined();
  });

  it('replaces the profile of a fresh setup', async () => {
    const runtime = createTestRuntime();
    await restoreFromText(runtime, TEXT);
    expect(findProfile(runtime)?.displayName).toBe('Alex Kim');
  });

  it('keeps the allergies of a replaced profile when the file has none', async () => {
    const runtime = createTestRuntime();
    updateProfile(runtime, { allergies: 'Latex' });
    await restoreFromText(runtime, TEXT);
    expect(findProfile(runtime)).toMatchObject({ displayName: 'Alex Kim', allergies: 'Latex' });
  });

  it('takes the blood type from the profile of a later setup', async () => {
    const runtime = createFreshInstall();
    await restoreFromText(runtime, TEXT);
    const laterProfile = {
      ...PROFILE,
      displayName: 'Later',
      bloodType: 'O-',
      createdAt: '2027-01-11T00:00:00Z',
    };
    await restoreFromText(runtime, createExportText({ profile: [laterProfile] }));
    expect(findProfile(runtime)).toMatchObject({ displayName: 'Alex Kim', bloodType: 'O-' });
  });

  it('does not bring back allergies that were removed from the same profile', async () => {
    const runtime = createFreshInstall();
    const text = createExportText({ profile: [{ ...PROFILE, allergies: 'Latex' }] });
    await restoreFromText(runtime, text);
    updateProfile(runtime, { allergies: undefined });
    await restoreFromText(runtime, text);
    expect(findProfile(runtime)?.allergies).toBeUndefined();
  });

  it('keeps a later edit of the same profile', async () => {
    const runtime = createFreshInstall();
    await restoreFromText(runtime, TEXT);
    updateProfile(runtime, { displayName: 'Alex Park' });
    await restoreFromText(runtime, TEXT);
    expect(findProfile(runtime)?.displayName).toBe('Alex Park');
  });

  it('schedules the reminders of 12 medications that have no optional fields', async () => {
    const runtime = createFreshInstall();
    const medication = Array.from({ length: 12 }, (_, index) => ({
      id: `medication-${index}`,
      updatedAt: EXPORTED_AT,
      name: `Medication ${index}`,
      times: [`${10 + index}:00`],
      days: [0, 1, 2, 3, 4, 5, 6],
      perDose: 1,
      active: true,
      appliesAfter: '2027-01-10T07:00',
    }));
    await restoreFromText(runtime, createExportText({ profile: [PROFILE], medication }));
    setDetailsShown(runtime, true);
    await reconcileReminders(runtime);
    const remindedNames = JSON.stringify(runtime.ports.notifications.pending).match(/Medication \d+/g);
    expect(new Set(remindedNames).size).toBe(12);
  });
});

describe('a record that was deleted after the export', () => {
  it.each([
    ['stays deleted by default', false, undefined],
    ['returns when shouldUndelete is true', true, 150],
  ])('%s', async (_title, shouldUndelete, expectedMl) => {
    const runtime = createRuntimeWithDeletedDrink();
    await restoreFromText(runtime, TEXT, { shouldUndelete });
    expect(runtime.records.get('fluidEntry', DRINK.id)?.ml).toBe(expectedMl);
  });

  it('is still offered after its tombstone was purged', async () => {
    const runtime = createRuntimeWithDeletedDrink();
    runtime.ports.clock.setNow('2027-03-01T12:00:00Z');
    purgeTombstones(runtime);
    expect((await planFromText(runtime, TEXT)).deletedRecords).toMatchObject([{ record: { id: DRINK.id } }]);
  });

  it('keeps an edit that brought it back after the plan was made', async () => {
    const runtime = createRuntimeWithDeletedDrink();
    const plan = await planFromText(runtime, TEXT);
    runtime.records.save('fluidEntry', { ...DRINK, ml: 300 });
    await applyRestore(runtime, plan, { shouldUndelete: true });
    expect(runtime.records.get('fluidEntry', DRINK.id)?.ml).toBe(300);
  });

  it('returns with its doses when it is a medication whose history was purged', async () => {
    const runtime = createSampleRuntime();
    const { records } = runtime;
    const text = await exportToText(runtime);
    const expectedCount = records.list('doseEvent').length;
    records.list('medication').forEach(({ id }) => records.delete('medication', id));
    runtime.ports.clock.setNow('2027-03-01T12:00:00Z');
    setEntitlement(runtime.ports, 'active');
    await purgeDeletedHistory(runtime);
    purgeTombstones(runtime);

    await restoreFromText(runtime, text, { shouldUndelete: true });
    await purgeDeletedHistory(runtime);
    expect(records.list('doseEvent')).toHaveLength(expectedCount);
  });
});

describe('device state', () => {
  it('does not take the entitlement from the file', async () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    await restoreFromText(
      runtime,
      createExportText({ profile: [PROFILE], entitlement: [{ state: 'active' }] }),
    );
    expect(getEntitlement(runtime).state).toBe('lapsed');
  });

  it('does not take cloudSync from the file', async () => {
    const runtime = createFreshInstall();
    await restoreFromText(runtime, createExportText({ profile: [{ ...PROFILE, cloudSync: true }] }));
    expect(isSyncEnabled(runtime)).toBe(false);
  });

  it('does not store a calendarEventId from the file', async () => {
    const runtime = createFreshInstall();
    const appointment = {
      id: 'visit',
      updatedAt: EXPORTED_AT,
      type: 'doctor',
      title: 'Nephrology',
      startAt: '2027-02-01T15:00:00.000Z',
      endAt: '2027-02-01T16:00:00.000Z',
      mirror: true,
      calendarEventId: 'old-phone-event',
    };
    await restoreFromText(runtime, createExportText({ appointment: [appointment] }));
    expect([...runtime.ports.keyValueStore.entries.values()].join()).not.toContain('old-phone-event');
  });

  it('persists the restored setup time as the trial start', async () => {
    const runtime = createFreshInstall();
    await restoreFromText(runtime, TEXT);
    expect(runtime.deviceState.get(trialStartValue)).toBe(PROFILE.createdAt);
  });
});

describe('while lapsed', () => {
  it('restores into an app that has only a profile and seeded defaults', () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    runtime.records.saveDefault('transplant', { id: 'transplant' });
    expect(canRestore(runtime)).toBe(true);
  });

  it('refuses to restore into an app that has a record', async () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    runtime.records.save('fluidEntry', { ...DRINK, id: 'local' });
    await expect(restoreFromText(runtime, TEXT)).rejects.toThrow(WriteLockedError);
  });

  it('refuses another file after a finished restore', async () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    await restoreFromText(runtime, TEXT);
    expect(canRestore(runtime)).toBe(false);
  });
});

describe('a failed write', () => {
  it.each([
    ['a fresh install', { scenario: 'fresh-install' }],
    ['a lapsed app', { entitlement: 'lapsed' }],
  ] as const)('loses and doubles nothing when the restore into %s is repeated', async (_title, options) => {
    const expected = createTestRuntime(options);
    await restoreFromText(expected, TEXT);

    for (let writeCount = 0, hasFailed = true; hasFailed; writeCount += 1) {
      const runtime = createTestRuntime(options);
      runtime.ports.keyValueStore.remainingWriteCount = writeCount;
      hasFailed = await restoreFromText(runtime, TEXT).then(
        () => false,
        () => true,
      );
      runtime.ports.keyValueStore.remainingWriteCount = Infinity;
      const restarted = restartRuntime(runtime);
      if (hasFailed) await restoreFromText(restarted, TEXT);
      expect(listAllRecords(restarted)).toEqual(listAllRecords(expected));
    }
  });

  it('leaves setup incomplete until the other records are stored', async () => {
    const runtime = createFreshInstall();
    runtime.ports.keyValueStore.remainingWriteCount = 6;
    await expect(restoreFromText(runtime, TEXT)).rejects.toThrow('no space left');
    expect(isSetupComplete(runtime)).toBe(false);
  });
});
