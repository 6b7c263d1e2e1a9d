import { screen, waitFor } from '@testing-library/react-native';
import { createAccountScenario } from '../support/accountScenario';
import { queryDocuments } from '../support/adminDatabase.mjs';
import {
  waitForScheduledTitles,
  waitForStorageWith,
  waitForStorageWithout,
} from '../support/deviceQueries';
import { findButton } from '../support/screenQueries';
import { readMemberDocuments, waitForServerSessions } from '../support/serverQueries';
import { startSignedInApp } from '../support/testDevice';
import { setServiceReachable } from '../support/testNetwork';
import { createTestUser } from '../support/testUsers.mjs';
import { startPastSession } from '../support/timerFixtures.mjs';
import { enterText, openList, openTab, pressButton, signOut } from '../support/userActions';

let scenario;
let user;
let device;

beforeEach(async () => {
  scenario = await createAccountScenario();
  ({ user, device } = scenario);
});

it('warns about pending edits', async () => {
  await scenario.startAppWithPendingTask();
  await openTab('Profile');

  await pressButton('Sign out');

  expect(await screen.findByText('1 change not synced yet')).toBeOnTheScreen();
});

it("sends the pending edits at the account's next sign-in", async () => {
  await scenario.startAppWithPendingTask();
  await signOut();
  setServiceReachable('functions', true);

  await pressButton('Continue with Google');

  await waitFor(async () => {
    const tasks = await queryDocuments('tasks', ['createdBy', '==', user.userId]);
    expect(tasks.map(({ title }) => title).sort()).toEqual(['Lab report', 'Unsent task']);
  });
});

it('removes drafts from the device', async () => {
  await scenario.startApp();
  await openList('Biology');
  await enterText(/^Add a task/, 'Private draft');
  await pressButton('Back');
  await waitForStorageWith(device, 'Private draft');

  await signOut();

  await waitForStorageWithout(device, 'Private draft');
});

it("shows a second account nothing of the first one's", async () => {
  const secondUser = await createTestUser({ displayName: 'Jonas Richter' });
  const list = await secondUser.createList('Work');
  await secondUser.createTask({ listId: list.id, title: 'Invoice', dueDate: '2099-01-15' });
  await scenario.startAppWithPendingTask();
  await signOut();
  device.googleAccount = secondUser.googleAccount;

  await pressButton('Continue with Google');

  await waitForScheduledTitles(device, ['Invoice']);
  expect(screen.queryByText('Biology')).not.toBeOnTheScreen();
  await openTab('Profile');
  await pressButton('Sign out');
  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

describe('with a running timer', () => {
  beforeEach(async () => {
    const [task] = await readMemberDocuments('tasks', user);
    await startPastSession(user, { taskId: task.id, elapsedSec: 60 });
    await startSignedInApp(user, device);
    await findButton('Open Focus, Lab report');
  });

  function waitForAccountRemoval() {
    return waitFor(() => expect(device.storage.items.has('account')).toBe(false));
  }

  it('stops the timer', async () => {
    await signOut();
    await waitForAccountRemoval();

    await waitForServerSessions(user, [{ state: 'stopped' }]);
  });

  it('sends the stop of an offline sign-out at the next sign-in', async () => {
    device.setOnline(false);
    await signOut();
    await waitForAccountRemoval();

    device.setOnline(true);
    await pressButton('Continue with Google');

    await waitForServerSessions(user, [{ state: 'stopped' }]);
  });
});
