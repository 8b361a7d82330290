import fc from 'fast-check';

import { LAB_CATALOG, selectInitialUnit } from './catalog';
import { convertLabValue } from './units';

const UNIT_PAIRS = LAB_CATALOG.flatMap(({ id, units: [conventional, ...others] }) =>
  others.map((other) => ({ id, conventional, other })),
);

describe('convertLabValue', () => {
  it.each([
    ['hemoglobinA1c', 6.5, '%', 48, 'mmol/mol'],
    ['hemoglobinA1c', 7, '%', 53, 'mmol/mol'],
    ['hemoglobinA1c', 8, '%', 64, 'mmol/mol'],
    ['hemoglobinA1c', 53, 'mmol/mol', 7, '%'],
    ['creatinine', 10, 'mg/dL', 884, 'µmol/L'],
    ['urea', 100, 'mg/dL', 35.7, 'mmol/L'],
    ['urea', 100, 'mg/dL', 214, 'mg/dL (urea)'],
    ['phosphate', 5.5, 'mg/dL', 1.78, 'mmol/L'],
    ['parathyroidHormone', 300, 'pg/mL', 31.8, 'pmol/L'],
    ['hemoglobin', 100, 'g/L', 6.2, 'mmol/L'],
    ['glucose', 180, 'mg/dL', 10, 'mmol/L'],
    ['potassium', 5.04, 'mEq/L', 5.04, 'mmol/L'],
  ])('converts %s %d %s to %d %s', (testId, value, fromUnit, expected, toUnit) => {
    expect(convertLabValue(testId, value, fromUnit, toUnit)).toBe(expected);
  });

  it('has no conversion for a custom test', () => {
    expect(convertLabValue('custom', 5, 'mg/dL', 'mmol/L')).toBeUndefined();
  });

  it('agrees with the catalog formula to the reported precision', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...UNIT_PAIRS),
        fc.integer({ min: 0, max: 1000 }),
        ({ id, conventional, other }, permille) => {
          const [min, max] = conventional.bounds;
          const value = min + ((max - min) * permille) / 1000;
          const expected = value * (other.factor ?? 1) + (other.offset ?? 0);
          const converted = convertLabValue(id, value, conventional.unit, other.unit) ?? NaN;
          expect(Math.abs(converted - expected)).toBeLessThanOrEqual(0.501 * 10 ** -other.decimals);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('LAB_CATALOG', () => {
  it('has 30 distinct tests', () => {
    expect(new Set(LAB_CATALOG.map(({ id }) => id)).size).toBe(30);
  });

  it.each([
    ['US', 'mEq/L'],
    ['GB', 'mmol/L'],
    [undefined, 'mEq/L'],
  ])('starts potassium in region %s in %s', (regionCode, unit) => {
    expect(selectInitialUnit(LAB_CATALOG[0]!, regionCode).unit).toBe(unit);
  });
});
