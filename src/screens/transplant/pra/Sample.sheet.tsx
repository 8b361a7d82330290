import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '../../../components/forms/DateTimeFields';
import { createPastInput } from '../../../components/forms/inputSchemas';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useToday } from '../../../contexts/useQuery';
import { useDeleteRecord, useSaveRecord } from '../../../contexts/useWrite';
import type { AntibodySample } from '../../../domain/transplant/sample';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../../layouts/MissingRecord';
import { useOpenedRecord } from '../../../layouts/useOpenedRecord';

function SampleForm({ sample }: { sample: AntibodySample | undefined }): ReactElement {
  const { t } = useTranslation();
  const saveWithUndo = useSaveRecord();
  const deleteWithUndo = useDeleteRecord();
  const today = useToday();
  const label = t('pra.sample.form.sentOn');
  const form = useSchemaForm(z.object({ sentOn: createPastInput(label, () => today) }), {
    sentOn: sample?.sentOn ?? today,
  });

  function saveSample(values: Pick<AntibodySample, 'sentOn'>): boolean {
    return saveWithUndo('antibodySample', { ...sample, ...values }, t('pra.sample.saved'));
  }

  return (
    <FormSheetLayout
      title={t(sample ? 'pra.sample.form.editTitle' : 'pra.sample.page.add')}
      form={form}
      onSave={saveSample}
      onDelete={sample && (() => deleteWithUndo('antibodySample', sample.id, t('pra.sample.deleted')))}
    >
      <DateField control={form.control} name="sentOn" label={label} maximumDate={today} />
    </FormSheetLayout>
  );
}

/** Adds a date sent, or edits the one with `sampleId`. */
export function SampleSheet({ sampleId }: { sampleId?: string }): ReactElement {
  const sample = useOpenedRecord('antibodySample', sampleId);
  return sampleId !== undefined && !sample ? <MissingRecordSheet /> : <SampleForm sample={sample} />;
}
