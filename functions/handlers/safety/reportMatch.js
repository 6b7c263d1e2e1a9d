import { randomUUID } from 'node:crypto';
import { documentIdSchema } from '../../domain/ids.js';
import { getPartnerId } from '../../domain/matches.js';
import { REPORT_MESSAGE_COUNT, reportReasonSchema } from '../../domain/reports.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { readConversation } from '../matching/matchQueries.js';
import { parsePayload } from '../support/parsePayload.js';
import { consumeRateLimit, readRateLimitUsage } from '../support/rateLimits.js';

const payloadSchema = createObjectSchema({
  matchId: documentIdSchema.required(),
  reason: reportReasonSchema,
});

/** The report holds a copy of the last messages, because it can outlive the conversation. */
export async function reportMatch(context, payload) {
  const { db, clock, userId } = context;
  const { matchId, reason } = parsePayload(payloadSchema, payload);
  const lastMessagesQuery = db
    .collection('messages')
    .where('channelId', '==', matchId)
    .orderBy('sequenceNumber', 'desc')
    .limit(REPORT_MESSAGE_COUNT);

  await db.runTransaction(async (transaction) => {
    const match = await readConversation(transaction, context, matchId);
    const { docs } = await transaction.get(lastMessagesQuery);
    consumeRateLimit(transaction, await readRateLimitUsage(transaction, context, 'reportMatch'));
    const id = randomUUID();
    const reportedId = getPartnerId(match, userId);
    transaction.create(db.doc(`reports/${id}`), {
      id,
      reporterId: userId,
      reportedId,
      reportedDisplayName: match.profiles[reportedId]?.displayName ?? null,
      matchId,
      reason,
      messages: docs.map((snapshot) => snapshot.data()).reverse(),
      status: 'open',
      createdAt: clock.now(),
      closedAt: null,
    });
  });
  return {};
}
