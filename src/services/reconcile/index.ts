import { appointmentChangeReconciler } from '../appointments/appointmentChange';
import { calendarReconciler } from '../appointments/calendarReconciler';
import { temporaryFilesReconciler } from '../backup/temporaryFilesReconciler';
import { billingReconciler } from '../billing/billingReconciler';
import { healthReconciler } from '../health/healthReconciler';
import { deletedHistoryReconciler } from '../medications/deletedHistory.service';
import { reminderReconciler } from '../reminders/reminderReconciler';
import type { Runtime } from '../runtime';
import { tombstoneReconciler } from '../storage.service';
import { installationReconciler } from '../sync/installation.service';
import { syncReconciler } from '../sync/syncReconciler';
import { watchReconciler } from '../watch/watchReconciler';
import { widgetReconciler } from '../widgets/widgetReconciler';
import type { Reconciler } from './reconciler';
import { runReconciler } from './runReconciler';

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
