// Turns a partner's timer events into a timer with a time session's fields, for getElapsedSec.
import { getElapsedSec } from '@focus-buddy-do/functions/domain/timeSessions';

const IDLE_AFTER_MS = 30_000;

// `elapsedSec` is rounded down and `at` includes the write's latency, so events disagree slightly.
const MAX_DEVIATION_SEC = 2;

export const INITIAL_PARTNER_STATE = {
  timer: { state: 'idle', taskTitle: null, accumulatedSec: 0 },
  lastEvent: null,
  hasSkippedEvent: false,
};

function createTimer({ state, taskTitle, at }, accumulatedSec) {
  return { state, taskTitle, accumulatedSec, firstStartedAt: at, startedAt: at };
}

// An event carries no session id.
function isSameSession(lastEvent, event) {
  return (
    lastEvent?.taskTitle === event.taskTitle &&
    lastEvent.state !== 'stopped' &&
    lastEvent.elapsedSec <= event.elapsedSec
  );
}

/**
 * Returns `partnerState` after `event` arrives at `nowMs`. An event that only confirms the timer
 * leaves `timer` identical, so the displayed seconds keep their phase.
 */
export function applyTimerEvent(partnerState, event, nowMs) {
  const { timer, lastEvent, hasSkippedEvent } = partnerState;
  const acceptEvent = (newTimer) => ({ timer: newTimer, lastEvent: event, hasSkippedEvent: false });
  const reportedTimer = createTimer(event, event.elapsedSec);
  if (!isSameSession(lastEvent, event)) return acceptEvent(reportedTimer);

  const lagSec = getElapsedSec(timer, event.at) - event.elapsedSec;
  // Firestore replays a write that was in flight when the sender went offline, with a new `at`.
  // A missed pause also lags, so the following event decides. No event follows a stop.
  if (lagSec > MAX_DEVIATION_SEC && event.state !== 'stopped' && !hasSkippedEvent) {
    return { ...partnerState, hasSkippedEvent: true };
  }
  if (Math.abs(lagSec) > MAX_DEVIATION_SEC) return acceptEvent(reportedTimer);
  if (event.state === timer.state) return acceptEvent(timer);
  return acceptEvent(createTimer(event, Math.max(event.elapsedSec, getElapsedSec(timer, nowMs))));
}

/** Once the last event is over 30 s old, the timer is `idle` and keeps the time it had reached. */
export function applyIdleTimeout(partnerState, nowMs) {
  const { timer, lastEvent } = partnerState;
  if (timer.state === 'idle') return partnerState;
  const idleAt = lastEvent.at + IDLE_AFTER_MS;
  if (nowMs <= idleAt) return partnerState;
  const idleTimer = { ...timer, state: 'idle', accumulatedSec: getElapsedSec(timer, idleAt) };
  return { ...partnerState, timer: idleTimer };
}
