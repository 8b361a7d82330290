import { DialysisRemindersScreen } from '../../screens/reminders/DialysisReminders.screen';
import { DialysisScheduleSheet } from '../../screens/reminders/DialysisSchedule.sheet';
import { ReminderDetailsSheet } from '../../screens/reminders/ReminderDetails.sheet';
import { RemindersScreen } from '../../screens/reminders/Reminders.screen';
import type { RouteTable } from '../route';

export const remindersRoutes = {
  Reminders: { component: RemindersScreen, tab: 'More', path: 'reminders' },
  DialysisReminders: { component: DialysisRemindersScreen, tab: 'More', path: 'reminders/dialysis' },
  DialysisSchedule: { component: DialysisScheduleSheet, presentation: 'sheet' },
  ReminderDetails: { component: ReminderDetailsSheet, presentation: 'sheet' },
} satisfies RouteTable;
