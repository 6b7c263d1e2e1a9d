import { screen } from '@testing-library/react-native';
import { getTaskDetails } from '../../src/utils/tasks/taskDetails';
import { queryDocuments, writeDocument } from '../support/adminDatabase.mjs';
import { dropNextResponse } from '../support/callInterception';
import { findBalance, findButton, findTask, waitForTextRemoval } from '../support/screenQueries';
import { RETRY_MESSAGE, setUpSyncScenario, waitForSync } from '../support/syncScenario';
import { expireIdToken, setServiceReachable } from '../support/testNetwork';
import { addTask, openList, pressButton, toggleTask } from '../support/userActions';

// Lets a test make a task row throw while rendering.
jest.mock('../../src/utils/tasks/taskDetails', () => {
  const taskDetails = jest.requireActual('../../src/utils/tasks/taskDetails');
  return { ...taskDetails, getTaskDetails: jest.fn(taskDetails.getTaskDetails) };
});

const scenario = setUpSyncScenario();

async function expectCompletionToSync() {
  await waitForSync();
  expect((await scenario.readServerTask()).done).toBe(true);
}

async function restartWithCorruptValue(keyPattern) {
  const { device } = scenario;
  await device.closeApp();
  const key = (await device.storage.getAllKeys()).find((candidate) => keyPattern.test(candidate));
  await device.storage.setItem(key, (await device.storage.getItem(key)).slice(0, 30));
  device.startApp();
  await openList('Biology');
}

describe('when only the functions are unreachable', () => {
  beforeEach(async () => {
    setServiceReachable('functions', false);
    await toggleTask('Read ch. 3');
    await screen.findByText(RETRY_MESSAGE);
  });

  it("displays another device's change together with the pending edit", async () => {
    await scenario.user.applyMutation('updateTask', scenario.task.id, { title: 'Read ch. 4' });

    expect(await findTask('Read ch. 4', { checked: true })).toBeOnTheScreen();
  });

  it('recovers once they are reachable', async () => {
    setServiceReachable('functions', true);
    await waitForTextRemoval(RETRY_MESSAGE);

    await expectCompletionToSync();
  });
});

describe('when only Firestore is unreachable', () => {
  beforeEach(async () => {
    setServiceReachable('firestore', false);
    // The SDK otherwise retries its stream for about 30 s before it reports the loss.
    await scenario.device.services.backend.resetConnection();
    await screen.findByText("You're offline");
    await toggleTask('Read ch. 3');
  });

  it('still syncs an edit', () => expectCompletionToSync());

  it('updates the balance once it is reachable', async () => {
    await waitForSync();

    setServiceReachable('firestore', true);
    await waitForTextRemoval("You're offline");

    expect(await findBalance(1)).toBeOnTheScreen();
  });
});

describe('when the server refuses an added task', () => {
  // Without a new revision the device ignores the change, and keeps displaying the list.
  const setListDeletedAt = (deletedAt) => writeDocument(`lists/${scenario.listId}`, { deletedAt });

  beforeEach(async () => {
    await setListDeletedAt(Date.now());
    await addTask('Buy index cards');
    await findButton('Review');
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

it('pays one reward when a lost response makes the device replay a completion', async () => {
  const callFunction = dropNextResponse(scenario.device);

  await toggleTask('Read ch. 3');
  await waitForSync();

  expect(callFunction).toHaveBeenCalledTimes(2);
  expect(await queryDocuments('blockLedger', ['userId', '==', scenario.user.userId])).toMatchObject(
    [{ delta: 1 }],
  );
});

it('refreshes an ID token that the server refuses', async () => {
  expireIdToken();

  await toggleTask('Read ch. 3');

  await expectCompletionToSync();
});

it('downloads the tasks of a corrupt cache shard on reconnecting', async () => {
  scenario.device.setOnline(false);
  await restartWithCorruptValue(/^cache\/.+\/tasks\//);
  await screen.findByText("You're offline");
  expect(screen.queryByRole('checkbox')).toBeNull();

  scenario.device.setOnline(true);

  expect(await findTask('Read ch. 3')).toBeOnTheScreen();
});

it('reports a corrupt queued edit until it is dismissed', async () => {
  const message = /^Couldn't read 1 change saved on this phone/;
  scenario.device.setOnline(false);
  await addTask('Buy index cards');
  await findTask('Buy index cards');
  await restartWithCorruptValue(/^queue\//);
  expect(await screen.findByText(message)).toBeOnTheScreen();

  await pressButton('Dismiss');

  expect(screen.queryByText(message)).toBeNull();
});

it.each(['account', 'deviceId'])('replaces a corrupt %s value', async (key) => {
  await restartWithCorruptValue(new RegExp(`^${key}$`));

  await toggleTask('Read ch. 3');

  await expectCompletionToSync();
});

it('reports a full disk until the edit is stored', async () => {
  const message = /^Couldn't save on this phone/;
  const { device } = scenario;
  device.setOnline(false);
  device.storage.acceptsWrite = () => false;
  await addTask('Buy index cards');
  await screen.findByText(message);

  device.storage.acceptsWrite = () => true;
  device.setAppState('active');
  await waitForTextRemoval(message);
  await device.restartApp();
  await openList('Biology');

  expect(await findTask('Buy index cards')).toBeOnTheScreen();
});

it('keeps the edit that preceded a render error after Retry', async () => {
  // React logs the error that a boundary catches.
  console.error.mockImplementation(() => {});
  await getTaskDetails.withImplementation(
    () => {
      throw new Error('Render failure');
    },
    async () => {
      await toggleTask('Read ch. 3');
      await screen.findByText('Something went wrong');
    },
  );
  console.error.mockClear();

  await pressButton('Retry');
  await openList('Biology');

  expect(await findBalance(1)).toBeOnTheScreen();
});
