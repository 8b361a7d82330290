import type { Draft } from '../domain/record';
import type { CollectionName, RecordOf } from '../storage/collections';
import { assertWritable } from './entitlement.service';
import type { Runtime } from './runtime';

export type { CollectionName, RecordOf };

export function getRecord<Name extends CollectionName>(
  runtime: Runtime,
  name: Name,
  id: string | undefined,
): RecordOf<Name> | undefined {
  return id === undefined ? undefined : runtime.records.get(name, id);
}

/** Saves a patient's edit. A draft with no `id` gets a new one. */
export function saveRecord<Name extends CollectionName>(
  runtime: Runtime,
  name: Name,
  draft: Draft<RecordOf<Name>>,
): RecordOf<Name> {
  assertWritable(runtime);
  return runtime.records.save(name, { ...draft, id: draft.id ?? runtime.ports.idGenerator.createId() });
}

export function deleteRecord(runtime: Runtime, name: CollectionName, id: string): void {
  assertWritable(runtime);
  runtime.records.delete(name, id);
}

export function undeleteRecord(runtime: Runtime, name: CollectionName, id: string): void {
  assertWritable(runtime);
  runtime.records.undelete(name, id);
}
