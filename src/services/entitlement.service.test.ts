import { createTestRuntime, restartRuntime } from '../../test/support/createTestRuntime';
import { PROFILE_ID } from '../domain/profile/profile';
import { assertWritable, getTrialDaysLeft, isLapsed, WriteLockedError } from './entitlement.service';
import { completeSetup, findProfile } from './profile.service';

describe('trial', () => {
  it('does not start before setup', () => {
    const runtime = createTestRuntime({ scenario: 'fresh-install' });
    runtime.ports.clock.setNow('2027-06-01T12:00:00Z');
    expect(getTrialDaysLeft(runtime)).toBe(14);
  });

  it('continues after a restart', () => {
    const runtime = createTestRuntime({ now: '2027-01-01T12:00:00Z' });
    runtime.ports.clock.setNow('2027-01-05T12:00:00Z');
    expect(getTrialDaysLeft(restartRuntime(runtime))).toBe(10);
  });

  it('does not restart with a second setup', () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    runtime.records.delete('profile', PROFILE_ID);
    completeSetup(runtime, { displayName: 'Sam', modality: 'pdManual', units: 'metric' });
    expect(isLapsed(runtime)).toBe(true);
  });

  it('counts from the earlier setup of a restored profile', () => {
    const runtime = createTestRuntime({ now: '2027-01-12T12:00:00Z' });
    runtime.records.save('profile', { ...findProfile(runtime)!, createdAt: '2027-01-02T12:00:00Z' });
    expect(getTrialDaysLeft(runtime)).toBe(4);
  });
});

describe('assertWritable', () => {
  it.each(['trial', 'active'] as const)('returns when the state is %s', (entitlement) => {
    expect(() => assertWritable(createTestRuntime({ entitlement }))).not.toThrow();
  });

  it('throws WriteLockedError when lapsed', () => {
    expect(() => assertWritable(createTestRuntime({ entitlement: 'lapsed' }))).toThrow(WriteLockedError);
  });
});
