import { pollSearch } from '../../../functions/handlers/matching/pollSearch';
import { createSearcher, createPendingMatch, startCodingSearch } from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

it.each([
  [119_999, 'searching'],
  [120_000, 'timedOut'],
])('after %i ms, responds %s', async (elapsedMs, expectedStatus) => {
  const user = await createSearcher(server);
  server.clock.advanceTime(elapsedMs);

  expect((await pollSearch(user, {})).status).toBe(expectedStatus);
});

it('reports a timeout again when the request is repeated', async () => {
  const user = await createSearcher(server);
  server.clock.advanceTime(120_000);
  await pollSearch(user, {});

  expect(await pollSearch(user, {})).toEqual({ status: 'timedOut' });
});

it('does not keep an entry on offer beyond its search deadline', async () => {
  const user = await createSearcher(server);
  server.clock.advanceTime(119_000);
  await pollSearch(user, {});
  server.clock.advanceTime(1000);

  expect((await startCodingSearch(await server.createUser())).status).toBe('searching');
});

it('ends the pending match of a user who is no longer discoverable', async () => {
  const { user, readMatch } = await createPendingMatch(server);
  await server.db.doc(`users/${user.userId}`).update({ discoverable: false });

  await pollSearch(user, {});

  expect((await readMatch()).state).toBe('ended');
});

it('cancels the search of a user who is no longer discoverable', async () => {
  const user = await createSearcher(server);
  await server.db.doc(`users/${user.userId}`).update({ discoverable: false });

  expect(await pollSearch(user, {})).toEqual({ status: 'idle' });
});
