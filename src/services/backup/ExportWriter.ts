import type { Instant } from '../../lib/dates';
import type { TemporaryFile } from '../../ports/FileSharing';

/** Streams the export's JSON to a file with one record per line, so that the whole text is never in memory. */
export class ExportWriter {
  private openCollection: string | undefined;
  private hasRecord = false;

  constructor(private readonly file: TemporaryFile) {}

  startFile(schemaVersion: number, exportedAt: Instant): void {
    this.file.appendText(`{"schemaVersion":${schemaVersion},"exportedAt":"${exportedAt}","records":{`);
  }

  /** The calls for one `collection` must be consecutive. With no `records`, the collection is still listed. */
  writeRecords(collection: string, records: readonly object[]): void {
    if (collection !== this.openCollection) this.startCollection(collection);
    if (records.length === 0) return;
    const lines = records.map((record) => JSON.stringify(record));
    this.file.appendText(`${this.hasRecord ? ',' : ''}\n${lines.join(',\n')}`);
    this.hasRecord = true;
  }

  /** Requires at least one call of `writeRecords`. */
  endFile(): void {
    this.file.appendText(']\n}}\n');
  }

  private startCollection(collection: string): void {
    this.file.appendText(`${this.openCollection === undefined ? '' : '],'}\n"${collection}":[`);
    this.openCollection = collection;
    this.hasRecord = false;
  }
}
