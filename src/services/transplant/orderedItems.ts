import type { Draft } from '../../domain/record';
import { assertWritable } from '../entitlement.service';
import type { RecordOf } from '../records.service';
import type { Runtime } from '../runtime';

/** Returns the `order` that sorts after all of `items`. */
export function getNextOrder(items: readonly { order: number }[]): number {
  return Math.max(-1, ...items.map(({ order }) => order)) + 1;
}

/**
 * Adds the `drafts` that the list lacks and returns their ids. A deleted item returns with its own fields.
 * Repeating the call completes an interrupted one.
 */
export function addDefaultItems<Name extends 'checklistItem' | 'bagItem'>(
  runtime: Runtime,
  name: Name,
  drafts: readonly (Draft<RecordOf<Name>> & { id: string })[],
): string[] {
  assertWritable(runtime);
  const missingDrafts = drafts.filter(({ id }) => !runtime.records.get(name, id));
  for (const draft of missingDrafts) {
    runtime.records.undelete(name, draft.id);
    runtime.records.saveDefault(name, draft);
  }
  return missingDrafts.map(({ id }) => id);
}
