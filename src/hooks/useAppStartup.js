import { useEffect } from 'react';
import { loadAppearance, useAppearanceStore } from '../stores/appearanceStore';
import { startCalendarUpdates } from '../stores/calendarStore';
import { setServices } from '../stores/runtime';
import { startSession, useSessionStore } from '../stores/sessionStore';

/** Connects the stores to `services`. Returns whether the first screen is known. */
export function useAppStartup(services) {
  useEffect(() => {
    setServices(services);
    loadAppearance();
    const stopCalendarUpdates = startCalendarUpdates();
    const stopSession = startSession();
    return () => {
      stopCalendarUpdates();
      stopSession();
    };
  }, [services]);

  const hasAppearance = useAppearanceStore((state) => state.appearance !== null);
  const { isStarting, error } = useSessionStore();
  if (error) throw error;
  return hasAppearance && !isStarting;
}
