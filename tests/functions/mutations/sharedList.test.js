import { randomUUID } from 'node:crypto';
import { storeListTasks } from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';
import { createPartners } from './testPartners';

const server = setUpTestServer();

let alice;
let bob;
let matchId;
let listId;
let taskId;

// The clock starts at 21:00 for Alice and 12:00 for Bob.
beforeEach(async () => {
  const aliceFields = { timezone: 'Asia/Tokyo' };
  ({ alice, bob, matchId, listId, taskId } = await createPartners(server, { aliceFields }));
});

describe('editing', () => {
  it('shares a task that the second member adds', async () => {
    const task = await server.readDocument(`tasks/${await bob.createTask(listId)}`);

    expect(task).toMatchObject({ createdBy: bob.userId, memberIds: [alice.userId, bob.userId] });
  });

  it('lets either member rename the list', async () => {
    const results = [
      await alice.sendMutation('updateList', listId, { name: 'Exams' }),
      await bob.sendMutation('updateList', listId, { name: 'Finals' }),
    ];

    expect(results.map(({ document }) => document.name)).toEqual(['Exams', 'Finals']);
  });

  it('lets neither member delete the list', async () => {
    expect((await alice.sendMutation('deleteList', listId)).errorCode).toBe('notAllowed');
    expect((await bob.sendMutation('deleteList', listId)).errorCode).toBe('notAllowed');
  });

  it('rejects a move out of the list', async () => {
    const result = await alice.updateTask(taskId, { listId: await alice.createList() });

    expect(result.errorCode).toBe('notAllowed');
  });

  it('rejects a move into the list', async () => {
    const privateTaskId = await alice.createTask(await alice.createList());

    expect((await alice.updateTask(privateTaskId, { listId })).errorCode).toBe('notAllowed');
  });

  it('accepts an edit that names the current list', async () => {
    expect((await bob.updateTask(taskId, { listId, title: 'Quiz' })).status).toBe('applied');
  });
});

describe('rewards', () => {
  async function readBalances() {
    return [(await alice.readUser()).blocksBalance, (await bob.readUser()).blocksBalance];
  }

  it('credits the member who completes the task', async () => {
    const { document } = await bob.completeTask(taskId);

    expect(document.doneBy).toBe(bob.userId);
    expect(await readBalances()).toEqual([0, 1]);
  });

  it('credits one of two concurrent completions', async () => {
    await Promise.all([alice.completeTask(taskId), bob.completeTask(taskId)]);

    expect((await readBalances()).sort()).toEqual([0, 1]);
  });

  it('debits the earner when the partner reopens the task', async () => {
    await alice.completeTask(taskId);

    await bob.reopenTask(taskId);

    expect(await readBalances()).toEqual([0, 0]);
    expect(await alice.readStats('2027-01-12')).toMatchObject({ doneCount: 0, rewardedCount: 0 });
  });

  it("debits nothing once the earner's local date has changed", async () => {
    await alice.completeTask(taskId);
    server.clock.setTime('2027-01-12T15:00:00Z');

    await bob.reopenTask(taskId);

    expect(await readBalances()).toEqual([1, 0]);
  });

  it("debits the earner although the partner's local date has changed", async () => {
    await bob.completeTask(taskId);
    server.clock.setTime('2027-01-12T15:00:00Z');

    await alice.reopenTask(taskId);

    expect(await readBalances()).toEqual([0, 0]);
  });

  it('writes nothing to a deleted earner', async () => {
    await alice.completeTask(taskId);
    await server.db.doc(`users/${alice.userId}`).update({ deletedAt: 1 });
    const deletedUser = await alice.readUser();

    await bob.reopenTask(taskId);

    expect(await alice.readUser()).toEqual(deletedUser);
    expect((await alice.readStats('2027-01-12')).doneCount).toBe(1);
  });
});

describe('the taskCompleted message', () => {
  it('is appended to the conversation', async () => {
    await bob.completeTask(taskId);

    expect(await server.readCollection('messages')).toMatchObject([
      {
        channelId: matchId,
        userId: bob.userId,
        type: 'taskCompleted',
        text: 'Read ch. 3',
        sequenceNumber: 1,
      },
    ]);
  });

  it('is not repeated for a second completion', async () => {
    await bob.completeTask(taskId);
    await bob.reopenTask(taskId);

    await bob.completeTask(taskId);

    expect((await server.readDocument(`matches/${matchId}`)).lastSequenceNumber).toBe(1);
  });

  it('gets its own sequenceNumber for each task of a batch', async () => {
    const taskIds = [taskId, await bob.createTask(listId)];

    await bob.sendBatch(taskIds.map((id) => bob.createMutation('updateTask', id, { done: true })));

    const messages = await server.readCollection('messages');
    expect(messages.map(({ sequenceNumber }) => sequenceNumber).sort()).toEqual([1, 2]);
  });

  it('is omitted when the match is not active', async () => {
    await server.db.doc(`matches/${matchId}`).update({ state: 'ended' });

    await bob.completeTask(taskId);

    expect(await server.readCollection('messages')).toEqual([]);
  });
});

describe('with 500 live tasks', () => {
  beforeEach(() => storeListTasks(server, listId, Array(499).fill({})));

  it('admits one task for each deleted task', async () => {
    const createAddition = () =>
      bob.createMutation('createTask', randomUUID(), { listId, title: 'Quiz' });

    const results = await bob.sendBatch([
      createAddition(),
      bob.createMutation('deleteTask', taskId),
      createAddition(),
      createAddition(),
      bob.createMutation('restoreTask', taskId),
    ]);

    expect(results.map(({ status, errorCode }) => errorCode ?? status)).toEqual([
      'sharedListFull',
      'applied',
      'applied',
      'sharedListFull',
      'sharedListFull',
    ]);
  });

  it('completes a repeating task without a next occurrence', async () => {
    expect(await bob.updateTask(taskId, { repeatRule: 'daily', done: true })).toMatchObject({
      status: 'applied',
      document: { done: true, rewarded: true, nextOccurrenceId: null },
    });
  });
});
