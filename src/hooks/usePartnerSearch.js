import { SEARCH_STATUSES } from '@focus-buddy-do/functions/domain/matching';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { subscribeToResume } from '../services/appState';
import { playSuccessHaptic } from '../services/haptics';
import { useDocumentStore } from '../stores/documentStore';
import { searchRequests } from '../stores/searchRequests';
import { createSearchSession } from '../utils/matching/searchSession';
import { IDLE_SEARCH } from '../utils/matching/searchState';
import { useUserId } from './useSession';

const getMatches = () => useDocumentStore.getState().matches;

function useOfferHaptic({ status, matchId }) {
  useEffect(() => {
    if (status === SEARCH_STATUSES.pending) playSuccessHaptic();
  }, [status, matchId]);
}

/** Returns the state of the search and its actions. Leaving the screen cancels the search. */
export function usePartnerSearch() {
  const userId = useUserId();
  const [search, setSearch] = useState(IDLE_SEARCH);
  const sessionRef = useRef(null);
  useOfferHaptic(search);

  useFocusEffect(
    useCallback(() => {
      const session = createSearchSession({
        requests: searchRequests,
        getMatches,
        userId,
        onChange: setSearch,
      });
      sessionRef.current = session;
      const unsubscribeFromMatches = useDocumentStore.subscribe(session.handleMatchesChange);
      const unsubscribeFromResume = subscribeToResume(session.pollSearch);
      return () => {
        unsubscribeFromMatches();
        unsubscribeFromResume();
        session.closeSession();
      };
    }, [userId]),
  );

  return {
    search,
    startSearch: (topic) => sessionRef.current.startSearch(topic),
    respondToMatch: (accepted) => sessionRef.current.respondToMatch(accepted),
    cancelSearch: () => sessionRef.current.cancelSearch(),
  };
}
