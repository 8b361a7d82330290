import type { LabResult, LabValue } from '../../domain/labs/lab';
import { addCalendarDays } from '../../lib/dates';
import { assertWritable } from '../entitlement.service';
import { saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { findLabTest, prepareLabTest } from './labTests.service';

export type LabEntry = LabValue & Pick<LabResult, 'testId' | 'timing'>;

export interface LabDraw extends Pick<LabResult, 'drawnAt' | 'note'> {
  entries: readonly LabEntry[];
}

const COMPARED_FIELDS = ['value', 'unit', 'comparator', 'timing'] as const;

/**
 * Saves one result per entry and returns the new ones. An entry that equals a stored result of that date
 * creates none, so repeating an interrupted save doubles nothing.
 */
export function saveLabDraw(runtime: Runtime, { drawnAt, note, entries }: LabDraw): LabResult[] {
  assertWritable(runtime);
  return entries.flatMap((entry) => {
    const test = findLabTest(runtime, entry.testId);
    if (!test) throw new Error(`saveLabDraw found no test with testId ${entry.testId}`);
    prepareLabTest(runtime, test, entry.unit);

    const duplicate = runtime.records
      .list('labResult', { group: test.id, from: drawnAt, to: addCalendarDays(drawnAt, 1) })
      .find((result) => COMPARED_FIELDS.every((field) => result[field] === entry[field]));
    if (!duplicate) return saveRecord(runtime, 'labResult', { ...entry, drawnAt, note });
    if (note !== undefined) saveRecord(runtime, 'labResult', { ...duplicate, note });
    return [];
  });
}
