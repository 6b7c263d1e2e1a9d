import { createAppLink } from '../services/appLinks';
import { shareMessage } from '../services/shareSheet';
import { createInviteMessage, getInvitePath } from '../utils/matching/inviteText';
import { getLocalValue, setLocalValue } from './localValues';
import { callFunction, getServerTime, getSyncEngine } from './runtime';

// No client can read the invites collection, so the device stores the invites that it created.
const OPEN_INVITES_KEY = 'openInvites';

/** Returns the unexpired invites that have not been dismissed, oldest first. */
function listOpenInvites() {
  const invites = getLocalValue(OPEN_INVITES_KEY) ?? [];
  return invites.filter(({ expiresAt }) => expiresAt > getServerTime());
}

function dismissInvite(inviteCode) {
  const otherInvites = listOpenInvites().filter((invite) => invite.inviteCode !== inviteCode);
  setLocalValue(OPEN_INVITES_KEY, otherInvites);
}

/** Resolves to `{inviteCode, topic, expiresAt}`. */
async function createInvite(topic) {
  const engine = getSyncEngine();
  const { inviteCode, expiresAt } = await callFunction('createInvite', { topic });
  const invite = { inviteCode, topic, expiresAt };
  // A response that arrives after an account switch must not be stored for the new account.
  if (engine === getSyncEngine()) setLocalValue(OPEN_INVITES_KEY, [...listOpenInvites(), invite]);
  return invite;
}

function shareInvite(inviteCode) {
  return shareMessage(createInviteMessage(inviteCode, createAppLink(getInvitePath(inviteCode))));
}

/** Resolves to the id of the new match. */
async function acceptInvite(inviteCode) {
  return (await callFunction('acceptInvite', { inviteCode })).matchId;
}

export const inviteActions = {
  listOpenInvites,
  dismissInvite,
  createInvite,
  shareInvite,
  acceptInvite,
};
