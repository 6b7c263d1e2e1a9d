import {
  advanceTime,
  createAddition,
  createUpdate,
  openSyncedEngine,
  openTestEngine,
} from '../../tests/support/testEngine';

let engine;

beforeEach(async () => {
  engine = await openSyncedEngine();
});

it('displays an edit before it is stored', () => {
  engine.enqueueEdits([createUpdate({ title: 'Read ch. 4' })]);

  expect(engine.getTask()).toMatchObject({ title: 'Read ch. 4', isPending: true });
});

it('keeps an edit across a restart once enqueueEdits has resolved', async () => {
  await engine.enqueueEdits([createUpdate({ title: 'Read ch. 4' })]);

  engine = await engine.restartEngine();

  expect(engine.getTask()).toMatchObject({ title: 'Read ch. 4', isPending: true });
});

it('restores entries in numeric order, whatever the order of the storage keys', async () => {
  await engine.enqueueEdits([...'abcdefghijk'].map((id) => createAddition(id)));
  engine.storage.getAllKeys = async () => [...engine.storage.items.keys()].sort();
  engine = await openTestEngine(engine.storage);

  await engine.sendEdits(createAddition('l'));

  expect(engine.listSentTargetIds()).toEqual([[...'abcdefghijkl']]);
});

it('removes an acknowledged edit from storage', async () => {
  await engine.sendEdits(createUpdate({ done: true }));

  expect((await engine.restartEngine()).status.pendingCount).toBe(0);
});

it('hides the queue from another account', async () => {
  await engine.enqueueEdits([createAddition('new')]);

  expect((await openTestEngine(engine.storage, 'jonas')).status.pendingCount).toBe(0);
});

it('reports an edit as unstored after the engine has closed', async () => {
  await engine.closeEngine();

  expect(await engine.enqueueEdits([createAddition('new')])).toBe(false);
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"data":{"mutat'],
  ['no data', '{"formatVersion":1}'],
  ['an unknown mutation type', '{"formatVersion":1,"data":{"mutation":{"type":"archiveTask"}}}'],
  ['a later format version', '{"formatVersion":2,"data":{}}'],
])('with a stored value that has %s', (description, text) => {
  beforeEach(async () => {
    await engine.enqueueEdits([createAddition('first')]);
    engine.storage.items.set('queue/maya/2', text);
    engine = await engine.restartEngine();
    await engine.sendEdits(createAddition('third'));
  });

  it('reports the value', () => {
    expect(engine.status.unreadableEditCount).toBe(1);
  });

  it('sends the other edits', () => {
    expect(engine.listSentTargetIds()).toEqual([['first', 'third']]);
  });

  it('leaves the value in storage', () => {
    expect(engine.storage.items.get('queue/maya/2')).toBe(text);
  });

  it('removes the value on discardUnreadableEdits', async () => {
    engine.discardUnreadableEdits();
    await advanceTime();

    expect((await engine.restartEngine()).status.unreadableEditCount).toBe(0);
  });
});
