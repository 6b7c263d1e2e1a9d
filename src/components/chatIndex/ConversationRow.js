import { getUnreadCount } from '@focus-buddy-do/functions/domain/messages';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { useOutboxMessages } from '../../hooks/useOutbox';
import { usePartner } from '../../hooks/usePartner';
import { useUserId } from '../../hooks/useSession';
import { Avatar } from '../../ui/Avatar';
import { useIsLargeText } from '../../ui/breakpoints';
import { CountBadge } from '../../ui/CountBadge';
import { Text } from '../../ui/Text';
import { ROW_LAYOUT, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';
import { formatActivityTime, getPreviewText } from '../../utils/chat/conversations';

export const ConversationRow = memo(function ConversationRow({ match }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const userId = useUserId();
  const partner = usePartner(match.id);
  const timeText = formatActivityTime(match, useCalendar());
  const failedMessage = useOutboxMessages(match.id).findLast(({ status }) => status === 'failed');
  const previewText = failedMessage
    ? `Not sent: ${failedMessage.text}`
    : getPreviewText(match, userId);
  const unreadCount = getUnreadCount(match, userId);
  const isUnread = unreadCount > 0;
  const previewColor = isUnread ? 'text' : 'textMuted';
  const labelParts = [
    partner.displayName,
    match.state === 'ended' && 'ended',
    isUnread && `${unreadCount} unread`,
    previewText,
    timeText,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { matchId: match.id })}
      style={styles.row}
    >
      {!isLargeText && <Avatar person={partner} />}
      <View style={styles.body}>
        <View style={styles.line}>
          <Text weight="bold" numberOfLines={1} align="left" style={styles.fill}>
            {partner.displayName}
          </Text>
          <Text
            variant="caption"
            weight={isUnread ? 'bold' : 'medium'}
            color={isUnread ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {timeText}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="callout"
            weight={isUnread ? 'semibold' : 'medium'}
            color={failedMessage ? 'danger' : previewColor}
            numberOfLines={1}
            align="left"
            style={styles.fill}
          >
            {previewText}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: 14 },
  body: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
