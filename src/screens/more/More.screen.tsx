import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubscriptionRow } from '../../components/profile/SubscriptionRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useNavigator } from '../../contexts/navigator';
import { PageLayout } from '../../layouts/Page.layout';
import {
  AppointmentsRow,
  CareTeamRow,
  FluidLogRow,
  RemindersRow,
  TransplantRow,
} from './components/areaRows';
import { ProfileCard } from './components/ProfileCard';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <PageLayout
      isTabRoot
      title={t('common.tabs.More')}
      secondColumn={
        <>
          <SectionHeader title={t('more.sections.daily')} />
          <RowGroup>
            <FluidLogRow />
            <RemindersRow />
          </RowGroup>

          <SectionHeader title={t('more.sections.app')} />
          <RowGroup>
            <SubscriptionRow />
            <Row
              icon={Settings}
              tone="muted"
              title={t('settings.title')}
              subtitle={t('more.settings')}
              onPress={() => navigator.open('Settings')}
            />
          </RowGroup>
        </>
      }
    >
      <ProfileCard />

      <SectionHeader title={t('more.sections.care')} />
      <RowGroup>
        <TransplantRow />
        <AppointmentsRow />
        <CareTeamRow />
        <Row
          icon={FileText}
          tone="labs"
          title={t('reports.title')}
          subtitle={t('more.reports')}
          onPress={() => navigator.open('Reports')}
        />
      </RowGroup>
    </PageLayout>
  );
}
