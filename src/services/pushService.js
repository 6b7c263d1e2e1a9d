import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

// Android lists these names in the system settings.
const CHANNEL_NAMES = { reminders: 'Task reminders', timer: 'Focus timer', chat: 'Chat messages' };

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createChannels() {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await setNotificationChannelAsync(channelId, { name, importance: AndroidImportance.HIGH });
  }
}

// `triggerAt` is also stored in `data`, because iOS reports a date trigger only as an interval.
function createRequest({ id, title, body, ...data }) {
  const { channelId, triggerAt } = data;
  const dateTrigger = triggerAt && { type: SchedulableTriggerInputTypes.DATE, date: triggerAt };
  return {
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { channelId, ...dateTrigger },
  };
}

function parseRequest({ identifier, content: { title, body, data } }) {
  return { ...data, id: identifier, title, body };
}

/**
 * Returns the PushService. A notification is `{id, channelId, title, body, userId, route,
 * triggerAt?}`, where `route` is the `{name, params?}` of the screen that it opens.
 */
export function createPushService({ storage }) {
  const channelCreation = createChannels();
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  /** Resolves to `granted`, `denied` or `undetermined` (not requested yet). */
  async function getPermission() {
    const { status, canAskAgain } = await getPermissionsAsync();
    if (status === 'granted' || status === 'undetermined') return status;
    // Android 13 reports `denied` with `canAskAgain` both before the first request and after it.
    const wasRequested = (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
  }

  return {
    getPermission,
    openSettings: () => Linking.openSettings(),

    /** Shows the system prompt. Resolves to the resulting permission. */
    async requestPermission() {
      await channelCreation;
      await requestPermissionsAsync();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },

    /** Resolves to the APNs or FCM token. Rejects in a build without push credentials. */
    async getToken() {
      return (await getDevicePushTokenAsync()).data;
    },

    /** Reports each notification that arrives while the app runs. Returns the stop function. */
    onMessage(listener) {
      const subscription = addNotificationReceivedListener(({ request }) =>
        listener(parseRequest(request)),
      );
      return () => subscription.remove();
    },

    /** Like onMessage for tapped notifications, including the one that launched the app. */
    onOpen(listener) {
      function consumeResponse({ notification }) {
        clearLastNotificationResponse();
        listener(parseRequest(notification.request));
      }
      const subscription = addNotificationResponseReceivedListener(consumeResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) consumeResponse(launchResponse);
      return () => subscription.remove();
    },

    /** Replaces a notification with the same id. Without `triggerAt` it is presented at once. */
    async scheduleNotification(notification) {
      await channelCreation;
      await scheduleNotificationAsync(createRequest(notification));
    },

    async listScheduledNotifications() {
      return (await getAllScheduledNotificationsAsync()).map(parseRequest);
    },

    cancelNotification: cancelScheduledNotificationAsync,

    /** Removes a presented notification from the notification center. */
    dismissNotification: dismissNotificationAsync,

    /** Removes every scheduled and presented notification. */
    async clearNotifications() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
  };
}
