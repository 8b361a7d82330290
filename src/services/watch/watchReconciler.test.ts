import { setEntitlement } from '../../../dev/scenarios/entitlement';
import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { runReconciler } from '../reconcile/runReconciler';
import { deleteRecord } from '../records.service';
import { registerWatchHandler, watchReconciler } from './watchReconciler';

const DRINK = { entryId: 'drink-1', at: '2027-01-12T15:00:00.000Z', ml: 100, isUndo: false };
const UNDO = { ...DRINK, isUndo: true };

async function deliver(runtime: TestRuntime, messageId: string, message = DRINK) {
  runtime.ports.watchConnection.receiveMessage(messageId, message);
  await runReconciler(runtime, watchReconciler);
}

const listEntries = (runtime: TestRuntime) => runtime.records.list('fluidEntry');

it('imports a drink with source "watch"', async () => {
  const runtime = createTestRuntime();
  await deliver(runtime, 'm1');
  expect(listEntries(runtime)).toMatchObject([{ id: 'drink-1', ml: 100, source: 'watch' }]);
});

it('acknowledges the message together with the new total', async () => {
  const runtime = createTestRuntime();
  await deliver(runtime, 'm1');
  expect(runtime.ports.watchConnection.context).toMatchObject({ totalMl: 100, acknowledgedIds: ['m1'] });
  expect(runtime.ports.watchConnection.inbox.size).toBe(0);
});

it('accepts a time with no milliseconds, as Swift encodes it', async () => {
  const runtime = createTestRuntime();
  await deliver(runtime, 'm1', { ...DRINK, at: '2027-01-12T15:00:00Z' });
  expect(listEntries(runtime)).toMatchObject([{ at: DRINK.at }]);
});

it('updates the fluid widget when a drink arrives with no React tree', async () => {
  const runtime = createTestRuntime();
  registerWatchHandler(runtime.ports);
  runtime.ports.watchConnection.receiveMessage('m1', DRINK);
  await new Promise(setImmediate);
  expect(runtime.ports.widgetHost.timeline?.[0].cards.FluidToday.headline).toBe('100 mL');
});

it('imports a duplicate once', async () => {
  const runtime = createTestRuntime();
  await deliver(runtime, 'm1');
  await deliver(runtime, 'm1');
  expect(listEntries(runtime)).toHaveLength(1);
});

it('files a late drink under the time at which it was drunk', async () => {
  const runtime = createTestRuntime();
  await deliver(runtime, 'm1', { ...DRINK, at: '2027-01-10T15:00:00.000Z' });
  expect(listEntries(runtime)).toMatchObject([{ at: '2027-01-10T15:00:00.000Z' }]);
  expect(runtime.ports.watchConnection.context?.totalMl).toBe(0);
});

it.each([
  ['after', [DRINK, UNDO]],
  ['before', [UNDO, DRINK]],
])('keeps no entry when Undo arrives %s its drink', async (_order, messages) => {
  const runtime = createTestRuntime();
  for (const [index, message] of messages.entries()) await deliver(runtime, `m${index}`, message);
  expect(listEntries(runtime)).toEqual([]);
});

it('does not restore a drink that was deleted on the phone', async () => {
  const runtime = createTestRuntime();
  await deliver(runtime, 'm1');
  deleteRecord(runtime, 'fluidEntry', DRINK.entryId);
  await deliver(runtime, 'm2');
  expect(listEntries(runtime)).toEqual([]);
});

it.each([0, 3001, 12.5])('acknowledges an amount of %d without saving it', async (ml) => {
  const runtime = createTestRuntime();
  await deliver(runtime, 'm1', { ...DRINK, ml });
  expect(listEntries(runtime)).toEqual([]);
  expect(runtime.ports.watchConnection.context?.acknowledgedIds).toEqual(['m1']);
});

it('tells the watch that logging is paused while lapsed', async () => {
  const runtime = createTestRuntime({ entitlement: 'lapsed' });
  await deliver(runtime, 'm1');
  expect(runtime.ports.watchConnection.context).toMatchObject({
    isPaused: true,
    totalMl: 0,
    acknowledgedIds: [],
  });
});

it('imports a drink that arrived during a lapse once the lapse ends', async () => {
  const runtime = createTestRuntime({ entitlement: 'lapsed' });
  await deliver(runtime, 'm1');
  setEntitlement(runtime.ports, 'active');
  await runReconciler(runtime, watchReconciler);
  expect(listEntries(runtime)).toHaveLength(1);
});

it('discards a drink that arrives when there is no profile', async () => {
  const runtime = createTestRuntime({ scenario: 'fresh-install' });
  await deliver(runtime, 'm1');
  expect([listEntries(runtime), runtime.ports.watchConnection.inbox.size]).toEqual([[], 0]);
});

it.each([0, 1, 2, 3, 4, 5])('imports the drink once after write %i fails', async (writeCount) => {
  const runtime = createTestRuntime();
  runtime.ports.keyValueStore.remainingWriteCount = writeCount;
  await deliver(runtime, 'm1');
  runtime.ports.keyValueStore.remainingWriteCount = Infinity;
  const restarted = restartRuntime(runtime);
  await runReconciler(restarted, watchReconciler);
  expect(listEntries(restarted)).toHaveLength(1);
});
