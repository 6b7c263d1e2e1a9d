import { createTextSchema, truncateText } from './text.js';

export const MAX_MESSAGE_LENGTH = 2000;
const PREVIEW_LENGTH = 120;

export const messageTextSchema = createTextSchema({
  label: 'A message',
  minLength: 1,
  maxLength: MAX_MESSAGE_LENGTH,
}).defined();

/**
 * Returns the next message of `match` and the match fields to write in the same transaction.
 * `type` is `text`, or `taskCompleted` with the task's title as `text`.
 */
export function appendMessage(match, { id, userId, type, text, createdAt }) {
  const sequenceNumber = match.lastSequenceNumber + 1;
  // The sender's read position advances by one, so an own message leaves the unread count as is.
  const readSequenceNumber = match.readSequenceNumbers[userId] + 1;
  return {
    message: { id, channelId: match.channelId, userId, type, text, sequenceNumber, createdAt },
    matchFields: {
      lastSequenceNumber: sequenceNumber,
      lastMessage: { userId, type, text: truncateText(text, PREVIEW_LENGTH), createdAt },
      readSequenceNumbers: { ...match.readSequenceNumbers, [userId]: readSequenceNumber },
    },
  };
}

export function getUnreadCount(match, userId) {
  return match.lastSequenceNumber - match.readSequenceNumbers[userId];
}
