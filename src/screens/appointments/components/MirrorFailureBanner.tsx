import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReconcileFailureBanner } from '../../../components/ReconcileFailureBanner';
import { calendarReconciler } from '../../../services/appointments/calendarReconciler';

export function MirrorFailureBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <ReconcileFailureBanner
      reconciler={calendarReconciler}
      title={t('appointments.calendar.failureTitle')}
      message={t('appointments.calendar.failureMessage')}
    />
  );
}
