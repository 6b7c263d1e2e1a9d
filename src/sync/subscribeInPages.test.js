import { createTask, openTestEngine, START_TIME_MS } from '../../tests/support/testEngine';
import { PAGE_SIZE } from './subscribeInPages';

const HOUR_AGO_MS = START_TIME_MS - 3_600_000;
let engine;

beforeEach(async () => {
  engine = await openTestEngine();
});

const getTaskQuery = () => engine.backend.listenersByPath.get('tasks').query;

function deliverFullPage(syncedAt, fields) {
  const tasks = Array.from({ length: PAGE_SIZE }, (_, index) =>
    createTask({ id: `task${1000 + index}`, syncedAt }),
  );
  return engine.deliverSnapshot('tasks', tasks, fields);
}

async function getQueryStartAfterRestart() {
  engine = await engine.restartEngine();
  return getTaskQuery().where.at(-1)[2].toISOString();
}

it('continues after the last document of a full page', async () => {
  await deliverFullPage(HOUR_AGO_MS);

  expect(getTaskQuery().after).toEqual({ id: 'task2999', syncedAt: new Date(HOUR_AGO_MS) });
});

it('stays on a full page that the server has not confirmed', async () => {
  await deliverFullPage(HOUR_AGO_MS, { isFromCache: true });

  expect(getTaskQuery().after).toBeUndefined();
});

it('does not report the collection as loaded after a full page', async () => {
  await deliverFullPage(HOUR_AGO_MS);

  expect(engine.status.loadedCollections).toEqual([]);
});

it('advances the cursor past an old page', async () => {
  await deliverFullPage(HOUR_AGO_MS);

  await engine.deliverSnapshot('tasks', [createTask({ syncedAt: START_TIME_MS })]);

  expect(await getQueryStartAfterRestart()).toBe('2027-01-12T11:59:30.000Z');
});

it('holds the cursor at the end of a page that could still receive a commit', async () => {
  await deliverFullPage(START_TIME_MS);

  await engine.deliverSnapshot('tasks', [createTask({ syncedAt: START_TIME_MS + 60_000 })]);

  expect(await getQueryStartAfterRestart()).toBe('2027-01-12T11:59:30.000Z');
});
