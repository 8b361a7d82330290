import { BLOOD_TESTS } from './blood';
import { BONE_TESTS } from './bone';
import type { CatalogTest, CatalogUnit, LabCategory } from './catalogTest';
import { ELECTROLYTES_TESTS } from './electrolytes';
import { GENERAL_TESTS } from './general';
import { KIDNEY_TESTS } from './kidney';
import { TRANSPLANT_TESTS } from './transplant';

const ALL_TESTS = [
  ...ELECTROLYTES_TESTS,
  ...KIDNEY_TESTS,
  ...BONE_TESTS,
  ...BLOOD_TESTS,
  ...GENERAL_TESTS,
  ...TRANSPLANT_TESTS,
];

/** Also the id of the test's record, so that two devices create the same one. */
export type CatalogTestId = (typeof ALL_TESTS)[number]['id'];

export const LAB_CATALOG: readonly CatalogTest<CatalogTestId>[] = ALL_TESTS;

/** The tests of a routine monthly draw. */
export const ROUTINE_TEST_IDS: readonly string[] = [
  'potassium',
  'sodium',
  'bicarbonate',
  'urea',
  'creatinine',
  'calcium',
  'phosphate',
  'parathyroidHormone',
  'hemoglobin',
  'albumin',
] satisfies CatalogTestId[];

const SI_REGION_CODES = 'AU CA CH CN CZ DK FI FR GB HK IE MY NL NO NZ SE SG ZA'.split(' ');

export function findCatalogTest(id: string): CatalogTest<CatalogTestId> | undefined {
  return LAB_CATALOG.find((test) => test.id === id);
}

export function getLabCategory(testId: string): LabCategory {
  return findCatalogTest(testId)?.category ?? 'custom';
}

export function findCatalogUnit(testId: string, unit: string): CatalogUnit | undefined {
  return findCatalogTest(testId)?.units.find((candidate) => candidate.unit === unit);
}

/** Returns the unit that a test has until the patient chooses one. */
export function selectInitialUnit(
  { units: [conventional, si] }: CatalogTest,
  regionCode: string | undefined,
): CatalogUnit {
  return si && regionCode !== undefined && SI_REGION_CODES.includes(regionCode) ? si : conventional;
}
