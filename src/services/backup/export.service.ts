import { isDerivedRecord } from '../../domain/backup/exportedRecord';
import { groupBy } from '../../lib/collections';
import { processSlices, splitIntoSlices, yieldToEventLoop, type ProgressListener } from '../../lib/slices';
import type { OutgoingFile } from '../../ports/FileSharing';
import type { RecordReference } from '../../storage/ChangeQueue';
import { COLLECTION_NAMES } from '../../storage/collections';
import { SCHEMA_VERSION } from '../../storage/migrations';
import { getNow, getToday } from '../clock.service';
import { belongsToDeletedMedication } from '../medications/deletedHistory.service';
import type { Runtime } from '../runtime';
import {
  addDerivedFields,
  ENTITLEMENT_COLLECTION,
  listDerivedRecordReaders,
  type ExportedCollectionName,
  type SliceReader,
} from './derivedValues';
import { ExportWriter } from './ExportWriter';

const EXPORTED_COLLECTIONS: readonly ExportedCollectionName[] = [...COLLECTION_NAMES, ENTITLEMENT_COLLECTION];

export interface PreparedExport {
  file: OutgoingFile;
  /** Counts stored records only, so it equals the count that Restore shows for the file. */
  recordCount: number;
}

/** Skips deleted and unreadable records, and the history of a deleted medication. */
function readRecords(runtime: Runtime, references: readonly RecordReference[]): object[] {
  return references.flatMap(({ name, id }) => {
    const record = runtime.records.getVersionUncached(name, id);
    const isExported = record?.deletedAt === null && !belongsToDeletedMedication(runtime, record);
    return isExported ? [addDerivedFields(runtime, name, record)] : [];
  });
}

/** Every collection gets at least one slice, so that an empty one is listed in the file. */
function listSlices(runtime: Runtime): { name: ExportedCollectionName; readSlice: SliceReader }[] {
  const referencesByName = groupBy(
    runtime.records.listReferences(),
    ({ name }): ExportedCollectionName => name,
  );
  return EXPORTED_COLLECTIONS.flatMap((name) => {
    const readers = [
      ...splitIntoSlices(referencesByName.get(name) ?? []).map((slice) => () => readRecords(runtime, slice)),
      ...listDerivedRecordReaders(runtime, name),
    ];
    return (readers.length > 0 ? readers : [() => []]).map((readSlice) => ({ name, readSlice }));
  });
}

/** Writes every collection to a temporary file. It also works while lapsed. Rejects when a write fails. */
export async function prepareExport(
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<PreparedExport> {
  await yieldToEventLoop();
  const temporaryFile = runtime.ports.fileSharing.createTemporaryFile();
  const writer = new ExportWriter(temporaryFile);
  let recordCount = 0;

  writer.startFile(SCHEMA_VERSION, getNow(runtime).toISOString());
  await processSlices(
    listSlices(runtime),
    ({ name, readSlice }) => {
      const records = readSlice();
      writer.writeRecords(name, records);
      recordCount += records.filter((record) => !isDerivedRecord(record)).length;
    },
    { onProgress },
  );
  writer.endFile();

  const name = `renday-export-${getToday(runtime)}.json`;
  return { file: { uri: temporaryFile.uri, name, type: 'json' }, recordCount };
}
