import { getErrorMessage } from '../../lib/errors';
import { defineSessionValue } from '../../storage/SessionState';
import type { Runtime } from '../runtime';
import type { Reconciler } from './reconciler';

/** The error message of each reconciler whose last run failed, by reconciler name. */
const failuresValue = defineSessionValue<Readonly<Record<string, string>>>('reconcileFailures', {});

export function getReconcileFailure(runtime: Runtime, reconcilerName: string): string | undefined {
  return runtime.sessionState.get(failuresValue)[reconcilerName];
}

function setFailure(runtime: Runtime, reconcilerName: string, message: string | undefined): void {
  const { [reconcilerName]: previousMessage, ...others } = runtime.sessionState.get(failuresValue);
  if (message === previousMessage) return;
  runtime.sessionState.set(
    failuresValue,
    message === undefined ? others : { ...others, [reconcilerName]: message },
  );
}

async function reconcileOnce(runtime: Runtime, reconciler: Reconciler): Promise<void> {
  try {
    await reconciler.reconcile(runtime);
    setFailure(runtime, reconciler.name, undefined);
  } catch (error) {
    setFailure(runtime, reconciler.name, getErrorMessage(error));
  }
}

/** Runs `reconciler` after its previous run has finished. Never rejects: see `getReconcileFailure`. */
export function runReconciler(runtime: Runtime, reconciler: Reconciler): Promise<void> {
  const lastRunValue = defineSessionValue(`lastRun/${reconciler.name}`, Promise.resolve());
  const run = runtime.sessionState.get(lastRunValue).then(() => reconcileOnce(runtime, reconciler));
  runtime.sessionState.set(lastRunValue, run);
  return run;
}
