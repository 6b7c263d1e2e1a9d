import { randomUUID } from 'node:crypto';
import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import { catchErrorCode } from '../../support/catchErrorCode';
import { setUpTestServer } from '../../support/testServer';
import { createDevice, createUserDevice } from './mutationDevice';
import { createPartners } from './testPartners';

const server = setUpTestServer();

/** Sends every mutation type that can name the given documents, and returns the results. */
function sendEveryMutation(device, { listId, taskId, sessionId, userId }) {
  return device.sendBatch([
    device.createMutation('createList', listId, { name: 'Overwritten' }),
    device.createMutation('updateList', listId, { name: 'Renamed' }),
    device.createMutation('createTask', randomUUID(), { listId, title: 'Inserted' }),
    device.createMutation('createTask', taskId, { listId, title: 'Overwritten' }),
    device.createMutation('updateTask', taskId, { done: true }),
    device.createMutation('deleteTask', taskId),
    device.createMutation('restoreTask', taskId),
    device.createMutation('updateProfile', userId, { displayName: 'Renamed' }),
    device.createMutation('startTimeSession', sessionId, { taskId: randomUUID() }),
    device.createMutation('updateTimeSession', sessionId, { state: 'stopped' }),
    device.createMutation('startTimeSession', randomUUID(), { taskId }),
    device.createMutation('deleteList', listId),
  ]);
}

const NOT_FOUND = { id: expect.any(String), status: 'rejected', errorCode: 'notFound' };

describe('private documents', () => {
  let alice;
  let bob;
  let targets;

  beforeEach(async () => {
    ({ alice, bob } = await createPartners(server));
    const listId = await alice.createList();
    const taskId = await alice.createTask(listId);
    const sessionId = await alice.startSession({ taskId });
    targets = { listId, taskId, sessionId, userId: alice.userId };
  });

  it('accept every mutation from their owner', async () => {
    const results = await sendEveryMutation(alice, targets);

    expect(results).toMatchObject(Array(12).fill({ status: 'applied' }));
  });

  it('reject every mutation from a partner without returning a document', async () => {
    expect(await sendEveryMutation(bob, targets)).toEqual(Array(12).fill(NOT_FOUND));
  });

  it('reject every mutation from a stranger without returning a document', async () => {
    const stranger = await createUserDevice(server);

    expect(await sendEveryMutation(stranger, targets)).toEqual(Array(12).fill(NOT_FOUND));
  });

  it('are not returned with an invalidFields rejection', async () => {
    expect(await bob.updateTask(targets.taskId, { title: '' })).not.toHaveProperty('document');
  });

  it("reject the move of another user's task into the list", async () => {
    const taskId = await bob.createTask(await bob.createList());

    expect((await bob.updateTask(taskId, { listId: targets.listId })).errorCode).toBe('notFound');
  });
});

it("rejects a stranger's edit of a shared task", async () => {
  const { taskId } = await createPartners(server);
  const stranger = await createUserDevice(server);

  expect(await stranger.completeTask(taskId)).toEqual(NOT_FOUND);
});

it("rejects an edit of a former partner's private copy", async () => {
  const { alice, bob, taskId, endMatch } = await createPartners(server);
  await endMatch();

  expect(await bob.completeTask(deriveCopyId(taskId, alice.userId))).toEqual(NOT_FOUND);
});

it('throws when userId is not the caller', async () => {
  const device = await createUserDevice(server);
  const mutation = device.createMutation('createList', randomUUID(), { name: 'Biology' });

  await expect(device.sendBatch([mutation], { userId: 'someone' })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it('throws for a deleted caller', async () => {
  const device = await createUserDevice(server, { deletedAt: 1 });

  expect(await catchErrorCode(device.createList())).toBe('accountDeleted');
});

it('throws for a caller without a profile', async () => {
  const device = createDevice(server, { ...server, userId: 'someone' });

  expect(await catchErrorCode(device.createList())).toBe('profileMissing');
});
