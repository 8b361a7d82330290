import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupRows } from '../../components/backup/BackupRows';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useNavigator } from '../../contexts/navigator';
import { PageLayout } from '../../layouts/Page.layout';
import { ReportCard } from './components/ReportCard';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <PageLayout title={t('reports.title')} subtitle={t('reports.subtitle')}>
      <ReportCard kind="snapshot" onPress={() => navigator.open('CaregiverSnapshot')} />
      <ReportCard kind="visit" onPress={() => navigator.open('VisitSummaryOptions')} />
      <Text variant="secondary" className="px-1.5">
        {t('reports.privacy')}
      </Text>
      <SectionHeader title={t('reports.yourData')} />
      <BackupRows />
    </PageLayout>
  );
}
