import { Platform } from 'react-native';

import {
  requireStoreBillingModule,
  type StoreBillingModule,
  type StoreErrorCode,
  type StorePurchase,
} from '../../modules/store-billing';
import type { StoreSubscription } from '../domain/entitlement/entitlement';
import { PLAN_IDS, type Plan, type PlanId } from '../domain/entitlement/plans';
import { DAY_MS } from '../lib/dates';
import {
  BillingError,
  type Billing,
  type BillingFailure,
  type PurchaseResult,
  type RestoreResult,
} from '../ports/Billing';

const QUERY_TIMEOUT_MS = 20_000;
/** A renewal that starts this soon after the previous expiry continues the same subscription. */
const RENEWAL_TOLERANCE_MS = DAY_MS;

const PLAN_SLUGS: Record<PlanId, string> = {
  annual: 'annual',
  sixMonth: 'semiannual',
  quarterly: 'quarterly',
  monthly: 'monthly',
};

const FAILURES = new Map<unknown, BillingFailure>([
  ['ERR_NETWORK', 'unreachable'],
  ['ERR_DECLINED', 'declined'],
  ['ERR_NOT_ALLOWED', 'notAllowed'],
  ['ERR_UNAVAILABLE', 'unavailable'],
] satisfies [StoreErrorCode, BillingFailure][]);

/** The App Store has one product per plan. Google Play has one product with a base plan per plan. */
function getStoreIds(planId: PlanId): { productId: string; basePlanId?: string } {
  return Platform.OS === 'ios'
    ? { productId: `app.renday.tracker.${PLAN_SLUGS[planId]}` }
    : { productId: 'app.renday.tracker.subscription', basePlanId: PLAN_SLUGS[planId] };
}

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

function throwBillingError(error: unknown): never {
  if (error instanceof BillingError) throw error;
  throw new BillingError(FAILURES.get(getErrorCode(error)) ?? 'unknown', { cause: error });
}

function handleSheetError(error: unknown): { status: 'cancelled' } {
  return getErrorCode(error) === 'ERR_CANCELLED' ? { status: 'cancelled' } : throwBillingError(error);
}

/** Only for a request with no sheet, since the patient can keep a sheet open for any duration. */
function awaitQuery<Value>(query: Promise<Value>): Promise<Value> {
  return new Promise<Value>((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('unreachable')), QUERY_TIMEOUT_MS);
    query.then(resolve, reject).finally(() => clearTimeout(timer));
  }).catch(throwBillingError);
}

/** iOS reports each renewal as a purchase, so the start is that of the earliest contiguous one. */
function toSubscription(purchases: readonly StorePurchase[]): StoreSubscription {
  const newestFirst = [...purchases].sort((left, right) => right.purchasedAtMs - left.purchasedAtMs);
  const active = newestFirst.find(({ state }) => state === 'active');
  if (!active) return { isSubscribed: false };

  let startMs = active.purchasedAtMs;
  for (const { purchasedAtMs, expiresAtMs } of newestFirst) {
    const isContiguous = expiresAtMs !== undefined && expiresAtMs + RENEWAL_TOLERANCE_MS >= startMs;
    if (isContiguous) startMs = Math.min(startMs, purchasedAtMs);
  }
  return {
    isSubscribed: true,
    startedAt: new Date(startMs).toISOString(),
    expiresAt: active.expiresAtMs === undefined ? undefined : new Date(active.expiresAtMs).toISOString(),
  };
}

export class StoreBilling implements Billing {
  constructor(private readonly store: StoreBillingModule = requireStoreBillingModule()) {}

  async getPlans(): Promise<Plan[]> {
    const productIds = new Set(PLAN_IDS.map((id) => getStoreIds(id).productId));
    const products = await awaitQuery(this.store.getProducts([...productIds]));
    const plans = PLAN_IDS.flatMap((id) => {
      const { productId, basePlanId } = getStoreIds(id);
      return products
        .filter((product) => product.productId === productId && product.basePlanId === basePlanId)
        .map(({ displayPrice, price, currencyCode }) => ({ id, displayPrice, price, currencyCode }));
    });
    if (plans.length === 0) throw new BillingError('unavailable');
    return plans;
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    const { productId, basePlanId = null } = getStoreIds(planId);
    try {
      if ((await this.store.purchase(productId, basePlanId)) === 'pending') return { status: 'pending' };
    } catch (error) {
      return handleSheetError(error);
    }
    const subscription = await this.readCachedSubscription();
    return subscription.isSubscribed ? { status: 'purchased', subscription } : { status: 'pending' };
  }

  async restore(): Promise<RestoreResult> {
    try {
      await this.store.syncPurchases();
    } catch (error) {
      return handleSheetError(error);
    }
    return { status: 'answered', subscription: await this.getEntitlement() };
  }

  async getEntitlement(): Promise<StoreSubscription> {
    const subscription = await this.readCachedSubscription();
    if (subscription.isSubscribed) return subscription;
    // Offline, the store's cache misses a renewal and reports no error. A product request rejects instead.
    await this.getPlans();
    return this.readCachedSubscription();
  }

  openSubscriptionManagement(): Promise<void> {
    return this.store.openSubscriptionManagement().catch(throwBillingError);
  }

  addTransactionListener(listener: () => void): () => void {
    const subscription = this.store.addListener('onTransaction', listener);
    return () => subscription.remove();
  }

  private async readCachedSubscription(): Promise<StoreSubscription> {
    return toSubscription(await awaitQuery(this.store.getPurchases()));
  }
}
