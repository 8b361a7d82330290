import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '../../../components/forms/DateTimeFields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import type { ChecklistItem } from '../../../domain/transplant/checklist';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../../layouts/MissingRecord';
import { useOpenedRecord } from '../../../layouts/useOpenedRecord';
import { useChecklistActions } from './useChecklistActions';

function BookingForm({ item }: { item: ChecklistItem }): ReactElement {
  const { t } = useTranslation();
  const { updateItem } = useChecklistActions();
  // An item whose appointment was deleted has no booking, whatever date is stored.
  const bookedOn = item.appointmentId === undefined ? item.bookedOn : undefined;
  const label = t('checklist.booking.date');
  const form = useSchemaForm(
    z.object({ bookedOn: z.string().min(1, t('forms.errors.required', { label })) }),
    {
      bookedOn: bookedOn ?? '',
    },
  );

  function removeBooking(): boolean {
    return updateItem(item, { ...item, bookedOn: undefined }, t('checklist.booking.deleted'));
  }

  return (
    <FormSheetLayout
      title={t('checklist.booking.title')}
      subtitle={item.title}
      form={form}
      onSave={(booking) =>
        updateItem(
          item,
          { ...item, ...booking, appointmentId: undefined },
          t('checklist.saved', { title: item.title }),
        )
      }
      onDelete={bookedOn ? removeBooking : undefined}
    >
      <DateField control={form.control} name="bookedOn" label={label} />
    </FormSheetLayout>
  );
}

export function ChecklistBookingSheet({ itemId }: { itemId: string }): ReactElement {
  const item = useOpenedRecord('checklistItem', itemId);
  return item ? <BookingForm item={item} /> : <MissingRecordSheet />;
}
