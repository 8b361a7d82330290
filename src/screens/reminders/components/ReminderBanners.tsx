import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { NotificationBanner } from '../../../components/reminders/NotificationBanner';
import { useRuntime } from '../../../contexts/runtime';
import { useQuery } from '../../../contexts/useQuery';
import { getReconcileFailure } from '../../../services/reconcile/runReconciler';
import { reconcileReminders, reminderReconciler } from '../../../services/reminders/reminderReconciler';

/** Whatever keeps the reminders from arriving: a failed update, or a missing permission. */
export function ReminderBanners(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const hasFailed = useQuery(getReconcileFailure, reminderReconciler.name) !== undefined;

  return (
    <>
      {hasFailed && (
        <Banner
          isAlert
          icon={TriangleAlert}
          tone="danger"
          title={t('reminders.failure.title')}
          message={t('reminders.failure.message')}
          action={{ label: t('common.retry'), onPress: () => void reconcileReminders(runtime) }}
        />
      )}
      <NotificationBanner />
    </>
  );
}
