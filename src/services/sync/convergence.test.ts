import fc from 'fast-check';

import { restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { getSyncedState, joinDevice, saveDrink, syncInOrder } from '../../../test/support/syncDevices';
import { toSyncRecord, WinningVersions } from '../../domain/sync/syncRecord';
import { DAY_MS } from '../../lib/dates';
import { purgeTombstones } from '../storage.service';
import { getSyncStatus, syncNow } from './sync.service';

const START_MS = Date.parse('2027-02-01T00:00:00Z');

const deviceIndex = fc.integer({ min: 0, max: 2 });
const id = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const dayCount = fc.integer({ min: 1, max: 60 });
const createAction = <Type extends string, Fields>(
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) =>
  fc.tuple(deviceIndex, fc.record(fields)).map(([index, values]) => ({ type, index, ...(values as Fields) }));

const action = fc.oneof(
  { weight: 8, arbitrary: createAction('save', { id, ml: fc.integer({ min: 1, max: 500 }) }) },
  { weight: 4, arbitrary: createAction('delete', { id }) },
  { weight: 8, arbitrary: createAction('sync', {}) },
  { weight: 2, arbitrary: createAction('interruptedSync', { requestCount: fc.nat(14) }) },
  { weight: 2, arbitrary: createAction('concurrentSync', {}) },
  { weight: 3, arbitrary: createAction('wait', { dayCount }) },
  { weight: 1, arbitrary: createAction('outage', { dayCount }) },
  { weight: 1, arbitrary: createAction('restart', {}) },
  { weight: 1, arbitrary: createAction('loseFile', { fileIndex: fc.nat(20) }) },
);
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

const actions = fc.array(action, { minLength: 30, maxLength: 150, size: 'max' });
const clockSkewsMs = fc.array(fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS }), {
  minLength: 3,
  maxLength: 3,
});

/** Runs `steps` on three devices, then syncs them. `written` has the winner of all versions that were written. */
async function simulateDevices(skewsMs: number[], steps: Action[]) {
  const files = new Map<string, Uint8Array>();
  const devices: TestRuntime[] = [await joinDevice(files), await joinDevice(files), await joinDevice(files)];
  const outageEndsMs = [0, 0, 0];
  const written = new WinningVersions();
  let nowMs = START_MS;

  for (const step of steps) {
    nowMs += step.type === 'wait' ? step.dayCount * DAY_MS : 1000;
    if (step.type === 'outage') outageEndsMs[step.index] = nowMs + step.dayCount * DAY_MS;
    devices.forEach((device, index) => {
      device.ports.clock.setNow(new Date(nowMs + skewsMs[index]!));
      device.ports.remoteStorage.connection.mode = nowMs < outageEndsMs[index]! ? 'unreachable' : 'online';
      purgeTombstones(device);
    });

    const device = devices[step.index]!;
    if (step.type === 'save') saveDrink(device, step.id, step.ml);
    if (step.type === 'delete') device.records.delete('fluidEntry', step.id);
    if (step.type === 'restart') devices[step.index] = restartRuntime(device);
    if (step.type === 'loseFile') files.delete([...files.keys()][step.fileIndex % files.size]!);
    if (step.type === 'concurrentSync') await Promise.all(devices.map(syncNow));
    if (step.type === 'interruptedSync') device.ports.remoteStorage.remainingRequestCount = step.requestCount;
    if (step.type === 'sync' || step.type === 'interruptedSync') await syncNow(device);
    device.ports.remoteStorage.remainingRequestCount = Infinity;

    const version = 'id' in step && device.records.getVersion('fluidEntry', step.id);
    if (version) written.addAll([toSyncRecord('fluidEntry', version)]);
  }

  for (const { ports } of devices) ports.remoteStorage.connection.mode = 'online';
  await syncInOrder(...devices, ...devices);
  return { files, devices, written };
}

function assertAfterSimulation(check: (result: Awaited<ReturnType<typeof simulateDevices>>) => unknown) {
  return fc.assert(
    fc.asyncProperty(clockSkewsMs, actions, async (skewsMs, steps) => {
      await check(await simulateDevices(skewsMs, steps));
    }),
    { seed: 20270112, numRuns: 150 },
  );
}

describe('three devices with random edits, deletes, skewed clocks, outages and lost files', () => {
  it('converge with nothing left to push, and a new phone gets the same state', () =>
    assertAfterSimulation(async ({ files, devices }) => {
      const newPhone = await joinDevice(files, { scenario: 'fresh-install' });
      for (const device of devices) {
        expect(getSyncedState(device)).toEqual(getSyncedState(newPhone));
        expect(getSyncStatus(device)).toMatchObject({ waitingChangeCount: 0, failureReason: undefined });
      }
    }));

  it('end with the latest version of each record, so a deleted one returns only after a later edit', () =>
    assertAfterSimulation(({ devices, written }) => {
      for (const { record } of written.list()) {
        const expected = record.deletedAt === null ? record : undefined;
        for (const { records } of devices) expect(records.get('fluidEntry', record.id)).toEqual(expected);
      }
    }));
});
