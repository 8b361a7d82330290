import { isDue } from '../../domain/transplant/dueDate';
import { getSampleDueDate, type TransplantEvent } from '../../domain/transplant/event';
import { isFollowUpDue, type ListingChange } from '../../domain/transplant/listing';
import { getToday } from '../clock.service';
import type { Runtime } from '../runtime';
import { listChecklistAttention, listChecklistItems, type ChecklistAttention } from './checklist.service';
import { listPendingTransfusions, listUnreportedEvents } from './event.service';
import { areRemindersStopped, getCurrentListingChange } from './listing.service';
import { getSampleStatus } from './sample.service';

export interface TransplantAttention {
  /** The current hold, when its follow-up is near, past or not set. */
  holdChange?: ListingChange;
  checklistItems: ChecklistAttention[];
  isSampleDue: boolean;
  /** Transfusions whose follow-up sample is due soon or overdue. */
  pendingTransfusions: TransplantEvent[];
  unreportedEvents: TransplantEvent[];
  itemCount: number;
}

/** Stopping the sample and expiry reminders also removes their items from the result. */
export function getTransplantAttention(runtime: Runtime): TransplantAttention {
  const today = getToday(runtime);
  const change = getCurrentListingChange(runtime);
  const isHoldDue = change?.status === 'onHold' && isFollowUpDue(change.hold, today);
  const checklistItems = areRemindersStopped(runtime) ? [] : listChecklistAttention(runtime);
  const isSampleDue = getSampleStatus(runtime).needsAttention;
  const pendingTransfusions = listPendingTransfusions(runtime).filter(({ date }) =>
    isDue(getSampleDueDate(date), today),
  );
  const unreportedEvents = listUnreportedEvents(runtime);
  return {
    holdChange: isHoldDue ? change : undefined,
    checklistItems,
    isSampleDue,
    pendingTransfusions,
    unreportedEvents,
    itemCount:
      Number(isHoldDue) +
      Number(isSampleDue) +
      checklistItems.length +
      pendingTransfusions.length +
      unreportedEvents.length,
  };
}

export function countAttentionItems(runtime: Runtime): number {
  return getTransplantAttention(runtime).itemCount;
}

/** False while there is neither a checklist nor a sample reminder, so that nothing can become due. */
export function isTrackingDueDates(runtime: Runtime): boolean {
  return getSampleStatus(runtime).next !== undefined || listChecklistItems(runtime).length > 0;
}
