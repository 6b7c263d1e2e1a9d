import { cancelSearch } from '../../../functions/handlers/matching/cancelSearch';
import { pollSearch } from '../../../functions/handlers/matching/pollSearch';
import { startSearch } from '../../../functions/handlers/matching/startSearch';
import {
  acceptMatch,
  getErrorCode,
  setUpPendingMatch,
  startCodingSearch,
  storeActiveMatches,
} from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

async function createSearcher() {
  const user = await server.createUser();
  await startCodingSearch(user);
  return user;
}

describe('startSearch', () => {
  it('refuses a user who is not discoverable', async () => {
    const user = await server.createUser({ discoverable: false });

    expect(await getErrorCode(startCodingSearch(user))).toBe('notDiscoverable');
  });

  it.each([
    [4, null],
    [5, 'matchLimit'],
  ])('with %i active matches, has the errorCode %s', async (matchCount, expectedErrorCode) => {
    const user = await server.createUser();
    await storeActiveMatches(server, user, matchCount);

    expect(await getErrorCode(startCodingSearch(user))).toBe(expectedErrorCode);
  });

  it('keeps the pending match when the request is repeated', async () => {
    const { user, matchId } = await setUpPendingMatch(server);

    expect(await startCodingSearch(user)).toEqual({ status: 'pending', matchId });
  });

  it('returns the pending partner to the queue when the topic changes', async () => {
    const { user, partner } = await setUpPendingMatch(server);

    await startSearch(user, { topic: 'writing' });

    expect((await pollSearch(partner, {})).status).toBe('searching');
  });

  it('starts a new search after a timeout', async () => {
    const user = await createSearcher();
    server.clock.advanceTime(120_000);
    await pollSearch(user, {});

    expect(await startCodingSearch(user)).toEqual({
      status: 'searching',
      enqueuedAt: Date.parse('2027-01-12T12:02:00Z'),
    });
  });
});

describe('pollSearch', () => {
  it.each([
    [119_999, 'searching'],
    [120_000, 'timedOut'],
  ])('after %i ms, responds %s', async (elapsedMs, expectedStatus) => {
    const user = await createSearcher();
    server.clock.advanceTime(elapsedMs);

    expect((await pollSearch(user, {})).status).toBe(expectedStatus);
  });

  it('reports a timeout again when the request is repeated', async () => {
    const user = await createSearcher();
    server.clock.advanceTime(120_000);
    await pollSearch(user, {});

    expect(await pollSearch(user, {})).toEqual({ status: 'timedOut' });
  });

  it('does not keep an entry on offer beyond its search deadline', async () => {
    const user = await createSearcher();
    server.clock.advanceTime(119_000);
    await pollSearch(user, {});
    server.clock.advanceTime(1000);

    expect((await startCodingSearch(await server.createUser())).status).toBe('searching');
  });

  it('ends the pending match of a user who is no longer discoverable', async () => {
    const { user, readMatch } = await setUpPendingMatch(server);
    await server.db.doc(`users/${user.userId}`).update({ discoverable: false });

    await pollSearch(user, {});

    expect((await readMatch()).state).toBe('ended');
  });

  it('cancels the search of a user who is no longer discoverable', async () => {
    const user = await createSearcher();
    await server.db.doc(`users/${user.userId}`).update({ discoverable: false });

    expect(await pollSearch(user, {})).toEqual({ status: 'idle' });
  });
});

describe('cancelSearch', () => {
  it('is not undone by a late poll', async () => {
    const user = await createSearcher();

    await cancelSearch(user, {});

    expect(await pollSearch(user, {})).toEqual({ status: 'idle' });
    expect(await server.readCollection('matchQueue')).toEqual([]);
  });

  it('succeeds without a search', async () => {
    expect(await cancelSearch(await server.createUser(), {})).toEqual({ status: 'idle' });
  });

  it('returns a pending partner to the queue', async () => {
    const { user, partner } = await setUpPendingMatch(server);

    await cancelSearch(user, {});

    expect((await pollSearch(partner, {})).status).toBe('searching');
  });

  it('leaves a match that has become active', async () => {
    const { user, partner, matchId, readMatch } = await setUpPendingMatch(server);
    await acceptMatch(user, matchId);
    await acceptMatch(partner, matchId);

    await cancelSearch(user, {});

    expect((await readMatch()).state).toBe('active');
  });
});
