import { calculateSavingsPercent, type Plan, type PlanId } from './plans';

function createPlan(id: PlanId, price: number): Plan {
  return { id, price, displayPrice: `$${price}`, currencyCode: 'USD' };
}

describe('calculateSavingsPercent', () => {
  const monthlyPlan = createPlan('monthly', 4.99);

  it('rounds down', () => {
    expect(calculateSavingsPercent(createPlan('sixMonth', 23.99), [monthlyPlan])).toBe(19);
  });

  it('returns 0 for a plan that costs more than paying monthly', () => {
    expect(calculateSavingsPercent(createPlan('quarterly', 20), [monthlyPlan])).toBe(0);
  });

  it('returns 0 when the store has no monthly plan', () => {
    expect(calculateSavingsPercent(createPlan('annual', 39.99), [])).toBe(0);
  });
});
