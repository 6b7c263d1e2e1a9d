import {
  createAddition,
  createTask,
  createUpdate,
  openSyncedEngine,
} from '../../tests/support/testEngine';

let engine;

beforeEach(async () => {
  engine = await openSyncedEngine();
});

function setResult(result) {
  engine.backend.getResult = () => result;
}

it("replaces the prediction with the result's document", async () => {
  const document = createTask({ done: true, rewardAmount: 1, revision: 2 });
  setResult({ status: 'applied', document });

  await engine.sendEdits(createUpdate({ done: true }));

  expect(engine.getTask()).toEqual(document);
});

it('keeps a confirmed next occurrence until the listener delivers it', async () => {
  setResult({ status: 'applied', document: createTask({ nextOccurrenceId: 'next', revision: 2 }) });

  await engine.sendEdits({
    ...createUpdate({ done: true }),
    nextOccurrence: createTask({ id: 'next', revision: 0 }),
  });

  expect(engine.getTask('next').title).toBe('Read ch. 3');
});

it('announces a superseded edit', async () => {
  setResult({ status: 'superseded' });

  await engine.sendEdits(createUpdate({ title: 'Read ch. 4' }));

  expect(engine.supersededResults).toEqual([{ status: 'superseded' }]);
});

describe('an edit against a deletion', () => {
  beforeEach(() => setResult({ status: 'rejected', errorCode: 'deleted' }));

  it.each([
    ['title', createUpdate({ title: 'Read ch. 4' })],
    ['notes', createUpdate({ notes: 'Page 12' })],
    ['step', createUpdate({ steps: { step: { title: 'Skim' } } })],
    ['list name', { type: 'updateList', targetId: 'list', fields: { name: 'Botany' } }],
  ])('stays queued with its typed %s', async (description, edit) => {
    await engine.sendEdits(edit);

    expect(engine.status.rejectedEdits).toMatchObject([{ errorCode: 'deleted', mutation: edit }]);
  });

  it('is dequeued if it has no text', async () => {
    await engine.sendEdits(createUpdate({ done: true }));

    expect(engine.status.pendingCount).toBe(0);
  });

  it("keeps the deleted task's content across a restart", async () => {
    await engine.deliverSnapshot('tasks', [createTask({ deletedAt: 1, revision: 2 })]);
    await engine.sendEdits(createUpdate({ notes: 'Page 12' }));

    const [{ target }] = (await engine.restartEngine()).status.rejectedEdits;

    expect(target).toMatchObject({ title: 'Read ch. 3', notes: 'Page 12' });
  });
});

describe('a refused create', () => {
  beforeEach(async () => {
    engine.backend.getResult = ({ type }) => ({
      status: 'rejected',
      errorCode: type === 'createTask' ? 'sharedListFull' : 'notFound',
    });
    await engine.sendEdits(createAddition('new'), createUpdate({ important: true }, 'new'));
    engine.backend.batches = [];
    setResult({ status: 'applied' });
  });

  it('is shown without the dependent edits of its batch', () => {
    expect(engine.status.rejectedEdits).toMatchObject([{ errorCode: 'sharedListFull' }]);
  });

  it('is still refused after a restart', async () => {
    expect((await engine.restartEngine()).status.rejectedEdits).toHaveLength(1);
  });

  it('blocks only the edits that depend on it', async () => {
    await engine.sendEdits(createUpdate({ done: true }, 'new'), createUpdate({ done: true }));

    expect(engine.listSentTargetIds()).toEqual([['task']]);
  });

  it('does not block a time session on its task', async () => {
    await engine.sendEdits({
      type: 'startTimeSession',
      targetId: 'session',
      fields: { taskId: 'new' },
    });

    expect(engine.listSentTargetIds()).toEqual([['session']]);
  });

  it('is sent before its dependents on Retry', async () => {
    await engine.retryRejectedEdits();

    expect(engine.backend.batches).toMatchObject([[{ id: 'mutation1' }, { id: 'mutation2' }]]);
  });

  it('is dequeued with its dependents on Discard', () => {
    engine.discardEdit('mutation1');

    expect(engine.status.pendingCount).toBe(0);
  });

  it('is no longer displayed after Discard', () => {
    engine.discardEdit('mutation1');

    expect(engine.getTask('new')).toBeUndefined();
  });
});

it('blocks the tasks of a refused list transitively', async () => {
  setResult({ status: 'rejected', errorCode: 'invalidFields' });
  await engine.sendEdits({ type: 'createList', targetId: 'newList', fields: { name: 'Home' } });

  await engine.sendEdits(
    createAddition('new', { listId: 'newList' }),
    createUpdate({ done: true }, 'new'),
  );

  expect(engine.listSentTargetIds()).toEqual([['newList']]);
});

it('does not retry a field that a later edit has overwritten', async () => {
  setResult({ status: 'rejected', errorCode: 'tooManySteps' });
  await engine.sendEdits(createUpdate({ title: 'Earlier', notes: 'Page 12' }));
  setResult({ status: 'applied' });
  await engine.sendEdits(createUpdate({ title: 'Later' }));

  await engine.retryRejectedEdits();

  expect(engine.backend.batches[2][0].fields).toEqual({ notes: 'Page 12' });
});
