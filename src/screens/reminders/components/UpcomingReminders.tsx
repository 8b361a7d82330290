import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { formatDayAndTime } from '../../../i18n/format';
import { getReminderPlan } from '../../../services/reminders/reminderPlan.service';
import { REMINDER_APPEARANCE } from '../reminderAppearance';

const MAX_ROW_COUNT = 8;

export function UpcomingReminders(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { reminders } = useQuery(getReminderPlan, MAX_ROW_COUNT);

  return (
    <>
      <SectionHeader title={t('reminders.upcoming.title')} />
      <RowGroup>
        {reminders.length === 0 && (
          <Row
            icon={AlarmClock}
            tone="muted"
            title={t('reminders.upcoming.emptyTitle')}
            subtitle={t('reminders.upcoming.emptyMessage')}
          />
        )}
        {reminders.map(({ id, kind, at, detailedText }) => (
          <Row
            key={id}
            {...REMINDER_APPEARANCE[kind]}
            title={formatDayAndTime(at, today)}
            subtitle={detailedText.title}
          />
        ))}
      </RowGroup>
    </>
  );
}
