import { AppointmentScreen } from '../../screens/appointments/Appointment.screen';
import { AppointmentFormSheet } from '../../screens/appointments/AppointmentForm.sheet';
import { AppointmentsScreen } from '../../screens/appointments/Appointments.screen';
import { CalendarSettingsScreen } from '../../screens/appointments/CalendarSettings.screen';
import type { RouteTable } from '../route';

export const appointmentsRoutes = {
  Appointments: { component: AppointmentsScreen, tab: 'More', path: 'appointments' },
  Appointment: { component: AppointmentScreen, tab: 'More', path: 'appointments/detail/:appointmentId' },
  AppointmentForm: { component: AppointmentFormSheet, presentation: 'sheet', path: 'appointments/new' },
  CalendarSettings: { component: CalendarSettingsScreen, tab: 'More', path: 'settings/calendar' },
} satisfies RouteTable;
