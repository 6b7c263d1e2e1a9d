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

function isRouteFocused(navigation, { name, params }) {
  const focusedRoute = navigation.getCurrentRoute();
  return focusedRoute.name === name && shallow(focusedRoute.params, params);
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
        if (recipientId !== userId || isRouteFocused(navigation, route)) return;
        navigation.dispatch(StackActions.push(route.name, route.params));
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
    () => startChatNotifications((route) => isRouteFocused(navigation, route)),
    [navigation],
  );
}
