import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import type { ListingStatus } from '../../domain/transplant/listing';
import { WriteLockedError } from '../entitlement.service';
import { deleteRecord } from '../records.service';
import type { Runtime } from '../runtime';
import {
  areRemindersStopped,
  getListing,
  getListingStatus,
  getTransplant,
  listListingChanges,
  saveListingChange,
  setHoldFollowUp,
  setRemindersStopped,
  setWaitingTimeStart,
  updateTransplant,
} from './listing.service';

function addChange(runtime: Runtime, status: ListingStatus, statusChangedAt: string) {
  return saveListingChange(runtime, { status, statusChangedAt });
}

/** Today is 2027-01-12, so the waiting time is exactly three years. */
function createListedRuntime() {
  const runtime = createTestRuntime();
  addChange(runtime, 'active', '2025-03-04');
  setWaitingTimeStart(runtime, { basis: 'dialysisStart', date: '2024-01-12' });
  return runtime;
}

describe('listing status', () => {
  it('is notStarted with an empty timeline', () => {
    expect(getListingStatus(createTestRuntime())).toBe('notStarted');
  });

  it.each([
    ['notStarted', 'evaluating'],
    ['evaluating', 'active'],
    ['active', 'onHold'],
    ['onHold', 'active'],
    ['active', 'transplanted'],
    ['active', 'removed'],
    ['transplanted', 'active'],
    ['removed', 'evaluating'],
  ] as const)('changes from %s to %s and keeps both on the timeline', (previous, next) => {
    const runtime = createTestRuntime();
    addChange(runtime, previous, '2026-05-01');
    addChange(runtime, next, '2026-06-01');
    const timeline = listListingChanges(restartRuntime(runtime));
    expect(timeline.map(({ status }) => status)).toEqual([next, previous]);
  });

  it('is not replaced by a change with an earlier date', () => {
    const runtime = createListedRuntime();
    addChange(runtime, 'evaluating', '2024-08-20');
    expect(getListingStatus(runtime)).toBe('active');
  });

  it('follows a corrected date', () => {
    const runtime = createListedRuntime();
    const hold = addChange(runtime, 'onHold', '2026-01-01');
    saveListingChange(runtime, { ...hold, statusChangedAt: '2025-01-01' });
    expect(getListingStatus(runtime)).toBe('active');
  });

  it('keeps the later entry of one day current when the earlier entry is corrected', () => {
    const runtime = createTestRuntime();
    const evaluation = addChange(runtime, 'evaluating', '2027-01-12');
    addChange(runtime, 'active', '2027-01-12');
    saveListingChange(runtime, { ...evaluation, note: 'Referred in March' });
    expect(getListingStatus(runtime)).toBe('active');
  });

  it('returns to the previous status when the current change is deleted', () => {
    const runtime = createListedRuntime();
    deleteRecord(runtime, 'listingChange', addChange(runtime, 'removed', '2026-01-01').id);
    expect(getListingStatus(runtime)).toBe('active');
  });

  it('cannot change while lapsed', () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    expect(() => addChange(runtime, 'active', '2027-01-12')).toThrow(WriteLockedError);
  });
});

describe('hold', () => {
  const hold = { reason: 'Infection', followUpOn: '2027-02-01' };

  it('is dropped when the change is corrected to another status', () => {
    const runtime = createTestRuntime();
    const change = saveListingChange(runtime, { status: 'onHold', statusChangedAt: '2027-01-01', hold });
    expect(saveListingChange(runtime, { ...change, status: 'active' }).hold).toBeUndefined();
  });

  it('keeps its reason when the follow-up is postponed', () => {
    const runtime = createTestRuntime();
    saveListingChange(runtime, { status: 'onHold', statusChangedAt: '2027-01-01', hold });
    setHoldFollowUp(runtime, '2027-03-01');
    expect(getListing(runtime).currentChange?.hold).toEqual({ ...hold, followUpOn: '2027-03-01' });
  });
});

describe('waiting time', () => {
  it('is absent until the patient picks a start date', () => {
    const runtime = createTestRuntime();
    addChange(runtime, 'active', '2025-03-04');
    expect(getListing(runtime).waitingTime).toBeUndefined();
  });

  it('keeps counting during a hold', () => {
    const runtime = createListedRuntime();
    addChange(runtime, 'onHold', '2026-01-12');
    expect(getListing(runtime).waitingTime?.elapsed).toEqual({ years: 3, months: 0, days: 0 });
  });

  it.each(['transplanted', 'removed'] as const)('stops on the date of %s', (status) => {
    const runtime = createListedRuntime();
    addChange(runtime, status, '2026-01-12');
    expect(getListing(runtime).waitingTime?.elapsed).toEqual({ years: 2, months: 0, days: 0 });
  });

  it('stops at a removal that precedes a transplant', () => {
    const runtime = createListedRuntime();
    addChange(runtime, 'removed', '2026-01-12');
    addChange(runtime, 'transplanted', '2026-06-01');
    expect(getListing(runtime).waitingTime?.endedOn).toBe('2026-01-12');
  });

  it('has no start date after relisting', () => {
    const runtime = createListedRuntime();
    addChange(runtime, 'transplanted', '2026-01-12');
    addChange(runtime, 'active', '2026-12-01');
    expect(getListing(runtime).waitingTime).toBeUndefined();
  });

  it('returns to the earlier start date when the relisting is deleted', () => {
    const runtime = createListedRuntime();
    addChange(runtime, 'removed', '2026-01-12');
    const relisting = addChange(runtime, 'active', '2026-12-01');
    setWaitingTimeStart(runtime, { basis: 'listingDate', date: '2026-12-01' });
    deleteRecord(runtime, 'listingChange', relisting.id);
    expect(getListing(runtime).waitingTime?.date).toBe('2024-01-12');
  });

  it('keeps its start date when an earlier transplant is added to the timeline', () => {
    const runtime = createListedRuntime();
    addChange(runtime, 'transplanted', '2012-05-01');
    expect(getListing(runtime).waitingTime?.date).toBe('2024-01-12');
  });

  it('follows a correction of the listing date that it counts from', () => {
    const runtime = createTestRuntime();
    addChange(runtime, 'active', '2027-01-12');
    setWaitingTimeStart(runtime, { basis: 'listingDate', date: '2027-01-12' });
    saveListingChange(runtime, { ...getListing(runtime).currentChange!, statusChangedAt: '2025-03-04' });
    expect(getListing(runtime).waitingTime?.date).toBe('2025-03-04');
  });

  it('uses a corrected start date', () => {
    const runtime = createListedRuntime();
    addChange(runtime, 'onHold', '2026-01-12');
    setWaitingTimeStart(runtime, { basis: 'centerConfirmed', date: '2023-07-12' });
    expect(getListing(runtime).waitingTime?.elapsed).toEqual({ years: 3, months: 6, days: 0 });
  });
});

describe('stopped reminders', () => {
  it('resume with the next listing', () => {
    const runtime = createListedRuntime();
    addChange(runtime, 'removed', '2026-01-12');
    setRemindersStopped(runtime, true);
    addChange(runtime, 'active', '2026-12-01');
    expect(areRemindersStopped(runtime)).toBe(false);
  });

  it('stay stopped when a transplant follows a removal', () => {
    const runtime = createListedRuntime();
    addChange(runtime, 'removed', '2026-01-12');
    setRemindersStopped(runtime, true);
    addChange(runtime, 'transplanted', '2026-12-01');
    expect(areRemindersStopped(runtime)).toBe(true);
  });

  it('resume when the removal is corrected to a hold', () => {
    const runtime = createListedRuntime();
    const removal = addChange(runtime, 'removed', '2026-01-12');
    saveListingChange(runtime, { ...removal, areRemindersStopped: true, status: 'onHold' });
    expect(areRemindersStopped(runtime)).toBe(false);
  });
});

describe('updateTransplant', () => {
  it('keeps the fields that it is not given', () => {
    const runtime = createTestRuntime();
    updateTransplant(runtime, { coordinatorId: 'contact-1' });
    updateTransplant(runtime, { centerName: 'Lakeside' });
    expect(getTransplant(runtime)).toMatchObject({ coordinatorId: 'contact-1', centerName: 'Lakeside' });
  });
});
