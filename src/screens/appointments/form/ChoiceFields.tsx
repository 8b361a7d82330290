import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { TextField } from '../../../components/forms/TextField';
import { Icon } from '../../../components/Icon';
import { useQuery } from '../../../contexts/useQuery';
import { APPOINTMENT_TYPES, MAX_REMIND_MIN } from '../../../domain/appointments/appointment';
import { listCareContacts } from '../../../services/careTeam.service';
import { describeReminder, formatReminderOffset } from '../appointmentText';
import { TYPE_STYLES } from '../typeStyles';
import { NO_REMINDER } from './appointmentForm';
import type { FormProps } from './formProps';

const REMIND_OPTIONS_MIN = [undefined, 15, 30, 60, 120, 24 * 60, 48 * 60, MAX_REMIND_MIN];

/** The type supplies the title's placeholder, which is saved when the title is blank. */
export function TypeAndTitleFields({ form: { control } }: FormProps): ReactElement {
  const { t } = useTranslation();
  const selectedType = useWatch({ control, name: 'type' });
  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label={t('appointments.fields.type')}
        options={APPOINTMENT_TYPES.map((type) => ({
          value: type,
          label: t(`appointments.types.${type}`),
          adornment: <Icon {...TYPE_STYLES[type]} />,
          className: 'px-1',
        }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('appointments.fields.title')}
        placeholder={t(`appointments.defaultTitles.${selectedType}`)}
      />
    </>
  );
}

/** The contact supplies the location's placeholder, which is saved when the location is blank. */
export function ContactAndLocationFields({ form: { control } }: FormProps): ReactElement {
  const { t } = useTranslation();
  const contacts = useQuery(listCareContacts);
  const contactId = useWatch({ control, name: 'contactId' });
  const address = contacts.find(({ id }) => id === contactId)?.address;
  return (
    <>
      {contacts.length > 0 && (
        <ChoiceField
          control={control}
          name="contactId"
          label={t('appointments.fields.contact')}
          hint={t('appointments.form.contactHint')}
          options={contacts.map(({ id, name }) => ({ value: id, label: name }))}
          isClearable
        />
      )}
      <TextField
        control={control}
        name="location"
        label={t('appointments.fields.location')}
        placeholder={address}
        multiline
        autoCapitalize="words"
      />
    </>
  );
}

export function ReminderField({ form: { control } }: FormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      control={control}
      name="remindMin"
      label={t('appointments.fields.reminder')}
      hint={t('appointments.form.reminderHint')}
      options={REMIND_OPTIONS_MIN.map((remindMin) => ({
        value: remindMin ?? NO_REMINDER,
        label: formatReminderOffset(remindMin),
        accessibleName: describeReminder(remindMin),
        className: 'min-w-[22%]',
      }))}
    />
  );
}
