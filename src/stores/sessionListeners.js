import { subscribeToResume } from '../services/appState';
import { getErrorCode } from '../utils/callableErrors';
import { reconnectAccountData } from './accountData';
import { getProfile, selectProfile, useDocumentStore } from './documentStore';
import { callFunction, getServices, getSyncEngine } from './runtime';
import { sessionActions } from './sessionActions';
import { getAccount, useSessionStore } from './sessionStore';
import {
  closeAccount,
  openStoredAccount,
  resetSession,
  scheduleTransition,
  switchAccount,
} from './sessionTransitions';
import { useSyncStatusStore } from './syncStatusStore';

// Deletion clears `googleSub`, which removes the user document from the device's query.
function handleProfileChange(profile, previousProfile) {
  const account = getAccount();
  if (!account) return;
  if (profile?.disabledAt) closeAccount(account, 'disabled');
  else if (previousProfile && !profile) closeAccount(account, 'deleted');
}

// An account whose deletion failed part-way can still sign in, and looks like one without a profile.
async function resumeInterruptedDeletion() {
  const account = getAccount();
  try {
    await callFunction('getServerTime');
  } catch (error) {
    const isSameAccount = getAccount() === account;
    if (!isSameAccount || getErrorCode(error) !== 'accountDeleted') return;
    // If this attempt fails too, the scheduled function completes the deletion.
    await sessionActions.deleteAccount().catch(() => closeAccount(account, 'deleted'));
  }
}

const retryFailures = () => getSyncEngine()?.retryFailures();
const isProfileLoaded = (status) => status.loadedCollections.includes('users');

function handleResume() {
  if (!getAccount()) return;
  // A phone can block an app's network in the background without reporting a network change.
  if (useSyncStatusStore.getState().isDisconnected) reconnectAccountData();
  else retryFailures();
  getSyncEngine().synchronizeClock();
}

function handleSyncStatusChange(status, previousStatus) {
  if (previousStatus.isDisconnected && !status.isDisconnected) retryFailures();
  const hasJustLoaded = isProfileLoaded(status) && !isProfileLoaded(previousStatus);
  if (hasJustLoaded && getAccount() && !getProfile()) {
    resumeInterruptedDeletion();
  }
}

/** Follows the signed-in account and the network. Returns the stop function. */
export function startSessionListeners() {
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
    scheduleTransition(resetSession);
  };
}
