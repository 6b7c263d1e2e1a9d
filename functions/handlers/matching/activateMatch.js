import { randomUUID } from 'node:crypto';
import { createListDocument } from '../../domain/lists.js';
import { getProfilesByUserId, getTopicLabel } from '../../domain/matches.js';
import { getRevisionFields } from '../support/revisions.js';

/** Stores `match` as active, with its shared list. `users` are its members' current documents. */
export function activateMatch(transaction, { db, clock }, { match, users }) {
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
    profiles: getProfilesByUserId(users),
    state: 'active',
    acceptedA: true,
    acceptedB: true,
    listId: list.id,
    activatedAt,
  });
  // This write makes concurrent activations for one user conflict, which upholds the match limit.
  for (const user of users) transaction.update(db.doc(`users/${user.id}`), getRevisionFields(user));
}
