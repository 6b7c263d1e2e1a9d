import { useEffect, useRef } from 'react';
import { playSuccessHaptic } from '../services/haptics';
import { useDocumentStore } from '../stores/documentStore';
import {
  clearPredictedDoneCounts,
  selectDoneCount,
  selectPredictedDoneCounts,
} from '../stores/predictedDoneCounts';
import { selectIsOffline, useSyncStatusStore } from '../stores/syncStatusStore';
import { useCalendar } from './useCalendar';
import { useProfile } from './useProfile';
import { useIsLoaded } from './useSync';

// The dailyStats snapshot can arrive after the response that empties the queue.
const SNAPSHOT_DELAY_MS = 3000;

/** Returns today's progress, including unsynced completions. */
export function useDailyGoal() {
  const { today } = useCalendar();
  const { dailyGoal } = useProfile();
  const doneCount = useDocumentStore((state) => selectDoneCount(state, today));
  return { doneCount, dailyGoal };
}

/** Plays the success haptic when a completion reaches the daily goal. */
export function useDailyGoalHaptic() {
  const { doneCount, dailyGoal } = useDailyGoal();
  const isLoaded = useIsLoaded('dailyStats');
  // Null until the first download, which is not a completion.
  const previousDoneCount = useRef(null);
  useEffect(() => {
    const wasBelowGoal =
      previousDoneCount.current !== null && previousDoneCount.current < dailyGoal;
    if (wasBelowGoal && doneCount >= dailyGoal) playSuccessHaptic();
    if (isLoaded) previousDoneCount.current = doneCount;
  }, [doneCount, dailyGoal, isLoaded]);
}

/** Replaces the predicted counts with the server's once every edit has synced. */
export function useDoneCountReconciliation() {
  const predictedCounts = useDocumentStore(selectPredictedDoneCounts);
  const isSynced = useSyncStatusStore(
    (status) => status.pendingCount === 0 && !selectIsOffline(status),
  );
  useEffect(() => {
    if (!predictedCounts || !isSynced) return undefined;
    const timeoutId = setTimeout(clearPredictedDoneCounts, SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [predictedCounts, isSynced]);
}
