import { StyleSheet } from 'react-native';
import { useMatch } from '../../hooks/useMatch';
import { usePartner } from '../../hooks/usePartner';
import { BottomBar } from '../../ui/BottomBar';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SPACING } from '../../ui/theme';
import { OfflineStrip } from '../sync/OfflineStrip';
import { TimerBar } from '../timer/TimerBar';
import { TimerPanel } from '../timer/TimerPanel';
import { ConversationHeader } from './ConversationHeader';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { MessagesPlaceholder } from './MessagesPlaceholder';
import { ReadOnlyStrip } from './ReadOnlyStrip';

export function ConversationScreen({ navigation, route }) {
  const { matchId } = route.params;
  const match = useMatch(matchId);
  const partner = usePartner(matchId);

  // The response that activates a match can arrive before the listener delivers it.
  if (!match?.activatedAt) {
    return (
      <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
        <MessagesPlaceholder />
      </Screen>
    );
  }

  const isActive = match.state === 'active';
  return (
    <Screen key={matchId} header={<ConversationHeader match={match} partner={partner} />}>
      {isActive && <TimerPanel matchId={matchId} />}
      <MessageList match={match} partner={partner} />
      {!isActive && <TimerBar />}
      <BottomBar style={styles.bottomBar}>
        <OfflineStrip />
        {isActive ? (
          <MessageComposer matchId={matchId} partner={partner} />
        ) : (
          <ReadOnlyStrip matchId={matchId} />
        )}
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bottomBar: { gap: SPACING.sm },
});
