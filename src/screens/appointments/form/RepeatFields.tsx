import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/forms/DateTimeFields';
import { WeekdaysField } from '../../../components/forms/WeekdaysField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Toggle } from '../../../components/Toggle';
import { listRuleDates, type SeriesScope } from '../../../domain/appointments/series';
import { getWeekday, toCalendarDate, type CalendarDate } from '../../../lib/dates';
import { getDefaultUntil, getLatestUntil } from './appointmentForm';
import type { FormProps } from './formProps';

const SCOPES: readonly SeriesScope[] = ['one', 'following'];

/** For an occurrence of a series. */
export function ScopeField({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'isRepeating' });
  return (
    <SegmentedControl
      label={t('appointments.form.scope.label')}
      options={SCOPES.map((value) => ({ value, label: t(`appointments.form.scope.${value}`) }))}
      value={field.value ? 'following' : 'one'}
      onChange={(scope) => field.onChange(scope === 'following')}
    />
  );
}

/** For an appointment that is not part of a series. The first use proposes a rule from the start date. */
export function RepeatToggle({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'isRepeating' });

  function setRepeating(isRepeating: boolean): void {
    const { startAt, weekdays } = form.getValues();
    if (weekdays.length === 0) {
      form.setValue('weekdays', [getWeekday(toCalendarDate(startAt))]);
      form.setValue('until', getDefaultUntil(startAt));
    }
    field.onChange(isRepeating);
  }

  return (
    <Toggle
      label={t('appointments.fields.repeat')}
      description={t('appointments.form.repeatHint')}
      isOn={field.value}
      onChange={setRepeating}
      className="px-0"
    />
  );
}

export function RuleFields({
  form: { control },
  seriesEnd,
}: FormProps & { seriesEnd: CalendarDate | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const [isRepeating, startAt, weekdays, until] = useWatch({
    control,
    name: ['isRepeating', 'startAt', 'weekdays', 'until'],
  });
  if (!isRepeating) return null;

  const start = toCalendarDate(startAt);
  const latest = getLatestUntil(startAt, seriesEnd);
  // An existing series can have moved or deleted occurrences, so its rule does not give its count.
  const count = seriesEnd || until > latest ? 0 : listRuleDates(start, { weekdays, until }).length;
  return (
    <>
      <WeekdaysField control={control} name="weekdays" label={t('appointments.fields.weekdays')} />
      <DateField
        control={control}
        name="until"
        label={t('appointments.fields.until')}
        hint={count > 0 ? t('appointments.form.occurrenceCount', { count }) : undefined}
        minimumDate={start}
        maximumDate={latest}
      />
    </>
  );
}
