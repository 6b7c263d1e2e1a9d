import { getElapsedSec } from '@focus-buddy-do/functions/domain/timeSessions';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playSuccessHaptic } from '../services/haptics';
import { useDocumentStore } from '../stores/documentStore';
import { useTaskStore } from '../stores/taskStore';
import { startBroadcasting, watchDeadline, watchTaskCompletion } from '../stores/timerEffects';
import {
  getSessionTask,
  getSessionTaskIds,
  selectOpenSession,
  timerActions,
} from '../stores/timerStore';
import { useServerTime } from './useServerTime';
import { useUserId } from './useSession';

export const useTimerActions = () => timerActions;
export const useOpenSession = () => useDocumentStore(selectOpenSession);

/** Returns undefined without a `session` or once its task has been deleted. */
export function useSessionTask(session) {
  return useTaskStore(() => (session ? getSessionTask(session) : undefined));
}

/** Returns the open session if it times `taskId`, so that the rows of other tasks never re-render. */
export function useTaskSession(taskId) {
  return useDocumentStore((state) => {
    const session = selectOpenSession(state);
    return session && getSessionTaskIds(session).includes(taskId) ? session : null;
  });
}

/** Re-renders every second while `timer` (a session or a partner's timer) is running. */
export function useElapsedSec(timer) {
  const nowMs = useServerTime({ originMs: timer.startedAt, isTicking: timer.state === 'running' });
  return getElapsedSec(timer, nowMs);
}

/** Signals the moment at which `isReached` becomes true. */
export function useTargetFeedback(isReached) {
  const wasReached = useRef(isReached);
  useEffect(() => {
    if (isReached && !wasReached.current) {
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility('Focus target reached');
    }
    wasReached.current = isReached;
  }, [isReached]);
}

/** Broadcasts the open `session` and ends it when its task is completed or its deadline passes. */
export function useTimerEffects(session) {
  const userId = useUserId();
  useEffect(() => startBroadcasting(userId), [userId]);
  useEffect(() => (session ? watchTaskCompletion(session) : undefined), [session]);
  useEffect(() => (session ? watchDeadline(session) : undefined), [session]);
}
