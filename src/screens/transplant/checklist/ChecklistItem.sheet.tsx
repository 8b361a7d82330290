import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import {
  createNoteInput,
  createNumberInput,
  createTextInput,
  requireInput,
} from '../../../components/forms/inputSchemas';
import { NumberField } from '../../../components/forms/NumberField';
import { NoteField, TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useReminderPermission } from '../../../components/reminders/useReminderPermission';
import { Text } from '../../../components/Text';
import {
  CHECKLIST_GROUPS,
  DUE_SOON_DAY_COUNT,
  VALIDITY_BOUNDS_MONTHS,
  type ChecklistItem,
} from '../../../domain/transplant/checklist';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../../layouts/MissingRecord';
import { useOpenedRecord } from '../../../layouts/useOpenedRecord';
import { formatNumberInput } from '../../../lib/formatNumbers';
import { useChecklistActions } from './useChecklistActions';

function ChecklistItemForm({ item }: { item: ChecklistItem | undefined }): ReactElement {
  const { t } = useTranslation();
  const { saveDetails } = useChecklistActions();
  const requestReminderPermission = useReminderPermission();
  const nameLabel = t('checklist.form.name');
  const form = useSchemaForm(
    z.object({
      title: requireInput(nameLabel, createTextInput(nameLabel)),
      validityMonths: createNumberInput({ label: t('checklist.form.monthCount'), ...VALIDITY_BOUNDS_MONTHS }),
      group: z.enum(CHECKLIST_GROUPS),
      notes: createNoteInput(),
    }),
    {
      title: item?.title ?? '',
      validityMonths: formatNumberInput(item?.validityMonths),
      group: item?.group ?? 'own',
      notes: item?.notes ?? '',
    },
  );

  return (
    <FormSheetLayout
      title={t(item ? 'checklist.form.editTitle' : 'checklist.add')}
      form={form}
      onSave={(details) => saveDetails(details, item)}
      onSaved={({ validityMonths }) => {
        if (item?.done && validityMonths !== undefined) requestReminderPermission();
      }}
    >
      <TextField control={form.control} name="title" label={nameLabel} autoFocus={!item} />
      <View className="gap-2">
        <NumberField
          control={form.control}
          name="validityMonths"
          hint={t('checklist.form.validityHint')}
          label={t('checklist.detail.validity')}
          unit={t('checklist.form.monthsUnit')}
        />
        <Text variant="secondary">{t('checklist.form.reminderHint', { dayCount: DUE_SOON_DAY_COUNT })}</Text>
      </View>
      <ChoiceField
        control={form.control}
        name="group"
        label={t('checklist.form.group')}
        options={CHECKLIST_GROUPS.map((value) => ({ value, label: t(`checklist.groups.${value}`) }))}
      />
      <NoteField control={form.control} name="notes" />
    </FormSheetLayout>
  );
}

/** Adds an item, or edits the one with `itemId`. */
export function ChecklistItemSheet({ itemId }: { itemId?: string }): ReactElement {
  const item = useOpenedRecord('checklistItem', itemId);
  return itemId !== undefined && !item ? <MissingRecordSheet /> : <ChecklistItemForm item={item} />;
}
