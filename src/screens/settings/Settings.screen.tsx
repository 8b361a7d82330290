import Bell from 'lucide-react-native/icons/bell';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupRows } from '../../components/backup/BackupRows';
import { UnreadableRecordsBanner } from '../../components/backup/UnreadableRecordsBanner';
import { Notices } from '../../components/profile/Notices';
import { SubscriptionRow } from '../../components/profile/SubscriptionRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useNavigator } from '../../contexts/navigator';
import { useQuery } from '../../contexts/useQuery';
import { PageLayout } from '../../layouts/Page.layout';
import { findProfile } from '../../services/profile.service';
import { AboutRows } from './components/AboutRows';
import { AppearanceRow } from './components/AppearanceRow';
import { ConnectionRows } from './components/ConnectionRows';
import { ProfileRows } from './components/ProfileRows';

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const profile = useQuery(findProfile);
  if (!profile) return null;

  return (
    <PageLayout
      title={t('settings.title')}
      secondColumn={
        <>
          <SectionHeader title={t('settings.sections.data')} />
          <BackupRows />
          <RowGroup>
            <Row
              icon={Trash}
              tone="danger"
              title={t('settings.erase.title')}
              subtitle={t('settings.erase.subtitle')}
              onPress={() => navigator.open('EraseData')}
            />
          </RowGroup>

          <SectionHeader title={t('settings.sections.notices')} />
          <Notices />

          <SectionHeader title={t('settings.sections.about')} />
          <AboutRows />
        </>
      }
    >
      <UnreadableRecordsBanner />
      <SectionHeader title={t('settings.sections.profile')} />
      <ProfileRows profile={profile} />

      <SectionHeader title={t('settings.sections.app')} />
      <RowGroup>
        <AppearanceRow />
        <Row
          icon={Bell}
          tone="warning"
          title={t('reminders.title')}
          subtitle={t('settings.remindersSubtitle')}
          onPress={() => navigator.open('Reminders')}
        />
        <SubscriptionRow />
      </RowGroup>

      <SectionHeader title={t('settings.sections.connections')} />
      <ConnectionRows />
    </PageLayout>
  );
}
