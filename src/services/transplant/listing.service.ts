import type { Draft } from '../../domain/record';
import {
  hasListingEnded,
  sortListingChanges,
  type ListingChange,
  type ListingStatus,
  type WaitingTimeStart,
} from '../../domain/transplant/listing';
import { TRANSPLANT_ID, type Transplant } from '../../domain/transplant/transplant';
import {
  calculateWaitingTime,
  findListingPeriod,
  type ListingPeriod,
  type WaitingTime,
} from '../../domain/transplant/waitingTime';
import type { CalendarDate } from '../../lib/dates';
import { getToday } from '../clock.service';
import { getRecord, saveRecord } from '../records.service';
import type { Runtime } from '../runtime';

export interface Listing {
  status: ListingStatus;
  /** Absent while the timeline is empty. */
  currentChange?: ListingChange;
  period?: ListingPeriod;
  waitingTime?: WaitingTime;
}

/** Every field is absent until the patient enters it. */
export function getTransplant(runtime: Runtime): Draft<Transplant> {
  return runtime.records.get('transplant', TRANSPLANT_ID) ?? {};
}

export function updateTransplant(runtime: Runtime, changes: Draft<Transplant>): void {
  saveRecord(runtime, 'transplant', { ...getTransplant(runtime), ...changes, id: TRANSPLANT_ID });
}

/** Newest first. */
export function listListingChanges(runtime: Runtime): ListingChange[] {
  return sortListingChanges(runtime.records.list('listingChange'));
}

export function getCurrentListingChange(runtime: Runtime): ListingChange | undefined {
  return listListingChanges(runtime)[0];
}

export function getListingStatus(runtime: Runtime): ListingStatus {
  return getCurrentListingChange(runtime)?.status ?? 'notStarted';
}

export function getListing(runtime: Runtime): Listing {
  const changes = listListingChanges(runtime);
  const period = findListingPeriod(changes);
  return {
    status: getListingStatus(runtime),
    currentChange: changes[0],
    period,
    waitingTime: calculateWaitingTime(period, getToday(runtime)),
  };
}

type ListingChangeDraft = Omit<Draft<ListingChange>, 'sequence'> & { sequence?: number };

/** A waiting time that counts from a change's listing date follows a correction of that date. */
function resolveWaitingTimeStart(runtime: Runtime, draft: ListingChangeDraft): WaitingTimeStart | undefined {
  const start = draft.waitingTimeStart;
  const storedDate = getRecord(runtime, 'listingChange', draft.id)?.statusChangedAt;
  return start?.basis === 'listingDate' && start.date === storedDate
    ? { ...start, date: draft.statusChangedAt }
    : start;
}

/** Adds a change, or corrects the one with `draft.id`. Only a change to `onHold` keeps `draft.hold`. */
export function saveListingChange(runtime: Runtime, draft: ListingChangeDraft): ListingChange {
  const lastSequence = Math.max(0, ...listListingChanges(runtime).map(({ sequence }) => sequence));
  const inheritsStop =
    draft.id === undefined && hasListingEnded(draft.status) && areRemindersStopped(runtime);
  return saveRecord(runtime, 'listingChange', {
    ...draft,
    areRemindersStopped: inheritsStop ? true : draft.areRemindersStopped,
    waitingTimeStart: resolveWaitingTimeStart(runtime, draft),
    sequence: draft.sequence ?? lastSequence + 1,
    hold: draft.status === 'onHold' ? draft.hold : undefined,
  });
}

export function setWaitingTimeStart(runtime: Runtime, waitingTimeStart: WaitingTimeStart): void {
  const { period } = getListing(runtime);
  if (!period) throw new Error('setWaitingTimeStart requires an active or onHold listing change');
  saveListingChange(runtime, { ...period.anchorChange, waitingTimeStart });
}

function updateCurrentChange(runtime: Runtime, changes: Partial<ListingChange>): void {
  const currentChange = getCurrentListingChange(runtime);
  if (!currentChange) throw new Error('updateCurrentChange requires at least one listing change');
  saveListingChange(runtime, { ...currentChange, ...changes });
}

export function setHoldFollowUp(runtime: Runtime, followUpOn: CalendarDate): void {
  updateCurrentChange(runtime, { hold: { ...getCurrentListingChange(runtime)?.hold, followUpOn } });
}

/** True when the patient stopped the sample and expiry reminders after a transplant or a removal. */
export function areRemindersStopped(runtime: Runtime): boolean {
  const change = getCurrentListingChange(runtime);
  return change?.areRemindersStopped === true && hasListingEnded(change.status);
}

export function setRemindersStopped(runtime: Runtime, isStopped: boolean): void {
  updateCurrentChange(runtime, { areRemindersStopped: isStopped });
}
