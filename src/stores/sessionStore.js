import { create } from 'zustand';
import { subscribeToResume } from '../services/appState';
import { hideToast } from '../utils/toasts';
import {
  closeAccountData,
  connectAccountData,
  openAccountData,
  reconnectAccountData,
  removeStoredCache,
} from './accountData';
import { getServices, getSyncEngine } from './runtime';
import { useSyncStatusStore } from './syncStatusStore';

const ACCOUNT_KEY = 'account';

/** `account` is `{userId, googleSub, displayName}`, or null when signed out. */
export const useSessionStore = create(() => ({ isStarting: true, account: null, error: null }));

let lastTransition = Promise.resolve();

/** Runs session changes one at a time, so that two accounts' data never overlap. */
function scheduleTransition(runTransition) {
  lastTransition = lastTransition
    .then(runTransition)
    .catch((error) => useSessionStore.setState({ error }));
  return lastTransition;
}

async function openAccount(account) {
  await openAccountData(account);
  useSessionStore.setState({ isStarting: false, account });
}

// Firebase Auth reports its restored user only after a network request, which can take 30 s on a
// poor connection. The cached lists open before that, from the app's own record of the account.
async function openStoredAccount() {
  const storedAccount = await getServices().storage.getItem(ACCOUNT_KEY);
  if (storedAccount) await openAccount(JSON.parse(storedAccount));
}

// The mutation queue stays in storage for this account's next sign-in.
async function forgetAccount({ userId }) {
  useSessionStore.setState({ account: null });
  hideToast();
  await closeAccountData();
  await removeStoredCache(userId);
  await getServices().storage.removeItem(ACCOUNT_KEY);
}

async function switchAccount(account) {
  const previousAccount = useSessionStore.getState().account;
  if (previousAccount?.userId !== account?.userId) {
    if (previousAccount) await forgetAccount(previousAccount);
    if (account) {
      await getServices().storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
      await openAccount(account);
    }
  }
  useSessionStore.setState({ isStarting: false });
  if (account) connectAccountData();
}

async function endSession() {
  await closeAccountData();
  useSessionStore.setState(useSessionStore.getInitialState());
}

/** Follows the signed-in account and the network. Returns the stop function. */
export function startSession() {
  const { auth, network } = getServices();
  const retryFailures = () => getSyncEngine()?.retryFailures();
  scheduleTransition(openStoredAccount);
  const unsubscribeFunctions = [
    auth.subscribeToAccount((account) => scheduleTransition(() => switchAccount(account))),
    network.subscribeToChanges(reconnectAccountData),
    subscribeToResume(retryFailures),
    useSyncStatusStore.subscribe((status, previousStatus) => {
      if (previousStatus.isDisconnected && !status.isDisconnected) retryFailures();
    }),
  ];
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    useSessionStore.setState(useSessionStore.getInitialState());
    scheduleTransition(endSession);
  };
}

/** Resolves to false if the user cancels. */
export function signIn() {
  return getServices().auth.signInWithGoogle();
}

/** Resolves once the account's cache has been removed from the device. */
export async function signOut() {
  await scheduleTransition(() => switchAccount(null));
  await getServices().auth.signOut();
}

export function getUserId() {
  return useSessionStore.getState().account.userId;
}
