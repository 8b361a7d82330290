import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckCircle } from '../../../components/CheckCircle';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import type { Plan } from '../../../domain/entitlement/plans';
import { formatBilledPrice, formatPlanDetail } from '../formatPlan';

interface PlanOptionProps {
  plan: Plan;
  savingsPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

/** Both stores require the billed amount to be the most prominent price. */
export function PlanOption({
  plan,
  savingsPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const lineClasses = isStacked ? 'gap-1' : 'flex-row items-center justify-between gap-2';
  const name = t(`paywall.plans.name.${plan.id}`);
  const detail = formatPlanDetail(plan);
  const savings = savingsPercent > 0 ? t('paywall.plans.savings', { percent: savingsPercent }) : undefined;

  return (
    <Touchable
      role="radio"
      label={[name, formatBilledPrice(plan), savings].filter(Boolean).join(', ')}
      accessibilityHint={detail}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      className={cn(
        'min-h-18 flex-row items-center gap-3 rounded-3xl border-2 bg-surface px-3.5 py-3',
        isSelected ? 'border-accent opacity-100' : 'border-transparent',
      )}
    >
      <CheckCircle isChecked={isSelected} />
      <View className="flex-1">
        <View className={lineClasses}>
          <View className="shrink flex-row flex-wrap items-center gap-x-2">
            <Text variant="label">{name}</Text>
            {savings && <StatusPill tone="success" label={savings} />}
          </View>
          <Text variant="heading" className="tabular-nums">
            {plan.displayPrice}
          </Text>
        </View>
        <View className={lineClasses}>
          {!isStacked && (
            <Text variant="secondary" className="shrink">
              {detail}
            </Text>
          )}
          <Text variant="secondary">{t(`paywall.plans.period.${plan.id}`)}</Text>
        </View>
      </View>
    </Touchable>
  );
}
