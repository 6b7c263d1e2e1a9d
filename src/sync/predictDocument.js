import { createListDocument } from '@focus-buddy-do/functions/domain/lists';
import { applyTaskChanges, createTaskDocument } from '@focus-buddy-do/functions/domain/tasks';
import {
  changeSessionState,
  createTimeSessionDocument,
  TIMESTAMP_FIELD_BY_STATE,
} from '@focus-buddy-do/functions/domain/timeSessions';

function predictCreation({ type, targetId: id, fields, updatedAt: createdAt }, userId) {
  switch (type) {
    case 'createList':
      return createListDocument({ id, ownerId: userId, name: fields.name, createdAt });
    case 'createTask':
      return createTaskDocument({ id, fields, createdBy: userId, memberIds: [userId], createdAt });
    case 'startTimeSession':
      return createTimeSessionDocument({ id, userId, ...fields });
    default:
      return undefined;
  }
}

function predictSessionChange(session, fields) {
  const changedAt = fields[TIMESTAMP_FIELD_BY_STATE[fields.state]];
  // A snapshot can include a change that is still queued; applying it again would add time twice.
  const isIncluded = changedAt < (session.pausedAt ?? session.startedAt);
  if (isIncluded && fields.state !== 'stopped') return session;
  return changeSessionState(session, fields.state, changedAt);
}

function predictChange(document, { type, fields, updatedAt }, userId) {
  switch (type) {
    case 'updateList':
    case 'updateProfile':
      return { ...document, ...fields };
    case 'updateTask':
      return applyTaskChanges(document, { fields, userId, updatedAt });
    case 'deleteList':
    case 'deleteTask':
      return { ...document, deletedAt: updatedAt };
    case 'restoreTask':
      return { ...document, deletedAt: null };
    case 'updateTimeSession':
      return predictSessionChange(document, fields);
    default:
      return document;
  }
}

/** Returns the document `id` as it will be once the server has applied the queued `entries`. */
export function predictDocument({ id, cachedDocument, entries, userId }) {
  let document = cachedDocument;
  for (const { mutation, nextOccurrence } of entries) {
    if (id === nextOccurrence?.id) {
      document ??= nextOccurrence;
    } else if (document === undefined) {
      document = predictCreation(mutation, userId);
    } else {
      document = predictChange(document, mutation, userId);
      if (nextOccurrence) document = { ...document, nextOccurrenceId: nextOccurrence.id };
    }
  }
  return document && { ...document, isPending: true };
}
