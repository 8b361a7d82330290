import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InstantField } from '../../../components/forms/DateTimeFields';
import { InstantInput } from '../../../components/forms/DateTimeInputs';
import { addMilliseconds, getDurationMs } from '../../../domain/appointments/appointment';
import type { Instant } from '../../../lib/dates';
import type { FormProps } from './formProps';

/** Moving the start moves the end with it. */
export function TimeFields({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'startAt' });

  function moveStart(startAt: Instant): void {
    const durationMs = getDurationMs(form.getValues());
    field.onChange(startAt);
    if (durationMs > 0) {
      form.setValue('endAt', addMilliseconds(startAt, durationMs), { shouldDirty: true });
    }
    if (form.getFieldState('endAt').invalid) void form.trigger('endAt');
  }

  return (
    <>
      <InstantInput label={t('appointments.fields.startAt')} value={field.value} onChange={moveStart} />
      <InstantField control={form.control} name="endAt" label={t('appointments.fields.endAt')} />
    </>
  );
}
