import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import {
  getSessionDeadline,
  TIMESTAMP_FIELD_BY_STATE,
} from '@focus-buddy-do/functions/domain/timeSessions';
import { playLightHaptic } from '../services/haptics';
import { createId } from '../services/ids';
import { useDocumentStore } from './documentStore';
import { getServerTime, getSyncEngine } from './runtime';
import { getTask } from './taskStore';

// Deriving a copy's id computes a hash, and every visible row needs it on each store change.
const taskIdsBySession = new WeakMap();

/** Returns the session that started last, in any state, or undefined. */
function selectLatestSession({ timeSessions }) {
  return Object.values(timeSessions).sort(
    (first, second) => second.firstStartedAt - first.firstStartedAt,
  )[0];
}

/** Returns the user's running or paused session, or null. `state` is the document store's. */
export function selectOpenSession(state) {
  const session = selectLatestSession(state);
  if (!session || session.state === 'stopped') return null;
  return getServerTime() < getSessionDeadline(session) ? session : null;
}

export function getOpenSession() {
  return selectOpenSession(useDocumentStore.getState());
}

export function getSession(sessionId) {
  return useDocumentStore.getState().timeSessions[sessionId];
}

/** Returns the ids of the session's task and of the private copy that unmatching would make. */
export function getSessionTaskIds(session) {
  if (!taskIdsBySession.has(session)) {
    taskIdsBySession.set(session, [session.taskId, deriveCopyId(session.taskId, session.userId)]);
  }
  return taskIdsBySession.get(session);
}

/** Returns undefined once the task has been deleted. */
export function getSessionTask(session) {
  return getSessionTaskIds(session).map(getTask).find(Boolean);
}

// The estimate of server time can be corrected backwards, which must not reorder two changes.
function createStateEdit(session, state) {
  const changedAt = Math.max(getServerTime(), session[TIMESTAMP_FIELD_BY_STATE[session.state]]);
  const fields = { state, [TIMESTAMP_FIELD_BY_STATE[state]]: changedAt };
  return { type: 'updateTimeSession', targetId: session.id, fields };
}

function createStartEdit(taskId, matchId) {
  const lastStartedAt = selectLatestSession(useDocumentStore.getState())?.firstStartedAt ?? 0;
  const startedAt = Math.max(getServerTime(), lastStartedAt + 1);
  return { type: 'startTimeSession', targetId: createId(), fields: { taskId, matchId, startedAt } };
}

function enqueueSessionEdits(edits) {
  playLightHaptic();
  getSyncEngine().enqueueEdits(edits);
}

/** Returns the changed session, or null if there was nothing to change. */
function changeOpenSession(state) {
  const session = getOpenSession();
  if (!session || session.state === state) return null;
  enqueueSessionEdits([createStateEdit(session, state)]);
  return getSession(session.id);
}

/**
 * Stops the open session and starts one that `matchId` can see, or a solo one. An open session on
 * the same task continues instead, unless it has to move to `matchId`.
 */
function startSession(taskId, matchId = null) {
  const session = getOpenSession();
  if (!session) {
    enqueueSessionEdits([createStartEdit(taskId, matchId)]);
  } else if (getSessionTask(session)?.id === taskId && (!matchId || matchId === session.matchId)) {
    changeOpenSession('running');
  } else {
    enqueueSessionEdits([createStateEdit(session, 'stopped'), createStartEdit(taskId, matchId)]);
  }
}

export const timerActions = {
  startSession,
  pauseSession: () => changeOpenSession('paused'),
  resumeSession: () => changeOpenSession('running'),
  stopSession: () => changeOpenSession('stopped'),
};
