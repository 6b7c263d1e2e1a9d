import { randomUUID } from 'node:crypto';
import { storeListTasks } from '../../support/matchFixtures';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';
import { createTaskOwner } from './mutationDevice';

const server = setUpTestServer();

let device;
let listId;
let taskId;

beforeEach(async () => {
  ({ device, listId, taskId } = await createTaskOwner(server));
});

describe('a batch', () => {
  it('stores a new list as private to the caller', async () => {
    expect(await server.readDocument(`lists/${listId}`)).toMatchObject({
      name: 'Biology',
      ownerId: device.userId,
      memberIds: [device.userId],
      isShared: false,
      revision: 1,
    });
  });

  it('applies its mutations in order', async () => {
    const id = randomUUID();

    await device.sendBatch([
      device.createMutation('createTask', id, { listId, title: 'Quiz' }),
      device.createMutation('updateTask', id, { important: true }),
      device.createMutation('updateTask', id, { done: true }),
    ]);

    expect((await device.readUser()).blocksBalance).toBe(2);
  });

  it('returns the stored document, less its server fields, with each result', async () => {
    const results = await device.sendBatch([
      device.createMutation('updateTask', taskId, { title: 'Quiz' }),
      device.createMutation('updateTask', taskId, { dueDate: '2027-01-15' }),
    ]);

    const { fieldEdits, syncedAt, ...task } = await server.readDocument(`tasks/${taskId}`);
    expect(task).toMatchObject({ title: 'Quiz', dueDate: '2027-01-15', revision: 2 });
    expect(results.map(({ document }) => document)).toEqual([task, task]);
  });

  it('does not write an unchanged user document', async () => {
    await device.updateTask(taskId, { title: 'Quiz' });

    expect((await device.readUser()).revision).toBe(0);
  });
});

describe('moving a task', () => {
  it("succeeds between the caller's private lists", async () => {
    const otherListId = await device.createList();

    const { document } = await device.updateTask(taskId, { listId: otherListId });

    expect(document.listId).toBe(otherListId);
  });

  it('is rejected for a deleted destination', async () => {
    const otherListId = await device.createList();
    await device.sendMutation('deleteList', otherListId);

    const result = await device.updateTask(taskId, { listId: otherListId });

    expect(result).toMatchObject({ errorCode: 'deleted', document: { listId, deletedAt: null } });
  });

  it('exempts it from the deletion of its former list in the same batch', async () => {
    await device.sendBatch([
      device.createMutation('updateTask', taskId, { listId: await device.createList() }),
      device.createMutation('deleteList', listId),
    ]);

    expect((await server.readDocument(`tasks/${taskId}`)).deletedAt).toBeNull();
  });
});

describe('restoreTask', () => {
  it('restores every field, including the reward', async () => {
    const { document: task } = await device.completeTask(taskId);
    await device.sendMutation('deleteTask', taskId);

    const { document } = await device.sendMutation('restoreTask', taskId);

    expect(document).toEqual({ ...task, revision: 4 });
  });

  it('is rejected in a deleted list', async () => {
    await device.sendMutation('deleteList', listId);

    const result = await device.sendMutation('restoreTask', taskId);

    expect(result).toMatchObject({
      errorCode: 'deleted',
      document: { deletedAt: INITIAL_TIME_MS },
    });
  });
});

it.each(['deleteTask', 'deleteList'])('changes nothing for a second %s', async (type) => {
  const targetId = type === 'deleteTask' ? taskId : listId;
  await device.sendMutation(type, targetId);
  server.clock.advanceTime(1000);

  expect(await device.sendMutation(type, targetId)).toMatchObject({
    status: 'applied',
    document: { deletedAt: INITIAL_TIME_MS, revision: 2 },
  });
});

describe('deleteList', () => {
  /** Leaves the state of a run that failed after its transaction. Returns its mutation. */
  async function interruptDeletion() {
    const mutation = device.createMutation('deleteList', listId);
    await device.sendBatch([mutation]);
    await server.db.doc(`tasks/${taskId}`).update({ deletedAt: null });
    return mutation;
  }

  it('tombstones more tasks than one commit holds', async () => {
    await storeListTasks(server, listId, Array(500).fill({}));

    await device.sendMutation('deleteList', listId);

    const tombstones = Array(501).fill({ deletedAt: INITIAL_TIME_MS, syncedAt: expect.anything() });
    expect(await server.readCollection('tasks')).toMatchObject(tombstones);
  });

  it('returns a task edited earlier in the batch as a tombstone', async () => {
    const [{ document }] = await device.sendBatch([
      device.createMutation('updateTask', taskId, { title: 'Quiz' }),
      device.createMutation('deleteList', listId),
    ]);

    expect(document).toMatchObject({ deletedAt: INITIAL_TIME_MS, revision: 2 });
    expect((await server.readDocument(`tasks/${taskId}`)).revision).toBe(2);
  });

  it('tombstones the remaining tasks on a replay', async () => {
    const mutation = await interruptDeletion();

    await device.sendBatch([mutation]);

    expect((await server.readDocument(`tasks/${taskId}`)).deletedAt).toBe(INITIAL_TIME_MS);
  });

  it('rejects an edit of a task that is not tombstoned yet', async () => {
    await interruptDeletion();

    expect((await device.completeTask(taskId)).errorCode).toBe('deleted');
  });

  it('rejects later mutations in the list', async () => {
    const [, ...results] = await device.sendBatch([
      device.createMutation('deleteList', listId),
      device.createMutation('updateList', listId, { name: 'Renamed' }),
      device.createMutation('createTask', randomUUID(), { listId, title: 'Quiz' }),
    ]);

    expect(results).toMatchObject([{ errorCode: 'deleted' }, { errorCode: 'deleted' }]);
  });
});
