import { useEffect } from 'react';
import { create } from 'zustand';

const useClearanceStore = create(() => ({ height: 0 }));

/** Returns the height that toasts must leave free above a screen's bottom bar. */
export const useToastClearance = () => useClearanceStore((state) => state.height);

/** Raises toasts by `height` while the calling component is mounted. */
export function useRaisedToasts(height) {
  useEffect(() => {
    useClearanceStore.setState({ height });
    return () => useClearanceStore.setState({ height: 0 });
  }, [height]);
}
