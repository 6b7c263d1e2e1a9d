import { appendMessage } from '@focus-buddy-do/functions/domain/messages';
import { createChatNotification } from './chatNotification';

const PREVIOUS_MATCH = {
  id: 'match1',
  state: 'active',
  profiles: { maya: { displayName: 'Maya Okafor' }, jonas: { displayName: 'Jonas Richter' } },
  lastSequenceNumber: 1,
  readSequenceNumbers: { maya: 0, jonas: 1 },
};

function createNotification(messageFields, otherFields) {
  const message = { userId: 'jonas', type: 'text', text: 'Hi', createdAt: 2000, ...messageFields };
  const { matchFields } = appendMessage(PREVIOUS_MATCH, message);
  return createChatNotification({
    match: { ...PREVIOUS_MATCH, ...matchFields, ...otherFields },
    previousMatch: PREVIOUS_MATCH,
    userId: 'maya',
    sinceMs: 1000,
  });
}

it("describes the partner's message", () => {
  expect(createNotification()).toEqual({
    id: 'chat/match1',
    channelId: 'chat',
    title: 'Jonas Richter',
    body: 'Hi',
    userId: 'maya',
    route: { name: 'Conversation', params: { matchId: 'match1' } },
  });
});

it.each([
  ['an own message', { userId: 'maya' }, {}],
  ['a completed task', { type: 'taskCompleted' }, {}],
  ['a message from before sinceMs', { createdAt: 999 }, {}],
  ['a message that is already read', {}, { readSequenceNumbers: { maya: 2 } }],
  ['a change without a new message', {}, { lastSequenceNumber: 1 }],
  ['an ended match', {}, { state: 'ended' }],
  ['a deleted sender', {}, { profiles: {} }],
])('returns null for %s', (description, messageFields, otherFields) => {
  expect(createNotification(messageFields, otherFields)).toBeNull();
});
