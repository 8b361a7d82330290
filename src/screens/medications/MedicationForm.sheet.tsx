import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useReminderPermission } from '../../components/reminders/useReminderPermission';
import { useRuntime } from '../../contexts/runtime';
import { useToday } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import { isAsNeeded, type Medication } from '../../domain/medications/medication';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { useOpenedRecord } from '../../layouts/useOpenedRecord';
import { addMedication, updateMedication } from '../../services/medications/editMedication.service';
import { getStock } from '../../services/medications/stock.service';
import { saveRecord } from '../../services/records.service';
import { DoseFields } from './form/DoseFields';
import {
  createMedicationFormSchema,
  getInitialValues,
  type MedicationFormOutput,
} from './form/medicationForm';
import { ScheduleFields } from './form/ScheduleFields';
import { StockFields } from './form/StockFields';

function MedicationForm({ medication }: { medication: Medication | undefined }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const runWrite = useWrite();
  const requestPermission = useReminderPermission();
  const [initialPillsLeft] = useState(() => medication && getStock(runtime, medication)?.pillsLeft);
  const form = useSchemaForm(
    createMedicationFormSchema(),
    getInitialValues(today, medication, initialPillsLeft),
  );
  const { control } = form;

  function saveMedication({ details, onHand }: MedicationFormOutput): boolean {
    const { name } = details;
    if (!medication) {
      return runWrite({
        write: () => addMedication(runtime, details, onHand),
        message: t('medications.form.added', { name }),
      });
    }
    // An untouched field is not a new count.
    const changes = onHand === initialPillsLeft ? details : { ...details, onHand };
    return runWrite({
      write: () => updateMedication(runtime, medication.id, changes),
      undo: () => saveRecord(runtime, 'medication', medication),
      message: t('medications.form.updated', { name }),
    });
  }

  function handleSaved({ details }: MedicationFormOutput): void {
    if (!isAsNeeded(details) || details.refillAt !== undefined) requestPermission();
  }

  return (
    <FormSheetLayout
      title={t(medication ? 'medications.form.editTitle' : 'medications.add')}
      subtitle={medication && t('medications.form.editHint')}
      form={form}
      onSave={saveMedication}
      onSaved={handleSaved}
    >
      <TextField
        control={control}
        name="name"
        label={t('medications.form.name')}
        autoCorrect={false}
        autoFocus={!medication}
      />
      <DoseFields control={control} />
      <View className="h-px bg-separator" />
      <ScheduleFields control={control} medId={medication?.id} />
      <View className="h-px bg-separator" />
      <StockFields control={control} />
      <TextField
        control={control}
        name="note"
        label={t('medications.form.note')}
        hint={t('medications.form.noteHint')}
        autoCapitalize="none"
      />
    </FormSheetLayout>
  );
}

/** Adds a medication, or edits the one with `medId`. */
export function MedicationFormSheet({ medId }: { medId?: string }): ReactElement {
  const medication = useOpenedRecord('medication', medId);
  return medId !== undefined && !medication ? (
    <MissingRecordSheet />
  ) : (
    <MedicationForm medication={medication} />
  );
}
