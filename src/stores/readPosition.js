import { createBackoff } from '../sync/backoff';
import { callFunction } from './runtime';

/** Marks messages up to `sequenceNumber` as read. Returns the function that stops its retries. */
export function reportReadPosition(matchId, sequenceNumber) {
  const backoff = createBackoff(sendRequest);
  let isStopped = false;

  function sendRequest() {
    callFunction('markConversationRead', { matchId, sequenceNumber }).catch(() => {
      if (!isStopped) backoff.scheduleRetry();
    });
  }

  sendRequest();
  return () => {
    isStopped = true;
    backoff.resetBackoff();
  };
}
