import { randomUUID } from 'node:crypto';
import { getUnreadCount } from '@focus-buddy-do/functions/domain/messages';
import { sendMessage } from '../../../functions/handlers/chat/sendMessage';
import { endMatch } from '../../../functions/handlers/safety/endMatch';
import { catchErrorCode } from '../../support/catchErrorCode';
import {
  sendText,
  createConversation,
  storeActiveMatches,
  storeRateLimitUsage,
} from '../../support/matchFixtures';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

let user, partner, matchId, readMatch;

beforeEach(async () => {
  ({ user, partner, matchId, readMatch } = await createConversation(server));
});

const messageId = randomUUID();
const sendWithFixedId = (sender) => sendMessage(sender, { messageId, matchId, text: ' Hi ' });

it('responds with the stored, trimmed message', async () => {
  const { message } = await sendWithFixedId(user);

  expect(message).toEqual({
    id: messageId,
    channelId: matchId,
    userId: user.userId,
    type: 'text',
    text: 'Hi',
    sequenceNumber: 1,
    createdAt: INITIAL_TIME_MS,
  });
  expect(await server.readCollection('messages')).toEqual([message]);
});

it('stores a preview on the match', async () => {
  await sendText(user, matchId, 'Ready?');

  expect((await readMatch()).lastMessage).toMatchObject({ userId: user.userId, text: 'Ready?' });
});

it('counts the message as unread for the partner only', async () => {
  await sendText(user, matchId);

  const match = await readMatch();
  expect([user, partner].map(({ userId }) => getUnreadCount(match, userId))).toEqual([0, 1]);
});

it('gives concurrent messages distinct sequence numbers', async () => {
  const responses = await Promise.all([sendText(user, matchId), sendText(partner, matchId)]);

  expect(responses.map(({ message }) => message.sequenceNumber).sort()).toEqual([1, 2]);
});

it('changes nothing when a messageId is repeated', async () => {
  const firstResponse = await sendWithFixedId(user);

  expect(await sendWithFixedId(user)).toEqual(firstResponse);
  expect(getUnreadCount(await readMatch(), partner.userId)).toBe(1);
});

it('confirms a repeated messageId after the match has ended', async () => {
  const firstResponse = await sendWithFixedId(user);
  await endMatch(partner, { matchId });

  expect(await sendWithFixedId(user)).toEqual(firstResponse);
});

it('refuses the messageId of another sender', async () => {
  await sendWithFixedId(user);

  expect(await catchErrorCode(sendWithFixedId(partner))).toBe('notFound');
});

it.each([
  ['2,000 emoji', null, '📚'.repeat(2000)],
  ['2,001 letters', 'invalidPayload', 'a'.repeat(2001)],
  ['only whitespace', 'invalidPayload', ' \n '],
])('with %s, has the errorCode %s', async (_, expectedErrorCode, text) => {
  expect(await catchErrorCode(sendText(user, matchId, text))).toBe(expectedErrorCode);
});

describe('after 30 messages', () => {
  beforeEach(async () => {
    await storeRateLimitUsage(user, 'sendMessage', 29);
    await sendWithFixedId(user);
  });

  it.each([
    [59_999, 'rateLimited'],
    [60_000, null],
  ])('%i ms later, has the errorCode %s', async (elapsedMs, expectedErrorCode) => {
    server.clock.advanceTime(elapsedMs);

    expect(await catchErrorCode(sendText(user, matchId))).toBe(expectedErrorCode);
  });

  it('limits the sender in another conversation', async () => {
    const [otherMatchId] = await storeActiveMatches(server, user, 1);

    expect(await catchErrorCode(sendText(user, otherMatchId))).toBe('rateLimited');
  });

  it('does not limit the partner', async () => {
    expect(await catchErrorCode(sendText(partner, matchId))).toBeNull();
  });

  it('still confirms a repeated messageId', async () => {
    expect(await catchErrorCode(sendWithFixedId(user))).toBeNull();
  });
});
