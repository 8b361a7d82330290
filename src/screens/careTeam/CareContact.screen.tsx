import Pencil from 'lucide-react-native/icons/pencil';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Plus from 'lucide-react-native/icons/plus';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useNavigator } from '../../contexts/navigator';
import { useQuery, useRecord } from '../../contexts/useQuery';
import type { CareContact } from '../../domain/careTeam/careContact';
import { MissingRecordPage } from '../../layouts/MissingRecord';
import { PageLayout } from '../../layouts/Page.layout';
import { DetailPaneContext } from '../../layouts/pane';
import { getCoordinator, getUrgentContact } from '../../services/careTeam.service';
import { ContactSummaryCard } from './components/ContactSummaryCard';
import { listContactDetails } from './contactDetails';
import { useDeleteContact } from './useDeleteContact';

function ContactPage({ contact }: { contact: CareContact }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isDetailPane = use(DetailPaneContext);
  const deleteContact = useDeleteContact();
  const isCoordinator = useQuery(getCoordinator)?.id === contact.id;
  const isUrgentContact = useQuery(getUrgentContact)?.id === contact.id;
  const details = listContactDetails(contact);

  const openForm = (): void => navigator.open('CareContactForm', { contactId: contact.id });

  function handleDelete(): void {
    if (deleteContact(contact) && !isDetailPane) navigator.goBack();
  }

  return (
    <PageLayout
      title={t('careTeam.detail.title')}
      action={<IconButton icon={Pencil} requiresWrite label={t('careTeam.detail.edit')} onPress={openForm} />}
    >
      <ContactSummaryCard contact={contact} />
      {details.length === 0 ? (
        <Button icon={Plus} requiresWrite label={t('careTeam.detail.addDetails')} onPress={openForm} />
      ) : (
        <RowGroup>
          {details.map(({ field, value }) => (
            <View key={field} className="px-4 py-3">
              <Text variant="secondary">{t(`careTeam.fields.${field}`)}</Text>
              <Text selectable variant="label">
                {value}
              </Text>
            </View>
          ))}
        </RowGroup>
      )}
      {isCoordinator && (
        <RowGroup>
          <Row
            title={t('careTeam.coordinator.change')}
            subtitle={t('careTeam.coordinator.shownOnTransplant', { name: contact.name })}
            requiresWrite
            onPress={() => navigator.open('CoordinatorPicker')}
          />
        </RowGroup>
      )}
      {isUrgentContact && (
        <Banner
          icon={PhoneCall}
          tone="foreground"
          title={t('careTeam.detail.urgentTitle')}
          message={t('careTeam.detail.urgentMessage')}
        />
      )}
      <DeleteButton label={t('careTeam.detail.delete')} onPress={handleDelete} />
    </PageLayout>
  );
}

export function CareContactScreen({ contactId }: { contactId: string }): ReactElement {
  const { t } = useTranslation();
  const contact = useRecord('careContact', contactId);
  return contact ? (
    <ContactPage contact={contact} />
  ) : (
    <MissingRecordPage title={t('careTeam.detail.title')} />
  );
}
