import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '../../../components/FactRow';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import type { Appointment } from '../../../domain/appointments/appointment';
import { formatWeekdays } from '../../../i18n/format';
import { toCalendarDate } from '../../../lib/dates';
import { formatDate } from '../../../lib/formatDates';
import { getSeriesEnd } from '../../../services/appointments/appointments.service';
import { getCalendarAccess } from '../../../services/appointments/calendarAccess.service';
import { hasMirrorFailed } from '../../../services/appointments/calendarReconciler';
import { describeReminder } from '../appointmentText';

function CalendarRow({ isMirrored }: { isMirrored: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const access = useQuery(getCalendarAccess);
  const hasFailed = useQuery(hasMirrorFailed);
  const label = t('appointments.calendar.title');

  if (!isMirrored || (access === 'granted' && !hasFailed)) {
    return (
      <FactRow label={label} value={t(`appointments.calendar.mirrorStatus.${isMirrored ? 'on' : 'off'}`)} />
    );
  }
  return (
    <Row
      title={label}
      value={t(
        access === 'granted'
          ? 'appointments.calendar.mirrorStatus.failed'
          : `appointments.calendar.status.${access}`,
      )}
      onPress={() => navigator.open('CalendarSettings')}
    />
  );
}

export function AppointmentFacts({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { id, startAt, series, remindMin, mirror } = appointment;
  // Finding the end of a past occurrence's series would read the history since then.
  const until = useQuery(getSeriesEnd, toCalendarDate(startAt) < today ? undefined : id);

  return (
    <RowGroup>
      {series && <FactRow label={t('appointments.list.repeats')} value={formatWeekdays(series.weekdays)} />}
      {until ? <FactRow label={t('appointments.fields.until')} value={formatDate(until)} /> : null}
      <FactRow label={t('appointments.fields.reminder')} value={describeReminder(remindMin)} />
      <CalendarRow isMirrored={mirror} />
    </RowGroup>
  );
}
