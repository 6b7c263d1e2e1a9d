import { screen, waitFor } from '@testing-library/react-native';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { queryDocuments, readDocument } from '../support/adminDatabase.mjs';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { enterText, openTab, pressButton, pressControl } from '../support/userActions';

jest.mock('../../src/config/appConfig', () => ({
  getAppConfig: () => ({ version: '1.2.3', contactEmail: 'help@example.com' }),
}));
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

async function startOnProfileTab() {
  const device = await startSignedInApp(user);
  await openTab('Profile');
  return device;
}

async function saveDisplayName(displayName) {
  await pressButton('Edit profile');
  await enterText('Display name', displayName);
  await pressButton('Save');
}

function waitForDocument(path, fields) {
  return waitFor(async () => expect(await readDocument(path)).toMatchObject(fields));
}

const waitForProfile = (fields) => waitForDocument(`users/${user.userId}`, fields);
const updateProfile = (fields) => user.applyMutation('updateProfile', user.userId, fields);

describe('profile', () => {
  it('sends a new name to an active partner', async () => {
    const matchId = await matchUsers(user, await createTestUser());
    await startOnProfileTab();

    await saveDisplayName('Maya O.');

    await waitForDocument(`matches/${matchId}`, {
      profiles: { [user.userId]: { displayName: 'Maya O.' } },
    });
  });

  it('syncs an offline edit on reconnect', async () => {
    const device = await startOnProfileTab();
    device.setOnline(false);
    await saveDisplayName('Maya O.');
    await screen.findByText('Maya O.');

    device.setOnline(true);

    await waitForProfile({ displayName: 'Maya O.' });
  });

  it('asks before discarding a changed form', async () => {
    await startOnProfileTab();
    await pressButton('Edit profile');
    await pressButton('Writing');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('stores the picked photo when photo access is granted', async () => {
    await startOnProfileTab();
    await pressButton('Edit profile');
    await pressButton('Add a photo');
    await screen.findByRole('button', { name: 'Change photo' });

    await pressButton('Save');

    await waitForProfile({ avatarUrl: AVATAR_URL });
  });

  it('keeps the initials when photo access is denied', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await startOnProfileTab();
    await pressButton('Edit profile');

    await pressButton('Add a photo');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a photo' })).toHaveTextContent('MO');
  });

  it('removes the photo', async () => {
    await updateProfile({ avatarUrl: AVATAR_URL });
    await startOnProfileTab();
    await pressButton('Edit profile');

    await pressButton('Remove photo');
    await pressButton('Save');

    await waitForProfile({ avatarUrl: null });
  });
});

describe('daily goal', () => {
  it('changes the goal on the To-Do tab', async () => {
    await user.createList('Biology');
    await startOnProfileTab();

    await pressButton('Increase daily goal');
    await openTab('To-Do');

    expect(await screen.findByLabelText('Daily goal: 0 of 4 done')).toBeOnTheScreen();
  });

  it.each([
    ['1', 'Decrease daily goal'],
    ['50', 'Increase daily goal'],
  ])('at a typed goal of %s disables "%s"', async (goalText, name) => {
    await startOnProfileTab();
    await pressButton('Daily goal, 3');

    await enterText('Tasks a day', goalText);
    await pressButton('Save');

    expect(await screen.findByRole('button', { name, disabled: true })).toBeOnTheScreen();
  });

  it('refuses a typed goal of 51', async () => {
    await startOnProfileTab();
    await pressButton('Daily goal, 3');

    await enterText('Tasks a day', '51');
    await pressButton('Save');

    expect(await screen.findByText('Choose a goal from 1 to 50 tasks')).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  async function startWithDarkAppearance() {
    const device = await startOnProfileTab();
    await pressButton('Appearance, System');
    await pressControl('radio', 'Dark');
    return device;
  }

  it('keeps the dark theme after a restart', async () => {
    const device = await startWithDarkAppearance();

    await device.restartApp();

    expect(await screen.findByRole('heading', { name: 'To-Do' })).toHaveStyle({ color: '#F1F5F5' });
  });

  it('overrides the native color scheme', async () => {
    const device = await startWithDarkAppearance();

    expect(device.services.setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
  });
});

it('cancels a search when matching visibility is turned off', async () => {
  await startOnProfileTab();
  await user.callFunction('startSearch', { topic: 'other' });

  await pressControl('switch', 'Visible in matching');

  await waitFor(async () =>
    expect(await readDocument(`matchQueue/${user.userId}`)).toBeUndefined(),
  );
});

describe('with a blocked user', () => {
  beforeEach(async () => {
    const partner = await createTestUser({ displayName: 'Jonas Richter' });
    await user.callFunction('blockUser', { matchId: await matchUsers(user, partner) });
  });

  it('unblocks the user', async () => {
    await startOnProfileTab();
    await pressButton('Blocked users, 1');

    await pressButton('Unblock Jonas Richter');
    await pressButton('Yes, unblock');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await queryDocuments('blocks', ['blockerId', '==', user.userId])).toEqual([]),
    );
  });

  it('disables Unblock while offline', async () => {
    const device = await startOnProfileTab();
    await pressButton('Blocked users, 1');

    device.setOnline(false);

    expect(
      await screen.findByRole('button', { name: 'Unblock Jonas Richter', disabled: true }),
    ).toBeOnTheScreen();
  });
});

it("starts an email to the operator's address from About", async () => {
  await startOnProfileTab();
  await pressButton('About');
  await screen.findByText('Version 1.2.3');

  await pressButton('Contact us');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com');
});

describe("with a profile timezone other than the device's", () => {
  beforeEach(async () => {
    await user.createList('Biology');
    await updateProfile({ timezone: 'Pacific/Chatham' });
  });

  it('adopts the device timezone on Switch', async () => {
    await startSignedInApp(user);

    await pressButton('Switch');

    await waitForProfile({ timezone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  });

  it('does not repeat a declined offer after a restart', async () => {
    const device = await startSignedInApp(user);
    await pressButton('No');

    await device.restartApp();
    await screen.findByText('Biology');

    expect(screen.queryByText(/Use it here too/)).not.toBeOnTheScreen();
  });
});
