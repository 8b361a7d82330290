import { t } from '../../i18n';
import type { Ports } from '../../ports';
import type { NotificationEvent } from '../../ports/Notifications';
import { requestLink } from '../link.service';
import { runReconciler } from '../reconcile/runReconciler';
import { getRuntime, type Runtime } from '../runtime';
import { widgetReconciler } from '../widgets/widgetReconciler';
import { reconcileReminders } from './reminderReconciler';
import { REMINDER_SOURCES } from './sources';

function applyEvent(runtime: Runtime, event: NotificationEvent): void {
  if (event.type === 'press') requestLink(runtime, event.link);
  if (event.type === 'action') {
    for (const { actionHandlers } of REMINDER_SOURCES) {
      runtime.changes.runBatch(() => actionHandlers?.[event.actionId]?.(runtime, event.data));
    }
  }
}

/** An action can run with no screen to show an error on, so a notification reports it. */
function reportFailedAction({ notifications }: Ports, link: string): Promise<void> {
  return notifications.show({
    id: 'actionFailed',
    title: t('reminders.actionFailed.title'),
    body: t('reminders.actionFailed.body'),
    link,
    actions: [],
    data: {},
  });
}

async function handleEvent(ports: Ports, event: NotificationEvent): Promise<void> {
  let runtime: Runtime | undefined;
  try {
    runtime = getRuntime(ports);
    applyEvent(runtime, event);
  } catch {
    // A store that cannot open is reported by the app's error screen.
    if (event.type === 'action') await reportFailedAction(ports, event.link);
  }
  // Android can end a background process as soon as this promise settles.
  if (!runtime) return;
  await reconcileReminders(runtime);
  if (event.type === 'action') await runReconciler(runtime, widgetReconciler);
}

/** Needs no React tree, and opens the store only when an event arrives. A second call replaces the first. */
export function registerNotificationHandler(ports: Ports): void {
  ports.notifications.setHandler((event) => handleEvent(ports, event));
}
