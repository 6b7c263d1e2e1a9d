import { DELETE_CONFIRMATION } from '@focus-buddy-do/functions/domain/accounts';
import { callFunction, getServices } from './runtime';
import { getAccount, useSessionStore } from './sessionStore';
import { closeAccount, scheduleTransition, waitForTransitions } from './sessionTransitions';
import { waitForEmptyQueue } from './syncStatusStore';
import { timerActions } from './timerStore';

const TIMER_STOP_TIMEOUT_MS = 2000;

let deletionRequest = null;

async function signIn() {
  // The listener can report a deletion before the server has deleted the Auth user.
  await Promise.allSettled([deletionRequest, waitForTransitions()]);
  useSessionStore.setState({ signOutReason: null });
  try {
    await getServices().auth.signInWithGoogle();
  } catch (error) {
    if (error.code !== 'auth/user-disabled') throw error;
    useSessionStore.setState({ signOutReason: 'disabled' });
  }
}

/**
 * Stops the open timer, which would otherwise record 12 hours. A stop that is not sent within the
 * timeout stays queued for the next sign-in.
 */
function signOut() {
  const stoppedSession = timerActions.stopSession();
  if (stoppedSession) scheduleTransition(() => waitForEmptyQueue(TIMER_STOP_TIMEOUT_MS));
  return closeAccount(getAccount(), 'requested');
}

/** If the response is lost, the profile listener still reports the deletion. */
async function deleteAccount() {
  const account = getAccount();
  deletionRequest = callFunction('deleteAccount', { confirmation: DELETE_CONFIRMATION });
  await deletionRequest;
  await closeAccount(account, 'deleted');
}

export const sessionActions = { signIn, signOut, deleteAccount };
