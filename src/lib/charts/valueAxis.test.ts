import fc from 'fast-check';

import { createValueAxis } from './valueAxis';

const listLabels = (values: number[]) => createValueAxis(values).ticks.map(({ label }) => label);

describe('createValueAxis', () => {
  it.each([
    [
      [0, 950],
      ['0', '500', '1,000'],
    ],
    [
      [3.5, 5.8],
      ['3', '4', '5', '6'],
    ],
    [
      [36.4, 37.1],
      ['36.4', '36.6', '36.8', '37.0', '37.2'],
    ],
    [
      [-480, 950],
      ['−500', '0', '500', '1,000'],
    ],
    [
      [0.1, 0.3],
      ['0.10', '0.15', '0.20', '0.25', '0.30'],
    ],
  ])('labels %j with round values', (values, expectedLabels) => {
    expect(listLabels(values)).toEqual(expectedLabels);
  });

  it('extends above and below equal values', () => {
    expect(listLabels([70, 70])).toEqual(['68', '69', '70', '71', '72']);
  });

  it('spans 0 to 1 when every value is 0', () => {
    expect(listLabels([0, 0])).toEqual(['0', '1']);
  });

  describe('for any values', () => {
    const value = fc.integer({ min: -5_000_000, max: 5_000_000 }).map((integer) => integer / 100);
    const values = fc.array(value, { minLength: 1, maxLength: 4 });

    it('covers every value', () => {
      const property = fc.property(values, fc.integer({ min: 2, max: 6 }), (sample, maxIntervalCount) => {
        const { min, max } = createValueAxis(sample, maxIntervalCount);
        return sample.every((item) => item >= min && item <= max);
      });
      fc.assert(property, { seed: 1, numRuns: 1000 });
    });

    it('repeats no label', () => {
      const property = fc.property(values, (sample) => {
        const labels = listLabels(sample);
        return new Set(labels).size === labels.length;
      });
      fc.assert(property, { seed: 1, numRuns: 1000 });
    });
  });
});
