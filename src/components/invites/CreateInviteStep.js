import { TOPICS } from '@focus-buddy-do/functions/domain/profiles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsAtMatchLimit } from '../../hooks/useConversations';
import { useInviteActions } from '../../hooks/useInvites';
import { useProfile } from '../../hooks/useProfile';
import { useIsOffline } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { PageTitle } from '../../ui/PageTitle';
import { SectionHeader } from '../../ui/SectionHeader';
import { getMatchingErrorMessage } from '../../utils/matching/matchingErrors';
import { TopicChip } from '../common/TopicChip';
import { getDefaultTopic } from '../matching/getDefaultTopic';
import { MatchingLayout } from '../matching/MatchingLayout';
import { MatchLimitStep } from '../matching/MatchLimitStep';
import { InviteBenefits } from './InviteBenefits';

export function CreateInviteStep({ onCreated }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isAtMatchLimit = useIsAtMatchLimit();
  const { createInvite } = useInviteActions();
  const [selectedTopic, setSelectedTopic] = useState(getDefaultTopic(useProfile()));
  const { runAction, isBusy, error } = useAsyncAction(async () => {
    onCreated(await createInvite(selectedTopic));
  });
  if (isAtMatchLimit) return <MatchLimitStep screenTitle="Invite a friend" />;

  const footer = (
    <>
      <Button label="Create invite" isBusy={isBusy} disabled={isOffline} onPress={runAction} />
      <Button
        label="Enter a code"
        variant="soft"
        onPress={() => navigation.setParams({ inviteCode: '' })}
      />
    </>
  );
  return (
    <MatchingLayout
      title="Invite a friend"
      errorMessage={getMatchingErrorMessage(error)}
      footer={footer}
    >
      <PageTitle title="Focus with a friend" subtitle="Send them a code and skip the search." />
      <SectionHeader title="Topic" />
      <ChipGroup>
        {TOPICS.map((topic) => (
          <TopicChip
            key={topic}
            topic={topic}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </ChipGroup>
      <InviteBenefits />
    </MatchingLayout>
  );
}
