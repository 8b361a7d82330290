import type { StoreSubscription } from '../../domain/entitlement/entitlement';
import {
  createOpenPeriod,
  isOpenPeriod,
  planLapsedPeriodWrites,
  type LapsedPeriod,
} from '../../domain/entitlement/lapsedPeriod';
import { compareStrings } from '../../lib/collections';
import type { Instant } from '../../lib/dates';
import { getNow } from '../clock.service';
import { earliestLapseStartValue, getEntitlement, isLapsed } from '../entitlement.service';
import { isSetupComplete } from '../profile.service';
import type { Runtime } from '../runtime';

function getLatestInstant(first: Instant, ...others: (Instant | undefined)[]): Instant {
  return others.reduce<Instant>((latest, other) => (other && other > latest ? other : latest), first);
}

/** Clamps to the current time, because a refund ends a subscription before its expiry date. */
function getEarliestLapseStart(runtime: Runtime): Instant | undefined {
  const now = getNow(runtime).toISOString();
  const stored = runtime.deviceState.get(earliestLapseStartValue);
  return stored && stored > now ? now : stored;
}

function getCoverageEnd(runtime: Runtime): Instant {
  return getLatestInstant(getEntitlement(runtime).trialEndsAt, getEarliestLapseStart(runtime));
}

function listStoredPeriods(runtime: Runtime): LapsedPeriod[] {
  return runtime.records
    .list('lapsedPeriod')
    .map(({ id, startedAt, endedAt }) => ({ id, startedAt, endedAt }))
    .sort((left, right) => compareStrings(left.startedAt, right.startedAt));
}

/**
 * Returns the periods, oldest first. While lapsed, one has no `endedAt`, even if the store has not answered
 * yet and so no record exists.
 */
export function listLapsedPeriods(runtime: Runtime): LapsedPeriod[] {
  const periods = listStoredPeriods(runtime);
  if (!isLapsed(runtime) || periods.some(isOpenPeriod)) return periods;
  return [...periods, createOpenPeriod(getLatestInstant(getCoverageEnd(runtime), periods.at(-1)?.endedAt))];
}

/** Records the lapses that the store's answer reveals. Records are written first, so a repeat is safe. */
export function updateLapsedPeriods(runtime: Runtime, subscription: StoreSubscription): void {
  if (!isSetupComplete(runtime)) return;
  const now = getNow(runtime).toISOString();
  const periods = listStoredPeriods(runtime);
  const coverageEndsAt = getCoverageEnd(runtime);
  for (const period of planLapsedPeriodWrites({ periods, subscription, coverageEndsAt, now })) {
    runtime.records.save('lapsedPeriod', period);
  }
  runtime.deviceState.set(
    earliestLapseStartValue,
    subscription.isSubscribed
      ? getLatestInstant(now, subscription.expiresAt)
      : getEarliestLapseStart(runtime),
  );
}
