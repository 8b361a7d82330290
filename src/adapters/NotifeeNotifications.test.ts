import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { ScheduledNotification } from '../ports/Notifications';
import { NotifeeNotifications } from './NotifeeNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const mockNotifee = jest.mocked(notifee);
const isIos = Platform.OS === 'ios';
const describeIos = isIos ? describe : () => {};
const describeAndroid = isIos ? () => {} : describe;

const NOTIFICATION: ScheduledNotification = {
  id: 'dose',
  title: 'Title',
  body: 'Body',
  link: '/meds',
  at: '2027-01-12T13:00:00.000Z',
  actions: [
    { id: 'taken', label: 'Taken', opensApp: true },
    { id: 'skip', label: 'Skip' },
  ],
  data: { doseId: 'a' },
};

async function scheduleNotification(isExact = true) {
  await new NotifeeNotifications().schedule(NOTIFICATION, isExact);
  const [notification, trigger] = mockNotifee.createTriggerNotification.mock.lastCall!;
  return { notification, trigger };
}

async function mockSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  const settings = await notifee.getNotificationSettings();
  mockNotifee.getNotificationSettings.mockResolvedValueOnce({
    ...settings,
    authorizationStatus,
    android: { alarm },
  });
}

function setHandler(adapter = new NotifeeNotifications()) {
  const handler = jest.fn(async () => {});
  adapter.setHandler(handler);
  return handler;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date('2027-01-12T12:00:00Z'));
});

describe('schedule', () => {
  it('creates a one-shot exact trigger', async () => {
    expect((await scheduleNotification()).trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(NOTIFICATION.at),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('omits alarmManager from an inexact trigger', async () => {
    expect((await scheduleNotification(false)).trigger).not.toHaveProperty('alarmManager');
  });

  it('passes the validators that the mock bypasses', async () => {
    const loadValidator = (name: string) =>
      jest.requireActual(`@notifee/react-native/dist/validators/${name}`).default;
    const { notification, trigger } = await scheduleNotification();
    expect(() => loadValidator('validateNotification')(notification)).not.toThrow();
    expect(() => loadValidator('validateTrigger')(trigger)).not.toThrow();
  });

  it('displays a notification whose time has just passed', async () => {
    jest.setSystemTime(new Date(NOTIFICATION.at));
    await new NotifeeNotifications().schedule(NOTIFICATION, true);
    expect(mockNotifee.displayNotification).toHaveBeenCalledTimes(1);
  });
});

describe('listPending and listShown', () => {
  it('reads back the time of a trigger', async () => {
    mockNotifee.getTriggerNotifications.mockResolvedValueOnce([await scheduleNotification()]);
    expect(await new NotifeeNotifications().listPending()).toEqual([{ id: 'dose', at: NOTIFICATION.at }]);
  });

  it('reads no time for a notification that was not scheduled', async () => {
    expect(await new NotifeeNotifications().listShown()).toEqual([{ id: 'test-id' }]);
  });
});

describe('getAccess', () => {
  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps authorizationStatus %i to "%s"', async (status, expected) => {
    await mockSettings(status);
    expect((await new NotifeeNotifications().getAccess()).permission).toBe(expected);
  });

  it('returns "denied" when the channel is blocked', async () => {
    mockNotifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect((await new NotifeeNotifications().getAccess()).permission).toBe('denied');
  });

  it('reports a missing exact alarm grant', async () => {
    await mockSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED);
    expect((await new NotifeeNotifications().getAccess()).hasExactAlarms).toBe(false);
  });
});

describe.each(['onBackgroundEvent', 'onForegroundEvent'] as const)('setHandler through %s', (method) => {
  async function emitEvent(type: Event['type']) {
    const { notification } = await scheduleNotification();
    const handler = setHandler();
    await mockNotifee[method].mock.lastCall![0]({
      type,
      detail: { notification, pressAction: { id: 'skip' } },
    });
    return handler.mock.calls.flat();
  }

  it.each([
    [EventType.PRESS, [{ type: 'press', link: '/meds' }]],
    [EventType.ACTION_PRESS, [{ type: 'action', actionId: 'skip', link: '/meds', data: { doseId: 'a' } }]],
    [EventType.DELIVERED, [{ type: 'delivered' }]],
    [EventType.TRIGGER_NOTIFICATION_CREATED, []],
  ])('maps event type %i', async (type, expected) => {
    expect(await emitEvent(type)).toEqual(expected);
  });
});

it('unsubscribes the previous foreground handler', () => {
  const adapter = new NotifeeNotifications();
  setHandler(adapter);
  setHandler(adapter);
  expect(mockNotifee.onForegroundEvent.mock.results[0]?.value).toHaveBeenCalled();
});

it('escapes HTML on Android only', async () => {
  await new NotifeeNotifications().show({ ...NOTIFICATION, body: 'A & B\n<C' });
  const expected = isIos ? 'A & B\n<C' : 'A &amp; B<br>&lt;C';
  expect(mockNotifee.displayNotification.mock.lastCall?.[0].body).toBe(expected);
});

it('limits pending notifications to 60 on iOS and 50 on Android', () => {
  expect(new NotifeeNotifications().maxPendingCount).toBe(isIos ? 60 : 50);
});

describeIos('on iOS', () => {
  it('registers the category of a notification with foreground actions', async () => {
    const { notification } = await scheduleNotification();
    expect(mockNotifee.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: notification.ios?.categoryId,
        actions: [
          { id: 'taken', title: 'Taken', foreground: true },
          { id: 'skip', title: 'Skip', foreground: true },
        ],
      },
    ]);
  });

  it('keeps earlier categories when it registers another', async () => {
    const adapter = new NotifeeNotifications();
    await adapter.show(NOTIFICATION);
    await adapter.show({ ...NOTIFICATION, actions: [{ id: 'snooze', label: 'Snooze' }] });
    expect(mockNotifee.setNotificationCategories.mock.lastCall?.[0]).toHaveLength(2);
  });

  it('opens the settings page of the app', async () => {
    const openSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await new NotifeeNotifications().openPermissionSettings();
    expect(openSpy).toHaveBeenCalled();
  });
});

describeAndroid('on Android', () => {
  it('posts to the channel that it created, with the small icon', async () => {
    const { notification } = await scheduleNotification();
    const [channel] = mockNotifee.createChannel.mock.lastCall!;
    expect(notification.android).toMatchObject({ channelId: channel.id, smallIcon: 'notification_icon' });
  });

  it('launches the app only for an action with opensApp', async () => {
    const { notification } = await scheduleNotification();
    expect(notification.android?.actions?.map(({ pressAction }) => pressAction)).toEqual([
      { id: 'taken', launchActivity: 'default' },
      { id: 'skip' },
    ]);
  });

  it('forwards the tap that launched the app', async () => {
    const { notification } = await scheduleNotification();
    mockNotifee.getInitialNotification.mockResolvedValueOnce({
      notification,
      pressAction: { id: 'default' },
    });
    const handler = setHandler();
    await jest.advanceTimersByTimeAsync(0);
    expect(handler).toHaveBeenCalledWith({ type: 'press', link: '/meds' });
  });
});
