import { ROUTINE_TEST_IDS } from '../../domain/labs/catalog';
import { flagLabResult, getLabRange, type FlaggedLabResult } from '../../domain/labs/flags';
import type { LabRange, LabResult, LabTest } from '../../domain/labs/lab';
import { isUrgentResult, POTASSIUM_TEST_ID, URGENT_RESULT_MAX_AGE_DAYS } from '../../domain/labs/safety';
import { addCalendarDays, type DateRange } from '../../lib/dates';
import type { RecordQuery } from '../../storage/RecordStore';
import { getToday } from '../clock.service';
import type { Runtime } from '../runtime';
import { findLabTest, getLabModality, listAvailableLabTests, listStoredLabTests } from './labTests.service';

/** The number of results that a test's page opens with. */
export const RECENT_RESULT_COUNT = 8;

export interface LatestLabResult {
  test: LabTest;
  latest: FlaggedLabResult;
}

export interface LabHistory {
  test: LabTest;
  /** In `test.unit`. */
  range: LabRange;
  /** Newest first. */
  results: FlaggedLabResult[];
}

function readHistory(runtime: Runtime, test: LabTest, query: RecordQuery): LabHistory {
  const modality = getLabModality(runtime);
  const results = runtime.records
    .list('labResult', { ...query, group: test.id, order: 'newestFirst' })
    .map((result) => flagLabResult(result, test, modality));
  return { test, range: getLabRange(test, modality), results };
}

/** Returns the newest `limit` results of one test, or all of them. */
export function getLabHistory(runtime: Runtime, testId: string, limit?: number): LabHistory | undefined {
  const test = findLabTest(runtime, testId);
  return test && readHistory(runtime, test, { limit });
}

/** Lists each test that has a result, in catalog order. */
export function listLatestLabResults(runtime: Runtime): LatestLabResult[] {
  return listStoredLabTests(runtime).flatMap((test) =>
    readHistory(runtime, test, { limit: 1 }).results.map((latest) => ({ test, latest })),
  );
}

/** Lists each test that has a result in the date range, in catalog order. */
export function listLabHistories(runtime: Runtime, { start, end }: DateRange): LabHistory[] {
  return listStoredLabTests(runtime)
    .map((test) => readHistory(runtime, test, { from: start, to: addCalendarDays(end, 1) }))
    .filter(({ results }) => results.length > 0);
}

export function findLatestLabResult(runtime: Runtime, testId: string): LabResult | undefined {
  return runtime.records.getNewest('labResult', { group: testId });
}

/** Lists the rows of the Labs tab. A custom test is listed before its first result, so that it can be edited. */
export function listLabOverview(runtime: Runtime): LabHistory[] {
  return listStoredLabTests(runtime)
    .map((test) => readHistory(runtime, test, { limit: 1 }))
    .filter(({ test, results }) => test.custom || results.length > 0);
}

/** Lists the tests that Add results opens with: the routine ones and those that the patient tracks. */
export function listUsualLabTests(runtime: Runtime): LabTest[] {
  return listAvailableLabTests(runtime).filter(
    ({ id, custom }) => custom || ROUTINE_TEST_IDS.includes(id) || findLatestLabResult(runtime, id),
  );
}

export function findUrgentLabResult(runtime: Runtime): LabResult | undefined {
  const today = getToday(runtime);
  const from = addCalendarDays(today, -URGENT_RESULT_MAX_AGE_DAYS);
  return runtime.records
    .list('labResult', { group: POTASSIUM_TEST_ID, from, order: 'newestFirst' })
    .find((result) => isUrgentResult(result, today));
}
