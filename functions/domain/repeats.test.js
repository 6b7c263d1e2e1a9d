import { createNextOccurrence, getNextDueDate, needsNextOccurrence } from './repeats.js';
import { createTaskDocument } from './tasks.js';

it.each([
  ['daily', '2027-01-01', '2027-01-20', '2027-01-21'],
  ['weekdays', '2027-01-11', '2027-01-14', '2027-01-15'],
  ['weekdays', '2027-01-11', '2027-01-15', '2027-01-18'],
  ['weekly', '2027-01-11', '2027-01-27', '2027-02-01'],
  ['monthly', '2027-01-31', '2027-01-31', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-02-28', '2027-03-31'],
  ['monthly', '2027-01-31', '2027-03-31', '2027-04-30'],
  ['yearly', '2028-02-29', '2028-02-29', '2029-02-28'],
  ['yearly', '2028-02-29', '2031-02-28', '2032-02-29'],
  ['daily', '9999-12-31', '9999-12-31', '9999-12-31'],
])(
  'a %s series from %s continues after %s on %s',
  (repeatRule, anchorDate, afterDate, expected) => {
    expect(getNextDueDate({ repeatRule, anchorDate, afterDate })).toBe(expected);
  },
);

it.each([
  [{ repeatRule: 'daily', nextOccurrenceId: null }, true],
  [{ repeatRule: 'daily', nextOccurrenceId: 'next' }, false],
  [{ repeatRule: null, nextOccurrenceId: null }, false],
])('needsNextOccurrence(%j) is %s', (task, expected) => {
  expect(needsNextOccurrence(task)).toBe(expected);
});

describe('createNextOccurrence', () => {
  function createSuccessor(fields) {
    const task = createTaskDocument({
      id: 'task',
      fields: { repeatRule: 'weekly', done: true, ...fields },
      createdBy: 'alice',
      memberIds: ['alice'],
      createdAt: 0,
    });
    return createNextOccurrence(task, { completionDate: '2027-01-12', createdAt: 1 });
  }

  it('counts from the completion date without a due date', () => {
    expect(createSuccessor({}).dueDate).toBe('2027-01-19');
  });

  it('follows the due date of a task completed early', () => {
    expect(createSuccessor({ dueDate: '2027-01-15' }).dueDate).toBe('2027-01-22');
  });

  it('copies the details', () => {
    const details = { notes: 'Room 4', important: true, estimateMin: 30, reminderTime: '17:00' };

    expect(createSuccessor(details)).toMatchObject(details);
  });

  it('reopens the steps', () => {
    const steps = { first: { title: 'Outline', done: true } };

    expect(createSuccessor({ steps }).steps.first.done).toBe(false);
  });
});
