import { z } from 'zod';

import type { Instant } from '../../lib/dates';
import { instantSchema, recordSchema } from '../record';
import type { StoreSubscription } from './entitlement';

/** A time without a trial or a subscription. `endedAt` is exclusive, and absent while the lapse lasts. */
export const lapsedPeriodSchema = recordSchema.extend({
  startedAt: instantSchema,
  endedAt: instantSchema.optional(),
});

export type LapsedPeriod = Pick<z.infer<typeof lapsedPeriodSchema>, 'id' | 'startedAt' | 'endedAt'>;

/** The id is the start, so that a repeated write and a second device produce the same record. */
export function createOpenPeriod(startedAt: Instant): LapsedPeriod {
  return { id: startedAt, startedAt };
}

export function isOpenPeriod({ endedAt }: LapsedPeriod): boolean {
  return endedAt === undefined;
}

interface LapseFacts {
  periods: readonly LapsedPeriod[];
  /** The store's answer at `now`. */
  subscription: StoreSubscription;
  /** The end of the trial or of the last known subscription, whichever is later. */
  coverageEndsAt: Instant;
  now: Instant;
}

function closePeriod(period: LapsedPeriod, { subscription, now }: LapseFacts): LapsedPeriod {
  // A subscription that recovers from a failed payment keeps its original `startedAt`.
  const { startedAt = now } = subscription;
  const isWithinPeriod = period.startedAt < startedAt && startedAt < now;
  return { ...period, endedAt: isWithinPeriod ? startedAt : now };
}

/** Returns the periods to create or update after the store has answered. */
export function planLapsedPeriodWrites(facts: LapseFacts): LapsedPeriod[] {
  const { periods, subscription, coverageEndsAt, now } = facts;
  const openPeriods = periods.filter(isOpenPeriod);
  if (openPeriods.length > 0) {
    return subscription.isSubscribed ? openPeriods.map((period) => closePeriod(period, facts)) : [];
  }

  const period = createOpenPeriod(coverageEndsAt);
  if (now < coverageEndsAt || periods.some(({ id }) => id === period.id)) return [];
  if (!subscription.isSubscribed) return [period];

  const hasUnobservedLapse = subscription.startedAt !== undefined && subscription.startedAt > coverageEndsAt;
  return hasUnobservedLapse ? [closePeriod(period, facts)] : [];
}
