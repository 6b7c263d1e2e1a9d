import { TIMESTAMP_FIELD_BY_STATE } from '../../domain/timeSessions.js';
import { resolveFieldConflicts } from '../mutations/conflicts.js';
import { readTarget } from '../mutations/targets.js';
import {
  advanceSession,
  autoStopSession,
  revertAutoStop,
  saveSession,
  selectChangeTime,
} from './sessionChanges.js';

/** A change dated before an automatic stop is inserted before it, and a stop replaces it. */
function applyStateChange(session, state, changedAt) {
  if (session.beforeAutoStop && changedAt < session.endedAt) {
    const correctedSession = advanceSession(revertAutoStop(session), state, changedAt);
    return autoStopSession(correctedSession, session.endedAt);
  }
  return advanceSession(session, state, changedAt);
}

export async function updateTimeSession(batch, { targetId, fields, edit }) {
  const { state } = fields;
  const session = await readTarget(batch, 'timeSessions', targetId);
  const { fieldEdits, isSuperseded } = resolveFieldConflicts(session, { state }, edit);
  if (isSuperseded) return { isSuperseded };

  const changedAt = selectChangeTime({
    deviceTimestamp: fields[TIMESTAMP_FIELD_BY_STATE[state]],
    editedAt: edit.editedAt,
    nowMs: batch.nowMs,
  });
  const changedSession = applyStateChange(session, state, changedAt);
  if (changedSession === session) return { isSuperseded: state !== session.state };

  await saveSession(batch, { ...changedSession, fieldEdits });
  return { isSuperseded: false };
}
