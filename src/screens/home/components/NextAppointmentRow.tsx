import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { formatDayAndTime } from '../../../i18n/format';
import { getNextAppointment } from '../../../services/appointments/appointments.service';

export function NextAppointmentRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const appointment = useQuery(getNextAppointment);

  return appointment ? (
    <Row
      icon={Calendar}
      title={appointment.title}
      subtitle={formatDayAndTime(appointment.startAt, today)}
      onPress={() => navigator.open('Appointment', { appointmentId: appointment.id })}
    />
  ) : (
    <Row
      icon={Calendar}
      title={t('appointments.home.emptyTitle')}
      subtitle={t('appointments.home.emptyMessage')}
      requiresWrite
      onPress={() => navigator.open('AppointmentForm')}
    />
  );
}
