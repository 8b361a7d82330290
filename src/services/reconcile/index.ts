import { appointmentChangeReconciler } from '../appointments/appointmentChange';
import { billingReconciler } from '../billing/billingReconciler';
import { deletedHistoryReconciler } from '../medications/deletedHistory.service';
import { reminderReconciler } from '../reminders/reminderReconciler';
import type { Runtime } from '../runtime';
import { tombstoneReconciler } from '../storage.service';
import type { Reconciler } from './reconciler';
import { runReconciler } from './runReconciler';
import { calendarReconciler } from '../appointments/calendarReconciler';
import { installationReconciler } from '../sync/installation.service';
import { syncReconciler } from '../sync/syncReconciler';
import { healthReconciler } from '../health/healthReconciler';
import { widgetReconciler } from '../widgets/widgetReconciler';
import { watchReconciler } from '../watch/watchReconciler';
import { temporaryFilesReconciler } from '../backup/temporaryFilesReconciler';

export const RECONCILERS: readonly Reconciler[] = [
  billingReconciler,
  reminderReconciler,
  deletedHistoryReconciler,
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
  // After a phone backup is restored, the old phone's event ids and anchors must be reset before they are used.
  await runReconciler(runtime, installationReconciler);
  await Promise.all(RECONCILERS.map((reconciler) => runReconciler(runtime, reconciler)));
}
