import { createBackoff } from '../sync/backoff';
import { getErrorCode } from '../utils/callableErrors';
import { callFunction } from './runtime';
import { getAccount } from './sessionStore';

/** Marks messages up to `sequenceNumber` as read. A transport failure is retried until sign-out. */
export function reportReadPosition(matchId, sequenceNumber) {
  const account = getAccount();
  const backoff = createBackoff(sendRequest);

  function sendRequest() {
    if (getAccount() !== account) return;
    callFunction('markConversationRead', { matchId, sequenceNumber }).catch((error) => {
      if (getErrorCode(error) === undefined) backoff.scheduleRetry();
    });
  }

  sendRequest();
}
