import { randomUUID } from 'node:crypto';
import { createMutationsPayload } from '../../dev/headlessClient.mjs';
import { queryDocuments, writeDocument } from './adminDatabase.mjs';

/** Starts a session for `user` as another device would have done `elapsedSec` ago. */
export async function startPastSession(user, { taskId, matchId = null, elapsedSec }) {
  const nowMs = Date.now();
  const startedAt = nowMs - elapsedSec * 1000;
  const fields = { taskId, matchId, startedAt };
  const edits = [
    { type: 'startTimeSession', targetId: randomUUID(), fields, updatedAt: startedAt },
  ];
  await user.callFunction(
    'applyMutations',
    createMutationsPayload({ userId: user.userId, deviceId: randomUUID(), edits, nowMs }),
  );
}

/** Stores the timer event that `user`'s app would have written `ageSec` ago. */
export function writeTimerEvent(user, matchId, { ageSec = 0, ...fields }) {
  return writeDocument(`matches/${matchId}/timer/${user.userId}`, {
    type: 'timer',
    state: 'running',
    at: new Date(Date.now() - ageSec * 1000),
    ...fields,
  });
}

/** Resolves to the sessions that the server holds for `user`, oldest first. */
export async function readSessions(user) {
  const sessions = await queryDocuments('timeSessions', ['userId', '==', user.userId]);
  return sessions.sort((first, second) => first.firstStartedAt - second.firstStartedAt);
}
