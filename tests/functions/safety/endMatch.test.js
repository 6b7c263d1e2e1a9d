import { randomUUID } from 'node:crypto';
import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import { endMatch } from '../../../functions/handlers/safety/endMatch';
import { createConversation, storeListTasks } from '../../support/matchFixtures';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

let user, partner, matchId, listId, readMatch;

beforeEach(async () => {
  ({ user, partner, matchId, listId, readMatch } = await createConversation(server));
});

function getCopyPath(collection, id, { userId }) {
  return `${collection}/${deriveCopyId(id, userId)}`;
}

async function countLiveTasks(id) {
  const query = server.db
    .collection('tasks')
    .where('listId', '==', id)
    .where('deletedAt', '==', null);
  return (await query.count().get()).data().count;
}

it('ends the match', async () => {
  await endMatch(user, { matchId });

  expect(await readMatch()).toMatchObject({ state: 'ended', endedAt: INITIAL_TIME_MS });
});

it('removes the avatars from the profiles', async () => {
  await endMatch(user, { matchId });

  expect((await readMatch()).profiles).toMatchObject({
    [user.userId]: { displayName: 'Maya', avatarUrl: null },
    [partner.userId]: { displayName: 'Jonas', avatarUrl: null },
  });
});

it('removes both timer documents', async () => {
  for (const { userId } of [user, partner]) {
    await server.db.doc(`matches/${matchId}/timer/${userId}`).set({ taskTitle: 'Thesis' });
  }

  await endMatch(user, { matchId });

  expect(await server.readCollection(`matches/${matchId}/timer`)).toEqual([]);
});

it('leaves tombstones that both members can read', async () => {
  const [taskId] = await storeListTasks(server, listId, [{ revision: 1 }]);

  await endMatch(user, { matchId });

  const memberIds = [user.userId, partner.userId];
  const tombstone = {
    deletedAt: INITIAL_TIME_MS,
    splitAt: INITIAL_TIME_MS,
    memberIds,
    revision: 2,
  };
  expect(await server.readDocument(`lists/${listId}`)).toMatchObject(tombstone);
  expect(await server.readDocument(`tasks/${taskId}`)).toMatchObject(tombstone);
});

it.each(['user', 'partner'])('gives the %s a private copy', async (role) => {
  const member = { user, partner }[role];
  const [taskId] = await storeListTasks(server, listId, [{}]);

  await endMatch(user, { matchId });

  const privateFields = {
    memberIds: [member.userId],
    deletedAt: null,
    splitAt: null,
    syncedAt: expect.anything(),
  };
  const list = await server.readDocument(getCopyPath('lists', listId, member));
  expect(list).toMatchObject({
    ...privateFields,
    name: 'Coding',
    ownerId: member.userId,
    isShared: false,
    matchId: null,
  });
  expect(await server.readDocument(getCopyPath('tasks', taskId, member))).toMatchObject({
    ...privateFields,
    id: deriveCopyId(taskId, member.userId),
    listId: list.id,
    title: 'Read ch. 3',
  });
});

it('keeps the reward fields on a copy', async () => {
  const rewardFields = {
    rewarded: true,
    rewardedUserId: partner.userId,
    rewardAmount: 2,
    rewardDate: '2027-01-12',
  };
  const [taskId] = await storeListTasks(server, listId, [rewardFields]);

  await endMatch(user, { matchId });

  expect(await server.readDocument(getCopyPath('tasks', taskId, user))).toMatchObject(rewardFields);
});

it('links a copied repeating task to the copy of its next occurrence', async () => {
  const nextOccurrenceId = randomUUID();
  const [taskId] = await storeListTasks(server, listId, [{ nextOccurrenceId }]);

  await endMatch(user, { matchId });

  const copy = await server.readDocument(getCopyPath('tasks', taskId, user));
  expect(copy.nextOccurrenceId).toBe(deriveCopyId(nextOccurrenceId, user.userId));
});

it('does not copy a deleted task', async () => {
  const [taskId] = await storeListTasks(server, listId, [{ deletedAt: INITIAL_TIME_MS }]);

  await endMatch(user, { matchId });

  expect(await server.readDocument(getCopyPath('tasks', taskId, user))).toBeUndefined();
});

it('does not overwrite an edited copy when the request is repeated', async () => {
  await endMatch(user, { matchId });
  await server.db.doc(getCopyPath('lists', listId, user)).update({ name: 'Mine' });

  await endMatch(partner, { matchId });

  expect((await server.readDocument(getCopyPath('lists', listId, user))).name).toBe('Mine');
});

it.each([
  ['500 tasks', 500, ''],
  ['tasks that exceed the size limit of one commit', 3, 'a'.repeat(700_000)],
])('moves %s to both copies', async (_, taskCount, notes) => {
  await storeListTasks(server, listId, Array(taskCount).fill({ notes }));

  await endMatch(user, { matchId });

  expect(await countLiveTasks(listId)).toBe(0);
  expect(await countLiveTasks(deriveCopyId(listId, user.userId))).toBe(taskCount);
  expect(await countLiveTasks(deriveCopyId(listId, partner.userId))).toBe(taskCount);
});
