import { array, assert, boolean, constantFrom, nat, property, record } from 'fast-check';
import { EMPTY_TASK_INDEX, updateTaskIndex } from './taskIndex';

function createTask(id, fields) {
  return {
    id,
    listId: 'home',
    important: false,
    dueDate: null,
    done: false,
    createdAt: 0,
    ...fields,
  };
}

const createIndex = (tasks) => updateTaskIndex(EMPTY_TASK_INDEX, { removed: [], added: tasks });
const getIds = (tasks) => tasks.map(({ id }) => id);

it('keeps a held task among the open ones', () => {
  const index = createIndex([createTask('a', { done: true, isPositionHeld: true })]);

  expect(getIds(index.tasksByListId.home.open)).toEqual(['a']);
});

it('orders the open dated tasks of all lists by due date', () => {
  const index = createIndex([
    createTask('later', { dueDate: '2027-02-01', important: true }),
    createTask('sooner', { dueDate: '2027-01-01', listId: 'work' }),
    createTask('done', { dueDate: '2027-01-01', done: true }),
    createTask('undated'),
  ]);

  expect(getIds(index.datedTasks)).toEqual(['sooner', 'later']);
});

it("keeps the identity of another list's tasks", () => {
  const index = createIndex([createTask('a')]);

  const newIndex = updateTaskIndex(index, {
    removed: [],
    added: [createTask('b', { listId: 'work' })],
  });

  expect(newIndex.tasksByListId.home).toBe(index.tasksByListId.home);
});

it('gives the same index for single edits as for one bulk load', () => {
  const edit = record({
    index: nat(299),
    important: boolean(),
    done: boolean(),
    dueDate: constantFrom(null, '2027-01-01', '2027-01-02'),
  });

  assert(
    property(array(edit, { maxLength: 40 }), (edits) => {
      const tasks = Array.from({ length: 300 }, (_, index) => createTask(`task-${index}`));
      let taskIndex = createIndex(tasks);
      for (const { index, ...fields } of edits) {
        const previousTask = tasks[index];
        tasks[index] = { ...previousTask, ...fields };
        taskIndex = updateTaskIndex(taskIndex, { removed: [previousTask], added: [tasks[index]] });
      }

      expect(taskIndex).toEqual(createIndex(tasks));
    }),
    { seed: 1, numRuns: 30 },
  );
});
