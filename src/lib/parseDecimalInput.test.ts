import fc from 'fast-check';

import { parseDecimalInput } from './parseDecimalInput';

describe('parseDecimalInput', () => {
  it.each([
    ['72,4', 2, 72.4],
    ['37.8', 2, 37.8],
    ['.5', 2, 0.5],
    [',5', 2, 0.5],
    ['5.', 2, 5],
    ['007', 0, 7],
    [' 1 500 ', 0, 1500],
    ['1,500', 0, 1500],
    ['1.500', 0, 1500],
    ['1,500', 2, 1500],
    ['1,500.25', 2, 1500.25],
    ['1.500,25', 2, 1500.25],
    ['1,000,000', 0, 1_000_000],
    ['0.125', 3, 0.125],
    ['1.125', 3, 1.125],
    ['250.0', 0, 250],
    ['−150', 0, -150],
    ['+200', 0, 200],
    ['-0', 0, 0],
    ['٧٢٫٤', 1, 72.4],
    ['２５０', 0, 250],
  ])('reads %j with %i decimals as %d', (text, maxDecimals, value) => {
    expect(parseDecimalInput(text, maxDecimals, '.')).toEqual({ status: 'valid', value });
  });

  it.each([
    ['  ', 0, 'empty'],
    ['abc', 0, 'invalid'],
    ['-', 0, 'invalid'],
    ['.', 1, 'invalid'],
    ['1e3', 0, 'invalid'],
    ['1.2.3', 2, 'invalid'],
    ['1,50,0', 0, 'invalid'],
    ['1.500', 1, 'ambiguous'],
    ['1,5', 0, 'tooManyDecimals'],
    ['0.125', 2, 'tooManyDecimals'],
  ])('reports %j with %i decimals as %s', (text, maxDecimals, status) => {
    expect(parseDecimalInput(text, maxDecimals, '.')).toEqual({ status });
  });

  it('reads a point before three digits as a thousands separator in a decimal-comma locale', () => {
    expect(parseDecimalInput('1.500', 3, ',')).toEqual({ status: 'valid', value: 1500 });
  });

  it('reads back any value with up to two decimals as each locale formats it', () => {
    const locales = fc.constantFrom<[string, '.' | ',']>(
      ['en-US', '.'],
      ['de-DE', ','],
      ['fr-FR', ','],
      ['de-CH', '.'],
    );
    fc.assert(
      fc.property(fc.integer({ min: -5_000_000, max: 5_000_000 }), locales, (hundredths, [locale, mark]) => {
        const value = hundredths / 100;
        expect(parseDecimalInput(value.toLocaleString(locale), 2, mark)).toEqual({ status: 'valid', value });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
