import { createListDocument } from '@focus-buddy-do/functions/domain/lists';
import { createTimeSessionDocument } from '@focus-buddy-do/functions/domain/timeSessions';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { createInvite } from '../../../functions/handlers/invites/createInvite';
import { runMaintenance } from '../../../functions/handlers/maintenance/runMaintenance';
import { endMatch } from '../../../functions/handlers/safety/endMatch';
import {
  acceptMatch,
  createConversation,
  createPendingMatch,
  startCodingSearch,
  storeListTasks,
} from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';
import { runMaintenanceAfter } from './runMaintenanceAfter';

const server = setUpTestServer();

async function readIds(path) {
  return (await server.db.collection(path).get()).docs.map(({ id }) => id);
}

describe('searches', () => {
  it('keeps a pending match before its deadline', async () => {
    const { readMatch } = await createPendingMatch(server);

    await runMaintenanceAfter(server, millisecondsInMinute - 1);

    expect((await readMatch()).state).toBe('pending');
  });

  it('ends an overdue match without hiding the outcome from a late accept', async () => {
    const { user, matchId, readMatch } = await createPendingMatch(server);

    await runMaintenanceAfter(server, millisecondsInMinute);

    expect((await readMatch()).state).toBe('ended');
    expect(await acceptMatch(user, matchId)).toEqual({ status: 'missed' });
  });

  it('removes only abandoned queue entries', async () => {
    await createPendingMatch(server);
    server.clock.advanceTime(10 * millisecondsInMinute);
    const searcher = await server.createUser();
    await startCodingSearch(searcher);

    await runMaintenance(server);

    expect(await readIds('matchQueue')).toEqual([searcher.userId]);
  });

  it('removes only the matches that never became active', async () => {
    await createPendingMatch(server);
    const { user, matchId } = await createConversation(server);
    await endMatch(user, { matchId });

    await runMaintenanceAfter(server, 11 * millisecondsInMinute);

    expect(await readIds('matches')).toEqual([matchId]);
  });
});

it.each([
  [8 * millisecondsInDay - 1, 1],
  [8 * millisecondsInDay, 0],
])('%i ms after an invite is created, leaves %i invites', async (elapsedMs, expectedCount) => {
  await createInvite(await server.createUser(), { topic: 'work' });

  await runMaintenanceAfter(server, elapsedMs);

  expect(await readIds('invites')).toHaveLength(expectedCount);
});

it.each([
  ['tasks', 'deletedAt'],
  ['lists', 'deletedAt'],
  ['users/user-1/mutationRecords', 'createdAt'],
])('removes a document from %s 30 days after its %s', async (path, timeField) => {
  const nowMs = server.clock.now();
  await server.db.doc(`${path}/expired`).set({ [timeField]: nowMs });
  await server.db.doc(`${path}/recent`).set({ [timeField]: nowMs + 1 });
  await server.db.doc(`${path}/unset`).set({ [timeField]: null });

  await runMaintenanceAfter(server, 30 * millisecondsInDay);

  expect(await readIds(path)).toEqual(['recent', 'unset']);
});

it('removes more tombstones than one page holds', async () => {
  const batch = server.db.batch();
  for (let taskIndex = 0; taskIndex < 501; taskIndex += 1) {
    batch.set(server.db.doc(`tasks/${taskIndex}`), { deletedAt: 1 });
  }
  await batch.commit();

  await runMaintenance(server);

  expect(await readIds('tasks')).toEqual([]);
});

it('removes the live tasks that remain in an expired list', async () => {
  const list = createListDocument({ id: 'list-1', ownerId: 'user-1', name: 'Old', createdAt: 1 });
  await server.db.doc('lists/list-1').set({ ...list, deletedAt: 1 });
  await storeListTasks(server, 'list-1', [{}]);

  await runMaintenance(server);

  expect(await readIds('tasks')).toEqual([]);
});

it('stops a time session after 12 hours', async () => {
  const { userId } = await server.createUser();
  const startedAt = server.clock.now();
  const session = createTimeSessionDocument({
    id: 'session-1',
    userId,
    taskId: 'task-1',
    startedAt,
  });
  await server.db.doc('timeSessions/session-1').set(session);

  await runMaintenanceAfter(server, millisecondsInDay / 2);

  expect((await server.readDocument('timeSessions/session-1')).state).toBe('stopped');
});

it('completes an interrupted split', async () => {
  const { user, matchId, listId } = await createConversation(server);
  await endMatch(user, { matchId });
  await storeListTasks(server, listId, [{}]);
  await server.db.doc(`matches/${matchId}`).update({ isSplitIncomplete: true });

  await runMaintenance(server);

  const liveTasks = (await server.readCollection('tasks')).filter((task) => !task.deletedAt);
  expect(liveTasks.map(({ memberIds }) => memberIds.length)).toEqual([1, 1]);
});

describe('when the deletion of one account fails', () => {
  let failingUserId;

  beforeEach(async () => {
    failingUserId = (await server.createUser({ deletedAt: 1 })).userId;
    await server.createUser({ deletedAt: 2 });
    await server.db.doc('tasks/expired').set({ deletedAt: 1 });
    const auth = { deleteUser: jest.fn().mockRejectedValueOnce(new Error('Auth is unavailable')) };

    await expect(runMaintenance({ ...server, auth })).rejects.toThrow('Auth is unavailable');
  });

  it('keeps only that account for the next run', async () => {
    expect(await readIds('users')).toEqual([failingUserId]);
  });

  it('runs the later steps', async () => {
    expect(await readIds('tasks')).toEqual([]);
  });
});
