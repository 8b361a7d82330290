import {
  countTrialDaysLeft,
  resolveEntitlement,
  resolveEntitlementState,
  storeSubscriptionSchema,
  type Entitlement,
} from '../domain/entitlement/entitlement';
import { PROFILE_ID } from '../domain/profile/profile';
import { instantSchema } from '../domain/record';
import type { Instant } from '../lib/dates';
import { defineDeviceValue } from '../storage/DeviceState';
import { getNow } from './clock.service';
import type { Runtime } from './runtime';

export const trialStartValue = defineDeviceValue('trialStartedAt', instantSchema.optional(), undefined);

export const storeSubscriptionValue = defineDeviceValue('storeSubscription', storeSubscriptionSchema, {
  isSubscribed: false,
});

/**
 * The earliest possible start of a lapse: the end of the last confirmed subscription, or this installation's
 * setup. A new phone therefore never reports the restored history as lapsed.
 */
export const earliestLapseStartValue = defineDeviceValue(
  'earliestLapseStart',
  instantSchema.optional(),
  undefined,
);

export class WriteLockedError extends Error {
  constructor() {
    super('write refused: entitlement.state is lapsed');
  }
}

/** The earliest known setup, or the current time before any setup. */
function getTrialStart(runtime: Runtime): Instant {
  const deviceStart = runtime.deviceState.get(trialStartValue) ?? getNow(runtime).toISOString();
  const profileStart = runtime.records.get('profile', PROFILE_ID)?.createdAt ?? deviceStart;
  return deviceStart < profileStart ? deviceStart : profileStart;
}

/** Stores the trial start on the device, where erasing or restoring records cannot reset it. */
export function persistTrialStart(runtime: Runtime): void {
  const { deviceState } = runtime;
  deviceState.set(trialStartValue, getTrialStart(runtime));
  if (!deviceState.get(earliestLapseStartValue)) {
    deviceState.set(earliestLapseStartValue, getNow(runtime).toISOString());
  }
}

export function getEntitlement(runtime: Runtime): Entitlement {
  const subscription = runtime.deviceState.get(storeSubscriptionValue);
  return resolveEntitlement(getTrialStart(runtime), subscription, getNow(runtime));
}

/** Returns `undefined` outside the trial. */
export function getTrialDaysLeft(runtime: Runtime): number | undefined {
  const entitlement = getEntitlement(runtime);
  return entitlement.state === 'trial' ? countTrialDaysLeft(entitlement, getNow(runtime)) : undefined;
}

export function isLapsed(runtime: Runtime): boolean {
  const subscription = runtime.deviceState.get(storeSubscriptionValue);
  return resolveEntitlementState(getTrialStart(runtime), subscription, getNow(runtime)) === 'lapsed';
}

/** The single write check. Every edit that the patient makes passes through it. */
export function assertWritable(runtime: Runtime): void {
  if (isLapsed(runtime)) throw new WriteLockedError();
}
