import { WALL_ERROR_CODES } from '@focus-buddy-do/functions/domain/wall';
import { create } from 'zustand';
import { getErrorMessage } from '../utils/callableErrors';
import { showToast } from '../utils/toasts';
import { cacheDocuments, callFunction } from './runtime';
import { useSessionStore } from './sessionStore';

export const WALL_ERROR_MESSAGES = {
  [WALL_ERROR_CODES.posterUnavailable]: 'That poster has left the Market.',
  [WALL_ERROR_CODES.buildInProgress]: 'Finish your current poster first.',
  [WALL_ERROR_CODES.insufficientBalance]: 'Not enough Blocks for that tile.',
  [WALL_ERROR_CODES.wallFull]: 'Your wall is full. Swap a poster or take one down.',
};

/** The unanswered `{name, payload}` calls, oldest first. Only the first has been sent. */
export const useWallRequestStore = create(() => ({ pendingRequests: [] }));

export const getPendingRequests = () => useWallRequestStore.getState().pendingRequests;

function discardRequests() {
  getPendingRequests().forEach((request) => request.resolve(false));
  useWallRequestStore.setState({ pendingRequests: [] });
}

useSessionStore.subscribe(({ account }) => {
  if (!account) discardRequests();
});

function cacheResponse({ user, build, wallSlots }) {
  if (user) cacheDocuments('users', [user]);
  if (build) cacheDocuments('builds', [build]);
  if (wallSlots) cacheDocuments('wallSlots', wallSlots);
}

async function sendNextRequest() {
  const [request] = getPendingRequests();
  if (!request) return;
  // Sign-out discards a request in flight, whose outcome must not reach the next account.
  const isDiscarded = () => getPendingRequests()[0] !== request;
  try {
    const response = await callFunction(request.name, request.payload);
    if (isDiscarded()) return;
    cacheResponse(response);
    useWallRequestStore.setState({ pendingRequests: getPendingRequests().slice(1) });
    request.resolve(true);
    sendNextRequest();
  } catch (error) {
    if (isDiscarded()) return;
    // The later requests were made on the assumption that this one succeeds.
    discardRequests();
    showToast(getErrorMessage(error, WALL_ERROR_MESSAGES));
  }
}

/** Calls `name` after the earlier requests. Resolves to whether the server accepted the call. */
export function enqueueWallRequest(name, payload) {
  return new Promise((resolve) => {
    const pendingRequests = [...getPendingRequests(), { name, payload, resolve }];
    useWallRequestStore.setState({ pendingRequests });
    if (pendingRequests.length === 1) sendNextRequest();
  });
}
