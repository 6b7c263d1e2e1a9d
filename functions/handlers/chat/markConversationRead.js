import { number } from 'yup';
import { documentIdSchema } from '../../domain/ids.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { readConversation } from '../matching/matchQueries.js';
import { runOptimisticTransaction } from '../support/optimisticTransactions.js';
import { parsePayload } from '../support/parsePayload.js';

const payloadSchema = createObjectSchema({
  matchId: documentIdSchema.required(),
  sequenceNumber: number().integer().min(0).required(),
});

/** Advances the caller's read position, at most to the last message. */
export async function markConversationRead(context, payload) {
  const { db, userId } = context;
  const { matchId, sequenceNumber } = parsePayload(payloadSchema, payload);
  await runOptimisticTransaction(db, async (transaction) => {
    const match = await readConversation(transaction, context, matchId);
    const readSequenceNumber = Math.min(sequenceNumber, match.lastSequenceNumber);
    if (readSequenceNumber <= match.readSequenceNumbers[userId]) return;
    transaction.update(db.doc(`matches/${matchId}`), {
      [`readSequenceNumbers.${userId}`]: readSequenceNumber,
    });
  });
  return {};
}
