import { millisecondsInDay } from 'date-fns/constants';
import { MATCH_ERROR_CODES } from './matches.js';
import { RATE_LIMIT_ERROR_CODE } from './rateLimits.js';

// Omits 0, 1, I, L and O, which are easily misread.
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_MS = millisecondsInDay;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** The `errorCode` values with which acceptInvite refuses a request. */
export const INVITE_ERROR_CODES = {
  // Also the result of a block in either direction, so that the block is not revealed.
  inviteNotFound: 'inviteNotFound',
  inviteUsed: 'inviteUsed',
  inviteExpired: 'inviteExpired',
  ownInvite: 'ownInvite',
  alreadyMatched: 'alreadyMatched',
  matchLimit: MATCH_ERROR_CODES.matchLimit,
  inviterMatchLimit: 'inviterMatchLimit',
  rateLimited: RATE_LIMIT_ERROR_CODE,
};

/** Returns `text` in upper case without whitespace or hyphens. */
export function normalizeInviteCode(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Checks the format of a normalized code. */
export function isInviteCode(inviteCode) {
  return INVITE_CODE_PATTERN.test(inviteCode);
}

/** Returns a normalized code in two groups for display: "ABCD-2345". */
export function formatInviteCode(inviteCode) {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, groupLength)}-${inviteCode.slice(groupLength)}`;
}
