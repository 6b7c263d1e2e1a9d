import { hasAccepted, isResponseOverdue } from '@focus-buddy-do/functions/domain/matches';
import { SEARCH_STATUSES } from '@focus-buddy-do/functions/domain/matching';

const { idle, searching, pending, matched, missed } = SEARCH_STATUSES;

export const IDLE_SEARCH = {
  status: idle,
  topic: null,
  // Null until the server has answered startSearch.
  enqueuedAt: null,
  // The latest match that this search was offered. It remains set after a return to the queue.
  matchId: null,
  skippedMatchId: null,
  // The failure of the latest startSearch or pollSearch request.
  error: null,
};

export function isSearchOpen({ status }) {
  return status === searching || status === pending;
}

/** Returns `search` after a response of startSearch, pollSearch or respondToMatch. */
export function applySearchResponse(search, { status, matchId, enqueuedAt, serverTimeMs }) {
  return {
    ...search,
    status,
    matchId: matchId ?? search.matchId,
    enqueuedAt: enqueuedAt ?? search.enqueuedAt ?? serverTimeMs,
    error: null,
  };
}

function getStatusForMatch(match, userId) {
  if (match.state === 'pending') return pending;
  if (match.activatedAt !== null) return matched;
  return isResponseOverdue(match, match.endedAt) && !hasAccepted(match, userId)
    ? missed
    : searching;
}

// The listener can lag behind a response, so an ended match may still be cached as pending.
function isNewOffer(match, { enqueuedAt, matchId }) {
  return match.state === 'pending' && match.createdAt >= enqueuedAt && match.id !== matchId;
}

/** Returns `search` advanced by the cached matches, which change before the next poll does. */
export function applyCachedMatches(search, matchesById, userId) {
  if (!isSearchOpen(search) || search.enqueuedAt === null) return search;
  const offeredMatch = search.status === pending && matchesById[search.matchId];
  const status = offeredMatch ? getStatusForMatch(offeredMatch, userId) : search.status;
  const newMatch =
    status === searching && Object.values(matchesById).find((match) => isNewOffer(match, search));
  if (newMatch) return { ...search, status: pending, matchId: newMatch.id };
  return status === search.status ? search : { ...search, status };
}
