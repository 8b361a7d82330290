import { useRef, useState } from 'react';

import { useRuntime } from '../../../contexts/runtime';
import type { PlanId } from '../../../domain/entitlement/plans';
import {
  openSubscriptionManagement,
  purchasePlan,
  restorePurchases,
  type BillingOutcome,
} from '../../../services/billing/billing.service';

type RequestName = 'purchase' | 'restore' | 'manage';

export interface BillingRequest {
  /** The running request, or the last one once it has an `outcome`. */
  name: RequestName | undefined;
  outcome: BillingOutcome | undefined;
  /** The request that is running. */
  busyName: RequestName | undefined;
  startRequest(name: RequestName): void;
}

/** Runs one store request at a time. */
export function useBillingRequest(planId: PlanId): BillingRequest {
  const runtime = useRuntime();
  const [{ name, outcome }, setState] = useState<{ name?: RequestName; outcome?: BillingOutcome }>({});
  /** Set before the next render, so that a double tap cannot start two purchases. */
  const isRunning = useRef(false);

  const requests: Record<RequestName, () => Promise<BillingOutcome>> = {
    purchase: () => purchasePlan(runtime, planId),
    restore: () => restorePurchases(runtime),
    manage: () => openSubscriptionManagement(runtime),
  };

  async function runRequest(requestName: RequestName): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ name: requestName });
    const result = await requests[requestName]();
    isRunning.current = false;
    if (result.status === 'subscribed') runtime.ports.haptics.playLightImpact();
    setState({ name: requestName, outcome: result });
  }

  return {
    name,
    outcome,
    busyName: outcome ? undefined : name,
    startRequest: (requestName) => void runRequest(requestName),
  };
}
