import { useEffect } from 'react';
import { subscribeToAppLinks } from '../services/appLinks';
import { useDocumentStore } from '../stores/documentStore';
import { inviteActions } from '../stores/inviteActions';
import { parseInviteLink } from '../utils/matching/inviteText';

export const useInviteActions = () => inviteActions;

function findInviteMatch(matchesById, inviteCode) {
  return Object.values(matchesById).find((match) => match.inviteCode === inviteCode);
}

/** Returns the match that was created by accepting `inviteCode`, or undefined. */
export function useInviteMatch(inviteCode) {
  return useDocumentStore(({ matches }) => findInviteMatch(matches, inviteCode));
}

/** Returns the match of an invite that was sent from this device, until that invite is dismissed. */
export function useAcceptedInviteMatch() {
  return useDocumentStore(({ matches }) =>
    inviteActions
      .listOpenInvites()
      .map(({ inviteCode }) => findInviteMatch(matches, inviteCode))
      .find(Boolean),
  );
}

/** Calls `onInviteCode`, which must be stable, for each invite link that opens the app. */
export function useInviteLinks(onInviteCode) {
  useEffect(() => {
    return subscribeToAppLinks((url) => {
      const inviteCode = parseInviteLink(url);
      if (inviteCode) onInviteCode(inviteCode);
    });
  }, [onInviteCode]);
}
