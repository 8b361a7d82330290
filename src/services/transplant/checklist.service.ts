import {
  compareItems,
  evaluateItem,
  INITIAL_CHECKLIST_PROGRESS,
  summarizeChecklist,
  type ChecklistEntry,
  type ChecklistGroup,
  type ChecklistItem,
  type ChecklistSummary,
} from '../../domain/transplant/checklist';
import { STANDARD_CHECKLIST } from '../../domain/transplant/standardChecklist';
import { t } from '../../i18n';
import { compareStrings } from '../../lib/collections';
import type { CalendarDate } from '../../lib/dates';
import { getToday } from '../clock.service';
import { saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { resolveBooking } from './checklistBooking.service';
import { addDefaultItems, getNextOrder } from './orderedItems';

/** The fields of the item form. */
export type ChecklistItemDetails = Pick<ChecklistItem, 'title' | 'group' | 'validityMonths' | 'notes'>;

/** An item that is expired or due soon. */
export interface ChecklistAttention {
  id: string;
  item: ChecklistItem;
  status: 'expired' | 'dueSoon';
  validUntil: CalendarDate;
}

/** In display order, with the bookings unresolved. */
export function listChecklistItems(runtime: Runtime): ChecklistItem[] {
  return runtime.records.list('checklistItem').sort(compareItems);
}

function listGroupItems(runtime: Runtime, group: ChecklistGroup): ChecklistItem[] {
  return listChecklistItems(runtime).filter((item) => item.group === group);
}

/** Returns every item with today's status, in display order. */
export function listChecklistEntries(runtime: Runtime): ChecklistEntry[] {
  const today = getToday(runtime);
  return listChecklistItems(runtime).map((item) => evaluateItem(resolveBooking(runtime, item), today));
}

export function getChecklistSummary(runtime: Runtime): ChecklistSummary {
  return summarizeChecklist(listChecklistEntries(runtime));
}

/**
 * Sorted by `validUntil`, so expired items come first. Home calls this at every launch, so it resolves the
 * bookings of the returned items only.
 */
export function listChecklistAttention(runtime: Runtime): ChecklistAttention[] {
  const today = getToday(runtime);
  return listChecklistItems(runtime)
    .flatMap((item) => {
      const { id, status, expiry } = evaluateItem(item, today);
      return expiry && (status === 'expired' || status === 'dueSoon')
        ? [{ id, item: resolveBooking(runtime, item), status, validUntil: expiry.validUntil }]
        : [];
    })
    .sort((left, right) => compareStrings(left.validUntil, right.validUntil));
}

export function countMissingStandardItems(runtime: Runtime): number {
  return STANDARD_CHECKLIST.filter(({ id }) => !runtime.records.get('checklistItem', id)).length;
}

/** Adds the standard items that the checklist lacks and returns their ids. */
export function addStandardChecklist(runtime: Runtime): string[] {
  const drafts = STANDARD_CHECKLIST.map((item, order) => ({
    ...INITIAL_CHECKLIST_PROGRESS,
    ...item,
    order,
    title: t(`checklist.standardItems.${item.id}.title`),
  }));
  return addDefaultItems(runtime, 'checklistItem', drafts);
}

/** Adds an item, or edits `item`. An item that is new to its group goes to the end of the group. */
export function saveChecklistItem(
  runtime: Runtime,
  details: ChecklistItemDetails,
  item?: ChecklistItem,
): ChecklistItem {
  const order =
    item?.group === details.group ? item.order : getNextOrder(listGroupItems(runtime, details.group));
  return saveRecord(runtime, 'checklistItem', { ...INITIAL_CHECKLIST_PROGRESS, ...item, ...details, order });
}

/** Swaps `item` with the previous (`offset` -1) or next (`offset` 1) item of its group, if there is one. */
export function moveChecklistItem(runtime: Runtime, item: ChecklistItem, offset: -1 | 1): void {
  const items = listGroupItems(runtime, item.group);
  const index = items.findIndex(({ id }) => id === item.id);
  if (index === -1 || items[index + offset] === undefined) return;

  const firstOrder = items[0]?.order ?? 0;
  items.splice(index + offset, 0, ...items.splice(index, 1));
  // Renumbering, unlike exchanging two values, also separates items that have the same order.
  items.forEach((groupItem, newIndex) => {
    const order = firstOrder + newIndex;
    if (groupItem.order !== order) saveRecord(runtime, 'checklistItem', { ...groupItem, order });
  });
}
