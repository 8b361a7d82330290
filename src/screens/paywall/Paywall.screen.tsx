import { useState, type ReactElement } from 'react';

import { useQuery } from '../../contexts/useQuery';
import type { PlanId } from '../../domain/entitlement/plans';
import { getEntitlement } from '../../services/entitlement.service';
import { EntitlementSummary } from './components/EntitlementSummary';
import { FeatureCards } from './components/FeatureCards';
import { PaywallActions } from './components/PaywallActions';
import { PaywallLayout } from './components/PaywallLayout';
import { PlanPicker } from './components/PlanPicker';
import { RenewalTerms } from './components/RenewalTerms';
import { useBillingRequest } from './hooks/useBillingRequest';
import { usePlans } from './hooks/usePlans';

export function PaywallScreen(): ReactElement {
  const entitlement = useQuery(getEntitlement);
  const { plansState, reloadPlans } = usePlans();
  const [chosenId, setChosenId] = useState<PlanId>('annual');
  const plans = plansState.status === 'loaded' ? plansState.plans : [];
  const selectedPlan = plans.find(({ id }) => id === chosenId) ?? plans[0];
  const request = useBillingRequest(selectedPlan?.id ?? chosenId);
  const isSubscribed = entitlement.state === 'active';

  return (
    <PaywallLayout
      top={
        <>
          <EntitlementSummary entitlement={entitlement} />
          {!isSubscribed && (
            <PlanPicker
              plansState={plansState}
              selectedId={selectedPlan?.id}
              isDisabled={request.busyName === 'purchase'}
              onSelect={setChosenId}
              onRetry={reloadPlans}
            />
          )}
        </>
      }
      actions={<PaywallActions request={request} isSubscribed={isSubscribed} selectedPlan={selectedPlan} />}
      bottom={
        <>
          <FeatureCards />
          <RenewalTerms />
        </>
      }
    />
  );
}
