import { RESPONSE_TIMEOUT_MS } from './matching.js';
import { getPublicProfile } from './profiles.js';

export const MAX_ACTIVE_MATCH_COUNT = 5;

/** The `errorCode` values with which the matching and chat callables refuse a request. */
export const MATCH_ERROR_CODES = {
  matchLimit: 'matchLimit',
  notDiscoverable: 'notDiscoverable',
  matchEnded: 'matchEnded',
};

export function getPartnerId(match, userId) {
  return match.userA === userId ? match.userB : match.userA;
}

export function getAcceptanceField(match, userId) {
  return match.userA === userId ? 'acceptedA' : 'acceptedB';
}

export function hasAccepted(match, userId) {
  return match[getAcceptanceField(match, userId)];
}

export function isResponseOverdue(match, nowMs) {
  return nowMs >= match.respondBy;
}

/** Returns a topic as users see it: "Coding" for `coding`. */
export function getTopicLabel(topic) {
  return topic[0].toUpperCase() + topic.slice(1);
}

export function getProfilesByUserId(users) {
  return Object.fromEntries(users.map((user) => [user.id, getPublicProfile(user)]));
}

/** Returns a pending match between the two user documents in `users`. */
export function createMatchDocument({ id, users, topic, inviteCode = null, createdAt }) {
  const memberIds = users.map((user) => user.id);
  return {
    id,
    channelId: id,
    userA: memberIds[0],
    userB: memberIds[1],
    memberIds,
    profiles: getProfilesByUserId(users),
    topic,
    inviteCode,
    state: 'pending',
    acceptedA: false,
    acceptedB: false,
    listId: null,
    isSplitIncomplete: false,
    lastSequenceNumber: 0,
    lastMessage: null,
    readSequenceNumbers: Object.fromEntries(memberIds.map((userId) => [userId, 0])),
    createdAt,
    respondBy: createdAt + RESPONSE_TIMEOUT_MS,
    activatedAt: null,
    endedAt: null,
  };
}
