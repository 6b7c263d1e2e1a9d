import { endPendingMatch } from '../matching/queueEntries.js';
import { splitSharedList } from './splitSharedList.js';

/** Returns whether closeMatch has nothing left to do for `match`. */
export function isMatchClosed(match) {
  return match.state === 'ended' && !match.isSplitIncomplete;
}

/** Records no actor or cause, so that a block is indistinguishable from an unmatch. */
function endConversation(transaction, matchReference, match, endedAt) {
  const profiles = Object.fromEntries(
    Object.entries(match.profiles).map(([userId, profile]) => [
      userId,
      { ...profile, avatarUrl: null },
    ]),
  );
  transaction.update(matchReference, { state: 'ended', endedAt, profiles });
  for (const userId of match.memberIds) {
    transaction.delete(matchReference.collection('timer').doc(userId));
  }
}

/** Returns whether the match is closed once `transaction` commits. */
async function advanceClosure(transaction, context, matchId) {
  const matchReference = context.db.doc(`matches/${matchId}`);
  const match = (await transaction.get(matchReference)).data();
  if (isMatchClosed(match)) return true;
  if (match.state === 'pending') {
    endPendingMatch(transaction, context, match);
    return true;
  }
  const isSplitComplete = await splitSharedList(transaction, context, match.listId);
  if (match.state === 'active') {
    endConversation(transaction, matchReference, match, context.clock.now());
  }
  transaction.update(matchReference, { isSplitIncomplete: !isSplitComplete });
  return isSplitComplete;
}

/**
 * Ends a match in any state and splits its shared list, in one transaction unless the list exceeds
 * the commit size limit. Idempotent. The caller is responsible for authorization.
 */
export async function closeMatch(context, matchId) {
  let isClosed = false;
  while (!isClosed) {
    isClosed = await context.db.runTransaction((transaction) =>
      advanceClosure(transaction, context, matchId),
    );
  }
}
