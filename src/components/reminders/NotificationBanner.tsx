import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuery } from '../../contexts/useQuery';
import { getBlockingStatus } from '../../services/reminders/reminderPlan.service';
import { Banner } from '../Banner';
import { useNotificationSetup } from './useNotificationSetup';

/** Renders only when a reminder exists and notifications or exact alarms are off. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = useQuery(getBlockingStatus);
  const action = useNotificationSetup();
  if (!status) return null;

  const isLate = status === 'inexact';
  return (
    <Banner
      icon={isLate ? AlarmClockOff : BellOff}
      tone="warning"
      title={t(isLate ? 'reminders.banner.late' : 'reminders.banner.off')}
      message={t(isLate ? 'reminders.banner.lateMessage' : 'reminders.banner.offMessage')}
      action={action}
    />
  );
}
