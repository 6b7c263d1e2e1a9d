import { isResponseOverdue } from '../../domain/matches.js';
import { SEARCH_STATUSES } from '../../domain/matching.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { runOptimisticTransaction } from '../support/optimisticTransactions.js';
import { parsePayload } from '../support/parsePayload.js';
import { readActiveUser } from '../support/users.js';
import { advanceSearch } from './advanceSearch.js';
import { endPendingMatch, getEntryReference, readSearch, removeSearch } from './queueEntries.js';
import { findSearchRefusal } from './searchEligibility.js';

const payloadSchema = createObjectSchema();

/**
 * Keeps the caller's entry live and applies its deadlines, or cancels the search of a caller who
 * may no longer search. It never creates an entry, so a late poll cannot undo a cancellation.
 */
export async function pollSearch(context, payload) {
  const { db, clock, userId } = context;
  parsePayload(payloadSchema, payload);

  await runOptimisticTransaction(db, async (transaction) => {
    const user = await readActiveUser(transaction, context);
    const { entry, pendingMatch } = await readSearch(transaction, context);
    if (!pendingMatch && entry?.status !== SEARCH_STATUSES.searching) return;
    if (await findSearchRefusal(transaction, db, user)) {
      await removeSearch(transaction, context);
      return;
    }
    const nowMs = clock.now();
    if (pendingMatch && isResponseOverdue(pendingMatch, nowMs)) {
      endPendingMatch(transaction, context, pendingMatch);
    }
    const hasTimedOut = !pendingMatch && nowMs >= entry.expiresAt;
    transaction.update(getEntryReference(db, userId), {
      polledAt: nowMs,
      ...(hasTimedOut && { status: SEARCH_STATUSES.timedOut }),
    });
  });
  return advanceSearch(context);
}
