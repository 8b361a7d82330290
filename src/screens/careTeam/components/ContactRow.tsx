import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactAvatar } from '../../../components/contacts/ContactAvatar';
import { HandOffButton } from '../../../components/contacts/HandOffButton';
import { DeletableRow } from '../../../components/DeletableRow';
import { useIsStacked } from '../../../components/theme';
import type { CareContact } from '../../../domain/careTeam/careContact';
import { useDeleteContact } from '../useDeleteContact';

interface ContactRowProps {
  contact: CareContact;
  isSelected: boolean;
  onPress(): void;
}

export function ContactRow({ contact, isSelected, onPress }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const deleteContact = useDeleteContact();
  const { name, phone, email, address } = contact;
  const preferredValue = phone ?? email;

  return (
    <DeletableRow
      leading={!isStacked && <ContactAvatar contact={contact} />}
      title={name}
      subtitle={preferredValue ?? address?.split('\n')[0] ?? t('careTeam.noDetails')}
      action={
        preferredValue && <HandOffButton kind={phone ? 'call' : 'email'} name={name} value={preferredValue} />
      }
      isSelected={isSelected}
      onPress={onPress}
      onDelete={() => deleteContact(contact)}
    />
  );
}
