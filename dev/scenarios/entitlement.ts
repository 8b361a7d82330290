import { TRIAL_DAY_COUNT, type Entitlement } from '../../src/domain/entitlement/entitlement';
import { DAY_MS } from '../../src/lib/dates';
import { storeSubscriptionValue, trialStartValue } from '../../src/services/entitlement.service';
import { findProfile } from '../../src/services/profile.service';
import { getRuntime } from '../../src/services/runtime';
import type { FakePorts } from '../fakes';

export type EntitlementState = Entitlement['state'];

export const ENTITLEMENT_STATES: readonly EntitlementState[] = ['trial', 'active', 'lapsed'];

/** Sets the trial start, the cached subscription and the fake store so that they resolve to `state`. */
export function setEntitlement(ports: FakePorts, state: EntitlementState): void {
  const runtime = getRuntime(ports);
  const trialAgeMs = state === 'trial' ? 0 : TRIAL_DAY_COUNT * DAY_MS;
  const createdAt = new Date(ports.clock.getNow().getTime() - trialAgeMs).toISOString();
  const profile = findProfile(runtime);

  ports.billing.isSubscribed = state === 'active';
  runtime.changes.runBatch(() => {
    runtime.deviceState.set(storeSubscriptionValue, { isSubscribed: state === 'active' });
    runtime.deviceState.set(trialStartValue, createdAt);
    if (profile) runtime.records.save('profile', { ...profile, createdAt });
  });
}
