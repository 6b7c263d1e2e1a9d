import { useState } from 'react';
import { formatDuration, getSessionTitle } from '../utils/timer/timerText';
import { showToast } from '../utils/toasts';
import { useOpenSession, useSessionTask, useTimerActions } from './useTimer';

const READY_TIMER = { state: 'ready', accumulatedSec: 0 };

/** Returns the `icon`, `label` and `onPress` of the button that pauses or resumes `session`. */
export function usePauseAction(session) {
  const { pauseSession, resumeSession } = useTimerActions();
  return session?.state === 'running'
    ? { icon: 'pause', label: 'Pause', onPress: pauseSession }
    : { icon: 'play', label: 'Resume', onPress: resumeSession };
}

/**
 * The state of a view that starts and stops the user's timer; TimerSheets displays its sheets.
 * `onFinished` is called after a stop, once "Mark task done?" has been answered or is not needed.
 */
export function useTimerControls({ matchId, opensPicker = false, onFinished }) {
  const { startSession, stopSession } = useTimerActions();
  const session = useOpenSession();
  const pauseAction = usePauseAction(session);
  const [isPicking, setIsPicking] = useState(opensPicker && !session);
  const [stopSummary, setStopSummary] = useState(null);
  const displayedSession = session ?? stopSummary?.session;
  const task = useSessionTask(displayedSession);

  function startTimer(taskId) {
    setIsPicking(false);
    startSession(taskId, matchId);
  }

  function stopTimer() {
    const stoppedSession = stopSession();
    if (!stoppedSession) return;
    if (task && !task.done) {
      setStopSummary({ task, session: stoppedSession });
    } else {
      showToast(`You focused for ${formatDuration(stoppedSession.accumulatedSec)}.`);
      onFinished?.();
    }
  }

  function closeStopSummary() {
    setStopSummary(null);
    onFinished?.();
  }

  return {
    matchId,
    session,
    task,
    timer: displayedSession ?? READY_TIMER,
    title: displayedSession ? getSessionTitle(task) : 'Pick a task to start',
    startAction: { icon: 'play', label: 'Start', onPress: () => setIsPicking(true) },
    pauseAction,
    stopAction: { icon: 'square', label: 'Stop', onPress: stopTimer },
    isPicking,
    startTimer,
    closePicker: () => setIsPicking(false),
    stopSummary,
    closeStopSummary,
  };
}
