import { pollSearch } from '../../../functions/handlers/matching/pollSearch';
import { startSearch } from '../../../functions/handlers/matching/startSearch';
import { blockUser } from '../../../functions/handlers/safety/blockUser';
import { endMatch } from '../../../functions/handlers/safety/endMatch';
import {
  AVATAR_URL,
  createUserPair,
  createUsers,
  createConversation,
  createPendingMatch,
  startCodingSearch,
  storeActiveMatch,
  storeActiveMatches,
} from '../../support/matchFixtures';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

async function startSearchInTimezone(timezone) {
  const user = await server.createUser({ timezone });
  return { user, ...(await startCodingSearch(user)) };
}

it('reports a first searcher as searching since now', async () => {
  expect(await startCodingSearch(await server.createUser())).toEqual({
    status: 'searching',
    enqueuedAt: INITIAL_TIME_MS,
  });
});

it('pairs two searchers on one topic at once', async () => {
  const { user, matchId } = await createPendingMatch(server);

  expect(await pollSearch(user, {})).toEqual({ status: 'pending', matchId });
});

it('copies only the public profile fields onto the match', async () => {
  const { user, partner, readMatch } = await createPendingMatch(server);

  expect((await readMatch()).profiles).toEqual({
    [user.userId]: { displayName: 'Maya', avatarUrl: AVATAR_URL, topics: ['study'] },
    [partner.userId]: { displayName: 'Jonas', avatarUrl: AVATAR_URL, topics: ['study'] },
  });
});

it('does not pair different topics', async () => {
  const [user, otherUser] = await createUserPair(server);
  await startSearch(otherUser, { topic: 'writing' });

  expect((await startCodingSearch(user)).status).toBe('searching');
});

it.each([
  ['no longer discoverable', { discoverable: false }],
  ['disabled', { disabledAt: 1 }],
])('does not offer a searcher who is %s', async (_, userFields) => {
  const [user, otherUser] = await createUserPair(server);
  await startCodingSearch(otherUser);
  await server.db.doc(`users/${otherUser.userId}`).update(userFields);

  expect((await startCodingSearch(user)).status).toBe('searching');
});

it.each([
  ['the blocker to the blocked user', 'user', 'partner'],
  ['the blocked user to the blocker', 'partner', 'user'],
])('does not offer %s', async (_, firstRole, secondRole) => {
  const conversation = await createConversation(server);
  await blockUser(conversation.user, { matchId: conversation.matchId });
  await startCodingSearch(conversation[firstRole]);

  expect((await startCodingSearch(conversation[secondRole])).status).toBe('searching');
});

it('does not offer an active partner', async () => {
  const { user, partner } = await createConversation(server);
  await startCodingSearch(partner);

  expect((await startCodingSearch(user)).status).toBe('searching');
});

it('offers a former partner', async () => {
  const { user, partner, matchId } = await createConversation(server);
  await endMatch(user, { matchId });
  await startCodingSearch(partner);

  expect((await startCodingSearch(user)).status).toBe('pending');
});

it('does not offer a searcher who has since reached five active matches', async () => {
  const [user, otherUser] = await createUserPair(server);
  await startCodingSearch(otherUser);
  await storeActiveMatches(server, otherUser, 5);

  expect((await startCodingSearch(user)).status).toBe('searching');
});

it.each([
  ['UTC', 'Asia/Dhaka', 'pending'],
  ['UTC', 'America/Chicago', 'pending'],
  ['UTC', 'Asia/Yangon', 'searching'],
  ['UTC', 'America/Denver', 'searching'],
  ['Pacific/Auckland', 'Pacific/Honolulu', 'pending'],
  ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'pending'],
])('leaves searchers in %s and %s %s', async (firstTimezone, secondTimezone, expectedStatus) => {
  await startSearchInTimezone(firstTimezone);

  expect((await startSearchInTimezone(secondTimezone)).status).toBe(expectedStatus);
});

it('compares clocks at pairing time, including daylight saving', async () => {
  server.clock.setTime('2027-07-12T12:00:00Z');
  await startSearchInTimezone('UTC');

  expect((await startSearchInTimezone('America/Denver')).status).toBe('pending');
});

it.each([
  [59_999, 'searching'],
  [60_000, 'pending'],
])('after %i ms, leaves searchers nine hours apart %s', async (elapsedMs, expectedStatus) => {
  const { user } = await startSearchInTimezone('UTC');
  server.clock.advanceTime(elapsedMs);
  await startSearchInTimezone('Asia/Tokyo');

  expect((await pollSearch(user, {})).status).toBe(expectedStatus);
});

it('selects the oldest entry, whichever was polled last', async () => {
  const { user: oldestUser } = await startSearchInTimezone('America/New_York');
  server.clock.advanceTime(1000);
  await startSearchInTimezone('Asia/Karachi');
  server.clock.advanceTime(1000);
  await pollSearch(oldestUser, {});

  const { user, matchId } = await startSearchInTimezone('UTC');

  const { memberIds } = await server.readDocument(`matches/${matchId}`);
  expect(memberIds).toEqual([oldestUser.userId, user.userId]);
});

it('selects a younger entry when the oldest is ineligible', async () => {
  const user = await server.createUser();
  const { user: partner } = await startSearchInTimezone('America/New_York');
  await storeActiveMatch(server, [user, partner]);
  server.clock.advanceTime(1000);
  const { user: youngerUser } = await startSearchInTimezone('Asia/Karachi');

  const { matchId } = await startCodingSearch(user);

  expect(await pollSearch(youngerUser, {})).toEqual({ status: 'pending', matchId });
});

it.each([
  [14_999, 'pending'],
  [15_000, 'searching'],
])('with a candidate last polled %i ms ago, responds %s', async (elapsedMs, expectedStatus) => {
  await startSearchInTimezone('UTC');
  server.clock.advanceTime(elapsedMs);

  expect((await startSearchInTimezone('UTC')).status).toBe(expectedStatus);
});

it('puts each of twenty concurrent searchers in exactly one pending match', async () => {
  const users = await createUsers(server, 20);

  await Promise.all(users.map(startCodingSearch));
  await Promise.all(users.map((user) => pollSearch(user, {})));

  const matches = await server.readCollection('matches');
  expect(matches.map(({ state }) => state)).toEqual(Array(10).fill('pending'));
  expect(new Set(matches.flatMap(({ memberIds }) => memberIds)).size).toBe(20);
});
