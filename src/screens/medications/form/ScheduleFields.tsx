import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateTimeFields';
import { NumberField } from '../../../components/forms/NumberField';
import { TimesField } from '../../../components/forms/TimesField';
import { WeekdaysField } from '../../../components/forms/WeekdaysField';
import { useIsStacked } from '../../../components/theme';
import { useQuery } from '../../../contexts/useQuery';
import { doTimesStartTomorrow } from '../../../services/medications/editMedication.service';
import { FREQUENCIES, type MedicationFormValues } from './medicationForm';

interface ScheduleFieldsProps {
  control: Control<MedicationFormValues, unknown, unknown>;
  /** The medication that is being edited. */
  medId: string | undefined;
}

export function ScheduleFields({ control, medId }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const [frequency, times] = useWatch({ control, name: ['frequency', 'times'] });
  const hasTimes = frequency !== 'asNeeded';
  const startsTomorrow = useQuery(doTimesStartTomorrow, medId, hasTimes ? times : []);

  return (
    <>
      <ChoiceField
        control={control}
        name="frequency"
        label={t('medications.form.frequency')}
        hint={hasTimes ? undefined : t('medications.form.asNeededHint')}
        options={FREQUENCIES.map((value) => ({
          value,
          label: t(`medications.form.frequencies.${value}`),
          className: isStacked ? 'basis-full' : 'basis-[45%]',
        }))}
      />
      {frequency === 'weekdays' && (
        <WeekdaysField control={control} name="days" label={t('medications.form.days')} />
      )}
      {frequency === 'interval' && (
        <>
          <NumberField control={control} name="weeks" label={t('medications.form.weeks')} step={1} />
          <DateField control={control} name="firstDate" label={t('medications.form.firstDate')} />
        </>
      )}
      {hasTimes && <TimesField control={control} name="times" />}
      {startsTomorrow && (
        <Banner
          isAlert
          icon={CalendarClock}
          tone="accent"
          title={t('medications.form.startsTomorrow')}
          message={t('medications.form.startsTomorrowMessage')}
        />
      )}
    </>
  );
}
