import { useRef, useState } from 'react';

/** Tracks the progress and failure of `action`. A call while it is running is ignored. */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isBusy: false, error: null });
  const isRunning = useRef(false);

  async function runAction(...parameters) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    try {
      await action(...parameters);
      setState({ isBusy: false, error: null });
    } catch (error) {
      setState({ isBusy: false, error });
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, runAction };
}
