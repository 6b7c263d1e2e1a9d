import { callFunction } from './runtime';

let lastSettledRequest = Promise.resolve();

// Out of order, a late start would undo a cancellation, and a late cancellation end a new search.
function callInOrder(name, payload) {
  const request = lastSettledRequest.then(() => callFunction(name, payload));
  lastSettledRequest = Promise.allSettled([request]);
  return request;
}

export const searchRequests = {
  startSearch: (topic) => callInOrder('startSearch', { topic }),
  pollSearch: () => callFunction('pollSearch'),
  respondToMatch: (payload) => callFunction('respondToMatch', payload),
  // A failure needs no retry: the server stops offering an entry that is no longer polled.
  cancelSearch: () => callInOrder('cancelSearch').catch(() => {}),
};
