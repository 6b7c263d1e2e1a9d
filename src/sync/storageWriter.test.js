import {
  advanceTime,
  createAddition,
  createTask,
  openSyncedEngine,
  START_TIME_MS,
} from '../../tests/support/testEngine';

let engine;

beforeEach(async () => {
  engine = await openSyncedEngine();
});

describe('on a full disk', () => {
  let isStored;

  beforeEach(async () => {
    engine.storage.acceptsWrite = () => false;
    isStored = await engine.enqueueEdits([createAddition('new')]);
  });

  it('resolves enqueueEdits to false', () => {
    expect(isStored).toBe(false);
  });

  it('reports the failure', () => {
    expect(engine.status.hasStorageError).toBe(true);
  });

  it('still sends the edit', async () => {
    await engine.sendEdits();

    expect(engine.listSentTargetIds()).toEqual([['new']]);
  });

  it('stores the edit once there is space', async () => {
    engine.storage.acceptsWrite = () => true;
    await advanceTime(30_000);

    expect((await engine.restartEngine()).getTask('new').title).toBe('New task');
  });

  it('clears the failure once there is space', async () => {
    engine.storage.acceptsWrite = () => true;
    await advanceTime(30_000);

    expect(engine.status.hasStorageError).toBe(false);
  });

  it('buffers one write per key', async () => {
    for (const revision of [2, 3, 4]) {
      await engine.deliverSnapshot('tasks', [createTask({ revision })]);
    }
    engine.storage.acceptsWrite = jest.fn(() => true);

    await advanceTime(30_000);

    expect(engine.storage.acceptsWrite.mock.calls.flat(2)).toEqual([
      'queue/maya/1',
      'cache/maya/tasks/ta',
    ]);
  });
});

describe('when a task shard does not fit', () => {
  beforeEach(() => {
    engine.storage.acceptsWrite = (keys) => !keys.some((key) => key.includes('/tasks/'));
    return engine.deliverSnapshot('tasks', [
      createTask({ revision: 2, syncedAt: START_TIME_MS + 60_000 }),
    ]);
  });

  it('stores a later edit', async () => {
    expect(await engine.enqueueEdits([createAddition('new')])).toBe(true);
    expect((await engine.restartEngine()).getTask('new').title).toBe('New task');
  });

  it('stores a later draft', async () => {
    engine.updateCache('localValues', { changedDocuments: [{ id: 'draft', value: 'Hello' }] });
    await advanceTime();

    expect((await engine.restartEngine()).getDocument('localValues', 'draft').value).toBe('Hello');
  });

  it('keeps the stored cursor before the unstored documents', async () => {
    const { query } = (await engine.restartEngine()).backend.listenersByPath.get('tasks');

    expect(query.where).toContainEqual(['syncedAt', '>', new Date('2027-01-12T11:59:30Z')]);
  });

  it('keeps an acknowledged edit stored while its result is not', async () => {
    engine.backend.getResult = () => ({ status: 'applied', document: createTask({ id: 'new' }) });

    await engine.sendEdits(createAddition('new'));

    expect((await engine.restartEngine()).getTask('new').isPending).toBe(true);
  });
});

it('stores a change to a key whose previous write is in flight', async () => {
  const { multiSet } = engine.storage;
  engine.storage.multiSet = (items) =>
    new Promise((resolve) => setTimeout(() => resolve(multiSet(items)), 100));
  await engine.deliverSnapshot('tasks', [createTask({ revision: 2 })]);
  await engine.deliverSnapshot('tasks', [createTask({ revision: 3 })]);

  await advanceTime(200);

  expect((await engine.restartEngine()).getTask().revision).toBe(3);
});
