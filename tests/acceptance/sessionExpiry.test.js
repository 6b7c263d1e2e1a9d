import { screen, waitFor } from '@testing-library/react-native';
import {
  openConversation,
  startAppInConversation,
  submitMessage,
} from '../support/conversationActions';
import { waitForStorageWith, waitForStorageWithout } from '../support/deviceQueries';
import { startAppInList } from '../support/listScenario';
import { findHeading } from '../support/screenQueries';
import { createTestConversation } from '../support/testConversation.mjs';
import { startAppOnTab } from '../support/testDevice';
import { setServiceReachable } from '../support/testNetwork';
import { createTestUser } from '../support/testUsers.mjs';
import { enterText, openList, openTab, openTask, pressButton } from '../support/userActions';

// Firebase Auth reports a revoked token as a sign-out that the app did not request.
async function expireSession(device) {
  await device.services.auth.signOut();
  await screen.findByText('You were signed out. Sign in to continue.');
}

it('restores the unsaved changes of an open task form', async () => {
  const { device } = await startAppInList({ title: 'Essay' });
  await openTask('Essay');
  await enterText('Notes', 'Cite three sources');
  await waitForStorageWith(device, 'Cite three sources');
  await expireSession(device);

  await pressButton('Continue with Google');
  await openList('Biology');
  await openTask('Essay');

  expect(await screen.findByDisplayValue('Cite three sources')).toBeOnTheScreen();
});

it('restores the unsaved changes of an open profile form', async () => {
  const device = await startAppOnTab(await createTestUser(), 'Profile');
  await pressButton('Edit profile');
  await enterText('Display name', 'Maya O.');
  await waitForStorageWith(device, 'Maya O.');
  await expireSession(device);

  await pressButton('Continue with Google');
  await openTab('Profile');
  await pressButton('Edit profile');

  expect(await screen.findByDisplayValue('Maya O.')).toBeOnTheScreen();
});

describe('with unsent text in a conversation', () => {
  let conversation;
  let device;

  beforeEach(async () => {
    conversation = await createTestConversation();
    device = await startAppInConversation(conversation);
    setServiceReachable('functions', false);
    await submitMessage('Unsent message');
    await screen.findByText('Not sent');
    setServiceReachable('functions', true);
    await enterText('Message Jonas', 'Half a thought');
    await expireSession(device);
  });

  it('restores a draft at the next sign-in', async () => {
    await pressButton('Continue with Google');
    await openConversation();

    expect(screen.getByLabelText('Message Jonas')).toHaveDisplayValue('Half a thought');
  });

  it('offers Retry for an unsent message at the next sign-in', async () => {
    await pressButton('Continue with Google');
    await openConversation();

    await pressButton('Retry');

    await waitFor(async () =>
      expect(await conversation.readMessageTexts()).toEqual(['Unsent message']),
    );
  });

  it("removes the server's documents from the device", async () => {
    await waitForStorageWithout(device, 'Jonas Richter');
  });

  it('shows another account none of the text', async () => {
    device.googleAccount = conversation.partner.googleAccount;

    await pressButton('Continue with Google');
    await openTab('Chat');
    await pressButton(/^Maya Okafor/);

    expect(await screen.findByLabelText('Message Maya')).toHaveDisplayValue('');
    expect(screen.queryByText(/Unsent message/)).not.toBeOnTheScreen();
  });

  it('removes the text when the account was deleted and registers again', async () => {
    await conversation.user.callFunction('deleteAccount', { confirmation: 'DELETE' });
    await waitForStorageWith(device, 'Half a thought');

    await pressButton('Continue with Google');
    await findHeading('Set up your profile');

    await waitForStorageWithout(device, conversation.user.userId);
  });
});
