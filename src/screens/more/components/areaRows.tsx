import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { useNavigator } from '../../../contexts/navigator';
import { useMeasures, useQuery, useToday } from '../../../contexts/useQuery';
import { formatDayAndTime, formatMeasure, formatMeasureValue } from '../../../i18n/format';
import { formatListingStatus } from '../../../i18n/formatTransplant';
import { getNextAppointment } from '../../../services/appointments/appointments.service';
import { listCareContacts } from '../../../services/careTeam.service';
import { getFluidToday } from '../../../services/fluid.service';
import { getReminderPlan } from '../../../services/reminders/reminderPlan.service';
import { getChecklistSummary } from '../../../services/transplant/checklist.service';
import { getListingStatus } from '../../../services/transplant/listing.service';

export function TransplantRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const status = useQuery(getListingStatus);
  const { applicableCount, percent } = useQuery(getChecklistSummary);

  function formatSubtitle(): string {
    if (status === 'notStarted') return t('more.transplant.empty');
    const statusText = formatListingStatus(status);
    return status === 'evaluating' && applicableCount > 0
      ? t('more.transplant.withChecklist', { status: statusText, percent })
      : statusText;
  }

  return (
    <Row
      icon={HeartHandshake}
      tone="success"
      title={t('transplant.title')}
      subtitle={formatSubtitle()}
      onPress={() => navigator.open('Transplant')}
    />
  );
}

export function AppointmentsRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const startAt = useQuery(getNextAppointment)?.startAt;
  return (
    <Row
      icon={Calendar}
      title={t('appointments.title')}
      subtitle={
        startAt ? t('more.next', { time: formatDayAndTime(startAt, today) }) : t('more.noAppointments')
      }
      onPress={() => navigator.open('Appointments')}
    />
  );
}

export function CareTeamRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const contactCount = useQuery(listCareContacts).length;
  return (
    <Row
      icon={Users}
      tone="dialysis"
      title={t('careTeam.title')}
      subtitle={
        contactCount === 0 ? t('more.noContacts') : t('careTeam.contactCount', { count: contactCount })
      }
      onPress={() => navigator.open('CareTeam')}
    />
  );
}

export function FluidLogRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { drink } = useMeasures();
  const { totalMl, limitMl } = useQuery(getFluidToday);
  const subtitle =
    limitMl === undefined
      ? t('more.fluid.total', { total: formatMeasure(totalMl, drink) })
      : t('more.fluid.totalOfLimit', {
          total: formatMeasureValue(totalMl, drink),
          limit: formatMeasure(limitMl, drink),
        });
  return (
    <Row
      icon={Droplet}
      title={t('fluid.log.title')}
      subtitle={subtitle}
      onPress={() => navigator.open('FluidLog')}
    />
  );
}

export function RemindersRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const [nextReminder] = useQuery(getReminderPlan, 1).reminders;
  return (
    <Row
      icon={Bell}
      tone="warning"
      title={t('reminders.title')}
      subtitle={
        nextReminder
          ? t('more.next', { time: formatDayAndTime(nextReminder.at, today) })
          : t('more.nothingNext')
      }
      onPress={() => navigator.open('Reminders')}
    />
  );
}
