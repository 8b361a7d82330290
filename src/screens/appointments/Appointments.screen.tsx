import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NotificationBanner } from '../../components/reminders/NotificationBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useNavigator } from '../../contexts/navigator';
import { useQuery, useToday } from '../../contexts/useQuery';
import type { Appointment } from '../../domain/appointments/appointment';
import { ListLayout } from '../../layouts/List.layout';
import { TwoPaneLayout } from '../../layouts/TwoPane.layout';
import { useDetailSelection } from '../../layouts/useDetailSelection';
import { usePageLimit } from '../../layouts/usePageLimit';
import { groupBy } from '../../lib/collections';
import { addCalendarDays, toCalendarDate } from '../../lib/dates';
import { formatDate } from '../../lib/formatDates';
import {
  listPastAppointments,
  listUpcomingAppointments,
} from '../../services/appointments/appointments.service';
import { AppointmentScreen } from './Appointment.screen';
import { AppointmentRow } from './components/AppointmentRow';
import { MirrorFailureBanner } from './components/MirrorFailureBanner';

const PAGE_SIZE = 20;
const NEXT_WEEK_DAY_COUNT = 7;
const PERIODS = ['upcoming', 'past'] as const;
const QUERIES = { upcoming: listUpcomingAppointments, past: listPastAppointments };

type Period = (typeof PERIODS)[number];

export function AppointmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('upcoming');
  const { limit, loadNextPage } = usePageLimit(PAGE_SIZE);
  const appointments = useQuery(QUERIES[period], limit);
  const hasOtherPeriod = useQuery(QUERIES[period === 'past' ? 'upcoming' : 'past'], 1).length > 0;
  const { selectedId, selectItem } = useDetailSelection(
    appointments.map(({ id }) => id),
    (appointmentId) => navigator.open('Appointment', { appointmentId }),
  );

  function getSectionTitle({ startAt }: Appointment): string {
    const date = toCalendarDate(startAt);
    const month = formatDate(date, 'monthYear');
    if (period === 'past') return month;
    if (date <= addCalendarDays(today, NEXT_WEEK_DAY_COUNT)) return t('appointments.list.nextWeek');
    return month === formatDate(today, 'monthYear') ? t('appointments.list.laterThisMonth') : month;
  }

  const addProps = {
    icon: Plus,
    requiresWrite: true,
    label: t('appointments.add'),
    onPress: () => navigator.open('AppointmentForm'),
  };
  const hasAny = appointments.length > 0 || hasOtherPeriod;
  const emptyKind = hasAny ? period : 'all';
  const controls = (
    <>
      {hasAny && (
        <SegmentedControl<Period>
          label={t('appointments.list.filter')}
          options={PERIODS.map((value) => ({ value, label: t(`appointments.list.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
      <MirrorFailureBanner />
      {period === 'upcoming' && appointments.some(({ remindMin }) => remindMin !== undefined) && (
        <NotificationBanner />
      )}
    </>
  );

  return (
    <TwoPaneLayout detail={selectedId && <AppointmentScreen appointmentId={selectedId} />}>
      <ListLayout
        title={t('appointments.title')}
        action={<IconButton variant="solid" {...addProps} />}
        top={controls}
        emptyState={
          <>
            {controls}
            <EmptyState
              icon={CalendarDays}
              tone="accent"
              title={t(`appointments.empty.${emptyKind}.title`)}
              message={t(`appointments.empty.${emptyKind}.message`)}
            >
              {emptyKind !== 'past' && <Button {...addProps} />}
            </EmptyState>
          </>
        }
        sections={[...groupBy(appointments, getSectionTitle)].map(([title, items]) => ({
          key: title,
          title,
          items,
        }))}
        renderRow={(appointment) => (
          <AppointmentRow
            appointment={appointment}
            isSelected={appointment.id === selectedId}
            onPress={() => selectItem(appointment.id)}
          />
        )}
        onEndReached={appointments.length === limit ? loadNextPage : undefined}
      />
    </TwoPaneLayout>
  );
}
