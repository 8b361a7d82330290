import type { CatalogTest } from './catalogTest';

export const ELECTROLYTES_TESTS = [
  {
    id: 'potassium',
    category: 'electrolytes',
    units: [
      { unit: 'mEq/L', code: '2823-3', decimals: 1, bounds: [1, 10], general: [3.5, 5] },
      { unit: 'mmol/L', code: '2823-3', decimals: 1, bounds: [1, 10], general: [3.5, 5] },
    ],
  },
  {
    id: 'sodium',
    category: 'electrolytes',
    units: [
      { unit: 'mEq/L', code: '2951-2', decimals: 0, bounds: [100, 180], general: [135, 145] },
      { unit: 'mmol/L', code: '2951-2', decimals: 0, bounds: [100, 180], general: [135, 145] },
    ],
  },
  {
    id: 'bicarbonate',
    category: 'electrolytes',
    units: [
      { unit: 'mEq/L', code: '2028-9', decimals: 0, bounds: [2, 60], general: [22, 29] },
      { unit: 'mmol/L', code: '2028-9', decimals: 0, bounds: [2, 60], general: [22, 29] },
    ],
  },
  {
    id: 'magnesium',
    category: 'electrolytes',
    units: [
      { unit: 'mg/dL', code: '19123-9', decimals: 1, bounds: [0.3, 12], general: [1.7, 2.4] },
      { unit: 'mmol/L', code: '2601-3', factor: 0.4114, decimals: 2, bounds: [0.12, 5], general: [0.7, 1] },
      { unit: 'mEq/L', code: '2601-3', factor: 0.8228, decimals: 1, bounds: [0.2, 9.9], general: [1.4, 2] },
    ],
  },
] as const satisfies readonly CatalogTest[];
