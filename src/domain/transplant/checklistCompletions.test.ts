import { createChecklistItem } from '../../../test/support/createChecklistItem';
import {
  addCompletion,
  checkItem,
  correctCompletion,
  removeCompletion,
  uncheckItem,
} from './checklistCompletions';

const TODAY = '2027-01-12';
const renewed = createChecklistItem({
  doneAt: '2026-06-01',
  earlierDates: ['2025-06-01'],
  validityMonths: 12,
  centerHasResult: true,
  bookedOn: '2027-01-21',
});

describe('addCompletion', () => {
  it('keeps the earlier dates, newest first', () => {
    expect(addCompletion(renewed, TODAY)).toMatchObject({
      doneAt: TODAY,
      earlierDates: ['2026-06-01', '2025-06-01'],
    });
  });

  it('clears the booking and centerHasResult on a renewal', () => {
    expect(addCompletion(renewed, TODAY)).toMatchObject({ bookedOn: undefined, centerHasResult: false });
  });

  it('adds a date before doneAt to the history only', () => {
    expect(addCompletion(renewed, '2025-12-01')).toEqual({
      ...renewed,
      earlierDates: ['2025-12-01', '2025-06-01'],
    });
  });

  it('changes nothing when the date is already recorded', () => {
    expect(addCompletion(renewed, '2026-06-01')).toEqual(renewed);
  });

  it('makes an item that was not needed apply again', () => {
    expect(addCompletion(createChecklistItem({ isNotNeeded: true }), TODAY).isNotNeeded).toBe(false);
  });
});

describe('correctCompletion', () => {
  it('replaces doneAt and keeps the other fields', () => {
    expect(correctCompletion(renewed, '2026-06-01', '2026-05-20')).toEqual({
      ...renewed,
      doneAt: '2026-05-20',
    });
  });

  it('makes the newest date doneAt', () => {
    expect(correctCompletion(renewed, '2025-06-01', '2026-12-01')).toMatchObject({
      doneAt: '2026-12-01',
      earlierDates: ['2026-06-01'],
    });
  });

  it('does not complete an item that is not done', () => {
    const item = createChecklistItem({ earlierDates: ['2025-06-01'] });
    expect(correctCompletion(item, '2025-06-01', '2025-07-01')).toEqual({
      ...item,
      earlierDates: ['2025-07-01'],
    });
  });
});

describe('removeCompletion', () => {
  it('falls back to the previous date when doneAt is removed', () => {
    expect(removeCompletion(renewed, '2026-06-01')).toMatchObject({ doneAt: '2025-06-01', earlierDates: [] });
  });

  it('leaves the item not done when its only date is removed', () => {
    expect(removeCompletion(createChecklistItem({ doneAt: TODAY }), TODAY).done).toBe(false);
  });
});

describe('uncheckItem', () => {
  it('moves doneAt to the history', () => {
    expect(uncheckItem(renewed, TODAY)).toMatchObject({
      done: false,
      earlierDates: ['2026-06-01', '2025-06-01'],
    });
  });

  it('discards a completion dated today', () => {
    expect(uncheckItem(createChecklistItem({ doneAt: TODAY }), TODAY)).toEqual(createChecklistItem());
  });

  it('returns an item that was renewed today to its expired date', () => {
    const expired = createChecklistItem({ doneAt: '2025-06-01', validityMonths: 12 });
    expect(uncheckItem(addCompletion(expired, TODAY), TODAY)).toEqual(expired);
  });
});

describe('checkItem', () => {
  it('completes a new item today', () => {
    expect(checkItem(createChecklistItem(), TODAY).doneAt).toBe(TODAY);
  });

  it('restores the dates of an item that was unchecked', () => {
    expect(checkItem(uncheckItem(renewed, TODAY), TODAY)).toMatchObject({
      doneAt: renewed.doneAt,
      earlierDates: renewed.earlierDates,
    });
  });

  it('renews an expired item today', () => {
    const expired = createChecklistItem({ doneAt: '2025-06-01', validityMonths: 12 });
    expect(checkItem(expired, TODAY).doneAt).toBe(TODAY);
  });

  it('completes an unchecked item today once its booked date has arrived', () => {
    expect(checkItem(uncheckItem({ ...renewed, bookedOn: TODAY }, TODAY), TODAY).doneAt).toBe(TODAY);
  });
});
