import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InstantField } from '../../components/forms/DateTimeFields';
import { NoteField } from '../../components/forms/TextField';
import { useNavigator } from '../../contexts/navigator';
import { useRuntime } from '../../contexts/runtime';
import { useMeasures, useQuery } from '../../contexts/useQuery';
import { useDeleteRecord, useWrite } from '../../contexts/useWrite';
import { isReadingEmpty, type ReadingDraft, type VitalReading } from '../../domain/vitals/reading';
import { formatMeasure } from '../../i18n/format';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { useOpenedRecord } from '../../layouts/useOpenedRecord';
import { deleteRecord, saveRecord } from '../../services/records.service';
import { getLatestWeight } from '../../services/vitals/latest.service';
import { isCallNeeded } from '../../services/vitals/readings.service';
import { VitalsPrompt } from './components/VitalsPrompt';
import { SymptomsField } from './form/SymptomsField';
import { useReadingForm } from './form/useReadingForm';
import { VitalNumberField } from './form/VitalNumberField';

function VitalsForm({ reading }: { reading: VitalReading | undefined }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const { weight } = useMeasures();
  const latestWeight = useQuery(getLatestWeight);
  const [id] = useState(() => reading?.id ?? runtime.ports.idGenerator.createId());
  const { form, fields, ownSymptoms } = useReadingForm(reading);
  const { control } = form;
  const [temperatureText, symptoms] = useWatch({ control, name: ['tempC', 'symptoms'] });

  function saveReading(draft: ReadingDraft): boolean {
    if (isReadingEmpty(draft)) {
      form.setError('root', { message: t('vitals.form.errors.empty') });
      return false;
    }
    return runWrite({
      write: () => saveRecord(runtime, 'vitalReading', { ...reading, ...draft, id }),
      undo: () =>
        reading ? saveRecord(runtime, 'vitalReading', reading) : deleteRecord(runtime, 'vitalReading', id),
      // The alert sheet confirms the save itself, and a toast would cover it.
      message: isCallNeeded(runtime, draft) ? undefined : t(reading ? 'vitals.updated' : 'vitals.saved'),
    });
  }

  function openAlert(draft: ReadingDraft): void {
    if (isCallNeeded(runtime, draft)) navigator.open('VitalsAlert', { readingId: id });
  }

  const fieldProps = { control, fields };
  return (
    <FormSheetLayout
      title={t(reading ? 'vitals.edit' : 'vitals.log')}
      subtitle={reading ? undefined : t('vitals.form.hint')}
      form={form}
      onSave={saveReading}
      onSaved={openAlert}
      onDelete={reading && (() => deleteWithUndo('vitalReading', id, t('vitals.deleted')))}
    >
      <VitalNumberField
        {...fieldProps}
        name="systolic"
        hint={t('vitals.form.hints.systolic')}
        autoFocus={!reading}
      />
      <VitalNumberField {...fieldProps} name="diastolic" hint={t('vitals.form.hints.diastolic')} />
      <VitalNumberField {...fieldProps} name="pulse" />
      <VitalNumberField
        {...fieldProps}
        name="weightKg"
        hint={
          latestWeight && !reading
            ? t('vitals.form.lastWeight', { weight: formatMeasure(latestWeight.weightKg, weight) })
            : undefined
        }
        lastWeightKg={reading?.weightKg ?? latestWeight?.weightKg}
      />
      <VitalNumberField {...fieldProps} name="tempC" />
      <VitalsPrompt values={{ tempC: fields.tempC.input.safeParse(temperatureText).data, symptoms }} />
      <SymptomsField form={form} ownSymptoms={ownSymptoms} />
      <InstantField control={control} name="takenAt" label={t('vitals.form.time')} isPastOnly />
      <NoteField control={control} name="notes" />
    </FormSheetLayout>
  );
}

/** Logs a reading, or edits the one with `readingId`. */
export function VitalsFormSheet({ readingId }: { readingId?: string }): ReactElement {
  const reading = useOpenedRecord('vitalReading', readingId);
  return readingId !== undefined && !reading ? <MissingRecordSheet /> : <VitalsForm reading={reading} />;
}
