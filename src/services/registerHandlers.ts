import type { Ports } from '../ports';
import { registerNotificationHandler } from './reminders/notificationEvents.service';
import { registerWatchHandler } from './watch/watchReconciler';
import { registerWidgetHandler } from './widgets/widgetTaps.service';

/** Call it at module scope: Android starts the bundle with no React tree to deliver a background event. */
export function registerHandlers(ports: Ports): void {
  registerNotificationHandler(ports);
  registerWidgetHandler(ports);
  registerWatchHandler(ports);
}
