import type { CatalogTest } from './catalogTest';

export const TRANSPLANT_TESTS = [
  {
    id: 'hepatitisBSurfaceAntibody',
    category: 'transplant',
    units: [
      { unit: 'mIU/mL', code: '16935-9', decimals: 0, bounds: [0, 100000], general: [10] },
      { unit: 'IU/L', code: '16935-9', decimals: 0, bounds: [0, 100000], general: [10] },
    ],
  },
  {
    id: 'tacrolimus',
    category: 'transplant',
    units: [
      { unit: 'ng/mL', code: '11253-2', decimals: 1, bounds: [0, 100] },
      { unit: 'µg/L', code: '11253-2', decimals: 1, bounds: [0, 100] },
    ],
  },
] as const satisfies readonly CatalogTest[];
