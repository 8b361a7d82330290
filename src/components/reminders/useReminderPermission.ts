import { useTranslation } from 'react-i18next';

import { useNavigator } from '../../contexts/navigator';
import { useRuntime } from '../../contexts/runtime';
import { showToast } from '../../contexts/toast';
import { enableNotifications } from '../../services/reminders/enableNotifications.service';

/**
 * Returns the function to call after saving a reminder; in a form, from `onSaved`. It asks for permission when
 * that is undetermined, and offers "Show details in reminders" once.
 */
export function useReminderPermission(): () => void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigator = useNavigator();

  return () => {
    enableNotifications(runtime).then(
      (mustOfferDetails) => {
        if (mustOfferDetails) navigator.open('ReminderDetails');
      },
      () => showToast(runtime, { message: t('reminders.failure.title'), isError: true }),
    );
  };
}
