import { createBackoff } from './backoff';

/** Runs Firestore listeners, restarts a failed one with backoff, and reports `hasListenerError`. */
export function createListenerRegistry({ onStatusChange }) {
  const listeners = new Set();
  const failedListeners = new Set();

  function setFailed(listener, hasFailed) {
    if (failedListeners.has(listener) === hasFailed) return;
    if (hasFailed) failedListeners.add(listener);
    else failedListeners.delete(listener);
    onStatusChange({ hasListenerError: failedListeners.size > 0 });
  }

  /** `attachListener({onConnected, onError})` subscribes and returns the unsubscribe function. */
  function startListener(attachListener) {
    const listener = { restartListener, stopListener };
    const backoff = createBackoff(restartListener);
    const callbacks = {
      onConnected() {
        backoff.resetBackoff();
        setFailed(listener, false);
      },
      onError() {
        backoff.scheduleRetry();
        setFailed(listener, true);
      },
    };
    let detachListener = attachListener(callbacks);

    function restartListener() {
      if (!listeners.has(listener)) return;
      detachListener();
      detachListener = attachListener(callbacks);
    }

    function stopListener() {
      listeners.delete(listener);
      detachListener();
      backoff.resetBackoff();
      setFailed(listener, false);
    }

    listeners.add(listener);
    return listener;
  }

  return {
    startListener,
    restartFailedListeners: () => failedListeners.forEach((failed) => failed.restartListener()),
    stopAllListeners: () => listeners.forEach((listener) => listener.stopListener()),
  };
}
