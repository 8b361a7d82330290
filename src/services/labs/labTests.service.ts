import {
  findCatalogTest,
  findCatalogUnit,
  LAB_CATALOG,
  selectInitialUnit,
  type CatalogTestId,
} from '../../domain/labs/catalog';
import type { CatalogTest } from '../../domain/labs/catalog/catalogTest';
import { getLabRange } from '../../domain/labs/flags';
import type { LabRange, LabTest } from '../../domain/labs/lab';
import type { Modality } from '../../domain/profile/profile';
import { t } from '../../i18n';
import type { TestDescription } from '../../ports/TestInfo';
import { findProfile } from '../profile.service';
import { deleteRecord, saveRecord, undeleteRecord } from '../records.service';
import type { Runtime } from '../runtime';

export interface LabTestSettings extends LabRange, Pick<LabTest, 'name' | 'unit'> {
  /** `low` and `high` apply only to `own`, and are in `unit`. */
  rangeSource: 'default' | 'own' | 'none';
}

export function getLabModality(runtime: Runtime): Modality {
  return findProfile(runtime)?.modality ?? 'none';
}

function createDefaultTest(runtime: Runtime, catalogTest: CatalogTest<CatalogTestId>): LabTest {
  const { id } = catalogTest;
  const { unit, code } = selectInitialUnit(catalogTest, runtime.ports.device.getRegionCode());
  return { id, name: t(`labs.tests.${id}.name`), code, unit, usesDefaultRange: true, custom: false };
}

/** A catalog test with no record has its defaults. */
export function findLabTest(runtime: Runtime, id: string): LabTest | undefined {
  const catalogTest = findCatalogTest(id);
  return runtime.records.get('labTest', id) ?? (catalogTest && createDefaultTest(runtime, catalogTest));
}

/** Lists the tests that have a record: catalog tests in catalog order, then the others by name. */
export function listStoredLabTests(runtime: Runtime): LabTest[] {
  const tests = runtime.records.list('labTest');
  return [
    ...LAB_CATALOG.flatMap(({ id }) => tests.find((test) => test.id === id) ?? []),
    ...tests
      .filter(({ id }) => !findCatalogTest(id))
      .sort((left, right) => left.name.localeCompare(right.name)),
  ];
}

/** Lists the catalog tests that apply to the patient's modality, then the custom tests. */
export function listAvailableLabTests(runtime: Runtime): LabTest[] {
  const modality = getLabModality(runtime);
  const catalogTests = LAB_CATALOG.filter(({ modalities }) => modalities?.includes(modality) ?? true);
  return [
    ...catalogTests.flatMap(({ id }) => findLabTest(runtime, id) ?? []),
    ...listStoredLabTests(runtime).filter((test) => test.custom),
  ];
}

/** The range stays in the unit in which it was typed, so that no flag changes. */
function changeLabUnit(test: LabTest, unit: string): LabTest {
  const rangeUnit = test.usesDefaultRange ? undefined : (test.rangeUnit ?? test.unit);
  return { ...test, unit, rangeUnit, code: findCatalogUnit(test.id, unit)?.code };
}

/** Gives a catalog test a record before its first result, and makes `unit` its unit. */
export function prepareLabTest(runtime: Runtime, test: LabTest, unit: string): void {
  if (test.custom) return;
  if (unit === test.unit) runtime.records.saveDefault('labTest', test);
  else saveRecord(runtime, 'labTest', changeLabUnit(test, unit));
}

export function createCustomLabTest(
  runtime: Runtime,
  { name, unit, low, high }: Omit<LabTestSettings, 'rangeSource'>,
): LabTest {
  return saveRecord(runtime, 'labTest', { name, unit, low, high, custom: true });
}

export function updateLabTest(
  runtime: Runtime,
  test: LabTest,
  { name, unit, rangeSource, low, high }: LabTestSettings,
): void {
  const current = getLabRange(test, getLabModality(runtime), unit);
  const isRangeKept =
    rangeSource === 'own' && !test.usesDefaultRange && low === current.low && high === current.high;
  const limits = rangeSource === 'own' ? { low, high } : { low: undefined, high: undefined };
  const range = { ...limits, rangeUnit: undefined, usesDefaultRange: rangeSource === 'default' || undefined };
  const renamed = { ...changeLabUnit(test, unit), name };
  saveRecord(runtime, 'labTest', isRangeKept ? renamed : { ...renamed, ...range });
}

/** Returns the ids of the deleted results. The test is deleted last, so an interruption leaves no result without it. */
export function deleteCustomLabTest(runtime: Runtime, testId: string): string[] {
  const resultIds = runtime.records.list('labResult', { group: testId }).map(({ id }) => id);
  resultIds.forEach((id) => deleteRecord(runtime, 'labResult', id));
  deleteRecord(runtime, 'labTest', testId);
  return resultIds;
}

/** Reverses `deleteCustomLabTest`. */
export function undeleteCustomLabTest(runtime: Runtime, testId: string, resultIds: readonly string[]): void {
  undeleteRecord(runtime, 'labTest', testId);
  resultIds.forEach((id) => undeleteRecord(runtime, 'labResult', id));
}

/** Resolves to `undefined` for a custom test and for a failed lookup. */
export async function loadTestDescription(
  runtime: Runtime,
  testId: string,
): Promise<TestDescription | undefined> {
  const test = findLabTest(runtime, testId);
  if (!test || test.custom) return undefined;
  return runtime.ports.testInfo.getInfo(test.code ?? test.id).catch(() => undefined);
}
