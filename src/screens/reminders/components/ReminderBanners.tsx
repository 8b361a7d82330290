import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReconcileFailureBanner } from '../../../components/ReconcileFailureBanner';
import { NotificationBanner } from '../../../components/reminders/NotificationBanner';
import { reminderReconciler } from '../../../services/reminders/reminderReconciler';

/** Whatever keeps the reminders from arriving: a failed update, or a missing permission. */
export function ReminderBanners(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ReconcileFailureBanner
        reconciler={reminderReconciler}
        title={t('reminders.failure.title')}
        message={t('reminders.failure.message')}
      />
      <NotificationBanner />
    </>
  );
}
