import { z } from 'zod';

import { SyncError } from '../../domain/sync/syncError';
import { syncRecordSchema, type SyncRecord } from '../../domain/sync/syncRecord';
import { processSlices, splitIntoSlices } from '../../lib/slices';
import type { Cipher } from '../../ports/Cipher';
import { migrateRecord, SCHEMA_VERSION } from '../../storage/migrations';
import { parseJson } from '../../storage/parseJson';

const FORMAT_VERSION = 1;

const headerSchema = z.object({ formatVersion: z.int(), schemaVersion: z.int() });

function parseLine(line: string, schemaVersion: number): SyncRecord {
  const syncRecord = syncRecordSchema.parse(JSON.parse(line));
  const { collection, record } = syncRecord;
  if (schemaVersion === SCHEMA_VERSION || record.deletedAt !== null) return syncRecord;
  return syncRecordSchema.parse({ collection, record: migrateRecord(collection, record, schemaVersion) });
}

/** Converts between records and a file's content: encrypted JSON lines, of which the first is the header. */
export class SyncFileCodec {
  constructor(
    private readonly cipher: Cipher,
    private readonly key: Uint8Array,
    private readonly signal: AbortSignal,
  ) {}

  async encode(records: readonly SyncRecord[]): Promise<Uint8Array> {
    const lines = [JSON.stringify({ formatVersion: FORMAT_VERSION, schemaVersion: SCHEMA_VERSION })];
    await processSlices(
      splitIntoSlices(records),
      (slice) => lines.push(...slice.map((record) => JSON.stringify(record))),
      { signal: this.signal },
    );
    return this.cipher.encrypt(new TextEncoder().encode(lines.join('\n')), this.key);
  }

  /** Returns `undefined` when `content` is damaged. */
  async decode(content: Uint8Array): Promise<SyncRecord[] | undefined> {
    const plaintext = await this.cipher.decrypt(content, this.key).catch(() => undefined);
    if (!plaintext) return undefined;

    const [headerLine = '', ...lines] = new TextDecoder().decode(plaintext).split('\n');
    const header = parseJson(headerLine, headerSchema);
    if (!header || header.formatVersion > FORMAT_VERSION || header.schemaVersion > SCHEMA_VERSION) {
      throw new SyncError('newerVersion', `sync file header is not supported: ${headerLine}`);
    }
    const records: SyncRecord[] = [];
    await processSlices(
      splitIntoSlices(lines),
      (slice) => records.push(...slice.map((line) => parseLine(line, header.schemaVersion))),
      { signal: this.signal },
    );
    return records;
  }
}
