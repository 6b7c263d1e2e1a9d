import { boolean } from 'yup';
import { documentIdSchema } from '../../domain/ids.js';
import {
  getAcceptanceField,
  getPartnerId,
  hasAccepted,
  isResponseOverdue,
} from '../../domain/matches.js';
import { SEARCH_STATUSES } from '../../domain/matching.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { runOptimisticTransaction } from '../support/optimisticTransactions.js';
import { parsePayload } from '../support/parsePayload.js';
import { activateMatch } from './activateMatch.js';
import { readOwnMatch } from './matchQueries.js';
import { pollSearch } from './pollSearch.js';
import { endPendingMatch, getEntryReference } from './queueEntries.js';
import { readMatchableUsers } from './searchEligibility.js';

const payloadSchema = createObjectSchema({
  matchId: documentIdSchema.required(),
  accepted: boolean().required(),
});

/** Repeats the pairing checks, because an invite or a block can arrive while a match is pending. */
async function resolveAcceptedMatch(transaction, context, match) {
  const { db } = context;
  const users = await readMatchableUsers(transaction, db, match.memberIds);
  if (!users) {
    endPendingMatch(transaction, context, match, { isSkip: true });
    return;
  }
  activateMatch(transaction, context, { match, users });
  for (const userId of match.memberIds) {
    transaction.update(getEntryReference(db, userId), { status: SEARCH_STATUSES.matched });
  }
}

/** A response to a match that is no longer pending only reports the caller's search state. */
export async function respondToMatch(context, payload) {
  const { db, clock, userId } = context;
  const { matchId, accepted } = parsePayload(payloadSchema, payload);
  await runOptimisticTransaction(db, async (transaction) => {
    const match = await readOwnMatch(transaction, context, matchId);
    if (match.state !== 'pending') return;
    if (!accepted || isResponseOverdue(match, clock.now())) {
      endPendingMatch(transaction, context, match, { isSkip: !accepted });
    } else if (hasAccepted(match, getPartnerId(match, userId))) {
      await resolveAcceptedMatch(transaction, context, match);
    } else {
      const acceptanceField = getAcceptanceField(match, userId);
      transaction.update(db.doc(`matches/${matchId}`), { [acceptanceField]: true });
    }
  });
  return pollSearch(context, {});
}
