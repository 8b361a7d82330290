import { countTrialDaysLeft, resolveEntitlement } from './entitlement';

const TRIAL_START = '2027-01-01T12:00:00.000Z';
const UNSUBSCRIBED = { isSubscribed: false };

describe('resolveEntitlement', () => {
  it.each([
    ['2027-01-01T12:00:00.000Z', 'trial'],
    ['2027-01-15T11:59:59.999Z', 'trial'],
    ['2027-01-15T12:00:00.000Z', 'lapsed'],
  ])('at %s with no subscription returns "%s"', (now, expectedState) => {
    expect(resolveEntitlement(TRIAL_START, UNSUBSCRIBED, new Date(now)).state).toBe(expectedState);
  });

  it('returns "active" for a subscription during the trial', () => {
    expect(resolveEntitlement(TRIAL_START, { isSubscribed: true }, new Date(TRIAL_START)).state).toBe(
      'active',
    );
  });

  it('returns "active" for a subscription whose expiresAt has passed', () => {
    const subscription = { isSubscribed: true, expiresAt: '2027-02-01T00:00:00.000Z' };
    expect(resolveEntitlement(TRIAL_START, subscription, new Date('2027-03-01')).state).toBe('active');
  });
});

describe('countTrialDaysLeft', () => {
  it.each([
    ['2026-12-01T12:00:00Z', 14],
    ['2027-01-01T12:01:00Z', 14],
    ['2027-01-15T11:59:00Z', 1],
    ['2027-02-01T12:00:00Z', 0],
  ])('at %s returns %i', (now, expectedDayCount) => {
    const entitlement = resolveEntitlement(TRIAL_START, UNSUBSCRIBED, new Date(now));
    expect(countTrialDaysLeft(entitlement, new Date(now))).toBe(expectedDayCount);
  });
});
