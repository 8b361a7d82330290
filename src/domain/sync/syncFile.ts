import { groupBy } from '../../lib/collections';

export const MAX_RECORDS_PER_FILE = 4000;
const FILES_PER_COMPACTION = 5;

const FILE_NAME_PATTERN = /^([\da-f]+)-([\da-f]+)-[\da-f]+-(\d+)-(\d+)\.renday$/;

/** What the name of an immutable sync file says about it. */
export interface SyncFile {
  name: string;
  /** Identifies the recovery code that encrypted the file. */
  keyId: string;
  installationId: string;
  recordCount: number;
  /** The length of the complete file, so that a listing reveals a truncated one. */
  byteCount: number;
}

export function createSyncFile(fields: Omit<SyncFile, 'name'>, randomId: string): SyncFile {
  const { keyId, installationId, recordCount, byteCount } = fields;
  return { ...fields, name: `${keyId}-${installationId}-${randomId}-${recordCount}-${byteCount}.renday` };
}

/** Returns `undefined` for a name that is not a sync file's. */
export function parseSyncFileName(name: string): SyncFile | undefined {
  const [, keyId, installationId, recordCount, byteCount] = FILE_NAME_PATTERN.exec(name) ?? [];
  if (!keyId || !installationId) return undefined;
  return { name, keyId, installationId, recordCount: Number(recordCount), byteCount: Number(byteCount) };
}

/**
 * Returns five files whose record counts have the same number of digits, or no file. Merging only files of
 * similar size keeps the number of files low without uploading the history again and again.
 */
export function selectFilesToCompact(ownFiles: readonly SyncFile[]): SyncFile[] {
  const partialFiles = ownFiles.filter(({ recordCount }) => recordCount < MAX_RECORDS_PER_FILE);
  const tiers = groupBy(partialFiles, ({ recordCount }) => String(recordCount).length);
  const fullTier = [...tiers.values()].find((files) => files.length >= FILES_PER_COMPACTION);
  return fullTier?.slice(0, FILES_PER_COMPACTION) ?? [];
}

/**
 * Returns true when compaction does not explain why a file is gone. Another installation that has a new file
 * has either compacted, or will notice its own loss and repair it.
 */
export function hasLostFiles(
  goneFiles: readonly SyncFile[],
  newFiles: readonly SyncFile[],
  ownInstallationId: string,
): boolean {
  return goneFiles.some(
    ({ installationId }) =>
      installationId === ownInstallationId ||
      !newFiles.some((file) => file.installationId === installationId),
  );
}
