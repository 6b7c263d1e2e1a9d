// Offline changes arrive out of order, so a session stores what is needed to revert two of them.
// `beforeAutoStop` is its state before the server stopped it, at its deadline or at another
// session's start. `lastRunEndedAt` is the time at which it last left the running state.
import {
  changeSessionState,
  getSessionDeadline,
  TIMESTAMP_FIELD_BY_STATE,
} from '../../domain/timeSessions.js';
import { getLocalDate } from '../../domain/timezones.js';
import { updateDailyStats } from '../mutations/dailyStats.js';

const MAX_TIMESTAMP_DEVIATION_MS = 30_000;

/** Returns `deviceTimestamp`, which excludes request latency, if it is plausible; else `editedAt`. */
export function selectChangeTime({ deviceTimestamp, editedAt, nowMs }) {
  const isPlausible =
    deviceTimestamp !== undefined &&
    Math.abs(deviceTimestamp - editedAt) <= MAX_TIMESTAMP_DEVIATION_MS;
  return isPlausible ? Math.min(deviceTimestamp, nowMs) : editedAt;
}

/** Like changeSessionState, but sets `lastRunEndedAt` and never precedes the previous change. */
function advanceSession(session, state, changedAt) {
  const lastChangedAt = session[TIMESTAMP_FIELD_BY_STATE[session.state]];
  const changedSession = changeSessionState(session, state, Math.max(changedAt, lastChangedAt));
  if (session.state !== 'running' || state === 'running') return changedSession;
  return { ...changedSession, lastRunEndedAt: changedSession[TIMESTAMP_FIELD_BY_STATE[state]] };
}

/** Returns `session` as running if its last run includes `timeMs` and has ended since. */
export function revertLaterRunEnd(session, timeMs) {
  const { startedAt, lastRunEndedAt } = session;
  if (!(startedAt <= timeMs && timeMs < lastRunEndedAt)) return session;
  return {
    ...session,
    state: 'running',
    pausedAt: null,
    endedAt: null,
    beforeAutoStop: null,
    accumulatedSec: session.accumulatedSec - Math.floor((lastRunEndedAt - startedAt) / 1000),
  };
}

/** Returns `session` without its automatic stop, if it has one later than `timeMs`. */
function revertLaterAutoStop(session, timeMs) {
  if (!session.beforeAutoStop || session.endedAt <= timeMs) return session;
  return { ...session, ...session.beforeAutoStop, endedAt: null, beforeAutoStop: null };
}

/** Stops a session, keeping its open state for an earlier change that syncs afterwards. */
export function autoStopSession(session, stoppedAt) {
  const openSession = revertLaterAutoStop(session, stoppedAt);
  const { state, pausedAt, accumulatedSec } = openSession;
  if (state === 'stopped') return session;
  return {
    ...advanceSession(openSession, 'stopped', stoppedAt),
    beforeAutoStop: { state, pausedAt, accumulatedSec },
  };
}

/** A change dated before an automatic stop is inserted before it, and a stop replaces it. */
export function applyStateChange(session, state, changedAt) {
  const openSession = revertLaterAutoStop(session, changedAt);
  const changedSession = advanceSession(openSession, state, changedAt);
  const wasAutoStopReverted = openSession !== session;
  return wasAutoStopReverted ? autoStopSession(changedSession, session.endedAt) : changedSession;
}

function getRecordedSec(session) {
  return session?.state === 'stopped' ? session.accumulatedSec : 0;
}

/**
 * Writes `changedSession`, stopped if its deadline has passed, and moves the user's focus totals by
 * the change in its recorded time. That time counts on the local date of the first start.
 */
export async function saveSession({ documents, nowMs }, changedSession) {
  const deadline = getSessionDeadline(changedSession);
  const session = nowMs >= deadline ? autoStopSession(changedSession, deadline) : changedSession;
  const previousSession = await documents.read('timeSessions', session.id);
  const deltaSec = getRecordedSec(session) - getRecordedSec(previousSession);
  const user = await documents.read('users', session.userId);
  if (deltaSec === 0 || !user || user.deletedAt) {
    documents.write('timeSessions', session);
    return;
  }

  // Stored, so that a correction after a timezone change reaches the same date.
  const focusDate = session.focusDate ?? getLocalDate(session.firstStartedAt, user.timezone);
  documents.write('timeSessions', { ...session, focusDate });
  documents.write('users', { ...user, focusSecTotal: user.focusSecTotal + deltaSec });
  await updateDailyStats(documents, user, focusDate, ({ focusSec }) => ({
    focusSec: focusSec + deltaSec,
  }));
}
