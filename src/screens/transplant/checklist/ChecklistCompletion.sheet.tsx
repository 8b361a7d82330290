import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '../../../components/forms/DateTimeFields';
import { createPastInput } from '../../../components/forms/inputSchemas';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useReminderPermission } from '../../../components/reminders/useReminderPermission';
import { useQuery, useToday } from '../../../contexts/useQuery';
import type { ChecklistItem } from '../../../domain/transplant/checklist';
import { correctCompletion } from '../../../domain/transplant/checklistCompletions';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../../layouts/MissingRecord';
import { useOpenedRecord } from '../../../layouts/useOpenedRecord';
import type { CalendarDate } from '../../../lib/dates';
import { getChecklistItem } from '../../../services/transplant/checklistBooking.service';
import { useChecklistActions } from './useChecklistActions';

function CompletionForm({ item, date }: { item: ChecklistItem; date?: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { markDone, updateItem, deleteCompletion } = useChecklistActions();
  const requestReminderPermission = useReminderPermission();
  const label = t('checklist.completion.date');
  const bookedOn = useQuery(getChecklistItem, item.id)?.bookedOn;
  const pastBooking = bookedOn !== undefined && bookedOn < today ? bookedOn : undefined;
  const form = useSchemaForm(z.object({ doneAt: createPastInput(label, () => today) }), {
    doneAt: date ?? pastBooking ?? today,
  });

  function saveDate({ doneAt }: { doneAt: CalendarDate }): boolean {
    if (date === undefined) return markDone(item, doneAt);
    return updateItem(
      item,
      correctCompletion(item, date, doneAt),
      t('checklist.saved', { title: item.title }),
    );
  }

  return (
    <FormSheetLayout
      title={t('checklist.completion.title')}
      subtitle={item.title}
      form={form}
      onSave={saveDate}
      onSaved={item.validityMonths === undefined ? undefined : requestReminderPermission}
      onDelete={date ? () => deleteCompletion(item, date) : undefined}
    >
      <DateField
        control={form.control}
        name="doneAt"
        label={label}
        hint={item.done && !date ? t('checklist.completion.keepsHistory') : undefined}
        maximumDate={today}
      />
    </FormSheetLayout>
  );
}

/** Records when an item was done, or corrects its completion on `date`. */
export function ChecklistCompletionSheet({
  itemId,
  date,
}: {
  itemId: string;
  date?: CalendarDate;
}): ReactElement {
  const item = useOpenedRecord('checklistItem', itemId);
  return item ? <CompletionForm item={item} date={date} /> : <MissingRecordSheet />;
}
