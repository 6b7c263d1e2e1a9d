import { millisecondsInHour } from 'date-fns/constants';
import { string } from 'yup';
import { documentIdSchema, uuidSchema } from './ids.js';
import { createObjectSchema, timestampSchema } from './schemas.js';

export const MAX_SESSION_MS = 12 * millisecondsInHour;
export const OPEN_SESSION_STATES = ['running', 'paused'];

/** The session field that holds the time of the latest change to each state. */
export const TIMESTAMP_FIELD_BY_STATE = {
  running: 'startedAt',
  paused: 'pausedAt',
  stopped: 'endedAt',
};

// The optional timestamps are the device's estimate of server time. Using them instead of the
// request's arrival time keeps request latency out of the elapsed time.
export const newTimeSessionSchema = createObjectSchema({
  taskId: uuidSchema.required(),
  matchId: documentIdSchema.nullable(),
  startedAt: timestampSchema,
});

export const timeSessionChangesSchema = createObjectSchema({
  state: string().oneOf(Object.keys(TIMESTAMP_FIELD_BY_STATE)).required(),
  startedAt: timestampSchema,
  pausedAt: timestampSchema,
  endedAt: timestampSchema,
});

export function createTimeSessionDocument({ id, userId, taskId, matchId = null, startedAt }) {
  return {
    id,
    userId,
    taskId,
    matchId,
    state: 'running',
    firstStartedAt: startedAt,
    startedAt,
    pausedAt: null,
    endedAt: null,
    accumulatedSec: 0,
    focusDate: null,
    beforeAutoStop: null,
    revision: 0,
  };
}

/** Returns the time at which the session stops by itself: 12 hours after its first start. */
export function getSessionDeadline(session) {
  return session.firstStartedAt + MAX_SESSION_MS;
}

export function getElapsedSec(session, nowMs) {
  if (session.state !== 'running') return session.accumulatedSec;
  const runningMs = Math.min(nowMs, getSessionDeadline(session)) - session.startedAt;
  return session.accumulatedSec + Math.max(0, Math.floor(runningMs / 1000));
}

/** Returns `session` after a change to `state` at `changedAt`. A stopped session is final. */
export function changeSessionState(session, state, changedAt) {
  if (session.state === 'stopped' || session.state === state) return session;
  return {
    ...session,
    state,
    accumulatedSec: getElapsedSec(session, changedAt),
    pausedAt: null,
    [TIMESTAMP_FIELD_BY_STATE[state]]: Math.min(changedAt, getSessionDeadline(session)),
  };
}
