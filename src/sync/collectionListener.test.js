import { millisecondsInDay } from 'date-fns/constants';
import {
  advanceTime,
  createTask,
  openSyncedEngine,
  START_TIME_MS,
} from '../../tests/support/testEngine';

let engine;

beforeEach(async () => {
  engine = await openSyncedEngine();
});

const getTaskListener = () => engine.backend.listenersByPath.get('tasks');

/** Returns the lower bound of the task query on `syncedAt`, or null for a full load. */
function getQueryStart() {
  const filter = getTaskListener().query.where.find(([field]) => field === 'syncedAt');
  return filter ? filter[2].toISOString() : null;
}

async function restartAfterDays(dayCount) {
  jest.setSystemTime(START_TIME_MS + dayCount * millisecondsInDay);
  engine = await engine.restartEngine();
}

it('reads from 30 seconds before the cursor on a warm start', async () => {
  await restartAfterDays(28);

  expect(getQueryStart()).toBe('2027-01-12T11:59:30.000Z');
});

it('keeps the cache on an empty incremental snapshot', async () => {
  await restartAfterDays(1);

  await engine.deliverSnapshot('tasks', []);

  expect(engine.getTask().title).toBe('Read ch. 3');
});

it("does not advance the cursor by the device's clock", async () => {
  await restartAfterDays(2);
  await engine.deliverSnapshot('tasks', []);

  await restartAfterDays(0);

  expect(getQueryStart()).toBe('2027-01-12T11:59:30.000Z');
});

it('removes a document that leaves a query that is not incremental', async () => {
  await engine.deliverSnapshot('users', [{ id: 'maya' }]);

  await engine.deliverSnapshot('users', [], { removedIds: ['maya'] });

  expect(engine.listDocuments('users')).toEqual([]);
});

describe('a from-cache snapshot', () => {
  it('does not advance the cursor', async () => {
    const task = createTask({ revision: 2, syncedAt: START_TIME_MS + 60_000 });
    await engine.deliverSnapshot('tasks', [task], { isFromCache: true });

    await restartAfterDays(0);

    expect(getQueryStart()).toBe('2027-01-12T11:59:30.000Z');
  });

  it('removes nothing during a full load', async () => {
    await restartAfterDays(30);

    await engine.deliverSnapshot('tasks', [], { isFromCache: true });

    expect(engine.getTask().title).toBe('Read ch. 3');
  });

  it('does not confirm that the profile is missing', async () => {
    await engine.deliverSnapshot('users', [], { isFromCache: true });

    expect(engine.status).toMatchObject({
      isDisconnected: true,
      loadedCollections: ['lists', 'tasks'],
    });
  });
});

describe('once tombstones may have expired', () => {
  it('loads in full', async () => {
    await restartAfterDays(30);

    expect(getQueryStart()).toBeNull();
  });

  it('removes a task that the full load does not deliver', async () => {
    await restartAfterDays(30);

    await engine.deliverSnapshot('tasks', []);

    expect(engine.getTask()).toBeUndefined();
  });

  it('keeps a task that a response adds during the full load', async () => {
    await restartAfterDays(30);
    engine.updateCache('tasks', { changedDocuments: [createTask({ id: 'new' })] });

    await engine.deliverSnapshot('tasks', []);

    expect(engine.listDocuments('tasks')).toMatchObject([{ id: 'new' }]);
  });

  it('loads in full when a running listener reconnects', async () => {
    await restartAfterDays(28);
    jest.setSystemTime(START_TIME_MS + 31 * millisecondsInDay);

    await engine.deliverSnapshot('tasks', []);

    expect(getQueryStart()).toBeNull();
  });

  it("loads in full when a snapshot shows that the device's clock is behind", async () => {
    await restartAfterDays(0);
    const syncedAt = START_TIME_MS + 31 * millisecondsInDay;

    await engine.deliverSnapshot('tasks', [createTask({ id: 'new', syncedAt })]);

    expect(getQueryStart()).toBeNull();
  });
});

describe('after a burst of changes', () => {
  beforeEach(() => {
    const tasks = [...'abcde'].map((id) => createTask({ id, syncedAt: START_TIME_MS }));
    return engine.deliverSnapshot('tasks', tasks);
  });

  async function restartAfterCheckpoint() {
    await advanceTime(40_000);
    await engine.deliverSnapshot('tasks', []);
    await restartAfterDays(1);
  }

  it('moves the cursor past them at the checkpoint', async () => {
    await restartAfterCheckpoint();

    expect(getQueryStart()).toBe('2027-01-12T12:00:10.000Z');
  });

  it('keeps the cursor if the server time is unavailable', async () => {
    engine.backend.isReachable = false;

    await restartAfterCheckpoint();

    expect(getQueryStart()).toBe('2027-01-12T11:59:30.000Z');
  });
});

describe('after a listener error', () => {
  let failedListener;

  beforeEach(() => {
    failedListener = getTaskListener();
    failedListener.onError(new Error('unavailable'));
  });

  it('reports the error', () => {
    expect(engine.status.hasListenerError).toBe(true);
  });

  it('subscribes again after the backoff', async () => {
    await advanceTime(1000);

    expect(getTaskListener()).not.toBe(failedListener);
  });

  it('clears the error on the next server snapshot', async () => {
    await advanceTime(1000);

    await engine.deliverSnapshot('tasks', []);

    expect(engine.status.hasListenerError).toBe(false);
  });

  it('does not subscribe again after closing', async () => {
    await engine.closeEngine();
    await advanceTime(30_000);

    expect(engine.backend.listenersByPath.size).toBe(0);
  });
});
