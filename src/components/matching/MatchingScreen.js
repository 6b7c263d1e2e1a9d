import { SEARCH_STATUSES } from '@focus-buddy-do/functions/domain/matching';
import { useEffect } from 'react';
import { useIsAtMatchLimit } from '../../hooks/useConversations';
import { useMatch } from '../../hooks/useMatch';
import { usePartnerSearch } from '../../hooks/usePartnerSearch';
import { useProfile } from '../../hooks/useProfile';
import { MatchLimitStep } from './MatchLimitStep';
import { NotDiscoverableStep } from './NotDiscoverableStep';
import { OfferStep } from './OfferStep';
import { SearchEndedStep } from './SearchEndedStep';
import { SearchingStep } from './SearchingStep';
import { TopicStep } from './TopicStep';

const { idle, searching, pending, matched } = SEARCH_STATUSES;

export function MatchingScreen({ navigation }) {
  const { search, startSearch, respondToMatch, cancelSearch } = usePartnerSearch();
  const { status, matchId } = search;
  const match = useMatch(matchId);
  const { discoverable } = useProfile();
  const isAtMatchLimit = useIsAtMatchLimit();
  const hasOffer = status === pending || status === matched;

  useEffect(() => {
    if (status === matched) navigation.replace('Conversation', { matchId });
  }, [status, matchId, navigation]);

  // A response can name a match before the listener delivers it.
  if (hasOffer && match) {
    return (
      <OfferStep key={matchId} match={match} onRespond={respondToMatch} onCancel={cancelSearch} />
    );
  }
  if (hasOffer || status === searching) {
    return <SearchingStep search={search} onCancel={cancelSearch} />;
  }
  if (isAtMatchLimit) return <MatchLimitStep />;
  if (!discoverable) return <NotDiscoverableStep />;
  if (status === idle) return <TopicStep search={search} onSearch={startSearch} />;
  return <SearchEndedStep search={search} onSearch={startSearch} />;
}
