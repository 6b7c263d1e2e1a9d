// Runs the sync engine against a scripted backend, under Jest's fake timers.
import { createListDocument } from '@focus-buddy-do/functions/domain/lists';
import { createTaskDocument } from '@focus-buddy-do/functions/domain/tasks';
import { openSyncEngine } from '../../src/sync/syncEngine';
import { createMemoryStorage } from './memoryStorage';
import { createRecordingObserver } from './recordingObserver';

export const START_TIME_MS = Date.parse('2027-01-12T12:00:00Z');
let lastMutationNumber;

beforeEach(() => {
  lastMutationNumber = 0;
  jest.useFakeTimers({ now: START_TIME_MS });
});
afterEach(() => jest.clearAllTimers());

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export function createList(fields) {
  const list = createListDocument({ id: 'list', ownerId: 'maya', name: 'Biology', createdAt: 0 });
  return { ...list, revision: 1, ...fields };
}

export function createTask(overrides) {
  const fields = { listId: 'list', title: 'Read ch. 3' };
  const task = createTaskDocument({
    id: 'task',
    fields,
    createdBy: 'maya',
    memberIds: ['maya'],
    createdAt: 0,
  });
  return { ...task, revision: 1, ...overrides };
}

export function createAddition(targetId, fields) {
  return { type: 'createTask', targetId, fields: { listId: 'list', title: 'New task', ...fields } };
}

export function createUpdate(fields, targetId = 'task') {
  return { type: 'updateTask', targetId, fields };
}

export function createRefusal(errorCode) {
  return Object.assign(new Error(`Refused with ${errorCode}`), { details: { errorCode } });
}

/** `batches` holds the mutations of each request, and `getResult` answers one mutation. */
function createScriptedBackend() {
  const backend = {
    isReachable: true,
    batches: [],
    listenersByPath: new Map(),
    getServerTime: () => Date.now(),
    getResult: () => ({ status: 'applied' }),

    async callFunction(name, { mutations = [] }) {
      if (name === 'applyMutations') backend.batches.push(mutations);
      if (!backend.isReachable) throw new Error(`${name} is unreachable`);
      const results = await Promise.all(mutations.map((mutation) => backend.getResult(mutation)));
      return { results, serverTimeMs: backend.getServerTime() };
    },

    subscribeToQuery(query, onSnapshot, onError) {
      backend.listenersByPath.set(query.path, { query, onSnapshot, onError });
      return () => backend.listenersByPath.delete(query.path);
    },
  };
  return backend;
}

/** Returns the engine's methods together with its observer's, its `backend` and its `storage`. */
export async function openTestEngine(storage = createMemoryStorage(), userId = 'maya') {
  const backend = createScriptedBackend();
  const observer = createRecordingObserver();
  const engine = await openSyncEngine({
    account: { userId, googleSub: `google-${userId}` },
    deviceId: 'device',
    storage,
    backend,
    clock: { now: () => Date.now() },
    createId: () => `mutation${++lastMutationNumber}`,
    observer,
  });
  ['users', 'lists', 'tasks'].forEach(engine.syncCollection);

  return {
    ...engine,
    ...observer,
    backend,
    storage,
    getTask: (taskId = 'task') => observer.getDocument('tasks', taskId),
    listSentTargetIds: () => backend.batches.map((batch) => batch.map(({ targetId }) => targetId)),

    deliverSnapshot(collection, changedDocuments, fields) {
      const snapshot = { changedDocuments, removedIds: [], isFromCache: false, ...fields };
      backend.listenersByPath.get(collection).onSnapshot(snapshot);
      return advanceTime();
    },

    async sendEdits(...edits) {
      await engine.enqueueEdits(edits);
      engine.startSending();
      await advanceTime();
    },

    /** Opens a new engine on what is stored now, as after the termination of the process. */
    restartEngine() {
      const storageCopy = createMemoryStorage(storage.items);
      engine.closeEngine();
      return openTestEngine(storageCopy);
    },
  };
}

/** Opens an engine that has downloaded the default list and task at START_TIME_MS. */
export async function openSyncedEngine() {
  const engine = await openTestEngine();
  await engine.deliverSnapshot('lists', [createList({ syncedAt: START_TIME_MS })]);
  await engine.deliverSnapshot('tasks', [createTask({ syncedAt: START_TIME_MS })]);
  return engine;
}
