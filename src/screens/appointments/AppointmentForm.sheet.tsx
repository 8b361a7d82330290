import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useReminderPermission } from '../../components/reminders/useReminderPermission';
import { useRuntime } from '../../contexts/runtime';
import { useQuery, useToday } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import type { Appointment } from '../../domain/appointments/appointment';
import type { ChecklistItem } from '../../domain/transplant/checklist';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { useOpenedRecord } from '../../layouts/useOpenedRecord';
import { getSeriesEnd } from '../../services/appointments/appointments.service';
import { saveAppointment, undoAppointmentChange } from '../../services/appointments/editAppointments.service';
import { getRecord } from '../../services/records.service';
import { bookChecklistItem, getChecklistItem } from '../../services/transplant/checklistBooking.service';
import {
  createAppointmentFormSchema,
  createEditValues,
  createNewValues,
  type AppointmentFormOutput,
} from './form/appointmentForm';
import { ContactAndLocationFields, ReminderField, TypeAndTitleFields } from './form/ChoiceFields';
import { MirrorField } from './form/MirrorField';
import { RepeatToggle, RuleFields, ScopeField } from './form/RepeatFields';
import { TimeFields } from './form/TimeFields';

interface AppointmentFormProps {
  appointment: Appointment | undefined;
  /** The checklist item that the new appointment books. */
  item: ChecklistItem | undefined;
}

function AppointmentForm({ appointment, item }: AppointmentFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const runWrite = useWrite();
  const requestReminderPermission = useReminderPermission();
  // Fixed before the first write, so that saving again after a partial failure adds no duplicate.
  const [id] = useState(() => appointment?.id ?? runtime.ports.idGenerator.createId());
  const seriesEnd = useQuery(getSeriesEnd, appointment?.id);
  const form = useSchemaForm(
    createAppointmentFormSchema(seriesEnd),
    appointment ? createEditValues(appointment, seriesEnd) : createNewValues(today, item),
  );

  function saveForm({ fields: entered, rule }: AppointmentFormOutput): boolean {
    const contactAddress = getRecord(runtime, 'careContact', entered.contactId)?.address;
    const fields = { ...entered, location: entered.location ?? contactAddress };
    const message = rule ? t('appointments.scheduleSaved') : t('appointments.saved', { title: fields.title });
    if (item) return runWrite({ write: () => bookChecklistItem(runtime, item, fields), message });
    return runWrite({
      write: () => saveAppointment(runtime, { id, fields, rule }),
      undo: undoAppointmentChange,
      message,
    });
  }

  return (
    <FormSheetLayout
      title={t(appointment ? 'appointments.detail.edit' : 'appointments.add')}
      subtitle={item && t('checklist.title')}
      form={form}
      onSave={saveForm}
      onSaved={({ fields }) => {
        if (fields.remindMin !== undefined) requestReminderPermission();
      }}
    >
      {appointment?.series && <ScopeField form={form} />}
      <TypeAndTitleFields form={form} />
      <TimeFields form={form} />
      {!appointment?.series && !item && <RepeatToggle form={form} />}
      <RuleFields form={form} seriesEnd={seriesEnd} />
      <ReminderField form={form} />
      <MirrorField form={form} />
      <ContactAndLocationFields form={form} />
    </FormSheetLayout>
  );
}

/** Adds an appointment, edits the one with `appointmentId`, or books the item with `checklistItemId`. */
export function AppointmentFormSheet({
  appointmentId,
  checklistItemId,
}: {
  appointmentId?: string;
  checklistItemId?: string;
}): ReactElement {
  const appointment = useOpenedRecord('appointment', appointmentId);
  const item = useQuery(getChecklistItem, checklistItemId);
  if (appointmentId !== undefined && !appointment) return <MissingRecordSheet />;
  return <AppointmentForm appointment={appointment} item={item} />;
}
