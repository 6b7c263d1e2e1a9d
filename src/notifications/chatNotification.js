import { getUnreadCount } from '@focus-buddy-do/functions/domain/messages';

/** A conversation has one notification, which its next message replaces. */
export const getChatNotificationId = (match) => `chat/${match.id}`;

export function hasUnreadMessages(match, userId) {
  return match.state === 'active' && getUnreadCount(match, userId) > 0;
}

/**
 * Returns the notification for the change from `previousMatch` to `match`, or null if it adds no
 * unread text that the partner sent after `sinceMs`.
 */
export function createChatNotification({ match, previousMatch, userId, sinceMs }) {
  const hasNewMessage = match.lastSequenceNumber > previousMatch.lastSequenceNumber;
  if (!hasNewMessage || !hasUnreadMessages(match, userId)) return null;
  const { userId: senderId, type, text, createdAt } = match.lastMessage;
  if (senderId === userId || type !== 'text' || createdAt < sinceMs) return null;
  // Account deletion removes the sender's profile even if ending the match has failed.
  const sender = match.profiles[senderId];
  if (!sender) return null;
  return {
    id: getChatNotificationId(match),
    channelId: 'chat',
    title: sender.displayName,
    body: text,
    userId,
    route: { name: 'Conversation', params: { matchId: match.id } },
  };
}
