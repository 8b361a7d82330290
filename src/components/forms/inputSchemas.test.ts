import fc from 'fast-check';

import { FAHRENHEIT, FLUID_OUNCES, MILLILITERS, POUNDS } from '../../lib/measures';
import { checkNumberInput, createMeasureInput, createTextInput, formatMeasureInput } from './inputSchemas';

const WEIGHT_RULE = { label: 'Weight', measure: POUNDS, bounds: { min: 20, max: 300 } };
const TEMPERATURE_RULE = { label: 'Temperature', measure: FAHRENHEIT, bounds: { min: 30, max: 45 } };
const DRINK_RULE = { label: 'Amount', measure: FLUID_OUNCES, bounds: { min: 1, max: 3000 } };

describe('createMeasureInput', () => {
  it.each([
    ['lb', WEIGHT_RULE, 441, 6613],
    ['°F', TEMPERATURE_RULE, 860, 1130],
    ['fl oz', DRINK_RULE, 1, 1014],
  ])('reads back any value typed to one decimal in %s', (_unit, rule, min, max) => {
    const input = createMeasureInput(rule);
    fc.assert(
      fc.property(fc.integer({ min, max }), (tenths) => {
        const text = String(tenths / 10);
        expect(formatMeasureInput(input.parse(text), rule.measure)).toBe(text);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('returns the stored value when the text is unchanged', () => {
    expect(createMeasureInput({ ...WEIGHT_RULE, initialValue: 71.4 }).parse('157.4')).toBe(71.4);
  });

  it('gives the bounds in the displayed unit', () => {
    const result = createMeasureInput(WEIGHT_RULE).safeParse('44');
    expect(result.error?.issues[0]?.message).toBe('Weight must be between 44.1 and 661.3 lb.');
  });

  it('names the unit when a volume is typed in liters', () => {
    expect(checkNumberInput('2.4', { label: 'UF removed', unit: 'mL', min: 0, max: 6000 })).toEqual({
      error: 'UF removed must be a whole number of mL.',
    });
  });

  it('ignores the unit after a pasted number', () => {
    expect(createMeasureInput({ ...DRINK_RULE, measure: MILLILITERS }).parse('250 ml')).toBe(250);
  });
});

describe('createTextInput', () => {
  it('keeps emoji and non-Latin text', () => {
    expect(createTextInput('Name').parse(' 王芳 💧 ')).toBe('王芳 💧');
  });

  it('names the length limit', () => {
    const result = createTextInput('Name').safeParse('x'.repeat(201));
    expect(result.error?.issues[0]?.message).toBe('Name is too long. Shorten it to 200 characters.');
  });
});
