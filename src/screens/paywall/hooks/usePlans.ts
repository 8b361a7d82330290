import { useEffect, useState } from 'react';

import { useRuntime } from '../../../contexts/runtime';
import { loadPlans, type PlansResult } from '../../../services/billing/billing.service';
import { watchSubscription } from '../../../services/billing/billingReconciler';

export type PlansState = PlansResult | { status: 'loading' };

/** Loads the plans and keeps the subscription current while mounted. `reloadPlans` repeats both requests. */
export function usePlans(): { plansState: PlansState; reloadPlans(): void } {
  const runtime = useRuntime();
  const [plansState, setPlansState] = useState<PlansState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    void loadPlans(runtime).then(setPlansState);
    return watchSubscription(runtime);
  }, [runtime, attemptCount]);

  function reloadPlans(): void {
    setPlansState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { plansState, reloadPlans };
}
