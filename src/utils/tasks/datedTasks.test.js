import {
  countTasksDueBy,
  groupUpcomingTasks,
  selectCompletedDueTasks,
  selectDueTasks,
} from './datedTasks';

const today = '2027-01-12';
const datedTasks = ['2026-12-31', today, '2027-01-13', '2027-01-13', '2027-02-01'].map(
  (dueDate) => ({ dueDate }),
);

it('counts the tasks due on or before a date', () => {
  expect(countTasksDueBy(datedTasks, today)).toBe(2);
});

it('separates overdue tasks from those due today', () => {
  expect(selectDueTasks(datedTasks, today)).toEqual({
    overdueTasks: [{ dueDate: '2026-12-31' }],
    todayTasks: [{ dueDate: '2027-01-12' }],
  });
});

it('groups the tasks after today by date', () => {
  expect(groupUpcomingTasks(datedTasks, today)).toEqual([
    { dueDate: '2027-01-13', tasks: [{ dueDate: '2027-01-13' }, { dueDate: '2027-01-13' }] },
    { dueDate: '2027-02-01', tasks: [{ dueDate: '2027-02-01' }] },
  ]);
});

describe('selectCompletedDueTasks', () => {
  const aucklandMidnight = Date.parse('2027-01-11T11:00Z');
  const task = { dueDate: today, createdAt: 0, doneAt: aucklandMidnight };
  const selectTasks = (done) =>
    selectCompletedDueTasks({ list: { done } }, { today, timezone: 'Pacific/Auckland' });

  it('includes a task completed at midnight in the profile timezone', () => {
    expect(selectTasks([task])).toEqual([task]);
  });

  it.each([
    ['completed yesterday', { doneAt: aucklandMidnight - 1 }],
    ['due tomorrow', { dueDate: '2027-01-13' }],
    ['without a due date', { dueDate: null }],
    ['imported as done', { createdAt: aucklandMidnight }],
  ])('omits a task %s', (description, fields) => {
    expect(selectTasks([{ ...task, ...fields }])).toEqual([]);
  });
});
