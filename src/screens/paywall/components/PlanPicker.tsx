import { Spinner } from 'heroui-native/spinner';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useColor } from '../../../components/theme';
import { TRIAL_DAY_COUNT } from '../../../domain/entitlement/entitlement';
import { calculateSavingsPercent, type PlanId } from '../../../domain/entitlement/plans';
import type { PlansState } from '../hooks/usePlans';
import { FailureBanner } from './BillingBanners';
import { PlanOption } from './PlanOption';

function LoadingCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="min-h-86 items-center justify-center">
      <Spinner color={useColor('accent')} aria-hidden />
      <Text role="status" tone="muted" className="text-center">
        {t('paywall.plans.loading')}
      </Text>
    </Card>
  );
}

interface PlanPickerProps {
  plansState: PlansState;
  selectedId: PlanId | undefined;
  isDisabled: boolean;
  onSelect(planId: PlanId): void;
  onRetry(): void;
}

export function PlanPicker({
  plansState,
  selectedId,
  isDisabled,
  onSelect,
  onRetry,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  if (plansState.status === 'loading') return <LoadingCard />;
  if (plansState.status === 'failed') return <FailureBanner failure={plansState.failure} onRetry={onRetry} />;

  const { plans } = plansState;
  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.plans.label')} className="gap-3.5">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingsPercent={calculateSavingsPercent(plan, plans)}
            isSelected={plan.id === selectedId}
            isDisabled={isDisabled}
            onSelect={() => onSelect(plan.id)}
          />
        ))}
      </View>
      <Text variant="secondary" className="px-2 text-center">
        {t('paywall.plans.trialNote', { days: TRIAL_DAY_COUNT })}
      </Text>
    </>
  );
}
