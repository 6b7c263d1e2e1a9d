import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createPushFake } from '../../dev/push-fake';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { createPushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { channelId: 'timer', userId: 'maya', route: { name: 'Focus' }, triggerAt: 5000 };
const NOTIFICATION = { id: 'timer', title: 'Title', body: 'Body', ...DATA };
const REQUEST = {
  identifier: 'timer',
  content: { title: 'Title', body: 'Body', data: DATA, sound: true },
  trigger: { type: 'date', date: 5000, channelId: 'timer' },
};
const RESPONSE = { notification: { request: REQUEST } };

const listener = jest.fn();
let storage;
let push;

beforeEach(() => {
  jest.resetAllMocks();
  storage = createMemoryStorage();
  push = createPushService({ storage });
});

it('has no method that the fake lacks', () => {
  expect(Object.keys(createPushFake())).toEqual(expect.arrayContaining(Object.keys(push)));
});

describe('permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', false, 'denied'],
    ['denied', true, 'undetermined'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await push.getPermission()).toBe(expected);
  });

  it('resolves to the result of the prompt', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    });

    expect(await push.requestPermission()).toBe('granted');
  });

  it('stays denied after a restart, although Android would prompt again', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    await push.requestPermission();

    expect(await createPushService({ storage }).getPermission()).toBe('denied');
  });

  it('opens the system settings', async () => {
    await push.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  it('uses a date trigger for triggerAt', async () => {
    await push.scheduleNotification(NOTIFICATION);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(REQUEST);
  });

  it('uses an immediate trigger without triggerAt', async () => {
    await push.scheduleNotification({ id: 'chat/1', channelId: 'chat' });

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ channelId: 'chat' });
  });

  it('first creates the channels, on Android only', async () => {
    await push.scheduleNotification(NOTIFICATION);

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(
      Platform.select({ android: ['reminders', 'timer', 'chat'], ios: [] }),
    );
  });

  it('lists a scheduled request as its notification', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);

    expect(await push.listScheduledNotifications()).toEqual([NOTIFICATION]);
  });

  it('clears presented as well as scheduled notifications', async () => {
    await push.clearNotifications();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('delivery', () => {
  it('shows a banner while the app is in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('reports a received notification', () => {
    push.onMessage(listener);

    Notifications.addNotificationReceivedListener.mock.lastCall[0]({ request: REQUEST });

    expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
  });

  it('reports a tapped notification', () => {
    push.onOpen(listener);

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

    expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
  });

  it('reports the notification that launched the app once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );

    push.onOpen(listener);
    push.onOpen(listener);

    expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
  });

  it("returns the device's token", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token' });

    expect(await push.getToken()).toBe('token');
  });
});
