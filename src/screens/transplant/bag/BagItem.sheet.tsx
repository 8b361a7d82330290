import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTextInput, requireInput } from '../../../components/forms/inputSchemas';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useDeleteRecord, useWrite } from '../../../contexts/useWrite';
import type { BagItem } from '../../../domain/transplant/bag';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../../layouts/MissingRecord';
import { useOpenedRecord } from '../../../layouts/useOpenedRecord';
import { saveRecord } from '../../../services/records.service';
import { addBagItem } from '../../../services/transplant/bag.service';

function BagItemForm({ item }: { item: BagItem | undefined }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const label = t('checklist.bag.name');
  const form = useSchemaForm(z.object({ title: requireInput(label, createTextInput(label)) }), {
    title: item?.title ?? '',
  });

  function saveItem({ title }: { title: string }): boolean {
    return runWrite({
      write: (runtime) =>
        item ? saveRecord(runtime, 'bagItem', { ...item, title }) : addBagItem(runtime, title),
      message: t(item ? 'checklist.saved' : 'checklist.added', { title }),
    });
  }

  return (
    <FormSheetLayout
      title={t(item ? 'checklist.bag.editTitle' : 'checklist.bag.add')}
      form={form}
      onSave={saveItem}
      onDelete={
        item && (() => deleteWithUndo('bagItem', item.id, t('checklist.deleted', { title: item.title })))
      }
    >
      <TextField control={form.control} name="title" label={label} autoFocus={!item} />
    </FormSheetLayout>
  );
}

/** Adds an item to the hospital bag, or edits the one with `itemId`. */
export function BagItemSheet({ itemId }: { itemId?: string }): ReactElement {
  const item = useOpenedRecord('bagItem', itemId);
  return itemId !== undefined && !item ? <MissingRecordSheet /> : <BagItemForm item={item} />;
}
