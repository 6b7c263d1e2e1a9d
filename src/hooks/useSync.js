import { useEffect } from 'react';
import { useDocumentStore } from '../stores/documentStore';
import { getSyncEngine } from '../stores/runtime';
import { syncActions } from '../stores/syncActions';
import { selectIsOffline, useSyncStatusStore } from '../stores/syncStatusStore';

export const useSyncActions = () => syncActions;
export const useIsOffline = () => useSyncStatusStore(selectIsOffline);
export const usePendingCount = () => useSyncStatusStore((status) => status.pendingCount);
export const useRejectedEdits = () => useSyncStatusStore((status) => status.rejectedEdits);

export function useUnreadableEditCount() {
  return useSyncStatusStore((status) => status.unreadableEditCount);
}

/** Returns why edits are unsaved (`storage`, `rejected` or `delayed`), or null. */
export function useSaveFailure() {
  return useSyncStatusStore((status) => {
    if (status.hasStorageError) return 'storage';
    if (status.rejectedEdits.length > 0) return 'rejected';
    const isDelayed = status.isSaveDelayed && status.pendingCount > 0;
    return isDelayed && !selectIsOffline(status) ? 'delayed' : null;
  });
}

/** Until `collection` is loaded, its emptiness is unknown and a screen shows a skeleton. */
export function useIsLoaded(collection) {
  return useSyncStatusStore((status) => status.loadedCollections.includes(collection));
}

/** Returns the cached documents of `collection` by id, and keeps it synced from then on. */
export function useCollection(collection) {
  useEffect(() => getSyncEngine().syncCollection(collection), [collection]);
  return useDocumentStore((state) => state[collection]);
}
