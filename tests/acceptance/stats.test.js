import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  formatCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';
import { fireEvent, screen } from '@testing-library/react-native';
import { writeDocument } from '../support/adminDatabase.mjs';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { addTask, openList, openTab, pressButton, toggleTask } from '../support/userActions';

const today = formatCalendarDate(new Date());
let user;
let listId;

beforeEach(async () => {
  user = await createTestUser();
  listId = (await user.createList('Biology')).id;
});

async function completeNewTask(fields) {
  const task = await user.createTask({ listId, title: 'Read ch. 3', ...fields });
  await user.applyMutation('updateTask', task.id, { done: true });
}

async function openStats() {
  const device = await startSignedInApp(user);
  await openTab('Stats');
  return device;
}

it('shows the figures of a completed important task', async () => {
  await startSignedInApp(user);
  await openList('Biology');
  await addTask('Read ch. 3');
  await pressButton('Star Read ch. 3');
  await toggleTask('Read ch. 3');
  await pressButton('Back');

  await openTab('Stats');

  expect(await screen.findByLabelText('Total Blocks earned: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current balance: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
});

it('leads a new account to its tasks', async () => {
  await openStats();

  await pressButton('Pick a task');

  expect(await screen.findByRole('heading', { name: 'To-Do' })).toBeOnTheScreen();
});

it('shows a completion rate of 40% for 2 done of 5 due', async () => {
  await completeNewTask({ dueDate: today });
  await completeNewTask({ dueDate: today });
  for (const title of ['A', 'B', 'C']) await user.createTask({ listId, title, dueDate: today });

  await openStats();

  expect(await screen.findByLabelText('Completion rate: 40%, Last 30 days')).toBeOnTheScreen();
});

it("gives a screen reader an earlier day's figures", async () => {
  const date = addCalendarDays(today, -1);
  await writeDocument(`users/${user.userId}/dailyStats/${date}`, {
    date,
    doneCount: 1,
    dueCount: 0,
    dailyGoal: 4,
  });
  await completeNewTask();
  await openStats();
  const chart = await screen.findByLabelText('Completion rate by day');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: /1 of 4 done · 25%$/ });
});

it('shows the last known figures after an offline restart', async () => {
  await completeNewTask();
  const device = await openStats();
  await screen.findByLabelText('Done today: 1');

  device.setOnline(false);
  await device.restartApp();
  await openTab('Stats');

  expect(await screen.findByLabelText('Done today: 1')).toBeOnTheScreen();
});

describe('Blocks history', () => {
  it('lists a reward with its task', async () => {
    await completeNewTask({ important: true });
    await openStats();

    await pressButton('Blocks history');

    expect(await screen.findByLabelText('Read ch. 3, Task done, +2')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await openStats();

    await pressButton('Blocks history');

    expect(await screen.findByText('No Blocks yet')).toBeOnTheScreen();
  });

  it('pages through entries that share a timestamp', async () => {
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    await Promise.all(
      ids.map((id) => writeDocument(`blockLedger/${id}`, { userId: user.userId, createdAt: 1 })),
    );
    const { backend } = (await startSignedInApp(user)).services;
    const query = {
      path: 'blockLedger',
      where: [['userId', '==', user.userId]],
      orderBy: ['createdAt', 'desc'],
      limit: 2,
    };
    const firstPage = await backend.fetchDocuments(query);

    const secondPage = await backend.fetchDocuments({ ...query, after: firstPage.at(-1) });

    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(ids.sort());
  });
});
