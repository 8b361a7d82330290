import { useTranslation } from 'react-i18next';

import { useWrite } from '../../contexts/useWrite';
import type { Appointment } from '../../domain/appointments/appointment';
import type { SeriesScope } from '../../domain/appointments/series';
import {
  deleteAppointment,
  undoAppointmentChange,
} from '../../services/appointments/editAppointments.service';

/** The returned function deletes with Undo, and returns false when the write failed or was refused. */
export function useDeleteAppointment(): (appointment: Appointment, scope: SeriesScope) => boolean {
  const { t } = useTranslation();
  const runWrite = useWrite();
  return (appointment, scope) =>
    runWrite({
      write: (runtime) => deleteAppointment(runtime, appointment, scope),
      undo: undoAppointmentChange,
      message:
        scope === 'one'
          ? t('appointments.deleted', { title: appointment.title })
          : t('appointments.followingDeleted'),
    });
}
