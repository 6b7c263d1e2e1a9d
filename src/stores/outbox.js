// The user's messages that no listener has delivered yet, oldest first. Each has a `status`:
// `sending`, `failed` (with the server's `errorCode`, if it answered) or `sent`.
import { createId } from '../services/ids';
import { getErrorCode } from '../utils/callableErrors';
import { getLastSequenceNumber } from '../utils/chat/loadedMessages';
import { getLocalValue, setLocalValue } from './localValues';
import { getRecentMessages } from './recentMessages';
import { callFunction, getServerTime, getSyncEngine } from './runtime';
import { getUserId } from './sessionStore';

export const OUTBOX_KEY = 'outbox';

// Tracked per engine, so that a request from before a sign-out never delays the next account.
const drainingEngines = new WeakSet();

const getOutbox = () => getLocalValue(OUTBOX_KEY) ?? [];

export const hasUnsentMessages = () => getOutbox().some(({ status }) => status !== 'sent');

function updateMessages(isTarget, fields) {
  const updateMessage = (message) => (isTarget(message) ? { ...message, ...fields } : message);
  setLocalValue(OUTBOX_KEY, getOutbox().map(updateMessage));
}

function removeMessages(isTarget) {
  const remainingMessages = getOutbox().filter((message) => !isTarget(message));
  if (remainingMessages.length < getOutbox().length) setLocalValue(OUTBOX_KEY, remainingMessages);
}

/** A conversation's unsent messages fail and retry together, so that none overtakes another. */
function updateMessagesByStatus(matchId, status, fields) {
  updateMessages((message) => message.channelId === matchId && message.status === status, fields);
}

/** Removes the messages that the listener has delivered, by id or by an assigned `sequenceNumber`. */
export function removeDeliveredMessages() {
  removeMessages(({ id, channelId, sequenceNumber }) => {
    const recentMessages = getRecentMessages(channelId);
    return (
      recentMessages.some((message) => message.id === id) ||
      sequenceNumber <= getLastSequenceNumber(recentMessages)
    );
  });
}

/** Resolves to `{message}` or `{error}`. */
function requestDelivery({ id, channelId, text }) {
  const payload = { messageId: id, matchId: channelId, text };
  return callFunction('sendMessage', payload).catch((error) => ({ error }));
}

/** Sends one message at a time. The server ignores a repeated id, so resending is safe. */
async function drainOutbox() {
  const engine = getSyncEngine();
  const nextMessage = getOutbox().find(({ status }) => status === 'sending');
  if (!nextMessage || drainingEngines.has(engine)) return;

  drainingEngines.add(engine);
  const { message, error } = await requestDelivery(nextMessage);
  drainingEngines.delete(engine);
  if (engine !== getSyncEngine()) return;

  if (error) {
    const failure = { status: 'failed', errorCode: getErrorCode(error) };
    updateMessagesByStatus(nextMessage.channelId, 'sending', failure);
  } else {
    updateMessages(({ id }) => id === message.id, { ...message, status: 'sent' });
    removeDeliveredMessages();
  }
  drainOutbox();
}

function retryMessages(matchId) {
  updateMessagesByStatus(matchId, 'failed', { status: 'sending' });
  drainOutbox();
}

function sendMessage(matchId, text) {
  const message = {
    id: createId(),
    channelId: matchId,
    userId: getUserId(),
    type: 'text',
    text,
    createdAt: getServerTime(),
    status: 'sending',
  };
  setLocalValue(OUTBOX_KEY, [...getOutbox(), message]);
  retryMessages(matchId);
}

function removeMessage(messageId) {
  removeMessages(({ id }) => id === messageId);
}

export const outboxActions = { sendMessage, retryMessages, removeMessage, drainOutbox };
