import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '../../../components/forms/DateTimeFields';
import { createPastInput } from '../../../components/forms/inputSchemas';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { OptionList } from '../../../components/OptionList';
import { useReminderPermission } from '../../../components/reminders/useReminderPermission';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import { WAITING_TIME_BASES, type WaitingTimeStart } from '../../../domain/transplant/listing';
import type { ListingPeriod } from '../../../domain/transplant/waitingTime';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../../layouts/MissingRecord';
import { formatDate } from '../../../lib/formatDates';
import { findProfile } from '../../../services/profile.service';
import {
  getCurrentListingChange,
  getListing,
  setWaitingTimeStart,
} from '../../../services/transplant/listing.service';

function WaitingTimeForm({ period }: { period: ListingPeriod }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const requestReminderPermission = useReminderPermission();
  const today = useToday();
  const followUpOn = useQuery(getCurrentListingChange)?.hold?.followUpOn;
  const isOnDialysis = useQuery(findProfile)?.modality !== 'none';
  const { start, listedOn, endedOn } = period;
  const defaultStart: WaitingTimeStart = isOnDialysis
    ? { basis: 'dialysisStart', date: '' }
    : { basis: 'listingDate', date: listedOn };

  const dateLabel = t('transplant.waitingTime.date');
  const pastDateInput = createPastInput(dateLabel, () => today);
  const dateInput = endedOn
    ? pastDateInput.refine(
        (date) => date <= endedOn,
        t('transplant.waitingTime.afterEnd', { date: formatDate(endedOn) }),
      )
    : pastDateInput;
  const form = useSchemaForm(
    z.object({ basis: z.enum(WAITING_TIME_BASES), date: dateInput }),
    start ?? defaultStart,
  );
  const { field: basisField } = useController({ control: form.control, name: 'basis' });

  function selectBasis(basis: WaitingTimeStart['basis']): void {
    // The listing date is prefilled, so it must not stay behind under another name.
    if (basis === 'listingDate') form.setValue('date', listedOn, { shouldValidate: true });
    else if (basisField.value === 'listingDate') form.setValue('date', '');
    basisField.onChange(basis);
  }

  return (
    <FormSheetLayout
      title={t('transplant.waitingTime.title')}
      subtitle={t('transplant.waitingTime.formHint')}
      form={form}
      // The status form leaves this request to the sheet that follows it, so that two sheets do not open at once.
      onSaved={followUpOn ? requestReminderPermission : undefined}
      onSave={(values) =>
        runWrite({
          write: (runtime) => setWaitingTimeStart(runtime, values),
          message: t('transplant.waitingTime.saved'),
        })
      }
    >
      <OptionList
        label={t('transplant.waitingTime.basisLabel')}
        options={WAITING_TIME_BASES.map((basis) => ({
          value: basis,
          label: t(`transplant.waitingTime.basis.${basis}.name`),
          description: t(`transplant.waitingTime.basis.${basis}.description`),
        }))}
        value={basisField.value}
        onChange={selectBasis}
      />
      <DateField control={form.control} name="date" label={dateLabel} maximumDate={endedOn ?? today} />
    </FormSheetLayout>
  );
}

export function WaitingTimeSheet(): ReactElement {
  const { period } = useQuery(getListing);
  return period ? <WaitingTimeForm period={period} /> : <MissingRecordSheet />;
}
