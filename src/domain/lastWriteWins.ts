import type { StoredRecord } from './record';

/**
 * Returns true when `incoming` replaces `current`. The later `updatedAt` wins. In a tie a deletion wins, then
 * the greater JSON, so every device picks the same version. Both must be schema output, whose key order is fixed.
 */
function isNewerVersion(incoming: StoredRecord, current: StoredRecord | undefined): boolean {
  if (!current) return true;
  if (incoming.updatedAt !== current.updatedAt) return incoming.updatedAt > current.updatedAt;
  if (incoming.deletedAt !== null || current.deletedAt !== null) return current.deletedAt === null;
  return JSON.stringify(incoming) > JSON.stringify(current);
}

function getCreatedAt(record: StoredRecord | undefined): string | undefined {
  return record && 'createdAt' in record ? String(record.createdAt) : undefined;
}

/**
 * The merge rule of sync and Restore: `isNewerVersion`, except between the profiles of two different setups.
 * There the earlier `createdAt` wins, so a fresh setup never replaces the profile that came with the history.
 */
export function isWinningVersion(
  collectionName: string,
  incoming: StoredRecord,
  current: StoredRecord | undefined,
): boolean {
  if (collectionName === 'profile') {
    const incomingSetup = getCreatedAt(incoming);
    const currentSetup = getCreatedAt(current);
    if (incomingSetup && currentSetup && incomingSetup !== currentSetup) return incomingSetup < currentSetup;
  }
  return isNewerVersion(incoming, current);
}
