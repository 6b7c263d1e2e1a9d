import { Buffer } from 'node:buffer';
import { createListDocument } from '@focus-buddy-do/functions/domain/lists';
import { createTaskDocument, newTaskSchema } from '@focus-buddy-do/functions/domain/tasks';
import { createExport } from './createExport';
import { parseImportFile } from './parseImport';

const USER_ID = 'user-sam';
const LIST_ID = '00000000-0000-4000-8000-000000000001';
const LISTS = [
  createListDocument({ id: 'empty', ownerId: USER_ID, name: 'Someday', createdAt: 2 }),
  createListDocument({ id: LIST_ID, ownerId: USER_ID, name: 'School 📚', createdAt: 1 }),
];
const EXAM_FIELDS = {
  title: 'Mock exam friday !',
  notes: 'Room "4"\n\nCaf\uFFFD',
  dueDate: '2027-01-31',
  reminderTime: '08:30',
  important: true,
  estimateMin: 90,
  repeatRule: 'monthly',
  done: true,
  steps: {
    'step-2': { title: 'Geometry', sortIndex: 1 },
    'step-1': { title: 'Algebra', sortIndex: 0, done: true },
  },
};

function createTask(fields, createdAt) {
  return createTaskDocument({
    id: `task-${createdAt}`,
    fields: { listId: LIST_ID, ...fields },
    createdBy: USER_ID,
    memberIds: [USER_ID],
    createdAt,
  });
}

function exportTasks(tasks) {
  return createExport({ lists: LISTS, tasks, exportedAt: Date.UTC(2027, 0, 13) })[0].text;
}

function importJson(text) {
  return parseImportFile({ fileName: 'export.json', text, referenceDate: '2027-01-13' });
}

function createJson(tasks) {
  return JSON.stringify({
    format: 'focus-buddy-do',
    version: 1,
    lists: [{ name: 'School', tasks }],
  });
}

describe('createExport', () => {
  it('states its version', () => {
    expect(JSON.parse(exportTasks([]))).toMatchObject({
      format: 'focus-buddy-do',
      version: 1,
      exportedAt: '2027-01-13T00:00:00.000Z',
    });
  });

  it('contains no user id', () => {
    expect(exportTasks([createTask(EXAM_FIELDS, 1)])).not.toContain(USER_ID);
  });

  it('omits a deleted task', () => {
    expect(exportTasks([{ ...createTask({ title: 'Essay' }, 1), deletedAt: 2 }])).not.toContain(
      'Essay',
    );
  });
});

describe('an export above an import limit', () => {
  function exportIdenticalTasks(length, fields) {
    const tasks = Array.from({ length }, (_, index) => createTask(fields, index));
    return createExport({ lists: LISTS, tasks, exportedAt: 0 });
  }

  it('continues a list in a second file after 10,000 tasks', () => {
    const files = exportIdenticalTasks(10_001, { title: 'Essay' });

    const listsByFile = files.map(({ text }) =>
      importJson(text).lists.map(({ tasks, ...list }) => ({ ...list, taskCount: tasks.length })),
    );

    expect(listsByFile).toEqual([
      [{ name: 'School 📚', splitId: LIST_ID, taskCount: 10_000 }],
      [
        { name: 'School 📚', splitId: LIST_ID, taskCount: 1 },
        { name: 'Someday', taskCount: 0 },
      ],
    ]);
  });

  it('keeps each file within 10 MB of UTF-8', () => {
    const files = exportIdenticalTasks(3600, { title: 'Essay', notes: '語'.repeat(1000) });

    expect(files.map(({ text }) => Buffer.byteLength(text) <= 10_485_760)).toEqual([true, true]);
  });

  it('starts a second file after 1,000 lists', () => {
    const lists = Array.from({ length: 1001 }, (_, index) => ({ ...LISTS[0], id: `${index}` }));

    const files = createExport({ lists, tasks: [], exportedAt: 0 });

    expect(files.map(({ text }) => importJson(text).lists.length)).toEqual([1000, 1]);
  });
});

describe('importing an export', () => {
  it('restores every list with its tasks in creation order', () => {
    const text = exportTasks([createTask({ title: 'Essay' }, 2), createTask(EXAM_FIELDS, 1)]);

    expect(importJson(text)).toEqual({
      lists: [
        { name: 'School 📚', tasks: [EXAM_FIELDS, { title: 'Essay' }] },
        { name: 'Someday', tasks: [] },
      ],
      warnings: [],
    });
  });

  it('gives fields that satisfy newTaskSchema', () => {
    const [fields] = importJson(exportTasks([createTask(EXAM_FIELDS, 1)])).lists[0].tasks;

    expect(newTaskSchema.isValidSync({ ...fields, listId: LIST_ID }, { strict: true })).toBe(true);
  });

  it.each([
    [{ dueDate: '2027-02-30' }, 'dueDate: "2027-02-30"'],
    [{ steps: [null] }, 'steps: [null]'],
    [{ rewardAmount: 99 }, 'rewardAmount: 99'],
  ])('moves the invalid field %j to the notes', (fields, notes) => {
    const { lists } = importJson(createJson([{ title: 'Essay', ...fields }]));

    expect(lists[0].tasks).toEqual([{ title: 'Essay', notes }]);
  });

  it.each([
    ['from a newer version', '{"format":"focus-buddy-do","version":2}'],
    ["isn't a Focus Buddy Do export", '{"items":[]}'],
    ["isn't valid JSON", '{"format":"focus-buddy-do","vers'],
    ['task 2 of “School” has no title', createJson([{ title: 'Essay' }, null])],
    ['up to 10,000 tasks', createJson(Array(10_001).fill({ title: 'Essay' }))],
  ])('refuses with a message containing "%s"', (message, text) => {
    expect(() => importJson(text)).toThrow(message);
  });
});
