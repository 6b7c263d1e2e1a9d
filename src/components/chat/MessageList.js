import { getUnreadCount } from '@focus-buddy-do/functions/domain/messages';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAutoScroll } from '../../hooks/useAutoScroll';
import { useMessageHistory } from '../../hooks/useMessageHistory';
import { useOutboxMessages } from '../../hooks/useOutbox';
import { useReadPosition } from '../../hooks/useReadPosition';
import { useUserId } from '../../hooks/useSession';
import { RADIUS, SPACING } from '../../ui/theme';
import { buildMessageRows, findFirstUnreadId } from '../../utils/chat/messageRows';
import { EmptyConversation } from './EmptyConversation';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageBubble } from './MessageBubble';
import { DaySeparator, UnreadSeparator } from './MessageSeparators';
import { MessagesPlaceholder } from './MessagesPlaceholder';
import { PagingStatus } from './PagingStatus';
import { TaskCompletedLine } from './TaskCompletedLine';

const SCROLL_ANCHOR = { startRenderingFromBottom: true };
const ROW_COMPONENTS = {
  day: DaySeparator,
  unread: UnreadSeparator,
  text: MessageBubble,
  taskCompleted: TaskCompletedLine,
};

const getRowKey = (row) => row.id;
const getRowType = (row) => row.type;

export function MessageList({ match, partner }) {
  const userId = useUserId();
  const history = useMessageHistory(match.id);
  const { messages } = history;
  const outboxMessages = useOutboxMessages(match.id);
  const { isAtEnd, scrollToEnd, listProps } = useAutoScroll();
  useReadPosition({ match, messages, isAtEnd });

  // The unread separator stays where it was when the conversation opened.
  const [initialMatch] = useState(match);
  const rows = useMemo(() => {
    const firstUnreadId = findFirstUnreadId(messages, initialMatch, userId);
    return buildMessageRows([...messages, ...outboxMessages], firstUnreadId);
  }, [messages, outboxMessages, initialMatch, userId]);

  const lastSendingId = outboxMessages.findLast(({ status }) => status === 'sending')?.id;
  useEffect(() => {
    if (lastSendingId) scrollToEnd();
  }, [lastSendingId, scrollToEnd]);

  // Row objects are rebuilt on every change; their fields are stable, so the components are memoized.
  const renderRow = useCallback(
    ({ item: row }) => {
      const RowComponent = ROW_COMPONENTS[row.type];
      return <RowComponent {...row} partner={partner} />;
    },
    [partner],
  );

  if (rows.length === 0) {
    if (match.lastSequenceNumber > 0) return <MessagesPlaceholder />;
    return <EmptyConversation match={match} partner={partner} />;
  }
  return (
    <View style={[styles.container, match.state === 'active' && styles.underTimerPanel]}>
      <FlashList
        {...listProps}
        role="list"
        aria-label="Messages"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onStartReached={history.loadOlderMessages}
        onStartReachedThreshold={1}
        ListHeaderComponent={<PagingStatus history={history} />}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <JumpToLatestButton unreadCount={getUnreadCount(match, userId)} onPress={scrollToEnd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Rows scroll behind the panel's rounded corners instead of being clipped below them.
  underTimerPanel: { marginTop: -RADIUS.hero },
  content: {
    paddingTop: RADIUS.hero,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xs,
  },
});
