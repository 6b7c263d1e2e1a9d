import { pollSearch } from '../../../functions/handlers/matching/pollSearch';
import { startSearch } from '../../../functions/handlers/matching/startSearch';
import { catchErrorCode } from '../../support/catchErrorCode';
import {
  createSearcher,
  createPendingMatch,
  startCodingSearch,
  storeActiveMatches,
} from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

it('refuses a user who is not discoverable', async () => {
  const user = await server.createUser({ discoverable: false });

  expect(await catchErrorCode(startCodingSearch(user))).toBe('notDiscoverable');
});

it.each([
  [4, null],
  [5, 'matchLimit'],
])('with %i active matches, has the errorCode %s', async (matchCount, expectedErrorCode) => {
  const user = await server.createUser();
  await storeActiveMatches(server, user, matchCount);

  expect(await catchErrorCode(startCodingSearch(user))).toBe(expectedErrorCode);
});

it('keeps the pending match when the request is repeated', async () => {
  const { user, matchId } = await createPendingMatch(server);

  expect(await startCodingSearch(user)).toEqual({ status: 'pending', matchId });
});

it('returns the pending partner to the queue when the topic changes', async () => {
  const { user, partner } = await createPendingMatch(server);

  await startSearch(user, { topic: 'writing' });

  expect((await pollSearch(partner, {})).status).toBe('searching');
});

it('starts a new search after a timeout', async () => {
  const user = await createSearcher(server);
  server.clock.advanceTime(120_000);
  await pollSearch(user, {});

  expect(await startCodingSearch(user)).toEqual({
    status: 'searching',
    enqueuedAt: Date.parse('2027-01-12T12:02:00Z'),
  });
});
