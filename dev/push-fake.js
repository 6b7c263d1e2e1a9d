function addListener(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/**
 * Returns an in-memory PushService (see src/services/pushService.js). A test or the developer
 * console sets `permission` and `promptResult`, reads `requests`, `scheduled` and `presented`, and
 * calls emitMessage and emitOpen. Nothing is delivered by the passing of time.
 */
export function createPushFake() {
  const messageListeners = new Set();
  const openListeners = new Set();
  let launchNotification = null;

  const fake = {
    permission: 'undetermined',
    promptResult: 'granted',
    requests: [],
    scheduled: new Map(),
    presented: new Map(),

    /** Delivers `notification`, as the system does at its trigger time. */
    emitMessage(notification) {
      fake.scheduled.delete(notification.id);
      fake.presented.set(notification.id, notification);
      messageListeners.forEach((listener) => listener(notification));
    },

    /** Taps `notification`. Without a listener it becomes the one that launches the app. */
    emitOpen(notification) {
      fake.presented.delete(notification.id);
      if (openListeners.size === 0) launchNotification = notification;
      openListeners.forEach((listener) => listener(notification));
    },

    getPermission: async () => fake.permission,

    async requestPermission() {
      fake.requests.push('requestPermission');
      if (fake.permission === 'undetermined') fake.permission = fake.promptResult;
      return fake.permission;
    },

    async openSettings() {
      fake.requests.push('openSettings');
    },

    async getToken() {
      fake.requests.push('getToken');
      return 'fake-push-token';
    },

    onMessage: (listener) => addListener(messageListeners, listener),

    onOpen(listener) {
      if (launchNotification) listener(launchNotification);
      launchNotification = null;
      return addListener(openListeners, listener);
    },

    async scheduleNotification(notification) {
      if (notification.triggerAt) fake.scheduled.set(notification.id, notification);
      else fake.emitMessage(notification);
    },

    listScheduledNotifications: async () => [...fake.scheduled.values()],
    cancelNotification: async (id) => fake.scheduled.delete(id),
    dismissNotification: async (id) => fake.presented.delete(id),

    async clearNotifications() {
      fake.scheduled.clear();
      fake.presented.clear();
    },
  };
  return fake;
}
