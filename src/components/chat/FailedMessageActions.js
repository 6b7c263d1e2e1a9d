import { RATE_LIMIT_ERROR_CODE, RATE_LIMITS } from '@focus-buddy-do/functions/domain/rateLimits';
import { StyleSheet, View } from 'react-native';
import { useMatch } from '../../hooks/useMatch';
import { useOutboxActions } from '../../hooks/useOutbox';
import { useIsOffline } from '../../hooks/useSync';
import { FieldError } from '../../ui/FieldError';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme';

const RATE_LIMIT_MESSAGE = `Not sent. You can send up to ${RATE_LIMITS.sendMessage.maxCount} messages a minute.`;

export function FailedMessageActions({ message }) {
  const { retryMessages, removeMessage } = useOutboxActions();
  const match = useMatch(message.channelId);
  const isOffline = useIsOffline();
  const isRateLimited = message.errorCode === RATE_LIMIT_ERROR_CODE;
  return (
    <View style={styles.container}>
      <FieldError message={isRateLimited ? RATE_LIMIT_MESSAGE : 'Not sent'} style={styles.error} />
      <View style={styles.buttons}>
        <TextButton label="Remove" color="textMuted" onPress={() => removeMessage(message.id)} />
        {match.state === 'active' && (
          <TextButton label="Retry" disabled={isOffline} onPress={() => retryMessages(match.id)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  error: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.md },
});
