import { findUnusualReason } from './unusualVitals';

describe('findUnusualReason', () => {
  it.each([
    ['systolic', 89, 'low'],
    ['systolic', 90, undefined],
    ['systolic', 179, undefined],
    ['systolic', 180, 'high'],
    ['pulse', 44, 'low'],
    ['pulse', 45, undefined],
    ['pulse', 130, undefined],
    ['pulse', 131, 'high'],
    ['weightKg', 77, undefined],
    ['weightKg', 77.1, 'farFromLastWeight'],
  ] as const)('maps %s %d to %s when the last weight is 70 kg', (name, value, expectedReason) => {
    expect(findUnusualReason(name, value, 70)).toBe(expectedReason);
  });
});
