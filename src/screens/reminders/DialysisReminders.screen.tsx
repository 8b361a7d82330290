import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useReminderPermission } from '../../components/reminders/useReminderPermission';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useNavigator } from '../../contexts/navigator';
import { useQuery } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import { PageLayout } from '../../layouts/Page.layout';
import {
  findDialysisSchedule,
  setDialysisRemindersEnabled,
} from '../../services/reminders/dialysisSchedule.service';
import { ReminderBanners } from './components/ReminderBanners';
import { ScheduleCard } from './components/ScheduleCard';

export function DialysisRemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const requestPermission = useReminderPermission();
  const schedule = useQuery(findDialysisSchedule);

  function setEnabled(isEnabled: boolean): void {
    const isSaved = runWrite({ write: (runtime) => setDialysisRemindersEnabled(runtime, isEnabled) });
    if (isSaved && isEnabled) requestPermission();
  }

  return (
    <PageLayout title={t('reminders.dialysis.title')}>
      {schedule ? (
        <>
          <ReminderBanners />
          <ScheduleCard schedule={schedule} />
          <RowGroup>
            <Toggle
              label={t('reminders.dialysis.toggle')}
              description={t('reminders.dialysis.toggleDescription')}
              isOn={schedule.isEnabled}
              onChange={setEnabled}
            />
          </RowGroup>
          <Text variant="secondary" className="px-1.5">
            {t('reminders.dialysis.localTime')}
          </Text>
        </>
      ) : (
        <EmptyState
          icon={BellRing}
          tone="dialysis"
          title={t('reminders.dialysis.emptyTitle')}
          message={t('reminders.dialysis.emptyMessage')}
        >
          <Button
            icon={Plus}
            requiresWrite
            label={t('reminders.dialysis.add')}
            onPress={() => navigator.open('DialysisSchedule')}
          />
        </EmptyState>
      )}
    </PageLayout>
  );
}
