import { z } from 'zod';

import { createNoteInput, createPastInput } from '../../../components/forms/inputSchemas';
import { LISTING_STATUSES, type ListingChange, type ListingStatus } from '../../../domain/transplant/listing';
import { t } from '../../../i18n';
import type { CalendarDate } from '../../../lib/dates';

export interface ListingChangeValues {
  status: ListingStatus;
  statusChangedAt: string;
  reason: string;
  liftCondition: string;
  followUpOn: string;
  note: string;
}

export type ListingChangeOutput = Pick<ListingChange, 'status' | 'statusChangedAt' | 'hold' | 'note'>;

export function createListingChangeInput(
  today: CalendarDate,
): z.ZodType<ListingChangeOutput, ListingChangeValues> {
  return z
    .object({
      status: z.enum(LISTING_STATUSES),
      statusChangedAt: createPastInput(t('transplant.listing.form.date'), () => today),
      reason: createNoteInput(t('transplant.hold.reason')),
      liftCondition: createNoteInput(t('transplant.hold.liftCondition')),
      followUpOn: z.string(),
      note: createNoteInput(),
    })
    .refine(
      ({ status, statusChangedAt, followUpOn }) =>
        status !== 'onHold' || followUpOn === '' || followUpOn >= statusChangedAt,
      { path: ['followUpOn'], error: t('transplant.hold.followUpTooEarly') },
    )
    .transform(({ reason, liftCondition, followUpOn, ...change }) => ({
      ...change,
      hold: { reason, liftCondition, followUpOn: followUpOn || undefined },
    }));
}
