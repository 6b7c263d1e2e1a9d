import { cancelSearch } from '../../../functions/handlers/matching/cancelSearch';
import { pollSearch } from '../../../functions/handlers/matching/pollSearch';
import { acceptMatch, createSearcher, createPendingMatch } from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

it('is not undone by a late poll', async () => {
  const user = await createSearcher(server);

  await cancelSearch(user, {});

  expect(await pollSearch(user, {})).toEqual({ status: 'idle' });
  expect(await server.readCollection('matchQueue')).toEqual([]);
});

it('succeeds without a search', async () => {
  expect(await cancelSearch(await server.createUser(), {})).toEqual({ status: 'idle' });
});

it('returns a pending partner to the queue', async () => {
  const { user, partner } = await createPendingMatch(server);

  await cancelSearch(user, {});

  expect((await pollSearch(partner, {})).status).toBe('searching');
});

it('leaves a match that has become active', async () => {
  const { user, partner, matchId, readMatch } = await createPendingMatch(server);
  await acceptMatch(user, matchId);
  await acceptMatch(partner, matchId);

  await cancelSearch(user, {});

  expect((await readMatch()).state).toBe('active');
});
