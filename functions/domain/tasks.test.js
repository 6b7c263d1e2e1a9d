import {
  applyTaskChanges,
  createTaskDocument,
  listSteps,
  newTaskSchema,
  taskChangesSchema,
} from './tasks.js';

function createTask(fields) {
  return createTaskDocument({
    id: 'task',
    fields,
    createdBy: 'alice',
    memberIds: [],
    createdAt: 100,
  });
}

function changeTask(task, fields, updatedAt = 200) {
  return applyTaskChanges(task, { fields, userId: 'bob', updatedAt });
}

describe('taskChangesSchema', () => {
  const stepRemovals = Array.from({ length: 41 }, (_, index) => [`step${index}`, null]);

  it.each([
    ['a title of 119 letters plus an emoji', { title: `${'a'.repeat(119)}📚` }],
    ['notes of 1,000 characters', { notes: 'a'.repeat(1000) }],
    ['an estimate of 600', { estimateMin: 600 }],
    ['cleared fields', { dueDate: null, reminderTime: null, estimateMin: null, repeatRule: null }],
    ['40 step changes', { steps: Object.fromEntries(stepRemovals.slice(1)) }],
  ])('accepts %s', (_, fields) => {
    expect(taskChangesSchema.isValidSync(fields, { strict: true })).toBe(true);
  });

  it.each([
    ['a title of 121 characters', { title: 'a'.repeat(121) }],
    ['notes of 1,001 characters', { notes: 'a'.repeat(1001) }],
    ['an estimate of 0', { estimateMin: 0 }],
    ['an estimate of 601', { estimateMin: 601 }],
    ['a nonexistent date', { dueDate: '2027-02-30' }],
    ['a nonexistent time', { reminderTime: '24:00' }],
    ['an unknown repeat rule', { repeatRule: 'hourly' }],
    ['steps as an array', { steps: [{ title: 'Outline' }] }],
    ['an invalid step id', { steps: { 'a.b': { title: 'Outline' } } }],
    [
      'a step id that shadows an Object method',
      { steps: { hasOwnProperty: { title: 'Outline' } } },
    ],
    ['an unknown step field', { steps: { first: { rewarded: true } } }],
    ['41 step changes', { steps: Object.fromEntries(stepRemovals) }],
  ])('rejects %s', (_, fields) => {
    expect(taskChangesSchema.isValidSync(fields, { strict: true })).toBe(false);
  });
});

it.each([[{ title: 'Quiz' }], [{ listId: '0b9f4c1e-7a52-4d38-8c06-5e1f2a3b4c5d' }]])(
  'newTaskSchema rejects the incomplete fields %j',
  (fields) => {
    expect(newTaskSchema.isValidSync(fields)).toBe(false);
  },
);

it('marks a task created as done as rewarded with no amount', () => {
  expect(createTask({ done: true })).toMatchObject({ rewarded: true, rewardAmount: 0 });
});

describe('applyTaskChanges', () => {
  it('records the completion', () => {
    expect(changeTask(createTask({}), { done: true })).toMatchObject({
      doneBy: 'bob',
      doneAt: 200,
    });
  });

  it('keeps the first completion', () => {
    expect(changeTask(createTask({ done: true }), { done: true }).doneBy).toBe('alice');
  });

  it('clears the completion on reopening', () => {
    const task = createTask({ done: true });

    expect(changeTask(task, { done: false })).toMatchObject({ doneBy: null, doneAt: null });
  });

  it('never lowers updatedAt', () => {
    expect(changeTask(createTask({}), { title: 'Quiz' }, 50).updatedAt).toBe(100);
  });

  it.each([
    [{ title: 'Rent' }, '2027-01-31'],
    [{ dueDate: '2027-03-01' }, null],
    [{ repeatRule: 'weekly' }, null],
    [{ dueDate: '2027-03-01', repeatAnchorDate: '2026-12-31' }, '2026-12-31'],
    [{ repeatAnchorDate: '2026-12-31' }, '2027-01-31'],
  ])('with %j leaves repeatAnchorDate %j', (fields, expected) => {
    const task = { ...createTask({ repeatRule: 'monthly' }), repeatAnchorDate: '2027-01-31' };

    expect(changeTask(task, fields).repeatAnchorDate).toBe(expected);
  });
});

describe('steps', () => {
  const steps = { first: { title: 'Outline', done: false, sortIndex: 3 } };

  function changeSteps(stepChanges) {
    return changeTask(createTask({ steps }), { steps: stepChanges }).steps;
  }

  it('keep the fields that a change omits', () => {
    expect(changeSteps({ first: { done: true } })).toEqual({
      first: { title: 'Outline', done: true, sortIndex: 3 },
    });
  });

  it('are removed by null', () => {
    expect(changeSteps({ first: null })).toEqual({});
  });

  it('are not created without a title', () => {
    expect(Object.keys(changeSteps({ second: { done: true } }))).toEqual(['first']);
  });

  it('are listed by sortIndex with id as the tiebreaker', () => {
    const unorderedSteps = { c: { sortIndex: 1 }, b: { sortIndex: 1 }, d: { sortIndex: 0 } };

    expect(listSteps(unorderedSteps).map(({ id }) => id)).toEqual(['d', 'b', 'c']);
  });
});
