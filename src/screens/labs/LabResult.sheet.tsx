import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/forms/DateTimeFields';
import { NoteField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useQuery, useToday } from '../../contexts/useQuery';
import { useDeleteRecord, useWrite } from '../../contexts/useWrite';
import type { LabResult, LabTest } from '../../domain/labs/lab';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { useOpenedRecord } from '../../layouts/useOpenedRecord';
import type { LabDraw } from '../../services/labs/labDraw.service';
import { findLabTest } from '../../services/labs/labTests.service';
import { saveRecord } from '../../services/records.service';
import { createDrawSchema, createEntryValues } from './forms/drawSchema';
import { EntryField } from './forms/EntryField';

function LabResultForm({ test, result }: { test: LabTest; result: LabResult }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const today = useToday();
  const form = useSchemaForm(createDrawSchema(today), {
    drawnAt: result.drawnAt,
    entries: [createEntryValues(test, result)],
    note: result.note ?? '',
  });

  function saveResult({ entries: [entry], ...fields }: LabDraw): boolean {
    return runWrite({
      write: (runtime) => saveRecord(runtime, 'labResult', { ...result, ...entry, ...fields }),
      undo: (runtime) => saveRecord(runtime, 'labResult', result),
      message: t('labs.form.updated'),
    });
  }

  return (
    <FormSheetLayout
      title={t('labs.form.editTitle')}
      form={form}
      onSave={saveResult}
      onDelete={() => deleteWithUndo('labResult', result.id, t('labs.form.deleted'))}
    >
      <DateField control={form.control} name="drawnAt" label={t('labs.form.date')} maximumDate={today} />
      <EntryField control={form.control} index={0} test={test} result={result} isOnlyEntry />
      <NoteField control={form.control} name="note" />
    </FormSheetLayout>
  );
}

export function LabResultSheet({ resultId }: { resultId: string }): ReactElement {
  const result = useOpenedRecord('labResult', resultId);
  const test = useQuery(findLabTest, result?.testId ?? '');
  return result && test ? <LabResultForm test={test} result={result} /> : <MissingRecordSheet />;
}
