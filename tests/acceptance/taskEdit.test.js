import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { waitForStorageWithout } from '../support/deviceQueries';
import { startAppInList } from '../support/listScenario';
import { findButton, findHeading, findTask, waitForTextRemoval } from '../support/screenQueries';
import { waitForServerDocument } from '../support/serverQueries';
import { enterText, openList, openTask, pressButton, pressControl } from '../support/userActions';

let user;
let task;
let device;

beforeEach(async () => {
  const scenario = await startAppInList({ title: 'Read ch. 3' });
  ({ user, device } = scenario);
  [task] = scenario.tasks;
  await openTask('Read ch. 3');
});

async function pickDateTime(value) {
  fireEvent(await screen.findByTestId('date-time-picker'), 'valueChange', {}, value);
  if (Platform.OS === 'ios') await pressButton('Done');
}

const waitForServerTask = (fields) => waitForServerDocument(`tasks/${task.id}`, fields);

it('shows the saved values after a restart', async () => {
  await enterText('Title', 'Read ch. 4');
  await pressButton('Pick a date');
  await pickDateTime(new Date(2041, 0, 15));
  await pressButton('Save');
  await findTask('Read ch. 4');

  await device.restartApp();
  await openList('Biology');

  expect(await findButton('Edit Read ch. 4, 15 Jan 2041')).toBeOnTheScreen();
});

it('completes the edited task with Mark done', async () => {
  await enterText('Title', 'Read ch. 4');

  await pressButton('Mark done');

  await waitForServerTask({ title: 'Read ch. 4', done: true });
});

it('stores the optional fields', async () => {
  await enterText('Notes', 'Pages 40 to 62');
  await pressControl('switch', 'Important');
  await pressButton('Estimate, None');
  await enterText('Estimated minutes', '35');
  await pressButton('Done');
  await pressButton('Remind me, None');
  await pickDateTime(new Date(2000, 0, 1, 17, 30));

  await pressButton('Save');

  await waitForServerTask({
    notes: 'Pages 40 to 62',
    important: true,
    estimateMin: 35,
    reminderTime: '17:30',
  });
});

it('moves the task to another list', async () => {
  const otherList = await user.createList('Home');
  await pressButton('List, Biology');
  await pressControl('radio', 'Home');

  await pressButton('Save');

  await waitForServerTask({ listId: otherList.id });
});

it('leaves a field that another device changed meanwhile', async () => {
  await user.applyMutation('updateTask', task.id, { title: 'Renamed elsewhere' });
  await enterText('Notes', 'My notes');

  await pressButton('Save');

  await waitForServerTask({ title: 'Renamed elsewhere', notes: 'My notes' });
});

it.each([
  { label: 'Title', text: '  ', expectedMessage: "Title can't be empty" },
  {
    label: 'Notes',
    text: 'n'.repeat(1001),
    expectedMessage: 'Notes can have up to 1,000 characters',
  },
])('keeps invalid $label text under its message', async ({ label, text, expectedMessage }) => {
  await enterText(label, text);

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveProp('value', text);
});

it('names the range of an estimate', async () => {
  await pressButton('Estimate, None');
  await enterText('Estimated minutes', '601');

  await pressButton('Done');

  expect(await screen.findByText('Enter whole minutes from 1 to 600')).toBeOnTheScreen();
});

describe('dismissing the estimate sheet', () => {
  async function dismissWithText(text) {
    await pressButton('Estimate, None');
    await enterText('Estimated minutes', text);
    await pressButton('Dismiss');
  }

  it('keeps a valid number', async () => {
    await dismissWithText('35');

    expect(await findButton('Estimate, 35 min')).toBeOnTheScreen();
  });

  it('shows the error of an invalid number', async () => {
    await dismissWithText('601');

    expect(await screen.findByText('Enter whole minutes from 1 to 600')).toBeOnTheScreen();
  });

  it('discards an invalid number on the second attempt', async () => {
    await dismissWithText('601');
    await screen.findByText('Enter whole minutes from 1 to 600');

    await pressButton('Dismiss');

    await waitForTextRemoval('How long will it take?');
    expect(await findButton('Estimate, None')).toBeOnTheScreen();
  });
});

it('asks before closing a changed form', async () => {
  await enterText('Title', 'Read ch. 4');

  await pressButton('Close');

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});

it('does not restore discarded changes', async () => {
  await enterText('Title', 'Read ch. 4');
  await pressButton('Close');
  await pressButton('Discard');
  await waitForStorageWithout(device, 'Read ch. 4');

  await openTask('Read ch. 3');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Read ch. 3');
});

it('deletes the task after confirmation', async () => {
  await pressButton('Delete task');

  await pressButton('Delete');

  await waitForServerTask({ deletedAt: expect.any(Number) });
});

it('saves the typed text as a new task when another device deleted this one', async () => {
  await enterText('Title', 'Read ch. 4');
  await user.applyMutation('deleteTask', task.id);

  await pressButton('Save as new task');

  expect(await findTask('Read ch. 4')).toBeOnTheScreen();
});
