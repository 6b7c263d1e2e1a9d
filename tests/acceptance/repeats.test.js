import { fireEvent } from '@testing-library/react-native';
import { startAppInList } from '../support/listScenario';
import { findTask, waitForTaskRows } from '../support/screenQueries';
import { waitForServerTasks } from '../support/serverQueries';
import { TOMORROW } from '../support/testDates';
import { enterText, openTask, pressButton, pressControl, toggleTask } from '../support/userActions';

const DAILY_TASK = { title: 'Flashcards', dueDate: '2020-01-31', repeatRule: 'daily' };

async function setTaskDone(title, isDone) {
  fireEvent.press(await findTask(title, { checked: !isDone }));
}

it('returns to the 31st after February', async () => {
  await startAppInList({ title: 'Rent', dueDate: '2041-01-31' });
  await openTask('Rent');
  await pressButton('Repeat, Never');
  await pressControl('radio', 'Monthly');
  await pressButton('Save');

  await setTaskDone('Rent', true);
  await waitForTaskRows(['Rent, 28 Feb 2041, Monthly', 'Rent']);
  await setTaskDone('Rent', true);

  await waitForTaskRows(['Rent, 31 Mar 2041, Monthly', 'Rent', 'Rent']);
});

it('shows one next occurrence offline, however many were missed', async () => {
  const { device } = await startAppInList(DAILY_TASK);
  await waitForTaskRows(['Flashcards, 31 Jan 2020, Daily']);
  device.setOnline(false);

  await toggleTask('Flashcards');

  await waitForTaskRows([
    'Flashcards, Tomorrow, Daily, Pending',
    'Flashcards, Pending · Blocks arrive after sync',
  ]);
});

it('creates one next occurrence when a reopened task is completed again', async () => {
  const { user } = await startAppInList(DAILY_TASK);
  await setTaskDone('Flashcards', true);
  await openTask('Flashcards, Tomorrow');
  await enterText('Title', 'Next flashcards');
  await pressButton('Save');

  await setTaskDone('Flashcards', false);
  await setTaskDone('Flashcards', true);

  await waitForTaskRows(['Next flashcards, Tomorrow, Daily', 'Flashcards']);
  await waitForServerTasks(user, [{ done: true }, { done: false, dueDate: TOMORROW }]);
});
