import { z } from 'zod';

import { createNoteInput } from '../../../components/forms/inputSchemas';
import type { Draft } from '../../../domain/record';
import { allowsFutureDate, EVENT_KINDS, type TransplantEvent } from '../../../domain/transplant/event';
import { t } from '../../../i18n';
import type { CalendarDate } from '../../../lib/dates';

export interface EventFormValues {
  kind: string | null;
  date: CalendarDate;
  note: string;
  hasSampleReminder: boolean;
  isReported: boolean;
  reportedOn: CalendarDate;
}

export function toEventFormValues(event: TransplantEvent | undefined, today: CalendarDate): EventFormValues {
  return {
    kind: event?.kind ?? null,
    date: event?.date ?? today,
    note: event?.note ?? '',
    hasSampleReminder: event?.hasSampleReminder ?? true,
    isReported: event?.reportedOn !== undefined,
    reportedOn: event?.reportedOn ?? today,
  };
}

export function createEventFormSchema(
  today: CalendarDate,
): z.ZodType<Draft<TransplantEvent>, EventFormValues> {
  return z
    .object({
      kind: z
        .string()
        .nullable()
        .pipe(z.enum(EVENT_KINDS, t('careTeam.events.form.kindError'))),
      date: z.string(),
      note: createNoteInput(),
      hasSampleReminder: z.boolean(),
      isReported: z.boolean(),
      reportedOn: z.string(),
    })
    .refine(({ kind, date }) => date <= today || allowsFutureDate(kind), {
      path: ['date'],
      message: t('forms.errors.futureDate', { label: t('careTeam.events.form.date') }),
    })
    .refine(({ isReported, reportedOn }) => !isReported || reportedOn <= today, {
      path: ['reportedOn'],
      message: t('forms.errors.futureDate', { label: t('careTeam.events.form.reportedOn') }),
    })
    .transform(({ isReported, reportedOn, hasSampleReminder, ...fields }) => ({
      ...fields,
      reportedOn: isReported ? reportedOn : undefined,
      hasSampleReminder: fields.kind === 'transfusion' ? hasSampleReminder : undefined,
    }));
}
