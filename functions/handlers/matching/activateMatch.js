import { randomUUID } from 'node:crypto';
import { createListDocument } from '../../domain/lists.js';
import { getTopicLabel } from '../../domain/matches.js';
import { getRevisionFields } from '../support/revisions.js';

/** Stores `match` as active, together with its shared list. */
export function activateMatch(transaction, { db, clock }, match) {
  const activatedAt = clock.now();
  const list = createListDocument({
    id: randomUUID(),
    ownerId: match.userA,
    name: getTopicLabel(match.topic),
    createdAt: activatedAt,
  });
  transaction.create(db.doc(`lists/${list.id}`), {
    ...list,
    isShared: true,
    matchId: match.id,
    memberIds: match.memberIds,
    ...getRevisionFields(list),
  });
  transaction.set(db.doc(`matches/${match.id}`), {
    ...match,
    state: 'active',
    acceptedA: true,
    acceptedB: true,
    listId: list.id,
    activatedAt,
  });
}
