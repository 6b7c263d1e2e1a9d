import { TASK_DEFAULTS } from '@focus-buddy-do/functions/domain/tasks';
import { getSearchSnippet, searchTasks, startSearchIndexing } from './searchTasks';

function createTask(title, fields) {
  return { ...TASK_DEFAULTS, title, ...fields };
}

const tripTask = createTask('Book the Café', {
  notes: 'Ask for the terrace\nZoë pays the deposit (50%)',
  steps: { first: { title: 'Confirm numbers', done: false, sortIndex: 0 } },
});

describe('searchTasks', () => {
  it.each(['CAFE', 'café', 'zoe', 'confirm', 'numbers  book terr', '(50%)'])(
    'finds a task by "%s"',
    (query) => {
      expect(searchTasks([createTask('Laundry'), tripTask], query).open).toEqual([tripTask]);
    },
  );

  it.each(['book flights', '.*', '', '  '])('finds nothing for "%s"', (query) => {
    expect(searchTasks([tripTask], query)).toEqual({ open: [], done: [] });
  });

  it('orders title matches before other matches', () => {
    const tasks = [createTask('Note', { notes: 'essay' }), createTask('Essay')];

    expect(searchTasks(tasks, 'essay').open.map((task) => task.title)).toEqual(['Essay', 'Note']);
  });

  it('separates done tasks', () => {
    const task = createTask('Essay', { done: true });

    expect(searchTasks([task], 'essay')).toEqual({ open: [], done: [task] });
  });

  it('keeps a completed task among the open ones while its position is held', () => {
    const task = createTask('Essay', { done: true, isPositionHeld: true });

    expect(searchTasks([task], 'essay')).toEqual({ open: [task], done: [] });
  });

  it('searches the new text of an edited task', () => {
    searchTasks([tripTask], 'cafe');

    expect(searchTasks([{ ...tripTask, title: 'Book the pub' }], 'cafe').open).toEqual([]);
  });
});

describe('startSearchIndexing', () => {
  const readTitle = jest.fn(() => 'Essay');
  const createObservedTasks = (length) =>
    Array.from({ length }, () => Object.defineProperty(createTask(), 'title', { get: readTitle }));

  beforeEach(() => {
    jest.useFakeTimers();
    readTitle.mockClear();
  });
  afterEach(() => jest.useRealTimers());

  it('leaves no text for the first query to normalize', () => {
    const tasks = createObservedTasks(1200);
    startSearchIndexing(tasks);
    jest.runAllTimers();
    readTitle.mockClear();

    searchTasks(tasks, 'e');

    expect(readTitle).not.toHaveBeenCalled();
  });

  it('can be stopped after one slice', () => {
    const stopIndexing = startSearchIndexing(createObservedTasks(1200));
    jest.runOnlyPendingTimers();

    stopIndexing();
    jest.runAllTimers();

    expect(readTitle).toHaveBeenCalledTimes(500);
  });
});

describe('getSearchSnippet', () => {
  it.each([
    ['cafe', null],
    ['cafe zoe', 'Zoë pays the deposit (50%)'],
    ['numbers', 'Confirm numbers'],
  ])('returns for "%s" the snippet %s', (query, expectedSnippet) => {
    expect(getSearchSnippet(tripTask, query)).toBe(expectedSnippet);
  });

  it('starts near a match that follows decomposed accents', () => {
    const task = createTask('Notes', { notes: `${'e\u0301'.repeat(100)} before target` });

    expect(getSearchSnippet(task, 'target')).toBe('…before target');
  });

  it('truncates a long line', () => {
    const task = createTask('Notes', { notes: `target ${'📚'.repeat(100)}` });

    expect(getSearchSnippet(task, 'target')).toBe(`target ${'📚'.repeat(73)}…`);
  });
});
