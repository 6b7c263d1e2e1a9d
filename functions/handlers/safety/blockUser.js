import { documentIdSchema } from '../../domain/ids.js';
import { getPartnerId } from '../../domain/matches.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { queryOpenMatches, readConversation } from '../matching/matchQueries.js';
import { parsePayload } from '../support/parsePayload.js';
import { closeMatch } from './closeMatch.js';

const payloadSchema = createObjectSchema({ matchId: documentIdSchema.required() });

/** Returns the id of the blocked user. */
async function storeBlock(transaction, context, matchId) {
  const { db, clock, userId } = context;
  const match = await readConversation(transaction, context, matchId);
  const blockedId = getPartnerId(match, userId);
  const profile = match.profiles[blockedId];
  // A deleted user has no profile and can never be matched again, so no block is needed.
  if (profile) {
    const id = `${userId}_${blockedId}`;
    transaction.set(db.doc(`blocks/${id}`), {
      id,
      blockerId: userId,
      blockedId,
      blockedDisplayName: profile.displayName,
      createdAt: clock.now(),
    });
  }
  return blockedId;
}

export async function blockUser(context, payload) {
  const { db, userId } = context;
  const { matchId } = parsePayload(payloadSchema, payload);
  const blockedId = await db.runTransaction((transaction) =>
    storeBlock(transaction, context, matchId),
  );
  // `matchId` can name an ended conversation of a pair that has since been matched again.
  const { docs } = await queryOpenMatches(db, userId).get();
  for (const snapshot of docs) {
    if (snapshot.get('memberIds').includes(blockedId)) await closeMatch(context, snapshot.id);
  }
  return {};
}
