import type { Ports } from '../../ports';
import { WriteLockedError } from '../entitlement.service';
import { addFluidEntry } from '../fluid.service';
import { isSetupComplete } from '../profile.service';
import { runReconciler } from '../reconcile/runReconciler';
import { findRuntime, type Runtime } from '../runtime';
import { widgetReconciler } from './widgetReconciler';
import { hasTapFailedValue } from './widgets.service';

function addWidgetDrink(runtime: Runtime, ml: number): void {
  try {
    addFluidEntry(runtime, ml, 'widget');
  } catch (error) {
    // The widget's paused state already explains a refused write.
    runtime.sessionState.set(hasTapFailedValue, !(error instanceof WriteLockedError));
  }
}

/** Needs no React tree. The widget is redrawn before the handler settles, since Android then ends the task. */
export function registerWidgetHandler(ports: Ports): void {
  ports.widgetHost.setHandler(async (event) => {
    const runtime = findRuntime(ports);
    if (!runtime) return;
    runtime.sessionState.set(hasTapFailedValue, false);
    if (event.type === 'addFluid' && isSetupComplete(runtime)) addWidgetDrink(runtime, event.ml);
    await runReconciler(runtime, widgetReconciler);
  });
}
