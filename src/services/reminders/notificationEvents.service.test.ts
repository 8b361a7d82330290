import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { listUnloggedTimes } from '../../domain/reminders/dialysisSchedule';
import type { Reminder, ReminderMessage, ReminderWindow } from '../../domain/reminders/reminder';
import { getRequestedLink } from '../link.service';
import { registerNotificationHandler } from './notificationEvents.service';
import { reconcileReminders } from './reminderReconciler';
import type { ReminderSource } from './reminderSource';

// A source that uses every part of the contract replaces the real ones.
let mockSource: ReminderSource;
jest.mock('./sources', () => ({
  get REMINDER_SOURCES() {
    return mockSource ? [mockSource] : [];
  },
}));

const TEXT = { title: 'Title', body: 'Body' };
const ALERT: ReminderMessage = {
  id: 'refill',
  kind: 'refill',
  link: '/meds',
  detailedText: TEXT,
};
const THREE_TIMES_DAILY = { weekdays: [0, 1, 2, 3, 4, 5, 6], times: ['08:00', '13:00', '20:00'] };

/** One reminder for each time, however many medications share it. */
function listDoseReminders(window: ReminderWindow): Reminder[] {
  return listUnloggedTimes(THREE_TIMES_DAILY, window, undefined).map((time) => ({
    ...ALERT,
    id: time.toISOString(),
    kind: 'dose',
    at: time.toISOString(),
    actions: [{ id: 'taken', label: 'Taken' }],
    data: { doseTime: time.toISOString() },
  }));
}

async function setUp({ maxPendingCount = 60 } = {}) {
  const handleTaken = jest.fn();
  const listAlerts = jest.fn((): ReminderMessage[] => []);
  mockSource = {
    topics: [],
    listReminders: (_, window) => listDoseReminders(window),
    listAlerts,
    actionHandlers: { taken: handleTaken },
  };
  const runtime = createTestRuntime();
  const { notifications, clock } = runtime.ports;
  notifications.maxPendingCount = maxPendingCount;
  registerNotificationHandler(runtime.ports);
  await reconcileReminders(runtime);
  const firstId = notifications.pending[0]!.id;
  clock.setNow('2027-01-12T20:00:00-05:00');
  return { runtime, notifications, clock, firstId, handleTaken, listAlerts };
}

describe('registerNotificationHandler', () => {
  it('requests the link of a tapped notification', async () => {
    const { runtime, notifications, firstId } = await setUp();
    await notifications.press(firstId);
    expect(getRequestedLink(runtime)).toBe('/meds');
  });

  it('passes the data of an action to its handler', async () => {
    const { runtime, notifications, firstId, handleTaken } = await setUp();
    await notifications.press(firstId, 'taken');
    expect(handleTaken).toHaveBeenCalledWith(runtime, { doseTime: firstId });
  });

  it('handles an event once after a second registration', async () => {
    const { runtime, notifications, firstId, handleTaken } = await setUp();
    registerNotificationHandler(runtime.ports);
    await notifications.press(firstId, 'taken');
    expect(handleTaken).toHaveBeenCalledTimes(1);
  });

  it('refills the triggers before an event resolves', async () => {
    const { notifications, firstId } = await setUp();
    await notifications.deliver(firstId);
    expect(notifications.pending).toHaveLength(60);
  });

  it('updates the widgets before an action resolves', async () => {
    const { runtime, notifications, firstId } = await setUp();
    await notifications.press(firstId, 'taken');
    expect(runtime.ports.widgetHost.timeline).toBeDefined();
  });

  it('shows a notification when an action fails', async () => {
    const { notifications, firstId, handleTaken } = await setUp();
    handleTaken.mockImplementation(() => {
      throw new Error('write failed');
    });
    await notifications.press(firstId, 'taken');
    expect(notifications.shown).toMatchObject([{ title: 'That was not saved', link: '/meds' }]);
  });

  it('neither throws nor rejects when the store cannot open', async () => {
    const { runtime, notifications, firstId } = await setUp();
    jest.spyOn(runtime.ports.keyValueStore, 'get').mockImplementation(() => {
      throw new Error('store unavailable');
    });
    registerNotificationHandler({ ...runtime.ports });
    await expect(notifications.press(firstId)).resolves.toBeUndefined();
  });
});

describe('three dose times a day', () => {
  it.each([50, 60])('announces each for 14 days unopened, with a limit of %i', async (maxPendingCount) => {
    const { notifications, clock } = await setUp({ maxPendingCount });
    clock.setNow('2027-01-26T17:20:00-05:00');
    expect(notifications.shown).toHaveLength(14 * 3);
  });
});

describe('alerts', () => {
  async function setUpShownAlert() {
    const context = await setUp();
    context.listAlerts.mockReturnValue([ALERT]);
    const showSpy = jest.spyOn(context.notifications, 'show');
    await reconcileReminders(context.runtime);
    return { ...context, showSpy };
  }

  it('shows an alert once while it stays listed', async () => {
    const { runtime, showSpy } = await setUpShownAlert();
    await reconcileReminders(runtime);
    expect(showSpy).toHaveBeenCalledTimes(1);
  });

  it('shows generic text for an alert with no privateBody while details are hidden', async () => {
    const { notifications } = await setUpShownAlert();
    expect(notifications.shown).toContainEqual(
      expect.objectContaining({ title: 'Renday reminder', body: 'Open Renday to see what is due.' }),
    );
  });

  it('removes an alert that is no longer listed', async () => {
    const { runtime, notifications, listAlerts } = await setUpShownAlert();
    listAlerts.mockReturnValue([]);
    await reconcileReminders(runtime);
    expect(notifications.shown.map(({ id }) => id)).not.toContain(ALERT.id);
  });

  it('shows an alert again when its condition returns', async () => {
    const { runtime, listAlerts, showSpy } = await setUpShownAlert();
    listAlerts.mockReturnValueOnce([]);
    await reconcileReminders(runtime);
    await reconcileReminders(runtime);
    expect(showSpy).toHaveBeenCalledTimes(2);
  });
});
