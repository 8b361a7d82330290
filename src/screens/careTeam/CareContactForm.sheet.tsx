import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createAddressInput,
  createEmailInput,
  createPhoneInput,
} from '../../components/contacts/contactInputs';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { createTextInput, requireInput } from '../../components/forms/inputSchemas';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useRuntime } from '../../contexts/runtime';
import { useWrite } from '../../contexts/useWrite';
import { CARE_ROLES, type CareContact } from '../../domain/careTeam/careContact';
import type { Draft } from '../../domain/record';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { useOpenedRecord } from '../../layouts/useOpenedRecord';
import { saveRecord } from '../../services/records.service';
import { updateTransplant } from '../../services/transplant/listing.service';

interface ContactFormProps {
  contact: CareContact | undefined;
  /** Makes the saved contact the transplant coordinator. */
  isCoordinator: boolean;
}

function ContactForm({ contact, isCoordinator }: ContactFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runWrite = useWrite();
  // Fixed before the first write, so that saving again after a partial failure adds no duplicate.
  const [id] = useState(() => contact?.id ?? runtime.ports.idGenerator.createId());

  const labels = t('careTeam.fields', { returnObjects: true });
  const form = useSchemaForm(
    z.object({
      name: requireInput(labels.name, createTextInput(labels.name)),
      role: z
        .string()
        .nullable()
        .pipe(z.enum(CARE_ROLES, t('careTeam.form.roleError'))),
      phone: createPhoneInput(labels.phone),
      email: createEmailInput(labels.email),
      address: createAddressInput(labels.address),
    }),
    {
      name: contact?.name ?? '',
      role: contact?.role ?? (isCoordinator ? 'transplantCoordinator' : null),
      phone: contact?.phone ?? '',
      email: contact?.email ?? '',
      address: contact?.address ?? '',
    },
  );

  function saveContact(values: Draft<CareContact>): boolean {
    return runWrite({
      write: () => {
        saveRecord(runtime, 'careContact', { ...values, id });
        if (isCoordinator) updateTransplant(runtime, { coordinatorId: id });
      },
      message: t('careTeam.saved', { name: values.name }),
    });
  }

  const addTitle = t(isCoordinator ? 'careTeam.coordinator.add' : 'careTeam.add');
  return (
    <FormSheetLayout title={contact ? t('careTeam.detail.edit') : addTitle} form={form} onSave={saveContact}>
      <TextField
        control={form.control}
        name="name"
        label={labels.name}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!isCoordinator && (
        <ChoiceField
          control={form.control}
          name="role"
          label={labels.role}
          options={CARE_ROLES.map((role) => ({ value: role, label: t(`careTeam.roles.${role}`) }))}
        />
      )}
      <TextField
        control={form.control}
        name="phone"
        label={labels.phone}
        hint={t('careTeam.form.phoneHint')}
        inputMode="tel"
      />
      <TextField
        control={form.control}
        name="email"
        label={labels.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="address"
        label={labels.address}
        autoCapitalize="words"
        multiline
      />
    </FormSheetLayout>
  );
}

/** Adds a contact, or edits the one with `contactId`. */
export function CareContactFormSheet({
  contactId,
  purpose,
}: {
  contactId?: string;
  purpose?: 'coordinator';
}): ReactElement {
  const contact = useOpenedRecord('careContact', contactId);
  if (contactId !== undefined && !contact) return <MissingRecordSheet />;
  return <ContactForm contact={contact} isCoordinator={purpose === 'coordinator'} />;
}
