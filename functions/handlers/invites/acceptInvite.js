import { randomUUID } from 'node:crypto';
import { string } from 'yup';
import { INVITE_ERROR_CODES, isInviteCode, normalizeInviteCode } from '../../domain/invites.js';
import { createMatchDocument, MAX_ACTIVE_MATCH_COUNT } from '../../domain/matches.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { activateMatch } from '../matching/activateMatch.js';
import { isPairBlocked, readActivePartnerIds } from '../matching/matchQueries.js';
import { createMatchLimitError } from '../matching/searchEligibility.js';
import { createRefusalError } from '../support/errors.js';
import { parsePayload } from '../support/parsePayload.js';
import { consumeRateLimit, readRateLimitUsage } from '../support/rateLimits.js';
import { isActiveUser, readActiveUser } from '../support/users.js';

const MAX_INPUT_LENGTH = 100;

const payloadSchema = createObjectSchema({ inviteCode: string().max(MAX_INPUT_LENGTH).defined() });

/** Returns `{invite, inviter}`, or null for an unknown code, an inactive inviter or a block. */
async function findInvite(transaction, { db, userId }, inviteCode) {
  if (!isInviteCode(inviteCode)) return null;
  const invite = (await transaction.get(db.doc(`invites/${inviteCode}`))).data();
  if (!invite || (await isPairBlocked(transaction, db, [userId, invite.inviterId]))) return null;
  const inviter = (await transaction.get(db.doc(`users/${invite.inviterId}`))).data();
  return isActiveUser(inviter) ? { invite, inviter } : null;
}

/** Passes only for a repeat of the request that used the invite, while that match is active. */
async function assertRepeatedRequest(transaction, { db, userId }, invite) {
  const match = (await transaction.get(db.doc(`matches/${invite.matchId}`))).data();
  if (match?.state !== 'active' || !match.memberIds.includes(userId)) {
    throw createRefusalError(INVITE_ERROR_CODES.inviteUsed, 'inviteCode has already been used');
  }
}

async function assertCanMatch(transaction, { db, userId }, inviterId) {
  const [partnerIds, inviterPartnerIds] = await Promise.all([
    readActivePartnerIds(transaction, db, userId),
    readActivePartnerIds(transaction, db, inviterId),
  ]);
  if (partnerIds.includes(inviterId)) {
    const message = `User ${userId} already has an active match with the inviter`;
    throw createRefusalError(INVITE_ERROR_CODES.alreadyMatched, message);
  }
  if (partnerIds.length >= MAX_ACTIVE_MATCH_COUNT) throw createMatchLimitError(userId);
  if (inviterPartnerIds.length >= MAX_ACTIVE_MATCH_COUNT) {
    const message = `The inviter has ${MAX_ACTIVE_MATCH_COUNT} active matches`;
    throw createRefusalError(INVITE_ERROR_CODES.inviterMatchLimit, message);
  }
}

async function redeemInvite(transaction, context, inviteCode) {
  const { db, clock, userId } = context;
  const user = await readActiveUser(transaction, context);
  const { invite, inviter } = (await findInvite(transaction, context, inviteCode)) ?? {};
  if (!invite) {
    throw createRefusalError(INVITE_ERROR_CODES.inviteNotFound, 'inviteCode does not exist');
  }
  if (inviter.id === userId) {
    throw createRefusalError(INVITE_ERROR_CODES.ownInvite, 'inviteCode belongs to the caller');
  }
  if (invite.matchId) {
    await assertRepeatedRequest(transaction, context, invite);
    return { matchId: invite.matchId };
  }
  if (clock.now() >= invite.expiresAt) {
    const message = `inviteCode expired at ${invite.expiresAt}`;
    throw createRefusalError(INVITE_ERROR_CODES.inviteExpired, message);
  }
  await assertCanMatch(transaction, context, inviter.id);

  const users = [inviter, user];
  const match = createMatchDocument({
    id: randomUUID(),
    users,
    topic: invite.topic,
    inviteCode,
    createdAt: clock.now(),
  });
  activateMatch(transaction, context, { match, users });
  transaction.update(db.doc(`invites/${inviteCode}`), { matchId: match.id });
  return { matchId: match.id };
}

export async function acceptInvite(context, payload) {
  const inviteCode = normalizeInviteCode(parsePayload(payloadSchema, payload).inviteCode);
  // A separate transaction, so that a refusal does not roll back the recorded attempt.
  await context.db.runTransaction(async (transaction) => {
    await readActiveUser(transaction, context);
    consumeRateLimit(transaction, await readRateLimitUsage(transaction, context, 'acceptInvite'));
  });
  return context.db.runTransaction((transaction) => redeemInvite(transaction, context, inviteCode));
}
