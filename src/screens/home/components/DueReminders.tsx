import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { NotificationBanner } from '../../../components/reminders/NotificationBanner';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { formatDayAndTime } from '../../../i18n/format';
import { findDueDialysisReminder } from '../../../services/reminders/dialysisReminderSource';

export function DueReminders(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const reminder = useQuery(findDueDialysisReminder);

  return (
    <>
      {reminder && (
        <RowGroup>
          <Row
            icon={BellRing}
            tone="dialysis"
            title={reminder.detailedText.title}
            subtitle={formatDayAndTime(reminder.at, today)}
            action={
              <Button
                size="small"
                variant="tinted"
                requiresWrite
                label={t('reminders.dialysis.log')}
                onPress={() => navigator.openLink(reminder.link)}
              />
            }
          />
        </RowGroup>
      )}
      <NotificationBanner />
    </>
  );
}
