import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactAvatar } from '../../../components/contacts/ContactAvatar';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useRecord } from '../../../contexts/useQuery';
import type { Appointment } from '../../../domain/appointments/appointment';
import { findBookedItem } from '../../../services/transplant/checklistBooking.service';

/** The care team contact and the checklist item of `appointment`, if it has either. */
export function LinkedRecords({ appointment }: { appointment: Appointment }): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isStacked = useIsStacked();
  const contact = useRecord('careContact', appointment.contactId);
  const item = useQuery(findBookedItem, appointment.id);
  if (!contact && !item) return null;

  return (
    <RowGroup>
      {contact && (
        <Row
          leading={!isStacked && <ContactAvatar contact={contact} />}
          title={contact.name}
          subtitle={t(`careTeam.roles.${contact.role}`)}
          onPress={() => navigator.open('CareContact', { contactId: contact.id })}
        />
      )}
      {item && (
        <Row
          icon={ClipboardCheck}
          tone="success"
          title={item.title}
          subtitle={t('checklist.title')}
          onPress={() => navigator.open('ChecklistItem', { itemId: item.id })}
        />
      )}
    </RowGroup>
  );
}
