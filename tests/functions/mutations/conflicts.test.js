import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';
import { createDevice, createTaskOwner } from './mutationDevice';

const server = setUpTestServer();

let phone;
let tablet;
let listId;
let taskId;

beforeEach(async () => {
  ({ device: phone, listId, taskId } = await createTaskOwner(server));
  tablet = createDevice(server, phone.context);
});

/** Returns an edit that the tablet made offline, one minute before the current time. */
function createOfflineEdit(type, targetId, fields) {
  const mutation = tablet.createMutation(type, targetId, fields);
  server.clock.advanceTime(60_000);
  return mutation;
}

describe('conflicting edits', () => {
  it('keeps the later edit of each field', async () => {
    const earlierEdit = createOfflineEdit('updateTask', taskId, { title: 'Tablet title' });
    await phone.updateTask(taskId, { title: 'Phone title', done: true });
    server.clock.advanceTime(60_000);
    const laterEdit = createOfflineEdit('updateTask', taskId, { notes: 'Tablet notes' });

    const results = await tablet.sendBatch([earlierEdit, laterEdit]);

    expect(results).toMatchObject([
      { status: 'superseded' },
      { status: 'applied', document: { title: 'Phone title', done: true, notes: 'Tablet notes' } },
    ]);
  });

  it('applies the other fields of a superseded edit', async () => {
    const edit = createOfflineEdit('updateTask', taskId, { title: 'Tablet', important: true });
    await phone.updateTask(taskId, { title: 'Phone' });

    expect(await tablet.sendBatch([edit])).toMatchObject([
      { status: 'superseded', document: { title: 'Phone', important: true } },
    ]);
  });

  it('reports applied when the later edit has the same value', async () => {
    const edit = createOfflineEdit('updateTask', taskId, { title: 'Same' });
    await phone.updateTask(taskId, { title: 'Same' });

    expect(await tablet.sendBatch([edit])).toMatchObject([{ status: 'applied' }]);
  });

  it('credits nothing for a superseded completion', async () => {
    const edit = createOfflineEdit('updateTask', taskId, { done: true });
    await phone.completeTask(taskId);
    await phone.reopenTask(taskId);

    expect(await tablet.sendBatch([edit])).toMatchObject([{ status: 'superseded' }]);
    expect((await phone.readUser()).blocksBalance).toBe(0);
  });

  it('keeps the later list name', async () => {
    const edit = createOfflineEdit('updateList', listId, { name: 'Tablet' });
    await phone.sendMutation('updateList', listId, { name: 'Phone' });

    expect(await tablet.sendBatch([edit])).toMatchObject([
      { status: 'superseded', document: { name: 'Phone' } },
    ]);
  });

  it('keeps the later edit of each profile field', async () => {
    const edit = createOfflineEdit('updateProfile', phone.userId, {
      dailyGoal: 5,
      notifyChat: false,
    });
    await phone.updateProfile({ dailyGoal: 8 });

    expect(await tablet.sendBatch([edit])).toMatchObject([
      { status: 'superseded', document: { dailyGoal: 8, notifyChat: false } },
    ]);
  });
});

describe('a wrong device clock', () => {
  async function sendEdit({ updatedAt, sentAt }) {
    const mutation = tablet.createMutation('updateTask', taskId, { title: 'Tablet' });
    const [result] = await tablet.sendBatch([{ ...mutation, updatedAt }], { sentAt });
    return result;
  }

  beforeEach(() => server.clock.setTime('2027-01-12T13:00:00Z'));

  it.each([400, -400])('is corrected for an offset of %i days', async (offsetDays) => {
    const sentAt = server.clock.now() + offsetDays * millisecondsInDay;

    const { document } = await sendEdit({ updatedAt: sentAt - 60_000, sentAt });

    expect(document.updatedAt).toBe(Date.parse('2027-01-12T12:59:00Z'));
  });

  it('never dates an edit in the future', async () => {
    const sentAt = server.clock.now();

    const { document } = await sendEdit({ updatedAt: sentAt + millisecondsInDay, sentAt });

    expect(document.updatedAt).toBe(Date.parse('2027-01-12T13:00:00Z'));
  });

  it('does not reorder the edits of one device', async () => {
    await tablet.updateTask(taskId, { title: 'First' });
    const sentAt = server.clock.now();

    const result = await sendEdit({ updatedAt: sentAt - 60_000, sentAt });

    expect(result).toMatchObject({ status: 'applied', document: { title: 'Tablet' } });
  });
});

describe('an edit against a delete', () => {
  it('is rejected with the tombstone', async () => {
    await phone.sendMutation('deleteTask', taskId);
    server.clock.advanceTime(60_000);

    expect(await tablet.updateTask(taskId, { title: 'Later' })).toMatchObject({
      status: 'rejected',
      errorCode: 'deleted',
      document: { title: 'Read ch. 3', deletedAt: INITIAL_TIME_MS },
    });
  });

  it('loses to an earlier delete that syncs afterwards', async () => {
    const deletion = createOfflineEdit('deleteTask', taskId);
    await phone.updateTask(taskId, { title: 'Later' });

    const [{ document }] = await tablet.sendBatch([deletion]);

    expect(document.deletedAt).toBe(Date.parse('2027-01-12T12:01:00Z'));
  });

  it('cannot recreate the task under its id', async () => {
    await phone.sendMutation('deleteTask', taskId);

    const result = await tablet.sendMutation('createTask', taskId, { listId, title: 'Again' });

    expect(result.errorCode).toBe('deleted');
  });
});

describe('a replay', () => {
  it('returns the same results without a second reward', async () => {
    const newTaskId = randomUUID();
    const mutations = [
      phone.createMutation('createTask', newTaskId, { listId, title: 'Quiz' }),
      phone.createMutation('updateTask', newTaskId, { done: true }),
      phone.createMutation('updateTask', newTaskId, { done: false }),
    ];
    const results = await phone.sendBatch(mutations);

    expect(await phone.sendBatch(mutations)).toEqual(results);
    expect(await server.readCollection('blockLedger')).toHaveLength(2);
  });

  it('returns the recorded superseded status', async () => {
    const edit = createOfflineEdit('updateTask', taskId, { title: 'Tablet' });
    await phone.updateTask(taskId, { title: 'Phone' });
    await tablet.sendBatch([edit]);
    await phone.updateTask(taskId, { title: 'Tablet' });

    expect(await tablet.sendBatch([edit])).toMatchObject([{ status: 'superseded' }]);
  });

  it('is detected within one batch', async () => {
    const deletion = phone.createMutation('deleteTask', taskId);

    await phone.sendBatch([deletion, phone.createMutation('restoreTask', taskId), deletion]);

    expect((await server.readDocument(`tasks/${taskId}`)).deletedAt).toBeNull();
  });

  it('evaluates a rejected mutation again', async () => {
    const edit = phone.createMutation('updateTask', taskId, { title: 'Retried' });
    await phone.sendBatch([phone.createMutation('deleteTask', taskId), edit]);
    await phone.sendMutation('restoreTask', taskId);

    expect(await phone.sendBatch([edit])).toMatchObject([
      { status: 'applied', document: { title: 'Retried' } },
    ]);
  });
});
