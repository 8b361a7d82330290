import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useNavigator } from '../../contexts/navigator';
import { useQuery } from '../../contexts/useQuery';
import { ListLayout } from '../../layouts/List.layout';
import { TwoPaneLayout } from '../../layouts/TwoPane.layout';
import { useDetailSelection } from '../../layouts/useDetailSelection';
import { groupBy } from '../../lib/collections';
import { listCareContacts } from '../../services/careTeam.service';
import { CareContactScreen } from './CareContact.screen';
import { ContactRow } from './components/ContactRow';

export function CareTeamScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const contacts = useQuery(listCareContacts);
  const { selectedId, selectItem } = useDetailSelection(
    contacts.map(({ id }) => id),
    (contactId) => navigator.open('CareContact', { contactId }),
  );

  const addProps = {
    icon: Plus,
    requiresWrite: true,
    label: t('careTeam.add'),
    onPress: () => navigator.open('CareContactForm'),
  };

  const sections = [...groupBy(contacts, ({ role }) => role)].map(([role, items]) => ({
    key: role,
    title: t(`careTeam.roles.${role}`),
    items,
  }));

  return (
    <TwoPaneLayout detail={selectedId && <CareContactScreen key={selectedId} contactId={selectedId} />}>
      <ListLayout
        title={t('careTeam.title')}
        subtitle={contacts.length > 0 ? t('careTeam.contactCount', { count: contacts.length }) : undefined}
        action={<IconButton variant="solid" {...addProps} />}
        emptyState={
          <EmptyState
            icon={Users}
            tone="accent"
            title={t('careTeam.emptyTitle')}
            message={t('careTeam.emptyMessage')}
          >
            <Button {...addProps} />
          </EmptyState>
        }

        sections={sections}
        renderRow={(contact) => (
          <ContactRow
            contact={contact}
            isSelected={contact.id === selectedId}
            onPress={() => selectItem(contact.id)}
          />
        )}
      />
    </TwoPaneLayout>
  );
}
