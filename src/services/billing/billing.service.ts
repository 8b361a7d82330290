import type { StoreSubscription } from '../../domain/entitlement/entitlement';
import type { Plan, PlanId } from '../../domain/entitlement/plans';
import { BillingError, type BillingFailure } from '../../ports/Billing';
import { defineSessionValue } from '../../storage/SessionState';
import { storeSubscriptionValue } from '../entitlement.service';
import type { Runtime } from '../runtime';
import { updateLapsedPeriods } from './lapsedPeriods.service';

export type BillingOutcome =
  | { status: 'subscribed' | 'pending' | 'cancelled' | 'nothingToRestore' | 'opened' }
  | { status: 'failed'; failure: BillingFailure };

export type PlansResult = { status: 'loaded'; plans: Plan[] } | { status: 'failed'; failure: BillingFailure };

const answerCountValue = defineSessionValue('storeAnswerCount', 0);

function saveStoreAnswer(runtime: Runtime, subscription: StoreSubscription): void {
  runtime.changes.runBatch(() => {
    runtime.sessionState.set(answerCountValue, runtime.sessionState.get(answerCountValue) + 1);
    runtime.deviceState.set(storeSubscriptionValue, subscription);
    updateLapsedPeriods(runtime, subscription);
  });
}

async function catchFailure<Result>(
  request: () => Promise<Result>,
): Promise<Result | { status: 'failed'; failure: BillingFailure }> {
  try {
    return await request();
  } catch (error) {
    return { status: 'failed', failure: error instanceof BillingError ? error.failure : 'unknown' };
  }
}

/** Rejects, and keeps the cached subscription, when the store does not answer. */
export async function refreshSubscription(runtime: Runtime): Promise<void> {
  const answerCount = runtime.sessionState.get(answerCountValue);
  const subscription = await runtime.ports.billing.getEntitlement();
  // A purchase or a restore that finished during the request has the newer answer.
  if (runtime.sessionState.get(answerCountValue) === answerCount) saveStoreAnswer(runtime, subscription);
}

export function loadPlans(runtime: Runtime): Promise<PlansResult> {
  return catchFailure<PlansResult>(async () => ({
    status: 'loaded',
    plans: await runtime.ports.billing.getPlans(),
  }));
}

export function purchasePlan(runtime: Runtime, planId: PlanId): Promise<BillingOutcome> {
  return catchFailure<BillingOutcome>(async () => {
    const result = await runtime.ports.billing.purchase(planId);
    if (result.status !== 'purchased') return result;
    saveStoreAnswer(runtime, result.subscription);
    return { status: 'subscribed' };
  });
}

export function restorePurchases(runtime: Runtime): Promise<BillingOutcome> {
  return catchFailure<BillingOutcome>(async () => {
    const result = await runtime.ports.billing.restore();
    if (result.status === 'cancelled') return result;
    saveStoreAnswer(runtime, result.subscription);
    return { status: result.subscription.isSubscribed ? 'subscribed' : 'nothingToRestore' };
  });
}

export function openSubscriptionManagement(runtime: Runtime): Promise<BillingOutcome> {
  return catchFailure<BillingOutcome>(async () => {
    await runtime.ports.billing.openSubscriptionManagement();
    return { status: 'opened' };
  });
}
