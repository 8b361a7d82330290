import type { StoreSubscription } from '../domain/entitlement/entitlement';
import type { Plan, PlanId } from '../domain/entitlement/plans';

export type BillingFailure = 'unreachable' | 'declined' | 'notAllowed' | 'unavailable' | 'unknown';

export class BillingError extends Error {
  constructor(
    readonly failure: BillingFailure,
    options?: ErrorOptions,
  ) {
    super(`store request failed: ${failure}`, options);
  }
}

/** `pending` awaits a payment or an approval outside the app. */
export type PurchaseResult =
  { status: 'purchased'; subscription: StoreSubscription } | { status: 'pending' | 'cancelled' };

export type RestoreResult = { status: 'answered'; subscription: StoreSubscription } | { status: 'cancelled' };

/** The App Store or Google Play. Each request rejects with a `BillingError`. */
export interface Billing {
  /** Returns at least one plan, in the order of `PLAN_IDS`. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** May ask the patient to sign in, so only a tap calls it. */
  restore(): Promise<RestoreResult>;
  /** Rejects when the store is unreachable, so `isSubscribed: false` is always the store's own answer. */
  getEntitlement(): Promise<StoreSubscription>;
  openSubscriptionManagement(): Promise<void>;
  /** Calls `listener` when the store reports a transaction, until the returned function is called. */
  addTransactionListener(listener: () => void): () => void;
}
