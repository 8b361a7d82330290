import type { CatalogTest } from './catalogTest';

export const BONE_TESTS = [
  {
    id: 'calcium',
    category: 'bone',
    units: [
      { unit: 'mg/dL', code: '17861-6', decimals: 1, bounds: [3, 20], general: [8.4, 10.2] },
      {
        unit: 'mmol/L',
        code: '2000-8',
        factor: 0.2495,
        decimals: 2,
        bounds: [0.75, 5],
        general: [2.1, 2.55],
      },
    ],
  },
  {
    id: 'calciumCorrected',
    category: 'bone',
    units: [
      { unit: 'mg/dL', code: '46099-8', decimals: 1, bounds: [3, 20], general: [8.4, 10.2] },
      {
        unit: 'mmol/L',
        code: '29265-6',
        factor: 0.2495,
        decimals: 2,
        bounds: [0.75, 5],
        general: [2.1, 2.55],
      },
    ],
  },
  {
    id: 'phosphate',
    category: 'bone',
    units: [
      {
        unit: 'mg/dL',
        code: '2777-1',
        decimals: 1,
        bounds: [0.3, 25],
        general: [2.5, 4.5],
        target: [3.5, 5.5],
      },
      {
        unit: 'mmol/L',
        code: '14879-1',
        factor: 0.3229,
        decimals: 2,
        bounds: [0.1, 8],
        general: [0.8, 1.5],
        target: [1.13, 1.78],
      },
    ],
  },
  {
    id: 'parathyroidHormone',
    category: 'bone',
    units: [
      {
        unit: 'pg/mL',
        code: '2731-8',
        decimals: 0,
        bounds: [1, 6000],
        general: [15, 65],
        target: [130, 585],
      },
      {
        unit: 'pmol/L',
        code: '14866-8',
        factor: 0.106,
        decimals: 1,
        bounds: [0.1, 636],
        general: [1.6, 6.9],
        target: [13.8, 62],
      },
      { unit: 'ng/L', code: '2731-8', decimals: 0, bounds: [1, 6000], general: [15, 65], target: [130, 585] },
    ],
  },
  {
    id: 'alkalinePhosphatase',
    category: 'bone',
    units: [
      { unit: 'U/L', code: '6768-6', decimals: 0, bounds: [5, 5000], general: [30, 130] },
      {
        unit: 'µkat/L',
        code: '6768-6',
        factor: 0.01667,
        decimals: 2,
        bounds: [0.08, 83.35],
        general: [0.5, 2.17],
      },
    ],
  },
  {
    id: 'vitaminD',
    category: 'bone',
    units: [
      { unit: 'ng/mL', code: '62292-8', decimals: 0, bounds: [1, 250], general: [30, 100] },
      { unit: 'nmol/L', code: '68438-1', factor: 2.496, decimals: 0, bounds: [2.5, 625], general: [75, 250] },
    ],
  },
] as const satisfies readonly CatalogTest[];
