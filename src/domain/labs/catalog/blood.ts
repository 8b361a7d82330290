import type { CatalogTest } from './catalogTest';

export const BLOOD_TESTS = [
  {
    id: 'hemoglobin',
    category: 'blood',
    units: [
      { unit: 'g/dL', code: '718-7', decimals: 1, bounds: [2, 24], general: [12, 17], target: [10, 12] },
      {
        unit: 'g/L',
        code: '718-7',
        factor: 10,
        decimals: 0,
        bounds: [20, 240],
        general: [120, 170],
        target: [100, 120],
      },
      {
        unit: 'mmol/L',
        code: '59260-0',
        factor: 0.6206,
        decimals: 1,
        bounds: [1.2, 14.9],
        general: [7.4, 10.6],
        target: [6.2, 7.4],
      },
    ],
  },
  {
    id: 'hematocrit',
    category: 'blood',
    units: [
      { unit: '%', code: '4544-3', decimals: 1, bounds: [6, 72], general: [36, 50], target: [30, 36] },
      {
        unit: 'L/L',
        code: '4544-3',
        factor: 0.01,
        decimals: 2,
        bounds: [0.06, 0.72],
        general: [0.36, 0.5],
        target: [0.3, 0.36],
      },
    ],
  },
  {
    id: 'ferritin',
    category: 'blood',
    units: [
      {
        unit: 'ng/mL',
        code: '2276-4',
        decimals: 0,
        bounds: [1, 20000],
        general: [20, 300],
        target: [100, 800],
      },
      {
        unit: 'µg/L',
        code: '2276-4',
        decimals: 0,
        bounds: [1, 20000],
        general: [20, 300],
        target: [100, 800],
      },
    ],
  },
  {
    id: 'transferrinSaturation',
    category: 'blood',
    units: [
      { unit: '%', code: '2502-3', decimals: 0, bounds: [1, 100], general: [20, 50], target: [20, 50] },
    ],
  },
  {
    id: 'whiteBloodCells',
    category: 'blood',
    units: [
      { unit: '×10³/µL', code: '6690-2', decimals: 1, bounds: [0.1, 200], general: [4, 11] },
      { unit: '×10⁹/L', code: '6690-2', decimals: 1, bounds: [0.1, 200], general: [4, 11] },
    ],
  },
  {
    id: 'platelets',
    category: 'blood',
    units: [
      { unit: '×10³/µL', code: '777-3', decimals: 0, bounds: [1, 2000], general: [150, 400] },
      { unit: '×10⁹/L', code: '777-3', decimals: 0, bounds: [1, 2000], general: [150, 400] },
    ],
  },
] as const satisfies readonly CatalogTest[];
