import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../../support/testServer';
import { createTaskOwner } from './mutationDevice';

const server = setUpTestServer();

const IMPORTANT = { taskFields: { important: true } };

function setBalance(device, blocksBalance) {
  return server.db.doc(`users/${device.userId}`).update({ blocksBalance });
}

function storeRewardedCount(device, date, rewardedCount) {
  return server.db.doc(`users/${device.userId}/dailyStats/${date}`).set({ rewardedCount });
}

describe('completing a task', () => {
  it.each([
    [1, false],
    [2, true],
  ])('credits %i when important is %s', async (amount, important) => {
    const { device, taskId } = await createTaskOwner(server, { taskFields: { important } });

    await device.completeTask(taskId);

    expect(await device.readUser()).toMatchObject({
      blocksBalance: amount,
      blocksEarnedTotal: amount,
    });
  });

  it('writes a task_done ledger entry', async () => {
    const { device, taskId } = await createTaskOwner(server, IMPORTANT);

    await device.completeTask(taskId);

    expect(await server.readCollection('blockLedger')).toMatchObject([
      {
        userId: device.userId,
        delta: 2,
        reason: 'task_done',
        refId: taskId,
        refTitle: 'Read ch. 3',
      },
    ]);
  });

  it('stores the reward on the task', async () => {
    const { device, taskId } = await createTaskOwner(server, IMPORTANT);

    const { document } = await device.completeTask(taskId);

    expect(document).toMatchObject({
      rewarded: true,
      rewardedUserId: device.userId,
      rewardAmount: 2,
      rewardDate: '2027-01-12',
    });
  });

  it('changes nothing when the task is already done', async () => {
    const { device, taskId } = await createTaskOwner(server);
    const { document } = await device.completeTask(taskId);
    server.clock.advanceTime(1000);

    expect(await device.completeTask(taskId)).toMatchObject({ status: 'applied', document });
    expect((await device.readUser()).blocksBalance).toBe(1);
  });

  it('credits nothing for marking a done task important', async () => {
    const { device, taskId } = await createTaskOwner(server);
    await device.completeTask(taskId);

    await device.updateTask(taskId, { important: true });

    expect((await device.readUser()).blocksBalance).toBe(1);
  });

  it('never credits a task that was imported as done', async () => {
    const { device, taskId } = await createTaskOwner(server, { taskFields: { done: true } });

    await device.reopenTask(taskId);
    await device.completeTask(taskId);

    expect(await server.readCollection('blockLedger')).toEqual([]);
  });

  it.each(['deleteTask', 'deleteList'])('keeps its effects after %s', async (type) => {
    const { device, listId, taskId } = await createTaskOwner(server);
    await device.completeTask(taskId);

    await device.sendMutation(type, type === 'deleteTask' ? taskId : listId);

    expect(await device.readUser()).toMatchObject({ blocksBalance: 1, currentStreak: 1 });
    expect((await device.readStats('2027-01-12')).doneCount).toBe(1);
  });
});

describe('reopening a task', () => {
  let device;
  let taskId;

  beforeEach(async () => {
    ({ device, taskId } = await createTaskOwner(server, IMPORTANT));
    await device.completeTask(taskId);
  });

  async function readDebits() {
    const entries = await server.readCollection('blockLedger');
    return entries.filter(({ reason }) => reason === 'task_undone').map(({ delta }) => delta);
  }

  it('debits the reward on the same date', async () => {
    await device.reopenTask(taskId);

    expect(await device.readUser()).toMatchObject({ blocksBalance: 0, blocksEarnedTotal: 0 });
    expect(await readDebits()).toEqual([-2]);
  });

  it('leaves one net reward after a second completion', async () => {
    await device.reopenTask(taskId);
    await device.completeTask(taskId);

    expect((await device.readUser()).blocksBalance).toBe(2);
  });

  it('debits the stored amount after important has changed', async () => {
    await device.updateTask(taskId, { important: false });

    await device.reopenTask(taskId);

    expect(await readDebits()).toEqual([-2]);
  });

  it('debits at most the balance', async () => {
    await setBalance(device, 1);

    await device.reopenTask(taskId);

    expect(await device.readUser()).toMatchObject({ blocksBalance: 0, blocksEarnedTotal: 1 });
    expect(await readDebits()).toEqual([-1]);
  });

  it('keeps the task rewarded after a partial debit', async () => {
    await setBalance(device, 1);

    const { document } = await device.reopenTask(taskId);

    expect(document).toMatchObject({ rewarded: true, rewardAmount: 1 });
    expect((await device.readStats('2027-01-12')).rewardedCount).toBe(1);
  });

  it('clears rewarded once the remainder has been debited', async () => {
    await setBalance(device, 1);
    await device.reopenTask(taskId);
    await device.completeTask(taskId);
    await setBalance(device, 5);

    const { document } = await device.reopenTask(taskId);

    expect(document.rewarded).toBe(false);
    expect(await readDebits()).toEqual([-1, -1]);
  });

  it('creates no Blocks from a reward that was spent', async () => {
    await setBalance(device, 0);

    await device.reopenTask(taskId);
    await device.completeTask(taskId);

    expect((await device.readUser()).blocksBalance).toBe(0);
    expect(await server.readCollection('blockLedger')).toHaveLength(1);
  });

  it('debits nothing on a later date', async () => {
    server.clock.setTime('2027-01-13T00:00:00Z');

    await device.reopenTask(taskId);

    expect((await device.readUser()).blocksBalance).toBe(2);
  });

  it('credits nothing for a second completion on a later date', async () => {
    server.clock.setTime('2027-01-13T00:00:00Z');

    await device.reopenTask(taskId);
    await device.completeTask(taskId);

    expect(await server.readCollection('blockLedger')).toHaveLength(1);
  });

  it('debits for a same-date offline edit that syncs on a later date', async () => {
    const offlineEdit = device.createMutation('updateTask', taskId, { done: false });
    server.clock.setTime('2027-01-14T12:00:00Z');

    await device.sendBatch([offlineEdit]);

    expect(await readDebits()).toEqual([-2]);
  });
});

describe('the daily cap', () => {
  it('counts the 51st task of a date without crediting it', async () => {
    const { device, listId, taskId } = await createTaskOwner(server);
    const mutations = Array.from({ length: 50 }, () => randomUUID()).flatMap((id) => [
      device.createMutation('createTask', id, { listId, title: 'Flash card' }),
      device.createMutation('updateTask', id, { done: true }),
    ]);
    await device.sendBatch(mutations);

    const { document } = await device.completeTask(taskId);

    expect(document).toMatchObject({ done: true, rewarded: false });
    expect((await device.readUser()).blocksBalance).toBe(50);
    expect(await device.readStats('2027-01-12')).toMatchObject({
      doneCount: 51,
      rewardedCount: 50,
    });
  });

  it('admits another task after a full debit', async () => {
    const { device, listId, taskId } = await createTaskOwner(server);
    await storeRewardedCount(device, '2027-01-12', 49);
    await device.completeTask(taskId);
    await device.reopenTask(taskId);

    const { document } = await device.completeTask(await device.createTask(listId));

    expect(document.rewarded).toBe(true);
  });

  it('does not carry over to the next date', async () => {
    const { device, taskId } = await createTaskOwner(server);
    await storeRewardedCount(device, '2027-01-11', 50);

    expect((await device.completeTask(taskId)).document.rewarded).toBe(true);
  });

  it('applies to the date of an offline completion', async () => {
    const { device, taskId } = await createTaskOwner(server);
    await storeRewardedCount(device, '2027-01-12', 50);
    const offlineEdit = device.createMutation('updateTask', taskId, { done: true });
    server.clock.setTime('2027-01-13T12:00:00Z');

    const [{ document }] = await device.sendBatch([offlineEdit]);

    expect(document.rewarded).toBe(false);
  });
});
