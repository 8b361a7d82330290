import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateInput } from '../../../components/forms/DateTimeInputs';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useReminderPermission } from '../../../components/reminders/useReminderPermission';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { useDeleteRecord, useWrite } from '../../../contexts/useWrite';
import { SAMPLE_INTERVALS_MONTHS, SAMPLE_SCHEDULE_ID } from '../../../domain/transplant/sample';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { useOpenedRecord } from '../../../layouts/useOpenedRecord';
import { addCalendarMonths } from '../../../lib/dates';
import { getSampleStatus, saveSampleSchedule } from '../../../services/transplant/sample.service';

/** `pickedDueOn` is empty until the patient picks a date. Until then, the due date follows the interval. */
const formSchema = z.object({ intervalMonths: z.literal(SAMPLE_INTERVALS_MONTHS), pickedDueOn: z.string() });

export function SampleScheduleSheet(): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const requestPermission = useReminderPermission();
  const today = useToday();
  const schedule = useOpenedRecord('sampleSchedule', SAMPLE_SCHEDULE_ID);
  const { next, lastSentOn } = useQuery(getSampleStatus);

  const form = useSchemaForm(formSchema, { intervalMonths: schedule?.intervalMonths ?? 1, pickedDueOn: '' });
  const [intervalMonths, pickedDueOn] = useWatch({
    control: form.control,
    name: ['intervalMonths', 'pickedDueOn'],
  });
  const suggestedDueOn =
    next?.intervalMonths === intervalMonths
      ? next.dueOn
      : addCalendarMonths(lastSentOn ?? today, intervalMonths);
  const dueOn = pickedDueOn || suggestedDueOn;

  return (
    <FormSheetLayout
      title={t('pra.sample.schedule.title')}
      subtitle={t('pra.sample.schedule.hint')}
      form={form}
      onSave={() =>
        runWrite({
          write: (runtime) => saveSampleSchedule(runtime, { intervalMonths, dueOn }),
          message: t('pra.sample.schedule.saved'),
        })
      }
      onSaved={requestPermission}
      onDelete={
        schedule && (() => deleteWithUndo('sampleSchedule', schedule.id, t('pra.sample.schedule.deleted')))
      }
    >
      <ChoiceField
        control={form.control}
        name="intervalMonths"
        label={t('pra.sample.schedule.interval')}
        options={SAMPLE_INTERVALS_MONTHS.map((value) => ({
          value,
          label: t(`pra.sample.schedule.intervals.${value}`),
        }))}
      />
      <DateInput
        label={t('pra.sample.schedule.dueOn')}
        value={dueOn}
        onChange={(date) => form.setValue('pickedDueOn', date, { shouldDirty: true })}
      />
    </FormSheetLayout>
  );
}
