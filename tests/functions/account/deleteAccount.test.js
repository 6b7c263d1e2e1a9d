import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import { deleteAccount } from '../../../functions/handlers/account/deleteAccount';
import { createInvite } from '../../../functions/handlers/invites/createInvite';
import { runMaintenance } from '../../../functions/handlers/maintenance/runMaintenance';
import { blockUser } from '../../../functions/handlers/safety/blockUser';
import { endMatch } from '../../../functions/handlers/safety/endMatch';
import { catchErrorCode } from '../../support/catchErrorCode';
import {
  AVATAR_URL,
  sendText,
  createConversation,
  createPendingMatch,
  storeActiveMatch,
} from '../../support/matchFixtures';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

function requestDeletion(user) {
  return deleteAccount(user, { confirmation: 'DELETE' });
}

function readUser({ userId }) {
  return server.readDocument(`users/${userId}`);
}

async function countAuthUsers() {
  return (await server.auth.listUsers()).users.length;
}

it.each([{}, { confirmation: 'delete' }, { confirmation: 'DELETE', userId: 'other' }])(
  'refuses the payload %j',
  async (payload) => {
    const user = await server.createUser();

    expect(await catchErrorCode(deleteAccount(user, payload))).toBe('invalidPayload');
  },
);

it('clears the profile', async () => {
  const user = await server.createUser({ avatarUrl: AVATAR_URL, timezone: 'Asia/Tokyo' });

  await requestDeletion(user);

  expect(await readUser(user)).toMatchObject({
    deletedAt: INITIAL_TIME_MS,
    googleSub: null,
    displayName: null,
    avatarUrl: null,
    topics: [],
    timezone: 'UTC',
    revision: 1,
  });
});

it('deletes the Auth user', async () => {
  const user = await server.createUser();
  await server.auth.createUser({ uid: user.userId });

  await requestDeletion(user);

  expect(await countAuthUsers()).toBe(0);
});

it('returns a pending partner to an otherwise empty queue', async () => {
  const { user, partner } = await createPendingMatch(server);

  await requestDeletion(user);

  expect(await server.readCollection('matchQueue')).toMatchObject([
    { userId: partner.userId, status: 'searching' },
  ]);
});

it('removes the invites', async () => {
  const user = await server.createUser();
  await createInvite(user, { topic: 'work' });

  await requestDeletion(user);

  expect(await server.readCollection('invites')).toEqual([]);
});

it('makes the conversation read-only for the partner', async () => {
  const { user, partner, matchId } = await createConversation(server);

  await requestDeletion(user);

  expect(await catchErrorCode(sendText(partner, matchId))).toBe('matchEnded');
});

it('gives the partner a copy of the shared list', async () => {
  const { user, partner, listId } = await createConversation(server);

  await requestDeletion(user);

  const copy = await server.readDocument(`lists/${deriveCopyId(listId, partner.userId)}`);
  expect(copy).toMatchObject({ name: 'Coding', deletedAt: null });
});

it('removes the profile from every match, including ended ones', async () => {
  const { user, partner, matchId } = await createConversation(server);
  await endMatch(user, { matchId });
  await storeActiveMatch(server, [user, partner]);

  await requestDeletion(user);

  const matches = await server.readCollection('matches');
  expect(matches.map(({ profiles }) => Object.keys(profiles))).toEqual([
    [partner.userId],
    [partner.userId],
  ]);
});

it('removes the name from the blocks of other users', async () => {
  const { user, partner, matchId } = await createConversation(server);
  await blockUser(partner, { matchId });

  await requestDeletion(user);

  expect(await server.readCollection('blocks')).toMatchObject([{ blockedDisplayName: null }]);
});

it('keeps the first deletedAt when the request is repeated', async () => {
  const { user } = await createConversation(server);
  await requestDeletion(user);
  server.clock.advanceTime(1000);

  await requestDeletion(user);

  expect((await readUser(user)).deletedAt).toBe(INITIAL_TIME_MS);
});

it('marks a caller without a profile as deleted', async () => {
  const user = { ...server, userId: 'user-1' };

  await requestDeletion(user);

  expect((await readUser(user)).deletedAt).toBe(INITIAL_TIME_MS);
});

it('refuses a disabled user', async () => {
  const user = await server.createUser({ disabledAt: INITIAL_TIME_MS });

  expect(await catchErrorCode(requestDeletion(user))).toBe('accountDisabled');
});

describe('after a partial failure, runMaintenance', () => {
  it('deletes the Auth user', async () => {
    const user = await server.createUser();
    await server.auth.createUser({ uid: user.userId });
    const auth = { deleteUser: () => Promise.reject(new Error('Auth is unavailable')) };
    await expect(requestDeletion({ ...user, auth })).rejects.toThrow('Auth is unavailable');

    await runMaintenance(server);

    expect(await countAuthUsers()).toBe(0);
  });

  it('ends the matches', async () => {
    const { user, readMatch } = await createConversation(server);
    await server.db.doc(`users/${user.userId}`).update({ deletedAt: INITIAL_TIME_MS });

    await runMaintenance(server);

    expect((await readMatch()).state).toBe('ended');
  });
});
