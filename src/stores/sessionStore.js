import { DELETE_CONFIRMATION } from '@focus-buddy-do/functions/domain/accounts';
import { create } from 'zustand';
import { subscribeToResume } from '../services/appState';
import { getErrorCode } from '../utils/callableErrors';
import { hideToast } from '../utils/toasts';
import {
  closeAccountData,
  connectAccountData,
  openAccountData,
  reconnectAccountData,
  removeStoredCache,
  removeStoredQueue,
} from './accountData';
import { getProfile, selectProfile, useDocumentStore } from './documentStore';
import { enqueuePushOperation } from './notificationStore';
import { claimRetainedQueue, retainQueue } from './retainedQueues';
import { callFunction, getServices, getSyncEngine } from './runtime';
import { useSyncStatusStore } from './syncStatusStore';

const ACCOUNT_KEY = 'account';

/**
 * `account` is `{userId, googleSub, displayName}`, or null when signed out. `signOutReason` is
 * `requested`, `deleted`, `disabled` or `expired` from the start of a sign-out to the next sign-in.
 */
export const useSessionStore = create(() => ({
  isStarting: true,
  account: null,
  signOutReason: null,
  error: null,
}));

let lastTransition = Promise.resolve();
let deletionRequest = null;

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

// Firebase Auth gives no reason when it ends a session, and it also does so after a server error.
// An `expired` session therefore keeps its queue; only a confirmed deletion removes it.
async function forgetAccount(account) {
  const signOutReason = useSessionStore.getState().signOutReason ?? 'expired';
  const { pendingCount } = useSyncStatusStore.getState();
  useSessionStore.setState({ account: null, signOutReason });
  hideToast();
  await closeAccountData();
  await enqueuePushOperation((push) => push.clearNotifications());
  if (signOutReason === 'deleted') await removeStoredQueue(account.userId);
  else if (pendingCount > 0) await retainQueue(account);
  await removeStoredCache(account.userId);
  await getServices().storage.removeItem(ACCOUNT_KEY);
}

async function switchAccount(account) {
  const { account: previousAccount, signOutReason } = useSessionStore.getState();
  // Firebase Auth can report its restored user after that user has been signed out.
  if (account && signOutReason) return;
  if (previousAccount?.userId !== account?.userId) {
    if (previousAccount) await forgetAccount(previousAccount);
    if (account) {
      await claimRetainedQueue(account);
      await getServices().storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
      await openAccount(account);
    }
  }
  useSessionStore.setState({ isStarting: false });
  if (account) connectAccountData();
}

/** Signs `account` out, unless that has already begun. Resolves once the device is cleared. */
function closeAccount(account, signOutReason) {
  const session = useSessionStore.getState();
  if (session.account !== account || session.signOutReason) return lastTransition;
  useSessionStore.setState({ signOutReason });
  return scheduleTransition(async () => {
    await switchAccount(null);
    await getServices().auth.signOut();
  });
}

// Deletion clears `googleSub`, which removes the user document from the device's query.
function handleProfileChange(profile, previousProfile) {
  const { account } = useSessionStore.getState();
  if (!account) return;
  if (profile?.disabledAt) closeAccount(account, 'disabled');
  else if (previousProfile && !profile) closeAccount(account, 'deleted');
}

// An account whose deletion failed part-way can still sign in, and looks like one without a profile.
async function resumeInterruptedDeletion() {
  const { account } = useSessionStore.getState();
  try {
    await callFunction('getServerTime');
  } catch (error) {
    const isSameAccount = useSessionStore.getState().account === account;
    if (!isSameAccount || getErrorCode(error) !== 'accountDeleted') return;
    // If this attempt fails too, the scheduled function completes the deletion.
    await deleteAccount().catch(() => closeAccount(account, 'deleted'));
  }
}

const retryFailures = () => getSyncEngine()?.retryFailures();
const isProfileLoaded = (status) => status.loadedCollections.includes('users');

function handleResume() {
  if (!useSessionStore.getState().account) return;
  retryFailures();
  getSyncEngine().synchronizeClock();
}

function handleSyncStatusChange(status, previousStatus) {
  if (previousStatus.isDisconnected && !status.isDisconnected) retryFailures();
  const hasJustLoaded = isProfileLoaded(status) && !isProfileLoaded(previousStatus);
  if (hasJustLoaded && useSessionStore.getState().account && !getProfile()) {
    resumeInterruptedDeletion();
  }
}

// `account` is cleared first, so that emptying the stores is not taken for a deletion.
async function endSession() {
  useSessionStore.setState(useSessionStore.getInitialState());
  await closeAccountData();
}

/** Follows the signed-in account and the network. Returns the stop function. */
export function startSession() {
  const { auth, network } = getServices();
  scheduleTransition(openStoredAccount);
  const unsubscribeFunctions = [
    auth.subscribeToAccount((account) => scheduleTransition(() => switchAccount(account))),
    network.subscribeToChanges(reconnectAccountData),
    subscribeToResume(handleResume),
    useSyncStatusStore.subscribe(handleSyncStatusChange),
    useDocumentStore.subscribe((state, previousState) =>
      handleProfileChange(selectProfile(state), selectProfile(previousState)),
    ),
  ];
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    useSessionStore.setState(useSessionStore.getInitialState());
    scheduleTransition(endSession);
  };
}

export async function signIn() {
  // The listener can report a deletion before the server has deleted the Auth user.
  await Promise.allSettled([deletionRequest, lastTransition]);
  useSessionStore.setState({ signOutReason: null });
  try {
    await getServices().auth.signInWithGoogle();
  } catch (error) {
    if (error.code !== 'auth/user-disabled') throw error;
    useSessionStore.setState({ signOutReason: 'disabled' });
  }
}

export function signOut() {
  return closeAccount(useSessionStore.getState().account, 'requested');
}

/** If the response is lost, the profile listener still reports the deletion. */
export async function deleteAccount() {
  const { account } = useSessionStore.getState();
  deletionRequest = callFunction('deleteAccount', { confirmation: DELETE_CONFIRMATION });
  await deletionRequest;
  await closeAccount(account, 'deleted');
}

export function getUserId() {
  return useSessionStore.getState().account.userId;
}
