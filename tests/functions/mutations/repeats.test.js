import { deriveNextOccurrenceId } from '@focus-buddy-do/functions/domain/ids';
import { setUpTestServer } from '../../support/testServer';
import { createDevice, createTaskOwner } from './mutationDevice';
import { createPartners } from './testPartners';

const server = setUpTestServer();

const DAILY = { taskFields: { repeatRule: 'daily', dueDate: '2027-01-12' } };

async function completeOccurrence(device, taskId) {
  const { document } = await device.completeTask(taskId);
  return server.readDocument(`tasks/${document.nextOccurrenceId}`);
}

it('creates the next occurrence as an open task', async () => {
  const { device, listId, taskId } = await createTaskOwner(server, DAILY);

  expect(await completeOccurrence(device, taskId)).toMatchObject({
    listId,
    title: 'Read ch. 3',
    dueDate: '2027-01-13',
    done: false,
    rewarded: false,
    revision: 1,
  });
});

it('returns a monthly series to the 31st after February', async () => {
  const taskFields = { repeatRule: 'monthly', dueDate: '2027-01-31' };
  const { device, taskId } = await createTaskOwner(server, { taskFields });

  const second = await completeOccurrence(device, taskId);
  const third = await completeOccurrence(device, second.id);
  const fourth = await completeOccurrence(device, third.id);

  expect([second.dueDate, third.dueDate, fourth.dueDate]).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

it('keeps the weekday of a series whose occurrence was postponed with its anchor', async () => {
  const taskFields = { repeatRule: 'weekly', dueDate: '2027-01-11' };
  const { device, taskId } = await createTaskOwner(server, { taskFields });

  await device.updateTask(taskId, { dueDate: '2027-01-13', repeatAnchorDate: '2027-01-11' });

  expect((await completeOccurrence(device, taskId)).dueDate).toBe('2027-01-18');
});

it('skips missed occurrences', async () => {
  const { device, taskId } = await createTaskOwner(server, DAILY);
  server.clock.setTime('2027-01-20T12:00:00Z');

  expect((await completeOccurrence(device, taskId)).dueDate).toBe('2027-01-21');
});

it('keeps the edited occurrence when the task is completed a second time', async () => {
  const { device, taskId } = await createTaskOwner(server, DAILY);
  const occurrence = await completeOccurrence(device, taskId);
  await device.updateTask(occurrence.id, { title: 'Read ch. 4' });
  await device.reopenTask(taskId);

  expect((await completeOccurrence(device, taskId)).title).toBe('Read ch. 4');
  expect(await server.readCollection('tasks')).toHaveLength(2);
});

it('creates one occurrence for completions from two devices', async () => {
  const { device, taskId } = await createTaskOwner(server, DAILY);

  await device.completeTask(taskId);
  await createDevice(server, device.context).completeTask(taskId);

  expect(await server.readCollection('tasks')).toHaveLength(2);
});

it('creates one shared occurrence for completions by both members', async () => {
  const { alice, bob, taskId } = await createPartners(server, DAILY);

  await alice.completeTask(taskId);
  const occurrence = await completeOccurrence(bob, taskId);

  expect(occurrence.memberIds).toEqual([alice.userId, bob.userId]);
  expect(await server.readCollection('tasks')).toHaveLength(2);
});

it('applies an edit of the occurrence in the batch that creates it', async () => {
  const { device, taskId } = await createTaskOwner(server, DAILY);

  const [, result] = await device.sendBatch([
    device.createMutation('updateTask', taskId, { done: true }),
    device.createMutation('updateTask', deriveNextOccurrenceId(taskId), { title: 'Read ch. 4' }),
  ]);

  expect(result.document).toMatchObject({ title: 'Read ch. 4', dueDate: '2027-01-13' });
});
