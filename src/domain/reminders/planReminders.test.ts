import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../../lib/dates';
import { planReminders } from './planReminders';
import type { Reminder, ReminderWindow } from './reminder';

const NOW = new Date('2027-01-12T12:00:00Z');
const TEXT = { title: 'Title', body: 'Body' };

function createReminders(offsetsMs: number[]): Reminder[] {
  return offsetsMs.map((offsetMs, index) => ({
    id: `reminder-${index}`,
    kind: 'dose',
    at: new Date(NOW.getTime() + offsetMs).toISOString(),
    link: '/',
    detailedText: TEXT,
  }));
}

function createPlan(reminders: Reminder[], maxCount = 60) {
  const listReminders = jest.fn(({ from, to }: ReminderWindow) =>
    reminders.filter(({ at }) => new Date(at) >= from && new Date(at) < to),
  );
  return { ...planReminders({ now: NOW, maxCount, listReminders }), listReminders };
}

const createOffsets = (count: number, intervalMs: number) =>
  Array.from({ length: count }, (_, index) => (index + 1) * intervalMs);

describe('planReminders', () => {
  it('orders reminders by time', () => {
    const [later, earlier] = createReminders([2 * HOUR_MS, HOUR_MS]);
    expect(createPlan([later!, earlier!]).reminders).toEqual([earlier, later]);
  });

  it('omits a reminder whose time is not in the future', () => {
    expect(createPlan(createReminders([-HOUR_MS, 0])).reminders).toEqual([]);
  });

  it('is not truncated when the reminders exactly fill maxCount', () => {
    expect(createPlan(createReminders(createOffsets(60, HOUR_MS))).isTruncated).toBe(false);
  });

  it('includes a reminder 10 months away when there is room', () => {
    expect(createPlan(createReminders([DAY_MS, 305 * DAY_MS])).reminders).toHaveLength(2);
  });

  it('is truncated when a sparse schedule continues past the horizon', () => {
    expect(createPlan(createReminders(createOffsets(50, 28 * DAY_MS))).isTruncated).toBe(true);
  });

  it('stops reading once a dense schedule fills the plan', () => {
    const { listReminders } = createPlan(createReminders(createOffsets(1000, HOUR_MS)));
    expect(listReminders).toHaveBeenCalledTimes(1);
  });

  it('omits together the reminders that share the instant at the limit', () => {
    expect(createPlan(createReminders([HOUR_MS, DAY_MS, DAY_MS]), 2).reminders).toHaveLength(1);
  });

  it('fills the plan when more than maxCount reminders share the first instant', () => {
    expect(createPlan(createReminders([HOUR_MS, HOUR_MS, HOUR_MS]), 2).reminders).toHaveLength(2);
  });

  describe('for any reminders', () => {
    function assertForAnyPlan(check: (all: Reminder[], plan: ReturnType<typeof createPlan>) => void) {
      const offsets = fc.array(
        fc.integer({ min: 1, max: 700 }).map((dayCount) => dayCount * DAY_MS),
        { maxLength: 200, size: 'max' },
      );
      const property = fc.property(offsets, (offsetsMs) => {
        const reminders = createReminders(offsetsMs);
        check(reminders, createPlan(reminders, 50));
      });
      fc.assert(property, { seed: 20270112 });
    }

    it('stays within maxCount', () => {
      assertForAnyPlan((_, plan) => expect(plan.reminders.length).toBeLessThanOrEqual(50));
    });

    it('includes each reminder up to its last one exactly once', () => {
      assertForAnyPlan((all, plan) => {
        const expected = all.filter(({ at }) => at <= (plan.reminders.at(-1)?.at ?? ''));
        expect(plan.reminders.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
      });
    });

    it('is truncated exactly when it omits a reminder', () => {
      assertForAnyPlan((all, plan) => expect(plan.isTruncated).toBe(plan.reminders.length < all.length));
    });
  });
});
