import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { openTab } from '../support/userActions';

async function openChatTab() {
  const user = await createTestUser();
  const device = await startSignedInApp(user);
  await openTab('Chat');
  return { user, device };
}

async function openChatTabWithPartner() {
  const { user, device } = await openChatTab();
  const partner = await createTestUser({ displayName: 'Jonas Richter' });
  const matchId = await matchUsers(partner, user);
  for (const text of ['Morning!', 'Ready?']) {
    await partner.callFunction('sendMessage', { messageId: randomUUID(), matchId, text });
  }
  await screen.findByRole('button', { name: /^Jonas Richter, 2 unread, Ready\?, / });
  return { partner, device };
}

it('shows the empty state to a user without matches', async () => {
  await openChatTab();

  expect(await screen.findByText('Match with a buddy to start')).toBeOnTheScreen();
});

it('counts unread messages on the tab', async () => {
  await openChatTabWithPartner();

  expect(screen.getByRole('tab', { name: 'Chat, 2 unread' })).toBeOnTheScreen();
});

it("lists a deleted partner's conversation as ended", async () => {
  const { partner } = await openChatTabWithPartner();

  await partner.callFunction('deleteAccount', { confirmation: 'DELETE' });

  expect(await screen.findByRole('button', { name: /^Deleted user, ended, / })).toBeOnTheScreen();
});

it('lists cached conversations after an offline restart', async () => {
  const { device } = await openChatTabWithPartner();

  await device.closeApp();
  device.setOnline(false);
  device.startApp();
  await openTab('Chat');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Jonas Richter, 2 unread/ })).toBeOnTheScreen();
});
