import { calculateUfMl, calculateUfRate, calculateWeightLossKg } from './ultrafiltration';

describe('calculateUfMl', () => {
  it.each([
    [2000, 2200, 200],
    [2000, 1850, -150],
    [2000, 2000, 0],
    [2000, undefined, undefined],
    [undefined, 2200, undefined],
    [0, 0, undefined],
  ])('maps fill %s and drain %s to %s', (fillMl, drainMl, expected) => {
    expect(calculateUfMl({ kind: 'pdManual', fillMl, drainMl })).toBe(expected);
  });

  it('returns the machine figure for a cycler', () => {
    expect(calculateUfMl({ kind: 'pdCycler', ufMl: -120 })).toBe(-120);
  });
});

describe('calculateWeightLossKg', () => {
  it('subtracts the post-weight from the pre-weight', () => {
    expect(calculateWeightLossKg({ preWeightKg: 73.5, postWeightKg: 71.4 })).toBeCloseTo(2.1);
  });

  it('returns undefined with no post-weight', () => {
    expect(calculateWeightLossKg({ preWeightKg: 73.5 })).toBeUndefined();
  });
});

describe('calculateUfRate', () => {
  it('returns 14.3 for 3,000 mL in 3 hours at 70 kg', () => {
    expect(calculateUfRate({ ufMl: 3000, durationMin: 180, postWeightKg: 70 })).toBeCloseTo(14.3, 1);
  });

  it('returns undefined with no duration', () => {
    expect(calculateUfRate({ ufMl: 3000, postWeightKg: 70 })).toBeUndefined();
  });
});
