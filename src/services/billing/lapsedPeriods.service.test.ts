import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { findProfile } from '../profile.service';
import { runReconciler } from '../reconcile/runReconciler';
import { billingReconciler } from './billingReconciler';
import { listLapsedPeriods } from './lapsedPeriods.service';

const SETUP = '2027-01-01T12:00:00.000Z';
const TRIAL_END = '2027-01-15T12:00:00.000Z';
const FEBRUARY = '2027-02-01T12:00:00.000Z';
const MARCH = '2027-03-01T12:00:00.000Z';
const APRIL = '2027-04-01T12:00:00.000Z';
const MAY = '2027-05-01T12:00:00.000Z';

async function openApp(runtime: TestRuntime, now: string) {
  runtime.ports.clock.setNow(now);
  await runReconciler(runtime, billingReconciler);
}

function subscribe({ ports }: TestRuntime, startedAt: string, expiresAt?: string) {
  Object.assign(ports.billing, { isSubscribed: true, startedAt, expiresAt });
}

function listRanges(runtime: TestRuntime) {
  return listLapsedPeriods(runtime).map(({ startedAt, endedAt }) => [startedAt, endedAt]);
}

describe('after a trial', () => {
  let runtime: TestRuntime;
  beforeEach(() => {
    runtime = createTestRuntime({ now: SETUP });
  });

  it('has no period during the trial', async () => {
    await openApp(runtime, '2027-01-10T12:00:00Z');
    expect(listRanges(runtime)).toEqual([]);
  });

  it('lists an open period before the store has answered', () => {
    runtime.ports.clock.setNow(FEBRUARY);
    expect(listRanges(runtime)).toEqual([[TRIAL_END, undefined]]);
  });

  it('stores one open period from the end of the trial', async () => {
    await openApp(runtime, FEBRUARY);
    await openApp(runtime, MARCH);
    expect(runtime.records.list('lapsedPeriod')).toMatchObject([{ startedAt: TRIAL_END }]);
  });

  it('closes the period at the start of the subscription', async () => {
    await openApp(runtime, FEBRUARY);
    subscribe(runtime, MARCH);
    await openApp(runtime, APRIL);
    expect(listRanges(runtime)).toEqual([[TRIAL_END, MARCH]]);
  });

  it('stores a lapse during which the app was never opened', async () => {
    subscribe(runtime, MARCH);
    await openApp(runtime, APRIL);
    expect(listRanges(runtime)).toEqual([[TRIAL_END, MARCH]]);
  });

  it('has no period when the subscription started during the trial', async () => {
    subscribe(runtime, '2027-01-10T12:00:00.000Z');
    await openApp(runtime, APRIL);
    expect(listRanges(runtime)).toEqual([]);
  });

  it('stores the period on the next run after a failed write', async () => {
    subscribe(runtime, MARCH);
    runtime.ports.keyValueStore.remainingWriteCount = 1;
    await openApp(runtime, APRIL);
    runtime.ports.keyValueStore.remainingWriteCount = Infinity;
    await openApp(runtime, MAY);
    expect(listRanges(runtime)).toEqual([[TRIAL_END, MARCH]]);
  });
});

describe('after a subscription', () => {
  async function createSubscriber(expiresAt?: string) {
    const runtime = createTestRuntime({ now: SETUP });
    subscribe(runtime, SETUP, expiresAt);
    await openApp(runtime, FEBRUARY);
    return runtime;
  }

  it.each([
    ['at the expiry date', MARCH, MARCH],
    ['at the last confirmation when the store gives no expiry date', undefined, FEBRUARY],
    ['at the last confirmation during a grace period', TRIAL_END, FEBRUARY],
    ['now when a refund precedes the expiry date', MAY, APRIL],
  ])('starts the period %s', async (_title, expiresAt, expectedStart) => {
    const runtime = await createSubscriber(expiresAt);
    runtime.ports.billing.isSubscribed = false;
    await openApp(runtime, APRIL);
    expect(listRanges(runtime)).toEqual([[expectedStart, undefined]]);
  });

  it('has no period when the subscription renewed while the app was closed', async () => {
    const runtime = await createSubscriber(MARCH);
    subscribe(runtime, SETUP, MAY);
    await openApp(runtime, APRIL);
    expect(listRanges(runtime)).toEqual([]);
  });

  it('stores a gap between two subscriptions during which the app was never opened', async () => {
    const runtime = await createSubscriber(MARCH);
    subscribe(runtime, APRIL);
    await openApp(runtime, MAY);
    expect(listRanges(runtime)).toEqual([[MARCH, APRIL]]);
  });

  it('closes the period now when a recovered subscription keeps its original start', async () => {
    const runtime = await createSubscriber(MARCH);
    runtime.ports.billing.isSubscribed = false;
    await openApp(runtime, APRIL);
    subscribe(runtime, SETUP);
    await openApp(runtime, MAY);
    expect(listRanges(runtime)).toEqual([[MARCH, MAY]]);
  });
});

describe('on a new phone with restored records', () => {
  function createNewPhone() {
    const profile = findProfile(createTestRuntime({ now: SETUP }))!;
    const runtime = createTestRuntime({ scenario: 'fresh-install', now: APRIL });
    runtime.records.save('profile', profile);
    return runtime;
  }

  it('stores no period before the store has answered', async () => {
    const runtime = createNewPhone();
    runtime.ports.billing.connection.mode = 'unreachable';
    await openApp(runtime, APRIL);
    expect(runtime.records.list('lapsedPeriod')).toEqual([]);
  });

  it('has no period for a subscriber', async () => {
    const runtime = createNewPhone();
    subscribe(runtime, MARCH);
    await openApp(runtime, APRIL);
    expect(listRanges(runtime)).toEqual([]);
  });

  it('does not extend a period over the restored history', async () => {
    const runtime = createNewPhone();
    await openApp(runtime, APRIL);
    expect(listRanges(runtime)).toEqual([[APRIL, undefined]]);
  });

  it('closes a restored open period', async () => {
    const runtime = createNewPhone();
    runtime.records.save('lapsedPeriod', { id: TRIAL_END, startedAt: TRIAL_END });
    subscribe(runtime, MARCH);
    await openApp(runtime, APRIL);
    expect(listRanges(runtime)).toEqual([[TRIAL_END, MARCH]]);
  });
});

it('stores no period before setup', async () => {
  const runtime = createTestRuntime({ scenario: 'fresh-install', now: SETUP });
  await openApp(runtime, APRIL);
  expect(runtime.records.list('lapsedPeriod')).toEqual([]);
});
