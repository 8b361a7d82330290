import type { TransplantEvent } from '../../domain/transplant/event';
import { isFollowUpDue, type ListingChange } from '../../domain/transplant/listing';
import { getToday } from '../clock.service';
import type { Runtime } from '../runtime';
import { listChecklistAttention, type ChecklistAttention } from './checklist.service';
import { listPendingTransfusions, listUnreportedEvents } from './event.service';
import { areRemindersStopped, getCurrentListingChange } from './listing.service';
import { getSampleStatus } from './sample.service';

export interface TransplantAttention {
  /** The current hold, when its follow-up is near, past or not set. */
  holdChange?: ListingChange;
  checklistItems: ChecklistAttention[];
  isSampleDue: boolean;
  /** Transfusions whose follow-up sample has not been sent. */
  pendingTransfusions: TransplantEvent[];
  unreportedEvents: TransplantEvent[];
}

/** Stopping the sample and expiry reminders also removes their items from the result. */
export function getTransplantAttention(runtime: Runtime): TransplantAttention {
  const change = getCurrentListingChange(runtime);
  const isHoldDue = change?.status === 'onHold' && isFollowUpDue(change.hold, getToday(runtime));
  const isStopped = areRemindersStopped(runtime);
  return {
    holdChange: isHoldDue ? change : undefined,
    checklistItems: isStopped ? [] : listChecklistAttention(runtime),
    isSampleDue: !isStopped && getSampleStatus(runtime).needsAttention,
    pendingTransfusions: isStopped ? [] : listPendingTransfusions(runtime),
    unreportedEvents: listUnreportedEvents(runtime),
  };
}

export function countAttentionItems(runtime: Runtime): number {
  const { holdChange, checklistItems, isSampleDue, pendingTransfusions, unreportedEvents } =
    getTransplantAttention(runtime);
  return (
    Number(holdChange !== undefined) +
    Number(isSampleDue) +
    checklistItems.length +
    pendingTransfusions.length +
    unreportedEvents.length
  );
}
