import { getUnreadCount } from '@focus-buddy-do/functions/domain/messages';
import { markConversationRead } from '../../../functions/handlers/chat/markConversationRead';
import { sendText, createConversation } from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

let user, partner, matchId, readMatch;

beforeEach(async () => {
  ({ user, partner, matchId, readMatch } = await createConversation(server));
  await sendText(partner, matchId);
  await sendText(partner, matchId);
});

async function readUnreadCount({ userId }) {
  return getUnreadCount(await readMatch(), userId);
}

const markRead = (sequenceNumber) => markConversationRead(user, { matchId, sequenceNumber });

it('leaves the messages after sequenceNumber unread', async () => {
  await markRead(1);

  expect(await readUnreadCount(user)).toBe(1);
});

it('ignores a sequenceNumber below the read position', async () => {
  await markRead(2);
  await markRead(1);

  expect(await readUnreadCount(user)).toBe(0);
});

it('keeps the higher of two concurrent positions', async () => {
  await Promise.all([markRead(1), markRead(2)]);

  expect(await readUnreadCount(user)).toBe(0);
});

it('does not mark future messages as read', async () => {
  await markRead(99);
  await sendText(partner, matchId);

  expect(await readUnreadCount(user)).toBe(1);
});
