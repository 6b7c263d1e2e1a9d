import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
  isInviteCode,
  normalizeInviteCode,
} from '@focus-buddy-do/functions/domain/invites';
import { object, string } from 'yup';

const LINK_PATTERN = /\/invite\/([\w-]+)/;
const FORMATTED_CODE_PATTERN = /\b[A-Z0-9]{4}-[A-Z0-9]{4}\b/;

function parseInviteCode(text = '') {
  const inviteCode = normalizeInviteCode(text);
  return isInviteCode(inviteCode) ? inviteCode : null;
}

export function getInvitePath(inviteCode) {
  return `invite/${inviteCode}`;
}

/** Returns the normalized code of the invite link in `text`, or null. */
export function parseInviteLink(text) {
  return parseInviteCode(text.match(LINK_PATTERN)?.[1]);
}

/** Returns the normalized code in `text`, which is a code, a link or a shared message, or null. */
export function findInviteCode(text) {
  return (
    parseInviteCode(text) ??
    parseInviteLink(text) ??
    parseInviteCode(text.match(FORMATTED_CODE_PATTERN)?.[0])
  );
}

/** Returns the formatted code of a pasted link or message, and any other `text` unchanged. */
export function reduceToInviteCode(text) {
  const inviteCode = findInviteCode(text);
  return inviteCode && !parseInviteCode(text) ? formatInviteCode(inviteCode) : text;
}

export const inviteFormSchema = object({
  codeText: string().test({
    message: `A code has ${INVITE_CODE_LENGTH} letters and digits, never 0, 1, I, L or O.`,
    test: (text) => findInviteCode(text) !== null,
  }),
});

// The code is spelled out because some messaging apps do not open links with a custom scheme.
export function createInviteMessage(inviteCode, url) {
  return [
    'Be my FocusBuddy in Focus Buddy Do!',
    url,
    `Or open the Chat tab and enter the code ${formatInviteCode(inviteCode)}.`,
  ].join('\n');
}
