import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../../support/testServer';
import { createTaskOwner } from './mutationDevice';

const server = setUpTestServer();

const TODAY = '2027-01-12';

let device;
let listId;
let taskId;

beforeEach(async () => {
  ({ device, listId, taskId } = await createTaskOwner(server, { taskFields: { dueDate: TODAY } }));
});

it('records a completion under its date', async () => {
  await device.completeTask(taskId);

  expect(await device.readStats(TODAY)).toEqual({
    id: '2027-01-12',
    date: '2027-01-12',
    doneCount: 1,
    rewardedCount: 1,
    focusSec: 0,
    dueCount: 1,
    dailyGoal: 3,
    countsForStreak: true,
  });
});

it.each([
  ['2027-02-11T12:00:00Z', '2027-01-12'],
  ['2027-02-11T12:00:01Z', '2027-02-11'],
])('counts an offline completion that syncs at %s on %s', async (syncTime, expectedDate) => {
  const offlineEdit = device.createMutation('updateTask', taskId, { done: true });
  server.clock.setTime(syncTime);

  await device.sendBatch([offlineEdit]);

  expect(await device.readStats(expectedDate)).toMatchObject({ doneCount: 1, rewardedCount: 1 });
});

it('counts a completion dated before the account existed on the sync date', async () => {
  const mutation = device.createMutation('updateTask', taskId, { done: true });

  await device.sendBatch([{ ...mutation, updatedAt: Date.parse('2027-01-05T12:00:00Z') }]);

  expect(await device.readStats(TODAY)).toMatchObject({ doneCount: 1, rewardedCount: 1 });
});

it('lowers doneCount of the completion date when the task is reopened later', async () => {
  await device.completeTask(taskId);
  server.clock.setTime('2027-01-14T12:00:00Z');

  await device.reopenTask(taskId);

  expect((await device.readStats(TODAY)).doneCount).toBe(0);
});

it('leaves a past date unchanged by later edits', async () => {
  await device.completeTask(taskId);
  server.clock.setTime('2027-01-13T12:00:00Z');

  await device.updateProfile({ dailyGoal: 10 });
  await device.sendMutation('deleteTask', taskId);

  expect(await device.readStats(TODAY)).toMatchObject({ doneCount: 1, dueCount: 1, dailyGoal: 3 });
});

it('stores dailyGoal as of the last completion of the date', async () => {
  await device.completeTask(taskId);
  await device.updateProfile({ dailyGoal: 10 });

  await device.completeTask(await device.createTask(listId));

  expect((await device.readStats(TODAY)).dailyGoal).toBe(10);
});

describe('dueCount', () => {
  it("counts only the caller's live tasks of that date", async () => {
    await device.createTask(listId, { dueDate: TODAY });
    await device.createTask(listId, { dueDate: '2027-01-13' });
    await device.sendMutation('deleteTask', await device.createTask(listId, { dueDate: TODAY }));
    await createTaskOwner(server, { taskFields: { dueDate: TODAY } });

    await device.completeTask(taskId);

    expect((await device.readStats(TODAY)).dueCount).toBe(2);
  });

  it('includes a task created earlier in the batch', async () => {
    await device.sendBatch([
      device.createMutation('createTask', randomUUID(), { listId, title: 'Quiz', dueDate: TODAY }),
      device.createMutation('updateTask', taskId, { done: true }),
    ]);

    expect((await device.readStats(TODAY)).dueCount).toBe(2);
  });

  it('excludes a task whose dueDate the completion clears', async () => {
    await device.updateTask(taskId, { done: true, dueDate: null });

    expect((await device.readStats(TODAY)).dueCount).toBe(0);
  });

  it('excludes the tasks of a list deleted earlier in the batch', async () => {
    const otherListId = await device.createList();
    await device.createTask(otherListId, { dueDate: TODAY });

    await device.sendBatch([
      device.createMutation('deleteList', otherListId),
      device.createMutation('updateTask', taskId, { done: true }),
    ]);

    expect((await device.readStats(TODAY)).dueCount).toBe(1);
  });
});
