import { encodeRecoveryCode, RECOVERY_CODE_LENGTH } from '../../domain/sync/recoveryCode';
import { listCandidateAddresses } from '../../domain/sync/serverAddress';
import { getFailureReason, SyncError } from '../../domain/sync/syncError';
import { parseSyncFileName } from '../../domain/sync/syncFile';
import type { RemoteAccount } from '../../ports/RemoteStorage';
import type { Runtime } from '../runtime';
import { createRandomId, deriveSyncKey } from './syncKey';
import {
  hasJoinedValue,
  lastSyncValue,
  readSyncSecrets,
  SYNC_SECRETS_KEY,
  syncAccountValue,
  syncControllerValue,
  syncCursorValue,
  syncFailureValue,
  type SyncSecrets,
} from './syncState';

const PROBE_BYTE_COUNT = 16;

export interface TestedConnection {
  /** The account with the WebDAV address that answered. */
  account: RemoteAccount;
  /** The key id of each sync file that is already there. */
  keyIds: string[];
}

export function isSyncEnabled(runtime: Runtime): boolean {
  return runtime.deviceState.get(syncAccountValue) !== undefined;
}

/** Lists, creates, reads and deletes, so that a read-only account fails here and not later. */
async function probeDirectory({ ports }: Runtime, account: RemoteAccount): Promise<TestedConnection> {
  const directory = ports.remoteStorage.openDirectory(account);
  const existingFiles = await directory.listFiles();
  const probeName = `${createRandomId(ports.cipher)}.probe`;
  await directory.createFile(probeName, ports.cipher.createRandomBytes(PROBE_BYTE_COUNT));
  const listedProbe = (await directory.listFiles()).find(({ name }) => name === probeName);
  const content = await directory.readFile(probeName);
  await directory.deleteFile(probeName);
  if (listedProbe?.byteCount !== PROBE_BYTE_COUNT || content?.length !== PROBE_BYTE_COUNT) {
    throw new SyncError('badAddress', `file ${probeName} was not listed and returned intact`);
  }
  return { account, keyIds: existingFiles.flatMap(({ name }) => parseSyncFileName(name)?.keyId ?? []) };
}

/** `account.address` is the output of `parseServerAddress`. Changes nothing on this device. */
export async function testConnection(runtime: Runtime, account: RemoteAccount): Promise<TestedConnection> {
  const errors: unknown[] = [];
  for (const address of listCandidateAddresses(account.address, account.username)) {
    try {
      return await probeDirectory(runtime, { ...account, address });
    } catch (error) {
      if (!['badAddress', 'forbidden'].includes(getFailureReason(error))) throw error;
      errors.push(error);
    }
  }
  throw errors[0];
}

export function createRecoveryCode({ ports }: Runtime): string {
  return encodeRecoveryCode(ports.cipher.createRandomBytes(RECOVERY_CODE_LENGTH));
}

/** Returns `undefined` while sync is off, and on a restored phone that did not get the secrets. */
export async function findRecoveryCode(runtime: Runtime): Promise<string | undefined> {
  return isSyncEnabled(runtime) ? (await readSyncSecrets(runtime))?.recoveryCode : undefined;
}

function abortSync({ sessionState }: Runtime): void {
  sessionState.get(syncControllerValue)?.abort();
  sessionState.set(syncFailureValue, undefined);
}

/** Turns sync on, or moves it to another account. The next run compares every record. */
export async function connectSync(runtime: Runtime, secrets: SyncSecrets): Promise<void> {
  const { ports, deviceState } = runtime;
  const { address, username } = secrets.account;
  await ports.secretStore.set(SYNC_SECRETS_KEY, JSON.stringify(secrets));
  abortSync(runtime);
  deviceState.set(syncCursorValue, undefined);
  deviceState.set(hasJoinedValue, undefined);
  deviceState.set(lastSyncValue, undefined);
  deviceState.set(syncAccountValue, { address, username });
}

/** Like `connectSync`, but rejects and changes nothing when no file on the server has the key of `recoveryCode`. */
export async function joinSync(
  runtime: Runtime,
  { account, keyIds }: TestedConnection,
  recoveryCode: string,
): Promise<void> {
  const key = await deriveSyncKey(runtime.ports.cipher, recoveryCode);
  if (!keyIds.includes(key.id)) throw new SyncError('wrongCode', `no sync file has keyId ${key.id}`);
  await connectSync(runtime, { account, recoveryCode });
}

/** Aborts a run in progress, turns sync off and removes its secrets. No record or remote file is changed. */
export async function disconnectSync(runtime: Runtime): Promise<void> {
  const { ports, deviceState, changeQueues } = runtime;
  abortSync(runtime);
  deviceState.set(syncAccountValue, undefined);
  deviceState.set(syncCursorValue, undefined);
  if (changeQueues.isEnabled('sync')) changeQueues.disable('sync');
  await ports.secretStore.remove(SYNC_SECRETS_KEY);
}
