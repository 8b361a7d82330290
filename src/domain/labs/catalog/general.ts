import type { CatalogTest } from './catalogTest';

export const GENERAL_TESTS = [
  {
    id: 'albumin',
    category: 'general',
    units: [
      { unit: 'g/dL', code: '1751-7', decimals: 1, bounds: [0.5, 7], general: [3.5, 5] },
      { unit: 'g/L', code: '1751-7', factor: 10, decimals: 0, bounds: [5, 70], general: [35, 50] },
    ],
  },
  {
    id: 'cReactiveProtein',
    category: 'general',
    units: [
      { unit: 'mg/dL', code: '1988-5', decimals: 2, bounds: [0, 70], general: [undefined, 0.5] },
      { unit: 'mg/L', code: '1988-5', factor: 10, decimals: 1, bounds: [0, 700], general: [undefined, 5] },
    ],
  },
  {
    id: 'glucose',
    category: 'general',
    isUnflaggedOnDialysis: true,
    units: [
      { unit: 'mg/dL', code: '2345-7', decimals: 0, bounds: [10, 1500], general: [70, 99] },
      {
        unit: 'mmol/L',
        code: '14749-6',
        factor: 0.05551,
        decimals: 1,
        bounds: [0.6, 83],
        general: [3.9, 5.5],
      },
    ],
  },
  {
    id: 'hemoglobinA1c',
    category: 'general',
    isUnflaggedOnDialysis: true,
    units: [
      { unit: '%', code: '4548-4', decimals: 1, bounds: [3, 20], general: [4, 5.6] },
      {
        unit: 'mmol/mol',
        code: '59261-8',
        factor: 10.9314,
        offset: -23.5243,
        decimals: 0,
        bounds: [9, 195],
        general: [20, 38],
      },
    ],
  },
  {
    id: 'totalCholesterol',
    category: 'general',
    units: [
      { unit: 'mg/dL', code: '2093-3', decimals: 0, bounds: [20, 1000], general: [undefined, 200] },
      {
        unit: 'mmol/L',
        code: '14647-2',
        factor: 0.02586,
        decimals: 1,
        bounds: [0.5, 26],
        general: [undefined, 5.2],
      },
    ],
  },
] as const satisfies readonly CatalogTest[];
