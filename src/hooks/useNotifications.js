import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { subscribeToResume } from '../services/appState';
import { startChatNotifications } from '../stores/chatNotifications';
import { useDocumentStore } from '../stores/documentStore';
import {
  refreshNotificationPermission,
  requestNotificationPermission,
  resetNotificationStore,
  useNotificationStore,
} from '../stores/notificationStore';
import { startReminderUpdates } from '../stores/reminderSchedule';
import { getServices } from '../stores/runtime';
import { useUserId } from './useSession';

function isSameRoute(first, second) {
  return first.name === second.name && shallow(first.params, second.params);
}

/** Returns to `route` if it is already on the stack, so that Back never shows it a second time. */
function openRoute(navigation, route) {
  const { routes, index: focusedIndex } = navigation.getRootState();
  const routeIndex = routes.findLastIndex((stackRoute) => isSameRoute(stackRoute, route));
  if (routeIndex === -1) {
    navigation.dispatch(StackActions.push(route.name, route.params));
  } else if (routeIndex < focusedIndex) {
    navigation.dispatch(StackActions.pop(focusedIndex - routeIndex));
  }
}

/** Follows the system permission, and requests it once the account has a list. */
function useNotificationPermission() {
  const isUndetermined = useNotificationStore(({ permission }) => permission === 'undetermined');
  const hasList = useDocumentStore(({ lists }) => Object.keys(lists).length > 0);

  useEffect(() => {
    refreshNotificationPermission();
    return resetNotificationStore;
  }, []);
  useEffect(() => subscribeToResume(refreshNotificationPermission), []);
  useEffect(() => {
    if (isUndetermined && hasList) requestNotificationPermission();
  }, [isUndetermined, hasList]);
}

function useNotificationRouting(navigation) {
  const userId = useUserId();
  useEffect(
    () =>
      getServices().push.onOpen(({ userId: recipientId, route }) => {
        if (recipientId === userId) openRoute(navigation, route);
      }),
    [navigation, userId],
  );
}

/** Runs the signed-in account's notifications. Call it once, outside any screen. */
export function useNotifications() {
  const navigation = useNavigation();
  useNotificationPermission();
  useNotificationRouting(navigation);
  useEffect(() => startReminderUpdates(), []);
  useEffect(
    () => startChatNotifications((route) => isSameRoute(navigation.getCurrentRoute(), route)),
    [navigation],
  );
}
