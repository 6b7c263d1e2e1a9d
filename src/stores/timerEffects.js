// What the open session needs on every screen. Each function returns its stop function.
import { getSessionDeadline } from '@focus-buddy-do/functions/domain/timeSessions';
import { millisecondsInSecond } from 'date-fns/constants';
import { startTimerBroadcaster } from '../utils/timer/timerBroadcaster';
import { getSessionTitle } from '../utils/timer/timerText';
import { showToast } from '../utils/toasts';
import { applyDocumentChanges, useDocumentStore } from './documentStore';
import { getServerTime, getServices } from './runtime';
import { useSyncStatusStore } from './syncStatusStore';
import { useTaskStore } from './taskStore';
import { getOpenSession, getSession, getSessionTask, timerActions } from './timerStore';

function getOpenTimer() {
  const session = getOpenSession();
  return session && { ...session, taskTitle: getSessionTitle(getSessionTask(session)) };
}

export function startBroadcasting(userId) {
  const { broadcastStateChange, stopBroadcaster } = startTimerBroadcaster({
    getOpenTimer,
    getSession,
    getServerTime,
    isOnline: () => !useSyncStatusStore.getState().isDisconnected,
    isMatchActive: (matchId) => useDocumentStore.getState().matches[matchId]?.state === 'active',
    writeEvent: (event) => getServices().backend.writeTimerEvent({ ...event, userId }),
  });
  const unsubscribe = useDocumentStore.subscribe((state, previousState) => {
    if (state.timeSessions !== previousState.timeSessions) broadcastStateChange();
  });
  return () => {
    unsubscribe();
    stopBroadcaster();
  };
}

/** Stops the timer when the user completes its task. A partner's completion leaves it running. */
export function watchTaskCompletion(session) {
  let previousTask = getSessionTask(session);
  return useTaskStore.subscribe(() => {
    const task = getSessionTask(session);
    const isJustCompleted = previousTask?.done === false && task?.doneBy === session.userId;
    previousTask = task;
    if (isJustCompleted) timerActions.stopSession();
  });
}

/**
 * Removes the timer from the screen at its deadline. It queues no stop: only the server's automatic
 * stop can be replaced by an earlier one from a device that is still offline.
 */
export function watchDeadline(session) {
  const intervalId = setInterval(() => {
    if (getServerTime() < getSessionDeadline(session)) return;
    clearInterval(intervalId);
    // No document changes at the deadline, so this makes the selectors run again.
    applyDocumentChanges('timeSessions', []);
    showToast('Your timer stopped after 12 hours.');
  }, millisecondsInSecond);
  return () => clearInterval(intervalId);
}
