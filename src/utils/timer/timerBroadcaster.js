import { changeSessionState, getElapsedSec } from '@focus-buddy-do/functions/domain/timeSessions';

const BROADCAST_INTERVAL_MS = 5000;

/**
 * Sends the open session to its match on each state change and every 5 s, with one write in flight.
 * `getOpenTimer()` returns the open session with its `taskTitle`, or null. Nothing is sent at the
 * start, because a cached session may have been stopped on another device.
 */
export function startTimerBroadcaster(dependencies) {
  const { getOpenTimer, getSession, getServerTime, isOnline, isMatchActive, writeEvent } =
    dependencies;
  const unsentTimersByMatchId = new Map();
  let currentTimer = getOpenTimer();
  let isSending = false;

  // The event is built only now, so that time spent waiting for a connection does not age it.
  async function sendEvent(timer) {
    const { matchId, taskTitle, state } = timer;
    if (!isMatchActive(matchId)) return;
    const elapsedSec = getElapsedSec(timer, getServerTime());
    await writeEvent({ matchId, taskTitle, state, elapsedSec });
  }

  async function sendUnsentEvents() {
    if (isSending) return;
    isSending = true;
    try {
      while (unsentTimersByMatchId.size > 0 && isOnline()) {
        const [[matchId, timer]] = unsentTimersByMatchId;
        await sendEvent(timer);
        if (unsentTimersByMatchId.get(matchId) === timer) unsentTimersByMatchId.delete(matchId);
      }
    } catch {
      // The timer stays in unsentTimersByMatchId, and the next interval retries it.
    } finally {
      isSending = false;
    }
  }

  // The copy distinguishes this entry from the same timer in a write that is still in flight.
  function enqueueTimer(timer) {
    if (timer?.matchId) unsentTimersByMatchId.set(timer.matchId, { ...timer });
  }

  /** Call this after any change to the sessions. It sends only if the state changed. */
  function broadcastStateChange() {
    const previousTimer = currentTimer;
    currentTimer = getOpenTimer();
    const isSameSession = previousTimer?.id === currentTimer?.id;
    if (isSameSession && previousTimer?.state === currentTimer?.state) return;
    if (previousTimer && !isSameSession) {
      // The stored session is still open if it expired, and absent if another device replaced it.
      const endedTimer = { ...previousTimer, ...getSession(previousTimer.id) };
      enqueueTimer(
        changeSessionState(endedTimer, 'stopped', currentTimer?.firstStartedAt ?? getServerTime()),
      );
    }
    enqueueTimer(currentTimer);
    sendUnsentEvents();
  }

  const intervalId = setInterval(() => {
    enqueueTimer(getOpenTimer());
    sendUnsentEvents();
  }, BROADCAST_INTERVAL_MS);

  function stopBroadcaster() {
    clearInterval(intervalId);
    unsentTimersByMatchId.clear();
  }

  return { broadcastStateChange, stopBroadcaster };
}
