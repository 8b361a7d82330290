import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTimesInput, createWeekdaysInput } from '../../components/forms/scheduleSchemas';
import { TimesField } from '../../components/forms/TimesField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { WeekdaysField } from '../../components/forms/WeekdaysField';
import { useReminderPermission } from '../../components/reminders/useReminderPermission';
import { useRuntime } from '../../contexts/runtime';
import { useQuery } from '../../contexts/useQuery';
import { useDeleteRecord, useWrite } from '../../contexts/useWrite';
import { getSuggestedSchedule } from '../../domain/reminders/dialysisSchedule';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { findProfile } from '../../services/profile.service';
import {
  findDialysisSchedule,
  saveDialysisSchedule,
} from '../../services/reminders/dialysisSchedule.service';

export function DialysisScheduleSheet(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const requestPermission = useReminderPermission();
  const profile = useQuery(findProfile);
  // Read once, so that the sheet does not change while it closes after a save or a delete.
  const [schedule] = useState(() => findDialysisSchedule(runtime));

  const { weekdays, times } = schedule ?? getSuggestedSchedule(profile?.modality);
  const form = useSchemaForm(z.object({ weekdays: createWeekdaysInput(), times: createTimesInput() }), {
    weekdays,
    times,
  });

  return (
    <FormSheetLayout
      title={t('reminders.dialysis.formTitle')}
      form={form}
      onSave={(values) => runWrite({ write: () => saveDialysisSchedule(runtime, values) })}
      onSaved={requestPermission}
      onDelete={
        schedule &&
        (() => deleteWithUndo('dialysisReminderSchedule', schedule.id, t('reminders.dialysis.deleted')))
      }
    >
      <WeekdaysField control={form.control} name="weekdays" label={t('reminders.dialysis.days')} />
      <TimesField control={form.control} name="times" />
    </FormSheetLayout>
  );
}
