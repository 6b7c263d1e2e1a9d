import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../../support/testServer';
import { createDevice, createTaskOwner } from './mutationDevice';

const server = setUpTestServer();

let phone;
let tablet;
let listId;
let taskId;

beforeEach(async () => {
  const steps = { first: { title: 'Outline' }, second: { title: 'Draft', sortIndex: 1 } };
  ({ device: phone, listId, taskId } = await createTaskOwner(server, { taskFields: { steps } }));
  tablet = createDevice(server, phone.context);
});

function createSteps(stepCount) {
  return Object.fromEntries(
    Array.from({ length: stepCount }, () => [randomUUID(), { title: 'Step' }]),
  );
}

/** Syncs the tablet's earlier step changes after the phone's later ones. */
async function syncOutOfOrder({ earlierSteps, laterSteps }) {
  const offlineEdit = tablet.createMutation('updateTask', taskId, { steps: earlierSteps });
  server.clock.advanceTime(60_000);
  await phone.updateTask(taskId, { steps: laterSteps });
  const [result] = await tablet.sendBatch([offlineEdit]);
  return result;
}

it('merges edits to different steps', async () => {
  const { document } = await syncOutOfOrder({
    earlierSteps: { first: { done: true } },
    laterSteps: { second: { done: true } },
  });

  expect(document.steps).toEqual({
    first: { title: 'Outline', done: true, sortIndex: 0 },
    second: { title: 'Draft', done: true, sortIndex: 1 },
  });
});

it('keeps the later edit of each field of one step', async () => {
  const result = await syncOutOfOrder({
    earlierSteps: { first: { title: 'Tablet', done: true } },
    laterSteps: { first: { title: 'Phone' } },
  });

  expect(result.status).toBe('superseded');
  expect(result.document.steps.first).toEqual({ title: 'Phone', done: true, sortIndex: 0 });
});

it('removes a step despite a later edit', async () => {
  const { document } = await syncOutOfOrder({
    earlierSteps: { first: null },
    laterSteps: { first: { title: 'Phone' } },
  });

  expect(Object.keys(document.steps)).toEqual(['second']);
});

it('supersedes the renaming of a step that another device removed', async () => {
  await phone.updateTask(taskId, { steps: { first: null } });

  const result = await tablet.updateTask(taskId, { steps: { first: { title: 'Tablet' } } });

  expect(result.status).toBe('superseded');
  expect(Object.keys(result.document.steps)).toEqual(['second']);
});

it('lets the removing device add the step again', async () => {
  await phone.updateTask(taskId, { steps: { first: null } });

  const { document } = await phone.updateTask(taskId, { steps: { first: { title: 'Again' } } });

  expect(document.steps.first.title).toBe('Again');
});

it('accepts 20 steps', async () => {
  const { document } = await phone.updateTask(taskId, { steps: createSteps(18) });

  expect(Object.keys(document.steps)).toHaveLength(20);
});

it('rejects the whole edit that adds a 21st step', async () => {
  const result = await phone.updateTask(taskId, { steps: createSteps(19), done: true });

  expect(result).toMatchObject({ errorCode: 'tooManySteps', document: { done: false } });
  expect(await server.readCollection('blockLedger')).toEqual([]);
});

it('rejects a new task with 21 steps', async () => {
  const fields = { listId, title: 'Essay', steps: createSteps(21) };

  const result = await phone.sendMutation('createTask', randomUUID(), fields);

  expect(result.errorCode).toBe('tooManySteps');
});

it('credits nothing for a completed step', async () => {
  await phone.updateTask(taskId, { steps: { first: { done: true }, second: { done: true } } });

  expect((await phone.readUser()).blocksBalance).toBe(0);
});
