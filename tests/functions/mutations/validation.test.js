import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../../support/testServer';
import { createTaskOwner, createUserDevice } from './mutationDevice';

const server = setUpTestServer();

describe('an invalid envelope', () => {
  const mutation = {
    id: randomUUID(),
    type: 'createList',
    targetId: randomUUID(),
    fields: { name: 'Biology' },
    updatedAt: 0,
  };

  it.each([
    ['an unknown key', { role: 'admin' }, 'role'],
    ['a deviceId that is no UUID', { deviceId: 'phone' }, 'deviceId'],
    ['a string as sentAt', { sentAt: '1' }, 'sentAt'],
    ['no mutations', { mutations: [] }, 'mutations'],
    ['101 mutations', { mutations: Array(101).fill(mutation) }, '100'],
    ['a null mutation', { mutations: [null] }, 'mutations[0]'],
    ['a mutation id that is no UUID', { mutations: [{ ...mutation, id: 'a/b' }] }, '[0].id'],
    ['an unknown mutation type', { mutations: [{ ...mutation, type: 'toString' }] }, '[0].type'],
    ['an unknown mutation key', { mutations: [{ ...mutation, force: true }] }, 'force'],
    ['a negative updatedAt', { mutations: [{ ...mutation, updatedAt: -1 }] }, 'updatedAt'],
  ])('throws for %s', async (_, overrides, expectedText) => {
    const device = await createUserDevice(server);

    await expect(device.sendBatch([mutation], overrides)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(expectedText),
    });
  });
});

describe('an invalid mutation', () => {
  let device;
  let taskId;

  beforeEach(async () => {
    ({ device, taskId } = await createTaskOwner(server));
  });

  it.each([
    [{ title: ' ' }],
    [{ title: 7 }],
    [{ done: 'true' }],
    [{ rewarded: false }],
    [{ memberIds: ['someone'] }],
    [null],
    ['title'],
  ])('is rejected for the fields %j', async (fields) => {
    expect(await device.updateTask(taskId, fields)).toMatchObject({
      status: 'rejected',
      errorCode: 'invalidFields',
      document: { revision: 1 },
    });
  });

  it.each([['a/b'], [7], [null], [undefined]])('is rejected for the targetId %j', async (id) => {
    expect((await device.completeTask(id)).errorCode).toBe('invalidFields');
  });

  it('does not stop the rest of its batch', async () => {
    const results = await device.sendBatch([
      device.createMutation('updateTask', taskId, { title: '' }),
      device.createMutation('updateTask', randomUUID(), { title: 'Missing' }),
      device.createMutation('updateTask', taskId, { important: true }),
    ]);

    expect(results).toMatchObject([
      { errorCode: 'invalidFields' },
      { errorCode: 'notFound' },
      { status: 'applied', document: { important: true } },
    ]);
  });
});

it.each([
  ['surrounding whitespace', '  Quiz\n', 'Quiz'],
  ['120 code points', `${'a'.repeat(119)}📚`, `${'a'.repeat(119)}📚`],
  ['an unpaired surrogate', 'Quiz \ud83d', 'Quiz \ufffd'],
])('stores a title with %s', async (_, title, expectedTitle) => {
  const { taskId } = await createTaskOwner(server, { taskFields: { title } });

  expect((await server.readDocument(`tasks/${taskId}`)).title).toBe(expectedTitle);
});
