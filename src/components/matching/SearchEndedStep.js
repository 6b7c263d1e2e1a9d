import { SEARCH_STATUSES } from '@focus-buddy-do/functions/domain/matching';
import { useIsOffline } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
import { NoticeStep } from './NoticeStep';
import { SearchAlternatives } from './SearchAlternatives';

const TEXT_BY_STATUS = {
  [SEARCH_STATUSES.timedOut]: {
    title: 'No buddies free now',
    message: 'Try again, bring a friend or start solo.',
  },
  [SEARCH_STATUSES.missed]: {
    title: 'You missed a buddy',
    message: 'The time to answer ran out. Search again when you are ready.',
  },
};

export function SearchEndedStep({ search, onSearch }) {
  const isOffline = useIsOffline();
  return (
    <NoticeStep {...TEXT_BY_STATUS[search.status]}>
      <Button label="Retry" disabled={isOffline} onPress={() => onSearch(search.topic)} />
      <SearchAlternatives />
    </NoticeStep>
  );
}
