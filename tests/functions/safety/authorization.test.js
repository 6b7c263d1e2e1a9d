import { randomUUID } from 'node:crypto';
import { markConversationRead } from '../../../functions/handlers/chat/markConversationRead';
import { sendMessage } from '../../../functions/handlers/chat/sendMessage';
import { acceptInvite } from '../../../functions/handlers/invites/acceptInvite';
import { createInvite } from '../../../functions/handlers/invites/createInvite';
import { cancelSearch } from '../../../functions/handlers/matching/cancelSearch';
import { pollSearch } from '../../../functions/handlers/matching/pollSearch';
import { respondToMatch } from '../../../functions/handlers/matching/respondToMatch';
import { startSearch } from '../../../functions/handlers/matching/startSearch';
import { blockUser } from '../../../functions/handlers/safety/blockUser';
import { endMatch } from '../../../functions/handlers/safety/endMatch';
import { reportMatch } from '../../../functions/handlers/safety/reportMatch';
import { catchErrorCode } from '../../support/catchErrorCode';
import { createConversation, createPendingMatch } from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** Each entry is a handler and a valid payload. */
const USER_REQUESTS = [
  [startSearch, { topic: 'coding' }],
  [pollSearch, {}],
  [cancelSearch, {}],
  [createInvite, { topic: 'coding' }],
  [acceptInvite, { inviteCode: 'ABCD2345' }],
];

/** Each entry is a handler and a valid payload without its `matchId`. */
const CONVERSATION_REQUESTS = [
  [sendMessage, { messageId: randomUUID(), text: 'Hello' }],
  [markConversationRead, { sequenceNumber: 0 }],
  [endMatch, {}],
  [blockUser, {}],
  [reportMatch, { reason: 'Spam' }],
];

const MATCH_REQUESTS = [[respondToMatch, { accepted: false }], ...CONVERSATION_REQUESTS];

const ALL_REQUESTS = [
  ...USER_REQUESTS,
  ...MATCH_REQUESTS.map(([handler, payload]) => [handler, { ...payload, matchId: 'match-1' }]),
];

function addNames(requests) {
  return requests.map(([handler, payload]) => [handler.name, handler, payload]);
}

it.each(addNames(ALL_REQUESTS))('%s refuses a deleted user', async (_, handler, payload) => {
  const user = await server.createUser({ deletedAt: 1 });

  expect(await catchErrorCode(handler(user, payload))).toBe('accountDeleted');
});

describe.each(addNames(MATCH_REQUESTS))('%s on a conversation', (_, handler, payload) => {
  const catchRequestErrorCode = (user, matchId) =>
    catchErrorCode(handler(user, { ...payload, matchId }));
  const formerPartnerErrorCode = handler === sendMessage ? 'matchEnded' : null;

  it('allows a member', async () => {
    const { partner, matchId } = await createConversation(server);

    expect(await catchRequestErrorCode(partner, matchId)).toBeNull();
  });

  it(`has the errorCode ${formerPartnerErrorCode} for a former partner`, async () => {
    const { user, partner, matchId } = await createConversation(server);
    await endMatch(user, { matchId });

    expect(await catchRequestErrorCode(partner, matchId)).toBe(formerPartnerErrorCode);
  });

  it('refuses a stranger as if the match did not exist', async () => {
    const { matchId } = await createConversation(server);
    const stranger = await server.createUser();

    expect(await catchRequestErrorCode(stranger, matchId)).toBe('notFound');
    expect(await catchRequestErrorCode(stranger, 'missing')).toBe('notFound');
  });

  it('refuses a matchId that contains a path separator', async () => {
    const context = { ...server, userId: 'user-1' };

    expect(await catchRequestErrorCode(context, 'match-1/timer/user-1')).toBe('invalidPayload');
  });
});

it.each(addNames(CONVERSATION_REQUESTS))(
  '%s refuses a pending match',
  async (_, handler, payload) => {
    const { user, matchId } = await createPendingMatch(server);

    expect(await catchErrorCode(handler(user, { ...payload, matchId }))).toBe('notFound');
  },
);
