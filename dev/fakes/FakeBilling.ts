import type { StoreSubscription } from '../../src/domain/entitlement/entitlement';
import { PLAN_IDS, type Plan, type PlanId } from '../../src/domain/entitlement/plans';
import type { Instant } from '../../src/lib/dates';
import { BillingError, type Billing, type PurchaseResult, type RestoreResult } from '../../src/ports/Billing';
import type { Clock } from '../../src/ports/Clock';
import { FakeConnection } from './FakeConnection';

export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'declined'] as const;

const PRICES: Record<PlanId, number> = { annual: 39.99, sixMonth: 23.99, quarterly: 12.99, monthly: 4.99 };
const PURCHASE_DELAY_MS = 200;

export class FakeBilling implements Billing {
  readonly connection = new FakeConnection();
  isSubscribed = false;
  startedAt: Instant | undefined;
  expiresAt: Instant | undefined;
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number] = 'purchased';
  readonly requestedPlanIds: PlanId[] = [];
  managementOpenCount = 0;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly clock: Clock) {}

  async getPlans(): Promise<Plan[]> {
    await this.simulateRequest();
    return PLAN_IDS.map((id) => ({
      id,
      price: PRICES[id],
      displayPrice: `$${PRICES[id]}`,
      currencyCode: 'USD',
    }));
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    this.requestedPlanIds.push(planId);
    await this.simulateRequest();
    await new Promise((resolve) => setTimeout(resolve, PURCHASE_DELAY_MS));
    if (this.purchaseOutcome === 'declined') throw new BillingError('declined');
    if (this.purchaseOutcome !== 'purchased') return { status: this.purchaseOutcome };
    this.confirmPurchase();
    return { status: 'purchased', subscription: this.getSubscription() };
  }

  async restore(): Promise<RestoreResult> {
    return { status: 'answered', subscription: await this.getEntitlement() };
  }

  async getEntitlement(): Promise<StoreSubscription> {
    await this.simulateRequest();
    return this.getSubscription();
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.simulateRequest();
    this.managementOpenCount += 1;
  }

  addTransactionListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Starts a subscription now, as an approved pending purchase or a purchase on another device does. */
  confirmPurchase(): void {
    this.isSubscribed = true;
    this.startedAt = this.clock.getNow().toISOString();
    this.listeners.forEach((listener) => listener());
  }

  private getSubscription(): StoreSubscription {
    const { isSubscribed, startedAt, expiresAt } = this;
    return isSubscribed ? { isSubscribed, startedAt, expiresAt } : { isSubscribed };
  }

  private async simulateRequest(): Promise<void> {
    const outcome = await this.connection.simulateRequest();
    if (outcome !== 'online') throw new BillingError(outcome === 'refused' ? 'notAllowed' : 'unreachable');
  }
}
