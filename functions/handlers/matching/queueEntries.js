// A match is pending exactly while both members' queue entries are pending with its matchId.
// An entry outlives its search, so that a repeated poll returns the same outcome.
import { FieldValue } from 'firebase-admin/firestore';
import { getPartnerId, hasAccepted, isResponseOverdue } from '../../domain/matches.js';
import { SEARCH_STATUSES, SEARCH_TIMEOUT_MS } from '../../domain/matching.js';

export function getEntryReference(db, userId) {
  return db.doc(`matchQueue/${userId}`);
}

/** Returns the user's queue entry and pending match; each is undefined if there is none. */
export async function readSearch(transaction, { db, userId }) {
  const entry = (await transaction.get(getEntryReference(db, userId))).data();
  if (entry?.status !== SEARCH_STATUSES.pending) return { entry };
  const pendingMatch = (await transaction.get(db.doc(`matches/${entry.matchId}`))).data();
  return { entry, pendingMatch };
}

/**
 * Ends a pending match. Its members return to the queue with a new search deadline, except one who
 * let `respondBy` pass. With `isSkip`, the two are not paired again during these searches.
 */
export function endPendingMatch(transaction, { db, clock }, match, { isSkip = false } = {}) {
  const nowMs = clock.now();
  transaction.update(db.doc(`matches/${match.id}`), {
    state: 'ended',
    endedAt: nowMs,
    profiles: {},
  });
  for (const userId of match.memberIds) {
    const hasMissed = isResponseOverdue(match, nowMs) && !hasAccepted(match, userId);
    transaction.update(getEntryReference(db, userId), {
      status: hasMissed ? SEARCH_STATUSES.missed : SEARCH_STATUSES.searching,
      matchId: null,
      expiresAt: nowMs + SEARCH_TIMEOUT_MS,
      ...(isSkip && { skippedUserIds: FieldValue.arrayUnion(getPartnerId(match, userId)) }),
    });
  }
}

/** Deletes the user's queue entry. A pending partner returns to the queue. */
export async function removeSearch(transaction, context) {
  const { entry, pendingMatch } = await readSearch(transaction, context);
  if (pendingMatch) endPendingMatch(transaction, context, pendingMatch);
  if (entry) transaction.delete(getEntryReference(context.db, context.userId));
}
