import { calculateMonthlyPrice, type Plan } from '../../domain/entitlement/plans';
import { t } from '../../i18n';

/** "$39.99 a year" */
export function formatBilledPrice({ id, displayPrice }: Plan): string {
  return t('paywall.plans.billedPrice', { price: displayPrice, period: t(`paywall.plans.period.${id}`) });
}

/** "$3.33 a month" */
export function formatPlanDetail(plan: Plan): string {
  if (plan.id === 'monthly') return t('paywall.plans.shortest');
  const formatter = new Intl.NumberFormat(undefined, { style: 'currency', currency: plan.currencyCode });
  return t('paywall.plans.monthlyPrice', { price: formatter.format(calculateMonthlyPrice(plan)) });
}
