import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationSetup } from '../../../components/reminders/useNotificationSetup';
import { Row } from '../../../components/Row';
import { StatusPill } from '../../../components/StatusPill';
import { useQuery } from '../../../contexts/useQuery';
import { getNotificationStatus } from '../../../services/reminders/notificationAccess.service';

const OFF_PILL = { labelKey: 'reminders.status.off', tone: 'warning', icon: BellOff } as const;

const STATUS_PILLS = {
  granted: { labelKey: 'reminders.status.on', tone: 'success', icon: Check },
  inexact: { labelKey: 'reminders.status.late', tone: 'warning', icon: TriangleAlert },
  denied: OFF_PILL,
  undetermined: OFF_PILL,
} as const;

export function NotificationStatusRow(): ReactElement {
  const { t } = useTranslation();
  const status = useQuery(getNotificationStatus);
  const { onPress } = useNotificationSetup();
  const pill = status && STATUS_PILLS[status];

  return (
    <Row
      icon={Bell}
      title={t('reminders.status.title')}
      value={pill && <StatusPill label={t(pill.labelKey)} tone={pill.tone} icon={pill.icon} />}
      spokenValue={pill && t(pill.labelKey)}
      onPress={onPress}
    />
  );
}
