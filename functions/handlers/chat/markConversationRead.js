import { HttpsError } from 'firebase-functions/v2/https';
import { number } from 'yup';
import { documentIdSchema } from '../../domain/ids.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { readConversation } from '../matching/matchQueries.js';
import { parsePayload } from '../support/parsePayload.js';
import { awaitConditionalWrite } from '../support/preconditions.js';

const MAX_ATTEMPT_COUNT = 5;

const payloadSchema = createObjectSchema({
  matchId: documentIdSchema.required(),
  sequenceNumber: number().integer().min(0).required(),
});

/**
 * Advances the caller's read position, at most to the last message. This often coincides with the
 * partner's next message, so it holds no read lock that could force sendMessage to retry.
 */
export async function markConversationRead(context, payload) {
  const { db, userId } = context;
  const { matchId, sequenceNumber } = parsePayload(payloadSchema, payload);
  const { lastSequenceNumber } = await db.runTransaction(
    (transaction) => readConversation(transaction, context, matchId),
    { readOnly: true },
  );
  const readSequenceNumber = Math.min(sequenceNumber, lastSequenceNumber);
  const fieldPath = `readSequenceNumbers.${userId}`;

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const snapshot = await db.doc(`matches/${matchId}`).get();
    if (snapshot.get(fieldPath) >= readSequenceNumber) return {};
    const precondition = { lastUpdateTime: snapshot.updateTime };
    const write = snapshot.ref.update({ [fieldPath]: readSequenceNumber }, precondition);
    if (await awaitConditionalWrite(write)) return {};
  }
  throw new HttpsError('aborted', `Match ${matchId} changed during ${MAX_ATTEMPT_COUNT} attempts`);
}
