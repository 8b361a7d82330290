import { z } from 'zod';

import { compareStrings } from '../../lib/collections';
import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../../lib/dates';
import type { Bounds } from '../../lib/measures';
import {
  calendarDateSchema,
  createIntegerSchema,
  idSchema,
  nameSchema,
  noteSchema,
  recordSchema,
} from '../record';

/** In display order. */
export const CHECKLIST_GROUPS = [
  'own',
  'heart',
  'infection',
  'imaging',
  'cancer',
  'matching',
  'team',
  'approval',
] as const;
export type ChecklistGroup = (typeof CHECKLIST_GROUPS)[number];

export const VALIDITY_BOUNDS_MONTHS: Bounds = { min: 1, max: 120 };
export const DUE_SOON_DAY_COUNT = 60;

export const checklistItemSchema = recordSchema.extend({
  title: nameSchema,
  group: z.enum(CHECKLIST_GROUPS).default('own'),
  /** The sort key within `group`. */
  order: z.int(),
  /** Stays true after the item expires. */
  done: z.boolean(),
  doneAt: calendarDateSchema.optional(),
  /** Completions other than `doneAt`, newest first. */
  earlierDates: z.array(calendarDateSchema).default([]),
  /** On a done item, the date booked for its renewal. */
  bookedOn: calendarDateSchema.optional(),
  /** The booked appointment. While it is set, that appointment's date replaces the stored `bookedOn`. */
  appointmentId: idSchema.optional(),
  isNotNeeded: z.boolean().default(false),
  /** Refers to the completion on `doneAt`. */
  centerHasResult: z.boolean().default(false),
  validityMonths: createIntegerSchema(VALIDITY_BOUNDS_MONTHS).optional(),
  notes: noteSchema.optional(),
});

export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/** The progress fields of an item that nobody has acted on. */
export const INITIAL_CHECKLIST_PROGRESS = {
  done: false,
  earlierDates: [],
  isNotNeeded: false,
  centerHasResult: false,
} satisfies Partial<ChecklistItem>;

export type ChecklistStatus = 'toDo' | 'booked' | 'current' | 'dueSoon' | 'expired' | 'notNeeded';

export interface ChecklistExpiry {
  dueSoonOn: CalendarDate;
  /** The last day on which the item is current. */
  validUntil: CalendarDate;
  expiredOn: CalendarDate;
}

/** An item evaluated on one date. */
export interface ChecklistEntry {
  id: string;
  item: ChecklistItem;
  status: ChecklistStatus;
  expiry: ChecklistExpiry | undefined;
}

/** Returns `undefined` for an item that is not done, is not needed or has no validity. */
export function calculateExpiry(item: ChecklistItem): ChecklistExpiry | undefined {
  const { done, doneAt, isNotNeeded, validityMonths } = item;
  if (!done || isNotNeeded || doneAt === undefined || validityMonths === undefined) return undefined;
  const validUntil = addCalendarMonths(doneAt, validityMonths);
  return {
    dueSoonOn: addCalendarDays(validUntil, -DUE_SOON_DAY_COUNT),
    validUntil,
    expiredOn: addCalendarDays(validUntil, 1),
  };
}

/** A booking does not hide `dueSoon` or `expired`, because only a new completion renews an item. */
function resolveStatus(
  item: ChecklistItem,
  expiry: ChecklistExpiry | undefined,
  today: CalendarDate,
): ChecklistStatus {
  if (item.isNotNeeded) return 'notNeeded';
  if (!item.done) return item.bookedOn === undefined ? 'toDo' : 'booked';
  if (!expiry || today < expiry.dueSoonOn) return 'current';
  return today < expiry.expiredOn ? 'dueSoon' : 'expired';
}

export function evaluateItem(item: ChecklistItem, today: CalendarDate): ChecklistEntry {
  const expiry = calculateExpiry(item);
  return { id: item.id, item, status: resolveStatus(item, expiry, today), expiry };
}

/** True for a status that counts toward progress. */
export function isCurrent(status: ChecklistStatus): boolean {
  return status === 'current' || status === 'dueSoon';
}

/** Orders by group, then by `order`. The id breaks the ties that an Undo or a merge can leave. */
export function compareItems(left: ChecklistItem, right: ChecklistItem): number {
  return (
    CHECKLIST_GROUPS.indexOf(left.group) - CHECKLIST_GROUPS.indexOf(right.group) ||
    left.order - right.order ||
    compareStrings(left.id, right.id)
  );
}

export interface ChecklistSummary {
  itemCount: number;
  /** Excludes the items that are not needed. */
  applicableCount: number;
  /** Done and not expired. */
  currentCount: number;
  /** An integer that is 100 only when every applicable item is current. */
  percent: number;
  statusCounts: Record<ChecklistStatus, number>;
}

function calculatePercent(currentCount: number, applicableCount: number): number {
  if (currentCount === 0) return 0;
  if (currentCount === applicableCount) return 100;
  return Math.min(99, Math.round((currentCount / applicableCount) * 100));
}

export function summarizeChecklist(entries: readonly ChecklistEntry[]): ChecklistSummary {
  const statusCounts = { toDo: 0, booked: 0, current: 0, dueSoon: 0, expired: 0, notNeeded: 0 };
  for (const { status } of entries) statusCounts[status] += 1;
  const applicableCount = entries.length - statusCounts.notNeeded;
  const currentCount = entries.filter(({ status }) => isCurrent(status)).length;
  return {
    itemCount: entries.length,
    applicableCount,
    currentCount,
    percent: calculatePercent(currentCount, applicableCount),
    statusCounts,
  };
}
