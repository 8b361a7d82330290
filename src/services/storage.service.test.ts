import { createTestRuntime } from '../../test/support/createTestRuntime';
import { trialStartValue } from './entitlement.service';
import { addFluidEntry } from './fluid.service';
import { deleteRecord } from './records.service';
import { eraseStorage, purgeTombstones } from './storage.service';

describe('purgeTombstones', () => {
  function deleteDrink({ isSyncOn = false } = {}) {
    const runtime = createTestRuntime({ now: '2027-01-01T12:00:00Z' });
    if (isSyncOn) runtime.changeQueues.enable('sync');
    const { id } = addFluidEntry(runtime, 100);
    deleteRecord(runtime, 'fluidEntry', id);
    const purgeAt = (now: string) => {
      runtime.ports.clock.setNow(now);
      purgeTombstones(runtime);
      return runtime.records.getVersion('fluidEntry', id);
    };
    return { runtime, id, purgeAt };
  }

  it('keeps a tombstone on day 29', () => {
    expect(deleteDrink().purgeAt('2027-01-30T12:00:00Z')).toBeDefined();
  });

  it('removes a tombstone on day 31', () => {
    expect(deleteDrink().purgeAt('2027-02-01T12:00:00Z')).toBeUndefined();
  });

  it('keeps a tombstone that sync has not pushed', () => {
    expect(deleteDrink({ isSyncOn: true }).purgeAt('2027-02-01T12:00:00Z')).toBeDefined();
  });

  it('keeps a record whose deletion was undone', () => {
    const { runtime, id, purgeAt } = deleteDrink();
    runtime.records.undelete('fluidEntry', id);
    expect(purgeAt('2027-02-01T12:00:00Z')).toMatchObject({ ml: 100, deletedAt: null });
  });
});

describe('eraseStorage', () => {
  it('leaves only the schema version and the kept values', () => {
    const runtime = createTestRuntime();
    addFluidEntry(runtime, 100);
    eraseStorage(runtime, [trialStartValue]);
    expect(runtime.ports.keyValueStore.listKeys()).toEqual(['meta/schemaVersion', 'device/trialStartedAt']);
    expect(runtime.records.list('fluidEntry')).toEqual([]);
  });
});
