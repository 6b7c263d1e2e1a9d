import { useSyncStatusStore } from '../stores/syncStatusStore';

export function useUnreadableEditCount() {
  return useSyncStatusStore((status) => status.unreadableEditCount);
}
