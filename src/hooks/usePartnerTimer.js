import { OPEN_SESSION_STATES } from '@focus-buddy-do/functions/domain/timeSessions';
import { useEffect } from 'react';
import { useDocumentStore } from '../stores/documentStore';
import { usePartnerTimerStore, watchPartnerTimer } from '../stores/partnerTimerStore';
import { usePartner } from './usePartner';

/** Listens to the partner's timer while the match is active, without re-rendering on its events. */
export function usePartnerTimerListener(matchId) {
  const partnerId = usePartner(matchId)?.id;
  const isActive = useDocumentStore(({ matches }) => matches[matchId]?.state === 'active');
  useEffect(
    () => (isActive ? watchPartnerTimer(matchId, partnerId) : undefined),
    [isActive, matchId, partnerId],
  );
}

/** Returns undefined until the first snapshot, and for a match that is not active. */
export function usePartnerTimer(matchId) {
  usePartnerTimerListener(matchId);
  return usePartnerTimerStore((timers) => timers[matchId]);
}

/** Returns the partner's open timer on `task`, or null. An event names its task only by title. */
export function usePartnerTaskTimer(matchId, task) {
  return usePartnerTimerStore(({ [matchId]: timer }) =>
    timer?.taskTitle === task.title && OPEN_SESSION_STATES.includes(timer.state) ? timer : null,
  );
}
