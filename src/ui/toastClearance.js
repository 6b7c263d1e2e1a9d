import { useEffect } from 'react';
import { create } from 'zustand';

const useClearanceStore = create(() => ({ height: 0 }));

function addClearance(addedHeight) {
  useClearanceStore.setState(({ height }) => ({ height: height + addedHeight }));
}

/** Returns the height that toasts must leave free above a screen's bottom bar. */
export const useToastClearance = () => useClearanceStore((state) => state.height);

/** Raises toasts by `height` while the calling component is mounted. */
export function useRaisedToasts(height) {
  useEffect(() => {
    addClearance(height);
    return () => addClearance(-height);
  }, [height]);
}
