// The fixture represents installed apps. Never edit it: a new format needs a migration instead.
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { openTestEngine } from '../../tests/support/testEngine';
import valuesByKey from './fixtures/formatVersion1.json';

describe('storage in format version 1', () => {
  let engine;

  beforeEach(async () => {
    const items = Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
    engine = await openTestEngine(createMemoryStorage(items));
  });

  it.each([
    ['users', 'maya', { blocksBalance: 7 }],
    ['lists', 'list', { name: 'Biology' }],
    ['tasks', 'task', { title: 'Read ch. 3 📚', notes: '', done: true, isPending: true }],
    ['tasks', 'new', { title: 'Buy index cards' }],
    ['tasks', 'next', { dueDate: '2027-01-13' }],
  ])('displays %s/%s', (collection, id, expectedFields) => {
    expect(engine.getDocument(collection, id)).toMatchObject(expectedFields);
  });

  it('restores the refused edit', () => {
    expect(engine.status.rejectedEdits).toMatchObject([{ errorCode: 'sharedListFull' }]);
  });

  it('restores the cursors', () => {
    expect(engine.status.loadedCollections).toEqual(['users', 'lists', 'tasks']);
  });

  it('restores the clock offset', () => {
    expect(engine.getServerTime()).toBe(Date.parse('2027-01-12T12:00:05Z'));
  });

  it('sends the queued edit unchanged', async () => {
    await engine.sendEdits();

    expect(engine.backend.batches).toEqual([[valuesByKey['queue/maya/10'].data.mutation]]);
  });
});
