import { AccessibilityInfo } from 'react-native';
import {
  createChatNotification,
  getChatNotificationId,
  hasUnreadMessages,
} from '../notifications/chatNotification';
import { isAppInBackground } from '../services/appState';
import { getProfile, useDocumentStore } from './documentStore';
import { enqueuePushOperation, hasNotificationPermission } from './notificationStore';
import { getServerTime } from './runtime';

/**
 * Presents the messages that partners send from now on. If `isRouteFocused(route)` says that their
 * conversation is open, only the screen reader receives them. Returns the stop function.
 */
export function startChatNotifications(isRouteFocused) {
  const startTimeMs = Date.now();

  function handleMatchChange(match, previousMatch) {
    const { id: userId, notifyChat } = getProfile();
    if (hasUnreadMessages(previousMatch, userId) && !hasUnreadMessages(match, userId)) {
      enqueuePushOperation((push) => push.dismissNotification(getChatNotificationId(match)));
    }
    // Computed each time, because the server clock's offset may be unknown at the start.
    const sinceMs = getServerTime() - (Date.now() - startTimeMs);
    const notification = createChatNotification({ match, previousMatch, userId, sinceMs });
    if (!notification) return;
    if (!isAppInBackground() && isRouteFocused(notification.route)) {
      AccessibilityInfo.announceForAccessibility(`${notification.title}: ${notification.body}`);
    } else if (notifyChat && hasNotificationPermission()) {
      enqueuePushOperation((push) => push.scheduleNotification(notification));
    }
  }

  return useDocumentStore.subscribe(({ matches }, { matches: previousMatches }) => {
    if (matches === previousMatches || !getProfile()) return;
    for (const match of Object.values(matches)) {
      if (previousMatches[match.id]) handleMatchChange(match, previousMatches[match.id]);
    }
  });
}
