import {
  advanceTime,
  createList,
  createTask,
  openSyncedEngine,
} from '../../tests/support/testEngine';

let engine;

beforeEach(async () => {
  engine = await openSyncedEngine();
  await engine.deliverSnapshot('tasks', [createTask({ id: 'other', title: 'Other task' })]);
});

it('restores every field of a task after a restart', async () => {
  expect((await engine.restartEngine()).getTask()).toEqual(createTask());
});

it.each([
  [2, 3],
  [3, 2],
])('keeps the higher revision when %i arrives before %i', async (first, second) => {
  await engine.deliverSnapshot('tasks', [createTask({ revision: first })]);
  await engine.deliverSnapshot('tasks', [createTask({ revision: second })]);

  expect(engine.getTask().revision).toBe(3);
});

it('keeps a task deleted when an older response arrives', async () => {
  await engine.deliverSnapshot('tasks', [createTask({ deletedAt: 1, revision: 3 })]);

  engine.updateCache('tasks', { changedDocuments: [createTask({ revision: 2 })] });

  expect(engine.getTask()).toBeUndefined();
});

it('hides the tasks of a deleted list before their tombstones arrive', async () => {
  await engine.deliverSnapshot('lists', [createList({ deletedAt: 1, revision: 2 })]);

  expect(engine.listDocuments('tasks')).toEqual([]);
});

it('displays a task that arrived before its list', async () => {
  await engine.deliverSnapshot('tasks', [createTask({ id: 'early', listId: 'late' })]);

  await engine.deliverSnapshot('lists', [createList({ id: 'late' })]);

  expect(engine.getTask('early').listId).toBe('late');
});

it('rewrites only the shard of a changed task', async () => {
  engine.storage.acceptsWrite = jest.fn(() => true);

  await engine.deliverSnapshot('tasks', [createTask({ revision: 2 })]);

  expect(engine.storage.acceptsWrite.mock.calls.flat(2)).toEqual(['cache/maya/tasks/ta']);
});

it('removes a stored tombstone at the next start', async () => {
  await engine.deliverSnapshot('tasks', [createTask({ deletedAt: 1, revision: 2 })]);

  engine = await engine.restartEngine();
  await advanceTime();

  expect(engine.storage.items.has('cache/maya/tasks/ta')).toBe(false);
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"data":[{"id":"ta'],
  ['no array', '{"formatVersion":1,"data":7}'],
  ['a null document', '{"formatVersion":1,"data":[null]}'],
])('with a shard that has %s', (description, text) => {
  beforeEach(async () => {
    engine.storage.items.set('cache/maya/tasks/ta', text);
    engine = await engine.restartEngine();
    await advanceTime();
  });

  it('displays the other shards', () => {
    expect(engine.listDocuments('tasks')).toMatchObject([{ title: 'Other task' }]);
  });

  it('loads the collection in full, even after another restart', async () => {
    const { query } = (await engine.restartEngine()).backend.listenersByPath.get('tasks');

    expect(query.where).toEqual([['memberIds', 'array-contains', 'maya']]);
  });
});
