import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { addFluidEntry } from '../fluid.service';
import { getReconcileFailure, runReconciler } from './runReconciler';
import { watchReconcilers } from './watchReconcilers';

beforeEach(() => jest.useFakeTimers());

function watchTopic(topic: string, reconcile = jest.fn(async () => {})) {
  const runtime = createTestRuntime();
  const reconciler = { name: 'test', topics: [topic], reconcile };
  watchReconcilers(runtime, [reconciler]);
  return { runtime, reconciler, reconcile };
}

it('runs a reconciler once after a burst of changes to its topic', async () => {
  const { runtime, reconcile } = watchTopic('fluidEntry');
  addFluidEntry(runtime, 50);
  addFluidEntry(runtime, 50);
  expect(reconcile).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(reconcile).toHaveBeenCalledTimes(1);
});

it('skips a reconciler whose topics are unchanged', async () => {
  const { runtime, reconcile } = watchTopic('profile');
  addFluidEntry(runtime, 50);
  await jest.runAllTimersAsync();
  expect(reconcile).not.toHaveBeenCalled();
});

it('reports a failure until a later run succeeds', async () => {
  const { runtime, reconciler } = watchTopic('profile', jest.fn().mockRejectedValueOnce(new Error('denied')));
  await runReconciler(runtime, reconciler);
  expect(getReconcileFailure(runtime, 'test')).toBe('denied');
  await runReconciler(runtime, reconciler);
  expect(getReconcileFailure(runtime, 'test')).toBeUndefined();
});
