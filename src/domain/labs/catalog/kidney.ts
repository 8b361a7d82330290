import type { CatalogTest } from './catalogTest';

export const KIDNEY_TESTS = [
  {
    id: 'urea',
    category: 'kidney',
    isUnflaggedOnDialysis: true,
    units: [
      { unit: 'mg/dL', code: '3094-0', decimals: 0, bounds: [1, 300], general: [7, 20] },
      {
        unit: 'mmol/L',
        code: '22664-7',
        factor: 0.357,
        decimals: 1,
        bounds: [0.4, 107],
        general: [2.5, 7.1],
      },
      { unit: 'mg/dL (urea)', factor: 2.14, decimals: 0, bounds: [2, 642], general: [15, 43] },
    ],
  },
  {
    id: 'creatinine',
    category: 'kidney',
    isUnflaggedOnDialysis: true,
    units: [
      { unit: 'mg/dL', code: '2160-0', decimals: 2, bounds: [0.1, 40], general: [0.6, 1.3] },
      { unit: 'µmol/L', code: '14682-9', factor: 88.4, decimals: 0, bounds: [9, 3540], general: [53, 115] },
    ],
  },
  {
    id: 'egfr',
    category: 'kidney',
    isUnflaggedOnDialysis: true,
    units: [{ unit: 'mL/min/1.73 m²', code: '98979-8', decimals: 0, bounds: [1, 200], general: [60] }],
  },
  {
    id: 'ktvSinglePool',
    category: 'kidney',
    modalities: ['homeHd', 'clinicHd'],
    assumesThreeSessionsPerWeek: true,
    units: [{ unit: '', code: '70961-8', decimals: 2, bounds: [0.1, 4], target: [1.2] }],
  },
  {
    id: 'ktvStandardWeekly',
    category: 'kidney',
    modalities: ['homeHd', 'clinicHd'],
    units: [{ unit: '', decimals: 2, bounds: [0.3, 8], target: [2.1] }],
  },
  {
    id: 'ktvPeritonealWeekly',
    category: 'kidney',
    modalities: ['pdManual', 'pdCycler'],
    units: [{ unit: '', code: '70960-0', decimals: 2, bounds: [0.2, 8], target: [1.7] }],
  },
  {
    id: 'ureaReductionRatio',
    category: 'kidney',
    modalities: ['homeHd', 'clinicHd'],
    assumesThreeSessionsPerWeek: true,
    units: [{ unit: '%', code: '54456-9', decimals: 0, bounds: [1, 99], target: [65] }],
  },
] as const satisfies readonly CatalogTest[];
