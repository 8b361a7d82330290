import { isImportedReadingId } from '../../domain/health/importedReading';
import { findSample, HEALTH_TYPES, type HealthType } from '../../domain/health/sample';
import type { RecordReference } from '../../storage/ChangeQueue';
import type { Runtime } from '../runtime';
import { getCollectionName, isHealthSyncEnabled } from './healthSettings.service';
import { isAccessActive } from './healthStatus.service';
import { removeSkippedSample, reportSkippedSample } from './skippedSamples.service';

/** Makes the platform's sample of `type` match the current version of the record. A repeat changes nothing. */
async function exportSample(runtime: Runtime, type: HealthType, recordId: string): Promise<void> {
  const { healthPlatform } = runtime.ports;
  const key = `${recordId}/${type}`;
  const record = runtime.records.get(getCollectionName(type), recordId);
  if (record?.source === 'health') return;

  const sample = record && findSample(record, type);
  const result =
    sample && (await healthPlatform.writeSample(sample, { recordId, version: Date.parse(record.updatedAt) }));
  // Erase all data may have run during the write.
  if (!isHealthSyncEnabled(runtime)) return;

  if (sample && result === 'invalid') reportSkippedSample(runtime, { key, direction: 'write', sample });
  else removeSkippedSample(runtime, key);
  // The platform must not keep the value that the record had before an edit.
  if (result !== 'saved') await healthPlatform.deleteSample(type, recordId);
}

async function exportRecord(runtime: Runtime, { name, id }: RecordReference): Promise<void> {
  if (isImportedReadingId(id)) return;
  for (const type of HEALTH_TYPES) {
    if (getCollectionName(type) === name && isAccessActive(runtime, { direction: 'write', type })) {
      await exportSample(runtime, type, id);
    }
  }
}

/** Acknowledges each change after the platform has it, so a failure or a restart resumes at that change. */
export async function exportChanges(runtime: Runtime): Promise<void> {
  const queue = runtime.changeQueues.get('health');
  for (const change of queue.peek()) {
    await exportRecord(runtime, change);
    queue.acknowledge(change.sequence);
  }
}
