import type { LabResult, LabTest, LabValue } from '../../domain/labs/lab';
import { addCalendarDays, type CalendarDate } from '../../lib/dates';
import { assertWritable } from '../entitlement.service';
import { deleteRecord, saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { findLabTest, prepareLabTest } from './labTests.service';

export type LabEntry = LabValue & Pick<LabResult, 'testId' | 'timing'>;

export interface LabDraw extends Pick<LabResult, 'drawnAt' | 'note'> {
  entries: readonly LabEntry[];
}

/** What `undoLabDraw` needs. */
interface LabDrawChanges {
  createdResultIds: string[];
  /** The earlier versions of the results whose note was replaced. */
  replacedResults: LabResult[];
  /** The earlier versions of the tests whose unit was replaced. */
  replacedTests: LabTest[];
}

const COMPARED_FIELDS = ['value', 'unit', 'comparator', 'timing'] as const;

function findDuplicate(runtime: Runtime, entry: LabEntry, drawnAt: CalendarDate): LabResult | undefined {
  return runtime.records
    .list('labResult', { group: entry.testId, from: drawnAt, to: addCalendarDays(drawnAt, 1) })
    .find((result) => COMPARED_FIELDS.every((field) => result[field] === entry[field]));
}

/**
 * Saves one result per entry, and makes its unit the unit of a catalog test. An entry that equals a stored
 * result of that date creates none, so repeating an interrupted save doubles nothing.
 */
export function saveLabDraw(runtime: Runtime, { drawnAt, note, entries }: LabDraw): LabDrawChanges {
  assertWritable(runtime);
  const changes: LabDrawChanges = { createdResultIds: [], replacedResults: [], replacedTests: [] };
  for (const entry of entries) {
    const test = findLabTest(runtime, entry.testId);
    if (!test) throw new Error(`saveLabDraw found no test with testId ${entry.testId}`);
    prepareLabTest(runtime, test, entry.unit);
    if (entry.unit !== test.unit) changes.replacedTests.push(test);

    const duplicate = findDuplicate(runtime, entry, drawnAt);
    if (!duplicate) {
      changes.createdResultIds.push(saveRecord(runtime, 'labResult', { ...entry, drawnAt, note }).id);
    } else if (note !== undefined) {
      saveRecord(runtime, 'labResult', { ...duplicate, note });
      changes.replacedResults.push(duplicate);
    }
  }
  return changes;
}

export function undoLabDraw(runtime: Runtime, changes: LabDrawChanges): void {
  changes.createdResultIds.forEach((id) => deleteRecord(runtime, 'labResult', id));
  changes.replacedResults.forEach((result) => saveRecord(runtime, 'labResult', result));
  changes.replacedTests.forEach((test) => saveRecord(runtime, 'labTest', test));
}
