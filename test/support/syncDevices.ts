import { createFakePorts } from '../../dev/fakes';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { InMemoryKeyValueStore } from '../../dev/fakes/InMemoryKeyValueStore';
import { SAMPLE_ACCOUNT, SAMPLE_RECOVERY_CODE } from '../../dev/scenarios/sync';
import { toSyncRecord } from '../../src/domain/sync/syncRecord';
import { getRuntime, type Runtime } from '../../src/services/runtime';
import { connectSync } from '../../src/services/sync/connection.service';
import { syncNow } from '../../src/services/sync/sync.service';
import { createTestRuntime, type TestRuntime, type TestRuntimeOptions } from './createTestRuntime';

export type ServerFiles = Map<string, Uint8Array>;

export function connectDevice(device: Runtime) {
  return connectSync(device, { account: SAMPLE_ACCOUNT, recoveryCode: SAMPLE_RECOVERY_CODE });
}

/** Returns a subscriber's device whose fake server holds `files`. Sync is off. */
export function createDevice(files: ServerFiles, options: TestRuntimeOptions = {}) {
  const device = createTestRuntime({ entitlement: 'active', ...options });
  device.ports.remoteStorage.files = files;
  return device;
}

export async function joinDevice(files: ServerFiles, options?: TestRuntimeOptions) {
  const device = createDevice(files, options);
  await connectDevice(device);
  await syncNow(device);
  return device;
}

export async function createSyncedPair() {
  const files: ServerFiles = new Map();
  return { files, phone: await joinDevice(files), tablet: await joinDevice(files) };
}

export async function syncInOrder(...devices: Runtime[]) {
  for (const device of devices) await syncNow(device);
}

/** Returns a second phone with a copy of the store of `device`, and none of its secrets. */
export function restoreBackup({ ports }: TestRuntime) {
  const keyValueStore = new InMemoryKeyValueStore(new Map(ports.keyValueStore.entries));
  const restoredPorts = createFakePorts(new FakeClock(ports.clock.getNow()), keyValueStore);
  restoredPorts.remoteStorage.files = ports.remoteStorage.files;
  return getRuntime(restoredPorts) as TestRuntime;
}

/** Saves with no write check, so that a test can move the clock freely. */
export function saveDrink(device: Runtime, id: string, ml = 100) {
  return device.records.save('fluidEntry', { id, ml, source: 'app', at: '2027-01-12T15:00:00.000Z' });
}

export function listDrinkIds({ records }: Runtime) {
  return records
    .list('fluidEntry')
    .map(({ id }) => id)
    .sort();
}

/** Returns every record and deletion by key, in a form that is equal on devices that have converged. */
export function getSyncedState({ records }: Runtime) {
  return Object.fromEntries(
    [...records.listReferences(), ...records.listMarkerReferences()].map(({ name, id }) => [
      `${name}/${id}`,
      toSyncRecord(name, records.getVersionOrMarker(name, id)!).record,
    ]),
  );
}
