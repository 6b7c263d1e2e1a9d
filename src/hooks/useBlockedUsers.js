import { getServices } from '../stores/runtime';
import { useCollection, useIsLoaded } from './useSync';

const unblockUser = ({ blockId }) => getServices().backend.deleteBlock(blockId);

function getBlockedUser({ id, blockedDisplayName, createdAt }) {
  return { blockId: id, displayName: blockedDisplayName, blockedAt: createdAt };
}

/** `blockedUsers` is newest first. It omits deleted users, who have no name and cannot return. */
export function useBlockedUsers() {
  const blockedUsers = Object.values(useCollection('blocks'))
    .map(getBlockedUser)
    .filter(({ displayName }) => displayName !== null)
    .sort((first, second) => second.blockedAt - first.blockedAt);
  return { blockedUsers, isLoaded: useIsLoaded('blocks'), unblockUser };
}
