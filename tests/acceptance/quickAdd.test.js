import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { startAppInList } from '../support/listScenario';
import { findButton } from '../support/screenQueries';
import { waitForServerTasks } from '../support/serverQueries';
import { TODAY, TOMORROW } from '../support/testDates';
import { addTask, enterText, pressButton } from '../support/userActions';

let user;

beforeEach(async () => {
  ({ user } = await startAppInList());
});

it('adds a task due tomorrow with two taps and the typing', async () => {
  fireEvent(await screen.findByLabelText('Add a task'), 'focus');
  await enterText('Add a task', 'Essay tomorrow');
  await pressButton('Add task');

  await waitForServerTasks(user, [{ title: 'Essay', dueDate: TOMORROW }]);
});

it('announces an added task to the screen reader', async () => {
  await addTask('Lab report tomorrow');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added Lab report');
});

it('saves each part that it shows as a chip', async () => {
  await enterText('Add a task', 'Mock exam 2040-03-09 90m !');
  await findButton('Remove Fri 9 Mar 2040');
  await findButton('Remove 90 min');
  await findButton('Remove Important');

  await pressButton('Add task');

  await waitForServerTasks(user, [
    { title: 'Mock exam', dueDate: '2040-03-09', estimateMin: 90, important: true },
  ]);
});

it("returns a removed chip's words to the title", async () => {
  await enterText('Add a task', 'Mock exam friday 90m !');

  await pressButton(/^Remove Fri /);
  await pressButton('Add task');

  await waitForServerTasks(user, [
    { title: 'Mock exam friday', dueDate: null, estimateMin: 90, important: true },
  ]);
});

it('sets a repeat with a reminder time', async () => {
  await addTask('Flashcards every day 5pm');

  await waitForServerTasks(user, [
    { title: 'Flashcards', dueDate: TODAY, repeatRule: 'daily', reminderTime: '17:00' },
  ]);
});

it('shows no chip for text that only resembles a date', async () => {
  await enterText('Add a task', 'Email May');
  await screen.findByDisplayValue('Email May');

  expect(screen.queryByRole('button', { name: /^Remove / })).toBeNull();
});
