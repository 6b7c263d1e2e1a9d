import { INVITE_ERROR_CODES } from '@focus-buddy-do/functions/domain/invites';
import {
  MATCH_ERROR_CODES,
  MAX_ACTIVE_MATCH_COUNT,
} from '@focus-buddy-do/functions/domain/matches';
import { getErrorMessage } from '../callableErrors';

const MESSAGES_BY_ERROR_CODE = {
  // Search is offered only to a visible profile, so the change has not reached the server yet.
  [MATCH_ERROR_CODES.notDiscoverable]:
    'Your visibility is still being saved. Try again in a moment.',
  [MATCH_ERROR_CODES.matchLimit]: `You already have ${MAX_ACTIVE_MATCH_COUNT} buddies. Unmatch one to make room.`,
  [INVITE_ERROR_CODES.inviterMatchLimit]: `Your friend already has ${MAX_ACTIVE_MATCH_COUNT} buddies. Ask them to make room.`,
  [INVITE_ERROR_CODES.inviteNotFound]: "We couldn't find that code. Check it and try again.",
  [INVITE_ERROR_CODES.inviteUsed]:
    'That code has already been used. Ask your friend for a new one.',
  [INVITE_ERROR_CODES.inviteExpired]: 'That code has expired. Ask your friend for a new one.',
  [INVITE_ERROR_CODES.ownInvite]: "That's your own code. Send it to a friend.",
  [INVITE_ERROR_CODES.alreadyMatched]: 'You two are already buddies. Find them in the Chat tab.',
  [INVITE_ERROR_CODES.rateLimited]: 'Too many tries. Wait a while, then try again.',
};

/** Returns the user-facing text for a failed matching or invite request, or null for no `error`. */
export function getMatchingErrorMessage(error) {
  return error && getErrorMessage(error, MESSAGES_BY_ERROR_CODE);
}
