import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { getEntitlement } from '../entitlement.service';
import { runReconciler } from '../reconcile/runReconciler';
import { loadPlans, purchasePlan, refreshSubscription, restorePurchases } from './billing.service';
import { billingReconciler } from './billingReconciler';

describe('purchasePlan', () => {
  it('stores the subscription across a restart', async () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    await purchasePlan(runtime, 'monthly');
    expect(getEntitlement(restartRuntime(runtime)).state).toBe('active');
  });

  it.each([
    ['pending', { status: 'pending' }],
    ['cancelled', { status: 'cancelled' }],
    ['declined', { status: 'failed', failure: 'declined' }],
  ] as const)('keeps the state after a %s purchase', async (purchaseOutcome, expectedOutcome) => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    runtime.ports.billing.purchaseOutcome = purchaseOutcome;
    expect(await purchasePlan(runtime, 'monthly')).toEqual(expectedOutcome);
    expect(getEntitlement(runtime).state).toBe('lapsed');
  });

  it('is not reverted by a refresh that started before it', async () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    const purchase = purchasePlan(runtime, 'monthly');
    jest
      .spyOn(runtime.ports.billing, 'getEntitlement')
      .mockReturnValue(purchase.then(() => ({ isSubscribed: false })));
    await refreshSubscription(runtime);
    expect(getEntitlement(runtime).state).toBe('active');
  });
});

describe('restorePurchases', () => {
  it('activates the subscription of the store account', async () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    runtime.ports.billing.isSubscribed = true;
    await restorePurchases(runtime);
    expect(getEntitlement(runtime).state).toBe('active');
  });

  it('returns "nothingToRestore" when the store account has no subscription', async () => {
    expect(await restorePurchases(createTestRuntime())).toEqual({ status: 'nothingToRestore' });
  });
});

describe('loadPlans', () => {
  it('returns the failure "unknown" for an unexpected error', async () => {
    const runtime = createTestRuntime();
    jest.spyOn(runtime.ports.billing, 'getPlans').mockRejectedValue(new TypeError('invalid response'));
    expect(await loadPlans(runtime)).toEqual({ status: 'failed', failure: 'unknown' });
  });
});

describe('billingReconciler', () => {
  it('lapses a subscriber when the store reports no subscription', async () => {
    const runtime = createTestRuntime({ entitlement: 'active' });
    runtime.ports.billing.isSubscribed = false;
    await runReconciler(runtime, billingReconciler);
    expect(getEntitlement(runtime).state).toBe('lapsed');
  });

  it.each(['unreachable', 'refused'] as const)(
    'keeps a subscriber active when the store is %s',
    async (mode) => {
      const runtime = createTestRuntime({ entitlement: 'active' });
      runtime.ports.billing.isSubscribed = false;
      runtime.ports.billing.connection.mode = mode;
      await runReconciler(runtime, billingReconciler);
      expect(getEntitlement(runtime).state).toBe('active');
    },
  );
});
