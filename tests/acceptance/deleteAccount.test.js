import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createAccountScenario } from '../support/accountScenario';
import { writeDocument } from '../support/adminDatabase.mjs';
import { dropNextResponse } from '../support/callInterception';
import { waitForScheduledTitles, waitForStorageWithout } from '../support/deviceQueries';
import { findHeading } from '../support/screenQueries';
import { setServiceReachable } from '../support/testNetwork';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { enterText, openTab, pressButton, signOut } from '../support/userActions';

let scenario;
let user;
let device;

beforeEach(async () => {
  scenario = await createAccountScenario();
  ({ user, device } = scenario);
});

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
const findProfileSetup = () => findHeading('Set up your profile');
const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my account' });

describe('deletion', () => {
  it('starts the same Google account from Profile setup', async () => {
    await scenario.startApp();
    await deleteAccount();
    await findDeletionNotice();

    await pressButton('Continue with Google');
    await findProfileSetup();
    await pressButton('Save');

    expect(await screen.findByText('No lists yet — create your first')).toBeOnTheScreen();
  });

  it('leaves nothing of the account on the device', async () => {
    await scenario.startApp();

    await deleteAccount();

    await waitForStorageWithout(device, user.userId);
    await waitForScheduledTitles(device, []);
  });

  it('leaves the partner a read-only conversation with "Deleted user"', async () => {
    const partner = await createTestUser({ displayName: 'Jonas Richter' });
    const matchId = await matchUsers(user, partner);
    await user.callFunction('sendMessage', { messageId: randomUUID(), matchId, text: 'Morning!' });
    await scenario.startApp();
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
    await scenario.startApp();

    await enterConfirmation('delete');

    expect(getDeleteButton()).toBeDisabled();
  });

  it('needs a connection', async () => {
    await scenario.startApp();
    device.setOnline(false);

    await enterConfirmation('DELETE');

    expect(await screen.findByText(/Deleting your account needs a connection/)).toBeOnTheScreen();
    expect(getDeleteButton()).toBeDisabled();
  });

  it('can be retried after a failed request', async () => {
    await scenario.startApp();
    setServiceReachable('functions', false);
    await deleteAccount();
    await screen.findByText("Couldn't connect. Check your connection and try again.");
    setServiceReachable('functions', true);

    await pressButton('Delete my account');

    expect(await findDeletionNotice()).toBeOnTheScreen();
  });

  it('completes when the response is lost', async () => {
    await scenario.startApp();
    dropNextResponse(device);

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
    await scenario.startAppWithPendingTask();

    await deleteOnAnotherDevice();

    expect(await findDeletionNotice()).toBeOnTheScreen();
    await waitForStorageWithout(device, user.userId);
  });

  it('clears a closed app at its next start', async () => {
    await scenario.startApp();
    await device.closeApp();
    await deleteOnAnotherDevice();

    device.startApp();

    expect(await screen.findByText('You were signed out. Sign in to continue.')).toBeOnTheScreen();
    await waitForStorageWithout(device, user.userId);
  });

  it('removes the retained queue when the Google account registers again', async () => {
    await scenario.startAppWithPendingTask();
    await signOut();
    await deleteOnAnotherDevice();

    await pressButton('Continue with Google');
    await findProfileSetup();

    await waitForStorageWithout(device, user.userId);
  });
});
