import type { TrackedResult } from '../../storage/ChangeTracker';
import { getToday } from '../clock.service';
import type { Runtime } from '../runtime';
import type { Reconciler } from './reconciler';
import { runReconciler } from './runReconciler';

/** Lets a tap render before its side effects run, and merges a burst of taps into one run. */
const RECONCILE_DELAY_MS = 250;

function trackTopics(runtime: Runtime, { topics }: Reconciler): TrackedResult<void> {
  return runtime.changes.trackReads(() => {
    getToday(runtime);
    topics.forEach((topic) => runtime.changes.markRead(topic));
  });
}

/** Runs each reconciler shortly after one of its topics changes, until the returned function is called. */
export function watchReconcilers(runtime: Runtime, reconcilers: readonly Reconciler[]): () => void {
  const watches = reconcilers.map((reconciler) => ({
    reconciler,
    tracked: trackTopics(runtime, reconciler),
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runStaleReconcilers(): void {
    timer = undefined;
    for (const watch of watches.filter(({ tracked }) => tracked.isStale())) {
      watch.tracked = trackTopics(runtime, watch.reconciler);
      void runReconciler(runtime, watch.reconciler);
    }
  }

  const unsubscribe = runtime.changes.subscribe(() => {
    timer ??= setTimeout(runStaleReconcilers, RECONCILE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
