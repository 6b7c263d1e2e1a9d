import { randomUUID } from 'node:crypto';
import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';
import { createPartners } from './testPartners';

const server = setUpTestServer();

let alice;
let bob;
let listId;
let taskId;
let endMatch;

beforeEach(async () => {
  ({ alice, bob, listId, taskId, endMatch } = await createPartners(server));
});

describe('a mutation queued before the split', () => {
  beforeEach(() => endMatch());

  it("edits only the sender's copy of a task", async () => {
    const { document } = await bob.updateTask(taskId, { listId, title: 'Quiz' });

    expect(document).toMatchObject({ id: deriveCopyId(taskId, bob.userId), title: 'Quiz' });
    const partnerCopy = await server.readDocument(`tasks/${deriveCopyId(taskId, alice.userId)}`);
    expect(partnerCopy.title).toBe('Read ch. 3');
  });

  it("renames the sender's copy of the list", async () => {
    const { document } = await bob.sendMutation('updateList', listId, { name: 'Finals' });

    expect(document).toMatchObject({ id: deriveCopyId(listId, bob.userId), name: 'Finals' });
  });

  it("creates a task under its own id in the sender's copy", async () => {
    const id = randomUUID();

    const { document } = await bob.sendMutation('createTask', id, { listId, title: 'Quiz' });

    expect(document).toMatchObject({
      id,
      listId: deriveCopyId(listId, bob.userId),
      memberIds: [bob.userId],
    });
  });

  it("deletes the sender's copy of a task", async () => {
    const { document } = await bob.sendMutation('deleteTask', taskId);

    expect(document).toMatchObject({
      id: deriveCopyId(taskId, bob.userId),
      deletedAt: INITIAL_TIME_MS,
    });
  });

  it("reaches the copy after the original's tombstone has expired", async () => {
    await server.db.doc(`tasks/${taskId}`).delete();

    const { document } = await bob.updateTask(taskId, { title: 'Quiz' });

    expect(document).toMatchObject({ id: deriveCopyId(taskId, bob.userId), title: 'Quiz' });
  });

  it('leaves a task that the split has not reached in the shared list', async () => {
    await server.db.doc(`tasks/${taskId}`).update({ deletedAt: null, splitAt: null });

    const { document } = await bob.updateTask(taskId, { title: 'Quiz' });

    expect(document).toMatchObject({ id: taskId, listId, title: 'Quiz' });
  });
});

it("restores a task deleted before the split into the sender's copy", async () => {
  await bob.sendMutation('deleteTask', taskId);
  await endMatch();

  const { document } = await bob.sendMutation('restoreTask', taskId);

  expect(document).toMatchObject({
    id: deriveCopyId(taskId, bob.userId),
    listId: deriveCopyId(listId, bob.userId),
    memberIds: [bob.userId],
    deletedAt: null,
  });
});

describe('the private copy of a rewarded task', () => {
  beforeEach(async () => {
    await alice.completeTask(taskId);
    await endMatch();
  });

  it('never debits the former partner', async () => {
    await bob.reopenTask(deriveCopyId(taskId, bob.userId));

    expect((await alice.readUser()).blocksBalance).toBe(1);
    expect((await alice.readStats('2027-01-12')).doneCount).toBe(1);
  });

  it('never credits a second time', async () => {
    await bob.reopenTask(deriveCopyId(taskId, bob.userId));

    await bob.completeTask(deriveCopyId(taskId, bob.userId));

    expect((await bob.readUser()).blocksBalance).toBe(0);
  });

  it('debits the earner who reopens it on the same date', async () => {
    await alice.reopenTask(deriveCopyId(taskId, alice.userId));

    expect((await alice.readUser()).blocksBalance).toBe(0);
  });
});
