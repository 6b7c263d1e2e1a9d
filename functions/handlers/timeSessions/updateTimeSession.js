import { TIMESTAMP_FIELD_BY_STATE } from '../../domain/timeSessions.js';
import { resolveFieldConflicts } from '../mutations/conflicts.js';
import { readTarget } from '../mutations/targets.js';
import { applyStateChange, saveSession, selectChangeTime } from './sessionChanges.js';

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
