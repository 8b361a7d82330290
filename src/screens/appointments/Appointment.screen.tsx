import Pencil from 'lucide-react-native/icons/pencil';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard';
import { useNavigator } from '../../contexts/navigator';
import { useRecord } from '../../contexts/useQuery';
import type { Appointment } from '../../domain/appointments/appointment';
import type { SeriesScope } from '../../domain/appointments/series';
import { MissingRecordPage } from '../../layouts/MissingRecord';
import { PageLayout } from '../../layouts/Page.layout';
import { DetailPaneContext } from '../../layouts/pane';
import { AppointmentFacts } from './components/AppointmentFacts';
import { AppointmentSummaryCard } from './components/AppointmentSummaryCard';
import { LinkedRecords } from './components/LinkedRecords';
import { useDeleteAppointment } from './useDeleteAppointment';

function DeleteButtons({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isDetailPane = use(DetailPaneContext);
  const deleteAppointment = useDeleteAppointment();

  // In the detail pane, the next appointment takes over the buttons at once.
  const handleDelete = useDoubleTapGuard((scope: SeriesScope) => {
    if (deleteAppointment(appointment, scope) && !isDetailPane) navigator.goBack();
  });

  return (
    <>
      <DeleteButton
        label={t(appointment.series ? 'appointments.detail.deleteOne' : 'appointments.detail.delete')}
        onPress={() => handleDelete('one')}
      />
      {appointment.series && (
        <Button
          variant="plain"
          tone="danger"
          requiresWrite
          label={t('appointments.detail.deleteFollowing')}
          onPress={() => handleDelete('following')}
        />
      )}
    </>
  );
}

export function AppointmentScreen({ appointmentId }: { appointmentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const appointment = useRecord('appointment', appointmentId);
  const title = t('appointments.detail.title');
  if (!appointment) return <MissingRecordPage title={title} />;

  return (
    <PageLayout
      title={title}
      action={
        <IconButton
          icon={Pencil}
          requiresWrite
          label={t('appointments.detail.edit')}
          onPress={() => navigator.open('AppointmentForm', { appointmentId })}
        />
      }
    >
      <AppointmentSummaryCard appointment={appointment} />
      <LinkedRecords appointment={appointment} />
      <AppointmentFacts appointment={appointment} />
      <DeleteButtons appointment={appointment} />
    </PageLayout>
  );
}
