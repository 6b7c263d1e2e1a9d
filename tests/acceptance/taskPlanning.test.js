import {
  addCalendarDays,
  formatCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';
import { fireEvent, screen } from '@testing-library/react-native';
import { expectServerTasks, expectTaskRows } from '../support/taskQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import {
  addTask,
  enterText,
  openList,
  openTask,
  pressButton,
  pressControl,
  toggleTask,
} from '../support/userActions';

const today = formatCalendarDate(new Date());
const tomorrow = addCalendarDays(today, 1);
let user;

/** Opens a new user's list, which holds one task if `taskFields` are given. */
async function openNewList(taskFields) {
  user = await createTestUser();
  const { id: listId } = await user.createList('Biology');
  if (taskFields) await user.createTask({ listId, ...taskFields });
  const device = await startSignedInApp(user);
  await openList('Biology');
  return device;
}

async function setTaskDone(name, isDone) {
  fireEvent.press(await screen.findByRole('checkbox', { name, checked: !isDone }));
}

describe('quick add', () => {
  beforeEach(() => openNewList());

  it('adds a task due tomorrow with two taps and the typing', async () => {
    fireEvent(await screen.findByLabelText('Add a task'), 'focus');
    await enterText('Add a task', 'Essay tomorrow');
    await pressButton('Add task');

    await expectServerTasks(user, [{ title: 'Essay', dueDate: tomorrow }]);
  });

  it('saves each part that it shows as a chip', async () => {
    await enterText('Add a task', 'Mock exam 2040-03-09 90m !');
    await screen.findByRole('button', { name: 'Remove Fri 9 Mar 2040' });
    await screen.findByRole('button', { name: 'Remove 90 min' });
    await screen.findByRole('button', { name: 'Remove Important' });

    await pressButton('Add task');

    await expectServerTasks(user, [
      { title: 'Mock exam', dueDate: '2040-03-09', estimateMin: 90, important: true },
    ]);
  });

  it("returns a removed chip's words to the title", async () => {
    await enterText('Add a task', 'Mock exam friday 90m !');

    await pressButton(/^Remove Fri /);
    await pressButton('Add task');

    await expectServerTasks(user, [
      { title: 'Mock exam friday', dueDate: null, estimateMin: 90, important: true },
    ]);
  });

  it('sets a repeat with a reminder time', async () => {
    await addTask('Flashcards every day 5pm');

    await expectServerTasks(user, [
      { title: 'Flashcards', dueDate: today, repeatRule: 'daily', reminderTime: '17:00' },
    ]);
  });

  it('shows no chip for text that only resembles a date', async () => {
    for (const title of [
      'Read ch. 3',
      'Read 3rd chapter',
      'Do 1/2 of worksheet',
      'SAT practice',
      'Email May',
      'Check monitor',
    ]) {
      await enterText('Add a task', title);
      await screen.findByDisplayValue(title);

      expect(screen.queryByRole('button', { name: /^Remove / })).toBeNull();
    }
  });
});

describe('repeats', () => {
  const dailyTask = { title: 'Flashcards', dueDate: '2020-01-31', repeatRule: 'daily' };

  it('returns to the 31st after February', async () => {
    await openNewList({ title: 'Rent', dueDate: '2041-01-31' });
    await openTask('Rent');
    await pressButton('Repeat, Never');
    await pressControl('radio', 'Monthly');
    await pressButton('Save');

    await setTaskDone('Rent', true);
    await expectTaskRows(['Rent, 28 Feb 2041, Monthly', 'Rent']);
    await setTaskDone('Rent', true);

    await expectTaskRows(['Rent, 31 Mar 2041, Monthly', 'Rent', 'Rent']);
  });

  it('shows one next occurrence offline, however many were missed', async () => {
    const device = await openNewList(dailyTask);
    await expectTaskRows(['Flashcards, 31 Jan 2020, Daily']);
    device.setOnline(false);

    await toggleTask('Flashcards');

    await expectTaskRows([
      'Flashcards, Tomorrow, Daily, Pending',
      'Flashcards, Pending · Blocks arrive after sync',
    ]);
  });

  it('creates one next occurrence when a reopened task is completed again', async () => {
    await openNewList(dailyTask);
    await setTaskDone('Flashcards', true);
    await openTask('Flashcards, Tomorrow');
    await enterText('Title', 'Next flashcards');
    await pressButton('Save');

    await setTaskDone('Flashcards', false);
    await setTaskDone('Flashcards', true);

    await expectTaskRows(['Next flashcards, Tomorrow, Daily', 'Flashcards']);
    await expectServerTasks(user, [{ done: true }, { done: false, dueDate: tomorrow }]);
  });
});

describe('steps', () => {
  it('shows their progress on the row', async () => {
    await openNewList({ title: 'Lab report', steps: { first: { title: 'Plot the results' } } });
    await openTask('Lab report');

    await pressControl('checkbox', 'Plot the results');
    await pressButton('Add a step');
    await enterText('Step 2', 'Write the discussion');
    await pressButton('Save');

    await expectTaskRows(['Lab report, 1/2']);
  });

  it('credits no Blocks when every step is done', async () => {
    await openNewList({ title: 'Lab report', steps: { first: { title: 'Plot the results' } } });
    await openTask('Lab report');

    await pressControl('checkbox', 'Plot the results');
    await pressButton('Save');

    await expectServerTasks(user, [
      { steps: { first: { done: true } }, done: false, rewarded: false },
    ]);
  });

  it('refuses a 21st step', async () => {
    const stepEntries = Array.from({ length: 19 }, (_, index) => [index, { title: 'Measure' }]);
    await openNewList({ title: 'Lab report', steps: Object.fromEntries(stepEntries) });
    await openTask('Lab report');

    await pressButton('Add a step');

    expect(
      await screen.findByRole('button', { name: 'A task can have up to 20 steps' }),
    ).toBeDisabled();
  });
});
