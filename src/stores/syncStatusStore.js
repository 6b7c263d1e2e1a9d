import { create } from 'zustand';

/** The status that the sync engine reports. */
export const useSyncStatusStore = create(() => ({
  pendingCount: 0,
  // `{mutation, errorCode, target}` for each mutation that the server rejected.
  rejectedEdits: [],
  // The number of stored queue values that are corrupt or have an unknown format.
  unreadableEditCount: 0,
  // The collections that have been downloaded at least once, in this run or an earlier one.
  loadedCollections: [],
  isDisconnected: false,
  hasListenerError: false,
  isSaveDelayed: false,
  hasStorageError: false,
}));

export function selectIsOffline(status) {
  return status.isDisconnected || status.hasListenerError;
}

/** Resolves when the queue next becomes empty, or after `timeoutMs`. */
export function waitForEmptyQueue(timeoutMs) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = useSyncStatusStore.subscribe(({ pendingCount }) => {
      if (pendingCount === 0) stopWaiting();
    });

    function stopWaiting() {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    }
  });
}
