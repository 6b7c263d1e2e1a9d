import { createTaskReminders } from './taskReminders';

const NOW_MS = Date.parse('2027-01-12T10:00:30');

function createTask(id, dueDate, fields) {
  return { id, title: id, listId: 'home', dueDate, reminderTime: null, done: false, ...fields };
}

function createReminders(datedTasks) {
  const lists = { home: { name: 'Home' } };
  return createTaskReminders({ datedTasks, lists, userId: 'maya', nowMs: NOW_MS });
}

const listTitles = (datedTasks) => createReminders(datedTasks).map(({ title }) => title);

function createTasks(length, dueDate) {
  return Array.from({ length }, (_, index) => createTask(`Task ${index + 1}`, dueDate));
}

it('reminds at 09:00 on the due date by default', () => {
  expect(createReminders([createTask('rent', '2027-01-15', { title: 'Pay rent' })])).toEqual([
    {
      id: 'task/rent',
      channelId: 'reminders',
      title: 'Pay rent',
      body: 'Due today · Home',
      userId: 'maya',
      route: { name: 'TaskEdit', params: { taskId: 'rent' } },
      triggerAt: Date.parse('2027-01-15T09:00'),
    },
  ]);
});

it('reminds at a chosen time later today', () => {
  const [reminder] = createReminders([createTask('call', '2027-01-12', { reminderTime: '10:01' })]);

  expect(reminder.triggerAt).toBe(Date.parse('2027-01-12T10:01'));
});

it.each([
  ['an overdue task', createTask('a', '2027-01-11', { reminderTime: '23:00' })],
  ['a time earlier today', createTask('a', '2027-01-12')],
  ['the current minute', createTask('a', '2027-01-12', { reminderTime: '10:00' })],
  ['a completed task that is still in its row', createTask('a', '2027-01-15', { done: true })],
])('omits %s', (description, task) => {
  expect(createReminders([task])).toEqual([]);
});

it('keeps the earliest 60 of 10,000 tasks on one date', () => {
  const earlyTask = createTask('Early', '2027-01-13', { reminderTime: '06:00' });

  const titles = listTitles([...createTasks(9999, '2027-01-13'), earlyTask]);

  expect([titles.length, titles[0], titles.at(-1)]).toEqual([60, 'Early', 'Task 59']);
});

it('gives no slot to a reminder that has passed', () => {
  const tasks = [...createTasks(60, '2027-01-12'), createTask('Tomorrow', '2027-01-13')];

  expect(listTitles(tasks)).toEqual(['Tomorrow']);
});
