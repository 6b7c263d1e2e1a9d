import { useState } from 'react';
import { useProfile } from '../../hooks/useProfile';
import { useIsOffline } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
import { PageTitle } from '../../ui/PageTitle';
import { getMatchingErrorMessage } from '../../utils/matching/matchingErrors';
import { CommunityRulesLink } from '../common/CommunityRulesLink';
import { getDefaultTopic } from './getDefaultTopic';
import { MatchingLayout } from './MatchingLayout';
import { TopicGrid } from './TopicGrid';

export function TopicStep({ search, onSearch }) {
  const profile = useProfile();
  const isOffline = useIsOffline();
  const [topic, setTopic] = useState(search.topic ?? getDefaultTopic(profile));
  const footer = (
    <>
      <Button label="Search" icon="search" disabled={isOffline} onPress={() => onSearch(topic)} />
      <CommunityRulesLink prefix="Buddies follow the" />
    </>
  );
  return (
    <MatchingLayout errorMessage={getMatchingErrorMessage(search.error)} footer={footer}>
      <PageTitle title="Pick a topic" subtitle="We'll look for someone on the same topic." />
      <TopicGrid ownTopics={profile.topics} selectedTopic={topic} onSelect={setTopic} />
    </MatchingLayout>
  );
}
