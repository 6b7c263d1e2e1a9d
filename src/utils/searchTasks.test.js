import { TASK_DEFAULTS } from '@focus-buddy-do/functions/domain/tasks';
import { getSearchSnippet, searchTasks } from './searchTasks';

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
      expect(searchTasks([createTask('Laundry'), tripTask], query)).toEqual([tripTask]);
    },
  );

  it.each(['book flights', '.*', '', '  '])('finds nothing for "%s"', (query) => {
    expect(searchTasks([tripTask], query)).toEqual([]);
  });

  it('orders by open before done, then title before details', () => {
    const tasks = [
      createTask('Done note', { done: true, notes: 'essay' }),
      createTask('Done essay', { done: true }),
      createTask('Open note', { notes: 'essay' }),
      createTask('Open essay'),
    ];

    expect(searchTasks(tasks, 'essay').map((task) => task.title)).toEqual([
      'Open essay',
      'Open note',
      'Done essay',
      'Done note',
    ]);
  });

  it('searches the new text of an edited task', () => {
    searchTasks([tripTask], 'cafe');

    expect(searchTasks([{ ...tripTask, title: 'Book the pub' }], 'cafe')).toEqual([]);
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
