import type { StoredRecord } from './record';

/**
 * Returns true when `incoming` replaces `current`. The later `updatedAt` wins. In a tie a deletion wins, then
 * the greater JSON, so every device picks the same version. Both must be schema output, whose key order is fixed.
 */
export function isNewerVersion(incoming: StoredRecord, current: StoredRecord | undefined): boolean {
  if (!current) return true;
  if (incoming.updatedAt !== current.updatedAt) return incoming.updatedAt > current.updatedAt;
  if (incoming.deletedAt !== null || current.deletedAt !== null) return current.deletedAt === null;
  return JSON.stringify(incoming) > JSON.stringify(current);
}
