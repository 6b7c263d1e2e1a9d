import { MAX_ACTIVE_MATCH_COUNT } from '@focus-buddy-do/functions/domain/matches';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useConversations } from '../../hooks/useConversations';
import { useIsLoaded } from '../../hooks/useSync';
import { useIsLargeText } from '../../ui/breakpoints';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SectionList } from '../../ui/SectionList';
import { TextButton } from '../../ui/TextButton';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { TabHeader } from '../common/TabHeader';
import { RowsPlaceholder } from '../sync/RowsPlaceholder';
import { SyncBanners } from '../sync/SyncBanners';
import { ConversationRow } from './ConversationRow';
import { FindPartnerCard } from './FindPartnerCard';

const renderConversation = (match) => <ConversationRow match={match} />;

function EnterCodeButton({ isAbbreviated }) {
  const navigation = useNavigation();
  return (
    <TextButton
      label={isAbbreviated ? 'Code' : 'Enter a code'}
      accessibilityLabel="Enter a code"
      icon="keyRound"
      onPress={() => navigation.navigate('Invite', { inviteCode: '' })}
    />
  );
}

function NoPartnersContent({ isCompact }) {
  const isLoaded = useIsLoaded('matches');
  if (!isLoaded) {
    return (
      <RowsPlaceholder errorTitle="Couldn't load your chats" skeletonStyle={styles.skeleton} />
    );
  }
  return (
    <EmptyState
      isCompact={isCompact}
      title="Match with a buddy to start"
      message="Chat, share a list and see each other's timers as you work."
    >
      <EnterCodeButton />
    </EmptyState>
  );
}

export function ChatIndexScreen() {
  const { activeMatches, endedMatches } = useConversations();
  const isLargeText = useIsLargeText();
  return (
    <Screen header={<TabHeader title="Chat" />}>
      <SectionList
        sections={[
          {
            id: 'active',
            title: `Buddies · ${activeMatches.length} of ${MAX_ACTIVE_MATCH_COUNT}`,
            action: <EnterCodeButton isAbbreviated={isLargeText} />,
            items: activeMatches,
          },
          { id: 'ended', title: 'Ended', items: endedMatches },
        ]}
        renderItem={renderConversation}
        ListHeaderComponent={
          <>
            <SyncBanners />
            <FindPartnerCard />
            {activeMatches.length === 0 && (
              <NoPartnersContent isCompact={endedMatches.length > 0} />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margin is the height of the section header above the loaded rows.
  skeleton: { marginTop: MIN_TOUCH_SIZE },
});
