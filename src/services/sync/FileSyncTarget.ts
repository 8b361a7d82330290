import { SyncError } from '../../domain/sync/syncError';
import {
  createSyncFile,
  hasLostFiles,
  MAX_RECORDS_PER_FILE,
  parseSyncFileName,
  selectFilesToCompact,
  type SyncFile,
} from '../../domain/sync/syncFile';
import { WinningVersions, type SyncRecord } from '../../domain/sync/syncRecord';
import type { Cipher } from '../../ports/Cipher';
import type { RemoteDirectory } from '../../ports/RemoteStorage';
import type { PullResult, SyncCursor, SyncTarget } from '../../ports/SyncTarget';
import { SyncFileCodec } from './SyncFileCodec';
import { createRandomId, type SyncKey } from './syncKey';

const MAX_LISTING_COUNT = 3;

interface FileSyncTargetOptions {
  directory: RemoteDirectory;
  cipher: Cipher;
  key: SyncKey;
  installationId: string;
  signal: AbortSignal;
}

/**
 * A `SyncTarget` on immutable encrypted files. An installation creates and deletes only its own files, so no
 * request needs a lock or a precondition. The cursor is the names of the files that were read or written.
 */
export class FileSyncTarget implements SyncTarget {
  private readonly codec: SyncFileCodec;
  private knownFiles: SyncFile[] = [];
  private damagedFiles: SyncFile[] = [];

  constructor(private readonly options: FileSyncTargetOptions) {
    this.codec = new SyncFileCodec(options.cipher, options.key.bytes, options.signal);
  }

  getCursor(): SyncCursor {
    return this.knownFiles.map(({ name }) => name);
  }

  async pull(since: SyncCursor): Promise<PullResult> {
    const versions = new WinningVersions();
    const readNames = new Set(since);
    // A file disappears after the listing when its owner compacts it. The next listing has its replacement.
    for (let listingCount = 1; !(await this.readNewFiles(readNames, versions)); listingCount += 1) {
      if (listingCount === MAX_LISTING_COUNT) throw new SyncError('serverError', 'GET misses a listed file');
    }
    // The records of an own damaged file are still on this device. Deleting it frees the space for them.
    await this.deleteFiles(this.damagedFiles.filter((file) => this.isOwnFile(file)));

    const cursor = this.getCursor();
    const goneFiles = since.flatMap((name) => (cursor.includes(name) ? [] : (parseSyncFileName(name) ?? [])));
    const newFiles = this.knownFiles.filter(({ name }) => !since.includes(name));
    return {
      records: versions.list(),
      hasLostRecords: hasLostFiles(goneFiles, newFiles, this.options.installationId),
      damagedFileCount: this.damagedFiles.filter((file) => !this.isOwnFile(file)).length,
    };
  }

  async push(records: readonly SyncRecord[]): Promise<void> {
    this.knownFiles.push(...(await this.createFiles(records)));
  }

  async compact(): Promise<void> {
    for (;;) {
      const sourceFiles = selectFilesToCompact(this.knownFiles.filter((file) => this.isOwnFile(file)));
      if (sourceFiles.length === 0) return;
      await this.mergeFiles(sourceFiles);
    }
  }

  /** Adds the files that are not in `readNames` to `versions`. Returns false when a listed file is gone. */
  private async readNewFiles(readNames: Set<string>, versions: WinningVersions): Promise<boolean> {
    const { directory, key } = this.options;
    this.knownFiles = [];
    this.damagedFiles = [];
    for (const { name, byteCount } of await directory.listFiles()) {
      const file = parseSyncFileName(name);
      if (file?.keyId !== key.id) continue;

      const isTruncated = byteCount < file.byteCount;
      if (!isTruncated && !readNames.has(name)) {
        const content = await directory.readFile(name);
        if (!content) return false;
        const records = await this.codec.decode(content);
        if (records) {
          versions.addAll(records);
          readNames.add(name);
        }
      }
      (!isTruncated && readNames.has(name) ? this.knownFiles : this.damagedFiles).push(file);
    }
    return true;
  }

  /** Deletes `sourceFiles` only after their replacement has been read back. */
  private async mergeFiles(sourceFiles: readonly SyncFile[]): Promise<void> {
    const versions = new WinningVersions();
    for (const file of sourceFiles) versions.addAll(await this.readOwnFile(file));
    const mergedFiles = await this.createFiles(versions.list());
    for (const file of mergedFiles) await this.readOwnFile(file);

    this.knownFiles = [...this.knownFiles.filter((file) => !sourceFiles.includes(file)), ...mergedFiles];
    await this.deleteFiles(sourceFiles);
  }

  /** Deletes a damaged file. If the cursor has it, the next `pull` reports the loss, which repairs it. */
  private async readOwnFile(file: SyncFile): Promise<SyncRecord[]> {
    const content = await this.options.directory.readFile(file.name);
    const records = content && (await this.codec.decode(content));
    if (records) return records;
    await this.deleteFiles([file]);
    throw new SyncError('serverError', `file ${file.name} is missing or damaged`);
  }

  private async createFiles(records: readonly SyncRecord[]): Promise<SyncFile[]> {
    const { directory, cipher, key, installationId } = this.options;
    const files: SyncFile[] = [];
    for (let start = 0; start < records.length; start += MAX_RECORDS_PER_FILE) {
      const fileRecords = records.slice(start, start + MAX_RECORDS_PER_FILE);
      const content = await this.codec.encode(fileRecords);
      const file = createSyncFile(
        { keyId: key.id, installationId, recordCount: fileRecords.length, byteCount: content.length },
        createRandomId(cipher),
      );
      await directory.createFile(file.name, content);
      files.push(file);
    }
    return files;
  }

  private async deleteFiles(files: readonly SyncFile[]): Promise<void> {
    for (const { name } of files) await this.options.directory.deleteFile(name);
  }

  private isOwnFile({ installationId }: SyncFile): boolean {
    return installationId === this.options.installationId;
  }
}
