import { getPartnerId } from '@focus-buddy-do/functions/domain/matches';
import { useShallow } from 'zustand/shallow';
import { useDocumentStore } from '../stores/documentStore';
import { formatFirstName } from '../utils/names';
import { useUserId } from './useSession';

const DELETED_USER_NAME = 'Deleted user';

function getPartner(match, userId) {
  const id = getPartnerId(match, userId);
  const profile = match.profiles[id];
  return {
    id,
    isDeleted: !profile,
    displayName: profile?.displayName ?? DELETED_USER_NAME,
    firstName: profile ? formatFirstName(profile.displayName) : DELETED_USER_NAME,
    avatarUrl: profile?.avatarUrl ?? null,
  };
}

/** Returns the other member of the match, or null if there is no such match. */
export function usePartner(matchId) {
  const userId = useUserId();
  return useDocumentStore(
    useShallow(({ matches }) => (matches[matchId] ? getPartner(matches[matchId], userId) : null)),
  );
}
