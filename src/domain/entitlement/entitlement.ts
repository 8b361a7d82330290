import { z } from 'zod';

import { DAY_MS, type Instant } from '../../lib/dates';
import { instantSchema } from '../record';

export const TRIAL_DAY_COUNT = 14;

/** What the app store last reported. */
export const storeSubscriptionSchema = z.object({
  isSubscribed: z.boolean(),
  /** The start of the current uninterrupted subscription. */
  startedAt: instantSchema.optional(),
  /** Absent on Android, where only a server can read it. */
  expiresAt: instantSchema.optional(),
});

export type StoreSubscription = z.infer<typeof storeSubscriptionSchema>;

export interface Entitlement {
  state: 'trial' | 'active' | 'lapsed';
  trialEndsAt: Instant;
  expiresAt?: Instant;
}

function getTrialEndMs(trialStartedAt: Instant): number {
  return Date.parse(trialStartedAt) + TRIAL_DAY_COUNT * DAY_MS;
}

/**
 * `subscription.isSubscribed` decides, not `expiresAt`: the date is in the past during a billing grace
 * period and while the store is unreachable.
 */
export function resolveEntitlementState(
  trialStartedAt: Instant,
  subscription: StoreSubscription,
  now: Date,
): Entitlement['state'] {
  if (subscription.isSubscribed) return 'active';
  return now.getTime() < getTrialEndMs(trialStartedAt) ? 'trial' : 'lapsed';
}

export function resolveEntitlement(
  trialStartedAt: Instant,
  subscription: StoreSubscription,
  now: Date,
): Entitlement {
  return {
    state: resolveEntitlementState(trialStartedAt, subscription, now),
    trialEndsAt: new Date(getTrialEndMs(trialStartedAt)).toISOString(),
    expiresAt: subscription.expiresAt,
  };
}

export function countTrialDaysLeft({ trialEndsAt }: Entitlement, now: Date): number {
  const dayCount = Math.ceil((Date.parse(trialEndsAt) - now.getTime()) / DAY_MS);
  return Math.min(TRIAL_DAY_COUNT, Math.max(0, dayCount));
}
