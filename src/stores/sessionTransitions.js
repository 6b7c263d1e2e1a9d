// Opens and closes an account's data as the signed-in account changes.
import { hideToast } from '../utils/toasts';
import {
  closeAccountData,
  connectAccountData,
  openAccountData,
  removeStoredCache,
  removeStoredQueue,
} from './accountData';
import { enqueuePushOperation } from './notificationStore';
import { claimRetainedInput, listUnsentTextKeys, retainInput } from './retainedInput';
import { getServices } from './runtime';
import { useSessionStore } from './sessionStore';
import { useSyncStatusStore } from './syncStatusStore';

const ACCOUNT_KEY = 'account';

let lastTransition = Promise.resolve();

/** Runs session changes one at a time, so that two accounts' data never overlap. */
export function scheduleTransition(runTransition) {
  lastTransition = lastTransition
    .then(runTransition)
    .catch((error) => useSessionStore.setState({ error }));
  return lastTransition;
}

export function waitForTransitions() {
  return lastTransition;
}

async function openAccount(account) {
  await openAccountData(account);
  useSessionStore.setState({ isStarting: false, account });
}

/** Resolves to null if the value is absent or corrupt. */
async function readStoredAccount() {
  const text = await getServices().storage.getItem(ACCOUNT_KEY);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

// Firebase Auth reports its restored user only after a network request, which can take 30 s on a
// poor connection. The cached lists open before that, from the app's own record of the account.
export async function openStoredAccount() {
  const storedAccount = await readStoredAccount();
  if (storedAccount) await openAccount(storedAccount);
}

// Firebase Auth gives no reason when it ends a session, and it also does so after a server error.
// An `expired` session therefore keeps its queue; only a confirmed deletion removes it.
async function removeAccountFromDevice(account) {
  const signOutReason = useSessionStore.getState().signOutReason ?? 'expired';
  const { pendingCount } = useSyncStatusStore.getState();
  // Drafts and unsent messages are removed only after a dialog has warned about it.
  const isConfirmedByUser = signOutReason === 'requested' || signOutReason === 'deleted';
  const keptKeys = isConfirmedByUser ? [] : listUnsentTextKeys();
  useSessionStore.setState({ account: null, signOutReason });
  hideToast();
  await closeAccountData();
  await enqueuePushOperation((push) => push.clearNotifications());
  if (signOutReason === 'deleted') await removeStoredQueue(account.userId);
  else if (pendingCount > 0 || keptKeys.length > 0) await retainInput(account);
  await removeStoredCache(account.userId, keptKeys);
  await getServices().storage.removeItem(ACCOUNT_KEY);
}

export async function switchAccount(account) {
  const { account: previousAccount, signOutReason } = useSessionStore.getState();
  // Firebase Auth can report its restored user after that user has been signed out.
  if (account && signOutReason) return;
  if (previousAccount?.userId !== account?.userId) {
    if (previousAccount) await removeAccountFromDevice(previousAccount);
    if (account) {
      await claimRetainedInput(account);
      await getServices().storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
      await openAccount(account);
    }
  }
  useSessionStore.setState({ isStarting: false });
  if (account) connectAccountData();
}

/** Signs `account` out, unless that has already begun. Resolves once the device is cleared. */
export function closeAccount(account, signOutReason) {
  const session = useSessionStore.getState();
  if (session.account !== account || session.signOutReason) return lastTransition;
  useSessionStore.setState({ signOutReason });
  return scheduleTransition(async () => {
    await switchAccount(null);
    await getServices().auth.signOut();
  });
}

// `account` is cleared first, so that emptying the stores is not taken for a deletion.
export async function resetSession() {
  useSessionStore.setState(useSessionStore.getInitialState());
  await closeAccountData();
}
