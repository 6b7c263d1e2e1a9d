import { getUnreadCount } from '@focus-buddy-do/functions/domain/messages';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { reportReadPosition } from '../stores/readPosition';
import { getLastSequenceNumber } from '../utils/chat/loadedMessages';
import { useIsAppActive } from './useIsAppActive';
import { useUserId } from './useSession';

/** Marks the loaded `messages` as read while the user can see the end of the conversation. */
export function useReadPosition({ match, messages, isAtEnd }) {
  const userId = useUserId();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const sequenceNumber = getLastSequenceNumber(messages);
  // An own message can arrive before its match update; the unread count excludes that case.
  const hasUnreadMessages =
    getUnreadCount(match, userId) > 0 && sequenceNumber > match.readSequenceNumbers[userId];
  const shouldReport = hasUnreadMessages && isAtEnd && isFocused && isAppActive;

  useEffect(() => {
    if (shouldReport) reportReadPosition(match.id, sequenceNumber);
  }, [shouldReport, match.id, sequenceNumber]);
}
