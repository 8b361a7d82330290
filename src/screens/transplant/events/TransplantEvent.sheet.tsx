import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateTimeFields';
import { NoteField } from '../../../components/forms/TextField';
import { ToggleField } from '../../../components/forms/ToggleField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useReminderPermission } from '../../../components/reminders/useReminderPermission';
import { useToday } from '../../../contexts/useQuery';
import { useDeleteRecord, useSaveRecord } from '../../../contexts/useWrite';
import type { Draft } from '../../../domain/record';
import {
  EVENT_KINDS,
  getSampleDueDate,
  TRANSFUSION_SAMPLE_DELAY_DAYS,
  type TransplantEvent,
} from '../../../domain/transplant/event';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../../layouts/MissingRecord';
import { useOpenedRecord } from '../../../layouts/useOpenedRecord';
import { formatShortDate } from '../../../lib/formatDates';
import { createEventFormSchema, toEventFormValues } from './eventForm';

function EventForm({ event }: { event: TransplantEvent | undefined }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const saveWithUndo = useSaveRecord();
  const deleteWithUndo = useDeleteRecord();
  const requestReminderPermission = useReminderPermission();
  const form = useSchemaForm(createEventFormSchema(today), toEventFormValues(event, today));
  const { control } = form;
  const [kind, date, isReported] = useWatch({ control, name: ['kind', 'date', 'isReported'] });

  function saveEvent(values: Draft<TransplantEvent>): boolean {
    return saveWithUndo('transplantEvent', { ...values, id: event?.id }, t('careTeam.events.saved'));
  }

  return (
    <FormSheetLayout
      title={t(event ? 'careTeam.events.edit' : 'careTeam.events.add')}
      subtitle={t('careTeam.events.form.hint')}
      form={form}
      onSave={saveEvent}
      onSaved={({ hasSampleReminder }) => {
        if (hasSampleReminder) requestReminderPermission();
      }}
      onDelete={event && (() => deleteWithUndo('transplantEvent', event.id, t('careTeam.events.deleted')))}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('careTeam.events.form.kind')}
        options={EVENT_KINDS.map((value) => ({ value, label: t(`careTeam.events.kinds.${value}`) }))}
      />
      <DateField control={control} name="date" label={t('careTeam.events.form.date')} />
      {kind === 'transfusion' && (
        <ToggleField
          control={control}
          name="hasSampleReminder"
          label={t('careTeam.events.form.sampleReminder')}
          description={t('careTeam.events.form.sampleReminderHint', {
            days: TRANSFUSION_SAMPLE_DELAY_DAYS,
            date: formatShortDate(getSampleDueDate(date), today),
          })}
        />
      )}
      <ToggleField control={control} name="isReported" label={t('careTeam.events.form.isReported')} />
      {isReported && (
        <DateField
          control={control}
          name="reportedOn"
          label={t('careTeam.events.form.reportedOn')}
          maximumDate={today}
        />
      )}
      <NoteField control={control} name="note" />
    </FormSheetLayout>
  );
}

/** Adds an event, or edits the one with `eventId`. */
export function TransplantEventSheet({ eventId }: { eventId?: string }): ReactElement {
  const event = useOpenedRecord('transplantEvent', eventId);
  return eventId !== undefined && !event ? <MissingRecordSheet /> : <EventForm event={event} />;
}
