import { createTestRuntime } from '../../test/support/createTestRuntime';
import { setTimeZone } from '../../test/support/timeZone';
import { FLUID_OUNCES } from '../lib/measures';
import { WriteLockedError } from './entitlement.service';
import { addFluidEntry, getFluidToday, listFluidDays, listRecentFluidDays } from './fluid.service';
import { getFluidLimitOn, updateProfile } from './profile.service';

function logDrinksAt(...times: string[]) {
  const runtime = createTestRuntime({ entitlement: 'active' });
  for (const time of times) {
    runtime.ports.clock.setNow(time);
    addFluidEntry(runtime, 100);
  }
  return runtime;
}

describe('addFluidEntry', () => {
  it('logs past the limit', () => {
    const runtime = createTestRuntime();
    addFluidEntry(runtime, 1500);
    addFluidEntry(runtime, 250);
    expect(getFluidToday(runtime)).toMatchObject({ totalMl: 1750, limitMl: 1500 });
  });

  it('is refused while lapsed', () => {
    expect(() => addFluidEntry(createTestRuntime({ entitlement: 'lapsed' }), 100)).toThrow(WriteLockedError);
  });
});

describe('getFluidToday', () => {
  it('counts all 25 hours of the day on which daylight saving ends', () => {
    const runtime = logDrinksAt('2027-11-06T23:59-04:00', '2027-11-07T00:00-04:00', '2027-11-07T23:59-05:00');
    expect(getFluidToday(runtime).totalMl).toBe(200);
  });

  it.each([
    [4, 8],
    [16, 2],
  ])('totals %i drinks of %i fl oz as exactly 32 fl oz', (drinkCount, ounces) => {
    const runtime = createTestRuntime({ units: 'imperial' });
    for (let index = 0; index < drinkCount; index += 1) addFluidEntry(runtime, FLUID_OUNCES.toStored(ounces));
    expect(getFluidToday(runtime).totalMl).toBe(FLUID_OUNCES.toStored(32));
  });

  it('follows midnight in the new time zone after travel', () => {
    const runtime = logDrinksAt('2027-01-12T01:00-05:00', '2027-01-12T12:00-05:00');
    setTimeZone('America/Los_Angeles');
    expect(getFluidToday(runtime).totalMl).toBe(100);
  });
});

describe('listFluidDays', () => {
  it('includes both ends of the range and omits days with no entries', () => {
    const runtime = logDrinksAt('2027-01-01T00:00-05:00', '2027-01-10T23:59-05:00', '2027-01-11T00:00-05:00');
    const days = listFluidDays(runtime, { start: '2027-01-01', end: '2027-01-10' });
    expect(days.map(({ date }) => date)).toEqual(['2027-01-01', '2027-01-10']);
  });
});

describe('listRecentFluidDays', () => {
  it('returns whole days across a long gap', () => {
    const runtime = logDrinksAt(
      '2025-01-01T09:00Z',
      '2026-03-01T14:00Z',
      '2026-03-01T15:00Z',
      '2027-01-12T14:00Z',
    );
    expect(listRecentFluidDays(runtime, 2).map(({ totalMl }) => totalMl)).toEqual([100, 200]);
  });
});

describe('getFluidLimitOn', () => {
  it('returns the limit that was in force on each day', () => {
    const runtime = createTestRuntime();
    updateProfile(runtime, { fluidLimitMl: 1100 });
    updateProfile(runtime, { fluidLimitMl: 1200 });
    runtime.ports.clock.setNow('2027-01-14T12:00-05:00');
    updateProfile(runtime, { fluidLimitMl: 1000 });
    const dates = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14'];
    expect(dates.map((date) => getFluidLimitOn(runtime, date))).toEqual([1500, 1200, 1200, 1000]);
  });

  it('treats 0 as no limit', () => {
    const runtime = createTestRuntime();
    updateProfile(runtime, { fluidLimitMl: 0 });
    expect(getFluidLimitOn(runtime, '2027-01-12')).toBeUndefined();
  });
});
