import { reconcileSchedule } from '../notifications/reconcileSchedule';
import { createTaskReminders } from '../notifications/taskReminders';
import { createTimerReminder } from '../notifications/timerReminder';
import { subscribeToAppVisibility } from '../services/appState';
import { getProfile, useDocumentStore } from './documentStore';
import {
  enqueuePushOperation,
  hasNotificationPermission,
  useNotificationStore,
} from './notificationStore';
import { getServerTime, getServices } from './runtime';
import { useTaskStore } from './taskStore';
import { getOpenSession, getSessionTask } from './timerStore';

const UPDATE_DELAY_MS = 250;
const INPUT_COLLECTIONS = ['users', 'lists', 'timeSessions'];

function getTimerReminder(nowMs) {
  const serverTimeMs = getServerTime();
  const session = getOpenSession();
  if (!session) return null;
  return createTimerReminder({ session, task: getSessionTask(session), serverTimeMs, nowMs });
}

function listReminders(nowMs) {
  const profile = getProfile();
  if (!profile?.notifyReminders || !hasNotificationPermission()) return [];
  const { datedTasks } = useTaskStore.getState();
  const { lists } = useDocumentStore.getState();
  return [
    getTimerReminder(nowMs),
    ...createTaskReminders({ datedTasks, lists, userId: profile.id, nowMs }),
  ].filter(Boolean);
}

async function updateSchedule(push) {
  if (useNotificationStore.getState().permission === null) return;
  const nowMs = Date.now();
  await reconcileSchedule(push, listReminders(nowMs), nowMs);
}

/** Keeps the device's scheduled notifications equal to the stores. Returns the stop function. */
export function startReminderUpdates() {
  let timeoutId = null;

  function cancelUpdate() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function runUpdate() {
    cancelUpdate();
    enqueuePushOperation(updateSchedule);
  }

  // An edit only starts a timeout, and a burst of edits shares one update.
  function requestUpdate() {
    timeoutId ??= setTimeout(runUpdate, UPDATE_DELAY_MS);
  }

  const unsubscribeFunctions = [
    useTaskStore.subscribe(requestUpdate),
    useNotificationStore.subscribe(requestUpdate),
    useDocumentStore.subscribe((state, previousState) => {
      if (INPUT_COLLECTIONS.some((name) => state[name] !== previousState[name])) requestUpdate();
    }),
    // A delivered reminder frees a slot for the next one.
    getServices().push.onMessage(requestUpdate),
    // A timeout does not fire in the background.
    subscribeToAppVisibility(runUpdate),
  ];
  return () => {
    cancelUpdate();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
