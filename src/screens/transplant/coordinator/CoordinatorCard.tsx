import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactAvatar } from '../../../components/contacts/ContactAvatar';
import { HandOffButton } from '../../../components/contacts/HandOffButton';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import type { CareContact } from '../../../domain/careTeam/careContact';
import { getCoordinator, listCareContacts } from '../../../services/careTeam.service';

function CoordinatorRow({ contact }: { contact: CareContact }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isStacked = useIsStacked();
  const { id, name, phone, email } = contact;
  return (
    <Row
      leading={!isStacked && <ContactAvatar contact={contact} />}
      title={name}
      subtitle={t('careTeam.roles.transplantCoordinator')}
      onPress={() => navigator.open('CareContact', { contactId: id })}
      action={
        (phone ?? email) && (
          <>
            {phone && <HandOffButton kind="call" name={name} value={phone} />}
            {email && <HandOffButton kind="email" name={name} value={email} />}
          </>
        )
      }
    />
  );
}

function MissingCoordinatorRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const hasContacts = useQuery(listCareContacts).length > 0;
  return (
    <Row
      icon={UserPlus}
      tone="success"
      title={t(hasContacts ? 'careTeam.coordinator.choose' : 'careTeam.coordinator.add')}
      subtitle={t('careTeam.coordinator.purpose')}
      requiresWrite
      onPress={() =>
        hasContacts
          ? navigator.open('CoordinatorPicker')
          : navigator.open('CareContactForm', { purpose: 'coordinator' })
      }
    />
  );
}

export function CoordinatorCard(): ReactElement {
  const coordinator = useQuery(getCoordinator);
  return (
    <RowGroup>{coordinator ? <CoordinatorRow contact={coordinator} /> : <MissingCoordinatorRow />}</RowGroup>
  );
}
