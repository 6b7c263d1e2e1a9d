import { POLL_INTERVAL_MS, SEARCH_STATUSES } from '@focus-buddy-do/functions/domain/matching';
import { applyCachedMatches, applySearchResponse, IDLE_SEARCH, isSearchOpen } from './searchState';

/**
 * Runs a user's searches and reports each state to `onChange`, until `closeSession` is called.
 * `requests` has one function for each matching callable; `getMatches` returns the cache by id.
 */
export function createSearchSession({ requests, getMatches, userId, onChange }) {
  let search = IDLE_SEARCH;
  // Counts changes of `status` or `matchId`. A response to a request from before one is outdated.
  let transitionCount = 0;
  const pollIntervalId = setInterval(pollSearch, POLL_INTERVAL_MS);

  function setSearch(newSearch) {
    const previousSearch = search;
    search = applyCachedMatches(newSearch, getMatches(), userId);
    if (search.status !== previousSearch.status || search.matchId !== previousSearch.matchId) {
      transitionCount += 1;
    }
    onChange(search);
  }

  /** Applies the response to `request` or rejects with its failure, unless it is outdated. */
  async function applyRequest(request) {
    const initialTransitionCount = transitionCount;
    const isCurrent = () => transitionCount === initialTransitionCount;
    try {
      const response = await request;
      if (isCurrent()) setSearch(applySearchResponse(search, response));
    } catch (error) {
      if (isCurrent()) throw error;
    }
  }

  async function startSearch(topic) {
    if (isSearchOpen(search)) return;
    setSearch({ ...IDLE_SEARCH, status: SEARCH_STATUSES.searching, topic });
    try {
      await applyRequest(requests.startSearch(topic));
    } catch (error) {
      setSearch({ ...IDLE_SEARCH, topic, error });
    }
  }

  async function pollSearch() {
    if (!isSearchOpen(search) || search.enqueuedAt === null) return;
    try {
      await applyRequest(requests.pollSearch());
    } catch (error) {
      setSearch({ ...search, error });
    }
  }

  /** Rejects if the request fails while the match is still pending. */
  function respondToMatch(accepted) {
    const { matchId } = search;
    setSearch({ ...search, skippedMatchId: accepted ? null : matchId });
    return applyRequest(requests.respondToMatch({ matchId, accepted }));
  }

  function cancelSearch() {
    requests.cancelSearch();
    setSearch({ ...IDLE_SEARCH, topic: search.topic });
  }

  /** Reports no state, so that the screen keeps its content during the exit transition. */
  function closeSession() {
    clearInterval(pollIntervalId);
    transitionCount += 1;
    if (isSearchOpen(search)) requests.cancelSearch();
  }

  onChange(search);
  return {
    startSearch,
    pollSearch,
    respondToMatch,
    cancelSearch,
    closeSession,
    handleMatchesChange: () => setSearch(search),
  };
}
