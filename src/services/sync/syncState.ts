import { z } from 'zod';

import { instantSchema } from '../../domain/record';
import type { SyncFailureReason } from '../../domain/sync/syncError';
import { defineDeviceValue } from '../../storage/DeviceState';
import { parseJson } from '../../storage/parseJson';
import { defineSessionValue } from '../../storage/SessionState';
import { getNow } from '../clock.service';
import type { Runtime } from '../runtime';

export const SYNC_SECRETS_KEY = 'syncSecrets';

/** One secret, so that the password can never be paired with another server's address. */
const syncSecretsSchema = z.object({
  account: z.object({ address: z.string(), username: z.string(), password: z.string() }),
  recoveryCode: z.string(),
});

export type SyncSecrets = z.infer<typeof syncSecretsSchema>;

/** The sync switch: present while sync is on. It holds what Settings shows. */
export const syncAccountValue = defineDeviceValue(
  'syncAccount',
  z.object({ address: z.string(), username: z.string() }).optional(),
  undefined,
);

/** Absent when the next run must compare every record. */
export const syncCursorValue = defineDeviceValue(
  'syncCursor',
  z.array(z.string()).readonly().optional(),
  undefined,
);

/** False from turning sync on until the first pull is stored. */
export const hasJoinedValue = defineDeviceValue('syncHasJoined', z.boolean(), false);

/** The app version that could not read a pulled record. Another version pulls everything again. */
export const skippedByVersionValue = defineDeviceValue(
  'syncSkippedByVersion',
  z.string().optional(),
  undefined,
);

export const lastSyncValue = defineDeviceValue(
  'lastSync',
  z.object({ at: instantSchema, damagedFileCount: z.int() }).optional(),
  undefined,
);

export interface SyncFailure {
  reason: SyncFailureReason;
  failedAtMs: number;
  /** The number of consecutive failed runs. */
  failureCount: number;
}

export const syncFailureValue = defineSessionValue<SyncFailure | undefined>('syncFailure', undefined);

/** Present while a run is in progress. */
export const syncControllerValue = defineSessionValue<AbortController | undefined>(
  'syncController',
  undefined,
);

/** True while an automatic run waits to start. */
export const isRunQueuedValue = defineSessionValue('isSyncRunQueued', false);

/** How far this device can be behind the others: 0 while sync is off, and `Infinity` before the first run ends. */
export function getSyncLagMs(runtime: Runtime): number {
  if (!runtime.deviceState.get(syncAccountValue)) return 0;
  const lastSync = runtime.deviceState.get(lastSyncValue);
  return lastSync ? Math.max(0, getNow(runtime).getTime() - Date.parse(lastSync.at)) : Infinity;
}

export async function readSyncSecrets({ ports }: Runtime): Promise<SyncSecrets | undefined> {
  const json = await ports.secretStore.get(SYNC_SECRETS_KEY);
  return json === undefined ? undefined : parseJson(json, syncSecretsSchema);
}
