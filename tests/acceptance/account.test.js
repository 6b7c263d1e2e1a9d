import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { queryDocuments, readDocument, writeDocument } from '../support/adminDatabase.mjs';
import {
  findSignInButton,
  signOut,
  waitForScheduledTitles,
  waitForStorageWithout,
} from '../support/settingsActions';
import { createTestDevice, startSignedInApp } from '../support/testDevice';
import { setServiceReachable } from '../support/testNetwork';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { addTask, enterText, openList, openTab, pressButton } from '../support/userActions';

jest.mock('../../src/config/appConfig', () => ({
  getAppConfig: () => ({ contactEmail: 'help@example.com' }),
}));

let user;
let device;

beforeEach(async () => {
  user = await createTestUser();
  const list = await user.createList('Biology');
  await user.createTask({ listId: list.id, title: 'Lab report', dueDate: '2099-01-15' });
  device = createTestDevice(user.googleAccount);
});

async function startApp() {
  await startSignedInApp(user, device);
  await waitForScheduledTitles(device, ['Lab report']);
}

/** Leaves the callables unreachable. */
async function startAppWithPendingTask() {
  await startApp();
  setServiceReachable('functions', false);
  await openList('Biology');
  await addTask('Unsent task');
  await pressButton('Back');
}

async function enterConfirmation(text) {
  await openTab('Profile');
  await pressButton('Delete account');
  await enterText('Type DELETE to confirm', text);
}

async function deleteAccount() {
  await enterConfirmation('DELETE');
  await pressButton('Delete my account');
}

const deleteOnAnotherDevice = () => user.callFunction('deleteAccount', { confirmation: 'DELETE' });
const findDeletionNotice = () => screen.findByText('Your account was deleted.');
const findProfileSetup = () => screen.findByRole('heading', { name: 'Set up your profile' });
const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my account' });

describe('sign-out', () => {
  it('warns about pending edits', async () => {
    await startAppWithPendingTask();
    await openTab('Profile');

    await pressButton('Sign out');

    expect(await screen.findByText('1 change not synced yet')).toBeOnTheScreen();
  });

  it("sends the pending edits at the account's next sign-in", async () => {
    await startAppWithPendingTask();
    await signOut();
    setServiceReachable('functions', true);

    await pressButton('Continue with Google');

    await waitFor(async () => {
      const tasks = await queryDocuments('tasks', ['createdBy', '==', user.userId]);
      expect(tasks.map(({ title }) => title).sort()).toEqual(['Lab report', 'Unsent task']);
    });
  });

  it('removes drafts from the device', async () => {
    await startApp();
    await openList('Biology');
    await enterText(/^Add a task/, 'Private draft');
    await pressButton('Back');

    await signOut();

    await waitForStorageWithout(device, 'Private draft');
  });

  it("shows a second account nothing of the first one's", async () => {
    const secondUser = await createTestUser({ displayName: 'Jonas Richter' });
    const list = await secondUser.createList('Work');
    await secondUser.createTask({ listId: list.id, title: 'Invoice', dueDate: '2099-01-15' });
    await startAppWithPendingTask();
    await signOut();
    device.googleAccount = secondUser.googleAccount;

    await pressButton('Continue with Google');

    await waitForScheduledTitles(device, ['Invoice']);
    expect(screen.queryByText('Biology')).not.toBeOnTheScreen();
    await openTab('Profile');
    await pressButton('Sign out');
    expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('starts the same Google account from Profile setup', async () => {
    await startApp();
    await deleteAccount();
    await findDeletionNotice();

    await pressButton('Continue with Google');
    await findProfileSetup();
    await pressButton('Save');

    expect(await screen.findByText('No lists yet — create your first')).toBeOnTheScreen();
  });

  it('leaves nothing of the account on the device', async () => {
    await startApp();

    await deleteAccount();

    await waitForStorageWithout(device, user.userId);
    await waitForScheduledTitles(device, []);
  });

  it('leaves the partner a read-only conversation with "Deleted user"', async () => {
    const partner = await createTestUser({ displayName: 'Jonas Richter' });
    const matchId = await matchUsers(user, partner);
    await user.callFunction('sendMessage', { messageId: randomUUID(), matchId, text: 'Morning!' });
    await startApp();
    await deleteAccount();
    await findDeletionNotice();
    device.googleAccount = partner.googleAccount;

    await pressButton('Continue with Google');
    await openTab('Chat');
    await pressButton(/^Deleted user/);

    expect(await screen.findByLabelText('Deleted user: Morning!')).toBeOnTheScreen();
    expect(screen.getByText('This conversation has ended')).toBeOnTheScreen();
  });

  it('is disabled for a lowercase confirmation', async () => {
    await startApp();

    await enterConfirmation('delete');

    expect(getDeleteButton()).toBeDisabled();
  });

  it('needs a connection', async () => {
    await startApp();
    device.setOnline(false);

    await enterConfirmation('DELETE');

    expect(await screen.findByText(/Deleting your account needs a connection/)).toBeOnTheScreen();
    expect(getDeleteButton()).toBeDisabled();
  });

  it('can be retried after a failed request', async () => {
    await startApp();
    setServiceReachable('functions', false);
    await deleteAccount();
    await screen.findByText("Couldn't connect. Check your connection and try again.");
    setServiceReachable('functions', true);

    await pressButton('Delete my account');

    expect(await findDeletionNotice()).toBeOnTheScreen();
  });

  it('completes when the response is lost', async () => {
    await startApp();
    const { callFunction } = device.services.backend;
    device.services.backend.callFunction = async (name, payload) => {
      await callFunction(name, payload);
      throw new Error(`The response of ${name} was lost`);
    };

    await deleteAccount();

    expect(await findDeletionNotice()).toBeOnTheScreen();
  });

  it('is resumed at sign-in if the Auth user survived it', async () => {
    await writeDocument(`users/${user.userId}`, { googleSub: null, deletedAt: Date.now() });
    device.startApp();
    await pressButton('Continue with Google');
    await findDeletionNotice();

    await pressButton('Continue with Google');
    await pressButton('Save');

    expect(await screen.findByText('No lists yet — create your first')).toBeOnTheScreen();
  });
});

describe('deletion on another device', () => {
  it('clears a running app, including its pending edits', async () => {
    await startAppWithPendingTask();

    await deleteOnAnotherDevice();

    expect(await findDeletionNotice()).toBeOnTheScreen();
    await waitForStorageWithout(device, user.userId);
  });

  it('clears a closed app at its next start', async () => {
    await startApp();
    await device.closeApp();
    await deleteOnAnotherDevice();

    device.startApp();

    expect(await screen.findByText('You were signed out. Sign in to continue.')).toBeOnTheScreen();
    await waitForStorageWithout(device, user.userId);
  });

  it('removes the retained queue when the Google account registers again', async () => {
    await startAppWithPendingTask();
    await signOut();
    await deleteOnAnotherDevice();

    await pressButton('Continue with Google');
    await findProfileSetup();

    await waitForStorageWithout(device, user.userId);
  });
});

describe('disabled account', () => {
  const DISABLED_NOTICE = 'This account was disabled for breaking the Community rules.';

  it('is signed out with an explanation', async () => {
    await startApp();
    const { revision } = await readDocument(`users/${user.userId}`);

    await writeDocument(`users/${user.userId}`, { disabledAt: Date.now(), revision: revision + 1 });

    expect(await screen.findByText(DISABLED_NOTICE)).toBeOnTheScreen();
  });

  it('is given the explanation at sign-in', async () => {
    device.startApp();
    await findSignInButton();
    device.services.auth.signInWithGoogle = () => Promise.reject({ code: 'auth/user-disabled' });

    await pressButton('Continue with Google');

    expect(await screen.findByText(DISABLED_NOTICE)).toBeOnTheScreen();
  });
});
