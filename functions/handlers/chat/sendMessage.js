import { documentIdSchema, uuidSchema } from '../../domain/ids.js';
import { MATCH_ERROR_CODES } from '../../domain/matches.js';
import { appendMessage, messageTextSchema } from '../../domain/messages.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { readConversation } from '../matching/matchQueries.js';
import { createAccessError, createRefusalError } from '../support/errors.js';
import { runOptimisticTransaction } from '../support/optimisticTransactions.js';
import { parsePayload } from '../support/parsePayload.js';
import { consumeRateLimit, readRateLimitUsage } from '../support/rateLimits.js';

const payloadSchema = createObjectSchema({
  messageId: uuidSchema.required(),
  matchId: documentIdSchema.required(),
  text: messageTextSchema,
});

/** A repeated `messageId` returns the stored message, even after the match has ended. */
export async function sendMessage(context, payload) {
  const { db, clock, userId } = context;
  const { messageId, matchId, text } = parsePayload(payloadSchema, payload);
  const messageReference = db.doc(`messages/${messageId}`);

  return runOptimisticTransaction(db, async (transaction) => {
    const match = await readConversation(transaction, context, matchId);
    const [storedSnapshot, rateLimitUsage] = await Promise.all([
      transaction.get(messageReference),
      readRateLimitUsage(transaction, context, 'sendMessage'),
    ]);
    const storedMessage = storedSnapshot.data();
    if (storedMessage) {
      const isRepeat = storedMessage.userId === userId && storedMessage.channelId === matchId;
      if (!isRepeat) throw createAccessError('messageId', messageId);
      return { message: storedMessage };
    }
    if (match.state !== 'active') {
      throw createRefusalError(MATCH_ERROR_CODES.matchEnded, `Match ${matchId} has ended`);
    }

    consumeRateLimit(transaction, rateLimitUsage);
    const { message, matchFields } = appendMessage(match, {
      id: messageId,
      userId,
      type: 'text',
      text,
      createdAt: clock.now(),
    });
    transaction.create(messageReference, message);
    transaction.update(db.doc(`matches/${matchId}`), matchFields);
    return { message };
  });
}
