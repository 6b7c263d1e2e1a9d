import { millisecondsInSecond } from 'date-fns/constants';
import { create } from 'zustand';
import {
  applyIdleTimeout,
  applyTimerEvent,
  INITIAL_PARTNER_STATE,
} from '../utils/timer/partnerTimer';
import { getServerTime, getSyncEngine } from './runtime';

/** Maps a match id to the partner's timer, from the first snapshot until nothing watches it. */
export const usePartnerTimerStore = create(() => ({}));

const listenersByMatchId = new Map();

function startListener(matchId, partnerId) {
  let partnerState = null;

  function publishTimer() {
    if (!partnerState) return;
    partnerState = applyIdleTimeout(partnerState, getServerTime());
    if (usePartnerTimerStore.getState()[matchId] === partnerState.timer) return;
    usePartnerTimerStore.setState({ [matchId]: partnerState.timer });
  }

  function handleSnapshot({ changedDocuments: [event] }) {
    partnerState ??= INITIAL_PARTNER_STATE;
    if (event) partnerState = applyTimerEvent(partnerState, event, getServerTime());
    publishTimer();
  }

  const query = { path: `matches/${matchId}/timer`, where: [['__name__', '==', partnerId]] };
  const unsubscribe = getSyncEngine().subscribeToQuery(query, handleSnapshot);
  const intervalId = setInterval(publishTimer, millisecondsInSecond);
  return () => {
    unsubscribe();
    clearInterval(intervalId);
    usePartnerTimerStore.setState(({ [matchId]: removedTimer, ...timers }) => timers, true);
  };
}

/** Keeps the match's entry current, with one listener for all callers. Returns the stop function. */
export function watchPartnerTimer(matchId, partnerId) {
  const listener = listenersByMatchId.get(matchId) ?? {
    watcherCount: 0,
    stopListener: startListener(matchId, partnerId),
  };
  listenersByMatchId.set(matchId, listener);
  listener.watcherCount += 1;
  return () => {
    listener.watcherCount -= 1;
    if (listener.watcherCount > 0) return;
    listenersByMatchId.delete(matchId);
    listener.stopListener();
  };
}
