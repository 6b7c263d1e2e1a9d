import { selectProfile, useDocumentStore } from '../stores/documentStore';
import { sessionActions } from '../stores/sessionActions';
import { useSessionStore } from '../stores/sessionStore';
import { useIsLoaded } from './useSync';

export const useSessionActions = () => sessionActions;
export const useAccount = () => useSessionStore((state) => state.account);
export const useUserId = () => useSessionStore((state) => state.account?.userId);
export const useSignOutReason = () => useSessionStore((state) => state.signOutReason);

/** Returns `signedOut`, `loadingProfile`, `needsProfile` (confirmed by the server) or `ready`. */
export function useSessionStatus() {
  const account = useAccount();
  const signOutReason = useSignOutReason();
  const hasProfile = useDocumentStore((state) => selectProfile(state) !== undefined);
  const isProfileLoaded = useIsLoaded('users');
  if (!account || signOutReason) return 'signedOut';
  if (hasProfile) return 'ready';
  return isProfileLoaded ? 'needsProfile' : 'loadingProfile';
}
