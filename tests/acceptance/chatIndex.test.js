import { screen } from '@testing-library/react-native';
import { interceptSnapshots } from '../support/callInterception';
import { findButton, findHeading } from '../support/screenQueries';
import { createTestConversation } from '../support/testConversation.mjs';
import { createTestDevice, startAppOnTab } from '../support/testDevice';
import { setServiceReachable } from '../support/testNetwork';
import { createTestUser } from '../support/testUsers.mjs';
import { openTab, pressButton } from '../support/userActions';

async function openChatTabWithPartner() {
  const { user, partner, sendMessage } = await createTestConversation();
  const device = await startAppOnTab(user, 'Chat');
  for (const text of ['Morning!', 'Ready?']) await sendMessage(partner, text);
  await findButton(/^Jonas Richter, 2 unread, Ready\?, /);
  return { partner, device };
}

it('shows the empty state to a user without matches', async () => {
  await startAppOnTab(await createTestUser(), 'Chat');

  expect(await screen.findByText('Match with a buddy to start')).toBeOnTheScreen();
});

it('shows an error when the matches cannot be loaded', async () => {
  const device = createTestDevice((await createTestUser()).googleAccount);
  device.startApp();
  interceptSnapshots(device, 'matches', (_, { onError }) => onError(new Error('unavailable')));

  await pressButton('Continue with Google');
  await openTab('Chat');

  expect(await findHeading("Couldn't load your chats")).toBeOnTheScreen();
});

it('counts unread messages on the tab', async () => {
  await openChatTabWithPartner();

  expect(screen.getByRole('tab', { name: 'Chat, 2 unread' })).toBeOnTheScreen();
});

it('clears the count of messages that were read while the server was unreachable', async () => {
  await openChatTabWithPartner();
  setServiceReachable('functions', false);
  await pressButton(/^Jonas Richter/);
  await screen.findByLabelText('Jonas: Ready?');
  await pressButton('Back');
  await screen.findByRole('tab', { name: 'Chat, 2 unread' });

  setServiceReachable('functions', true);

  expect(await findButton(/^Jonas Richter, Ready\?, /)).toBeOnTheScreen();
});

it("lists a deleted partner's conversation as ended", async () => {
  const { partner } = await openChatTabWithPartner();

  await partner.callFunction('deleteAccount', { confirmation: 'DELETE' });

  expect(await findButton(/^Deleted user, ended, /)).toBeOnTheScreen();
});

it('lists cached conversations after an offline restart', async () => {
  const { device } = await openChatTabWithPartner();

  device.setOnline(false);
  await device.restartApp();
  await openTab('Chat');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Jonas Richter, 2 unread/ })).toBeOnTheScreen();
});
