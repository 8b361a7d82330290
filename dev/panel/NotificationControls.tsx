import { useEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../src/components/Text';
import { formatDayAndTime } from '../../src/i18n/format';
import { toCalendarDate } from '../../src/lib/dates';
import { reconcileReminders } from '../../src/services/reminders/reminderReconciler';
import { getRuntime } from '../../src/services/runtime';
import type { FakeNotifications, ShownNotification } from '../fakes/FakeNotifications';
import { PanelButton, PanelChoice, PanelSection, type PanelProps } from './controls';

const REFRESH_INTERVAL_MS = 500;
const MAX_PENDING_ROW_COUNT = 5;

type FakeSettings = Partial<Pick<FakeNotifications, 'permission' | 'hasExactAlarms' | 'isFailing'>>;

export function NotificationControls({ ports }: PanelProps): ReactElement {
  const { notifications, clock } = ports;
  const { shown, pending } = notifications;
  // The fake delivers by its clock and raises no event, so the panel polls it.
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  /** Reconciles as the app does when it returns from the system settings. */
  function applySettings(settings: FakeSettings): void {
    Object.assign(notifications, settings);
    void reconcileReminders(getRuntime(ports));
  }

  function renderNotification({ id, title, body, at }: ShownNotification, buttons: ReactNode): ReactElement {
    return (
      <View key={id} className="w-full gap-1 rounded-2xl border border-separator p-2">
        <Text variant="caption">{title}</Text>
        <Text variant="secondary">{body}</Text>
        {at ? <Text variant="axis">{formatDayAndTime(at, toCalendarDate(clock.getNow()))}</Text> : null}
        <View className="flex-row flex-wrap gap-1.5">{buttons}</View>
      </View>
    );
  }

  return (
    <>
      <PanelChoice
        key={notifications.permission}
        title="Notification permission"
        values={['undetermined', 'granted', 'denied']}
        initialValue={notifications.permission}
        onChange={(permission) => applySettings({ permission })}
      />
      <PanelChoice
        title="Alarms"
        values={['exact', 'inexact']}
        initialValue={notifications.hasExactAlarms ? 'exact' : 'inexact'}
        onChange={(state) => applySettings({ hasExactAlarms: state === 'exact' })}
      />
      <PanelChoice
        title="Scheduling"
        values={['succeeds', 'rejects']}
        initialValue={notifications.isFailing ? 'rejects' : 'succeeds'}
        onChange={(state) => applySettings({ isFailing: state === 'rejects' })}
      />
      <PanelSection title={`Shown notifications (${shown.length})`}>
        {shown.map((notification) =>
          renderNotification(
            notification,
            [{ id: undefined, label: 'Tap' }, ...notification.actions].map(({ id: actionId, label }) => (
              <PanelButton
                key={label}
                label={label}
                onPress={() => void notifications.press(notification.id, actionId)}
              />
            )),
          ),
        )}
      </PanelSection>
      <PanelSection title={`Pending notifications (${pending.length})`}>
        {pending
          .slice(0, MAX_PENDING_ROW_COUNT)
          .map((notification) =>
            renderNotification(
              notification,
              <PanelButton label="Deliver now" onPress={() => void notifications.deliver(notification.id)} />,
            ),
          )}
      </PanelSection>
    </>
  );
}
