import { fireEvent, screen } from '@testing-library/react-native';
import { writeDocument } from '../support/adminDatabase.mjs';
import { findHeading } from '../support/screenQueries';
import { TODAY, YESTERDAY } from '../support/testDates';
import { startAppOnTab, startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { addTask, openList, openTab, pressButton, toggleTask } from '../support/userActions';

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
  await startAppOnTab(user, 'Stats');

  await pressButton('Pick a task');

  expect(await findHeading('To-Do')).toBeOnTheScreen();
});

it('shows a completion rate of 40% for 2 done of 5 due', async () => {
  await completeNewTask({ dueDate: TODAY });
  await completeNewTask({ dueDate: TODAY });
  for (const title of ['A', 'B', 'C']) await user.createTask({ listId, title, dueDate: TODAY });

  await startAppOnTab(user, 'Stats');

  expect(await screen.findByLabelText('Completion rate: 40%, Last 30 days')).toBeOnTheScreen();
});

it("gives a screen reader an earlier day's figures", async () => {
  await writeDocument(`users/${user.userId}/dailyStats/${YESTERDAY}`, {
    date: YESTERDAY,
    doneCount: 1,
    dueCount: 0,
    dailyGoal: 4,
  });
  await completeNewTask();
  await startAppOnTab(user, 'Stats');
  const chart = await screen.findByLabelText('Completion rate by day');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: /1 of 4 done · 25%$/ });
});

it('shows the last known figures after an offline restart', async () => {
  await completeNewTask();
  const device = await startAppOnTab(user, 'Stats');
  await screen.findByLabelText('Done today: 1');

  device.setOnline(false);
  await device.restartApp();
  await openTab('Stats');

  expect(await screen.findByLabelText('Done today: 1')).toBeOnTheScreen();
});
