import { deleteAccount } from '../../../functions/handlers/account/deleteAccount';
import { pollSearch } from '../../../functions/handlers/matching/pollSearch';
import { blockUser } from '../../../functions/handlers/safety/blockUser';
import { endMatch } from '../../../functions/handlers/safety/endMatch';
import {
  createConversation,
  startCodingSearch,
  storeActiveMatch,
  storeActiveMatches,
} from '../../support/matchFixtures';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

let user, partner, matchId, readMatch;

beforeEach(async () => {
  ({ user, partner, matchId, readMatch } = await createConversation(server));
});

it('stores one block when the request is repeated', async () => {
  await blockUser(user, { matchId });
  await blockUser(user, { matchId });

  expect(await server.readCollection('blocks')).toEqual([
    {
      id: `${user.userId}_${partner.userId}`,
      blockerId: user.userId,
      blockedId: partner.userId,
      blockedDisplayName: 'Jonas',
      createdAt: INITIAL_TIME_MS,
    },
  ]);
});

it('leaves the same match document as an unmatch', async () => {
  await endMatch(user, { matchId });
  const blockedMatchId = await storeActiveMatch(server, [user, partner]);

  await blockUser(user, { matchId: blockedMatchId });

  expect(await server.readDocument(`matches/${blockedMatchId}`)).toEqual({
    ...(await readMatch()),
    id: blockedMatchId,
    channelId: blockedMatchId,
    listId: expect.any(String),
  });
});

it('leaves matches with other users active', async () => {
  const [otherMatchId] = await storeActiveMatches(server, user, 1);

  await blockUser(user, { matchId });

  expect((await server.readDocument(`matches/${otherMatchId}`)).state).toBe('active');
});

it('stores nothing about a deleted user', async () => {
  await deleteAccount(partner, { confirmation: 'DELETE' });

  await blockUser(user, { matchId });

  expect(await server.readCollection('blocks')).toEqual([]);
});

describe('from an ended conversation', () => {
  beforeEach(() => endMatch(user, { matchId }));

  it('ends a newer active match of the pair', async () => {
    const newerMatchId = await storeActiveMatch(server, [user, partner]);

    await blockUser(user, { matchId });

    expect((await server.readDocument(`matches/${newerMatchId}`)).state).toBe('ended');
  });

  it('ends a pending match of the pair', async () => {
    await startCodingSearch(user);
    await startCodingSearch(partner);

    await blockUser(user, { matchId });

    expect((await pollSearch(partner, {})).status).toBe('searching');
  });
});
