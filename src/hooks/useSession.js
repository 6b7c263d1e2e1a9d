import { selectProfile, useDocumentStore } from '../stores/documentStore';
import { signIn, signOut, useSessionStore } from '../stores/sessionStore';
import { useIsLoaded } from './useSync';

const sessionActions = { signIn, signOut };

export const useSessionActions = () => sessionActions;
export const useAccount = () => useSessionStore((state) => state.account);
export const useUserId = () => useSessionStore((state) => state.account?.userId);

/** Returns `signedOut`, `loadingProfile`, `needsProfile` (confirmed by the server) or `ready`. */
export function useSessionStatus() {
  const account = useAccount();
  const hasProfile = useDocumentStore((state) => selectProfile(state) !== undefined);
  const isProfileLoaded = useIsLoaded('users');
  if (!account) return 'signedOut';
  if (hasProfile) return 'ready';
  return isProfileLoaded ? 'needsProfile' : 'loadingProfile';
}
