import { useEffect } from 'react';
import { loadAppearance, useAppearanceStore } from '../stores/appearanceStore';
import { startCalendarUpdates } from '../stores/calendarStore';
import { setServices } from '../stores/runtime';
import { startSessionListeners } from '../stores/sessionListeners';
import { useSessionStore } from '../stores/sessionStore';

/** Connects the stores to `services`. Returns whether the first screen is known. */
export function useAppStartup(services) {
  useEffect(() => {
    setServices(services);
    loadAppearance();
    const stopCalendarUpdates = startCalendarUpdates();
    const stopSessionListeners = startSessionListeners();
    return () => {
      stopCalendarUpdates();
      stopSessionListeners();
    };
  }, [services]);

  const hasAppearance = useAppearanceStore((state) => state.appearance !== null);
  const { isStarting, error } = useSessionStore();
  if (error) throw error;
  return hasAppearance && !isStarting;
}
