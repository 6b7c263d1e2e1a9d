import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { queryDocuments, writeDocument } from '../support/adminDatabase.mjs';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { addTask, openList, pressButton, toggleTask } from '../support/userActions';
import {
  deleteTask,
  editTask,
  findBalance,
  findTask,
  RETRY_MESSAGE,
  setUpSyncScenario,
  waitForSync,
  waitForTextRemoval,
} from './syncScenario';

const scenario = setUpSyncScenario();

async function reconnectDevice() {
  await screen.findAllByText(/^Pending/);
  scenario.device.setOnline(true);
  await waitForSync();
}

function editOnOtherDevice(type, fields) {
  return scenario.user.applyMutation(type, scenario.task.id, fields);
}

// Request latency is added to an edit's time, so the rename is dated later than any latency.
async function renameLaterOnOtherDevice() {
  await editOnOtherDevice('updateTask', { title: 'Later title' });
  const fieldEdits = { title: { editedAt: Date.now() + millisecondsInMinute } };
  await writeDocument(`tasks/${scenario.task.id}`, { fieldEdits });
}

describe('in airplane mode', () => {
  beforeEach(async () => {
    scenario.device.setOnline(false);
    await screen.findByText("You're offline");
  });

  it('shows an added task with a pending mark', async () => {
    await addTask('Buy index cards');

    expect(
      await screen.findByRole('button', { name: 'Edit Buy index cards, Pending' }),
    ).toBeOnTheScreen();
  });

  it('syncs an added task on reconnecting', async () => {
    await addTask('Buy index cards');

    await reconnectDevice();

    expect(await scenario.readServerTitles()).toEqual(['Buy index cards', 'Read ch. 3']);
  });

  it('credits Blocks only after syncing', async () => {
    await pressButton('Star Read ch. 3');
    await toggleTask('Read ch. 3');
    expect(await findBalance(0)).toBeOnTheScreen();

    await reconnectDevice();

    expect(await findBalance(2)).toBeOnTheScreen();
  });

  it('starts signed in, with the queued edits applied to the cached lists', async () => {
    await toggleTask('Read ch. 3');

    await scenario.device.restartApp();
    await openList('Biology');

    expect(await findTask('Read ch. 3', { checked: true })).toBeOnTheScreen();
  });

  it('does not offer Profile setup when no profile is cached', async () => {
    const { device } = scenario;
    await device.closeApp();
    const keys = await device.storage.getAllKeys();
    await device.storage.multiRemove(keys.filter((key) => key.startsWith('cache/')));

    device.startApp();

    expect(await screen.findByText(/^Connect once to load your account/)).toBeOnTheScreen();
  });

  it('resolves a conflict per field', async () => {
    await editTask('Read ch. 3', 'Title', 'Earlier title');
    await renameLaterOnOtherDevice();
    await editOnOtherDevice('updateTask', { done: true });
    await editTask('Earlier title', 'Notes', 'Page 12');

    await reconnectDevice();

    expect(await scenario.readServerTask()).toMatchObject({
      title: 'Later title',
      done: true,
      notes: 'Page 12',
    });
  });

  it('announces a superseded edit', async () => {
    await editTask('Read ch. 3', 'Title', 'Earlier title');
    await renameLaterOnOtherDevice();

    scenario.device.setOnline(true);

    expect(
      await screen.findByText('Your edit to “Later title” was replaced by a newer change.'),
    ).toBeOnTheScreen();
  });

  it('lets a deletion win against a completion', async () => {
    await editOnOtherDevice('deleteTask');
    await toggleTask('Read ch. 3');

    scenario.device.setOnline(true);
    await screen.findByText("“Read ch. 3” was deleted, so your edit wasn't applied.");

    expect(await scenario.readServerTitles()).toEqual([]);
  });

  describe('after typing into a task that another device deleted', () => {
    beforeEach(async () => {
      await editOnOtherDevice('deleteTask');
      await editTask('Read ch. 3', 'Title', 'Read ch. 4');
    });

    it('saves the text of several edits as one new task', async () => {
      await editTask('Read ch. 4', 'Notes', 'Page 12');
      scenario.device.setOnline(true);
      await pressButton('Review');

      const [saveButton] = await screen.findAllByRole('button', { name: 'Save as new task' });
      fireEvent.press(saveButton);
      await waitForTextRemoval(RETRY_MESSAGE);
      await waitForSync();

      const tasks = await queryDocuments(
        'tasks',
        ['listId', '==', scenario.list.id],
        ['deletedAt', '==', null],
      );
      expect(tasks).toMatchObject([{ title: 'Read ch. 4', notes: 'Page 12' }]);
    });

    it('shows the text until it is discarded', async () => {
      scenario.device.setOnline(true);
      await pressButton('Review');
      expect(await screen.findByText('Read ch. 4')).toBeOnTheScreen();

      await pressButton('Discard');
      await waitForTextRemoval(RETRY_MESSAGE);

      expect(screen.queryByText('Read ch. 4')).toBeNull();
    });
  });
});

it('pays one reward when a lost response makes the device replay a completion', async () => {
  const { backend } = scenario.device.services;
  const { callFunction } = backend;
  jest.spyOn(backend, 'callFunction').mockImplementationOnce(async (...parameters) => {
    await callFunction(...parameters);
    throw new Error('The response was dropped');
  });

  await toggleTask('Read ch. 3');
  await waitForSync();

  expect(backend.callFunction).toHaveBeenCalledTimes(2);
  expect(await queryDocuments('blockLedger', ['userId', '==', scenario.user.userId])).toMatchObject(
    [{ delta: 1 }],
  );
});

it('restores a deleted task with its reward on Undo', async () => {
  await toggleTask('Read ch. 3');
  await findBalance(1);
  await deleteTask('Read ch. 3');

  await pressButton('Undo');
  await findTask('Read ch. 3');
  await waitForSync();

  expect(await scenario.readServerTask()).toMatchObject({
    deletedAt: null,
    done: true,
    rewardAmount: 1,
  });
});

describe('when the server refuses an added task', () => {
  // Without a new revision the device ignores the change, and keeps displaying the list.
  const setListDeletedAt = (deletedAt) => writeDocument(`lists/${scenario.list.id}`, { deletedAt });

  beforeEach(async () => {
    await setListDeletedAt(Date.now());
    await addTask('Buy index cards');
    await screen.findByRole('button', { name: 'Review' });
    await setListDeletedAt(null);
  });

  it('continues with the rest of the queue', async () => {
    await toggleTask('Read ch. 3');

    expect(await findBalance(1)).toBeOnTheScreen();
  });

  it('applies its dependent edits after Retry', async () => {
    await pressButton('Star Buy index cards');
    await toggleTask('Buy index cards');

    await pressButton('Retry');

    expect(await findBalance(2)).toBeOnTheScreen();
  });
});

it('applies edits queued for a shared list to the private copy after a split', async () => {
  const { device, user } = scenario;
  const partner = await createTestUser({ displayName: 'Jonas Berg' });
  await pressButton('Back');
  const matchId = await matchUsers(partner, user);
  await openList('Coding');
  device.setOnline(false);
  await addTask('Review the patch');
  await partner.callFunction('endMatch', { matchId });

  await reconnectDevice();

  expect(await findTask('Review the patch')).toBeOnTheScreen();
  const tasks = await queryDocuments(
    'tasks',
    ['createdBy', '==', user.userId],
    ['title', '==', 'Review the patch'],
  );
  expect(tasks).toMatchObject([{ memberIds: [user.userId] }]);
});
