import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useRuntime } from '../../../contexts/runtime';
import { useQuery } from '../../../contexts/useQuery';
import { hasMirrorFailed, reconcileCalendar } from '../../../services/appointments/calendarReconciler';

export function MirrorFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  if (!useQuery(hasMirrorFailed)) return null;
  return (
    <Banner
      isAlert
      icon={TriangleAlert}
      tone="warning"
      title={t('appointments.calendar.failureTitle')}
      message={t('appointments.calendar.failureMessage')}
      action={{ label: t('common.retry'), onPress: () => void reconcileCalendar(runtime) }}
    />
  );
}
