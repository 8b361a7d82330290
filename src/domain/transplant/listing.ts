import { z } from 'zod';

import { compareStrings } from '../../lib/collections';
import type { CalendarDate } from '../../lib/dates';
import { calendarDateSchema, noteSchema, recordSchema } from '../record';
import { isDue } from './dueDate';

export const LISTING_STATUSES = [
  'notStarted',
  'evaluating',
  'active',
  'onHold',
  'transplanted',
  'removed',
] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const WAITING_TIME_BASES = ['dialysisStart', 'listingDate', 'centerConfirmed'] as const;

const holdSchema = z.object({
  reason: noteSchema.optional(),
  liftCondition: noteSchema.optional(),
  followUpOn: calendarDateSchema.optional(),
});

const waitingTimeStartSchema = z.object({ basis: z.enum(WAITING_TIME_BASES), date: calendarDateSchema });

export const listingChangeSchema = recordSchema.extend({
  status: z.enum(LISTING_STATUSES),
  statusChangedAt: calendarDateSchema,
  /** The order of entry. It orders the changes of one day, and a correction keeps it. */
  sequence: z.int().min(0),
  hold: holdSchema.optional(),
  /** Applies until the next transplant or removal, so being listed again starts without one. */
  waitingTimeStart: waitingTimeStartSchema.optional(),
  /** Applies while this change is current, so being listed again resumes the reminders. */
  areRemindersStopped: z.boolean().optional(),
  note: noteSchema.optional(),
});

export type ListingChange = z.infer<typeof listingChangeSchema>;
export type Hold = z.infer<typeof holdSchema>;
export type WaitingTimeStart = z.infer<typeof waitingTimeStartSchema>;

export function isListed(status: ListingStatus): boolean {
  return status === 'active' || status === 'onHold';
}

export function hasListingEnded(status: ListingStatus): boolean {
  return status === 'transplanted' || status === 'removed';
}

/** Returns the changes newest first, so the first one is current. */
export function sortListingChanges(changes: readonly ListingChange[]): ListingChange[] {
  return [...changes].sort(
    (left, right) =>
      compareStrings(right.statusChangedAt, left.statusChangedAt) || right.sequence - left.sequence,
  );
}

/** A hold with no follow-up date is always due, so that it cannot be forgotten. */
export function isFollowUpDue(hold: Hold | undefined, today: CalendarDate): boolean {
  return hold?.followUpOn === undefined || isDue(hold.followUpOn, today);
}

const NEXT_STATUSES: Record<ListingStatus, ListingStatus> = {
  notStarted: 'evaluating',
  evaluating: 'active',
  active: 'onHold',
  onHold: 'active',
  transplanted: 'evaluating',
  removed: 'evaluating',
};

/** The status that the form preselects. Any other status can follow too. */
export function suggestNextStatus(status: ListingStatus): ListingStatus {
  return NEXT_STATUSES[status];
}
