import { getLabFlag, getLabRange } from './flags';

describe('getLabFlag', () => {
  it.each([
    [3.4, 'low'],
    [3.5, 'inRange'],
    [5, 'inRange'],
    [5.8, 'high'],
  ])('flags %d against 3.5 to 5 as %s', (value, flag) => {
    expect(getLabFlag({ value }, { low: 3.5, high: 5 })).toBe(flag);
  });

  it('gives no flag without a range', () => {
    expect(getLabFlag({ value: 9 }, {})).toBeUndefined();
  });

  it.each([
    ['<', 5, { high: 5 }, 'inRange'],
    ['<', 10, { high: 5 }, undefined],
    ['<', 10, { low: 10 }, 'low'],
    ['<', 4, { low: 3, high: 5 }, undefined],
    ['>', 5, { high: 5 }, 'high'],
    ['>', 4, { low: 3, high: 5 }, undefined],
    ['>', 60, { low: 60 }, 'inRange'],
    ['>', 5, { low: 10 }, undefined],
  ] as const)('flags %s%d against %j as %s', (comparator, value, range, flag) => {
    expect(getLabFlag({ comparator, value }, range)).toBe(flag);
  });
});

describe('getLabRange', () => {
  it.each([
    ['creatinine', 'mg/dL', 'pdManual', {}],
    ['creatinine', 'mg/dL', 'none', { low: 0.6, high: 1.3 }],
    ['hemoglobin', 'g/dL', 'clinicHd', { low: 10, high: 12 }],
    ['hemoglobin', 'g/dL', 'none', { low: 12, high: 17 }],
    ['parathyroidHormone', 'pmol/L', 'homeHd', { low: 13.8, high: 62 }],
    ['ktvSinglePool', '', 'clinicHd', { low: 1.2 }],
    ['ktvSinglePool', '', 'homeHd', {}],
    ['tacrolimus', 'ng/mL', 'none', {}],
  ] as const)('gives %s in "%s" for %s the default %j', (id, unit, modality, range) => {
    expect(getLabRange({ id, name: id, unit, custom: false, usesDefaultRange: true }, modality)).toEqual(
      range,
    );
  });
});
