import { resolveFluidLimit } from '../domain/profile/fluidLimit';
import { PROFILE_ID, selectMeasures, type Measures, type Profile } from '../domain/profile/profile';
import type { Draft } from '../domain/record';
import type { CalendarDate } from '../lib/dates';
import { getNow, getToday } from './clock.service';
import { persistTrialStart } from './entitlement.service';
import { saveRecord } from './records.service';
import type { Runtime } from './runtime';

export type SetupAnswers = Pick<
  Profile,
  'displayName' | 'modality' | 'fluidLimitMl' | 'units' | 'keepDrinksInMl'
>;

/** Returns `undefined` until setup is complete. */
export function findProfile(runtime: Runtime): Profile | undefined {
  return runtime.records.get('profile', PROFILE_ID);
}

export function isSetupComplete(runtime: Runtime): boolean {
  return findProfile(runtime) !== undefined;
}

export function getMeasures(runtime: Runtime): Measures {
  return selectMeasures(findProfile(runtime));
}

/** Starts the trial and creates the profile. It skips the write check, so that a lapsed device can be set up. */
export function completeSetup(runtime: Runtime, answers: SetupAnswers): void {
  const now = getNow(runtime).toISOString();
  persistTrialStart(runtime);
  runtime.records.save('profile', { ...answers, id: PROFILE_ID, disclaimerAcceptedAt: now, createdAt: now });
}

/** A changed fluid limit applies from today. The previous limit is kept for earlier days. */
export function updateProfile(runtime: Runtime, changes: Partial<Draft<Profile>>): void {
  const profile = findProfile(runtime);
  if (!profile) throw new Error('updateProfile requires a completed setup');

  const updated = { ...profile, ...changes };
  const today = getToday(runtime);
  if (updated.fluidLimitMl !== profile.fluidLimitMl && !runtime.records.get('pastFluidLimit', today)) {
    saveRecord(runtime, 'pastFluidLimit', {
      id: today,
      changedOn: today,
      fluidLimitMl: profile.fluidLimitMl,
    });
  }
  saveRecord(runtime, 'profile', updated);
}

/** Returns the limit in force on `date`, or `undefined` for no limit. */
export function getFluidLimitOn(runtime: Runtime, date: CalendarDate): number | undefined {
  const pastLimits = runtime.records.list('pastFluidLimit', { from: date, limit: 2 });
  return resolveFluidLimit(date, pastLimits, findProfile(runtime)?.fluidLimitMl);
}
