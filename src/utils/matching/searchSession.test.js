import { createMatchDocument } from '@focus-buddy-do/functions/domain/matches';
import { createSearchSession } from './searchSession';

const SEARCHING_RESPONSE = { status: 'searching', enqueuedAt: 1000 };

let session;
let search;
let matchesById;
let sentRequests;

const listRequestNames = () => sentRequests.map(({ name }) => name);
const getRequest = (name) => sentRequests.findLast((request) => request.name === name);
const createRequestFake = (name) => () =>
  new Promise((resolve, reject) => sentRequests.push({ name, resolve, reject }));

async function resolveRequest(name, response) {
  getRequest(name).resolve(response);
  await jest.advanceTimersByTimeAsync(0);
}

async function rejectRequest(name) {
  getRequest(name).reject(new Error('unavailable'));
  await jest.advanceTimersByTimeAsync(0);
}

function deliverMatch(id, fields) {
  const users = [{ id: 'maya' }, { id: 'jonas' }];
  const match = createMatchDocument({ id, users, topic: 'coding', createdAt: 2000 });
  matchesById = { ...matchesById, [id]: { ...match, ...fields } };
  session.handleMatchesChange();
}

beforeEach(() => {
  jest.useFakeTimers();
  matchesById = {};
  sentRequests = [];
  const names = ['startSearch', 'pollSearch', 'respondToMatch', 'cancelSearch'];
  session = createSearchSession({
    requests: Object.fromEntries(names.map((name) => [name, createRequestFake(name)])),
    getMatches: () => matchesById,
    userId: 'maya',
    onChange: (newSearch) => (search = newSearch),
  });
  session.startSearch('coding');
});

afterEach(() => jest.useRealTimers());

describe('before startSearch responds', () => {
  it('does not poll', async () => {
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listRequestNames()).toEqual(['startSearch']);
  });

  it('ignores a second start', () => {
    session.startSearch('coding');

    expect(listRequestNames()).toEqual(['startSearch']);
  });

  it('stays idle when the response follows a cancellation', async () => {
    session.cancelSearch();
    await resolveRequest('startSearch', SEARCHING_RESPONSE);

    expect(search.status).toBe('idle');
  });
});

describe('while searching', () => {
  beforeEach(() => resolveRequest('startSearch', SEARCHING_RESPONSE));

  it('polls every 5 seconds', async () => {
    await jest.advanceTimersByTimeAsync(14_999);

    expect(listRequestNames()).toEqual(['startSearch', 'pollSearch', 'pollSearch']);
  });

  it('sends only cancelSearch once the session is closed', async () => {
    session.closeSession();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listRequestNames()).toEqual(['startSearch', 'cancelSearch']);
  });

  it('continues after a failed poll', async () => {
    session.pollSearch();
    await rejectRequest('pollSearch');

    expect(search).toMatchObject({ status: 'searching', error: new Error('unavailable') });
  });

  it('ignores a cached pending match from an earlier search', () => {
    deliverMatch('earlier', { createdAt: 999 });

    expect(search.status).toBe('searching');
  });

  it('keeps a delivered match when an older poll responds', async () => {
    session.pollSearch();
    deliverMatch('first');
    await resolveRequest('pollSearch', SEARCHING_RESPONSE);

    expect(search).toMatchObject({ status: 'pending', matchId: 'first' });
  });

  it('does not offer a skipped match that is still cached as pending', async () => {
    deliverMatch('first');
    session.respondToMatch(false);
    await resolveRequest('respondToMatch', SEARCHING_RESPONSE);

    expect(search.status).toBe('searching');
  });

  it.each([
    [{ state: 'active', activatedAt: 3000 }, 'matched'],
    [{ state: 'ended', endedAt: 3000 }, 'searching'],
    [{ state: 'ended', endedAt: 62_000, acceptedA: true }, 'searching'],
    [{ state: 'ended', endedAt: 62_000, acceptedB: true }, 'missed'],
  ])('follows the match change %j to the status %s', (fields, expectedStatus) => {
    deliverMatch('first');
    deliverMatch('first', fields);

    expect(search.status).toBe(expectedStatus);
  });
});
