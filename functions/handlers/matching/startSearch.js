import { isResponseOverdue } from '../../domain/matches.js';
import { createQueueEntry } from '../../domain/matching.js';
import { topicSchema } from '../../domain/profiles.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { runOptimisticTransaction } from '../support/optimisticTransactions.js';
import { parsePayload } from '../support/parsePayload.js';
import { readActiveUser } from '../support/users.js';
import { advanceSearch } from './advanceSearch.js';
import { endPendingMatch, getEntryReference, readSearch } from './queueEntries.js';
import { findSearchRefusal } from './searchEligibility.js';

const payloadSchema = createObjectSchema({ topic: topicSchema });

/** Replaces the caller's search. A repeated request keeps the match that the first one found. */
export async function startSearch(context, payload) {
  const { db, clock, userId } = context;
  const { topic } = parsePayload(payloadSchema, payload);

  await runOptimisticTransaction(db, async (transaction) => {
    const user = await readActiveUser(transaction, context);
    const refusal = await findSearchRefusal(transaction, db, user);
    if (refusal) throw refusal;

    const { pendingMatch } = await readSearch(transaction, context);
    if (pendingMatch) {
      if (pendingMatch.topic === topic && !isResponseOverdue(pendingMatch, clock.now())) return;
      endPendingMatch(transaction, context, pendingMatch);
    }
    const entry = createQueueEntry({ user, topic, enqueuedAt: clock.now() });
    transaction.set(getEntryReference(db, userId), entry);
  });
  return advanceSearch(context);
}
