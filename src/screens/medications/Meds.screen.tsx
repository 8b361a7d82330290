import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useNavigator } from '../../contexts/navigator';
import { useQuery, useToday } from '../../contexts/useQuery';
import { PageLayout } from '../../layouts/Page.layout';
import { getDoseDay } from '../../services/medications/doseDay.service';
import { listMedications } from '../../services/medications/medication.service';
import { HistoryView } from './views/HistoryView';
import { ListView } from './views/ListView';
import { TodayView } from './views/TodayView';

const VIEWS = ['today', 'list', 'history'] as const;

export function MedsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [view, setView] = useState<(typeof VIEWS)[number]>('today');
  const isEmpty = useQuery(listMedications).length === 0;
  const { groups, scheduledCount, takenCount } = useQuery(getDoseDay, useToday());

  const addProps = {
    icon: Plus,
    requiresWrite: true,
    label: t('medications.add'),
    onPress: () => navigator.open('MedicationForm'),
  };
  const header = {
    isTabRoot: true,
    title: t('medications.title'),
    subtitle:
      scheduledCount > 0
        ? t('medications.progress', { taken: takenCount, count: scheduledCount })
        : t('medications.subtitle'),
    action: <IconButton variant="solid" {...addProps} />,
  };

  if (isEmpty) {
    return (
      <PageLayout {...header}>
        <EmptyState
          icon={Pill}
          tone="meds"
          title={t('medications.emptyTitle')}
          message={t('medications.emptyMessage')}
        >
          <Button {...addProps} />
        </EmptyState>
      </PageLayout>
    );
  }

  const viewSelector = (
    <SegmentedControl
      label={t('medications.views.label')}
      options={VIEWS.map((value) => ({ value, label: t(`medications.views.${value}`) }))}
      value={view}
      onChange={(value) => setView(value)}
    />
  );
  switch (view) {
    case 'today':
      return <TodayView header={header} viewSelector={viewSelector} groups={groups} />;
    case 'list':
      return <ListView header={header} viewSelector={viewSelector} />;
    case 'history':
      return <HistoryView header={header} viewSelector={viewSelector} />;
  }
}
