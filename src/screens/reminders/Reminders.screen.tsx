import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Toggle } from '../../components/Toggle';
import { useNavigator } from '../../contexts/navigator';
import { useQuery } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import { PageLayout } from '../../layouts/Page.layout';
import { findDialysisSchedule } from '../../services/reminders/dialysisSchedule.service';
import { areDetailsShown, setDetailsShown } from '../../services/reminders/reminderDetails.service';
import { NotificationStatusRow } from './components/NotificationStatusRow';
import { ReminderBanners } from './components/ReminderBanners';
import { UpcomingReminders } from './components/UpcomingReminders';
import { formatScheduleSummary } from './formatSchedule';
import { REMINDER_APPEARANCE } from './reminderAppearance';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const schedule = useQuery(findDialysisSchedule);
  const hasDetails = useQuery(areDetailsShown);

  return (
    <PageLayout title={t('reminders.title')}>
      <ReminderBanners />
      <RowGroup>
        <NotificationStatusRow />
        <Row
          {...REMINDER_APPEARANCE.dialysis}
          title={t('reminders.dialysis.title')}
          subtitle={formatScheduleSummary(schedule)}
          onPress={() => navigator.open('DialysisReminders')}
        />
      </RowGroup>
      <RowGroup>
        <Toggle
          label={t('reminders.details.label')}
          description={t('reminders.details.description')}
          isOn={hasDetails}
          onChange={(isOn) => runWrite({ write: (runtime) => setDetailsShown(runtime, isOn) })}
        />
      </RowGroup>
      <UpcomingReminders />
    </PageLayout>
  );
}
