import { randomInt } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
} from '../../domain/invites.js';
import { MAX_ACTIVE_MATCH_COUNT } from '../../domain/matches.js';
import { topicSchema } from '../../domain/profiles.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { readActivePartnerIds } from '../matching/matchQueries.js';
import { createMatchLimitError } from '../matching/searchEligibility.js';
import { parsePayload } from '../support/parsePayload.js';
import { consumeRateLimit, readRateLimitUsage } from '../support/rateLimits.js';
import { readActiveUser } from '../support/users.js';

const payloadSchema = createObjectSchema({ topic: topicSchema });

function generateInviteCode() {
  const generateCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, generateCharacter).join('');
}

export async function createInvite(context, payload) {
  const { db, clock, userId } = context;
  const { topic } = parsePayload(payloadSchema, payload);
  return db.runTransaction(async (transaction) => {
    await readActiveUser(transaction, context);
    const partnerIds = await readActivePartnerIds(transaction, db, userId);
    if (partnerIds.length >= MAX_ACTIVE_MATCH_COUNT) throw createMatchLimitError(userId);
    consumeRateLimit(transaction, await readRateLimitUsage(transaction, context, 'createInvite'));

    const inviteCode = generateInviteCode();
    const createdAt = clock.now();
    const expiresAt = createdAt + INVITE_LIFETIME_MS;
    transaction.create(db.doc(`invites/${inviteCode}`), {
      id: inviteCode,
      inviterId: userId,
      topic,
      matchId: null,
      createdAt,
      expiresAt,
    });
    return { inviteCode, expiresAt };
  });
}
