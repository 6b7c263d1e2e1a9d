import { screen, waitFor } from '@testing-library/react-native';
import { queryDocuments } from '../support/adminDatabase.mjs';
import { findButton } from '../support/screenQueries';
import { startAppOnTab } from '../support/testDevice';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { pressButton } from '../support/userActions';

let user;

beforeEach(async () => {
  user = await createTestUser();
  const partner = await createTestUser({ displayName: 'Jonas Richter' });
  await user.callFunction('blockUser', { matchId: await matchUsers(user, partner) });
});

it('unblocks a user', async () => {
  await startAppOnTab(user, 'Profile');
  await pressButton('Blocked users, 1');

  await pressButton('Unblock Jonas Richter');
  await pressButton('Yes, unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await queryDocuments('blocks', ['blockerId', '==', user.userId])).toEqual([]),
  );
});

it('disables Unblock while offline', async () => {
  const device = await startAppOnTab(user, 'Profile');
  await pressButton('Blocked users, 1');

  device.setOnline(false);

  expect(await findButton('Unblock Jonas Richter', { disabled: true })).toBeOnTheScreen();
});

it('disables the open confirmation when the connection is lost', async () => {
  const device = await startAppOnTab(user, 'Profile');
  await pressButton('Blocked users, 1');
  await pressButton('Unblock Jonas Richter');

  device.setOnline(false);

  expect(await findButton('Yes, unblock', { disabled: true })).toBeOnTheScreen();
});
