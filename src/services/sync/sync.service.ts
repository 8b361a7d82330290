import { calculateRetryDelayMs } from '../../domain/sync/backoff';
import { getFailureReason, SyncError, type SyncFailureReason } from '../../domain/sync/syncError';
import type { Instant } from '../../lib/dates';
import type { SyncTarget } from '../../ports/SyncTarget';
import { getNow } from '../clock.service';
import { runReconciler } from '../reconcile/runReconciler';
import type { Runtime } from '../runtime';
import { isSyncEnabled } from './connection.service';
import { exchangeRecords } from './exchangeRecords';
import { FileSyncTarget } from './FileSyncTarget';
import { resolveInstallationId } from './installation.service';
import { deriveSyncKey } from './syncKey';
import {
  isRunQueuedValue,
  lastSyncValue,
  readSyncSecrets,
  skippedByVersionValue,
  syncAccountValue,
  syncControllerValue,
  syncFailureValue,
} from './syncState';

export interface SyncStatus {
  address: string;
  username: string;
  isRunning: boolean;
  lastSyncAt?: Instant;
  waitingChangeCount: number;
  failureReason?: SyncFailureReason;
  damagedFileCount: number;
  hasSkippedRecords: boolean;
}

/** Returns `undefined` while sync is off. */
export function getSyncStatus({ deviceState, sessionState, changeQueues }: Runtime): SyncStatus | undefined {
  const account = deviceState.get(syncAccountValue);
  if (!account) return undefined;
  const lastSync = deviceState.get(lastSyncValue);
  return {
    ...account,
    isRunning: sessionState.get(syncControllerValue) !== undefined,
    lastSyncAt: lastSync?.at,
    waitingChangeCount: changeQueues.get('sync').getLength(),
    failureReason: sessionState.get(syncFailureValue)?.reason,
    damagedFileCount: lastSync?.damagedFileCount ?? 0,
    hasSkippedRecords: deviceState.get(skippedByVersionValue) !== undefined,
  };
}

async function openTarget(runtime: Runtime, signal: AbortSignal): Promise<SyncTarget> {
  const { cipher, remoteStorage } = runtime.ports;
  const installationId = await resolveInstallationId(runtime);
  const secrets = await readSyncSecrets(runtime);
  if (!secrets) throw new SyncError('secretsMissing', 'secretStore has no sync secrets');
  const key = await deriveSyncKey(cipher, secrets.recoveryCode);
  const directory = remoteStorage.openDirectory(secrets.account, signal);
  return new FileSyncTarget({ directory, cipher, key, installationId, signal });
}

async function runSync(runtime: Runtime): Promise<void> {
  if (!isSyncEnabled(runtime)) return;
  const { sessionState } = runtime;
  const controller = new AbortController();
  const { signal } = controller;
  sessionState.set(syncControllerValue, controller);
  try {
    await exchangeRecords({ runtime, target: await openTarget(runtime, signal), signal });
    sessionState.set(syncFailureValue, undefined);
  } catch (error) {
    if (signal.aborted) return;
    sessionState.set(syncFailureValue, {
      reason: getFailureReason(error),
      failedAtMs: getNow(runtime).getTime(),
      failureCount: (sessionState.get(syncFailureValue)?.failureCount ?? 0) + 1,
    });
  } finally {
    sessionState.set(syncControllerValue, undefined);
  }
}

function isBackingOff(runtime: Runtime): boolean {
  const failure = runtime.sessionState.get(syncFailureValue);
  if (!failure) return false;
  const elapsedMs = getNow(runtime).getTime() - failure.failedAtMs;
  return elapsedMs >= 0 && elapsedMs < calculateRetryDelayMs(failure.failureCount);
}

function queueRun(runtime: Runtime, run: (runtime: Runtime) => Promise<void>): Promise<void> {
  return runReconciler(runtime, { name: 'syncRun', topics: [], reconcile: run });
}

/** Syncs once any run in progress has ended. Never rejects: see `getSyncStatus`. */
export function syncNow(runtime: Runtime): Promise<void> {
  return queueRun(runtime, runSync);
}

/**
 * Like `syncNow`, but does nothing until the backoff after a failure has passed. All calls during one run share
 * the next run, because a large pull or restore reports hundreds of changes.
 */
export async function syncWhenDue(runtime: Runtime): Promise<void> {
  const { sessionState } = runtime;
  if (sessionState.get(isRunQueuedValue)) return;
  sessionState.set(isRunQueuedValue, true);
  await queueRun(runtime, async () => {
    sessionState.set(isRunQueuedValue, false);
    if (!isBackingOff(runtime)) await runSync(runtime);
  });
}
