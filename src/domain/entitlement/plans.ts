/** In display order. */
export const PLAN_IDS = ['annual', 'sixMonth', 'quarterly', 'monthly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

const PLAN_MONTH_COUNTS: Record<PlanId, number> = {
  annual: 12,
  sixMonth: 6,
  quarterly: 3,
  monthly: 1,
};

export interface Plan {
  id: PlanId;
  /** The billed amount as the store formats it. */
  displayPrice: string;
  /** The billed amount in units of `currencyCode`. */
  price: number;
  currencyCode: string;
}

export function calculateMonthlyPrice({ id, price }: Plan): number {
  return price / PLAN_MONTH_COUNTS[id];
}

/** Compares `plan` with the monthly plan, rounding down. Returns 0 when it saves nothing or there is none. */
export function calculateSavingsPercent(plan: Plan, plans: readonly Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (!monthlyPlan) return 0;
  return Math.max(0, Math.floor(100 - (100 * calculateMonthlyPrice(plan)) / monthlyPlan.price));
}
