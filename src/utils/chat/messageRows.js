import { formatCalendarDate } from '@focus-buddy-do/functions/domain/calendarDates';
import { getUnreadCount } from '@focus-buddy-do/functions/domain/messages';
import { millisecondsInMinute } from 'date-fns/constants';
import { getLastSequenceNumber, hasOlderMessages } from './loadedMessages';

const MAX_GROUP_INTERVAL_MS = 5 * millisecondsInMinute;

function continuesGroup(previousRow, message) {
  return (
    previousRow?.type === 'text' &&
    message.type === 'text' &&
    message.status !== 'failed' &&
    message.userId === previousRow.message.userId &&
    message.createdAt - previousRow.message.createdAt <= MAX_GROUP_INTERVAL_MS
  );
}

/**
 * Returns the list rows for `messages` (oldest first). A row's `type` is `day` (with `date`, in the
 * device's timezone), `unread`, or the type of its `message`.
 */
export function buildMessageRows(messages, firstUnreadId) {
  const rows = [];
  // The list anchors its scroll position to the top row, so that row must not be a separator that
  // an older page could remove.
  let latestDate = hasOlderMessages(messages) ? formatCalendarDate(messages[0].createdAt) : '';
  for (const message of messages) {
    const { id, type, createdAt } = message;
    const date = formatCalendarDate(createdAt);
    if (date > latestDate) {
      rows.push({ id: date, type: 'day', date });
      latestDate = date;
    }
    if (id === firstUnreadId) rows.push({ id: 'unread', type: 'unread' });

    const isFirstInGroup = !continuesGroup(rows.at(-1), message);
    if (!isFirstInGroup) rows.at(-1).isLastInGroup = false;
    rows.push({ id, type, message, isFirstInGroup, isLastInGroup: true });
  }
  return rows;
}

/** Returns the id of the oldest message that `match` counts as unread, if it is in `messages`. */
export function findFirstUnreadId(messages, match, userId) {
  if (getLastSequenceNumber(messages) < match.lastSequenceNumber) return undefined;
  const partnerMessages = messages.filter(
    (message) => message.userId !== userId && message.sequenceNumber <= match.lastSequenceNumber,
  );
  return partnerMessages[partnerMessages.length - getUnreadCount(match, userId)]?.id;
}
