import { REJECTION_CODES } from '../../domain/mutations.js';
import { createTimeSessionDocument, OPEN_SESSION_STATES } from '../../domain/timeSessions.js';
import { MutationRejection } from '../mutations/MutationRejection.js';
import { isAlreadyCreated, readTarget } from '../mutations/targets.js';
import {
  autoStopSession,
  revertLaterRunEnd,
  saveSession,
  selectChangeTime,
} from './sessionChanges.js';

/** The time counts even if the task was deleted, or never stored because its list was deleted. */
async function resolveTaskId(batch, taskId) {
  if (!(await batch.documents.read('tasks', taskId))) return taskId;
  return (await readTarget(batch, 'tasks', taskId)).id;
}

/** Returns null for a match that has ended, which makes the session a solo session. */
async function resolveMatchId({ documents, userId }, matchId) {
  if (!matchId) return null;
  const match = await documents.read('matches', matchId);
  if (!match?.memberIds.includes(userId)) throw new MutationRejection(REJECTION_CODES.notFound);
  return match.state === 'active' ? matchId : null;
}

/** Returns sessions of the caller that include the open ones and those adjacent to `startedAt`. */
async function readCompetingSessions({ db, documents, userId }, startedAt) {
  const query = db.collection('timeSessions').where('userId', '==', userId);
  await Promise.all([
    documents.readQuery(query.where('state', 'in', OPEN_SESSION_STATES)),
    documents.readQuery(
      query.where('firstStartedAt', '>', startedAt).orderBy('firstStartedAt').limit(1),
    ),
    documents.readQuery(
      query.where('firstStartedAt', '<=', startedAt).orderBy('firstStartedAt', 'desc').limit(1),
    ),
  ]);
  return documents
    .listEntries('timeSessions')
    .map(({ current }) => current)
    .filter((session) => session.userId === userId);
}

/**
 * Starts a session and leaves the caller with at most one open session: the one started last. An
 * older start that syncs late therefore ends where the next session begins.
 */
export async function startTimeSession(batch, { targetId, fields, edit }) {
  const { userId, nowMs } = batch;
  if (await isAlreadyCreated(batch, 'timeSessions', targetId)) return;
  const taskId = await resolveTaskId(batch, fields.taskId);
  const matchId = await resolveMatchId(batch, fields.matchId);

  const { editedAt, deviceId } = edit;
  const requestedAt = selectChangeTime({ deviceTimestamp: fields.startedAt, editedAt, nowMs });
  const otherSessions = await readCompetingSessions(batch, requestedAt);
  // The starts of one device keep their order, whatever the request latency.
  const sameDeviceStartTimes = otherSessions
    .filter(({ fieldEdits }) => fieldEdits?.firstStartedAt?.deviceId === deviceId)
    .map(({ firstStartedAt }) => firstStartedAt);
  const startedAt = Math.max(requestedAt, ...sameDeviceStartTimes);

  for (const otherSession of otherSessions) {
    if (otherSession.startedAt > startedAt) continue;
    // Another device's later pause or stop would otherwise count the overlap twice.
    const isOwnChange = otherSession.fieldEdits?.state?.deviceId === deviceId;
    const sessionAtStart = isOwnChange ? otherSession : revertLaterRunEnd(otherSession, startedAt);
    await saveSession(batch, autoStopSession(sessionAtStart, startedAt));
  }

  const session = {
    ...createTimeSessionDocument({ id: targetId, userId, taskId, matchId, startedAt }),
    lastRunEndedAt: null,
    fieldEdits: { firstStartedAt: edit },
  };
  const laterStartTimes = otherSessions
    .flatMap((otherSession) => [otherSession.firstStartedAt, otherSession.startedAt])
    .filter((startTime) => startTime > startedAt);
  const isLatest = laterStartTimes.length === 0;
  await saveSession(
    batch,
    isLatest ? session : autoStopSession(session, Math.min(...laterStartTimes)),
  );
}
