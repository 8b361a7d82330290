import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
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
      {reminders.length === 0 ? (
        <Card>
          <Text tone="muted">{t('reminders.upcoming.empty')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {reminders.map(({ id, kind, at, detailedText }) => (
            <Row
              key={id}
              {...REMINDER_APPEARANCE[kind]}
              title={formatDayAndTime(at, today)}
              subtitle={detailedText.title}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
