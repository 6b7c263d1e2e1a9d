import { StyleSheet } from 'react-native';
import { useOutboxActions } from '../../hooks/useOutbox';
import { useIsOffline } from '../../hooks/useSync';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { ConversationNotice } from './ConversationNotice';

const SUGGESTED_MESSAGES = ['Hi there!', "What's your plan?", 'Ready for 25 minutes?'];

export function EmptyConversation({ match, partner }) {
  const { sendMessage } = useOutboxActions();
  const isOffline = useIsOffline();
  if (match.state === 'ended') {
    return (
      <ConversationNotice
        illustration="sleeping"
        title="No messages"
        message="This match ended before either of you wrote."
      />
    );
  }
  return (
    <ConversationNotice
      illustration="partners"
      title={`Say hi to ${partner.firstName}`}
      message="Sharing your plan makes it easier to start."
    >
      <ChipGroup style={styles.suggestions}>
        {SUGGESTED_MESSAGES.map((text) => (
          <Chip
            key={text}
            label={text}
            accessibilityLabel={`Send “${text}”`}
            disabled={isOffline}
            onPress={() => sendMessage(match.id, text)}
          />
        ))}
      </ChipGroup>
    </ConversationNotice>
  );
}

const styles = StyleSheet.create({
  suggestions: { alignSelf: 'stretch', justifyContent: 'center' },
});
