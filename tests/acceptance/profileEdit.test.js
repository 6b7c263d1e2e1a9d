import { screen } from '@testing-library/react-native';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { findButton } from '../support/screenQueries';
import { waitForServerDocument } from '../support/serverQueries';
import { startAppOnTab } from '../support/testDevice';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { enterText, pressButton } from '../support/userActions';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:a.jpg', width: 9, height: 9 }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const context = {
    crop: () => context,
    resize: () => context,
    renderAsync: async () => ({ saveAsync: async () => ({ base64: 'AAAA' }) }),
  };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => context } };
});

const AVATAR_URL = 'data:image/jpeg;base64,AAAA';
let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function saveDisplayName(displayName) {
  await pressButton('Edit profile');
  await enterText('Display name', displayName);
  await pressButton('Save');
}

it('sends a new name to an active partner', async () => {
  const matchId = await matchUsers(user, await createTestUser());
  await startAppOnTab(user, 'Profile');

  await saveDisplayName('Maya O.');

  await waitForServerDocument(`matches/${matchId}`, {
    profiles: { [user.userId]: { displayName: 'Maya O.' } },
  });
});

it('syncs an offline edit on reconnect', async () => {
  const device = await startAppOnTab(user, 'Profile');
  device.setOnline(false);
  await saveDisplayName('Maya O.');
  await screen.findByText('Maya O.');

  device.setOnline(true);

  await waitForServerDocument(`users/${user.userId}`, { displayName: 'Maya O.' });
});

it('asks before discarding a changed form', async () => {
  await startAppOnTab(user, 'Profile');
  await pressButton('Edit profile');
  await pressButton('Writing');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('stores the picked photo when photo access is granted', async () => {
  await startAppOnTab(user, 'Profile');
  await pressButton('Edit profile');
  await pressButton('Add a photo');
  await findButton('Change photo');

  await pressButton('Save');

  await waitForServerDocument(`users/${user.userId}`, { avatarUrl: AVATAR_URL });
});

it('keeps the initials when photo access is denied', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await startAppOnTab(user, 'Profile');
  await pressButton('Edit profile');

  await pressButton('Add a photo');

  expect(await findButton('Open settings')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a photo' })).toHaveTextContent('MO');
});

it('removes the photo', async () => {
  await user.applyMutation('updateProfile', user.userId, { avatarUrl: AVATAR_URL });
  await startAppOnTab(user, 'Profile');
  await pressButton('Edit profile');

  await pressButton('Remove photo');
  await pressButton('Save');

  await waitForServerDocument(`users/${user.userId}`, { avatarUrl: null });
});
