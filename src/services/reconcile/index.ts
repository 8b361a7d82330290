import { appointmentChangeReconciler } from '../appointments/appointmentChange';
import { billingReconciler } from '../billing/billingReconciler';
import { reminderReconciler } from '../reminders/reminderReconciler';
import type { Runtime } from '../runtime';
import { tombstoneReconciler } from '../storage.service';
import type { Reconciler } from './reconciler';
import { runReconciler } from './runReconciler';
import { calendarReconciler } from '../appointments/calendarReconciler';
import { syncReconciler } from '../sync/syncReconciler';
import { healthReconciler } from '../health/healthReconciler';
import { widgetReconciler } from '../widgets/widgetReconciler';
import { watchReconciler } from '../watch/watchReconciler';
import { temporaryFilesReconciler } from '../backup/temporaryFilesReconciler';

export const RECONCILERS: readonly Reconciler[] = [
  billingReconciler,
  reminderReconciler,
  tombstoneReconciler,
  appointmentChangeReconciler,
  calendarReconciler,
  syncReconciler,
  healthReconciler,
  widgetReconciler,
  watchReconciler,
  temporaryFilesReconciler,
];

export async function runAllReconcilers(runtime: Runtime): Promise<void> {
  await Promise.all(RECONCILERS.map((reconciler) => runReconciler(runtime, reconciler)));
}
