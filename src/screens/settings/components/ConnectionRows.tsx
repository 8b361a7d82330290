import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Cloud from 'lucide-react-native/icons/cloud';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, type RowProps } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useNavigator } from '../../../contexts/navigator';
import { useRuntime } from '../../../contexts/runtime';
import { useQuery } from '../../../contexts/useQuery';
import { getCalendarAccess } from '../../../services/appointments/calendarAccess.service';
import { hasMirrorFailed } from '../../../services/appointments/calendarReconciler';
import { healthReconciler } from '../../../services/health/healthReconciler';
import { isHealthSyncEnabled } from '../../../services/health/healthSettings.service';
import { getReconcileFailure } from '../../../services/reconcile/runReconciler';
import { getSyncStatus } from '../../../services/sync/sync.service';

/** While `hasFailed`, a warning replaces the row's icon and status. */
function ConnectionRow({ hasFailed, ...rowProps }: RowProps & { hasFailed: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!hasFailed) return <Row {...rowProps} />;
  return (
    <Row
      {...rowProps}
      icon={TriangleAlert}
      tone="warning"
      subtitle={t('settings.connections.needsAttention')}
    />
  );
}

export function ConnectionRows(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { healthPlatform } = useRuntime().ports;
  const syncStatus = useQuery(getSyncStatus);
  const isHealthOn = useQuery(isHealthSyncEnabled);
  const healthFailure = useQuery(getReconcileFailure, healthReconciler.name);
  const calendarAccess = useQuery(getCalendarAccess);
  const hasCalendarFailed = useQuery(hasMirrorFailed);

  return (
    <RowGroup>
      <ConnectionRow
        icon={Cloud}
        title={t('sync.title')}
        subtitle={t(syncStatus ? 'settings.connections.on' : 'settings.connections.off')}
        hasFailed={syncStatus?.failureReason !== undefined}
        onPress={() => navigator.open('SyncSettings')}
      />
      <ConnectionRow
        icon={HeartPulse}
        tone="vitals"
        title={t(`health.platformNames.${healthPlatform.name}`)}
        subtitle={t(isHealthOn ? 'settings.connections.on' : 'settings.connections.off')}
        hasFailed={healthFailure !== undefined}
        onPress={() => navigator.open('HealthSettings')}
      />
      <ConnectionRow
        icon={CalendarDays}
        tone="dialysis"
        title={t('appointments.calendar.title')}
        subtitle={t(`appointments.calendar.status.${calendarAccess}`)}
        hasFailed={hasCalendarFailed}
        onPress={() => navigator.open('CalendarSettings')}
      />
      <Row
        icon={LayoutGrid}
        tone="meds"
        title={t('widgets.settings.title')}
        subtitle={t('widgets.settings.subtitle')}
        onPress={() => navigator.open('WidgetSettings')}
      />
    </RowGroup>
  );
}
