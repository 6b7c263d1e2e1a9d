import { memo } from 'react';
import { View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { formatClockTime } from '../../utils/formatDates';
import { FailedMessageActions } from './FailedMessageActions';

const JOINED_CORNER_RADIUS = 6;

export const MessageBubble = memo(function MessageBubble({
  message,
  partner,
  isFirstInGroup,
  isLastInGroup,
}) {
  const styles = useStyles();
  const time = formatClockTime(message.createdAt, useCalendar());
  const isOwn = message.userId !== partner.id;
  const hasFailed = message.status === 'failed';

  function getCaption() {
    if (message.status === 'sending') return 'Sending…';
    return !isOwn && partner.isDeleted ? `${partner.displayName} · ${time}` : time;
  }

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.partnerBubble,
          isFirstInGroup && styles.firstBubble,
          hasFailed && styles.failedBubble,
        ]}
      >
        <Text
          selectable
          aria-label={`${isOwn ? 'You' : partner.firstName}: ${message.text}`}
          color={isOwn && !hasFailed ? 'onPrimary' : 'text'}
        >
          {message.text}
        </Text>
      </View>
      {hasFailed && <FailedMessageActions message={message} />}
      {!hasFailed && isLastInGroup && (
        <Text variant="badge" weight="medium" color="textMuted" style={styles.caption}>
          {getCaption()}
        </Text>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start', paddingBottom: 3 },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  partnerBubble: {
    borderTopLeftRadius: JOINED_CORNER_RADIUS,
    borderBottomLeftRadius: JOINED_CORNER_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: {
    borderTopRightRadius: JOINED_CORNER_RADIUS,
    borderBottomRightRadius: JOINED_CORNER_RADIUS,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  firstBubble: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  failedBubble: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  caption: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: 6 },
}));
