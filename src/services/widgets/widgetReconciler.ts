import { storeSubscriptionValue } from '../entitlement.service';
import type { Reconciler } from '../reconcile/reconciler';
import { showDetailsValue } from '../reminders/reminderDetails.service';
import { getWidgetTimeline } from './widgets.service';

export const widgetReconciler: Reconciler = {
  name: 'widgets',
  topics: [
    'fluidEntry',
    'profile',
    'medication',
    'doseEvent',
    'appointment',
    showDetailsValue.key,
    storeSubscriptionValue.key,
  ],
  reconcile: (runtime) => runtime.ports.widgetHost.publish(getWidgetTimeline(runtime)),
};
