import { randomUUID } from 'node:crypto';
import { queryDocuments, readDocument } from '../../tests/support/adminDatabase.mjs';
import { createTestUser, matchUsers } from '../../tests/support/testUsers.mjs';
import { waitUntil } from '../../tests/support/waitUntil';
import { createPartnerClient } from './partnerClient.mjs';
import { simulateConversation } from './simulateConversation.mjs';

let user;
let partner;
let matchId;
let simulation;

beforeEach(async () => {
  user = await createTestUser();
  partner = await createPartnerClient({ displayName: 'Sam', timezone: 'UTC', topics: [] });
  matchId = await matchUsers(user, partner);
  simulation = simulateConversation(partner, matchId);
});

// Fails the test if the simulation rejects, or continues after the match has ended.
afterEach(async () => {
  await user.callFunction('endMatch', { matchId });
  await simulation;
});

function waitForMessage(sequenceNumber) {
  return waitUntil(async () => {
    const messages = await queryDocuments('messages', ['channelId', '==', matchId]);
    return messages.find((message) => message.sequenceNumber === sequenceNumber);
  });
}

it('replies to a message that follows its greeting', async () => {
  await waitForMessage(1);

  await user.callFunction('sendMessage', { messageId: randomUUID(), matchId, text: 'Hello' });

  expect(await waitForMessage(3)).toMatchObject({
    userId: partner.userId,
    text: 'Sounds good. Press Start and we can work side by side.',
  });
});

it('broadcasts a timer event that the security rules accept', async () => {
  const event = await waitUntil(() => readDocument(`matches/${matchId}/timer/${partner.userId}`));

  expect(event).toMatchObject({ taskTitle: 'Skim the lecture notes', state: 'running' });
});

it('completes the task that it added to the shared list', async () => {
  expect(await waitForMessage(2)).toMatchObject({
    type: 'taskCompleted',
    text: 'Skim the lecture notes',
  });
});
