import { prepareExport } from '../../src/services/backup/export.service';
import { applyRestore, type RestoreOptions } from '../../src/services/backup/restore.service';
import { planRestore } from '../../src/services/backup/restorePlan.service';
import type { Runtime } from '../../src/services/runtime';
import { COLLECTION_NAMES } from '../../src/storage/collections';
import type { TestRuntime } from './createTestRuntime';

export const EXPORTED_AT = '2027-01-10T12:00:00.000Z';

export const PROFILE = {
  id: 'profile',
  updatedAt: EXPORTED_AT,
  displayName: 'Alex Kim',
  modality: 'pdManual',
  units: 'metric',
  disclaimerAcceptedAt: EXPORTED_AT,
  createdAt: EXPORTED_AT,
};

export const DRINK = {
  id: 'drink',
  updatedAt: EXPORTED_AT,
  at: EXPORTED_AT,
  ml: 150,
  source: 'app',
} as const;

export function createExportText(records: object, header: object = {}) {
  return JSON.stringify({ schemaVersion: 1, exportedAt: EXPORTED_AT, ...header, records });
}

export async function exportToText(runtime: TestRuntime) {
  const { file } = await prepareExport(runtime);
  return runtime.ports.fileSharing.temporaryFiles.get(file.uri)!.chunks.join('');
}

export function planFromText(runtime: Runtime, text: string) {
  return planRestore(runtime, { name: 'export.json', sizeBytes: text.length, readText: async () => text });
}

export async function restoreFromText(runtime: Runtime, text: string, options?: RestoreOptions) {
  await applyRestore(runtime, await planFromText(runtime, text), options);
}

/** Reads through the index, as the screens do. */
export function listAllRecords(runtime: Runtime) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, runtime.records.list(name)]));
}
