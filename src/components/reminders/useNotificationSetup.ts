import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/runtime';
import { showToast } from '../../contexts/toast';
import { useQuery } from '../../contexts/useQuery';
import { openNotificationSettings } from '../../services/reminders/enableNotifications.service';
import { getNotificationStatus } from '../../services/reminders/notificationAccess.service';
import { useReminderPermission } from './useReminderPermission';

/** The control that changes the notification status: the system prompt, or else the system settings. */
export function useNotificationSetup(): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestPermission = useReminderPermission();
  const status = useQuery(getNotificationStatus);

  function openSettings(): void {
    openNotificationSettings(runtime).catch(() =>
      showToast(runtime, { message: t('reminders.banner.settingsFailed'), isError: true }),
    );
  }

  return status === 'undetermined'
    ? { label: t('reminders.banner.turnOn'), onPress: requestPermission }
    : { label: t('common.openSettings'), onPress: openSettings };
}
