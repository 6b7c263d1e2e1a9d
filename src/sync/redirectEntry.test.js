import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import {
  createAddition,
  createList,
  createTask,
  createUpdate,
  openSyncedEngine,
} from '../../tests/support/testEngine';

const LIST_COPY_ID = deriveCopyId('list', 'maya');
const TASK_COPY_ID = deriveCopyId('task', 'maya');
const SPLIT_FIELDS = { deletedAt: 1, splitAt: 1, revision: 2 };
let engine;

beforeEach(async () => {
  engine = await openSyncedEngine();
});

async function deliverSplit() {
  await engine.deliverSnapshot('lists', [
    createList(SPLIT_FIELDS),
    createList({ id: LIST_COPY_ID }),
  ]);
  await engine.deliverSnapshot('tasks', [
    createTask(SPLIT_FIELDS),
    createTask({ id: TASK_COPY_ID, listId: LIST_COPY_ID }),
  ]);
}

it('displays a queued edit on the private copy', async () => {
  await engine.enqueueEdits([createUpdate({ title: 'Read ch. 4' })]);

  await deliverSplit();

  expect(engine.listDocuments('tasks')).toMatchObject([{ id: TASK_COPY_ID, title: 'Read ch. 4' }]);
});

it('moves a queued task to the private list', async () => {
  await engine.enqueueEdits([createAddition('new')]);

  await deliverSplit();

  expect(engine.getTask('new').listId).toBe(LIST_COPY_ID);
});

it('redirects an edit from a form that was open during the split', async () => {
  await deliverSplit();

  await engine.enqueueEdits([createUpdate({ title: 'Read ch. 4' })]);

  expect(engine.getTask(TASK_COPY_ID).title).toBe('Read ch. 4');
});

it('stores the redirect under the same mutation id', async () => {
  await engine.enqueueEdits([createUpdate({ done: true })]);
  await deliverSplit();
  engine = await engine.restartEngine();

  await engine.sendEdits();

  expect(engine.backend.batches).toMatchObject([[{ id: 'mutation1', targetId: TASK_COPY_ID }]]);
});

describe('an edit of a predicted next occurrence', () => {
  beforeEach(() => {
    const nextOccurrence = createTask({ id: 'predicted', revision: 0 });
    return engine.enqueueEdits([
      { ...createUpdate({ done: true }), nextOccurrence },
      createUpdate({ title: 'Read ch. 4' }, 'predicted'),
    ]);
  });

  it('is displayed in the private list', async () => {
    await deliverSplit();

    expect(engine.getTask('predicted')).toMatchObject({
      listId: LIST_COPY_ID,
      title: 'Read ch. 4',
    });
  });

  it("is sent again to the private copy's next occurrence", async () => {
    const document = createTask({ id: TASK_COPY_ID, nextOccurrenceId: 'actual' });
    engine.backend.getResult = ({ targetId }) =>
      targetId === 'predicted'
        ? { status: 'rejected', errorCode: 'notFound' }
        : { status: 'applied', document };

    await engine.sendEdits();

    expect(engine.listSentTargetIds()).toEqual([['task', 'predicted'], ['actual']]);
  });
});
